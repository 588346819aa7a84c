import { beforeEach, describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createEquipment, createReservation } from '../factories/equipment.ts';
import { buildJuneTimes, createJob } from '../factories/jobs.ts';
import { createApprovedLeave } from '../factories/planning.ts';
import { listRows, requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

const NEW_PERIOD = { start: '2027-06-08T06:00:00.000Z', end: '2027-06-08T14:00:00.000Z' };

let manager, employee, job;
beforeEach(async () => {
  manager = await createEmployee({ role: 'manager' });
  employee = await createEmployee({ name: 'Léa Martin' });
  job = await createJob(manager, { ...buildJuneTimes(7), assignees: [employee] });
});

function rescheduleJob({ id }, start = NEW_PERIOD.start, actor = manager) {
  return requestAs(actor).post(`/jobs/${id}/reschedule`).send({ start });
}

function reserveForJob(equipment) {
  return createReservation(employee, equipment, {
    jobId: job.id,
    status: 'approved',
    fromDate: '2027-06-07',
    toDate: '2027-06-07',
  });
}

describe.each([
  ['POST /jobs/{id}/reschedule', () => rescheduleJob(job)],
  ['PATCH /jobs/{id} with new dates', () => requestAs(manager).patch(`/jobs/${job.id}`).send(NEW_PERIOD)],
])('%s', (_, moveJob) => {
  it('moves the job and its reservations', async () => {
    await reserveForJob(await createEquipment(manager));
    expect((await moveJob()).body).toMatchObject(NEW_PERIOD);
    expect(await listRows('reservations')).toMatchObject([{ fromDate: '2027-06-08', toDate: '2027-06-08' }]);
  });

  it('notifies the crew', async () => {
    await moveJob();
    expect(await listRows('notifications')).toMatchObject([{ employeeId: employee.id, title: 'Job moved' }]);
  });

  it('returns a 409 that names the assignee on leave', async () => {
    await createApprovedLeave(employee, 8);
    expect(await moveJob()).toMatchObject({
      status: 409,
      body: { message: 'Léa Martin is on leave on Tuesday 8 June.' },
    });
  });

  it('returns a 409 that names the other job of an assignee', async () => {
    await createJob(manager, { ...buildJuneTimes(8), title: 'Gutter', assignees: [employee] });
    expect((await moveJob()).body.message).toBe('Léa Martin is already on “Gutter” on Tuesday 8 June.');
  });

  it('names the booked item and changes nothing', async () => {
    const bookedHoist = await createEquipment(manager, { reference: 'HOI-002' });
    await reserveForJob(await createEquipment(manager));
    await reserveForJob(bookedHoist);
    await createReservation(manager, bookedHoist, { status: 'approved' });
    const listState = () => Promise.all(['jobs', 'reservations', 'notifications'].map((table) => listRows(table)));
    const expectedState = await listState();
    expect(await moveJob()).toMatchObject({ status: 409, body: { message: expect.stringContaining('HOI-002') } });
    expect(await listState()).toEqual(expectedState);
  });
});

describe('POST /jobs/{id}/reschedule', () => {
  it("does not disclose leave to another team's manager", async () => {
    await createApprovedLeave(employee, 8);
    const { body } = await rescheduleJob(
      job,
      NEW_PERIOD.start,
      await createEmployee({ role: 'manager', team: 'South' }),
    );
    expect(body.message).toBe('Léa Martin is unavailable on Tuesday 8 June.');
  });

  it('keeps the wall-clock end across a daylight-saving change', async () => {
    const fridayToMonday = await createJob(manager, {
      startAt: buildJuneTimes(4).startAt,
      endAt: buildJuneTimes(7).endAt,
    });
    expect((await rescheduleJob(fridayToMonday, '2027-10-29T06:00:00Z')).body.end).toBe('2027-11-01T15:00:00.000Z');
  });

  it('accepts one of two concurrent moves of an assignee to the same day', async () => {
    const otherJob = await createJob(manager, { ...buildJuneTimes(9), assignees: [employee] });
    const responses = await Promise.all([rescheduleJob(job), rescheduleJob(otherJob)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns 422 when the computed end is after 2099', async () => {
    expect((await rescheduleJob(job, '2099-12-31T22:00:00Z')).status).toBe(422);
  });

  it('returns 409 for a cancelled job', async () => {
    expect((await rescheduleJob(await createJob(manager, { status: 'cancelled' }))).status).toBe(409);
  });

  it('returns 403 for an assignee', async () => {
    expect((await rescheduleJob(job, NEW_PERIOD.start, employee)).status).toBe(403);
  });
});
