import { randomUUID } from 'node:crypto';

export function buildPhoto(values = {}) {
  const id = values.id ?? randomUUID();
  return {
    id,
    ownerType: 'callout',
    ownerId: 'callout-1',
    url: `/media/${id}`,
    width: 2000,
    height: 1500,
    takenAt: '2027-06-02T07:40:00.000Z',
    caption: '',
    tag: null,
    ...values,
  };
}

export function buildCallout({ photos = [], ...values } = {}) {
  return {
    id: randomUUID(),
    jobId: null,
    jobTitle: null,
    clientId: null,
    clientName: 'Paul Mercier',
    address: '21 Tanners Row',
    comments: '',
    urgent: false,
    photos,
    photoIds: photos.map(({ id }) => id),
    authorId: 'employee-1',
    authorName: 'Sam Rivière',
    createdAt: '2027-06-02T07:42:00.000Z',
    syncState: 'synced',
    allowedActions: [],
    ...values,
  };
}

/** The response to a create or update request with `body`. */
export function buildCalloutResponse({ photoLabels, ...body }) {
  return buildCallout({ ...body, photos: photoLabels.map(buildPhoto) });
}
