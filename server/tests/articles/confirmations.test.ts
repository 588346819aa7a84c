import { beforeEach, describe, expect, it } from 'vitest';
import { createArticle, createProcess } from '../factories/articles.ts';
import { createEmployee } from '../factories/employees.ts';
import {
  listRows,
  requestAs,
  runEnqueuedTasks,
  setNow,
  setUpTestServer,
  testServer,
  updateRow,
} from '../support/test-server.ts';

setUpTestServer();

let manager;
let roofer;
let path;

beforeEach(async () => {
  manager = await createEmployee({ role: 'manager', name: 'Marc' });
  roofer = await createEmployee({ name: 'Léa' });
  path = `/articles/${(await createProcess(manager)).id}`;
  await runEnqueuedTasks();
});

describe('POST /articles/{id}/confirm', () => {
  it('keeps the time of the first confirmation', async () => {
    const firstTime = testServer.now;
    await requestAs(roofer).post(`${path}/confirm`);
    setNow('2027-06-03T08:00:00Z');
    const { body } = await requestAs(roofer).post(`${path}/confirm`);
    expect(body).toMatchObject({ confirmedAt: firstTime, allowedActions: [] });
  });

  it('returns 409 for an earlier confirmationRound', async () => {
    await requestAs(manager).patch(path).send({ resetsConfirmations: true });
    expect((await requestAs(roofer).post(`${path}/confirm`).send({ confirmationRound: 1 })).status).toBe(409);
  });

  it('returns 409 for news', async () => {
    const { id } = await createArticle(manager, { requiresConfirmation: true });
    expect((await requestAs(roofer).post(`/articles/${id}/confirm`)).status).toBe(409);
  });
});

describe('editing a confirmed process', () => {
  it.each([
    [false, []],
    [true, ['confirm']],
  ])('with resetsConfirmations=%s allows %j', async (resetsConfirmations, expectedActions) => {
    await requestAs(roofer).post(`${path}/confirm`);
    await requestAs(manager).patch(path).send({ body: 'New steps', resetsConfirmations });
    expect((await requestAs(roofer).get(path)).body.allowedActions).toEqual(expectedActions);
  });

  it.each([
    [false, 1],
    [true, 2],
  ])('with resetsConfirmations=%s leaves %i notifications', async (resetsConfirmations, expectedCount) => {
    await requestAs(manager).patch(path).send({ body: 'New steps', resetsConfirmations });
    await runEnqueuedTasks();
    expect(await listRows('notifications', { employeeId: roofer.id })).toHaveLength(expectedCount);
  });
});

describe('GET /articles/{id}/confirmations', () => {
  it('lists each active employee with their confirmation', async () => {
    await createEmployee({ active: false });
    await requestAs(roofer).post(`${path}/confirm`);
    expect((await requestAs(manager).get(`${path}/confirmations`)).body.items).toMatchObject([
      { name: 'Léa', confirmedAt: testServer.now },
      { name: 'Marc', confirmedAt: null },
    ]);
  });

  it('pages through the employees who have not confirmed, then the others', async () => {
    await createEmployee({ name: 'Zoé' });
    await requestAs(roofer).post(`${path}/confirm`);
    const query = { unconfirmedFirst: true, limit: 2 };
    const { body: firstPage } = await requestAs(manager).get(`${path}/confirmations`).query(query);
    const { body: lastPage } = await requestAs(manager)
      .get(`${path}/confirmations`)
      .query({ ...query, cursor: firstPage.nextCursor });
    expect([firstPage, lastPage]).toMatchObject([
      { items: [{ name: 'Marc' }, { name: 'Zoé' }] },
      { items: [{ name: 'Léa' }], nextCursor: null },
    ]);
  });

  it('returns each of two employees with the same name once across a page boundary', async () => {
    const otherRoofer = await createEmployee({ name: roofer.name });
    const getPage = async (query) => (await requestAs(manager).get(`${path}/confirmations`).query(query)).body;
    const firstPage = await getPage({ limit: 1 });
    const secondPage = await getPage({ limit: 1, cursor: firstPage.nextCursor });
    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(ids).toEqual([roofer.id, otherRoofer.id].sort());
  });

  it('returns 403 to a field employee', async () => {
    expect((await requestAs(roofer).get(`${path}/confirmations`)).status).toBe(403);
  });
});

describe('GET /articles/{id}/confirmation-summary', () => {
  it('counts active employees only', async () => {
    const formerEmployee = await createEmployee();
    for (const employee of [roofer, formerEmployee]) await requestAs(employee).post(`${path}/confirm`).expect(200);
    await updateRow('employees', formerEmployee.id, { active: false });
    const { body } = await requestAs(manager).get(`${path}/confirmation-summary`);
    expect(body).toEqual({ employeeCount: 2, confirmedCount: 1 });
  });

  it('ignores confirmations of an earlier round', async () => {
    await requestAs(roofer).post(`${path}/confirm`).expect(200);
    await requestAs(manager).patch(path).send({ resetsConfirmations: true });
    expect((await requestAs(manager).get(`${path}/confirmation-summary`)).body.confirmedCount).toBe(0);
  });
});
