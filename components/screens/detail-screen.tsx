import type { ReactNode } from 'react';
import type { Resource } from '@/lib/api/resources';
import { invalidateResources } from '@/stores/query-client';
import { OfflineBanner } from '../ui/offline-banner';
import { getVisibleData, RecordPlaceholder, type ScreenQuery } from './query-content';
import type { ScreenChrome } from './screen-frame';
import { ScrollScreen } from './scroll-screen';

interface DetailScreenProps<Data> {
  query: ScreenQuery<Data>;
  /** The title, header action and floating action, once the record has loaded. */
  getChrome(data: Data): ScreenChrome;
  /** Other resources on the screen that a pull refreshes. */
  relatedResources?: Resource[];
  children(data: Data): ReactNode;
}

/** The screen of one record, with its loading, error, missing, forbidden and offline states. */
export function DetailScreen<Data>({ query, getChrome, relatedResources = [], children }: DetailScreenProps<Data>) {
  const data = getVisibleData(query);
  const refreshData = () => Promise.all([query.refetch(), invalidateResources(...relatedResources)]);
  return (
    <ScrollScreen {...(data !== undefined && getChrome(data))} onRefresh={refreshData}>
      {data === undefined ? (
        <RecordPlaceholder query={query} />
      ) : (
        <>
          <OfflineBanner query={query} />
          {children(data)}
        </>
      )}
    </ScrollScreen>
  );
}
