import { useWatch } from 'react-hook-form';
import { useJobForm, type JobFormOptions } from '@/hooks/jobs/use-job-form';
import { useConflictPreview } from '@/hooks/planning/use-planning';
import { useTimeZone } from '@/hooks/use-calendar';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { Schemas } from '@/lib/api/types';
import { addDaysToDate, countDaysBetween } from '@/lib/dates/calendar';
import { getPropertyClient, toPeriod, toPeriodValues, type JobFormValues } from '@/lib/jobs/form-values';
import { formatCount } from '@/lib/text';
import { ClientPickerField } from '../clients/client-picker-field';
import { EmployeePickerField } from '../employees/employee-picker';
import { DatePickerField, TimePickerField } from '../fields/date-time-fields';
import { TextField } from '../fields/text-field';
import { AvailabilityTag } from '../planning/availability-tag';
import { ConflictPreview } from '../planning/conflict-preview';
import { PropertyPickerField } from '../properties/property-picker-field';
import { FormScreen } from '../screens/form-screen';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';

const WATCHED_NAMES = ['startDate', 'startTime', 'endDate', 'endTime', 'address', 'property', 'assignees'] as const;

export function JobFormScreen({ introduction, ...options }: JobFormOptions & { introduction?: string }) {
  const { jobId } = options;
  const timeZone = useTimeZone();
  const form = useJobForm(options);
  const { control } = form;
  const [startDate, startTime, endDate, endTime, address, property, assignees] = useWatch({
    control,
    name: WATCHED_NAMES,
  });
  const period = toPeriod({ startDate, startTime, endDate, endTime }, timeZone);
  const siteAddress = useDebouncedValue(address.trim());
  const { data: preview } = useConflictPreview({
    ...period,
    jobId,
    address: siteAddress,
    propertyId: property?.id ?? null,
    assigneeIds: assignees.map(({ id }) => id),
  });

  function fillFields(values: Partial<JobFormValues>) {
    for (const name of Object.keys(values) as (keyof JobFormValues)[]) {
      const value = values[name];
      if (value !== undefined) form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function fillFromProperty(pickedProperty: Schemas['Property']) {
    fillFields({ address: pickedProperty.fullAddress, client: getPropertyClient(pickedProperty) ?? undefined });
  }

  function fillFromClient({ fullAddress }: Schemas['Client']) {
    if (address.trim() === '') fillFields({ address: fullAddress });
  }

  function keepDayCount(newStartDate: string) {
    fillFields({ endDate: addDaysToDate(newStartDate, Math.max(0, countDaysBetween(startDate, endDate))) });
  }

  return (
    <FormScreen
      title={jobId ? 'Edit job' : 'New job'}
      form={form}
      submitLabel={jobId ? 'Save job' : 'Create job'}
      footerNote={describePreview(preview)}
    >
      {introduction !== undefined && (
        <Notice tone="info" icon="link">
          {introduction}
        </Notice>
      )}
      <TextField control={control} name="title" label="Title" placeholder="What needs doing" maxLength={200} />
      <ListSection>
        <PropertyPickerField control={control} name="property" label="Property" onPick={fillFromProperty} />
        <ClientPickerField control={control} name="client" label="Client" isOptional onPick={fillFromClient} />
      </ListSection>
      <TextField
        control={control}
        name="address"
        label="Address"
        kind="name"
        placeholder="Street and town"
        maxLength={300}
      />
      <ListSection>
        <DatePickerField control={control} name="startDate" label="Start date" onPick={keepDayCount} />
        <TimePickerField control={control} name="startTime" label="Start time" />
        <DatePickerField control={control} name="endDate" label="End date" minimumDate={startDate} />
        <TimePickerField control={control} name="endTime" label="End time" isEnd />
      </ListSection>
      <ListSection>
        <EmployeePickerField
          control={control}
          name="assignees"
          label="Crew"
          renderStatus={({ id }) => <AvailabilityTag employeeId={id} jobId={jobId} {...period} />}
        />
      </ListSection>
      {preview && (
        <ConflictPreview
          preview={preview}
          hasAddress={siteAddress !== ''}
          onAcceptSuggestion={(suggestion) => fillFields(toPeriodValues(suggestion, timeZone))}
        />
      )}
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="multiline"
        placeholder="What the crew should know"
        maxLength={5000}
      />
    </FormScreen>
  );
}

function describePreview(preview: Schemas['ConflictPreview'] | undefined): string | undefined {
  if (!preview || preview.items.length === 0) return undefined;
  if (preview.blocksSaving) return 'Resolve the conflicts in red to move this job.';
  return `${formatCount(preview.items.length, 'conflict')}. You can still save.`;
}
