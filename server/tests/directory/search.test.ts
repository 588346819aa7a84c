import { beforeEach, describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.ts';
import { createLegalEntity, createProperty } from '../factories/directory.ts';
import { createEmployee } from '../factories/employees.ts';
import { requestAs, setUpTestServer, testServer, updateRow } from '../support/test-server.ts';

setUpTestServer();

let employee;
beforeEach(async () => {
  employee = await createEmployee();
});

async function searchNames(query, path = '/clients') {
  const { body } = await requestAs(employee).get(path).query(query).expect(200);
  return body.items.map((item) => item.name ?? item.label);
}

async function readAllPages(q) {
  const names = [];
  let cursor;
  do {
    const { body } = await requestAs(employee).get('/clients').query({ q, cursor, limit: 1 }).expect(200);
    names.push(...body.items.map(({ name }) => name));
    cursor = body.nextCursor;
  } while (cursor);
  return names;
}

describe.each([
  ['/clients', createClient, 'name'],
  ['/properties', createProperty, 'label'],
  ['/legal-entities', createLegalEntity, 'name'],
])('GET %s', (path, createRecord, nameField) => {
  it.each(['echelle', 'VENISSIEUX', 'harbour', 'fils échelle', '0639980012', 'echlele'])('matches q=%s', async (q) => {
    const values = { city: 'Vénissieux', address: '110 Harbour Way', phone: '+33 6 39 98 00 12' };
    await createRecord(employee, { ...values, [nameField]: 'Échelle & Fils' });
    await createRecord(employee, { [nameField]: 'Other', phone: '+33 6 39 98 00 13' });
    expect(await searchNames({ q }, path)).toEqual(['Échelle & Fils']);
  });

  it.each([
    [{}, ['Current']],
    [{ archived: true }, ['Former']],
  ])('for %j lists %j', async (query, expectedNames) => {
    await createRecord(employee, { [nameField]: 'Current' });
    await createRecord(employee, { [nameField]: 'Former', archived: true });
    expect(await searchNames(query, path)).toEqual(expectedNames);
  });
});

describe('phone search', () => {
  it.each([
    ['+33 6 39 98 00 12', '06 39 98'],
    ['+33 6 39 98 00 12', '33639980012'],
    ['+33 6 39 98 00 12', '00 12'],
    ['+33 (0)6 39 98 00 12', '06.39.98.00.12'],
    ['06 39 98 00 12', '+33639980012'],
    ['06 39 98 00 12', '0033 6 39 98 00 12'],
    ['+353 87 123 4567', '087 123 4567'],
    ['(202) 555-0143', '+1 202 555 0143'],
  ])('finds %s for q=%s', async (phone, q) => {
    await createClient(employee, { name: 'Garnier', phone });
    expect(await searchNames({ q })).toEqual(['Garnier']);
  });

  it('omits a number that has only the same last digits', async () => {
    await createClient(employee, { phone: '+33 7 39 98 00 12' });
    expect(await searchNames({ q: '0639980012' })).toEqual([]);
  });

  it('matches a registration number written without its spaces', async () => {
    await createLegalEntity(employee, { registrationNumber: '900 100 200' });
    expect(await searchNames({ q: '900100200' }, '/legal-entities')).toHaveLength(1);
  });
});

describe('typo tolerance', () => {
  it.each(['granier', 'garnir', 'garnnier', 'barnier', 'helene garnoer', 'lyno', 'garnei'])(
    'corrects q=%s',
    async (q) => {
      await createClient(employee, { name: 'Hélène Garnier', city: 'Lyon' });
      await createClient(employee, { name: 'Thomas Nguyen' });
      expect(await searchNames({ q })).toEqual(['Hélène Garnier']);
    },
  );

  it('omits near matches when an exact match exists', async () => {
    await createClient(employee, { name: 'Morel' });
    await createClient(employee, { name: 'Borel' });
    expect(await searchNames({ q: 'morel' })).toEqual(['Morel']);
  });

  it('corrects towards the new name of a renamed record', async () => {
    const { id } = await createClient(employee);
    await updateRow('clients', id, { name: 'Chevalier' });
    expect(await searchNames({ q: 'chevaleir' })).toEqual(['Chevalier']);
  });
});

describe('order and pagination', () => {
  it.each([
    ['martin', ['Martin Blanc', 'Martine Roux', 'Anne Martin', 'Émile Martin', 'Zoé Martin']],
    ['matrin', ['Anne Martin', 'Émile Martin', 'Martin Blanc', 'Martine Roux', 'Zoé Martin']],
  ])('pages through q=%s as %j', async (q, expectedNames) => {
    for (const name of expectedNames.toReversed()) await createClient(employee, { name });
    expect(await readAllPages(q)).toEqual(expectedNames);
  });

  it('finds a match that follows the rows of the ordered scan', async () => {
    const otherClient = { name: 'Anne Blanc', type: 'person', address: '1 Quay', createdById: employee.id };
    await testServer.context.database.insertInto('clients').values(Array(2000).fill(otherClient)).execute();
    await createClient(employee, { name: 'Zoé Martin' });
    expect(await searchNames({ q: 'martin' })).toEqual(['Zoé Martin']);
  });

  it('filters properties by clientId', async () => {
    const client = await createClient(employee);
    await createProperty(employee, { label: 'Owned', clientId: client.id });
    await createProperty(employee, { label: 'Other' });
    expect(await searchNames({ clientId: client.id }, '/properties')).toEqual(['Owned']);
  });

  it('filters clients by legalEntityId', async () => {
    const legalEntity = await createLegalEntity(employee);
    await createClient(employee, { name: 'Linked', legalEntityId: legalEntity.id });
    await createClient(employee, { name: 'Other' });
    expect(await searchNames({ legalEntityId: legalEntity.id })).toEqual(['Linked']);
  });

  it.each(['\\', '％', '-', '+', '"{a,b}"', '𝒜𝒜𝒜𝒜'])('treats q=%s as text', async (q) => {
    await createClient(employee);
    expect(await searchNames({ q })).toEqual([]);
  });
});
