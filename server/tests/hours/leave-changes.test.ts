import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createDayOfLeave, createLeaveRequest, createTeam, createTimesheetApproval } from '../factories/hours.ts';
import { listRows, requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

const WEEK_START = '2027-05-24';

async function createApprovedWeek(leaveValues = {}) {
  const { employee, manager } = await createTeam();
  await createTimesheetApproval(employee, manager, WEEK_START);
  const leave = await createDayOfLeave(employee, '2027-05-28', { status: 'pending', ...leaveValues });
  return { employee, manager, leave };
}

function postDecision(manager, leave, action) {
  return requestAs(manager).post(`/leave-requests/${leave.id}/${action}`).send({ reason: 'Agreed' }).expect(200);
}

async function getTimesheet(employee, date = WEEK_START) {
  return (await requestAs(employee).get('/timesheets/own').query({ date })).body;
}

describe('a leave decision in an approved week', () => {
  it.each([
    ['approve', 'pending', 'reopened'],
    ['cancel', 'approved', 'reopened'],
    ['reject', 'pending', 'approved'],
  ])('after %s of %s leave, leaves the week %s', async (action, status, expectedStatus) => {
    const { employee, manager, leave } = await createApprovedWeek({ status });
    await postDecision(manager, leave, action);
    expect((await getTimesheet(employee)).status).toBe(expectedStatus);
  });

  it('records who reopened the week and why', async () => {
    const { employee, manager, leave } = await createApprovedWeek();
    await postDecision(manager, leave, 'approve');
    expect((await getTimesheet(employee)).history.at(-1)).toMatchObject({
      reviewerId: manager.id,
      reason: 'Leave was approved (Paid leave, 28 May).',
    });
  });

  it('exports the new leave as not approved', async () => {
    const { manager, leave } = await createApprovedWeek();
    await postDecision(manager, leave, 'approve');
    const { text } = await requestAs(manager).get('/timesheets/export').query({ from: WEEK_START, to: '2027-05-30' });
    expect(text).toContain('2027-05-28,,,,,,Paid leave,1.00,Not approved,');
  });

  it('accepts hours for the day whose leave was cancelled', async () => {
    const { employee, manager, leave } = await createApprovedWeek({ status: 'approved' });
    await postDecision(manager, leave, 'cancel');
    const entry = { date: '2027-05-28', start: '07:30', end: '16:30', breakMinutes: 60 };
    await requestAs(employee).post('/time-entries').send(entry).expect(201);
  });

  it('notifies the other reviewers', async () => {
    const { employee, manager, leave } = await createApprovedWeek();
    await postDecision(await createEmployee({ role: 'admin', team: 'Office' }), leave, 'approve');
    expect(await listRows('notifications', { employeeId: manager.id })).toMatchObject([
      { target: `/timesheets/${employee.id}?date=${WEEK_START}` },
    ]);
  });

  it('keeps a week in which the leave covers no working day', async () => {
    const { employee, manager, leave } = await createApprovedWeek({ startDate: '2027-05-29', endDate: '2027-06-01' });
    await postDecision(manager, leave, 'approve');
    expect((await getTimesheet(employee)).status).toBe('approved');
  });

  it("keeps a colleague's week", async () => {
    const { manager, leave } = await createApprovedWeek();
    const colleague = await createEmployee();
    await createTimesheetApproval(colleague, manager, WEEK_START);
    await postDecision(manager, leave, 'approve');
    expect((await getTimesheet(colleague)).status).toBe('approved');
  });

  it('tells the reviewer beforehand how many weeks it reopens', async () => {
    const { employee, manager, leave } = await createApprovedWeek({ endDate: '2027-06-08' });
    await createTimesheetApproval(employee, manager, '2027-05-31');
    const { body } = await requestAs(manager).get(`/leave-requests/${leave.id}`);
    expect(body.impact.approvedWeekCount).toBe(2);
  });
});

describe('POST /timesheets/approve', () => {
  it('returns 409 when leave was approved after the reviewer loaded the week', async () => {
    const { employee, manager } = await createTeam();
    const leave = await createLeaveRequest(employee, { startDate: WEEK_START, endDate: WEEK_START });
    const { version } = await getTimesheet(employee);
    await postDecision(manager, leave, 'approve');
    await requestAs(manager)
      .post('/timesheets/approve')
      .send({ weekStart: WEEK_START, timesheets: [{ employeeId: employee.id, version }] })
      .expect(409);
  });
});
