import { router } from 'expo-router';
import { View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useFormatters, useTimeZone, useToday } from '@/hooks/use-calendar';
import { createThemedStyles } from '@/hooks/use-theme';
import { countDaysBetween } from '@/lib/dates/calendar';
import { toLocalDate } from '@/lib/dates/time-zone';
import type { DayPlan } from '@/lib/home/day-plan';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { EmptyView } from '../ui/empty-view';
import { IconTile } from '../ui/icon-tile';
import { ProgressBar } from '../ui/progress-bar';
import { Column, Row } from '../ui/stack';
import { AgendaRow } from './agenda-row';

const DAYS_PER_WEEK = 7;

export function AgendaCard({ dayPlan }: { dayPlan: DayPlan }) {
  const styles = useStyles();
  const { items, jobs, isOutdated } = dayPlan;
  if (items.length === 0) return <EmptyAgenda dayPlan={dayPlan} />;

  const doneCount = jobs.filter(({ status }) => status === 'done').length;
  return (
    <Card isProminent style={styles.card}>
      <Row gap="md">
        <IconTile icon="roofing" size={48} />
        <Row isFlexible justify="space-between" canWrap style={styles.heading}>
          <AppText role="heading" variant="cardTitle">
            My day
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {jobs.length > 0 ? `${doneCount} of ${jobs.length} done` : 'No jobs today'}
          </AppText>
        </Row>
      </Row>
      {jobs.length > 0 && <ProgressBar fraction={doneCount / jobs.length} label="Jobs done" />}
      {isOutdated && (
        <AppText variant="detail" color="secondaryText">
          Saved earlier, so it may have changed.
        </AppText>
      )}
      <Column>
        {items.map((item, index) => (
          <View key={item.record.id} style={index > 0 && styles.separatedRow}>
            <AgendaRow item={item} />
          </View>
        ))}
      </Column>
    </Card>
  );
}

function EmptyAgenda({ dayPlan: { nextJob, isOutdated } }: { dayPlan: DayPlan }) {
  const [{ formatDate, formatInstantTime }, today, timeZone] = [useFormatters(), useToday(), useTimeZone()];

  function describeStart(start: string): string {
    const date = toLocalDate(start, timeZone);
    const dayCount = countDaysBetween(today, date);
    const dayText = dayCount === 1 ? 'tomorrow' : formatDate(date, dayCount < DAYS_PER_WEEK ? 'weekday' : 'long');
    return `${dayText} at ${formatInstantTime(start)}`;
  }

  const defaultMessage = isOutdated
    ? 'Connect to see today’s plan.'
    : 'New jobs show up here as soon as they are assigned to you.';
  return (
    <EmptyView
      icon="roofing"
      title={isOutdated ? 'No jobs saved for today' : 'No jobs today'}
      message={nextJob ? `Your next job is ${describeStart(nextJob.start)}.` : defaultMessage}
      action={nextJob && { label: 'Open next job', onPress: () => router.push(`/jobs/${nextJob.id}`) }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: SPACING.xs },
  heading: { rowGap: 0 },
  separatedRow: { borderTopWidth: 1, borderTopColor: colors.separator },
}));
