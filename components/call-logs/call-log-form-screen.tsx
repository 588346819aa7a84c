import { Controller } from 'react-hook-form';
import { useCallLog, useSaveCallLog } from '@/hooks/call-logs/use-call-logs';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { useNow, useTimeZone, useToday } from '@/hooks/use-calendar';
import {
  buildNewCallLogValues,
  callLogFormSchema,
  toCallLogBody,
  toCallLogValues,
  type CallLogFormValues,
  type CallLogPrefill,
} from '@/lib/call-logs/call-log-form';
import { DIRECTION_LABELS, OUTCOME_LABELS } from '@/lib/call-logs/labels';
import { addDaysToDate } from '@/lib/dates/calendar';
import { OptionalClientLoader } from '../appointments/optional-client-loader';
import { ClientPickerField } from '../clients/client-picker-field';
import { DatePickerField, TimePickerField } from '../fields/date-time-fields';
import { TextField } from '../fields/text-field';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { RecordLoader } from '../screens/record-loader';
import { AppText } from '../ui/app-text';
import { FilterChips } from '../ui/filter-chips';
import { ListSection } from '../ui/list-section';
import { toOptions } from '../ui/options';
import { SegmentSelector } from '../ui/segment-selector';

const FOLLOW_UP_PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
  { label: 'In two weeks', dayCount: 14 },
];

export function NewCallLogScreen({ clientId, at, durationMin }: CallLogPrefill) {
  const [now, timeZone] = [useNow(), useTimeZone()];
  return (
    <OptionalClientLoader clientId={clientId}>
      {(client) => (
        <CallLogForm defaultValues={buildNewCallLogValues({ at: at ?? now, durationMin, client }, timeZone)} />
      )}
    </OptionalClientLoader>
  );
}

export function EditCallLogScreen({ id }: { id: string }) {
  const timeZone = useTimeZone();
  return (
    <RecordLoader query={useCallLog(id)}>
      {(callLog) => <CallLogForm existingId={id} defaultValues={toCallLogValues(callLog, timeZone)} />}
    </RecordLoader>
  );
}

function CallLogForm({ existingId, defaultValues }: { existingId?: string; defaultValues: CallLogFormValues }) {
  const [today, timeZone, saveCallLog] = [useToday(), useTimeZone(), useSaveCallLog(existingId)];
  const form = useAppForm({
    schema: callLogFormSchema,
    defaultValues,
    onSubmit: (values) => saveCallLog(toCallLogBody(values, timeZone)).then(goBack),
  });
  const { control } = form;
  const followUpOptions = FOLLOW_UP_PRESETS.map(({ label, dayCount }) => ({
    label,
    value: addDaysToDate(today, dayCount),
  }));

  return (
    <FormScreen title={existingId ? 'Edit call' : 'Log a call'} form={form} submitLabel="Save call">
      <Controller
        control={control}
        name="direction"
        render={({ field: { value, onChange } }) => (
          <SegmentSelector label="Direction" options={toOptions(DIRECTION_LABELS)} value={value} onChange={onChange} />
        )}
      />
      <ListSection>
        <ClientPickerField control={control} name="client" label="Client" />
        <DatePickerField control={control} name="date" label="Date" maximumDate={today} />
        <TimePickerField control={control} name="time" label="Time" />
      </ListSection>
      <Controller
        control={control}
        name="outcome"
        render={({ field: { value, onChange } }) => (
          <SegmentSelector label="Outcome" options={toOptions(OUTCOME_LABELS)} value={value} onChange={onChange} />
        )}
      />
      <TextField
        control={control}
        name="durationMin"
        label="Duration in minutes"
        kind="integer"
        placeholder="0"
        maxLength={4}
      />
      <TextField control={control} name="notes" label="Notes" kind="multiline" maxLength={5000} />
      <ListSection>
        <DatePickerField
          control={control}
          name="followUpDate"
          label="Follow up"
          icon="flag"
          minimumDate={today}
          isOptional
        />
      </ListSection>
      <Controller
        control={control}
        name="followUpDate"
        render={({ field: { value, onChange } }) => (
          <FilterChips label="Follow-up shortcuts" options={followUpOptions} value={value} onChange={onChange} />
        )}
      />
      <AppText variant="detail" color="secondaryText">
        A follow-up shows on your Home screen that day.
      </AppText>
    </FormScreen>
  );
}
