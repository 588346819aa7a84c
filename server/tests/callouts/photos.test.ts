import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createJob } from '../factories/jobs.ts';
import { uploadPhoto } from '../factories/media.ts';
import { requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

async function createCalloutWithPhotos(author, values = {}) {
  const photoIds = [(await uploadPhoto(author)).id, (await uploadPhoto(author)).id];
  const input = { clientName: 'Paul Mercier', address: '21 Tanners Row', photoIds, ...values };
  return (await requestAs(author).post('/callouts').send(input).expect(201)).body;
}

describe('GET /photos', () => {
  it("pages through a job's photos, oldest callout first", async () => {
    const author = await createEmployee();
    const { id: jobId } = await createJob(author);
    const newerCallout = await createCalloutWithPhotos(author, { jobId });
    const olderCallout = await createCalloutWithPhotos(author, { jobId, createdAt: '2027-06-01T08:00:00Z' });
    await createCalloutWithPhotos(author);
    const { body: firstPage } = await requestAs(author).get('/photos').query({ jobId, limit: 3 });
    const { body: lastPage } = await requestAs(author).get('/photos').query({ jobId, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...lastPage.items]).toEqual([...olderCallout.photos, ...newerCallout.photos]);
  });

  it('filters by calloutId', async () => {
    const author = await createEmployee();
    const callout = await createCalloutWithPhotos(author);
    await createCalloutWithPhotos(author);
    expect((await requestAs(author).get(`/photos?calloutId=${callout.id}`)).body.items).toEqual(callout.photos);
  });
});

describe('GET /photos/{id}', () => {
  it('returns 404 for an upload that belongs to no callout', async () => {
    const author = await createEmployee();
    expect((await requestAs(author).get(`/photos/${(await uploadPhoto(author)).id}`)).status).toBe(404);
  });
});

describe('PATCH /photos/{id}', () => {
  it('keeps the caption when only the tag changes', async () => {
    const author = await createEmployee();
    const path = `/photos/${(await createCalloutWithPhotos(author)).photoIds[0]}`;
    await requestAs(author).patch(path).send({ caption: 'Valley', tag: 'before' });
    const { body } = await requestAs(author).patch(path).send({ tag: null });
    expect(body).toMatchObject({ caption: 'Valley', tag: null });
  });

  it.each([
    ['sales', 403],
    ['manager', 200],
  ])('for a %s who is not the author returns %i', async (role, expectedStatus) => {
    const { photoIds } = await createCalloutWithPhotos(await createEmployee());
    const response = await requestAs(await createEmployee({ role }))
      .patch(`/photos/${photoIds[0]}`)
      .send({ tag: 'after' });
    expect(response.status).toBe(expectedStatus);
  });

  it.each([{ tag: 'during' }, { caption: 'a'.repeat(201) }])('returns 422 for an invalid label', async (label) => {
    const author = await createEmployee();
    const { photoIds } = await createCalloutWithPhotos(author);
    expect((await requestAs(author).patch(`/photos/${photoIds[0]}`).send(label)).status).toBe(422);
  });
});

describe('GET /media/{id}', () => {
  it("serves a callout's photo to any employee", async () => {
    const { photos } = await createCalloutWithPhotos(await createEmployee());
    expect((await requestAs(await createEmployee({ team: 'South' })).get(photos[0].url)).status).toBe(200);
  });
});
