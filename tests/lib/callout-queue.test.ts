import { describe, expect, it } from '@jest/globals';
import { ApiError } from '@/lib/api/errors';
import { FAULTS, SimulatedPhone, VALID_FIELDS } from '../support/callout-simulation';

const photoContents = ['ridge', 'valley', 'gutter'];

function failRequests(phone, requestName, fault) {
  phone.selectFault = (name) => (name === requestName ? fault : FAULTS.none);
}

async function runWithoutFaults(phone) {
  phone.selectFault = () => FAULTS.none;
  await phone.queue.run();
}

function listRequests(phone, requestName) {
  return phone.server.requests.filter(({ name }) => name === requestName);
}

/** Submits a callout and resolves once its second upload has started and stalled. */
async function stallSecondUpload(phone) {
  const id = await phone.createDraft({ photoContents });
  const { promise: hasStalled, resolve: reportStall } = Promise.withResolvers();
  const { promise: isResumed, resolve: resumeUpload } = Promise.withResolvers();
  const stallRequest = async (send) => (reportStall(), await isResumed, send());
  phone.selectFault = () => (phone.server.requests.length === 2 ? stallRequest : FAULTS.none);
  await phone.queue.submitCallout(id);
  await hasStalled;
  return { id, resumeUpload };
}

describe('one callout arrives with all its photos', () => {
  it('after a restart during an upload', async () => {
    const phone = new SimulatedPhone();
    const { id } = await stallSecondUpload(phone);
    phone.restartApp();
    await runWithoutFaults(phone);
    expect(phone.server.listDeliveries()).toEqual([{ id, authorId: 'sam', photoContents }]);
  });

  it('after the cache directory is purged', async () => {
    const phone = new SimulatedPhone();
    phone.selectFault = () => FAULTS.offline;
    await phone.submitCallout({ photoContents });
    phone.purgeCacheDirectory();
    phone.restartApp();
    await runWithoutFaults(phone);
    expect(phone.server.listDeliveries()).toMatchObject([{ photoContents }]);
  });

  it.each([
    ['lostResponse', 'uploadPhoto'],
    ['lostResponse', 'createCallout'],
    ['captivePortal', 'uploadPhoto'],
    ['captivePortal', 'createCallout'],
  ])('after a %s for %s', async (faultName, requestName) => {
    const phone = new SimulatedPhone();
    failRequests(phone, requestName, FAULTS[faultName]);
    await phone.submitCallout({ photoContents });
    await runWithoutFaults(phone);
    expect(phone.server.listDeliveries()).toMatchObject([{ photoContents }]);
  });

  it('after another employee signs in during an upload', async () => {
    const phone = new SimulatedPhone('sam');
    const { id, resumeUpload } = await stallSecondUpload(phone);
    const interruptedRun = phone.queue.run();
    phone.switchEmployee('lea');
    resumeUpload();
    await Promise.all([interruptedRun, runWithoutFaults(phone)]);
    phone.switchEmployee('sam');
    await phone.queue.run();
    expect(phone.server.listDeliveries()).toEqual([{ id, authorId: 'sam', photoContents }]);
  });

  it('after the server deleted its unattached uploads', async () => {
    const phone = new SimulatedPhone();
    failRequests(phone, 'createCallout', FAULTS.offline);
    await phone.submitCallout({ photoContents });
    phone.server.deleteUnattachedUploads();
    await runWithoutFaults(phone);
    expect(phone.server.listDeliveries()).toMatchObject([{ photoContents }]);
  });

  it('when storage refuses every write', async () => {
    const phone = new SimulatedPhone();
    phone.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
    await phone.submitCallout({ photoContents });
    expect(phone.server.listDeliveries()).toMatchObject([{ photoContents }]);
  });
});

describe('the state after a failed attempt', () => {
  it.each([
    ['offline', 0, { syncState: 'pending', failure: null }],
    ['timeout', 0, { syncState: 'failed', failure: { isRejected: false } }],
    ['response', 500, { syncState: 'failed', failure: { isRejected: false } }],
    ['response', 401, { syncState: 'failed', failure: { isRejected: false } }],
    ['response', 429, { syncState: 'failed', failure: { isRejected: false } }],
    ['response', 409, { syncState: 'failed', failure: { isRejected: true, message: 'Refused.' } }],
    ['response', 422, { syncState: 'failed', failure: { isRejected: true, message: 'Refused.' } }],
  ])('for %s %i is %j', async (kind, status, expectedState) => {
    const phone = new SimulatedPhone();
    phone.selectFault = () => () => Promise.reject(new ApiError(kind, status, { message: 'Refused.' }));
    await phone.submitCallout();
    expect(phone.state.callouts).toMatchObject([expectedState]);
  });

  it('names the photo that the server rejected', async () => {
    const phone = new SimulatedPhone();
    phone.selectFault = (_name, { uri }) => (phone.files.files.get(uri) === 'valley' ? FAULTS.rejection : FAULTS.none);
    await phone.submitCallout({ photoContents });
    expect(phone.state.callouts[0].failure).toEqual({ isRejected: true, message: expect.stringMatching(/^Photo 2: /) });
  });

  it('is rejected, not synced, when a photo file is missing', async () => {
    const phone = new SimulatedPhone();
    const id = await phone.createDraft({ photoContents });
    phone.files.files.delete(phone.listStoredPhotoUris()[2]);
    await phone.retryCallout(id);
    expect([phone.state.callouts[0].failure.isRejected, phone.server.callouts.size]).toEqual([true, 0]);
  });

  it('keeps the local files when the response lacks a photo', async () => {
    const phone = new SimulatedPhone();
    failRequests(phone, 'createCallout', async (send) => ({ ...send(), photoIds: [] }));
    await phone.submitCallout({ photoContents });
    expect(phone.listStoredPhotoUris()).toHaveLength(3);
  });
});

describe('CalloutQueue', () => {
  it('deletes the stored callout and its files once the server confirms', async () => {
    const phone = new SimulatedPhone();
    await phone.submitCallout({ photoContents });
    expect([phone.storage.values.size, phone.listStoredPhotoUris()]).toEqual([0, []]);
  });

  it('resumes at the first photo that was not uploaded', async () => {
    const phone = new SimulatedPhone();
    await stallSecondUpload(phone);
    phone.restartApp();
    phone.server.requests = [];
    await runWithoutFaults(phone);
    expect(listRequests(phone, 'uploadPhoto')).toHaveLength(2);
  });

  it('sends the next callout after one fails', async () => {
    const phone = new SimulatedPhone();
    phone.selectFault = () => FAULTS.offline;
    const failingId = await phone.submitCallout({ urgent: true });
    const nextId = await phone.submitCallout();
    phone.selectFault = (_name, { id }) => (id === failingId ? FAULTS.serverError : FAULTS.none);
    await phone.queue.run();
    expect([...phone.server.callouts.keys()]).toEqual([nextId]);
  });

  it('sends an urgent callout before an older one', async () => {
    const phone = new SimulatedPhone();
    phone.selectFault = () => FAULTS.offline;
    const olderId = await phone.submitCallout();
    phone.now = '2027-06-02T09:00:00.000Z';
    const urgentId = await phone.submitCallout({ urgent: true });
    await runWithoutFaults(phone);
    expect([...phone.server.callouts.keys()]).toEqual([urgentId, olderId]);
  });

  it('sends a callout that is submitted during a run', async () => {
    const phone = new SimulatedPhone();
    const { resumeUpload } = await stallSecondUpload(phone);
    const activeRun = phone.queue.run();
    await phone.queue.submitCallout(await phone.createDraft());
    resumeUpload();
    await activeRun;
    expect(phone.server.callouts.size).toBe(2);
  });

  it('does not send a draft', async () => {
    const phone = new SimulatedPhone();
    await phone.createDraft({ photoContents });
    await phone.queue.run();
    expect(phone.server.requests).toEqual([]);
  });

  it('does not retry a rejected callout by itself', async () => {
    const phone = new SimulatedPhone();
    phone.selectFault = () => FAULTS.rejection;
    await phone.submitCallout();
    await runWithoutFaults(phone);
    expect(phone.server.callouts.size).toBe(0);
  });

  it('neither lists nor sends the callouts of another employee', async () => {
    const phone = new SimulatedPhone('sam');
    phone.selectFault = () => FAULTS.offline;
    await phone.submitCallout({ photoContents });
    phone.switchEmployee('lea');
    await runWithoutFaults(phone);
    expect([phone.state.callouts, phone.server.uploads.size]).toEqual([[], 0]);
  });

  it('sends the time of the first submit as createdAt', async () => {
    const phone = new SimulatedPhone();
    const id = await phone.createDraft();
    phone.now = '2027-06-02T09:00:00.000Z';
    phone.selectFault = () => FAULTS.timeout;
    await phone.retryCallout(id);
    phone.now = '2027-06-03T07:00:00.000Z';
    phone.selectFault = () => FAULTS.none;
    await phone.retryCallout(id);
    expect(phone.server.callouts.get(id).createdAt).toBe('2027-06-02T09:00:00.000Z');
  });

  it('sends no update after the replay of an unchanged callout', async () => {
    const phone = new SimulatedPhone();
    failRequests(phone, 'createCallout', FAULTS.lostResponse);
    await phone.submitCallout({ photoContents, comments: ' Tarp fitted ' });
    await runWithoutFaults(phone);
    expect(listRequests(phone, 'updateCallout')).toEqual([]);
  });

  it('follows a replay with an update that carries the edit and the added photo', async () => {
    const phone = new SimulatedPhone();
    failRequests(phone, 'createCallout', FAULTS.lostResponse);
    const id = await phone.submitCallout({ photoContents: ['ridge'] });
    failRequests(phone, 'createCallout', FAULTS.rejection);
    await phone.queue.run();
    await phone.drafts.saveFields(id, { ...VALID_FIELDS, comments: 'Tarp fitted' });
    await phone.addPhotos(id, ['tarp']);
    phone.selectFault = () => FAULTS.none;
    await phone.retryCallout(id);
    expect(phone.server.callouts.get(id)).toMatchObject({ comments: 'Tarp fitted', photos: { length: 2 } });
  });
});
