import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createEquipment, createIncident, createReservation } from '../factories/equipment.ts';
import { uploadPhoto } from '../factories/media.ts';
import { requestAs, setNow, setUpTestServer } from '../support/test-server.ts';
import { createTeamWithEquipment, fetchEquipment, PERIODS } from './support.ts';

setUpTestServer();

const EQUIPMENT_INPUT = { name: 'Roof ladder', reference: 'LAD-014', category: 'Access' };

describe('equipment status', () => {
  it.each([
    ['in_service', 'approved', 'future', 'available'],
    ['in_service', 'approved', 'starting', 'reserved'],
    ['in_service', 'approved', 'ending', 'reserved'],
    ['in_service', 'approved', 'past', 'reserved'],
    ['in_service', 'pending', 'starting', 'available'],
    ['in_service', 'returned', 'starting', 'available'],
    ['in_maintenance', 'approved', 'starting', 'in_maintenance'],
    ['out_of_service', 'approved', 'starting', 'out_of_service'],
  ])('for condition %s and a reservation that is %s and %s is %s', async (condition, status, period, expected) => {
    const { requester, equipment } = await createTeamWithEquipment({ condition });
    await createReservation(requester, equipment, { status, ...PERIODS[period] });
    expect((await fetchEquipment(requester, equipment)).status).toBe(expected);
  });

  it('becomes reserved at midnight in the company time zone', async () => {
    const { requester, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment, { status: 'approved', ...PERIODS.future });
    setNow('2027-06-02T22:00:00Z');
    expect(await fetchEquipment(requester, equipment)).toMatchObject({
      status: 'reserved',
      reservedUntil: '2027-06-05',
    });
  });
});

describe('GET /equipment', () => {
  it.each([
    [{}, ['Échelle', 'Tile hoist']],
    [{ q: 'echelle' }, ['Échelle']],
    [{ q: 'hoi-002' }, ['Tile hoist']],
    [{ category: 'access' }, ['Échelle']],
    [{ status: 'out_of_service' }, ['Tile hoist']],
    [{ archived: true }, ['Winch']],
  ])('for %j returns %j', async (filter, expectedNames) => {
    const { requester } = await createTeamWithEquipment({ condition: 'out_of_service' });
    await createEquipment(requester, { name: 'Échelle', category: 'Access' });
    await createEquipment(requester, { name: 'Winch', archived: true });
    const { body } = await requestAs(requester).get('/equipment').query(filter);
    expect(body.items.map(({ name }) => name)).toEqual(expectedNames);
  });

  it.each([
    ['available', 'Booked later'],
    ['reserved', 'In use'],
    ['in_maintenance', 'In repair'],
  ])('for status=%s returns only "%s"', async (status, expectedName) => {
    const requester = await createEmployee();
    for (const [values, period] of [
      [{ name: 'Booked later' }, PERIODS.future],
      [{ name: 'In use' }, PERIODS.starting],
      [{ name: 'In repair', condition: 'in_maintenance' }, PERIODS.starting],
    ]) {
      await createReservation(requester, await createEquipment(requester, values), { status: 'approved', ...period });
    }
    const { body } = await requestAs(requester).get('/equipment').query({ status });
    expect(body.items).toMatchObject([{ name: expectedName, status }]);
  });

  it('continues from nextCursor', async () => {
    const { requester } = await createTeamWithEquipment();
    await createEquipment(requester, { name: 'Ladder' });
    const { body: firstPage } = await requestAs(requester).get('/equipment?limit=1');
    const { body } = await requestAs(requester).get('/equipment').query({ cursor: firstPage.nextCursor });
    expect(body).toMatchObject({ items: [{ name: 'Tile hoist' }], nextCursor: null });
  });

  it('counts only the open incidents', async () => {
    const { requester, equipment } = await createTeamWithEquipment();
    await createIncident(requester, equipment);
    await createIncident(requester, equipment, { resolved: true });
    expect((await requestAs(requester).get('/equipment')).body.items).toMatchObject([{ openIncidentCount: 1 }]);
  });
});

describe('GET /equipment/{id}', () => {
  it.each([
    ['field', 'North', false],
    ['manager', 'South', false],
    ['manager', 'North', true],
    ['admin', 'Office', true],
  ])('shows a %s of team %s the booked dates, with the requester: %s', async (role, team, isRequesterShown) => {
    const { requester, equipment } = await createTeamWithEquipment();
    const { id } = await createReservation(requester, equipment, { status: 'approved' });
    const { bookings } = await fetchEquipment(await createEmployee({ role, team }), equipment);
    expect(bookings).toEqual([
      {
        from: '2027-06-08',
        to: '2027-06-10',
        reservationId: isRequesterShown ? id : null,
        requester: isRequesterShown ? { id: requester.id, name: requester.name, photoUrl: null } : null,
      },
    ]);
  });

  it.each([
    ['field', {}, ['report_incident', 'reserve']],
    ['field', { condition: 'out_of_service' }, ['report_incident']],
    ['field', { archived: true }, []],
    ['manager', { condition: 'out_of_service' }, ['report_incident', 'start_maintenance', 'record_maintenance']],
    ['admin', { condition: 'in_maintenance' }, ['report_incident', 'record_maintenance', 'edit', 'archive']],
    ['admin', { archived: true }, ['restore']],
  ])('allows a %s, on %j, %j', async (role, values, expectedActions) => {
    const { equipment } = await createTeamWithEquipment(values);
    expect((await fetchEquipment(await createEmployee({ role }), equipment)).allowedActions).toEqual(expectedActions);
  });

  it('returns 404 for an unknown id', async () => {
    expect((await requestAs(await createEmployee()).get(`/equipment/${randomUUID()}`)).status).toBe(404);
  });
});

describe('catalog administration', () => {
  it.each([
    ['post', ''],
    ['patch', '/{id}'],
    ['post', '/{id}/archive'],
    ['post', '/{id}/restore'],
  ])('returns 403 to a manager for %s /equipment%s', async (method, path) => {
    const { manager, equipment } = await createTeamWithEquipment();
    const agent = requestAs(manager);
    const response = await agent[method](`/equipment${path.replace('{id}', equipment.id)}`).send(EQUIPMENT_INPUT);
    expect(response.status).toBe(403);
  });

  it('creates an available item whose photo all staff can read', async () => {
    const admin = await createEmployee({ role: 'admin' });
    const photo = await uploadPhoto(admin);
    const { body } = await requestAs(admin)
      .post('/equipment')
      .send({ ...EQUIPMENT_INPUT, photoId: photo.id });
    expect(body.status).toBe('available');
    expect((await requestAs(await createEmployee()).get(body.photoUrl)).status).toBe(200);
  });

  it('returns 409 when creating a reference that differs only by case', async () => {
    const admin = await createEmployee({ role: 'admin' });
    await createEquipment(admin, { reference: 'lad-014' });
    const response = await requestAs(admin).post('/equipment').send(EQUIPMENT_INPUT);
    expect(response).toMatchObject({ status: 409, body: { fieldErrors: { reference: expect.any(String) } } });
  });

  it("returns 409 when editing to another item's reference", async () => {
    const admin = await createEmployee({ role: 'admin' });
    await createEquipment(admin, { reference: 'LAD-014' });
    const { id } = await createEquipment(admin);
    expect((await requestAs(admin).patch(`/equipment/${id}`).send({ reference: ' Lad-014' })).status).toBe(409);
  });

  it('removes the photo when photoId is null', async () => {
    const admin = await createEmployee({ role: 'admin' });
    const { id } = await createEquipment(admin, { photoId: (await uploadPhoto(admin)).id });
    expect((await requestAs(admin).patch(`/equipment/${id}`).send({ photoId: null })).body.photoUrl).toBeNull();
  });

  it.each([
    ['archive', false, true],
    ['restore', true, false],
  ])('%s changes archived from %s to %s', async (action, archived, expected) => {
    const admin = await createEmployee({ role: 'admin' });
    const { id } = await createEquipment(admin, { archived });
    expect((await requestAs(admin).post(`/equipment/${id}/${action}`)).body.archived).toBe(expected);
  });

  it('returns 409 when archiving an item with an approved reservation', async () => {
    const admin = await createEmployee({ role: 'admin' });
    const equipment = await createEquipment(admin);
    await createReservation(admin, equipment, { status: 'approved' });
    expect((await requestAs(admin).post(`/equipment/${equipment.id}/archive`)).status).toBe(409);
  });
});
