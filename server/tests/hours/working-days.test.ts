import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createLeaveRequest, createTeam, createTimeEntry, createTimesheetApproval } from '../factories/hours.ts';
import { requestAs, setNow, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

const LAST_WEEK = { from: '2027-05-24', to: '2027-05-30' };
const THIS_WEEK = { from: '2027-05-31', to: '2027-06-06' };
const NEXT_WEEK = { from: '2027-06-07', to: '2027-06-13' };
const MONDAY_TO_THURSDAY = [1, 2, 3, 4];
const TUESDAY_TO_SATURDAY = [2, 3, 4, 5, 6];

async function saveWorkingDays(workingDays) {
  const admin = await createEmployee({ role: 'admin', team: 'Office' });
  await requestAs(admin).patch('/company').send({ workingDays }).expect(200);
}

async function createWeekOfLeave({ from, to }, status = 'approved') {
  const { employee, manager } = await createTeam();
  const leave = await createLeaveRequest(employee, { startDate: from, endDate: to, status });
  return { employee, manager, leave };
}

async function getTimesheet(employee, { from }) {
  return (await requestAs(employee).get('/timesheets/own').query({ date: from }).expect(200)).body;
}

async function listWorkingWeekdays(week) {
  const { days } = await getTimesheet(await createEmployee(), week);
  return days.flatMap(({ isWorkingDay }, index) => (isWorkingDay ? [index + 1] : []));
}

async function exportWeek(manager, week) {
  return (await requestAs(manager).get('/timesheets/export').query(week).expect(200)).text;
}

describe('a change of workingDays on a Wednesday', () => {
  it.each([
    ['a past', LAST_WEEK],
    ['the current', THIS_WEEK],
  ])('keeps the payroll rows of %s approved week', async (_name, week) => {
    const { employee, manager } = await createWeekOfLeave(week);
    await createTimesheetApproval(employee, manager, week.from);
    const expectedCsv = await exportWeek(manager, week);
    await saveWorkingDays(TUESDAY_TO_SATURDAY);
    expect(await exportWeek(manager, week)).toBe(expectedCsv);
  });

  it.each([
    ['past', LAST_WEEK, 5],
    ['future', NEXT_WEEK, 4],
  ])('counts %s leave by the days that apply to it', async (_name, week, expectedCount) => {
    const { employee, leave } = await createWeekOfLeave(week);
    await saveWorkingDays(MONDAY_TO_THURSDAY);
    const { body } = await requestAs(employee).get(`/leave-requests/${leave.id}`);
    expect(body.workingDayCount).toBe(expectedCount);
  });

  it('applies from today', async () => {
    await createTimeEntry(await createEmployee());
    await saveWorkingDays([6]);
    expect(await listWorkingWeekdays(THIS_WEEK)).toEqual([1, 2, 6]);
  });

  it('applies from next Monday when a timesheet of this week is approved', async () => {
    const { employee, manager } = await createWeekOfLeave(THIS_WEEK);
    await createTimesheetApproval(employee, manager, THIS_WEEK.from);
    await saveWorkingDays(TUESDAY_TO_SATURDAY);
    expect(await listWorkingWeekdays(NEXT_WEEK)).toEqual(TUESDAY_TO_SATURDAY);
  });

  it('applies to past dates while no time entry or leave request exists', async () => {
    await saveWorkingDays(TUESDAY_TO_SATURDAY);
    expect(await listWorkingWeekdays(LAST_WEEK)).toEqual(TUESDAY_TO_SATURDAY);
  });

  it('leaves no trace when it is replaced on the same day', async () => {
    await createTimeEntry(await createEmployee());
    await saveWorkingDays([7]);
    await saveWorkingDays(MONDAY_TO_THURSDAY);
    expect(await listWorkingWeekdays(THIS_WEEK)).toEqual(MONDAY_TO_THURSDAY);
  });

  it('still applies to its own dates after a later change', async () => {
    await createTimeEntry(await createEmployee());
    await saveWorkingDays(MONDAY_TO_THURSDAY);
    setNow('2027-06-14T08:00:00Z');
    await saveWorkingDays(TUESDAY_TO_SATURDAY);
    expect(await listWorkingWeekdays(LAST_WEEK)).toEqual([1, 2, 3, 4, 5]);
    expect(await listWorkingWeekdays(NEXT_WEEK)).toEqual(MONDAY_TO_THURSDAY);
  });

  it('still reopens an approved week for leave on a former working day', async () => {
    const { employee, manager, leave } = await createWeekOfLeave({ from: '2027-05-28', to: '2027-05-28' }, 'pending');
    await createTimesheetApproval(employee, manager, LAST_WEEK.from);
    await saveWorkingDays(MONDAY_TO_THURSDAY);
    await requestAs(manager).post(`/leave-requests/${leave.id}/approve`).expect(200);
    expect((await getTimesheet(employee, LAST_WEEK)).status).toBe('reopened');
  });

  it('makes an approval 409 when the reviewer saw other days of leave', async () => {
    const { employee, manager } = await createWeekOfLeave(THIS_WEEK);
    const { version } = await getTimesheet(employee, THIS_WEEK);
    await saveWorkingDays(MONDAY_TO_THURSDAY);
    await requestAs(manager)
      .post('/timesheets/approve')
      .send({ weekStart: THIS_WEEK.from, timesheets: [{ employeeId: employee.id, version }] })
      .expect(409);
  });
});
