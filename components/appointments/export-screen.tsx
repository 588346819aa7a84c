import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useExportedAppointments, useShareAppointments } from '@/hooks/appointments/use-appointment-export';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { getMonthRange, getWeekRange, type DateRange } from '@/lib/dates/calendar';
import { formatCount } from '@/lib/text';
import { DatePickerField } from '../fields/date-time-fields';
import { QueryContent } from '../screens/query-content';
import { ScrollScreen } from '../screens/scroll-screen';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { EmptyView } from '../ui/empty-view';
import { IconTile } from '../ui/icon-tile';
import { ListSection } from '../ui/list-section';
import { OfflineBanner } from '../ui/offline-banner';
import { toOptions } from '../ui/options';
import { SegmentSelector } from '../ui/segment-selector';
import { Column, Row } from '../ui/stack';
import { AppointmentItem } from './appointment-item';

const PERIOD_LABELS = { week: 'This week', month: 'This month', custom: 'Custom' };
const PREVIEW_ROW_COUNT = 5;

export function ExportScreen() {
  const [today, { formatDateRange }] = [useToday(), useFormatters()];
  const [period, setPeriod] = useState<keyof typeof PERIOD_LABELS>('week');
  const { control, setValue } = useForm<DateRange>({ defaultValues: getMonthRange(today) });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const range = { week: getWeekRange(today), month: getMonthRange(today), custom: { from, to } }[period];
  const query = useExportedAppointments(range);

  return (
    <ScrollScreen title="Export appointments" onRefresh={query.refetch}>
      <SegmentSelector label="Period" options={toOptions(PERIOD_LABELS)} value={period} onChange={setPeriod} />
      {period === 'custom' && (
        <ListSection>
          <DatePickerField
            control={control}
            name="from"
            label="From"
            onPick={(date) => date > to && setValue('to', date)}
          />
          <DatePickerField
            control={control}
            name="to"
            label="To"
            onPick={(date) => date < from && setValue('from', date)}
          />
        </ListSection>
      )}
      <OfflineBanner query={query} />
      <QueryContent query={query}>
        {(appointments) =>
          appointments.length > 0 ? (
            <ExportSummary range={range} appointments={appointments} />
          ) : (
            <EmptyView
              icon="event-busy"
              tone="neutral"
              title="Nothing to export"
              message={`You have no appointments on ${formatDateRange(range)}. Choose other dates.`}
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

function ExportSummary({ range, appointments }: { range: DateRange; appointments: Schemas['Appointment'][] }) {
  const [{ formatDateRange }, shareAppointments] = [useFormatters(), useShareAppointments(range)];
  const hiddenCount = appointments.length - PREVIEW_ROW_COUNT;
  return (
    <>
      <Card isProminent>
        <Row gap="md">
          <IconTile icon="picture-as-pdf" size={56} />
          <Column isFlexible>
            <AppText variant="cardTitle" aria-live="polite" isCompact>
              {formatCount(appointments.length, 'appointment')}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {formatDateRange(range)}
            </AppText>
          </Column>
        </Row>
        <AppButton
          icon="ios-share"
          label="Share PDF"
          isLoading={shareAppointments.isPending}
          onPress={() => shareAppointments.run(appointments)}
        />
      </Card>
      <ListSection title="In the PDF" footer={hiddenCount > 0 ? `And ${hiddenCount} more.` : undefined}>
        {appointments.slice(0, PREVIEW_ROW_COUNT).map((appointment) => (
          <AppointmentItem key={appointment.id} appointment={appointment} showsDate />
        ))}
      </ListSection>
    </>
  );
}
