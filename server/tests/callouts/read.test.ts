import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listHomeCallouts } from '../../src/modules/callouts/queries.ts';
import { createCallout } from '../factories/callouts.ts';
import { createClient } from '../factories/clients.ts';
import { createEmployee } from '../factories/employees.ts';
import { createJob } from '../factories/jobs.ts';
import { insertRow, requestAs, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

async function listCalloutIds(employee, query) {
  const { body } = await requestAs(employee).get('/callouts').query(query).expect(200);
  return body.items.map(({ id }) => id);
}

describe('GET /callouts', () => {
  it('returns each callout once across pages when createdAt is equal', async () => {
    const author = await createEmployee();
    const callouts = await Promise.all([1, 2, 3].map(() => createCallout(author)));
    const { body: firstPage } = await requestAs(author).get('/callouts?limit=2');
    const remainingIds = await listCalloutIds(author, { cursor: firstPage.nextCursor });
    expect([...firstPage.items.map(({ id }) => id), ...remainingIds].sort()).toEqual(
      callouts.map(({ id }) => id).sort(),
    );
  });

  it('lists the newest first', async () => {
    const author = await createEmployee();
    const olderCallout = await createCallout(author, { createdAt: '2027-06-01T08:00:00Z' });
    const newerCallout = await createCallout(author);
    expect(await listCalloutIds(await createEmployee(), {})).toEqual([newerCallout.id, olderCallout.id]);
  });

  it.each(['jobId', 'clientId', 'propertyId', 'authorId', 'hasJob', 'urgent', 'q'])('filters by %s', async (name) => {
    const author = await createEmployee();
    const client = await createClient(author);
    const property = await insertRow('properties', { label: 'Hall', address: 'Lyon', createdById: author.id });
    const job = await createJob(author, { propertyId: property.id });
    const values = { jobId: job.id, clientId: client.id, urgent: true };
    const { id } = await createCallout(author, { ...values, comments: 'Échelle à droite' });
    await createCallout(await createEmployee());
    const filters = { ...values, propertyId: property.id, authorId: author.id, hasJob: true, q: 'echelle' };
    expect(await listCalloutIds(author, { [name]: filters[name] })).toEqual([id]);
  });

  it('lists only callouts without a job for hasJob=false', async () => {
    const author = await createEmployee();
    await createCallout(author, { jobId: (await createJob(author)).id });
    const { id } = await createCallout(author);
    expect(await listCalloutIds(author, { hasJob: false })).toEqual([id]);
  });

  it.each([
    ['2027-06-01T21:59:59.999Z', 0],
    ['2027-06-01T22:00:00.000Z', 1],
    ['2027-06-02T21:59:59.999Z', 1],
    ['2027-06-02T22:00:00.000Z', 0],
  ])('with createdAt %s lists %i for 2 June in the company time zone', async (createdAt, expectedCount) => {
    const author = await createEmployee();
    await createCallout(author, { createdAt });
    expect(await listCalloutIds(author, { from: '2027-06-02', to: '2027-06-02' })).toHaveLength(expectedCount);
  });
});

describe('GET /callouts/{id}', () => {
  it('includes the names of the job and the author', async () => {
    const author = await createEmployee({ name: 'Léa Martin' });
    const { id } = await createCallout(author, { jobId: (await createJob(author, { title: 'Gutter' })).id });
    const { body } = await requestAs(await createEmployee()).get(`/callouts/${id}`);
    expect(body).toMatchObject({ jobTitle: 'Gutter', authorName: 'Léa Martin' });
  });

  it.each([
    ['field', false, []],
    ['manager', false, ['label_photos', 'create_job']],
    ['manager', true, ['label_photos']],
  ])('for a %s, with hasJob %s, allows %j', async (role, hasJob, expectedActions) => {
    const author = await createEmployee();
    const { id } = await createCallout(author, { jobId: hasJob ? (await createJob(author)).id : null });
    const { body } = await requestAs(await createEmployee({ role })).get(`/callouts/${id}`);
    expect(body.allowedActions).toEqual(expectedActions);
  });

  it('returns 404 for an unknown id', async () => {
    expect((await requestAs(await createEmployee()).get(`/callouts/${randomUUID()}`)).status).toBe(404);
  });
});

describe('listHomeCallouts', () => {
  it("returns the date's callouts by the actor and on the actor's jobs", async () => {
    const [actor, colleague] = [await createEmployee(), await createEmployee()];
    const job = await createJob(colleague, { assignees: [actor] });
    const ownCallout = await createCallout(actor, { createdAt: '2027-06-02T06:00:00Z' });
    const jobCallout = await createCallout(colleague, { jobId: job.id });
    await createCallout(colleague);
    await createCallout(actor, { createdAt: '2027-06-01T06:00:00Z' });
    const callouts = await listHomeCallouts({ ...testServer.context, actor }, '2027-06-02');
    expect(callouts.map(({ id }) => id)).toEqual([ownCallout.id, jobCallout.id]);
  });
});
