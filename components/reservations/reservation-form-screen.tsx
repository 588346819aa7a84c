import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useEquipment } from '@/hooks/equipment/use-equipment';
import { useJob } from '@/hooks/jobs/use-jobs';
import { useReservationForm, type ReservationFormValues } from '@/hooks/reservations/use-reservation-form';
import { useReservation } from '@/hooks/reservations/use-reservations';
import { useFormatters, useTimeZone, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { areRangesOverlapping, formatDayCount, getRemainingJobDates, selectRangeDate } from '@/lib/reservations/dates';
import { joinDetails } from '@/lib/text';
import { EquipmentListItem } from '../equipment/equipment-list-item';
import { UnavailabilityNotice } from '../equipment/unavailability-notice';
import { FieldErrorText } from '../fields/field';
import { JobPickerField } from '../jobs/job-picker-field';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { RecordLoader } from '../screens/record-loader';
import { ListSection, SectionLabel } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { BookingCalendar } from './booking-calendar';

interface ReservationFormProps {
  reservationId?: string;
  defaultValues: ReservationFormValues;
}

export function NewReservationScreen({ equipmentId, jobId }: { equipmentId: string; jobId?: string }) {
  const [today, timeZone, jobQuery] = [useToday(), useTimeZone(), useJob(jobId)];
  if (!jobId) return <EquipmentLoader equipmentId={equipmentId} defaultValues={{ dates: null, job: null }} />;
  return (
    <RecordLoader query={jobQuery}>
      {(job) => (
        <EquipmentLoader
          equipmentId={equipmentId}
          defaultValues={{ dates: getRemainingJobDates(job, today, timeZone), job: { id: job.id, title: job.title } }}
        />
      )}
    </RecordLoader>
  );
}

export function EditReservationScreen({ id }: { id: string }) {
  return (
    <RecordLoader query={useReservation(id)}>
      {({ equipmentId, from, to, jobId, jobTitle }) => (
        <EquipmentLoader
          equipmentId={equipmentId}
          reservationId={id}
          defaultValues={{ dates: { from, to }, job: jobId && jobTitle ? { id: jobId, title: jobTitle } : null }}
        />
      )}
    </RecordLoader>
  );
}

function EquipmentLoader({ equipmentId, ...props }: ReservationFormProps & { equipmentId: string }) {
  return (
    <RecordLoader query={useEquipment(equipmentId)}>
      {(equipment) => <ReservationForm {...props} equipment={equipment} />}
    </RecordLoader>
  );
}

function ReservationForm({ equipment, ...options }: ReservationFormProps & { equipment: Schemas['EquipmentDetail'] }) {
  const [today, timeZone, { formatDateRange }] = [useToday(), useTimeZone(), useFormatters()];
  const form = useReservationForm({ ...options, equipmentId: equipment.id, onSaved: goBack });
  const { field, fieldState } = useController({ control: form.control, name: 'dates' });
  const [anchorDate, setAnchorDate] = useState<string | null>(null);
  const [prefillingJobId, setPrefillingJobId] = useState<string>();
  const dates = field.value;
  const conflictingBooking = dates && equipment.bookings.find((booking) => areRangesOverlapping(booking, dates));

  function selectDate(date: string) {
    const selection = selectRangeDate(anchorDate, date);
    setAnchorDate(selection.anchorDate);
    field.onChange(selection.range);
  }

  function prefillDates(job: Schemas['Job']) {
    const jobDates = getRemainingJobDates(job, today, timeZone);
    if (!jobDates) return;
    setAnchorDate(null);
    setPrefillingJobId(job.id);
    field.onChange(jobDates);
  }

  function getCalendarPrompt(): string {
    if (!dates) return 'Tap the first day';
    return anchorDate ? 'Tap the last day, or keep one day' : 'Your days';
  }

  function getFooterNote(): string {
    if (!dates) return 'A manager will review your request.';
    return joinDetails(formatDateRange(dates), conflictingBooking ? 'Includes booked days' : formatDayCount(dates));
  }

  return (
    <FormScreen
      title={options.reservationId ? 'Edit request' : 'Reserve'}
      form={form}
      submitLabel={options.reservationId ? 'Save request' : 'Send request'}
      isSubmitDisabled={Boolean(conflictingBooking) || !equipment.allowedActions.includes('reserve')}
      footerNote={getFooterNote()}
    >
      <ListSection>
        <EquipmentListItem equipment={equipment} />
        <JobPickerField control={form.control} name="job" label="Job" onPick={prefillDates} />
      </ListSection>
      <UnavailabilityNotice equipment={equipment} />
      <SectionLabel>{getCalendarPrompt()}</SectionLabel>
      <FieldErrorText message={fieldState.error?.message} />
      {/* A new key turns the calendar to the month of the job's dates. */}
      <BookingCalendar
        key={prefillingJobId}
        bookings={equipment.bookings}
        selection={dates}
        onSelectDate={selectDate}
      />
      {conflictingBooking && (
        <Notice tone="danger">{`Already booked on ${formatDateRange(conflictingBooking)}. Choose other days.`}</Notice>
      )}
    </FormScreen>
  );
}
