import { randomUUID } from 'expo-crypto';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useAreUnsentCalloutsLoaded, useUnsentCallout } from '@/hooks/callouts/use-unsent-callouts';
import { useJob } from '@/hooks/jobs/use-jobs';
import { hasErrorStatus } from '@/lib/api/errors';
import { EMPTY_FIELDS, isEditable, type CalloutFields } from '@/lib/callouts/local-callout';
import { getJobFields } from '@/lib/callouts/fields';
import { CalloutForm } from './callout-form';
import { CalloutSkeletonScreen } from './callout-skeleton-screen';

export function NewCalloutScreen({ jobId }: { jobId?: string }) {
  return jobId ? <NewJobCallout jobId={jobId} /> : <NewCalloutForm />;
}

function NewJobCallout({ jobId }: { jobId: string }) {
  const { data: job, error, errorUpdateCount } = useJob(jobId);
  if (!job && errorUpdateCount === 0) return <CalloutSkeletonScreen />;
  // A job that is neither cached nor reachable still gets its callout; only the prefill is missing.
  const linkedJob = hasErrorStatus(error, 404, 422) ? null : { id: jobId, title: 'This job' };
  return <NewCalloutForm prefill={job ? getJobFields(job) : { job: linkedJob }} />;
}

function NewCalloutForm({ prefill }: { prefill?: Partial<CalloutFields> }) {
  const [id] = useState(() => randomUUID());
  const [initialFields] = useState({ ...EMPTY_FIELDS, ...prefill });
  return <CalloutForm id={id} title="New callout" initialFields={initialFields} />;
}

export function EditCalloutScreen({ id }: { id: string }) {
  return useAreUnsentCalloutsLoaded() ? <EditCalloutForm id={id} /> : <CalloutSkeletonScreen />;
}

function EditCalloutForm({ id }: { id: string }) {
  const [openedCallout] = useState(useUnsentCallout(id));
  if (!openedCallout || !isEditable(openedCallout)) return <Redirect href={`/callouts/${id}`} />;
  const title = openedCallout.syncState === 'draft' ? 'Draft callout' : 'Edit callout';
  return <CalloutForm id={id} title={title} initialFields={openedCallout.fields} />;
}
