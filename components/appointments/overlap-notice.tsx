import { useScheduleEntries } from '@/hooks/schedule/use-schedule';
import { useFormatters } from '@/hooks/use-calendar';
import { getWeekRange } from '@/lib/dates/calendar';
import { formatEntryTime, listOverlappingEntries } from '@/lib/schedule/entries';
import { Notice } from '../ui/notice';

interface OverlapNoticeProps {
  date: string;
  start: string;
  end: string;
  /** The appointment being edited, which cannot overlap itself. */
  excludedId?: string;
}

/** Names what the employee's own schedule already holds at that time. It never blocks a save. */
export function OverlapNotice({ excludedId, ...period }: OverlapNoticeProps) {
  const formatters = useFormatters();
  const { data: entries = [] } = useScheduleEntries(getWeekRange(period.date), { scope: 'own' });
  const descriptions = listOverlappingEntries(entries, period)
    .filter(({ recordId }) => recordId !== excludedId)
    .map((entry) => `${entry.title} (${formatEntryTime(entry, formatters)})`);
  if (descriptions.length === 0) return null;
  return <Notice tone="warning">Overlaps with {descriptions.join(', ')}. You can still save it.</Notice>;
}
