import { formatDateRange } from '../../time/format.ts';
import type { LeaveFields, LeaveType } from './schemas.ts';

export const LEAVE_TYPE_LABELS: Record<LeaveType, string> = {
  paid: 'Paid leave',
  unpaid: 'Unpaid leave',
  sick: 'Sick leave',
  other: 'Other leave',
};

/** `Paid leave, 8–12 June` or `Sick leave, 8 June (half day)` */
export function formatLeave({ type, startDate, endDate, halfDay }: LeaveFields): string {
  const dates = formatDateRange({ from: startDate, to: endDate });
  return `${LEAVE_TYPE_LABELS[type]}, ${dates}${halfDay ? ' (half day)' : ''}`;
}
