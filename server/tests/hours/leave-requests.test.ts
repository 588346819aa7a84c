import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createDayOfLeave, createLeaveRequest, createTeam } from '../factories/hours.ts';
import { createJob } from '../factories/jobs.ts';
import { listRows, requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

function postLeave(employee, values = {}) {
  return requestAs(employee)
    .post('/leave-requests')
    .send({ type: 'paid', startDate: '2027-06-08', endDate: '2027-06-12', ...values });
}

function postAction(actor, request, action, body = {}) {
  return requestAs(actor).post(`/leave-requests/${request.id}/${action}`).send(body);
}

describe('POST /leave-requests', () => {
  it.each([
    ['2027-06-09', '2027-06-11', 409],
    ['2027-06-05', '2027-06-15', 409],
    ['2027-06-12', '2027-06-15', 409],
    ['2027-06-13', '2027-06-15', 201],
    ['2027-05-03', '2027-05-04', 201],
  ])('with 8–12 June pending, for %s to %s returns %i', async (startDate, endDate, expectedStatus) => {
    const employee = await createEmployee();
    await createLeaveRequest(employee);
    expect((await postLeave(employee, { startDate, endDate })).status).toBe(expectedStatus);
  });

  it.each([
    ['approved', 409],
    ['rejected', 201],
    ['cancelled', 201],
  ])('over a request that is %s returns %i', async (status, expectedStatus) => {
    const employee = await createEmployee();
    await createLeaveRequest(employee, { status });
    expect((await postLeave(employee)).status).toBe(expectedStatus);
  });

  it('names the overlapping half day', async () => {
    const employee = await createEmployee();
    await createDayOfLeave(employee, '2027-06-08', { halfDay: true });
    const { body } = await postLeave(employee, { endDate: '2027-06-08', halfDay: true });
    expect(body.message).toBe('These dates overlap your approved leave on 8 June.');
  });

  it.each([
    [{ endDate: '2027-06-07' }, 'endDate'],
    [{ endDate: '2028-06-08' }, 'endDate'],
    [{ halfDay: true }, 'halfDay'],
    [{ type: 'holiday' }, 'type'],
  ])('returns 422 for %j on %s', async (values, fieldName) => {
    const { status, body } = await postLeave(await createEmployee(), values);
    expect([status, Object.keys(body.fieldErrors)]).toEqual([422, [fieldName]]);
  });

  it.each([
    [{}, 4],
    [{ endDate: '2027-06-08', halfDay: true }, 0.5],
  ])('for %j counts %d working days', async (values, expectedCount) => {
    expect((await postLeave(await createEmployee(), values)).body.workingDayCount).toBe(expectedCount);
  });

  it('stores one of 20 concurrent overlapping requests', async () => {
    const employee = await createEmployee();
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => postLeave(employee, { endDate: `2027-06-${10 + index}` })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
    expect(await listRows('leaveRequests')).toHaveLength(1);
  });

  it("notifies the team's manager only", async () => {
    const { employee, manager } = await createTeam();
    await createEmployee({ role: 'manager', team: 'South' });
    const { body } = await postLeave(employee);
    expect(await listRows('notifications')).toMatchObject([
      { employeeId: manager.id, body: 'Paid leave, 8–12 June', target: `/leave/${body.id}` },
    ]);
  });
});

describe('PATCH /leave-requests/{id}', () => {
  it('moves a pending request over its own dates', async () => {
    const employee = await createEmployee();
    const { id } = await createLeaveRequest(employee);
    const { body } = await requestAs(employee).patch(`/leave-requests/${id}`).send({ endDate: '2027-06-14' });
    expect(body).toMatchObject({ startDate: '2027-06-08', endDate: '2027-06-14' });
  });

  it('returns 409 for approved leave', async () => {
    const employee = await createEmployee();
    const { id } = await createLeaveRequest(employee, { status: 'approved' });
    await requestAs(employee).patch(`/leave-requests/${id}`).send({ endDate: '2027-06-14' }).expect(409);
  });
});

describe('reviewing leave', () => {
  it.each([
    ['approve', 'pending', { status: 'approved', reason: null }],
    ['reject', 'pending', { status: 'rejected', reason: 'Busy week' }],
    ['cancel', 'approved', { status: 'cancelled', reason: 'Busy week' }],
  ])('records %s of a request that is %s, and notifies the requester', async (action, status, expectedFields) => {
    const { employee, manager } = await createTeam();
    const request = await createLeaveRequest(employee, { status });
    const { body } = await postAction(manager, request, action, { reason: 'Busy week' });
    expect(body).toMatchObject({ ...expectedFields, reviewerName: manager.name });
    expect(await listRows('notifications')).toMatchObject([{ employeeId: employee.id, category: 'decision' }]);
  });

  it.each([
    ['reject', 'pending'],
    ['cancel', 'approved'],
  ])('returns 422 for %s of a request that is %s without a reason', async (action, status) => {
    const { employee, manager } = await createTeam();
    await postAction(manager, await createLeaveRequest(employee, { status }), action).expect(422);
  });

  it('applies one of a concurrent approval and cancellation', async () => {
    const { employee, manager } = await createTeam();
    const request = await createLeaveRequest(employee);
    const responses = await Promise.all([
      postAction(manager, request, 'approve'),
      postAction(employee, request, 'cancel'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("returns 403 for a manager's own request when another reviewer exists", async () => {
    const manager = await createEmployee({ role: 'manager' });
    await createEmployee({ role: 'admin', team: 'Office' });
    await postAction(manager, await createLeaveRequest(manager), 'approve').expect(403);
  });

  it('lets the only reviewer approve their own request', async () => {
    const admin = await createEmployee({ role: 'admin' });
    await postAction(admin, await createLeaveRequest(admin), 'approve').expect(200);
  });

  it.each([
    ['pending', 200],
    ['approved', 409],
    ['rejected', 409],
  ])("for the requester's cancellation of a request that is %s returns %i", async (status, expectedStatus) => {
    const employee = await createEmployee();
    await postAction(employee, await createLeaveRequest(employee, { status }), 'cancel').expect(expectedStatus);
  });
});

describe('the approvals inbox', () => {
  it("lists and counts the team's pending requests, without the manager's own", async () => {
    const { employee, manager } = await createTeam();
    const { id } = await createLeaveRequest(employee);
    await createDayOfLeave(employee, '2027-07-01');
    await createLeaveRequest(manager);
    await createLeaveRequest(await createEmployee({ role: 'admin', team: 'Office' }));
    expect((await requestAs(manager).get('/approvals/leave-requests')).body.items).toMatchObject([{ id }]);
    expect((await requestAs(manager).get('/approvals')).body).toMatchObject({ leaveRequestCount: 1, totalCount: 1 });
  });

  it('shows who else on the team is away', async () => {
    const { employee, manager } = await createTeam();
    await createLeaveRequest(employee);
    await createDayOfLeave(await createEmployee({ name: 'Léa Martin' }), '2027-06-12');
    await createDayOfLeave(await createEmployee(), '2027-06-13');
    await createDayOfLeave(await createEmployee({ team: 'South' }), '2027-06-12');
    const { body } = await requestAs(manager).get('/approvals/leave-requests');
    expect(body.items[0].impact.absences).toMatchObject([{ employeeName: 'Léa Martin', startDate: '2027-06-12' }]);
  });

  it("shows the requester's jobs on those dates in the company time zone", async () => {
    const { employee, manager } = await createTeam();
    await createLeaveRequest(employee);
    const period = { startAt: '2027-06-07T20:00:00Z', endAt: '2027-06-07T22:30:00Z' };
    const { id } = await createJob(manager, { ...period, assignees: [employee] });
    await createJob(manager, { ...period, endAt: '2027-06-07T22:00:00Z', assignees: [employee] });
    await createJob(manager, { ...period, status: 'cancelled', assignees: [employee] });
    await createJob(manager, { ...period, assignees: [manager] });
    const { body } = await requestAs(manager).get('/approvals/leave-requests');
    expect(body.items[0].impact.jobs).toMatchObject([{ id }]);
  });

  it("hides colleagues' leave from the requester", async () => {
    const employee = await createEmployee();
    const { id } = await createLeaveRequest(employee);
    expect((await requestAs(employee).get(`/leave-requests/${id}`)).body.impact).toBeNull();
  });
});
