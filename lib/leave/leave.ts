import { z } from 'zod';
import type { Schemas } from '../api/types';
import type { Formatters } from '../dates/formatters';
import { formatCount } from '../text';

export type LeaveType = Schemas['LeaveType'];
export type LeavePeriod = Schemas['LeavePeriod'];
export type LeaveRequest = Schemas['LeaveRequest'];
export type LeaveRequestDetail = Schemas['LeaveRequestDetail'];

export const LEAVE_TYPE_LABELS: Record<LeaveType, string> = {
  paid: 'Paid leave',
  unpaid: 'Unpaid leave',
  sick: 'Sick leave',
  other: 'Other leave',
};

export const leaveFormSchema = z.object({
  type: z.custom<LeaveType>(),
  startDate: z.string(),
  endDate: z.string(),
  halfDay: z.boolean(),
  comment: z.string(),
});

export type LeaveValues = z.output<typeof leaveFormSchema>;

export function formatLeaveDates({ startDate, endDate }: LeavePeriod, formatters: Formatters): string {
  return formatters.formatDateRange({ from: startDate, to: endDate });
}

/** `Half day` or `4 working days` */
export function formatLeaveLength({ halfDay, workingDayCount }: LeaveRequest): string {
  return halfDay ? 'Half day' : formatCount(workingDayCount, 'working day');
}

/** `Paid leave`, or `Sick leave (half day, pending)` */
export function describeLeave({ type, halfDay, status }: LeavePeriod): string {
  const qualifiers = [halfDay && 'half day', status === 'pending' && 'pending'].filter(Boolean).join(', ');
  return qualifiers ? `${LEAVE_TYPE_LABELS[type]} (${qualifiers})` : LEAVE_TYPE_LABELS[type];
}
