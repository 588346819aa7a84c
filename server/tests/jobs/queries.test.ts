import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.ts';
import { createEmployee } from '../factories/employees.ts';
import { createJob } from '../factories/jobs.ts';
import { insertRow, requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

async function listTitles(employee, query) {
  const { body } = await requestAs(employee).get('/jobs').query(query).expect(200);
  return body.items.map(({ title }) => title);
}

async function createDailyJobs(author) {
  for (const day of ['01', '02', '03']) {
    await createJob(author, { title: day, startAt: `2027-06-${day}T06:00Z`, endAt: `2027-06-${day}T14:00Z` });
  }
}

describe('GET /jobs', () => {
  it.each([
    [{}, ['03', '02', '01']],
    [{ from: '2027-06-02' }, ['02', '03']],
    [{ to: '2027-06-02' }, ['02', '01']],
    [{ from: '2027-06-02', to: '2027-06-02' }, ['02']],
    [{ order: 'asc' }, ['01', '02', '03']],
  ])('for %j returns %j', async (query, expectedTitles) => {
    const employee = await createEmployee();
    await createDailyJobs(employee);
    expect(await listTitles(employee, query)).toEqual(expectedTitles);
  });

  it.each([
    ['2027-06-02T22:00:00Z', 0],
    ['2027-06-02T22:01:00Z', 1],
  ])('for a job that ends at %s returns %i jobs from the next local day', async (endAt, expectedCount) => {
    const employee = await createEmployee();
    await createJob(employee, { endAt });
    expect(await listTitles(employee, { from: '2027-06-03' })).toHaveLength(expectedCount);
  });

  it.each([
    ['facade', ['Façade flashing']],
    ['quay', ['Gutter']],
    ['helene', ['Gutter']],
    ['%', []],
  ])('for q=%s returns %j', async (q, expectedTitles) => {
    const employee = await createEmployee();
    const client = await createClient(employee, { name: 'Hélène Garnier' });
    await createJob(employee, { title: 'Façade flashing' });
    await createJob(employee, { title: 'Gutter', address: '7 Quay Street', clientId: client.id });
    expect(await listTitles(employee, { q })).toEqual(expectedTitles);
  });

  it('filters by assigneeId', async () => {
    const employee = await createEmployee();
    await createJob(employee, { title: 'Assigned', assignees: [employee] });
    await createJob(employee, { title: 'Unassigned' });
    expect(await listTitles(employee, { assigneeId: employee.id })).toEqual(['Assigned']);
  });

  it('filters by status', async () => {
    const employee = await createEmployee();
    await createJob(employee, { title: 'Done', status: 'done' });
    await createJob(employee, { title: 'Planned' });
    expect(await listTitles(employee, { status: 'done' })).toEqual(['Done']);
  });

  it('continues from nextCursor', async () => {
    const employee = await createEmployee();
    await createDailyJobs(employee);
    const { body } = await requestAs(employee).get('/jobs?limit=2');
    expect(await listTitles(employee, { cursor: body.nextCursor })).toEqual(['01']);
  });

  it('returns 422 when to precedes from', async () => {
    const response = await requestAs(await createEmployee()).get('/jobs?from=2027-06-02&to=2027-06-01');
    expect(response.status).toBe(422);
  });
});

describe('GET /jobs/{id}', () => {
  it('includes the access notes and hazards of the property', async () => {
    const employee = await createEmployee();
    const siteNotes = { accessNotes: 'Gate code 1234', hazards: 'Fragile skylights' };
    const property = await insertRow('properties', {
      ...siteNotes,
      label: 'Block A',
      address: '18 Orchard Road',
      createdById: employee.id,
    });
    const { id } = await createJob(employee, { propertyId: property.id });
    expect((await requestAs(employee).get(`/jobs/${id}`)).body).toMatchObject(siteNotes);
  });

  it.each([
    ['field', true, 'planned', ['start', 'open_roof']],
    ['field', true, 'in_progress', ['complete', 'open_roof']],
    ['field', true, 'done', []],
    ['sales', false, 'planned', []],
    ['manager', false, 'planned', ['start', 'edit', 'reschedule', 'cancel', 'open_roof']],
    ['manager', false, 'cancelled', ['edit', 'reopen']],
  ])('for role=%s, isAssigned=%s and status=%s allows %j', async (role, isAssigned, status, expectedActions) => {
    const employee = await createEmployee({ role });
    const { id } = await createJob(employee, { status, assignees: isAssigned ? [employee] : [] });
    expect((await requestAs(employee).get(`/jobs/${id}`)).body.allowedActions).toEqual(expectedActions);
  });

  it('returns 404 for an unknown id', async () => {
    expect((await requestAs(await createEmployee()).get(`/jobs/${randomUUID()}`)).status).toBe(404);
  });
});
