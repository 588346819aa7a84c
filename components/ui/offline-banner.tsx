import { useFormatters } from '@/hooks/use-calendar';
import { useIsOnline } from '@/hooks/use-is-online';
import { isConnectionError } from '@/lib/api/errors';
import { Notice } from './notice';

interface OfflineBannerProps {
  query: { error: unknown; dataUpdatedAt: number; refetch(): unknown };
}

/** Dates the data on screen while the phone is offline or the last refresh failed. */
export function OfflineBanner({ query }: OfflineBannerProps) {
  const [isOnline, lastUpdated] = [useIsOnline(), useLastUpdatedLabel(query.dataUpdatedAt)];
  if (query.dataUpdatedAt === 0 || (isOnline && !query.error)) return null;

  if (!isOnline || isConnectionError(query.error)) return <Notice icon="cloud-off">Offline · {lastUpdated}</Notice>;
  return (
    <Notice tone="warning" action={{ label: 'Retry', onPress: () => void query.refetch() }}>
      Could not refresh · {lastUpdated}
    </Notice>
  );
}

/** `Last updated today at 07:12` */
export function useLastUpdatedLabel(updatedAt: number): string {
  const time = useFormatters().formatInstant(updatedAt);
  return `Last updated ${time.replace(/^(Today|Yesterday),/, (_match, day: string) => `${day.toLowerCase()} at`)}`;
}
