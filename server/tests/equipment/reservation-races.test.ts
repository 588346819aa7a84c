import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createEquipment, createReservation } from '../factories/equipment.ts';
import { importFile } from '../factories/imports.ts';
import { buildJuneTimes, createJob } from '../factories/jobs.ts';
import { requestAs, setUpTestServer, testServer } from '../support/test-server.ts';
import {
  createTeamWithEquipment,
  fetchEquipment,
  listNotifications,
  readReservation,
  reportIncident,
  sendAction,
} from './support.ts';

setUpTestServer();

async function countBlockedQueries() {
  const { rows } = await sql`
    select count(*) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(testServer.context.database);
  return rows[0].count;
}

/** Holds a row's lock until every request is in flight and blocked, so they overlap and commit in the given order. */
async function raceRequests(table, id, requests) {
  const responses = [];
  await testServer.context.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom(table).select('id').where('id', '=', id).forUpdate().execute();
    for (const request of requests) {
      responses.push(Promise.resolve(request));
      await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(responses.length);
    }
  });
  return (await Promise.all(responses)).map(({ status }) => status);
}

describe('two approvals', () => {
  it('of 8–10 and 10–12 June give one approval and one 409', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const first = await createReservation(requester, equipment);
    const second = await createReservation(requester, equipment, { fromDate: '2027-06-10', toDate: '2027-06-12' });
    const requests = [sendAction(manager, first, 'approve'), sendAction(manager, second, 'approve')];
    expect(await raceRequests('equipment', equipment.id, requests)).toEqual([200, 409]);
  });

  it('of one request notify the requester once', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const admin = await createEmployee({ role: 'admin' });
    const reservation = await createReservation(requester, equipment);
    const requests = [sendAction(manager, reservation, 'approve'), sendAction(admin, reservation, 'approve')];
    expect(await raceRequests('reservations', reservation.id, requests)).toEqual([200, 409]);
    expect(await listNotifications(requester)).toHaveLength(1);
  });

  it('that bypass the service are refused by the database', async () => {
    const { requester, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment, { status: 'approved' });
    await expect(createReservation(requester, equipment, { status: 'approved' })).rejects.toMatchObject({
      constraint: 'reservations_no_overlap',
    });
  });
});

describe('approval against a high-severity incident', () => {
  it('is refused when the incident commits first', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const reservation = await createReservation(requester, equipment);
    const requests = [reportIncident(manager, equipment), sendAction(manager, reservation, 'approve')];
    expect(await raceRequests('equipment', equipment.id, requests)).toEqual([201, 409]);
  });

  it('is followed by a safety alert to the holder when the approval commits first', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const reservation = await createReservation(requester, equipment);
    const requests = [sendAction(manager, reservation, 'approve'), reportIncident(manager, equipment)];
    expect(await raceRequests('equipment', equipment.id, requests)).toEqual([200, 201]);
    expect(await listNotifications(requester)).toContainEqual(expect.objectContaining({ category: 'safety' }));
  });
});

describe('approval against cancellation', () => {
  it.each([
    [
      ['cancel', 'approve'],
      [200, 409],
    ],
    [
      ['approve', 'cancel'],
      [200, 200],
    ],
  ])('in the order %j gives %j and ends cancelled', async (actions, expectedStatuses) => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const reservation = await createReservation(requester, equipment);
    const requests = actions.map((action) =>
      sendAction(action === 'cancel' ? requester : manager, reservation, action),
    );
    expect(await raceRequests('reservations', reservation.id, requests)).toEqual(expectedStatuses);
    expect((await readReservation(reservation)).status).toBe('cancelled');
  });
});

describe('a maintenance record against a high-severity incident', () => {
  it('leaves the item out of service when the form did not list the incident', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment({ condition: 'in_maintenance' });
    const recordRequest = requestAs(manager)
      .post('/maintenance-records')
      .send({ equipmentId: equipment.id, date: '2027-06-02', description: 'Greased', resolvedIncidentIds: [] });
    await raceRequests('equipment', equipment.id, [reportIncident(requester, equipment), recordRequest]);
    expect((await fetchEquipment(manager, equipment)).status).toBe('out_of_service');
  });
});

describe('a job change against a reservation change', () => {
  /** A job on 7 June with two approved items. */
  async function createJobWithEquipment() {
    const team = await createTeamWithEquipment();
    const job = await createJob(team.manager, buildJuneTimes(7));
    const values = { status: 'approved', jobId: job.id, fromDate: '2027-06-07', toDate: '2027-06-07' };
    const reservation = await createReservation(team.requester, team.equipment, values);
    await createReservation(team.requester, await createEquipment(team.manager), values);
    const moveRequest = requestAs(team.manager)
      .post(`/jobs/${job.id}/reschedule`)
      .send({ start: buildJuneTimes(8).startAt });
    return { ...team, job, reservation, moveRequest };
  }

  it.each([[['move', 'approve']], [['approve', 'move']]])(
    'in the order %j books the same day once',
    async (actions) => {
      const { requester, manager, equipment, moveRequest } = await createJobWithEquipment();
      const approvalRequest = sendAction(manager, await createReservation(requester, equipment), 'approve');
      const requests = actions.map((action) => (action === 'move' ? moveRequest : approvalRequest));
      expect(await raceRequests('equipment', equipment.id, requests)).toEqual([200, 409]);
    },
  );

  it.each([[['move', 'swap']], [['swap', 'move']]])(
    'in the order %j applies both without a deadlock',
    async (actions) => {
      const { manager, reservation, moveRequest } = await createJobWithEquipment();
      const { id: equipmentId } = await createEquipment(manager);
      const swapRequest = sendAction(manager, reservation, 'swap', { equipmentId });
      const requests = actions.map((action) => (action === 'move' ? moveRequest : swapRequest));
      expect(await raceRequests('reservations', reservation.id, requests)).toEqual([200, 200]);
      expect(await readReservation(reservation)).toMatchObject({ equipmentId, fromDate: '2027-06-08' });
    },
  );

  it('refuses a request for a job whose cancellation commits first', async () => {
    const { requester, manager, equipment, job } = await createJobWithEquipment();
    const input = { equipmentId: equipment.id, jobId: job.id, from: '2027-06-14', to: '2027-06-14' };
    const requests = [
      requestAs(manager).post(`/jobs/${job.id}/cancel`),
      requestAs(requester).post('/reservations').send(input),
    ];
    expect(await raceRequests('jobs', job.id, requests)).toEqual([200, 422]);
  });
});

describe('a job change against an equipment import', () => {
  it.each([[['move', 'import']], [['import', 'move']]])(
    'in the order %j applies both without a deadlock',
    async (actions) => {
      const admin = await createEmployee({ role: 'admin' });
      const job = await createJob(admin, buildJuneTimes(7));
      // The table and the file list the higher id first, which is the reverse of the lock order.
      const hoist = await createEquipment(admin, { id: 'ffffffff-0000-4000-8000-000000000000', reference: 'HOI-002' });
      const ladder = await createEquipment(admin, { id: '00000000-0000-4000-8000-000000000000', reference: 'LAD-014' });
      const values = { status: 'approved', jobId: job.id, fromDate: '2027-06-07', toDate: '2027-06-07' };
      for (const equipment of [hoist, ladder]) await createReservation(admin, equipment, values);
      const requestsByAction = {
        move: requestAs(admin)
          .post(`/jobs/${job.id}/reschedule`)
          .send({ start: buildJuneTimes(8).startAt }),
        import: importFile(admin, 'equipment', ['Reference,Name', 'HOI-002,New hoist', 'LAD-014,New ladder']),
      };
      const requests = actions.map((action) => requestsByAction[action]);
      expect(await raceRequests('equipment', ladder.id, requests)).toEqual([200, 200]);
    },
  );
});
