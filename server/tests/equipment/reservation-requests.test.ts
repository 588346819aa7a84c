import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countReservationsToReview } from '../../src/modules/reservations/queries.ts';
import { createEmployee } from '../factories/employees.ts';
import { createReservation } from '../factories/equipment.ts';
import { createJob } from '../factories/jobs.ts';
import { requestAs, setUpTestServer, testServer } from '../support/test-server.ts';
import { createTeamWithEquipment, listNotifications, PERIODS } from './support.ts';

setUpTestServer();

function requestReservation(employee, equipment, values = {}) {
  return requestAs(employee)
    .post('/reservations')
    .send({ equipmentId: equipment.id, from: '2027-06-08', to: '2027-06-10', ...values });
}

describe('POST /reservations', () => {
  it('creates a pending request with the title of its job', async () => {
    const { requester, equipment } = await createTeamWithEquipment();
    const job = await createJob(requester);
    const response = await requestReservation(requester, equipment, { jobId: job.id });
    expect(response).toMatchObject({ status: 201, body: { status: 'pending', jobTitle: job.title } });
  });

  it("notifies the team's manager once, also after a replay", async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const id = randomUUID();
    await requestReservation(requester, equipment, { id }).expect(201);
    await requestReservation(requester, equipment, { id }).expect(200);
    expect(await listNotifications(manager)).toMatchObject([
      { body: 'Sam Rivière asks for Tile hoist (HOI-002) on 8–10 June.', target: `/reservations/${id}` },
    ]);
  });

  it.each([
    ['2027-06-02', '2027-06-02', 201],
    ['2027-06-01', '2027-06-03', 422],
    ['2027-06-04', '2027-06-03', 422],
    ['2027-06-03', '2028-06-03', 422],
    ['2027-06-06', '2027-06-07', 201],
    ['2027-06-06', '2027-06-08', 409],
    ['2027-06-09', '2027-06-09', 409],
    ['2027-06-05', '2027-06-15', 409],
    ['2027-06-10', '2027-06-12', 409],
    ['2027-06-11', '2027-06-12', 201],
  ])('with 8–10 June approved, for %s to %s returns %i', async (from, to, expectedStatus) => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createReservation(manager, equipment, { status: 'approved' });
    expect((await requestReservation(requester, equipment, { from, to })).status).toBe(expectedStatus);
  });

  it.each(['pending', 'rejected', 'cancelled', 'returned'])('accepts the dates of a %s reservation', async (status) => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createReservation(manager, equipment, { status });
    expect((await requestReservation(requester, equipment)).status).toBe(201);
  });

  it.each(['starting', 'past'])('accepts other dates of an item whose approved reservation is %s', async (period) => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createReservation(manager, equipment, { status: 'approved', ...PERIODS[period] });
    expect((await requestReservation(requester, equipment)).status).toBe(201);
  });

  it.each([{ condition: 'in_maintenance' }, { condition: 'out_of_service' }, { archived: true }])(
    'returns 409 for an item with %j',
    async (values) => {
      const { requester, equipment } = await createTeamWithEquipment(values);
      const response = await requestReservation(requester, equipment);
      expect(response).toMatchObject({ status: 409, body: { code: 'equipment_unavailable' } });
    },
  );

  it('returns 422 for a cancelled job', async () => {
    const { requester, equipment } = await createTeamWithEquipment();
    const job = await createJob(requester, { status: 'cancelled' });
    expect((await requestReservation(requester, equipment, { jobId: job.id })).status).toBe(422);
  });
});

describe('PATCH /reservations/{id}', () => {
  it.each([
    ['requester', 'pending', { to: '2027-06-11' }, 200],
    ['requester', 'pending', {}, 200],
    ['requester', 'pending', { to: '2027-06-07' }, 422],
    ['requester', 'pending', { from: '2027-06-01' }, 422],
    ['requester', 'approved', { to: '2027-06-11' }, 409],
    ['manager', 'pending', { to: '2027-06-11' }, 403],
  ])('by the %s, when %s, with %j returns %i', async (caller, status, changes, expectedStatus) => {
    const team = await createTeamWithEquipment();
    const { id } = await createReservation(team.requester, team.equipment, { status });
    expect((await requestAs(team[caller]).patch(`/reservations/${id}`).send(changes)).status).toBe(expectedStatus);
  });
});

describe('GET /reservations', () => {
  it.each([
    ['field', 'North', 0],
    ['manager', 'South', 0],
    ['manager', 'north ', 1],
    ['admin', 'Office', 1],
  ])("shows a %s of team '%s' %i reservations of team North", async (role, team, expectedCount) => {
    const { requester, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment);
    const { body } = await requestAs(await createEmployee({ role, team })).get('/reservations');
    expect(body.items).toHaveLength(expectedCount);
  });

  it.each([
    [{ open: true }, ['pending', 'approved']],
    [{ open: false }, ['rejected']],
    [{ status: 'approved' }, ['approved']],
    [{ from: '2027-06-05', to: '2027-06-07' }, ['rejected']],
  ])('for %j returns %j', async (filter, expectedStatuses) => {
    const { requester, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment);
    await createReservation(requester, equipment, { status: 'rejected', ...PERIODS.future });
    await createReservation(requester, equipment, { status: 'approved', ...PERIODS.past });
    const { body } = await requestAs(requester).get('/reservations').query(filter);
    expect(body.items.map(({ status }) => status)).toEqual(expectedStatuses);
  });

  it.each([
    ['ending', false],
    ['past', true],
  ])('for an approved reservation that is %s sets isOverdue to %s', async (period, isOverdue) => {
    const { requester, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment, { status: 'approved', ...PERIODS[period] });
    expect((await requestAs(requester).get('/reservations')).body.items).toMatchObject([{ isOverdue }]);
  });

  it.each([
    ['past', true],
    ['ending', false],
  ])('for an item whose booking is %s returns isEquipmentOverdue=%s', async (period, isEquipmentOverdue) => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createReservation(manager, equipment, { status: 'approved', ...PERIODS[period] });
    await createReservation(requester, equipment);
    expect((await requestAs(requester).get('/reservations')).body.items).toMatchObject([{ isEquipmentOverdue }]);
  });

  it("pages through a team's reservations by descending start date", async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const expectedDates = ['2027-06-10', '2027-06-09', '2027-06-08', '2027-06-07'];
    for (const [index, employee] of [requester, manager, requester, requester].entries()) {
      await createReservation(employee, equipment, { fromDate: expectedDates[index] });
    }
    const { body: firstPage } = await requestAs(manager).get('/reservations?limit=2');
    const { body: lastPage } = await requestAs(manager)
      .get('/reservations')
      .query({ limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...lastPage.items].map(({ from }) => from)).toEqual(expectedDates);
  });

  it('counts a competing request of another team without listing it', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment);
    await createReservation(await createEmployee({ team: 'South' }), equipment, { fromDate: '2027-06-10' });
    const { body } = await requestAs(manager).get('/reservations?reviewable=true');
    expect(body.items).toMatchObject([{ requesterId: requester.id, competingRequestCount: 1 }]);
  });

  it('says why a request that lost its dates cannot be approved', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment);
    await createReservation(manager, equipment, { status: 'approved' });
    const { body } = await requestAs(manager).get('/reservations?reviewable=true');
    expect(body.items).toMatchObject([
      {
        approvalBlockedReason: 'Tile hoist (HOI-002) is already booked on 8–10 June.',
        allowedActions: ['reject', 'cancel'],
      },
    ]);
  });
});

describe('countReservationsToReview', () => {
  it.each([
    ['manager', 1],
    ['requester', 0],
  ])("for the %s is %i, without the caller's own request", async (caller, expectedCount) => {
    const team = await createTeamWithEquipment();
    await createEmployee({ role: 'admin' });
    await createReservation(team.requester, team.equipment);
    await createReservation(team.manager, team.equipment);
    expect(await countReservationsToReview({ ...testServer.context, actor: team[caller] })).toBe(expectedCount);
  });
});
