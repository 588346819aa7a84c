import { useFormatters, useToday } from '@/hooks/use-calendar';
import { addDaysToDate, getWeekRange } from '@/lib/dates/calendar';
import { PeriodStepper } from '../ui/period-stepper';

/** Moves `date` a week at a time, and never past today. */
export function WeekStepper({ date, onChange }: { date: string; onChange(date: string): void }) {
  const [today, { formatDateRange }] = [useToday(), useFormatters()];
  const weekRange = getWeekRange(date);

  function stepWeek(direction: number) {
    const nextDate = addDaysToDate(date, 7 * direction);
    onChange(nextDate < today ? nextDate : today);
  }

  return (
    <PeriodStepper
      label={formatDateRange(weekRange)}
      periodName="week"
      isNextDisabled={weekRange.to >= today}
      onStep={stepWeek}
    />
  );
}
