import { useState } from 'react';
import type { Schemas } from '@/lib/api/types';
import { jobFormSchema, pickChanges, toJobInput, type JobFormValues } from '@/lib/jobs/form-values';
import { api } from '@/stores/api';
import { useSaveRecord } from '../api/use-save-record';
import { useAppForm } from '../forms/use-app-form';
import { useTimeZone } from '../use-calendar';
import { storeJob } from './use-job-actions';

export interface JobFormOptions {
  initialValues: JobFormValues;
  /** The job being edited; undefined for a new one. */
  jobId?: string;
  /** The callout that a new job is made from. */
  calloutId?: string;
  onSaved(job: Schemas['Job']): void;
}

export function useJobForm({ initialValues, jobId, calloutId, onSaved }: JobFormOptions) {
  const timeZone = useTimeZone();
  // A background refetch changes `initialValues`, but not what the form started from.
  const [initialInput] = useState(() => toJobInput(initialValues, timeZone));
  const saveJob = useSaveRecord({
    resource: 'jobs',
    existingId: jobId,
    create: (id, input: typeof initialInput) => api.post('/jobs', { body: { ...input, id, calloutId } }),
    update: (id, input) =>
      api.patch('/jobs/{id}', { path: { id }, body: jobId ? pickChanges(initialInput, input) : input }),
    successMessage: jobId ? 'Job saved' : 'Job created',
  });
  return useAppForm({
    schema: jobFormSchema,
    defaultValues: initialValues,
    onSubmit: async (values) => onSaved(await storeJob(saveJob(toJobInput(values, timeZone)))),
  });
}
