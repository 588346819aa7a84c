import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import {
  createDayOfLeave,
  createTeam,
  createTimeEntries,
  createTimeEntry,
  createTimesheetApproval,
  LAST_WEEK_DATES,
} from '../factories/hours.ts';
import { listRows, requestAs, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const WEEK_START = '2027-05-24';

async function getTimesheet(manager, employee, date = WEEK_START) {
  const { body } = await requestAs(manager).get('/timesheets').query({ from: date, to: date }).expect(200);
  return body.items.find((timesheet) => timesheet.employee.id === employee.id);
}

function postApproval(manager, timesheets, weekStart = WEEK_START) {
  return requestAs(manager).post('/timesheets/approve').send({ weekStart, timesheets });
}

function postReopening(manager, employee, reason = 'Check Friday') {
  return requestAs(manager).post('/timesheets/reopen').send({ employeeId: employee.id, weekStart: WEEK_START, reason });
}

describe('GET /timesheets', () => {
  it('sums minutes and rounds the total once', async () => {
    const { employee, manager } = await createTeam();
    const shift = { startTime: '08:00', endTime: '15:20', breakMinutes: 0 };
    await createTimeEntries(employee, LAST_WEEK_DATES.slice(0, 3), shift);
    const { hours, days } = await getTimesheet(manager, employee);
    expect([days[0].entry.hours, hours]).toEqual([7.33, 22]);
  });

  it.each([
    [{ status: 'approved' }, 0],
    [{ status: 'approved', halfDay: true }, 1],
    [{ status: 'pending' }, 1],
  ])('with leave %j in place of an entry, has %i missing days', async (leave, missingDayCount) => {
    const { employee, manager } = await createTeam();
    await createTimeEntries(employee, LAST_WEEK_DATES.slice(1));
    await createDayOfLeave(employee, WEEK_START, leave);
    expect(await getTimesheet(manager, employee)).toMatchObject({ missingDayCount, isComplete: missingDayCount === 0 });
  });

  it('counts today and later days as neither missing nor complete', async () => {
    const { employee, manager } = await createTeam();
    await createTimeEntries(employee, ['2027-05-31', '2027-06-01']);
    expect(await getTimesheet(manager, employee, '2027-06-02')).toMatchObject({
      missingDayCount: 0,
      isComplete: false,
    });
  });

  it("follows the company's working days", async () => {
    const { employee, manager } = await createTeam();
    await testServer.context.database
      .updateTable('company')
      .set({ workingDays: [2, 7] })
      .execute();
    const { days } = await getTimesheet(manager, employee);
    expect(days.filter((day) => day.isMissing).map((day) => day.date)).toEqual(['2027-05-25', '2027-05-30']);
  });

  it('includes a deactivated employee only in a week with hours', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const formerEmployee = await createEmployee({ active: false });
    await createTimeEntry(formerEmployee, { date: WEEK_START });
    expect(await getTimesheet(manager, formerEmployee)).toBeDefined();
    expect(await getTimesheet(manager, formerEmployee, '2027-05-31')).toBeUndefined();
  });
});

describe('GET /timesheets/own', () => {
  it('returns the last entry of an earlier week', async () => {
    const employee = await createEmployee();
    await createTimeEntries(employee, LAST_WEEK_DATES);
    const { body } = await requestAs(employee).get('/timesheets/own?date=2027-06-02');
    expect(body).toMatchObject({ weekStart: '2027-05-31', hours: 0, lastEntry: { date: '2027-05-28' } });
  });

  it('gives the lockReason of each day', async () => {
    const { employee, manager } = await createTeam();
    await createTimesheetApproval(employee, manager, '2027-04-26');
    const { body } = await requestAs(employee).get('/timesheets/own?date=2027-05-01');
    expect(body.days.map((day) => day.lockReason)).toEqual([...Array(6).fill('expired'), 'approved']);
  });
});

describe('POST /timesheets/approve', () => {
  it('approves several employees and notifies each', async () => {
    const { employee, manager } = await createTeam();
    const colleague = await createEmployee();
    const { body } = await postApproval(manager, [{ employeeId: employee.id }, { employeeId: colleague.id }]);
    expect(body).toEqual({ approvedCount: 2 });
    expect(await listRows('notifications', { target: `/hours?date=${WEEK_START}` })).toHaveLength(2);
  });

  it('skips a week that is already approved', async () => {
    const { employee, manager } = await createTeam();
    await createTimesheetApproval(employee, manager, WEEK_START);
    expect((await postApproval(manager, [{ employeeId: employee.id }])).body).toEqual({ approvedCount: 0 });
  });

  it('approves nothing when one version is out of date', async () => {
    const { employee, manager } = await createTeam();
    const colleague = await createEmployee();
    const { version } = await getTimesheet(manager, employee);
    await createTimeEntry(employee, { date: WEEK_START });
    await postApproval(manager, [{ employeeId: colleague.id }, { employeeId: employee.id, version }]).expect(409);
    expect(await listRows('timesheetApprovals')).toEqual([]);
  });

  it('lets only one of a concurrent edit and approval succeed', async () => {
    const manager = await createEmployee({ role: 'manager' });
    for (let attempt = 0; attempt < 10; attempt++) {
      const employee = await createEmployee();
      const { id } = await createTimeEntry(employee, { date: WEEK_START });
      const { version } = await getTimesheet(manager, employee);
      const responses = await Promise.all([
        postApproval(manager, [{ employeeId: employee.id, version }]),
        requestAs(employee).patch(`/time-entries/${id}`).send({ end: '18:00' }),
      ]);
      expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    }
  });

  it.each(['2027-05-25', '2027-06-07'])('returns 422 for weekStart %s', async (weekStart) => {
    const { employee, manager } = await createTeam();
    await postApproval(manager, [{ employeeId: employee.id }], weekStart).expect(422);
  });

  it("returns 403 for a manager's own week when another reviewer exists", async () => {
    const manager = await createEmployee({ role: 'manager' });
    await createEmployee({ role: 'admin', team: 'Office' });
    await postApproval(manager, [{ employeeId: manager.id }]).expect(403);
  });
});

describe('POST /timesheets/reopen', () => {
  it('unlocks the entries', async () => {
    const { employee, manager } = await createTeam();
    const { id } = await createTimeEntry(employee, { date: WEEK_START });
    await createTimesheetApproval(employee, manager, WEEK_START);
    await postReopening(manager, employee).expect(200);
    await requestAs(employee).patch(`/time-entries/${id}`).send({ end: '18:00' }).expect(200);
  });

  it('keeps who approved and reopened, when and why', async () => {
    const { employee, manager } = await createTeam();
    const admin = await createEmployee({ name: 'Anne Dubois', role: 'admin' });
    await postApproval(manager, [{ employeeId: employee.id }]);
    await postReopening(admin, employee);
    await postApproval(manager, [{ employeeId: employee.id }]);
    expect((await getTimesheet(manager, employee)).history).toMatchObject([
      { action: 'approved', reviewerName: manager.name, at: testServer.now },
      { action: 'reopened', reviewerName: admin.name, at: testServer.now, reason: 'Check Friday' },
      { action: 'approved', reviewerName: manager.name },
    ]);
  });

  it('returns 422 without a reason', async () => {
    const { employee, manager } = await createTeam();
    await createTimesheetApproval(employee, manager, WEEK_START);
    await postReopening(manager, employee, ' ').expect(422);
  });

  it('returns 409 for an open week', async () => {
    const { employee, manager } = await createTeam();
    await postReopening(manager, employee).expect(409);
  });
});
