import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { RequestContext } from '../../context.ts';
import type { FileResponse } from '../../http/route.ts';
import { listDates, type DateRange } from '../../time/calendar.ts';
import { LEAVE_TYPE_LABELS } from '../leave-requests/labels.ts';
import { buildTimesheets, expandToWeeks, type EmployeeTimesheet } from './build.ts';
import { isOnPayroll, selectVisibleEmployees, type TimesheetEmployee } from './employees.ts';
import type { ExportTimesheetsQuery } from './schemas.ts';

/** Employees times days. Bounds the memory of an export, and how long it blocks other requests. */
const DAYS_PER_BATCH = 4000;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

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

type Dialect = (typeof DIALECTS)[keyof typeof DIALECTS];

export async function exportTimesheets(context: RequestContext, query: ExportTimesheetsQuery): Promise<FileResponse> {
  const employees = await selectVisibleEmployees(context).where(isOnPayroll(query)).execute();
  return {
    stream: Readable.from(generateCsvChunks(context, employees, query)),
    contentType: 'text/csv; charset=utf-8',
    downloadName: `payroll-${query.from}-to-${query.to}.csv`,
  };
}

/** The stream requests a chunk only when the client has taken the previous one, and no connection is held in between. */
async function* generateCsvChunks(
  context: RequestContext,
  employees: TimesheetEmployee[],
  query: ExportTimesheetsQuery,
): AsyncGenerator<string> {
  const dialect = DIALECTS[query.delimiter];
  yield BYTE_ORDER_MARK + HEADER.join(dialect.delimiter) + LINE_END;

  const batchSize = Math.ceil(DAYS_PER_BATCH / listDates(expandToWeeks(query)).length);
  for (let offset = 0; offset < employees.length; offset += batchSize) {
    const timesheets = await buildTimesheets(context, employees.slice(offset, offset + batchSize), query);
    yield timesheets.map((timesheet) => formatRows(timesheet, query, dialect)).join('');
  }
}

/** One row for each day with an entry, and for each working day of approved leave. */
function formatRows(
  { employee, status, history, days }: EmployeeTimesheet,
  { from, to }: DateRange,
  dialect: Dialect,
): string {
  const approval = status === 'approved' ? ['Approved', history.at(-1)?.reviewerName ?? ''] : ['Not approved', ''];
  // Only these cells hold text that users typed. Escaping every cell of every row is measurably slower.
  const employeeCells = escapeCells([employee.name, employee.email, employee.team], dialect);
  const approvalCells = escapeCells(approval, dialect);
  const formatDecimal = (value: number) => value.toFixed(2).replace('.', dialect.decimalSeparator);

  let rows = '';
  for (const { date, isWorkingDay, entry, leave } of days) {
    const isOnLeave = isWorkingDay && leave?.status === 'approved';
    if (date < from || date > to || (!entry && !isOnLeave)) continue;

    const entryCells = entry
      ? [entry.start, entry.end, entry.breakMinutes, entry.minutes, formatDecimal(entry.hours)]
      : ['', '', '', '', ''];
    const leaveCells = isOnLeave ? [LEAVE_TYPE_LABELS[leave.type], formatDecimal(leave.halfDay ? 0.5 : 1)] : ['', ''];
    rows += [employeeCells, date, ...entryCells, ...leaveCells, approvalCells].join(dialect.delimiter) + LINE_END;
  }
  return rows;
}

function escapeCells(cells: string[], { delimiter }: Dialect): string {
  return stringify([cells], {
    delimiter,
    record_delimiter: LINE_END,
    quote_record_delimiter: true,
    escape_formulas: true,
    eof: false,
  });
}
