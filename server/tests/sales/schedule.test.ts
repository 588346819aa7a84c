import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createJob } from '../factories/jobs.ts';
import { createLeaveRequest } from '../factories/hours.ts';
import { createAppointment } from '../factories/sales.ts';
import { requestAs, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const WEEK = { from: '2027-05-31', to: '2027-06-06' };

async function getSchedule(employee, query = {}) {
  const { body } = await requestAs(employee)
    .get('/schedule')
    .query({ ...WEEK, ...query })
    .expect(200);
  return body;
}

describe('GET /schedule', () => {
  it('returns the jobs, meetings and approved leave of the caller', async () => {
    const [employee, manager] = [await createEmployee(), await createEmployee({ role: 'manager' })];
    const job = await createJob(manager, { assignees: [employee] });
    const meeting = await createAppointment(manager, { attendees: [employee] });
    const leave = await createLeaveRequest(employee, { startDate: WEEK.to, endDate: '2027-06-09', status: 'approved' });
    expect(await getSchedule(employee)).toMatchObject({
      jobs: [{ id: job.id }],
      appointments: [{ id: meeting.id }],
      leave: [{ id: leave.id, employeeId: employee.id }],
    });
  });

  it("omits the team's records from a manager's own scope", async () => {
    const [employee, manager] = [await createEmployee({ role: 'sales' }), await createEmployee({ role: 'manager' })];
    await createJob(manager, { assignees: [employee] });
    await createAppointment(employee);
    expect(await getSchedule(manager)).toMatchObject({ jobs: [], appointments: [] });
  });

  it('omits cancelled jobs and pending leave', async () => {
    const employee = await createEmployee();
    await createJob(employee, { assignees: [employee], status: 'cancelled' });
    await createLeaveRequest(employee, { startDate: WEEK.from, endDate: WEEK.to });
    expect(await getSchedule(employee)).toMatchObject({ jobs: [], leave: [] });
  });

  it.each([
    ['the middle day of a multi-day job', '2027-06-01T06:00Z', '2027-06-03T14:00Z', '2027-06-02', 1],
    ['the day that a job ends at midnight', '2027-06-02T18:00Z', '2027-06-02T22:00Z', '2027-06-02', 1],
    ['the day after a job ends at midnight', '2027-06-02T18:00Z', '2027-06-02T22:00Z', '2027-06-03', 0],
    ['the last hour of the 25-hour day', '2027-10-31T22:15Z', '2027-10-31T22:45Z', '2027-10-31', 1],
    ['the hour after the 23-hour day', '2027-03-28T22:15Z', '2027-03-28T22:45Z', '2027-03-28', 0],
  ])('selects jobs by the company time zone: %s', async (_name, startAt, endAt, date, expectedCount) => {
    const employee = await createEmployee();
    await createJob(employee, { assignees: [employee], startAt, endAt });
    expect((await getSchedule(employee, { from: date, to: date })).jobs).toHaveLength(expectedCount);
  });

  it('returns the work periods of a job on the requested dates', async () => {
    const employee = await createEmployee();
    await createJob(employee, { assignees: [employee], startAt: '2027-06-03T07:00Z', endAt: '2027-06-08T10:00Z' });
    const { jobs } = await getSchedule(employee);
    expect(jobs[0].workPeriods).toEqual([
      { date: '2027-06-03', start: '2027-06-03T07:00:00.000Z', end: '2027-06-03T15:00:00.000Z' },
      { date: '2027-06-04', start: '2027-06-04T06:00:00.000Z', end: '2027-06-04T15:00:00.000Z' },
    ]);
  });

  it.each([
    ['2027-07-11', 200],
    ['2027-07-12', 422],
    ['2027-05-30', 422],
  ])('for from=2027-05-31 and to=%s returns %i', async (to, expectedStatus) => {
    const response = await requestAs(await createEmployee()).get(`/schedule?from=${WEEK.from}&to=${to}`);
    expect(response.status).toBe(expectedStatus);
  });
});

describe('GET /schedule?scope=team', () => {
  it('returns 403 for a sales employee', async () => {
    const response = await requestAs(await createEmployee({ role: 'sales' }))
      .get('/schedule')
      .query({ ...WEEK, scope: 'team' });
    expect(response.status).toBe(403);
  });

  it.each([
    ['manager', 'North', 1],
    ['manager', 'South', 0],
    ['admin', 'Office', 1],
  ])('for role %s in team %s returns %i of each record of team North', async (role, team, expectedCount) => {
    const employee = await createEmployee({ role: 'sales' });
    await createJob(employee, { assignees: [employee] });
    await createAppointment(employee);
    await createLeaveRequest(employee, { startDate: WEEK.from, endDate: WEEK.to, status: 'approved' });
    const { jobs, appointments, leave } = await getSchedule(await createEmployee({ role, team }), { scope: 'team' });
    expect([jobs.length, appointments.length, leave.length]).toEqual([expectedCount, expectedCount, expectedCount]);
  });

  it('returns a shared job and a shared meeting once', async () => {
    const [employee, manager] = [await createEmployee(), await createEmployee({ role: 'manager' })];
    await createJob(manager, { assignees: [employee, manager] });
    await createAppointment(manager, { attendees: [employee] });
    const { jobs, appointments } = await getSchedule(manager, { scope: 'team' });
    expect([jobs.length, appointments.length]).toEqual([1, 1]);
  });

  it.each([
    [0, 1],
    [1, 0],
  ])("for a job created with %i of another team's employees returns %i jobs", async (crewSize, expectedCount) => {
    const [employee, manager] = [await createEmployee({ team: 'South' }), await createEmployee({ role: 'manager' })];
    const period = { start: '2027-06-03T06:00:00Z', end: '2027-06-03T14:00:00Z' };
    const input = { title: 'Gutter', address: '4 Mill Lane', ...period, assigneeIds: [employee.id].slice(0, crewSize) };
    await requestAs(manager).post('/jobs').send(input).expect(201);
    expect((await getSchedule(manager, { scope: 'team' })).jobs).toHaveLength(expectedCount);
  });

  it('includes a job whose crew was removed', async () => {
    const [employee, manager] = [await createEmployee({ team: 'South' }), await createEmployee({ role: 'manager' })];
    const job = await createJob(manager, { assignees: [employee] });
    await requestAs(manager).patch(`/jobs/${job.id}`).send({ assigneeIds: [] }).expect(200);
    expect((await getSchedule(manager, { scope: 'team' })).jobs).toHaveLength(1);
  });

  it('includes a job whose assignments were deleted directly in the database', async () => {
    const [employee, manager] = [await createEmployee({ team: 'South' }), await createEmployee({ role: 'manager' })];
    await createJob(manager, { assignees: [employee] });
    await testServer.context.database.deleteFrom('jobAssignees').execute();
    expect((await getSchedule(manager, { scope: 'team' })).jobs).toHaveLength(1);
  });

  it("omits another team's job that still has one active assignee", async () => {
    const manager = await createEmployee({ role: 'manager' });
    const assignees = [await createEmployee({ team: 'South' }), await createEmployee({ active: false })];
    await createJob(manager, { assignees });
    expect((await getSchedule(manager, { scope: 'team' })).jobs).toEqual([]);
  });

  it('includes jobs without an active assignee', async () => {
    const manager = await createEmployee({ role: 'manager' });
    await createJob(manager);
    await createJob(manager, { assignees: [await createEmployee({ active: false })] });
    expect((await getSchedule(manager, { scope: 'team' })).jobs).toHaveLength(2);
  });
});
