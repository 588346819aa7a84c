import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createClient } from '../factories/clients.ts';
import { createLegalEntity, createProperty } from '../factories/directory.ts';
import { createEmployee } from '../factories/employees.ts';
import { listRows, requestAs, runEnqueuedTasks, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const COORDINATES = { lat: 45.76, lng: 4.83 };

let admin;
beforeEach(async () => {
  admin = await createEmployee({ role: 'admin' });
});

describe.each([
  ['/clients', createClient, { name: 'Roux', type: 'person', address: '1 Quay Street' }],
  ['/properties', createProperty, { label: 'Hall', address: '1 Quay Street', hazards: 'Skylights' }],
  ['/legal-entities', createLegalEntity, { name: 'Roux SCI', registrationNumber: '007', address: '1 Quay Street' }],
])('%s', (path, createRecord, input) => {
  it('creates a record that all staff can read', async () => {
    const { body } = await requestAs(admin).post(path).send(input).expect(201);
    expect((await requestAs(await createEmployee()).get(`${path}/${body.id}`)).body).toMatchObject(input);
  });

  it('clears the phone with an empty string', async () => {
    const { id } = await createRecord(admin, { phone: '0465711001' });
    expect((await requestAs(admin).patch(`${path}/${id}`).send({ phone: '' })).body.phone).toBeNull();
  });

  it.each([
    ['archive', true],
    ['restore', false],
  ])('on %s sets archived to %s', async (action, archived) => {
    const { id } = await createRecord(admin, { archived: !archived });
    expect((await requestAs(admin).post(`${path}/${id}/${action}`)).body).toMatchObject({ archived });
  });

  it.each([
    ['post', ''],
    ['patch', '/:id'],
    ['post', '/:id/archive'],
  ])('returns 403 to a manager for %s %s', async (method, suffix) => {
    const { id } = await createRecord(admin);
    const request = requestAs(await createEmployee({ role: 'manager' }));
    await request[method](path + suffix.replace(':id', id))
      .send(input)
      .expect(403);
  });

  it('returns 404 when archiving an unknown id', async () => {
    await requestAs(admin).post(`${path}/${admin.id}/archive`).expect(404);
  });
});

describe('fullAddress', () => {
  it.each([
    ['4 Mill Lane', 'Lyon', '4 Mill Lane, Lyon'],
    ['4 Mill Lane, LYON', 'Lyon', '4 Mill Lane, LYON'],
    ['4 Mill Lane 69003 Lyon', 'Lyon', '4 Mill Lane 69003 Lyon'],
    ['4 rue de Vienne', 'Vienne', '4 rue de Vienne, Vienne'],
    ['4 Mill Lane', '', '4 Mill Lane'],
  ])('for "%s" in "%s" is "%s"', async (address, city, fullAddress) => {
    expect(await createClient(admin, { address, city })).toMatchObject({ fullAddress });
  });
});

describe('a legal entity', () => {
  it('gets a 409 for a registrationNumber that differs only in spacing', async () => {
    await createLegalEntity(admin, { registrationNumber: '900 100 200' });
    const { id } = await createLegalEntity(admin);
    await requestAs(admin).patch(`/legal-entities/${id}`).send({ registrationNumber: '900100200' }).expect(409);
  });
});

describe('a property', () => {
  it('cannot be linked to an archived client', async () => {
    const client = await createClient(admin, { archived: true });
    const { id } = await createProperty(admin);
    await requestAs(admin).patch(`/properties/${id}`).send({ clientId: client.id }).expect(422);
  });

  it('keeps its link to a client that was archived later', async () => {
    const client = await createClient(admin, { archived: true });
    const { id } = await createProperty(admin, { clientId: client.id });
    await requestAs(admin).patch(`/properties/${id}`).send({ clientId: client.id }).expect(200);
  });

  it('is geocoded with its city', async () => {
    vi.spyOn(testServer.context.geocoder, 'findCoordinates').mockImplementation(async (address) =>
      address === '2 Church Square, Lyon' ? COORDINATES : null,
    );
    await requestAs(admin).post('/properties').send({ label: 'Hall', address: '2 Church Square', city: 'Lyon' });
    await runEnqueuedTasks();
    expect(await listRows('properties')).toMatchObject([COORDINATES]);
  });

  it.each([
    [{ address: '9 Vineyard Close' }, null],
    [{ label: 'Annex' }, COORDINATES.lat],
  ])('after the change %j has lat %s', async (changes, lat) => {
    const { id } = await createProperty(admin, COORDINATES);
    expect((await requestAs(admin).patch(`/properties/${id}`).send(changes)).body).toMatchObject({ lat });
  });

  it('gets a 422 for lat without lng', async () => {
    await requestAs(admin).post('/properties').send({ label: 'Hall', address: 'Square', lat: 45 }).expect(422);
  });
});

describe('PATCH /company', () => {
  it('stores workingDays sorted and without duplicates', async () => {
    const { body } = await requestAs(admin)
      .patch('/company')
      .send({ workingDays: [6, 1, 6] });
    expect(body.workingDays).toEqual([1, 6]);
  });

  it('geocodes a new address', async () => {
    vi.spyOn(testServer.context.geocoder, 'findCoordinates').mockResolvedValue(COORDINATES);
    await requestAs(admin).patch('/company').send({ address: '12 Depot Lane, Lyon' });
    await runEnqueuedTasks();
    expect((await requestAs(admin).get('/company')).body).toMatchObject(COORDINATES);
  });

  it.each([{ workdayEnd: '08:00' }, { workingDays: [] }, { workingDays: [8] }, { name: ' ' }])(
    'returns 422 for %j',
    async (changes) => {
      await requestAs(admin).patch('/company').send(changes).expect(422);
    },
  );

  it('returns 403 to a manager', async () => {
    await requestAs(await createEmployee({ role: 'manager' }))
      .patch('/company')
      .send({})
      .expect(403);
  });
});
