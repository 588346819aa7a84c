import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCallout } from '../factories/callouts.ts';
import { createClient } from '../factories/clients.ts';
import { createEmployee } from '../factories/employees.ts';
import { createJob } from '../factories/jobs.ts';
import { uploadFile, uploadPhoto } from '../factories/media.ts';
import { listRows, requestAs, setNow, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

function postCallout(author, values = {}) {
  return requestAs(author)
    .post('/callouts')
    .send({ clientName: 'Paul Mercier', address: '21 Tanners Row', ...values });
}

async function listNotifiedIds() {
  return (await listRows('notifications')).map(({ employeeId }) => employeeId).sort();
}

describe('POST /callouts', () => {
  it('attaches the photos in the order of photoIds', async () => {
    const author = await createEmployee();
    const photoIds = [(await uploadPhoto(author)).id, (await uploadPhoto(author)).id].reverse();
    const { status, body } = await postCallout(author, { photoIds });
    expect({ status, body }).toMatchObject({ status: 201, body: { photoIds, syncState: 'synced' } });
  });

  it('stores the caption and tag of each photo', async () => {
    const author = await createEmployee();
    const label = { id: (await uploadPhoto(author)).id, caption: 'Valley <B>', tag: 'before' };
    const { body } = await postCallout(author, { photoIds: [label.id], photoLabels: [label] });
    expect(body.photos).toMatchObject([label]);
  });

  it("ignores a label for another callout's photo", async () => {
    const author = await createEmployee();
    const { id } = await uploadPhoto(author);
    await postCallout(author, { photoIds: [id] });
    await postCallout(await createEmployee(), { photoLabels: [{ id, caption: 'Changed' }] }).expect(201);
    expect(await listRows('media')).toMatchObject([{ caption: '' }]);
  });

  it('takes clientName from the directory when clientId is set', async () => {
    const author = await createEmployee();
    const client = await createClient(author, { name: 'Quay Street Bakery' });
    const { body } = await postCallout(author, { clientId: client.id, clientName: undefined });
    expect(body.clientName).toBe('Quay Street Bakery');
  });

  it('accepts a job that was cancelled and a client that was archived', async () => {
    const author = await createEmployee();
    const job = await createJob(author, { status: 'cancelled' });
    const client = await createClient(author, { archived: true });
    expect((await postCallout(author, { jobId: job.id, clientId: client.id })).status).toBe(201);
  });

  it.each([
    ['address', { address: ' ' }],
    ['clientName', { clientName: ' ' }],
    ['clientName', { clientName: undefined }],
    ['clientId', { clientId: randomUUID() }],
    ['jobId', { jobId: randomUUID() }],
    ['comments', { comments: 'a\0b' }],
    ['photoIds', { photoIds: Array.from({ length: 21 }, () => randomUUID()) }],
  ])('returns 422 for an invalid %s', async (fieldName, values) => {
    const { status, body } = await postCallout(await createEmployee(), values);
    expect([status, Object.keys(body.fieldErrors)]).toEqual([422, [fieldName]]);
  });

  it('accepts 20 photos', async () => {
    const author = await createEmployee();
    const photos = await Promise.all(Array.from({ length: 20 }, () => uploadPhoto(author)));
    const { body } = await postCallout(author, { photoIds: photos.map(({ id }) => id) });
    expect(body.photos).toHaveLength(20);
  });

  it('returns upload_missing and stores nothing when one photo is unknown', async () => {
    const author = await createEmployee();
    const { body } = await postCallout(author, { photoIds: [(await uploadPhoto(author)).id, randomUUID()] });
    expect([body.code, await listRows('callouts')]).toEqual(['upload_missing', []]);
  });

  it("returns 422 for another employee's upload", async () => {
    const { id } = await uploadPhoto(await createEmployee());
    expect((await postCallout(await createEmployee(), { photoIds: [id] })).status).toBe(422);
  });

  it('returns 422 for an upload that is not an image', async () => {
    const author = await createEmployee();
    expect((await postCallout(author, { photoIds: [(await uploadFile(author)).id] })).status).toBe(422);
  });

  it.each([
    ['2027-05-30T15:00:00.000Z', '2027-05-30T15:00:00.000Z'],
    ['2027-06-02T08:00:00.001Z', '2027-06-02T08:00:00.000Z'],
    [undefined, '2027-06-02T08:00:00.000Z'],
  ])('stores createdAt %s as %s', async (createdAt, expectedCreatedAt) => {
    setNow('2027-06-02T08:00:00.000Z');
    expect((await postCallout(await createEmployee(), { createdAt })).body.createdAt).toBe(expectedCreatedAt);
  });

  it('creates one callout for concurrent requests with one id', async () => {
    const author = await createEmployee();
    const values = { id: randomUUID(), photoIds: [(await uploadPhoto(author)).id] };
    const responses = await Promise.all([1, 2, 3].map(() => postCallout(author, values)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  });

  it("returns 409 for the id of another author's callout", async () => {
    const { id } = await createCallout(await createEmployee());
    expect((await postCallout(await createEmployee(), { id })).status).toBe(409);
  });
});

describe('notifications', () => {
  it("go to the managers of the author's team", async () => {
    const manager = await createEmployee({ role: 'manager' });
    await createEmployee({ role: 'manager', team: 'South' });
    const { body } = await postCallout(await createEmployee());
    expect(await listRows('notifications')).toMatchObject([{ employeeId: manager.id, target: `/callouts/${body.id}` }]);
  });

  it('go to every manager and admin for an urgent callout', async () => {
    const manager = await createEmployee({ role: 'manager', team: 'South' });
    const admin = await createEmployee({ role: 'admin', team: 'Office' });
    await postCallout(await createEmployee(), { urgent: true });
    expect(await listNotifiedIds()).toEqual([manager.id, admin.id].sort());
  });

  it('are not repeated by a replay', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const [author, id] = [await createEmployee(), randomUUID()];
    await postCallout(author, { id });
    await postCallout(author, { id });
    expect(await listNotifiedIds()).toEqual([manager.id]);
  });

  it('are sent once when an edit makes the callout urgent', async () => {
    await createEmployee({ role: 'manager' });
    const author = await createEmployee();
    const { id } = await createCallout(author);
    await requestAs(author).patch(`/callouts/${id}`).send({ urgent: true });
    await requestAs(author).patch(`/callouts/${id}`).send({ urgent: true });
    expect(await listRows('notifications')).toMatchObject([{ title: 'Urgent callout from Sam Rivière' }]);
  });
});

describe('PATCH /callouts/{id}', () => {
  it('keeps the fields and photos that the request omits', async () => {
    const author = await createEmployee();
    const { body: callout } = await postCallout(author, { photoIds: [(await uploadPhoto(author)).id], urgent: true });
    const { body } = await requestAs(author).patch(`/callouts/${callout.id}`).send({ comments: 'Tarp fitted' });
    expect(body).toEqual({ ...callout, comments: 'Tarp fitted' });
  });

  it('adds a photo to the attached ones', async () => {
    const author = await createEmployee();
    const photoIds = [(await uploadPhoto(author)).id, (await uploadPhoto(author)).id];
    const { body: callout } = await postCallout(author, { photoIds: photoIds.slice(0, 1) });
    const { body } = await requestAs(author).patch(`/callouts/${callout.id}`).send({ photoIds });
    expect(body.photoIds).toEqual(photoIds);
  });

  it('returns 422 when the edit leaves no client', async () => {
    const author = await createEmployee();
    const { id } = await createCallout(author);
    expect((await requestAs(author).patch(`/callouts/${id}`).send({ clientName: '' })).status).toBe(422);
  });

  it.each(['field', 'manager', 'admin'])('returns 403 for a %s who is not the author', async (role) => {
    const { id } = await createCallout(await createEmployee());
    const response = await requestAs(await createEmployee({ role }))
      .patch(`/callouts/${id}`)
      .send({ photoIds: [] });
    expect(response.status).toBe(403);
  });
});
