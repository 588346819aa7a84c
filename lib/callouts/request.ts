import type { RequestBody, Schemas } from '../api/types';
import type { LocalCallout } from './local-callout';

export type CalloutRequest = ReturnType<typeof buildCalloutRequest>;

export function buildCalloutRequest({ fields, photos }: LocalCallout) {
  return {
    // Without a job the field is omitted, so a follow-up PATCH keeps the job that a manager linked meanwhile.
    jobId: fields.job?.id,
    clientId: fields.client?.id ?? null,
    clientName: fields.client?.name.trim() ?? '',
    address: fields.address.trim(),
    comments: fields.comments.trim(),
    urgent: fields.urgent,
    photoIds: photos.map(({ id }) => id),
    photoLabels: photos.map(({ id, caption, tag }) => ({ id, caption: caption.trim(), tag })),
  } satisfies RequestBody<'updateCallout'>;
}

/** False for the replay of an earlier attempt whose values have been edited since. */
export function matchesRequest(callout: Schemas['Callout'], request: CalloutRequest): boolean {
  const storedLabels = callout.photos.map(({ id, caption, tag }) => ({ id, caption, tag }));
  return (
    (request.jobId === undefined || callout.jobId === request.jobId) &&
    (request.clientId ? callout.clientId === request.clientId : callout.clientName === request.clientName) &&
    callout.address === request.address &&
    callout.comments === request.comments &&
    callout.urgent === request.urgent &&
    JSON.stringify(storedLabels) === JSON.stringify(request.photoLabels)
  );
}

/** A captive portal answers 200 with a page of its own, so a success status alone confirms nothing. */
export function hasEveryPhoto(
  response: Partial<Schemas['Callout']> | undefined,
  { id, photos }: LocalCallout,
): boolean {
  return response?.id === id && photos.every((photo) => response.photoIds?.includes(photo.id));
}
