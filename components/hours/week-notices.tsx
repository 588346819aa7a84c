import { isConnectionError } from '@/lib/api/errors';
import type { Timesheet } from '@/lib/hours/timesheet';
import type { ScreenQuery } from '../screens/query-content';
import { Notice } from '../ui/notice';
import { OfflineBanner } from '../ui/offline-banner';

/** Why the week is missing or out of date, and why a manager reopened it. */
export function WeekNotices({ query }: { query: ScreenQuery<Timesheet> }) {
  if (!query.data) {
    if (!query.error) return null;
    const action = { label: 'Retry', onPress: () => void query.refetch() };
    return isConnectionError(query.error) ? (
      <Notice icon="cloud-off" action={action}>
        No connection. Times you enter stay on this phone.
      </Notice>
    ) : (
      <Notice tone="warning" action={action}>
        This week did not load.
      </Notice>
    );
  }

  const lastEvent = query.data.history.at(-1);
  return (
    <>
      <OfflineBanner query={query} />
      {lastEvent?.action === 'reopened' && (
        <Notice tone="info" icon="lock-open">
          {lastEvent.reviewerName} reopened this week: {lastEvent.reason}
        </Notice>
      )}
    </>
  );
}
