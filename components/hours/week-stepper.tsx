import { useFormatters, useToday } from '@/hooks/use-calendar';
import { addDaysToDate, getWeekRange } from '@/lib/dates/calendar';
import { PeriodStepper } from '../ui/period-stepper';

interface WeekStepperProps {
  date: string;
  /** For a narrow header, on a screen that shows the year elsewhere. */
  omitsYear?: boolean;
  onChange(date: string): void;
}

/** Moves `date` a week at a time, and never past today. */
export function WeekStepper({ date, omitsYear, onChange }: WeekStepperProps) {
  const [today, { formatDateRange }] = [useToday(), useFormatters()];
  const weekRange = getWeekRange(date);
  // With no-break spaces, the label wraps only after its dash.
  const label = formatDateRange(weekRange, { omitsYear }).replaceAll(' ', '\u00A0').replace('–\u00A0', '– ');

  function stepWeek(direction: number) {
    const nextDate = addDaysToDate(date, 7 * direction);
    onChange(nextDate < today ? nextDate : today);
  }

  return <PeriodStepper label={label} periodName="week" isNextDisabled={weekRange.to >= today} onStep={stepWeek} />;
}
