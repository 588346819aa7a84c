import type { ReactNode } from 'react';
import { hasErrorStatus } from '@/lib/api/errors';
import { ErrorView } from '../ui/error-view';
import { SkeletonList, SkeletonTitle } from '../ui/skeleton-list';

/** The part of a TanStack Query result that screens read. */
export interface ScreenQuery<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

/** Cached data outlives a failed refresh, unless the server says that it is gone or forbidden. */
export function getVisibleData<Data>(query: ScreenQuery<Data>): Data | undefined {
  return hasErrorStatus(query.error, 403, 404) ? undefined : query.data;
}

/** The skeleton or the error of a query that has nothing to show. */
export function QueryPlaceholder({ query, rowCount }: { query: ScreenQuery<unknown>; rowCount?: number }) {
  return query.error ? (
    <ErrorView error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <SkeletonList rowCount={rowCount} />
  );
}

/** The placeholder of a screen whose title comes from the record. */
export function RecordPlaceholder({ query }: { query: ScreenQuery<unknown> }) {
  return (
    <>
      {!query.error && <SkeletonTitle />}
      <QueryPlaceholder query={query} />
    </>
  );
}

interface QueryContentProps<Data> {
  query: ScreenQuery<Data>;
  skeletonRowCount?: number;
  children(data: Data): ReactNode;
}

export function QueryContent<Data>({ query, skeletonRowCount, children }: QueryContentProps<Data>) {
  const data = getVisibleData(query);
  return data === undefined ? <QueryPlaceholder query={query} rowCount={skeletonRowCount} /> : children(data);
}
