import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';
import type { EntryPresenter } from '@/hooks/schedule/use-entry-presenter';
import { useFormatters } from '@/hooks/use-calendar';
import { getWeekRange, listDates } from '@/lib/dates/calendar';
import type { ScheduleEntry } from '@/lib/schedule/entries';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { DayNumber } from '../ui/day-number';
import { Separator } from '../ui/list-section';
import { Column, Row } from '../ui/stack';
import { Touchable } from '../ui/touchable';
import { EntryBlock } from './entry-block';
import { ScheduleScrollView } from './schedule-scroll-view';
import type { ScheduleViewProps } from './view-props';

const MAX_ENTRIES_PER_DAY = 5;

interface WeekViewProps extends ScheduleViewProps {
  date: string;
  onOpenDay(date: string): void;
}

/** All seven days, free ones included. Rows keep titles readable where seven columns would cut them. */
export function WeekView({ date: selectedDate, onOpenDay, ...props }: WeekViewProps) {
  return (
    <ScheduleScrollView {...props}>
      <Card style={styles.week}>
        {listDates(getWeekRange(selectedDate)).map((date, index) => (
          <Fragment key={date}>
            {index > 0 && <Separator />}
            <DayRow
              date={date}
              entries={props.query.data?.filter((entry) => entry.date === date) ?? []}
              presenter={props.presenter}
              onOpen={() => onOpenDay(date)}
            />
          </Fragment>
        ))}
      </Card>
    </ScheduleScrollView>
  );
}

interface DayRowProps {
  date: string;
  entries: ScheduleEntry[];
  presenter: EntryPresenter;
  onOpen(): void;
}

function DayRow({ date, entries, presenter, onOpen }: DayRowProps) {
  const { formatDate } = useFormatters();
  const hiddenCount = entries.length - MAX_ENTRIES_PER_DAY;
  return (
    <Row align="flex-start" style={styles.day}>
      <Touchable accessibilityHint="Opens the day" onPress={onOpen} style={styles.date}>
        <AppText variant="caption" color="secondaryText" numberOfLines={1} isCompact>
          {formatDate(date, 'shortWeekday')}
        </AppText>
        <DayNumber date={date} isSelected={false} />
      </Touchable>
      <Column gap="xs" justify="center" isFlexible style={styles.entries}>
        {entries.length === 0 && (
          <AppText variant="secondary" color="secondaryText">
            Nothing planned
          </AppText>
        )}
        {entries.slice(0, MAX_ENTRIES_PER_DAY).map((entry) => (
          <EntryBlock key={entry.id} {...presenter.presentEntry(entry)} />
        ))}
        {hiddenCount > 0 && <AppButton variant="text" label={`${hiddenCount} more`} onPress={onOpen} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { gap: 0, padding: 0 },
  day: { padding: SPACING.sm },
  date: { width: SIZES.touchTarget, alignItems: 'center', gap: 2 },
  entries: { alignSelf: 'stretch' },
});
