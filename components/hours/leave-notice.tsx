import { router } from 'expo-router';
import { describeLeave, type LeavePeriod } from '@/lib/leave/leave';
import { Notice } from '../ui/notice';

/** Marks a day of leave. With `isLogging`, it warns against logging hours on it. */
export function LeaveNotice({ leave, isLogging }: { leave: LeavePeriod; isLogging?: boolean }) {
  return (
    <Notice
      tone={isLogging ? 'warning' : 'info'}
      icon="beach-access"
      action={{ label: 'View', onPress: () => router.push(`/leave/${leave.id}`) }}
    >
      {describeLeave(leave)} on this day.{isLogging && ' Log only hours you worked.'}
    </Notice>
  );
}
