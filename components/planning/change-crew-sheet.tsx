import { useWatch } from 'react-hook-form';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { useCrewChange } from '@/hooks/jobs/use-job-actions';
import type { Schemas } from '@/lib/api/types';
import { crewFormSchema } from '@/lib/jobs/form-values';
import { EmployeePickerSheet } from '../employees/employee-picker';
import { FormError } from '../fields/form-error';
import { SubmitButton } from '../fields/submit-button';
import { AvailabilityTag } from './availability-tag';

/** The crew picker of a saved job. It is open while it is mounted. */
export function ChangeCrewSheet({ job, onClose }: { job: Schemas['Job']; onClose(): void }) {
  const crewChange = useCrewChange(job.id);
  const form = useAppForm({
    schema: crewFormSchema,
    defaultValues: { assignees: job.assignees },
    async onSubmit({ assignees }) {
      await crewChange.mutateAsync(assignees.map(({ id }) => id));
      onClose();
    },
  });
  const selection = useWatch({ control: form.control, name: 'assignees' });

  return (
    <EmployeePickerSheet
      title="Change crew"
      selection={selection}
      onChange={(assignees) => form.setValue('assignees', assignees)}
      renderStatus={({ id }) => <AvailabilityTag employeeId={id} jobId={job.id} start={job.start} end={job.end} />}
      footer={
        <>
          <FormError control={form.control} />
          <SubmitButton form={form} label="Save crew" />
        </>
      }
      onClose={onClose}
    />
  );
}
