import type { Schemas } from '../api/types';
import type { CalloutFields } from './local-callout';

/** A callout needs a client name, so a job without a client lends the name of its property, or its own title. */
export function getJobFields(job: Schemas['Job']): Pick<CalloutFields, 'job' | 'client' | 'address'> {
  return {
    job: { id: job.id, title: job.title },
    client: { id: job.clientId, name: job.clientName ?? job.propertyLabel ?? job.title },
    address: job.address,
  };
}

export function getCalloutFields(callout: Schemas['Callout']): CalloutFields {
  const { clientId, clientName, jobId, jobTitle, address, comments, urgent } = callout;
  return {
    client: { id: clientId, name: clientName },
    job: jobId ? { id: jobId, title: jobTitle ?? '' } : null,
    address,
    comments,
    urgent,
  };
}
