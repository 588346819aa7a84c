import { router } from 'expo-router';
import { useFormState, useWatch } from 'react-hook-form';
import { useAccount } from '@/hooks/auth/use-account';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { useHoursDrafts } from '@/hooks/hours/use-hours-drafts';
import { useHoursFormatters } from '@/hooks/hours/use-hours-formatters';
import { useOwnTimesheet, useSaveTimeEntry } from '@/hooks/hours/use-time-entries';
import { useToday } from '@/hooks/use-calendar';
import { getDefaultShift, timeEntryFormSchema, toShift, type TimeEntryValues } from '@/lib/hours/shift';
import { findDay } from '@/lib/hours/timesheet';
import { DatePickerField } from '../fields/date-time-fields';
import { FormScreen } from '../screens/form-screen';
import { RecordLoader } from '../screens/record-loader';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { LeaveNotice } from './leave-notice';
import { ShiftFields, WorkedPreview } from './shift-fields';

/** Adds an entry for any day. With `isEdit`, it edits the entry of `requestedDate` if that day still has one. */
export function TimeEntryFormScreen({ requestedDate, isEdit }: { requestedDate?: string; isEdit?: boolean }) {
  const [today, { company }] = [useToday(), useAccount()];
  const date = requestedDate ?? today;
  const query = useOwnTimesheet(date);
  const entry = isEdit ? findDay(query.data, date)?.entry : null;
  // The cached week may predate the entry, whose arrival would replace a form that is being filled in.
  const isEntryLoading = isEdit && !entry && query.isFetching && !query.isFetchedAfterMount;
  return (
    <RecordLoader query={{ ...query, data: isEntryLoading ? undefined : query.data }}>
      {(timesheet) => {
        const shift = entry ? toShift(entry) : getDefaultShift(timesheet.lastEntry, company);
        return <TimeEntryForm key={entry?.id} entryId={entry?.id} defaultValues={{ date, ...shift }} />;
      }}
    </RecordLoader>
  );
}

function TimeEntryForm({ entryId, defaultValues }: { entryId?: string; defaultValues: TimeEntryValues }) {
  const today = useToday();
  const saveEntry = useSaveTimeEntry(entryId);
  const [{ drafts, deleteDraft }, { formatShiftTimes }] = [useHoursDrafts(), useHoursFormatters()];
  const form = useAppForm({
    schema: timeEntryFormSchema,
    defaultValues,
    async onSubmit(values) {
      await saveEntry(values);
      deleteDraft(values.date);
      router.dismissTo({ pathname: '/hours', params: { date: values.date } });
    },
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  const leave = findDay(useOwnTimesheet(date).data, date)?.leave;
  const draft = drafts[date];
  const hasOtherEntry = useFormState({ control }).errors.root?.type === 'time_entry_exists';
  const openOtherEntry = () => router.replace({ pathname: '/hours/edit', params: { date } });

  return (
    <FormScreen
      title={entryId ? 'Edit hours' : 'Add hours'}
      form={form}
      submitLabel="Save hours"
      errorAction={hasOtherEntry ? { label: 'Edit that entry', onPress: openOtherEntry } : undefined}
    >
      <ListSection>
        <DatePickerField
          control={control}
          name="date"
          label="Day"
          maximumDate={today}
          onPick={() => form.clearErrors()}
        />
      </ListSection>
      {leave && <LeaveNotice leave={leave} isLogging />}
      {draft && (
        <Notice
          tone="warning"
          icon="edit"
          action={{
            label: 'Use draft',
            onPress: () => form.reset({ date, ...toShift(draft) }, { keepDefaultValues: true }),
          }}
        >
          Saving replaces your draft for this day ({formatShiftTimes(draft)}).
        </Notice>
      )}
      <ShiftFields control={control} />
      <WorkedPreview control={control} />
    </FormScreen>
  );
}
