import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useHasRole } from '@/hooks/auth/use-account';
import { useEntryPresenter } from '@/hooks/schedule/use-entry-presenter';
import { useScheduleEntries, type ScheduleFilter } from '@/hooks/schedule/use-schedule';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import type { ScheduleEntry } from '@/lib/schedule/entries';
import { getViewRange, stepDate, type ScheduleView } from '@/lib/schedule/periods';
import { formatCount } from '@/lib/text';
import { ScreenFrame, ScreenTitle, useContentBottomPadding } from '../screens/screen-frame';
import { AppButton } from '../ui/app-button';
import { DayDot } from '../ui/day-number';
import type { FloatingAction } from '../ui/floating-action-button';
import { toOptions } from '../ui/options';
import { PeriodStepper } from '../ui/period-stepper';
import { SegmentSelector } from '../ui/segment-selector';
import { Column, Row } from '../ui/stack';
import { WeekSelector } from '../ui/week-selector';
import { CalendarButton } from './calendar-button';
import { DayView } from './day-view';
import { ListView } from './list-view';
import { ScopeChips } from './scope-chips';
import { SwipeView } from './swipe-view';
import { WeekView } from './week-view';

const VIEW_OPTIONS = toOptions<ScheduleView>({ day: 'Day', week: 'Week', list: 'List' });

export function ScheduleScreen() {
  const [today, isSales, isManager] = [useToday(), useHasRole('sales'), useHasRole('manager')];
  const { formatDate, formatDateRange } = useFormatters();
  const [view, setView] = useState<ScheduleView>('day');
  // Null follows today, so that a screen left open overnight shows the new day.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [managerFilter, setManagerFilter] = useState<ScheduleFilter>({ scope: 'own' });

  const date = pickedDate ?? today;
  const range = getViewRange(view, date);
  const filter: ScheduleFilter = isManager ? managerFilter : { scope: 'own' };
  const query = useScheduleEntries(range, filter);
  // A team's week may have more jobs than one forecast request takes.
  const isTeamDay = filter.scope === 'team' && view === 'day';
  const presenter = useEntryPresenter({
    entries: query.data?.filter((entry) => !isTeamDay || entry.date === date) ?? [],
    updatedAt: query.dataUpdatedAt,
    showsEmployees: filter.scope === 'team' && !filter.employee,
  });
  const chrome = { isTab: true, floatingAction: isSales && getFloatingAction(filter, date) };
  const viewProps = { query, presenter, bottomPadding: useContentBottomPadding(chrome) };
  // A new key resets the scroll position.
  const contentKey = [date, filter.scope, filter.employee?.id].join();
  const stepPeriod = (direction: -1 | 1) => setPickedDate(stepDate(view, date, direction));

  function openDay(openedDate: string) {
    setPickedDate(openedDate);
    setView('day');
  }

  return (
    <ScreenFrame {...chrome}>
      <Column gap="sm" style={styles.header}>
        <ScreenTitle
          isTab
          title="Schedule"
          subtitle={formatDate(date, view === 'day' ? 'long' : 'month')}
          headerRight={
            <Row gap="xs">
              <AppButton variant="text" label="Today" onPress={() => setPickedDate(null)} />
              <CalendarButton date={date} onChange={setPickedDate} />
            </Row>
          }
        />
        <SegmentSelector label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        {isManager && <ScopeChips range={range} filter={filter} onChange={setManagerFilter} />}
        {view === 'day' ? (
          <WeekStrip date={date} entries={query.data} onChange={setPickedDate} />
        ) : (
          <PeriodStepper
            label={formatDateRange(range)}
            periodName={view === 'week' ? 'week' : 'two weeks'}
            onStep={stepPeriod}
          />
        )}
      </Column>
      <SwipeView onStep={stepPeriod} style={styles.content}>
        {view === 'day' && <DayView key={contentKey} {...viewProps} date={date} />}
        {view === 'week' && <WeekView key={contentKey} {...viewProps} date={date} onOpenDay={openDay} />}
        {view === 'list' && <ListView key={contentKey} {...viewProps} />}
      </SwipeView>
    </ScreenFrame>
  );
}

interface WeekStripProps {
  date: string;
  entries: ScheduleEntry[] | undefined;
  onChange(date: string): void;
}

function WeekStrip({ date, entries, onChange }: WeekStripProps) {
  const countEntries = (day: string) => entries?.filter((entry) => entry.date === day).length ?? 0;
  return (
    <SwipeView onStep={(direction) => onChange(stepDate('week', date, direction))}>
      <WeekSelector
        value={date}
        onChange={onChange}
        renderBelow={(day) => <DayDot isVisible={countEntries(day) > 0} />}
        describeDay={(day) => entries && formatCount(countEntries(day), 'item')}
      />
    </SwipeView>
  );
}

function getFloatingAction({ scope }: ScheduleFilter, date: string): FloatingAction {
  if (scope === 'team') {
    return {
      label: 'Job',
      'aria-label': 'New job',
      onPress: () => router.push({ pathname: '/jobs/new', params: { date } }),
    };
  }
  return {
    label: 'Appointment',
    'aria-label': 'New appointment',
    onPress: () => router.push({ pathname: '/appointments/new', params: { date } }),
  };
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  content: { flex: 1 },
});
