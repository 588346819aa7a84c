import { sql, type InferResult } from 'kysely';
import type { Context, RequestContext } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor } from '../../http/pagination.ts';
import { getToday, getWeekStart, type DateRange } from '../../time/calendar.ts';
import { isOwnOrManaged } from '../employees/access.ts';
import { sumMinutes, toHours } from './arithmetic.ts';
import { getOldestEditableDate, isWeekApproved } from './locks.ts';
import type { HoursSummary, ListTimeEntriesQuery, TimeEntry, TimeEntrySummary } from './schemas.ts';

function selectTimeEntries({ database }: Context) {
  return database
    .selectFrom('timeEntries')
    .select(['timeEntries.id', 'employeeId', 'date', 'startTime as start', 'endTime as end', 'breakMinutes'])
    .select('workedMinutes as minutes');
}

function selectVisibleTimeEntries(context: RequestContext) {
  const { actor } = context;
  const isEditable = sql<boolean>`employee_id = ${actor.id} and date >= ${getOldestEditableDate(context)}
    and not ${isWeekApproved(actor.id, sql.ref('date'))}`;
  return selectTimeEntries(context)
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select(['employees.name as employeeName', isEditable.as('isEditable')])
    .where(isOwnOrManaged(actor, 'employeeId'));
}

function toTimeEntry(row: InferResult<ReturnType<typeof selectVisibleTimeEntries>>[number]): TimeEntry {
  return { ...addHours(row), allowedActions: row.isEditable ? ['edit', 'delete'] : [] };
}

function addHours<Row extends { minutes: number }>(row: Row) {
  return { ...row, hours: toHours(row.minutes) };
}

export async function listTimeEntries(
  context: RequestContext,
  { employeeId, from, to, cursor, limit }: ListTimeEntriesQuery,
) {
  let query = selectVisibleTimeEntries(context).where(isAfterCursor(['date', 'timeEntries.id'], 'desc', cursor));
  if (employeeId) query = query.where('employeeId', '=', employeeId);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);

  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('timeEntries.id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows.map(toTimeEntry), limit, (entry) => [entry.date, entry.id]);
}

export async function getTimeEntry(context: RequestContext, id: string): Promise<TimeEntry> {
  const row = await selectVisibleTimeEntries(context)
    .where('timeEntries.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('time entry'));
  return toTimeEntry(row);
}

/** Applies no access check. `employeeIds` is not empty. */
export async function listEntriesOfEmployees(context: Context, employeeIds: string[], { from, to }: DateRange) {
  const rows = await selectTimeEntries(context)
    .where('employeeId', 'in', employeeIds)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  return rows.map(addHours);
}

export async function findLastEntry(context: RequestContext): Promise<TimeEntrySummary | null> {
  const row = await selectTimeEntries(context)
    .where('employeeId', '=', context.actor.id)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? addHours(row) : null;
}

/** The actor's hours today and this week. */
export async function getHoursSummary(context: RequestContext): Promise<HoursSummary> {
  const today = getToday(context);
  const entries = await listEntriesOfEmployees(context, [context.actor.id], { from: getWeekStart(today), to: today });
  return {
    date: today,
    todayHours: entries.find(({ date }) => date === today)?.hours ?? null,
    weekHours: toHours(sumMinutes(entries)),
  };
}
