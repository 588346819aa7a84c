import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createReservation } from '../factories/equipment.ts';
import { requestAs, setUpTestServer } from '../support/test-server.ts';
import {
  createTeamWithEquipment,
  fetchEquipment,
  listNotifications,
  PERIODS,
  readReservation,
  sendAction,
} from './support.ts';

setUpTestServer();

const RESULTING_STATUSES = { approve: 'approved', reject: 'rejected', cancel: 'cancelled', return: 'returned' };

/** By status, period and caller. Every combination that is not listed is refused. */
const ALLOWED_ACTIONS = {
  'pending future requester': ['cancel'],
  'pending starting requester': ['cancel'],
  'pending past requester': ['cancel'],
  'pending future manager': ['approve', 'reject', 'cancel'],
  'pending starting manager': ['approve', 'reject'],
  'pending past manager': ['reject'],
  'approved future requester': ['cancel'],
  'approved starting requester': ['return'],
  'approved past requester': ['return'],
  'approved future manager': ['cancel'],
  'approved starting manager': ['return'],
  'approved past manager': ['return'],
};

const STATES = ['pending', 'approved', 'rejected', 'cancelled', 'returned'].flatMap((status) =>
  ['future', 'starting', 'past'].flatMap((period) =>
    ['requester', 'manager'].map((caller) => [status, period, caller]),
  ),
);

describe.each(STATES)('a %s reservation that is %s, for the %s,', (status, period, caller) => {
  const allowedActions = ALLOWED_ACTIONS[`${status} ${period} ${caller}`] ?? [];
  const refusedActions = Object.keys(RESULTING_STATUSES).filter((action) => !allowedActions.includes(action));

  async function createState() {
    const team = await createTeamWithEquipment();
    const reservation = await createReservation(team.requester, team.equipment, { status, ...PERIODS[period] });
    return { employee: team[caller], reservation };
  }

  it.each(allowedActions)('allows %s', async (action) => {
    const { employee, reservation } = await createState();
    const response = await sendAction(employee, reservation, action);
    expect(response).toMatchObject({ status: 200, body: { status: RESULTING_STATUSES[action] } });
  });

  it.each(refusedActions)('refuses %s', async (action) => {
    const { employee, reservation } = await createState();
    const isRoleTooLow = caller === 'requester' && ['approve', 'reject'].includes(action);
    expect((await sendAction(employee, reservation, action)).status).toBe(isRoleTooLow ? 403 : 409);
    expect(await readReservation(reservation)).toEqual(reservation);
  });

  it('lists the same transitions in allowedActions', async () => {
    const { employee, reservation } = await createState();
    const { body } = await requestAs(employee).get(`/reservations/${reservation.id}`);
    expect(body.allowedActions.filter((action) => action !== 'edit')).toEqual(allowedActions);
  });
});

describe('reviewers', () => {
  it.each(Object.keys(RESULTING_STATUSES))('returns 404 for %s by a manager of another team', async (action) => {
    const { requester, equipment } = await createTeamWithEquipment();
    const otherManager = await createEmployee({ role: 'manager', team: 'South' });
    expect((await sendAction(otherManager, await createReservation(requester, equipment), action)).status).toBe(404);
  });

  it.each(['approve', 'reject'])("returns 403 for %s of one's own request when an admin exists", async (action) => {
    const { manager, equipment } = await createTeamWithEquipment();
    await createEmployee({ role: 'admin', team: 'Office' });
    expect((await sendAction(manager, await createReservation(manager, equipment), action)).status).toBe(403);
  });

  it('lets the only reviewer approve their own request', async () => {
    const { manager, equipment } = await createTeamWithEquipment();
    expect((await sendAction(manager, await createReservation(manager, equipment), 'approve')).status).toBe(200);
  });

  it.each([
    ['reject', 'manager', 422],
    ['cancel', 'manager', 422],
    ['cancel', 'requester', 200],
  ])('for %s by the %s without a reason returns %i', async (action, caller, expectedStatus) => {
    const team = await createTeamWithEquipment();
    const reservation = await createReservation(team.requester, team.equipment);
    expect((await sendAction(team[caller], reservation, action, {})).status).toBe(expectedStatus);
  });

  it.each([
    ['approve', 'Reservation approved', 'Tile hoist (HOI-002), 8–10 June.'],
    ['reject', 'Reservation rejected', 'Tile hoist (HOI-002), 8–10 June. Needed elsewhere'],
    ['cancel', 'Reservation cancelled', 'Tile hoist (HOI-002), 8–10 June. Needed elsewhere'],
  ])('notifies the requester of %s', async (action, title, body) => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await sendAction(manager, await createReservation(requester, equipment), action);
    expect(await listNotifications(requester)).toMatchObject([{ category: 'decision', title, body }]);
  });
});

describe('availability at review', () => {
  const UNUSABLE_VALUES = [{ condition: 'in_maintenance' }, { condition: 'out_of_service' }, { archived: true }];

  it.each(UNUSABLE_VALUES)('returns 409 for approval of an item with %j', async (values) => {
    const { requester, manager, equipment } = await createTeamWithEquipment(values);
    expect((await sendAction(manager, await createReservation(requester, equipment), 'approve')).status).toBe(409);
  });

  it.each(UNUSABLE_VALUES)('allows rejection for an item with %j', async (values) => {
    const { requester, manager, equipment } = await createTeamWithEquipment(values);
    expect((await sendAction(manager, await createReservation(requester, equipment), 'reject')).status).toBe(200);
  });

  it.each([
    ['approve', 409],
    ['reject', 200],
  ])('for %s of a request that overlaps an approved one returns %i', async (action, expectedStatus) => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createReservation(manager, equipment, { status: 'approved', fromDate: '2027-06-10', toDate: '2027-06-12' });
    const reservation = await createReservation(requester, equipment);
    expect((await sendAction(manager, reservation, action)).status).toBe(expectedStatus);
  });
});

describe('return', () => {
  it.each([
    ['in_service', 'available'],
    ['out_of_service', 'out_of_service'],
  ])('frees the remaining days and leaves an item that is %s as %s', async (condition, status) => {
    const { requester, equipment } = await createTeamWithEquipment({ condition });
    const reservation = await createReservation(requester, equipment, { status: 'approved', ...PERIODS.starting });
    await sendAction(requester, reservation, 'return');
    expect(await fetchEquipment(requester, equipment)).toMatchObject({ status, bookings: [] });
  });
});
