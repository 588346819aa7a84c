import type { RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createFieldError, createForbiddenError } from '../../http/errors.ts';
import { getToday } from '../../time/calendar.ts';
import { formatDate } from '../../time/format.ts';
import { computeWorkedMinutes, MAX_WORKED_MINUTES, type Shift } from './arithmetic.ts';
import { EDITABLE_DAY_COUNT, getOldestEditableDate, isWeekApproved, lockEmployees } from './locks.ts';
import { getTimeEntry } from './queries.ts';
import type { CreateTimeEntryInput, TimeEntry, TimeEntryFields, UpdateTimeEntryInput } from './schemas.ts';

export function createTimeEntry(outerContext: RequestContext, input: CreateTimeEntryInput) {
  return createIdempotently(outerContext, {
    table: 'timeEntries',
    authorColumn: 'employeeId',
    id: input.id,
    async insert(context, id) {
      await lockEmployees(context, [context.actor.id]);
      await assertEntryValid(context, id, input);
      await context.database
        .insertInto('timeEntries')
        .values({ ...toColumns(input), id, employeeId: context.actor.id })
        .execute();
    },
    load: getTimeEntry,
  });
}

export function updateTimeEntry(outerContext: RequestContext, id: string, changes: UpdateTimeEntryInput) {
  return runInTransaction(outerContext, async (context) => {
    const fields = { ...(await lockEditableEntry(context, id)), ...changes };
    await assertEntryValid(context, id, fields);
    await context.database.updateTable('timeEntries').set(toColumns(fields)).where('id', '=', id).execute();
    return getTimeEntry(context, id);
  });
}

export function deleteTimeEntry(outerContext: RequestContext, id: string): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    await lockEditableEntry(context, id);
    await context.database.deleteFrom('timeEntries').where('id', '=', id).execute();
  });
}

function toColumns({ date, start, end, breakMinutes }: TimeEntryFields) {
  return { date, startTime: start, endTime: end, breakMinutes };
}

async function lockEditableEntry(context: RequestContext, id: string): Promise<TimeEntry> {
  await lockEmployees(context, [context.actor.id]);
  const entry = await getTimeEntry(context, id);
  if (entry.employeeId !== context.actor.id) {
    throw createForbiddenError(`Only ${entry.employeeName} can change these hours.`);
  }
  await assertDateEditable(context, entry.date);
  return entry;
}

async function assertEntryValid(context: RequestContext, id: string, fields: TimeEntryFields): Promise<void> {
  assertShiftValid(fields);
  await assertDateEditable(context, fields.date);

  const otherEntry = await context.database
    .selectFrom('timeEntries')
    .select('id')
    .where('employeeId', '=', context.actor.id)
    .where('date', '=', fields.date)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (otherEntry) {
    throw createConflictError('time_entry_exists', `You already logged hours for ${formatDate(fields.date)}.`);
  }
}

function assertShiftValid(shift: Shift): void {
  if (shift.end <= shift.start) throw createFieldError('end', 'The end time must be after the start time.');

  const workedMinutes = computeWorkedMinutes(shift);
  if (workedMinutes <= 0) throw createFieldError('breakMinutes', 'The break must be shorter than the shift.');
  if (workedMinutes > MAX_WORKED_MINUTES) {
    throw createFieldError('end', `A day cannot exceed ${MAX_WORKED_MINUTES / 60} hours.`);
  }
}

async function assertDateEditable(context: RequestContext, date: string): Promise<void> {
  if (date > getToday(context)) {
    throw createFieldError('date', 'You cannot log hours for a day that has not started.', 'date_in_future');
  }
  if (date < getOldestEditableDate(context)) {
    throw createFieldError('date', `Days older than ${EDITABLE_DAY_COUNT} days are locked.`, 'date_locked');
  }
  const { isApproved } = await context.database
    .selectNoFrom(isWeekApproved(context.actor.id, date).as('isApproved'))
    .executeTakeFirstOrThrow();
  if (isApproved) {
    throw createConflictError('week_approved', 'This week is approved and locked. Ask your manager to reopen it.');
  }
}
