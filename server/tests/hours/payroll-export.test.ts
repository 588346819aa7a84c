import { once } from 'node:events';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { exportTimesheets } from '../../src/modules/timesheets/export.ts';
import { createEmployee } from '../factories/employees.ts';
import {
  createDayOfLeave,
  createLeaveRequest,
  createTeam,
  createTimeEntries,
  createTimeEntry,
  createTimesheetApproval,
} from '../factories/hours.ts';
import { requestAs, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const YEAR = { from: '2027-01-01', to: '2027-12-31' };

function requestExport(manager, query = {}) {
  return requestAs(manager)
    .get('/timesheets/export')
    .query({ from: '2027-06-01', to: '2027-06-30', ...query });
}

/** 40 employees in the order of the export, which for YEAR is four batches. */
function createSeveralBatches() {
  return Promise.all(Array.from({ length: 40 }, (_, index) => createEmployee({ name: `Worker ${10 + index}` })));
}

async function listExportedRows(manager, query) {
  return parse((await requestExport(manager, query)).text, { bom: true, columns: true });
}

describe('GET /timesheets/export', () => {
  it('writes UTF-8 with a byte order mark and CRLF', async () => {
    const { employee, manager } = await createTeam();
    await createTimeEntry(employee);
    await createTimesheetApproval(employee, manager, '2027-05-31');
    expect((await requestExport(manager)).text).toBe(
      '\uFEFFEmployee,E-mail,Team,Date,Start,End,Break (min),Minutes,Hours,Leave type,Leave days,Approval,Approved by\r\n' +
        `Sam Rivière,${employee.email},North,2027-06-01,07:30,16:30,60,480,8.00,,,Approved,Marc Lefèvre\r\n`,
    );
  });

  it('writes decimal commas with delimiter=semicolon', async () => {
    const { employee, manager } = await createTeam();
    await createTimeEntry(employee, { endTime: '17:00' });
    expect((await requestExport(manager, { delimiter: 'semicolon' })).text).toContain(';510;8,50;');
  });

  it('includes both ends of the range and no other day of their weeks', async () => {
    const { employee, manager } = await createTeam();
    await createTimeEntries(employee, ['2027-05-31', '2027-06-01', '2027-06-30', '2027-07-01']);
    expect((await listExportedRows(manager)).map((row) => row.Date)).toEqual(['2027-06-01', '2027-06-30']);
  });

  it('has a row for each working day of approved leave', async () => {
    const { employee, manager } = await createTeam();
    await createLeaveRequest(employee, { startDate: '2027-06-11', endDate: '2027-06-14', status: 'approved' });
    await createDayOfLeave(employee, '2027-06-15', { status: 'pending' });
    expect(await listExportedRows(manager)).toMatchObject([
      { Date: '2027-06-11', 'Leave type': 'Paid leave', 'Leave days': '1.00', Hours: '' },
      { Date: '2027-06-14' },
    ]);
  });

  it('puts a half day and its hours in one row', async () => {
    const { employee, manager } = await createTeam();
    await createDayOfLeave(employee, '2027-06-01', { type: 'sick', halfDay: true });
    await createTimeEntry(employee, { endTime: '12:00', breakMinutes: 0 });
    expect(await listExportedRows(manager)).toMatchObject([
      { Hours: '4.50', 'Leave type': 'Sick leave', 'Leave days': '0.50', Approval: 'Not approved' },
    ]);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['Martin, "Léa"', 'Martin, "Léa"'],
    ['Léa\nMartin', 'Léa\nMartin'],
  ])('keeps the name %j as text', async (name, expectedCell) => {
    await createTimeEntry(await createEmployee({ name }));
    expect(await listExportedRows(await createEmployee({ role: 'manager' }))).toMatchObject([
      { Employee: expectedCell },
    ]);
  });

  it('quotes a name that holds the delimiter', async () => {
    await createTimeEntry(await createEmployee({ name: 'Martin; Léa' }));
    const { text } = await requestExport(await createEmployee({ role: 'manager' }), { delimiter: 'semicolon' });
    expect(text).toContain('\r\n"Martin; Léa";');
  });

  it('exports every employee of a company larger than one batch', async () => {
    for (const employee of await createSeveralBatches()) await createTimeEntry(employee);
    expect(await listExportedRows(await createEmployee({ role: 'admin' }), YEAR)).toHaveLength(40);
  });

  it('queries the last batch only after the earlier chunks are read', async () => {
    const lastEmployee = (await createSeveralBatches()).at(-1);
    const context = { ...testServer.context, actor: await createEmployee({ role: 'admin' }) };
    const { stream } = await exportTimesheets(context, { ...YEAR, delimiter: 'comma' });
    await once(stream, 'readable');
    await createTimeEntry(lastEmployee);
    expect((await stream.toArray()).join('')).toContain(lastEmployee.email);
  });

  it('returns 422 for more than 366 days', async () => {
    await requestExport(await createEmployee({ role: 'manager' }), { to: '2028-06-01' }).expect(422);
  });
});
