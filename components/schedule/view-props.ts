import type { EntryPresenter } from '@/hooks/schedule/use-entry-presenter';
import type { ScheduleEntry } from '@/lib/schedule/entries';
import type { ScreenQuery } from '../screens/query-content';

export interface ScheduleViewProps {
  query: ScreenQuery<ScheduleEntry[]>;
  presenter: EntryPresenter;
  bottomPadding: number;
}
