import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { layOutBlocks } from '@/lib/schedule/timeline';
import { EmptyView } from '../ui/empty-view';
import { DayTimeline } from './day-timeline';
import { EntryBlock } from './entry-block';
import { ListView } from './list-view';
import { ScheduleScrollView } from './schedule-scroll-view';
import type { ScheduleViewProps } from './view-props';

/** Narrower columns cannot be read on a phone, so a busier day is shown as rows. */
const MAX_COLUMN_COUNT = 4;

export function DayView({ date, ...props }: ScheduleViewProps & { date: string }) {
  const { query, presenter } = props;
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const entries = query.data?.filter((entry) => entry.date === date) ?? [];
  const blocks = layOutBlocks(entries);

  function scrollOnce(offset: number) {
    if (!hasScrolledRef.current) scrollRef.current?.scrollTo({ y: offset, animated: false });
    hasScrolledRef.current = true;
  }

  if (blocks.some(({ columnCount }) => columnCount > MAX_COLUMN_COUNT)) {
    return <ListView {...props} query={{ ...query, data: entries }} />;
  }
  const allDayEntries = entries.filter(({ time }) => time === null);
  return (
    <ScheduleScrollView {...props} ref={scrollRef}>
      {entries.length === 0 && (
        <EmptyView icon="event-available" title="Nothing planned" message="Swipe or pick a date to see another day." />
      )}
      {allDayEntries.map((entry) => (
        <EntryBlock key={entry.id} {...presenter.presentEntry(entry)} />
      ))}
      {blocks.length > 0 && (
        <DayTimeline
          date={date}
          blocks={blocks}
          presenter={presenter}
          onFocusOffset={(offset) => scrollOnce(allDayEntries.length > 0 ? 0 : offset)}
        />
      )}
    </ScheduleScrollView>
  );
}
