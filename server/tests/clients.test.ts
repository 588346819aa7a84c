import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient } from './factories/clients.ts';
import { createEmployee } from './factories/employees.ts';
import { requestAs, setUpTestServer } from './support/test-server.ts';

setUpTestServer();

const CLIENT_INPUT = { name: 'Hélène Garnier', type: 'person', address: '4 Mill Lane' };

describe('GET /clients', () => {
  it.each([
    ['echelle', ['Échelle & Fils']],
    ['%', ['100% Toiture']],
    ['_', []],
  ])('for q=%s returns %j', async (q, expectedNames) => {
    const employee = await createEmployee();
    await createClient(employee, { name: 'Échelle & Fils' });
    await createClient(employee, { name: '100% Toiture' });
    const { body } = await requestAs(employee).get('/clients').query({ q });
    expect(body.items.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('continues from nextCursor', async () => {
    const employee = await createEmployee();
    for (const name of ['Blanc', 'Aubert', 'Colin']) await createClient(employee, { name });
    const { body: firstPage } = await requestAs(employee).get('/clients?limit=2');
    const { body } = await requestAs(employee).get('/clients').query({ cursor: firstPage.nextCursor });
    expect(body).toMatchObject({ items: [{ name: 'Colin' }], nextCursor: null });
  });

  it('returns 422 for a malformed cursor', async () => {
    expect((await requestAs(await createEmployee()).get('/clients?cursor=x')).status).toBe(422);
  });
});

describe('POST /clients', () => {
  it('returns 200 and the stored client for a replay of id', async () => {
    const admin = await createEmployee({ role: 'admin' });
    const input = { ...CLIENT_INPUT, id: randomUUID() };
    await requestAs(admin).post('/clients').send(input).expect(201);
    const response = await requestAs(admin)
      .post('/clients')
      .send({ ...input, name: 'Other' });
    expect(response).toMatchObject({ status: 200, body: input });
  });

  it('returns 409 for the id of another author', async () => {
    const { id } = await createClient(await createEmployee());
    const response = await requestAs(await createEmployee({ role: 'admin' }))
      .post('/clients')
      .send({ ...CLIENT_INPUT, id });
    expect(response.status).toBe(409);
  });

  it('names each invalid field', async () => {
    const admin = await createEmployee({ role: 'admin' });
    const { body } = await requestAs(admin)
      .post('/clients')
      .send({ ...CLIENT_INPUT, name: ' ', address: 'a\0' });
    expect(Object.keys(body.fieldErrors)).toEqual(['name', 'address']);
  });
});

describe('PATCH /clients/{id}', () => {
  it('keeps the fields that the request omits', async () => {
    const admin = await createEmployee({ role: 'admin' });
    const { id } = await createClient(admin, { city: 'Lyon' });
    const { body } = await requestAs(admin).patch(`/clients/${id}`).send({ name: 'Orchard Homes' });
    expect(body).toMatchObject({ name: 'Orchard Homes', city: 'Lyon' });
  });
});
