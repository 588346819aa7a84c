import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createClient } from '../factories/clients.ts';
import { createLegalEntity, createProperty } from '../factories/directory.ts';
import { createEmployee } from '../factories/employees.ts';
import { importFile, previewImport } from '../factories/imports.ts';
import { listRows, runEnqueuedTasks, setUpTestServer, testServer, updateRow } from '../support/test-server.ts';

setUpTestServer();

const CLIENT_LINES = ['Name,Type,Address', 'Roux,person,1 Quay Street'];

let admin;
beforeEach(async () => {
  admin = await createEmployee({ role: 'admin', email: 'anne@ridgecap.example' });
});

describe.each([
  ['employees', 'Name,E-mail,Role,Team', 'Marc,marc@ridgecap.example,Manager,North', 'Marc L,MARC@ridgecap.example,,'],
  ['legal-entities', 'Name,Registration number,Address', 'Orchard,900 100,5 Square', 'Orchard SCI,900100,'],
  ['clients', 'Name,Type,Address,City', 'Hélène,person,"4, Mill Lane",', 'HELENE,,4  mill lane,Lyon'],
  ['properties', 'Label,Address,Roof type,Lat,Lng', 'Hall,2 Square,Slate,45.1,4.123456789', 'hall,2 square,Zinc,,'],
  ['equipment', 'Name,Reference,Category', 'Hoist,HOI-002,Lifting', 'Tile hoist,hoi-002,'],
])('POST /imports/%s', (collection, header, line, changedLine) => {
  it('changes nothing the second time', async () => {
    await importFile(admin, collection, [header, line]).expect(200);
    const { body } = await importFile(admin, collection, [header, line]);
    expect(body).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
  });

  it('updates the record whose key has another spelling', async () => {
    await importFile(admin, collection, [header, line]).expect(200);
    const { body } = await importFile(admin, collection, [header, changedLine]);
    expect(body).toMatchObject({ createdCount: 0, updatedCount: 1 });
  });

  it('reports two different rows with the same key', async () => {
    const { errors } = await previewImport(admin, collection, [header, line, changedLine]);
    expect(errors).toContainEqual(expect.objectContaining({ row: 3, message: expect.stringContaining('Row 2') }));
  });

  it('returns 403 to a manager', async () => {
    await importFile(await createEmployee({ role: 'manager' }), collection, [header, line]).expect(403);
  });
});

describe('an import', () => {
  it('saves nothing in a dry run', async () => {
    await previewImport(admin, 'clients', CLIENT_LINES);
    expect(await listRows('clients')).toEqual([]);
  });

  it('saves nothing when one row is invalid', async () => {
    await importFile(admin, 'clients', [...CLIENT_LINES, 'Blanc,person,']).expect(422);
    expect(await listRows('clients')).toEqual([]);
  });

  it('creates each record once when it runs twice concurrently', async () => {
    await Promise.all([1, 2].map(() => importFile(admin, 'clients', CLIENT_LINES).expect(200)));
    expect(await listRows('clients')).toHaveLength(1);
  });

  it('keeps the stored value for a missing column and for an empty cell', async () => {
    const { name, address } = await createClient(admin, { phone: '0465711001', email: 'office@orchard.example' });
    await importFile(admin, 'clients', ['Name,Address,Phone,City', `${name},${address},,Lyon`]);
    expect(await listRows('clients')).toMatchObject([
      { phone: '0465711001', email: 'office@orchard.example', city: 'Lyon' },
    ]);
  });

  it('previews each change with its previous value', async () => {
    const { name, address } = await createClient(admin, { city: 'Bron' });
    const { updated } = await previewImport(admin, 'clients', ['Name,Address,City', `${name},${address},Lyon`]);
    expect(updated).toMatchObject([{ row: 2, changes: [{ column: 'City', previousValue: 'Bron', value: 'Lyon' }] }]);
  });

  it('names every invalid and missing cell of a row', async () => {
    const { errors } = await previewImport(admin, 'clients', ['Name,Address,Tel,Mail', 'Roux,Quay,none,a\0b']);
    expect(errors.map(({ column }) => column)).toEqual(['Tel', 'Mail', 'Type']);
  });

  it.each([
    [{ archived: false }, 1],
    [{ archived: true }, 0],
  ])('with a second matching client that is %j has %i errors', async (values, errorCount) => {
    const { name, address } = await createClient(admin);
    await createClient(admin, values);
    expect(await previewImport(admin, 'clients', ['Name,Address', `${name},${address}`])).toMatchObject({ errorCount });
  });

  it('leaves an archived record archived', async () => {
    const { name, address } = await createClient(admin, { archived: true });
    await importFile(admin, 'clients', ['Name,Address,City', `${name},${address},Lyon`]);
    expect(await listRows('clients')).toMatchObject([{ archived: true, city: 'Lyon' }]);
  });

  it('reports a latitude without a longitude', async () => {
    const { errors } = await previewImport(admin, 'properties', ['Label,Address,Latitude', 'Hall,2 Square,45.7']);
    expect(errors).toMatchObject([{ column: 'Longitude' }]);
  });

  it('never returns stored equipment to service', async () => {
    const header = 'Name,Reference,Category,Status';
    await importFile(admin, 'equipment', [header, 'Harness,SAF-031,Safety,Out of service']);
    await importFile(admin, 'equipment', [header, 'Harness,SAF-031,Safety,Available']);
    expect(await listRows('equipment')).toMatchObject([{ condition: 'out_of_service' }]);
  });
});

describe('a link to another record', () => {
  it.each(['900100200', 'orchard estates'])('finds a legal entity by %s', async (text) => {
    const { id } = await createLegalEntity(admin, { registrationNumber: '900 100 200' });
    await importFile(admin, 'clients', ['Name,Type,Address,Legal entity', `Roux,person,Quay,${text}`]);
    expect(await listRows('clients')).toMatchObject([{ legalEntityId: id }]);
  });

  it('tells clients of the same name apart by Client address', async () => {
    await createClient(admin, { name: 'Roux' });
    const { id } = await createClient(admin, { name: 'Roux', address: '1 Quay' });
    await importFile(admin, 'properties', ['Label,Address,Client,Client address', 'Hall,2 Square,Roux,1 quay']);
    expect(await listRows('properties')).toMatchObject([{ clientId: id }]);
  });

  it.each([
    ['unknown', [], /No current client/],
    ['archived', [{ archived: true }], /No current client/],
    ['ambiguous', [{}, {}], /Several clients/],
  ])('is a row error when the client is %s', async (_description, clients, messagePattern) => {
    for (const values of clients) await createClient(admin, { name: 'Roux', ...values });
    const { errors } = await previewImport(admin, 'properties', ['Label,Address,Client', 'Hall,2 Square,Roux']);
    expect(errors).toMatchObject([{ column: 'Client', message: expect.stringMatching(messagePattern) }]);
  });

  it('stays valid after its client is archived', async () => {
    const client = await createClient(admin, { archived: true });
    const { label, address } = await createProperty(admin, { clientId: client.id });
    const report = await previewImport(admin, 'properties', [
      'Label,Address,Client',
      `${label},${address},${client.name}`,
    ]);
    expect(report).toMatchObject({ unchangedCount: 1 });
  });
});

describe('the geocoding of an imported property', () => {
  const STORED_COORDINATES = { lat: 1, lng: 2 };
  const FOUND_COORDINATES = { lat: 45.76, lng: 4.84 };

  beforeEach(() => {
    vi.spyOn(testServer.context.geocoder, 'findCoordinates').mockImplementation(async (address) =>
      address === '2 Square, Lyon' ? FOUND_COORDINATES : null,
    );
  });

  function importProperty(cells) {
    return importFile(admin, 'properties', ['Label,Address,City,Roof type,Lat,Lng', `Hall,2 Square,${cells}`]);
  }

  it.each([
    ['Lyon,,,', FOUND_COORDINATES],
    ['Lyon,,1,2', STORED_COORDINATES],
  ])('leaves a new record from "%s" at %j', async (cells, expectedCoordinates) => {
    await importProperty(cells).expect(200);
    await runEnqueuedTasks();
    expect(await listRows('properties')).toMatchObject([expectedCoordinates]);
  });

  it.each([
    ['Bron', 'Lyon', FOUND_COORDINATES],
    ['Lyon', 'Lyon', STORED_COORDINATES],
    ['Lyon', 'Nowhere', STORED_COORDINATES],
  ])('leaves a record in %s that is imported with %s at %j', async (storedCity, city, expectedCoordinates) => {
    await createProperty(admin, { label: 'Hall', address: '2 Square', city: storedCity, ...STORED_COORDINATES });
    await importProperty(`${city},Slate,,`).expect(200);
    await runEnqueuedTasks();
    expect(await listRows('properties')).toMatchObject([expectedCoordinates]);
  });

  it('keeps coordinates that were entered before the task ran', async () => {
    await importProperty('Lyon,,,').expect(200);
    const [{ id }] = await listRows('properties');
    await updateRow('properties', id, STORED_COORDINATES);
    await runEnqueuedTasks();
    expect(await listRows('properties')).toMatchObject([STORED_COORDINATES]);
  });
});

describe('an employee import', () => {
  it('never reactivates an employee', async () => {
    const { id, email } = await createEmployee({ active: false });
    await importFile(admin, 'employees', ['E-mail,Active,Team', `${email},yes,South`]).expect(200);
    expect(await listRows('employees', { id })).toMatchObject([{ active: false, team: 'South' }]);
  });

  it('adds a former employee as deactivated', async () => {
    await importFile(admin, 'employees', ['Name,E-mail,Role,Team,Active', 'Luc,luc@ridgecap.example,field,North,No']);
    expect(await listRows('employees', { name: 'Luc' })).toMatchObject([{ active: false }]);
  });

  it.each([
    ['Field employee', 'field'],
    ['Sales', 'sales'],
    ['Manager', 'manager'],
    ['Administrator', 'admin'],
  ])('reads the role "%s" as the app displays it', async (label, role) => {
    await importFile(admin, 'employees', ['Name,E-mail,Role,Team', `Luc,luc@ridgecap.example,${label},North`]);
    expect(await listRows('employees', { name: 'Luc' })).toMatchObject([{ role }]);
  });

  it('reports a deactivation', async () => {
    const { email } = await createEmployee();
    const { errors } = await previewImport(admin, 'employees', ['E-mail,Active', `${email},no`]);
    expect(errors).toMatchObject([{ column: 'Active' }]);
  });

  it.each([
    ['field,North,', 1],
    ['admin,Office,no', 1],
    ['Administrator,Office,', 0],
  ])('that demotes the last admin and adds "%s" has %i errors', async (cells, errorCount) => {
    const lines = ['Name,E-mail,Role,Team,Active', `,${admin.email},manager,,`, `Luc,luc@ridgecap.example,${cells}`];
    expect(await previewImport(admin, 'employees', lines)).toMatchObject({ errorCount });
  });
});
