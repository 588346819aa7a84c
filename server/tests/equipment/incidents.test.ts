import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createEquipment, createIncident, createReservation } from '../factories/equipment.ts';
import { uploadPhoto } from '../factories/media.ts';
import { requestAs, setUpTestServer } from '../support/test-server.ts';
import { createTeamWithEquipment, fetchEquipment, listNotifications, PERIODS, reportIncident } from './support.ts';

setUpTestServer();

describe('POST /incidents', () => {
  it.each([
    ['low', 'in_service', 'available'],
    ['medium', 'in_service', 'available'],
    ['high', 'in_service', 'out_of_service'],
    ['high', 'in_maintenance', 'out_of_service'],
    ['low', 'out_of_service', 'out_of_service'],
  ])('of %s severity on an item that is %s leaves it %s', async (severity, condition, expectedStatus) => {
    const { requester, equipment } = await createTeamWithEquipment({ condition });
    await reportIncident(requester, equipment, { severity }).expect(201);
    expect((await fetchEquipment(requester, equipment)).status).toBe(expectedStatus);
  });

  it('alerts the managers of every team once, also after a replay', async () => {
    const { requester, equipment } = await createTeamWithEquipment();
    const otherManager = await createEmployee({ role: 'manager', team: 'South' });
    const id = randomUUID();
    await reportIncident(requester, equipment, { id }).expect(201);
    await reportIncident(requester, equipment, { id }).expect(200);
    expect(await listNotifications(otherManager)).toMatchObject([
      { category: 'safety', title: 'Tile hoist (HOI-002) is out of service', target: `/equipment/${equipment.id}` },
    ]);
  });

  it.each([
    ['approved', 'starting', 1],
    ['approved', 'future', 1],
    ['approved', 'past', 1],
    ['pending', 'future', 1],
    ['pending', 'past', 0],
    ['returned', 'starting', 0],
  ])('sends the holder of a %s reservation that is %s %i alerts', async (status, period, expectedCount) => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment, { status, ...PERIODS[period] });
    await reportIncident(manager, equipment);
    expect(await listNotifications(requester)).toHaveLength(expectedCount);
  });

  it('attaches the photos in order', async () => {
    const { requester, equipment } = await createTeamWithEquipment();
    const photoIds = [(await uploadPhoto(requester)).id, (await uploadPhoto(requester)).id];
    expect((await reportIncident(requester, equipment, { photoIds })).body.photoIds).toEqual(photoIds);
  });

  it("returns 422 for another employee's upload", async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const photoIds = [(await uploadPhoto(manager)).id];
    expect((await reportIncident(requester, equipment, { photoIds })).status).toBe(422);
  });

  it('names each invalid field', async () => {
    const { requester, equipment } = await createTeamWithEquipment();
    const { body } = await reportIncident(requester, equipment, { description: ' ', severity: 'fatal' });
    expect(Object.keys(body.fieldErrors)).toEqual(['description', 'severity']);
  });

  it('returns 409 for an archived item', async () => {
    const { requester, equipment } = await createTeamWithEquipment({ archived: true });
    expect((await reportIncident(requester, equipment)).status).toBe(409);
  });
});

describe('PATCH /incidents/{id}', () => {
  it.each([
    ['low', 'in_service', 'high'],
    ['high', 'out_of_service', 'low'],
  ])('from %s on an item that is %s to %s leaves it out of service', async (severity, condition, nextSeverity) => {
    const { requester, equipment } = await createTeamWithEquipment({ condition });
    const { id } = await createIncident(requester, equipment, { severity });
    const { body } = await requestAs(requester).patch(`/incidents/${id}`).send({ severity: nextSeverity });
    expect(body.equipment.condition).toBe('out_of_service');
  });

  it('returns 403 to anyone but the reporter', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    const { id } = await createIncident(requester, equipment);
    expect((await requestAs(manager).patch(`/incidents/${id}`).send({ severity: 'medium' })).status).toBe(403);
  });
});

describe('POST /incidents/{id}/resolve', () => {
  it('resolves the incident and keeps the item out of service', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment({ condition: 'out_of_service' });
    const { id } = await createIncident(requester, equipment, { severity: 'high' });
    const { body } = await requestAs(manager).post(`/incidents/${id}/resolve`);
    expect(body).toMatchObject({ resolved: true, equipment: { condition: 'out_of_service' } });
  });

  it.each([
    ['requester', false, 403],
    ['manager', true, 409],
  ])('by the %s when resolved is %s returns %i', async (caller, resolved, expectedStatus) => {
    const team = await createTeamWithEquipment();
    const { id } = await createIncident(team.requester, team.equipment, { resolved });
    expect((await requestAs(team[caller]).post(`/incidents/${id}/resolve`)).status).toBe(expectedStatus);
  });
});

describe('GET /incidents', () => {
  it('lists the open incidents of the items in the catalog', async () => {
    const { requester, equipment } = await createTeamWithEquipment();
    const { id } = await createIncident(requester, equipment);
    await createIncident(requester, equipment, { resolved: true });
    await createIncident(requester, await createEquipment(requester, { archived: true }));
    expect((await requestAs(requester).get('/incidents?resolved=false')).body.items).toMatchObject([{ id }]);
  });
});
