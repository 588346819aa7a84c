import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { useFormatters, useTimeZone, useToday, useUses24HourClock } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { APPOINTMENT_KINDS } from '@/lib/appointments/labels';
import { getCalloutTitle } from '@/lib/callouts/title';
import { countDaysBetween } from '@/lib/dates/calendar';
import { toLocalDate } from '@/lib/dates/time-zone';
import type { AgendaItem } from '@/lib/home/day-plan';
import { formatCount, joinDetails } from '@/lib/text';
import { AppText } from '../ui/app-text';
import { Column, Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { Touchable } from '../ui/touchable';

/** With less room than this, the tags move under the texts. */
const MIN_TEXT_WIDTH = 150;

export function AgendaRow({ item }: { item: AgendaItem }) {
  switch (item.kind) {
    case 'job':
      return <JobRow job={item.record} />;
    case 'callout':
      return <CalloutRow callout={item.record} />;
    case 'appointment':
      return <AppointmentRow appointment={item.record} />;
    case 'followUp':
      return <FollowUpRow callLog={item.record} />;
  }
}

function JobRow({ job }: { job: Schemas['Job'] }) {
  const [{ formatInstantTime }, today, timeZone] = [useFormatters(), useToday(), useTimeZone()];
  const dayIndex = countDaysBetween(toLocalDate(job.start, timeZone), today);
  const endsToday = toLocalDate(Date.parse(job.end) - 1, timeZone) <= today;
  return (
    <TimedRow
      href={`/jobs/${job.id}`}
      startText={dayIndex > 0 ? `Day ${dayIndex + 1}` : formatInstantTime(job.start)}
      endText={endsToday ? formatInstantTime(job.end) : undefined}
      title={job.title}
      description={job.address}
    >
      <StatusTag status={job.status} />
      {job.roofOpenedAt !== null && <StatusTag label="Roof open" tone="warning" icon="roofing" />}
    </TimedRow>
  );
}

function CalloutRow({ callout }: { callout: Schemas['Callout'] }) {
  const { formatInstantTime } = useFormatters();
  const photoCount = callout.photos.length;
  return (
    <TimedRow
      href={callout.jobId ? `/jobs/${callout.jobId}` : `/callouts/${callout.id}`}
      startText={formatInstantTime(callout.createdAt)}
      title={getCalloutTitle(callout)}
      description={joinDetails('Callout', photoCount > 0 ? formatCount(photoCount, 'photo') : callout.address)}
    >
      <StatusTag status="synced" />
      {callout.urgent && <StatusTag status="urgent" />}
    </TimedRow>
  );
}

function AppointmentRow({ appointment }: { appointment: Schemas['Appointment'] }) {
  const { formatTime } = useFormatters();
  const { label, tone } = APPOINTMENT_KINDS[appointment.kind];
  return (
    <TimedRow
      href={`/appointments/${appointment.id}`}
      startText={formatTime(appointment.start)}
      endText={formatTime(appointment.end)}
      title={appointment.title}
      description={appointment.location || (appointment.clientName ?? '')}
    >
      <StatusTag label={label} tone={tone} />
    </TimedRow>
  );
}

function FollowUpRow({ callLog }: { callLog: Schemas['CallLog'] }) {
  return (
    <TimedRow
      href={`/call-logs/${callLog.id}`}
      startText={'Any\ntime'}
      title={callLog.clientName}
      description={callLog.notes}
    >
      <StatusTag label="Call back" tone="warning" icon="call" />
    </TimedRow>
  );
}

interface TimedRowProps {
  href: Href;
  startText: string;
  endText?: string;
  title: string;
  description: string;
  /** The tags. */
  children: ReactNode;
}

function TimedRow({ href, startText, endText, title, description, children }: TimedRowProps) {
  const { fontScale } = useWindowDimensions();
  const timeWidth = (useUses24HourClock() ? 50 : 76) * Math.min(fontScale, COMPACT_FONT_SCALE);
  return (
    <Touchable onPress={() => router.push(href)} style={styles.row}>
      <Column style={{ minWidth: timeWidth }}>
        <AppText variant="secondaryStrong" isCompact style={styles.startTime}>
          {startText}
        </AppText>
        {endText !== undefined && (
          <AppText variant="detail" color="secondaryText" isCompact>
            {endText}
          </AppText>
        )}
      </Column>
      <Row isFlexible canWrap style={styles.content}>
        <Column style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          {description !== '' && (
            <AppText variant="detail" color="secondaryText" numberOfLines={2}>
              {description}
            </AppText>
          )}
        </Column>
        <Column gap="xs" align="flex-end">
          {children}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.md },
  startTime: { lineHeight: 22, fontVariant: ['tabular-nums'] },
  content: { rowGap: SPACING.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
