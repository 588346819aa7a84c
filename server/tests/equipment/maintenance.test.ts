import { describe, expect, it } from 'vitest';
import { createEquipment, createIncident, createReservation } from '../factories/equipment.ts';
import { requestAs, setUpTestServer, updateRow } from '../support/test-server.ts';
import { createTeamWithEquipment, fetchEquipment, listNotifications } from './support.ts';

setUpTestServer();

function addRecord(employee, equipment, values = {}) {
  return requestAs(employee)
    .post('/maintenance-records')
    .send({ equipmentId: equipment.id, date: '2027-06-02', description: 'Cable replaced.', ...values });
}

describe('POST /equipment/{id}/start-maintenance', () => {
  it.each(['in_service', 'out_of_service'])('puts an item that is %s in maintenance', async (condition) => {
    const { manager, equipment } = await createTeamWithEquipment({ condition });
    const { body } = await requestAs(manager).post(`/equipment/${equipment.id}/start-maintenance`);
    expect(body.status).toBe('in_maintenance');
  });

  it.each([
    ['requester', {}, 403],
    ['manager', { condition: 'in_maintenance' }, 409],
    ['manager', { archived: true }, 409],
  ])('by the %s on %j returns %i', async (caller, values, expectedStatus) => {
    const team = await createTeamWithEquipment(values);
    const response = await requestAs(team[caller]).post(`/equipment/${team.equipment.id}/start-maintenance`);
    expect(response.status).toBe(expectedStatus);
  });

  it('notifies the holders of reservations', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment, { status: 'approved' });
    await requestAs(manager).post(`/equipment/${equipment.id}/start-maintenance`);
    expect(await listNotifications(requester)).toMatchObject([{ title: 'Equipment in maintenance' }]);
  });
});

describe('POST /maintenance-records', () => {
  it.each(['in_maintenance', 'out_of_service'])('returns an item that is %s to available', async (condition) => {
    const { requester, manager, equipment } = await createTeamWithEquipment({ condition });
    await createIncident(requester, equipment, { severity: 'high' });
    await addRecord(manager, equipment).expect(201);
    expect(await fetchEquipment(manager, equipment)).toMatchObject({ status: 'available', openIncidentCount: 0 });
  });

  it.each([
    ['medium', 'available'],
    ['high', 'out_of_service'],
  ])('that leaves a %s incident open makes the item %s', async (severity, expectedStatus) => {
    const { requester, manager, equipment } = await createTeamWithEquipment({ condition: 'in_maintenance' });
    await createIncident(requester, equipment, { severity });
    await addRecord(manager, equipment, { resolvedIncidentIds: [] });
    expect((await fetchEquipment(manager, equipment)).status).toBe(expectedStatus);
  });

  it('resolves by default the incidents reported up to the end of its date in the company time zone', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const { id } = await createIncident(requester, equipment, { createdAt: '2027-06-01T21:59:59Z' });
    await createIncident(requester, equipment, { createdAt: '2027-06-01T22:00:00Z' });
    expect((await addRecord(manager, equipment, { date: '2027-06-01' })).body.resolvedIncidentIds).toEqual([id]);
  });

  it("returns 422 for another item's incident", async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const { id } = await createIncident(requester, await createEquipment(manager));
    expect((await addRecord(manager, equipment, { resolvedIncidentIds: [id] })).status).toBe(422);
  });

  it.each([
    ['manager', { date: '2027-06-03' }, 422],
    ['manager', { nextDue: '2027-06-02' }, 422],
    ['manager', { nextDue: '2027-06-03' }, 201],
    ['requester', {}, 403],
  ])('by the %s with %j returns %i', async (caller, values, expectedStatus) => {
    const team = await createTeamWithEquipment();
    expect((await addRecord(team[caller], team.equipment, values)).status).toBe(expectedStatus);
  });

  it("defaults doneBy to the caller's name", async () => {
    const { manager, equipment } = await createTeamWithEquipment();
    expect((await addRecord(manager, equipment)).body.doneBy).toBe('Marc Lefèvre');
  });

  it.each([
    ['2027-05-31', '2027-12-01'],
    ['2027-06-01', '2028-01-01'],
  ])('dated %s, added after one of 1 June, leaves nextDue at %s', async (date, expectedNextDue) => {
    const { manager, equipment } = await createTeamWithEquipment();
    await addRecord(manager, equipment, { date: '2027-06-01', nextDue: '2027-12-01' });
    await addRecord(manager, equipment, { date, nextDue: '2028-01-01' });
    expect((await fetchEquipment(manager, equipment)).nextDue).toBe(expectedNextDue);
  });
});

describe('PATCH /maintenance-records/{id}', () => {
  it('does not return to service an item that went out of service after the record', async () => {
    const { manager, equipment } = await createTeamWithEquipment();
    const { body: record } = await addRecord(manager, equipment);
    await updateRow('equipment', equipment.id, { condition: 'out_of_service' });
    await requestAs(manager)
      .patch(`/maintenance-records/${record.id}`)
      .send({ doneBy: 'Depot', resolvedIncidentIds: [] })
      .expect(200);
    expect((await fetchEquipment(manager, equipment)).status).toBe('out_of_service');
  });

  it('takes the item out of service when it reopens a high-severity incident', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createIncident(requester, equipment, { severity: 'high' });
    const { body: record } = await addRecord(manager, equipment);
    await requestAs(manager).patch(`/maintenance-records/${record.id}`).send({ resolvedIncidentIds: [] });
    expect((await fetchEquipment(manager, equipment)).status).toBe('out_of_service');
  });
});

describe('GET /maintenance-records', () => {
  it('continues from nextCursor within one date, latest first', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    for (const description of ['First', 'Second']) await addRecord(manager, equipment, { description });
    const { body: firstPage } = await requestAs(requester).get('/maintenance-records?limit=1');
    const { body } = await requestAs(requester).get('/maintenance-records').query({ cursor: firstPage.nextCursor });
    expect(body).toMatchObject({ items: [{ description: 'First' }], nextCursor: null });
  });
});

describe('GET /maintenance-summary', () => {
  it.each([
    [{ nextDue: '2027-05-01' }, 1, 1],
    [{ nextDue: '2027-06-16' }, 1, 1],
    [{ nextDue: '2027-06-17' }, 0, 1],
    [{ nextDue: '2027-05-01', archived: true }, 0, 0],
  ])(
    'for an item with %j counts %i due and %i open incidents',
    async (values, dueEquipmentCount, openIncidentCount) => {
      const { manager, equipment } = await createTeamWithEquipment(values);
      await createIncident(manager, equipment);
      expect((await requestAs(manager).get('/maintenance-summary')).body).toEqual({
        dueEquipmentCount,
        openIncidentCount,
      });
    },
  );
});
