import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppointment, useSaveAppointment } from '@/hooks/appointments/use-appointments';
import { useAccount } from '@/hooks/auth/use-account';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { useNow, useTimeZone, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import {
  appointmentFormSchema,
  buildNewAppointmentValues,
  getShiftedEnd,
  toAppointmentBody,
  toAppointmentValues,
  type AppointmentFormValues,
  type AppointmentPrefill,
} from '@/lib/appointments/appointment-form';
import { APPOINTMENT_KINDS } from '@/lib/appointments/labels';
import { toLocalTime } from '@/lib/dates/time-zone';
import { ClientPickerField } from '../clients/client-picker-field';
import { EmployeePickerField } from '../employees/employee-picker';
import { DatePickerField, TimePickerField } from '../fields/date-time-fields';
import { TextField } from '../fields/text-field';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { RecordLoader } from '../screens/record-loader';
import { ListSection } from '../ui/list-section';
import { toOptions } from '../ui/options';
import { SegmentSelector } from '../ui/segment-selector';
import { OptionalClientLoader } from './optional-client-loader';
import { OverlapNotice } from './overlap-notice';

const KIND_OPTIONS = toOptions({
  appointment: APPOINTMENT_KINDS.appointment.label,
  meeting: APPOINTMENT_KINDS.meeting.label,
});

export function NewAppointmentScreen({ clientId, date: requestedDate }: AppointmentPrefill) {
  const [now, today, timeZone] = [useNow(), useToday(), useTimeZone()];
  const date = requestedDate ?? today;
  const currentTime = date === today ? toLocalTime(now, timeZone) : undefined;
  return (
    <OptionalClientLoader clientId={clientId}>
      {(client) => <AppointmentForm defaultValues={buildNewAppointmentValues({ date, currentTime, client })} />}
    </OptionalClientLoader>
  );
}

export function EditAppointmentScreen({ id }: { id: string }) {
  return (
    <RecordLoader query={useAppointment(id)}>
      {(appointment) => <AppointmentForm existing={appointment} defaultValues={toAppointmentValues(appointment)} />}
    </RecordLoader>
  );
}

interface AppointmentFormProps {
  existing?: Schemas['Appointment'];
  defaultValues: AppointmentFormValues;
}

function AppointmentForm({ existing, defaultValues }: AppointmentFormProps) {
  const [{ profile }, saveAppointment] = [useAccount(), useSaveAppointment(existing?.id)];
  const form = useAppForm({
    schema: appointmentFormSchema,
    defaultValues,
    onSubmit: (values) => saveAppointment(toAppointmentBody(values)).then(goBack),
  });
  const { control, getValues, setValue } = form;
  const [kind, date, start, end] = useWatch({ control, name: ['kind', 'date', 'start', 'end'] });
  const [clientAddress, setClientAddress] = useState(defaultValues.client ? defaultValues.location : '');
  const ownerId = existing?.ownerId ?? profile.id;

  /** Replaces the previous client's address, but never a location that was typed. */
  function fillLocation({ fullAddress }: Schemas['Client']) {
    if (['', clientAddress].includes(getValues('location').trim())) setValue('location', fullAddress);
    setClientAddress(fullAddress);
  }

  return (
    <FormScreen title={`${existing ? 'Edit' : 'New'} ${kind}`} form={form} submitLabel={`Save ${kind}`}>
      <SegmentSelector
        label="Kind"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(value) => setValue('kind', value, { shouldDirty: true })}
      />
      <TextField control={control} name="title" label="Title" maxLength={200} />
      <ListSection>
        <ClientPickerField control={control} name="client" label="Client" isOptional onPick={fillLocation} />
        {kind === 'meeting' && (
          <EmployeePickerField
            control={control}
            name="attendees"
            label="Attendees"
            isListed={({ id }) => id !== ownerId}
          />
        )}
      </ListSection>
      <ListSection>
        <DatePickerField control={control} name="date" label="Date" />
        <TimePickerField
          control={control}
          name="start"
          label="Start"
          icon="login"
          onPick={(newStart) => setValue('end', getShiftedEnd({ start, end }, newStart), { shouldValidate: true })}
        />
        <TimePickerField control={control} name="end" label="End" icon="logout" isEnd />
      </ListSection>
      {ownerId === profile.id && <OverlapNotice date={date} start={start} end={end} excludedId={existing?.id} />}
      <TextField control={control} name="location" label="Location" maxLength={300} />
      <TextField control={control} name="notes" label="Notes" kind="multiline" maxLength={5000} />
    </FormScreen>
  );
}
