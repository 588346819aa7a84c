import { describe, expect, it } from 'vitest';
import { remindMissingHoursTask } from '../../src/tasks/hours-reminders.ts';
import { createDayOfLeave, createTeam, createTimeEntry, createTimesheetApproval } from '../factories/hours.ts';
import { createJob } from '../factories/jobs.ts';
import { listRows, setNow, setUpTestServer, testServer, updateRow } from '../support/test-server.ts';

setUpTestServer();

async function createTeamWithJob(values = {}) {
  const { employee, manager } = await createTeam();
  const period = { startAt: '2027-06-01T06:00:00Z', endAt: '2027-06-01T14:00:00Z' };
  const job = await createJob(manager, { ...period, ...values, assignees: [employee] });
  return { employee, manager, job };
}

async function runReminderTask() {
  await remindMissingHoursTask.run(testServer.context, {});
  return listRows('notifications');
}

describe('remindMissingHoursTask', () => {
  it('reminds an assignee once, however often it runs', async () => {
    const { employee } = await createTeamWithJob();
    await runReminderTask();
    expect(await runReminderTask()).toMatchObject([{ employeeId: employee.id, target: '/hours?date=2027-06-01' }]);
  });

  it.each([
    ['hours are logged', ({ employee }) => createTimeEntry(employee)],
    ['the employee was on leave', ({ employee }) => createDayOfLeave(employee, '2027-06-01')],
    ['the employee is deactivated', ({ employee }) => updateRow('employees', employee.id, { active: false })],
    ['the job was cancelled', ({ job }) => updateRow('jobs', job.id, { status: 'cancelled' })],
    ['the week is approved', ({ employee, manager }) => createTimesheetApproval(employee, manager, '2027-05-31')],
    ['the job was two days ago', () => setNow('2027-06-03T06:00:00Z')],
  ])('sends nothing when %s', async (_, arrange) => {
    await arrange(await createTeamWithJob());
    expect(await runReminderTask()).toEqual([]);
  });

  it.each([
    ['only spans', '2027-06-04T06:00:00Z', 0],
    ['starts on', '2027-06-06T06:00:00Z', 1],
  ])('for a job that %s a Sunday, from %s, sends %i', async (_, startAt, expectedCount) => {
    setNow('2027-06-07T06:00:00Z');
    await createTeamWithJob({ startAt, endAt: '2027-06-08T14:00:00Z' });
    expect(await runReminderTask()).toHaveLength(expectedCount);
  });
});
