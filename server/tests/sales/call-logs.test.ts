import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.ts';
import { createEmployee } from '../factories/employees.ts';
import { createCallLog } from '../factories/sales.ts';
import { listRows, requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

const INPUT = { at: '2027-06-02T07:30:00.000Z', direction: 'out', durationMin: 5, outcome: 'reached' };

async function createOwnerAndClient() {
  const owner = await createEmployee({ role: 'sales' });
  return { owner, client: await createClient(owner, { name: 'Échelle & Fils' }) };
}

async function postCallLog(values) {
  const { owner, client } = await createOwnerAndClient();
  return requestAs(owner)
    .post('/call-logs')
    .send({ ...INPUT, clientId: client.id, ...values });
}

async function listNotes(employee, query = {}) {
  const { body } = await requestAs(employee).get('/call-logs').query(query).expect(200);
  return body.items.map(({ notes }) => notes);
}

describe('POST /call-logs', () => {
  it('creates a call log', async () => {
    expect(await postCallLog()).toMatchObject({
      status: 201,
      body: { ...INPUT, clientName: 'Échelle & Fils', followUpDate: null, allowedActions: ['edit', 'delete'] },
    });
  });

  it.each([
    [{ durationMin: 0 }, 201],
    [{ durationMin: 1440 }, 201],
    [{ durationMin: -1 }, 422],
    [{ durationMin: 1441 }, 422],
    [{ durationMin: 1.5 }, 422],
    [{ at: '2027-06-02T08:05:00.000Z' }, 201],
    [{ at: '2027-06-02T08:05:00.001Z' }, 422],
    [{ followUpDate: '2027-06-02' }, 201],
    [{ followUpDate: '2027-06-01' }, 422],
    [{ at: '2027-06-01T22:30:00.000Z', followUpDate: '2027-06-01' }, 422],
    [{ clientId: undefined }, 422],
    [{ clientId: randomUUID() }, 422],
    [{ outcome: 'busy' }, 422],
  ])('for %j returns %i', async (values, expectedStatus) => {
    expect((await postCallLog(values)).status).toBe(expectedStatus);
  });

  it('returns 200 for a replay of id', async () => {
    const { owner, client } = await createOwnerAndClient();
    const { id } = await createCallLog(owner, client);
    const response = await requestAs(owner)
      .post('/call-logs')
      .send({ ...INPUT, id, clientId: client.id });
    expect(response.status).toBe(200);
  });
});

describe('access', () => {
  it.each([
    ['post', '/call-logs'],
    ['patch', `/call-logs/${randomUUID()}`],
    ['delete', `/call-logs/${randomUUID()}`],
  ])('returns 403 for %s by a field employee', async (method, path) => {
    const agent = requestAs(await createEmployee());
    const response = await agent[method](path).send(INPUT);
    expect(response.status).toBe(403);
  });

  it.each([
    ['field', 'North', 0],
    ['sales', 'North', 0],
    ['manager', 'South', 0],
    ['manager', 'North', 1],
    ['admin', 'Office', 1],
  ])('for a reader with role %s in team %s lists %i', async (role, team, expectedCount) => {
    const { owner, client } = await createOwnerAndClient();
    await createCallLog(owner, client);
    expect(await listNotes(await createEmployee({ role, team }))).toHaveLength(expectedCount);
  });

  it.each([
    ['sales', 404],
    ['manager', 403],
  ])('for a delete by a colleague with role %s returns %i', async (role, expectedStatus) => {
    const { owner, client } = await createOwnerAndClient();
    const { id } = await createCallLog(owner, client);
    expect((await requestAs(await createEmployee({ role })).delete(`/call-logs/${id}`)).status).toBe(expectedStatus);
  });
});

describe('GET /call-logs', () => {
  it('reads from and to in the company time zone', async () => {
    const { owner, client } = await createOwnerAndClient();
    await createCallLog(owner, client, { notes: '23:59', at: '2027-06-01T21:59:00.000Z' });
    await createCallLog(owner, client, { notes: '00:00', at: '2027-06-01T22:00:00.000Z' });
    expect(await listNotes(owner, { from: '2027-06-02', to: '2027-06-02' })).toEqual(['00:00']);
  });

  it('lists an overdue follow-up for hasFollowUp', async () => {
    const { owner, client } = await createOwnerAndClient();
    await createCallLog(owner, client, { notes: 'Overdue', followUpDate: '2027-06-01' });
    await createCallLog(owner, client);
    expect(await listNotes(owner, { hasFollowUp: true })).toEqual(['Overdue']);
  });

  it.each([
    ['echelle', 1],
    ['facade', 1],
    ['gutter', 0],
  ])('for q=%s finds %i', async (q, expectedCount) => {
    const { owner, client } = await createOwnerAndClient();
    await createCallLog(owner, client, { notes: 'Façade quote' });
    expect(await listNotes(owner, { q })).toHaveLength(expectedCount);
  });

  it('continues from nextCursor, newest first', async () => {
    const { owner, client } = await createOwnerAndClient();
    await createCallLog(owner, client, { notes: 'Older', at: '2027-06-01T07:00:00.000Z' });
    await createCallLog(owner, client);
    const { body } = await requestAs(owner).get('/call-logs?limit=1');
    expect(await listNotes(owner, { cursor: body.nextCursor })).toEqual(['Older']);
  });
});

describe('PATCH /call-logs/{id}', () => {
  it('clears followUpDate', async () => {
    const { owner, client } = await createOwnerAndClient();
    const { id } = await createCallLog(owner, client, { followUpDate: '2027-06-03' });
    const { body } = await requestAs(owner).patch(`/call-logs/${id}`).send({ followUpDate: null });
    expect(body).toMatchObject({ followUpDate: null, durationMin: 5 });
  });

  it('returns 422 when followUpDate precedes the stored call', async () => {
    const { owner, client } = await createOwnerAndClient();
    const { id } = await createCallLog(owner, client);
    expect((await requestAs(owner).patch(`/call-logs/${id}`).send({ followUpDate: '2027-06-01' })).status).toBe(422);
  });
});

describe('DELETE /call-logs/{id}', () => {
  it('deletes the call log', async () => {
    const { owner, client } = await createOwnerAndClient();
    const { id } = await createCallLog(owner, client);
    await requestAs(owner).delete(`/call-logs/${id}`).expect(204);
    expect(await listRows('callLogs')).toEqual([]);
  });
});
