import { useFormatters } from '@/hooks/use-calendar';
import { useIsOnline } from '@/hooks/use-is-online';
import { isConnectionError } from '@/lib/api/errors';
import { Notice } from './notice';

interface OfflineBannerProps {
  query: { error: unknown; dataUpdatedAt: number; refetch(): unknown };
}

/** Dates the data on screen while the phone is offline or the last refresh failed. */
export function OfflineBanner({ query }: OfflineBannerProps) {
  const [isOnline, { formatInstant }] = [useIsOnline(), useFormatters()];
  if (query.dataUpdatedAt === 0 || (isOnline && !query.error)) return null;

  const lastUpdated = `Last updated ${formatInstant(query.dataUpdatedAt).replace(/^(Today|Yesterday),/, (_match, day: string) => `${day.toLowerCase()} at`)}`;
  if (!isOnline || isConnectionError(query.error)) return <Notice icon="cloud-off">Offline · {lastUpdated}</Notice>;
  return (
    <Notice tone="warning" action={{ label: 'Retry', onPress: () => void query.refetch() }}>
      Could not refresh · {lastUpdated}
    </Notice>
  );
}
