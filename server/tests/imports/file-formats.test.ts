import { beforeEach, describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createWorkbook, importFile, previewImport } from '../factories/imports.ts';
import { listRows, requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

const HEADER = ['Name', 'Type', 'Address', 'Phone'];
const ROW = ['Hélène 東京', 'person', '4 Mill Lane', '0639980012'];
const CLEAN_CSV = `${HEADER}\n${ROW}\n`;
const EXPECTED_CLIENT = { name: 'Hélène 東京', type: 'person', address: '4 Mill Lane', phone: '0639980012' };

let admin;
beforeEach(async () => {
  admin = await createEmployee({ role: 'admin' });
});

describe('a CSV file', () => {
  it.each([
    ['commas', CLEAN_CSV],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['an empty cell between tabs', `City\t${HEADER.join('\t')}\n\t${ROW.join('\t')}`],
    ['a BOM', `\ufeff${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['headers in another case, with spaces', ` NAME ,type, Address *,phone_number\n${ROW}`],
    ['another column order', `${HEADER.toReversed()}\n${ROW.toReversed()}`],
    ['a title above the header', `Clients, 2027\n\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['empty rows', `\n${HEADER}\n,,,\n\n${ROW}\n , ,,\n`],
    ['extra columns', `Id,${HEADER},Notes\n7,${ROW},"Calls, often"`],
    ['a repeated header', `${CLEAN_CSV}${HEADER}`],
    ['a repeated row', `${CLEAN_CSV}${ROW}`],
    ['a capitalized choice', CLEAN_CSV.replace('person', 'Person')],
    ['spaces before quoted cells', `${HEADER}\n${ROW.map((cell) => `"${cell}"`).join(', ')}`],
    ['a line break in an address', CLEAN_CSV.replace('4 Mill Lane', '"4 Mill\r\nLane"')],
    ['a phone marked as text', CLEAN_CSV.replace('0639980012', '="0639980012"')],
  ])('is read with %s', async (_description, content) => {
    await importFile(admin, 'clients', content).expect(200);
    expect(await listRows('clients')).toMatchObject([EXPECTED_CLIENT]);
  });

  it.each([
    ['decimal commas', '45,764;-4,8'],
    ['full-width digits', '４５．７６４;－４，８'],
    ['a minus sign and degree signs', '45.764°;−4.8°'],
  ])('has its coordinates read with %s', async (_description, cells) => {
    await importFile(admin, 'properties', ['Label;Address;Latitude;Longitude', `Hall;2 Church Square;${cells}`]);
    expect(await listRows('properties')).toMatchObject([{ lat: 45.764, lng: -4.8 }]);
  });

  it('has its rows numbered as a spreadsheet shows them', async () => {
    const lines = ['Title', '', `${HEADER}`, 'Blanc,person,"Two\nlines"', ',,,', 'Roux,robot,1 Quay Street'];
    const { errors } = await previewImport(admin, 'clients', lines);
    expect(errors).toEqual([{ row: 6, column: 'Type', value: 'robot', message: 'Enter Person or Company.' }]);
  });

  it.each([
    ['an unquoted delimiter', 'Roux,person,1,Quay Street,0639', /more cells/],
    ['a failed formula', 'Roux,person,#REF!,', /formula/],
    ['a number in scientific notation', 'Roux,person,1 Quay Street,3.364E+10', /shortened/],
  ])('has a row error for %s', async (_description, line, messagePattern) => {
    const { errors } = await previewImport(admin, 'clients', [`${HEADER}`, line]);
    expect(errors).toMatchObject([{ row: 2, message: expect.stringMatching(messagePattern) }]);
  });

  it('has a warning that names its ignored columns', async () => {
    const { warnings } = await previewImport(admin, 'clients', [`${HEADER},Fax`, `${ROW},1`]);
    expect(warnings).toEqual(['Columns not imported: Fax.']);
  });

  it('may have 50,000 rows', async () => {
    const lines = ['Reference,Name,Category', ...Array.from({ length: 50_000 }, (_, index) => `${index},Rope,Safety`)];
    expect(await previewImport(admin, 'equipment', lines)).toMatchObject({ createdCount: 50_000 });
  });
});

describe('a workbook', () => {
  it.each([
    ['one sheet', { Sheet1: [HEADER, ROW] }],
    ['a title and empty rows', { Sheet1: [['Clients'], [], HEADER, [], ROW] }],
    ['a cover sheet', { Cover: [['Export']], Data: [HEADER, ROW] }],
    ['a sheet named after the collection', { Leads: [HEADER, ['Roux', 'person', 'Quay']], Clients: [HEADER, ROW] }],
  ])('is read with %s', async (_description, sheets) => {
    await importFile(admin, 'clients', await createWorkbook(sheets)).expect(200);
    expect(await listRows('clients')).toMatchObject([EXPECTED_CLIENT]);
  });

  it.each([
    ['00000', 731, '00731'],
    ['000', 12345, '12345'],
    ['0#" "##" "##" "##" "##', 639980012, '06 39 98 00 12'],
    ['00\\.00\\.00', 63998, '06.39.98'],
    ['"R&D-"0000', 42, 'R&D-0042'],
    ['#,##0.00', 1200, '1200'],
  ])('has a number with the format %s and the value %i read as %s', async (format, value, expectedReference) => {
    const rows = [
      ['Name', 'Category', 'Reference'],
      ['Hoist', 'Lifting', { value, type: Number, format }],
    ];
    await importFile(admin, 'equipment', await createWorkbook({ Sheet1: rows })).expect(200);
    expect(await listRows('equipment')).toMatchObject([{ reference: expectedReference }]);
  });

  it('has a warning when phones are stored as plain numbers', async () => {
    const workbook = await createWorkbook({ Sheet1: [HEADER, ['Roux', 'person', 'Quay', 639980012]] });
    expect((await previewImport(admin, 'clients', workbook)).warnings).toEqual([
      expect.stringMatching(/leading zeros/),
    ]);
  });

  it('is rejected with more than 50,000 rows', async () => {
    const workbook = await createWorkbook({ Sheet1: Array.from({ length: 51_000 }, (_, index) => [index]) });
    expect((await importFile(admin, 'clients', workbook)).body.message).toMatch(/more than 50,000 rows/);
  });

  it('is rejected when two sheets could be meant', async () => {
    const workbook = await createWorkbook({ North: [HEADER, ROW], South: [HEADER, ROW] });
    expect((await importFile(admin, 'clients', workbook)).body.message).toMatch(/“North”, “South”/);
  });
});

describe('an unreadable file', () => {
  it.each([
    ['is not UTF-8', Buffer.from(CLEAN_CSV, 'latin1'), /Save As.*CSV UTF-8/],
    ['is a damaged workbook', 'PK\x03\x04damaged', /could not be read/],
    ['lacks a key column', 'Name,Type\nRoux,person', /no “Address” column/],
    ['names a column twice', `${HEADER},Phone\n${ROW},1`, /Two columns are named “Phone”/],
    ['has only a header', `${HEADER}`, /no rows/],
    ['has an unclosed quotation mark', `${CLEAN_CSV}\n"Roux,person`, /Row 4/],
    ['has 50,001 rows', `${HEADER}\n${'Roux,person,Quay,1\n'.repeat(50_001)}`, /more than 50,000 rows/],
    ['exceeds 10 MB', 'x'.repeat(10 * 1024 * 1024 + 1), /10 MB/],
  ])('gets a 422 when it %s', async (_description, content, messagePattern) => {
    const response = await importFile(admin, 'clients', content);
    expect(response).toMatchObject({ status: 422, body: { message: expect.stringMatching(messagePattern) } });
  });
});

describe('the template', () => {
  it('is importable once a row is added', async () => {
    const { text } = await requestAs(admin).get('/imports/equipment/template').expect(200);
    const report = await previewImport(admin, 'equipment', `${text}Tile hoist,007,Lifting,`);
    expect(report).toMatchObject({ created: [{ title: 'Tile hoist', subtitle: '007' }], warnings: [] });
  });

  it('has its key and required columns described', async () => {
    const { body } = await requestAs(admin).get('/imports/employees');
    expect(body.columns.slice(0, 3)).toMatchObject([
      { header: 'Name', isKey: false, isRequired: true },
      { header: 'E-mail', isKey: true, isRequired: true },
      { header: 'Phone', isKey: false, isRequired: false },
    ]);
  });
});
