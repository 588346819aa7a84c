import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { RequestContext } from '../../context.ts';
import type { FileResponse } from '../../http/route.ts';
import { LEAVE_TYPE_LABELS } from '../leave-requests/labels.ts';
import { buildTimesheets, type EmployeeTimesheet } from './build.ts';
import { isOnPayroll, selectVisibleEmployees, type TimesheetEmployee } from './employees.ts';
import type { ExportTimesheetsQuery } from './schemas.ts';

/** Bounds the memory of an export, and how long it blocks other requests. */
const EMPLOYEE_BATCH_SIZE = 25;

const HEADER = [
  'Employee',
  'E-mail',
  'Team',
  'Date',
  'Start',
  'End',
  'Break (min)',
  'Minutes',
  'Hours',
  'Leave type',
  'Leave days',
  'Approval',
  'Approved by',
];

const DIALECTS = {
  comma: { delimiter: ',', decimalSeparator: '.' },
  semicolon: { delimiter: ';', decimalSeparator: ',' },
};

export async function exportTimesheets(context: RequestContext, query: ExportTimesheetsQuery): Promise<FileResponse> {
  const employees = await selectVisibleEmployees(context).where(isOnPayroll(query)).execute();
  return {
    stream: Readable.from(generateCsvChunks(context, employees, query)),
    contentType: 'text/csv; charset=utf-8',
    downloadName: `payroll-${query.from}-to-${query.to}.csv`,
  };
}

async function* generateCsvChunks(
  context: RequestContext,
  employees: TimesheetEmployee[],
  query: ExportTimesheetsQuery,
): AsyncGenerator<string> {
  const { delimiter } = DIALECTS[query.delimiter];
  const options = { delimiter, record_delimiter: 'windows', quote_record_delimiter: true, escape_formulas: true };
  // Without a byte order mark, Excel reads UTF-8 as the system's legacy encoding.
  yield stringify([HEADER], { ...options, bom: true });

  for (let offset = 0; offset < employees.length; offset += EMPLOYEE_BATCH_SIZE) {
    const timesheets = await buildTimesheets(context, employees.slice(offset, offset + EMPLOYEE_BATCH_SIZE), query);
    yield stringify(
      timesheets.flatMap((timesheet) => buildRows(timesheet, query)),
      options,
    );
  }
}

/** One row for each day with an entry, and for each working day of approved leave. */
function buildRows(timesheet: EmployeeTimesheet, { from, to, delimiter }: ExportTimesheetsQuery): string[][] {
  const { employee, status, history } = timesheet;
  const approval = status === 'approved' ? ['Approved', history.at(-1)?.reviewerName ?? ''] : ['Not approved', ''];
  const formatDecimal = (value: number) => value.toFixed(2).replace('.', DIALECTS[delimiter].decimalSeparator);

  return timesheet.days.flatMap(({ date, isWorkingDay, entry, leave }) => {
    const isOnLeave = isWorkingDay && leave?.status === 'approved';
    if (date < from || date > to || (!entry && !isOnLeave)) return [];

    const entryCells = entry
      ? [entry.start, entry.end, String(entry.breakMinutes), String(entry.minutes), formatDecimal(entry.hours)]
      : ['', '', '', '', ''];
    const leaveCells = isOnLeave ? [LEAVE_TYPE_LABELS[leave.type], formatDecimal(leave.halfDay ? 0.5 : 1)] : ['', ''];
    return [[employee.name, employee.email, employee.team, date, ...entryCells, ...leaveCells, ...approval]];
  });
}
