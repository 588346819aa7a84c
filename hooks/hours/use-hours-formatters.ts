import type { Shift } from '@/lib/hours/shift';
import type { TimesheetDay } from '@/lib/hours/timesheet';
import { describeLeave } from '@/lib/leave/leave';
import { joinDetails } from '@/lib/text';
import { useFormatters } from '../use-calendar';

export function useHoursFormatters() {
  const { formatNumber, formatTime } = useFormatters();
  const formatHours = (hours: number) => `${formatNumber(hours, 2)} h`;
  return {
    /** `8.00 h` */
    formatHours,

    /** `07:30–16:30`, or `from 07:30` without an end. */
    formatShiftTimes: ({ start, end }: Shift) =>
      end === '' ? `from ${formatTime(start)}` : `${formatTime(start)}–${formatTime(end)}`,

    /** What a week strip shows for the day, for screen readers. */
    describeDay: (day: TimesheetDay | undefined) =>
      joinDetails(
        day?.entry && formatHours(day.entry.hours),
        day?.leave && describeLeave(day.leave),
        day?.isMissing && 'No hours',
      ),
  };
}
