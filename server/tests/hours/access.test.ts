import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createLeaveRequest, createTeam, createTimeEntry, createTimesheetApproval } from '../factories/hours.ts';
import { requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

const WEEK_QUERY = 'from=2027-05-31&to=2027-06-06';

async function createRecords() {
  const { employee, manager } = await createTeam();
  await createTimesheetApproval(employee, manager, '2027-05-24');
  return { employee, manager, entry: await createTimeEntry(employee), leave: await createLeaveRequest(employee) };
}

describe.each([
  { caller: 'a field colleague', values: { role: 'field' }, reviewStatus: 403 },
  { caller: "another team's manager", values: { role: 'manager', team: 'South' }, reviewStatus: 404 },
])('$caller', ({ values, reviewStatus }) => {
  const createCaller = async () => requestAs(await createEmployee({ ...values, name: 'Sofia Rossi' }));

  it.each([
    '/time-entries',
    '/leave-requests',
    '/approvals/leave-requests',
    `/timesheets?${WEEK_QUERY}`,
    `/timesheets/export?${WEEK_QUERY}`,
  ])('finds nothing of the employee in GET %s', async (path) => {
    const { employee } = await createRecords();
    expect((await (await createCaller()).get(path)).text).not.toContain(employee.name);
  });

  it.each([
    ['get', '/time-entries/{entry}', 404],
    ['patch', '/time-entries/{entry}', 404],
    ['delete', '/time-entries/{entry}', 404],
    ['get', '/leave-requests/{leave}', 404],
    ['patch', '/leave-requests/{leave}', 404],
    ['post', '/leave-requests/{leave}/cancel', 404],
    ['post', '/leave-requests/{leave}/approve', reviewStatus],
    ['post', '/leave-requests/{leave}/reject', reviewStatus],
    ['post', '/timesheets/approve', reviewStatus],
    ['post', '/timesheets/reopen', reviewStatus],
  ])('for %s %s gets %i', async (method, pathTemplate, expectedStatus) => {
    const { employee, entry, leave } = await createRecords();
    const path = pathTemplate.replace('{entry}', entry.id).replace('{leave}', leave.id);
    const employeeId = employee.id;
    const body = { reason: 'No', weekStart: '2027-05-24', employeeId, timesheets: [{ employeeId }] };
    const client = await createCaller();
    await client[method](path).send(body).expect(expectedStatus);
  });
});

describe("the employee's manager", () => {
  it.each(['/time-entries', '/leave-requests'])('lists the records in GET %s', async (path) => {
    const { employee, manager } = await createRecords();
    const { body } = await requestAs(manager).get(path).query({ employeeId: employee.id });
    expect(body.items).toMatchObject([{ employeeName: employee.name }]);
  });

  it('cannot edit an entry', async () => {
    const { manager, entry } = await createRecords();
    await requestAs(manager).patch(`/time-entries/${entry.id}`).send({ end: '18:00' }).expect(403);
  });
});
