import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.ts';
import { cancelJobReservations, moveJobReservations } from '../../src/modules/reservations/job-reservations.ts';
import { getMovedDates } from '../../src/modules/reservations/rules.ts';
import { createEmployee } from '../factories/employees.ts';
import { createEquipment, createReservation } from '../factories/equipment.ts';
import { createJob } from '../factories/jobs.ts';
import { requestAs, setUpTestServer, testServer } from '../support/test-server.ts';
import { createTeamWithEquipment, listNotifications, PERIODS, readReservation, sendAction } from './support.ts';

setUpTestServer();

/** `buildJuneRange([8, 10])` is 8–10 June 2027. */
function buildJuneRange(days) {
  const [from, to] = days.map((day) => `2027-06-${String(day).padStart(2, '0')}`);
  return { from, to };
}

async function createJobReservation(values = {}, equipmentValues = {}) {
  const team = await createTeamWithEquipment(equipmentValues);
  const job = await createJob(team.manager);
  const reservation = await createReservation(team.requester, team.equipment, {
    status: 'approved',
    jobId: job.id,
    ...values,
  });
  return { ...team, job, reservation };
}

function runAs(actor, callback) {
  return runInTransaction({ ...testServer.context, actor }, callback);
}

function moveByTwoDays(manager, job) {
  return runAs(manager, (context) =>
    moveJobReservations(context, job.id, buildJuneRange([8, 10]), buildJuneRange([10, 12])),
  );
}

describe('getMovedDates on 5 June', () => {
  it.each([
    [
      [8, 10],
      [8, 10],
      [15, 17],
      [15, 17],
    ],
    [
      [7, 11],
      [8, 10],
      [9, 11],
      [8, 12],
    ],
    [
      [8, 10],
      [8, 10],
      [8, 12],
      [8, 12],
    ],
    [
      [8, 8],
      [8, 10],
      [8, 12],
      [8, 8],
    ],
    [
      [10, 10],
      [8, 10],
      [8, 8],
      [8, 8],
    ],
    [
      [5, 5],
      [5, 5],
      [7, 7],
      [7, 7],
    ],
    [
      [3, 6],
      [3, 6],
      [7, 10],
      [3, 10],
    ],
    [
      [7, 8],
      [8, 8],
      [5, 5],
      [5, 5],
    ],
    [
      [8, 8],
      [8, 8],
      [2, 2],
      [8, 8],
    ],
  ])('moves days %j, when the job moves from %j to %j, to %j', (days, previousDays, nextDays, expectedDays) => {
    const reservation = { status: 'approved', ...buildJuneRange(days) };
    const dates = getMovedDates(reservation, buildJuneRange(previousDays), buildJuneRange(nextDays), '2027-06-05');
    expect(dates).toEqual(buildJuneRange(expectedDays));
  });
});

describe('cancelJobReservations', () => {
  it.each([
    ['pending', 'future', 'cancelled'],
    ['pending', 'starting', 'cancelled'],
    ['approved', 'future', 'cancelled'],
    ['approved', 'starting', 'approved'],
    ['returned', 'past', 'returned'],
  ])('leaves a %s reservation that is %s as %s', async (status, period, expectedStatus) => {
    const { manager, job, reservation } = await createJobReservation({ status, ...PERIODS[period] });
    await runAs(manager, (context) => cancelJobReservations(context, job.id));
    expect((await readReservation(reservation)).status).toBe(expectedStatus);
  });

  it('tells the requester why', async () => {
    const { requester, manager, job } = await createJobReservation();
    await runAs(manager, (context) => cancelJobReservations(context, job.id));
    expect(await listNotifications(requester)).toMatchObject([{ body: expect.stringContaining('job was cancelled') }]);
  });
});

describe('moveJobReservations', () => {
  it.each(['pending', 'approved'])('moves and approves a %s reservation', async (status) => {
    const { manager, job, reservation } = await createJobReservation({ status });
    await moveByTwoDays(manager, job);
    expect(await readReservation(reservation)).toMatchObject({
      fromDate: '2027-06-10',
      toDate: '2027-06-12',
      status: 'approved',
      reviewerId: manager.id,
    });
  });

  it('notifies the requester of the new dates', async () => {
    const { requester, manager, job } = await createJobReservation();
    await moveByTwoDays(manager, job);
    expect(await listNotifications(requester)).toMatchObject([{ body: expect.stringContaining('10–12 June') }]);
  });

  it("does not approve the actor's own request when another reviewer exists", async () => {
    const { manager, job, equipment } = await createJobReservation({ status: 'cancelled' });
    await createEmployee({ role: 'admin' });
    const ownRequest = await createReservation(manager, equipment, { jobId: job.id });
    await moveByTwoDays(manager, job);
    expect(await readReservation(ownRequest)).toMatchObject({ fromDate: '2027-06-10', status: 'pending' });
  });

  it('moves one reservation onto the old dates of another of the same job', async () => {
    const { requester, manager, job, equipment, reservation } = await createJobReservation({ toDate: '2027-06-08' });
    await createReservation(requester, equipment, { status: 'approved', jobId: job.id, fromDate: '2027-06-10' });
    await moveByTwoDays(manager, job);
    expect((await readReservation(reservation)).fromDate).toBe('2027-06-10');
  });

  it('throws a 409 that names a booked item, and changes nothing', async () => {
    const { manager, job, equipment, reservation } = await createJobReservation();
    await createReservation(manager, equipment, { status: 'approved', fromDate: '2027-06-12', toDate: '2027-06-14' });
    await expect(moveByTwoDays(manager, job)).rejects.toMatchObject({
      status: 409,
      message: 'Tile hoist (HOI-002) is already booked on 12–14 June.',
    });
    expect(await readReservation(reservation)).toEqual(reservation);
  });

  it('throws a 409 that names an item out of service', async () => {
    const { manager, job } = await createJobReservation({}, { condition: 'out_of_service' });
    await expect(moveByTwoDays(manager, job)).rejects.toThrow('Tile hoist (HOI-002) is out of service.');
  });
});

describe('POST /reservations/{id}/swap', () => {
  it.each(['pending', 'approved'])('gives a %s reservation the other item, approved', async (status) => {
    const { manager, reservation } = await createJobReservation({ status }, { condition: 'out_of_service' });
    const { id: equipmentId } = await createEquipment(manager);
    const { body } = await sendAction(manager, reservation, 'swap', { equipmentId });
    expect(body).toMatchObject({ equipmentId, status: 'approved', from: '2027-06-08', to: '2027-06-10' });
  });

  it('notifies the requester of the new item', async () => {
    const { requester, manager, reservation } = await createJobReservation();
    const { id: equipmentId } = await createEquipment(manager, { reference: 'HOI-003' });
    await sendAction(manager, reservation, 'swap', { equipmentId });
    expect(await listNotifications(requester)).toMatchObject([{ body: expect.stringContaining('HOI-003') }]);
  });

  it('books the other item from today when the reservation has started', async () => {
    const { manager, reservation } = await createJobReservation(PERIODS.ending);
    const { id: equipmentId } = await createEquipment(manager);
    expect((await sendAction(manager, reservation, 'swap', { equipmentId })).body.from).toBe('2027-06-02');
  });

  it('returns 409 when the other item is booked', async () => {
    const { manager, reservation } = await createJobReservation();
    const otherEquipment = await createEquipment(manager);
    await createReservation(manager, otherEquipment, { status: 'approved' });
    expect((await sendAction(manager, reservation, 'swap', { equipmentId: otherEquipment.id })).status).toBe(409);
  });

  it.each([
    [{ role: 'field' }, {}, 403],
    [{ role: 'manager', team: 'South' }, {}, 200],
    [{ role: 'manager', team: 'South' }, { jobId: null }, 404],
    [{ role: 'manager' }, { jobId: null }, 200],
    [{ role: 'manager' }, { status: 'cancelled' }, 409],
    [{ role: 'manager' }, PERIODS.past, 409],
  ])('by %j of a reservation with %j returns %i', async (callerValues, values, expectedStatus) => {
    const { manager, reservation } = await createJobReservation(values);
    const { id: equipmentId } = await createEquipment(manager);
    const response = await sendAction(await createEmployee(callerValues), reservation, 'swap', { equipmentId });
    expect(response.status).toBe(expectedStatus);
  });
});

describe('GET /jobs/{id}/equipment', () => {
  it("shows a colleague the job's equipment without its requester", async () => {
    const { requester, job } = await createJobReservation();
    const { body, text } = await requestAs(await createEmployee()).get(`/jobs/${job.id}/equipment`);
    expect(body.items).toMatchObject([{ equipment: { name: 'Tile hoist' }, isReadable: false }]);
    expect(text).not.toContain(requester.id);
  });
});
