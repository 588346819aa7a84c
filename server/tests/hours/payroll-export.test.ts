import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import {
  createDayOfLeave,
  createLeaveRequest,
  createTeam,
  createTimeEntries,
  createTimeEntry,
  createTimesheetApproval,
} from '../factories/hours.ts';
import { requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

function requestExport(manager, query = {}) {
  return requestAs(manager)
    .get('/timesheets/export')
    .query({ from: '2027-06-01', to: '2027-06-30', ...query });
}

async function listExportedRows(manager) {
  return parse((await requestExport(manager)).text, { bom: true, columns: true });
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

  it('exports every employee of a company larger than one batch', async () => {
    for (let index = 0; index < 30; index++) await createTimeEntry(await createEmployee({ team: `Team ${index}` }));
    expect(await listExportedRows(await createEmployee({ role: 'admin' }))).toHaveLength(30);
  });

  it('returns 422 for more than 366 days', async () => {
    await requestExport(await createEmployee({ role: 'manager' }), { to: '2028-06-01' }).expect(422);
  });
});
