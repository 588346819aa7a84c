import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getHoursSummary } from '../../src/modules/time-entries/queries.ts';
import { createEmployee } from '../factories/employees.ts';
import { createTeam, createTimeEntries, createTimeEntry, createTimesheetApproval } from '../factories/hours.ts';
import { listRows, requestAs, setNow, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const ENTRY_INPUT = { date: '2027-06-01', start: '07:30', end: '16:30', breakMinutes: 60 };

function postEntry(employee, values = {}) {
  return requestAs(employee)
    .post('/time-entries')
    .send({ ...ENTRY_INPUT, ...values });
}

describe('POST /time-entries', () => {
  it.each([
    ['07:30', '16:30', 60, 8],
    ['08:00', '15:20', 0, 7.33],
    ['06:00', '21:00', 60, 14],
    ['22:00', '24:00', 0, 2],
    ['08:00', '09:00', 59, 0.02],
  ])('stores %s–%s with a %i-minute break as %d hours', async (start, end, breakMinutes, hours) => {
    const response = await postEntry(await createEmployee(), { start, end, breakMinutes });
    expect(response).toMatchObject({ status: 201, body: { start, end, breakMinutes, hours } });
  });

  it.each([
    [{ end: '07:30' }, 'end'],
    [{ end: '00:00' }, 'end'],
    [{ start: '06:00', end: '21:01' }, 'end'],
    [{ start: '24:00' }, 'start'],
    [{ breakMinutes: 540 }, 'breakMinutes'],
    [{ breakMinutes: -1 }, 'breakMinutes'],
    [{ breakMinutes: 1.5 }, 'breakMinutes'],
    [{ date: '2027-06-03' }, 'date'],
    [{ date: '2027-02-30' }, 'date'],
  ])('returns 422 for %j on %s', async (values, fieldName) => {
    const { status, body } = await postEntry(await createEmployee(), values);
    expect([status, Object.keys(body.fieldErrors)]).toEqual([422, [fieldName]]);
  });

  it.each([
    ['2027-10-12', 201],
    ['2027-10-11', 422],
  ])('on 12 November, for %s returns %i', async (date, expectedStatus) => {
    setNow('2027-11-12T10:00:00Z');
    expect((await postEntry(await createEmployee(), { date })).status).toBe(expectedStatus);
  });

  it('returns 409 for a second entry on the same date', async () => {
    const employee = await createEmployee();
    await createTimeEntry(employee);
    expect(await postEntry(employee)).toMatchObject({
      status: 409,
      body: { code: 'time_entry_exists', message: 'You already logged hours for Tuesday 1 June.' },
    });
  });

  it('returns 200 for a replay of id', async () => {
    const employee = await createEmployee();
    const id = randomUUID();
    await postEntry(employee, { id }).expect(201);
    expect(await postEntry(employee, { id })).toMatchObject({ status: 200, body: { id } });
  });

  it('stores one of 20 concurrent entries for one date', async () => {
    const employee = await createEmployee();
    const responses = await Promise.all(Array.from({ length: 20 }, () => postEntry(employee)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
    expect(await listRows('timeEntries')).toHaveLength(1);
  });
});

describe('PATCH and DELETE /time-entries/{id}', () => {
  it('recomputes hours from the changed and the stored fields', async () => {
    const employee = await createEmployee();
    const { id } = await createTimeEntry(employee);
    const { body } = await requestAs(employee).patch(`/time-entries/${id}`).send({ end: '17:00' });
    expect(body).toMatchObject({ start: '07:30', end: '17:00', hours: 8.5 });
  });

  it('returns 409 for a move to a date that has an entry', async () => {
    const employee = await createEmployee();
    await createTimeEntry(employee, { date: '2027-05-31' });
    const { id } = await createTimeEntry(employee);
    await requestAs(employee).patch(`/time-entries/${id}`).send({ date: '2027-05-31' }).expect(409);
  });

  it('deletes an unlocked entry', async () => {
    const employee = await createEmployee();
    const { id } = await createTimeEntry(employee);
    await requestAs(employee).delete(`/time-entries/${id}`).expect(204);
    expect(await listRows('timeEntries')).toEqual([]);
  });
});

describe.each([
  { lock: 'older than 31 days', lockedDate: '2027-05-01', code: 'date_locked' },
  { lock: 'in an approved week', lockedDate: '2027-05-30', code: 'week_approved' },
])('a date $lock', ({ lockedDate, code }) => {
  async function createEmployeeWithApprovedWeek() {
    const { employee, manager } = await createTeam();
    await createTimesheetApproval(employee, manager, '2027-05-24');
    return employee;
  }

  it.each([
    ['an edit', 'patch', lockedDate, { end: '17:00' }],
    ['a delete', 'delete', lockedDate, undefined],
    ['a move out', 'patch', lockedDate, { date: '2027-05-31' }],
    ['a move in', 'patch', '2027-05-31', { date: lockedDate }],
  ])('refuses %s', async (_, method, date, changes) => {
    const employee = await createEmployeeWithApprovedWeek();
    const { id } = await createTimeEntry(employee, { date });
    const client = requestAs(employee);
    const { body } = await client[method](`/time-entries/${id}`).send(changes);
    expect(body.code).toBe(code);
  });

  it('refuses a create', async () => {
    const { body } = await postEntry(await createEmployeeWithApprovedWeek(), { date: lockedDate });
    expect(body.code).toBe(code);
  });

  it('has no allowedActions', async () => {
    const employee = await createEmployeeWithApprovedWeek();
    await createTimeEntries(employee, [lockedDate, '2027-05-31']);
    const { body } = await requestAs(employee).get('/time-entries');
    expect(body.items.map(({ allowedActions }) => allowedActions)).toEqual([['edit', 'delete'], []]);
  });
});

describe('GET /time-entries', () => {
  it('pages the entries from `from` to `to`, latest first', async () => {
    const employee = await createEmployee();
    await createTimeEntries(employee, ['2027-05-24', '2027-05-25', '2027-05-26', '2027-05-27']);
    const query = { from: '2027-05-25', to: '2027-05-26', limit: 1 };
    const { body: firstPage } = await requestAs(employee).get('/time-entries').query(query);
    const { body } = await requestAs(employee)
      .get('/time-entries')
      .query({ ...query, cursor: firstPage.nextCursor });
    expect([firstPage, body]).toMatchObject([
      { items: [{ date: '2027-05-26' }] },
      { items: [{ date: '2027-05-25' }], nextCursor: null },
    ]);
  });
});

describe('getHoursSummary', () => {
  it('sums the current week and reports today separately', async () => {
    const actor = await createEmployee();
    await createTimeEntries(actor, ['2027-05-30', '2027-05-31', '2027-06-02']);
    const summary = await getHoursSummary({ ...testServer.context, actor });
    expect(summary).toEqual({ date: '2027-06-02', todayHours: 8, weekHours: 16 });
  });
});
