import type { ReactNode } from 'react';
import { getVisibleData, RecordPlaceholder, type ScreenQuery } from './query-content';
import { ScrollScreen } from './scroll-screen';

/** Shows a placeholder screen until the record that a form starts from has loaded. */
export function RecordLoader<Data>({ query, children }: { query: ScreenQuery<Data>; children(data: Data): ReactNode }) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <ScrollScreen>
      <RecordPlaceholder query={query} />
    </ScrollScreen>
  );
}
