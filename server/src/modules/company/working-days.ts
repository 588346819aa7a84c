import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { addDaysToDate, getIsoWeekday, getToday, getWeekStart } from '../../time/calendar.ts';

export type WorkingDayPredicate = (date: string) => boolean;

/** The predicate tests each date against the working days that applied on it. */
export async function loadWorkingDayPredicate({ database }: Context): Promise<WorkingDayPredicate> {
  const { workingDays, pastPeriods } = await database
    .selectFrom('company')
    .select('workingDays')
    .select(jsonArrayFrom(database.selectFrom('pastWorkingDays').selectAll().orderBy('lastDate')).as('pastPeriods'))
    .executeTakeFirstOrThrow();
  return (date) => {
    const pastPeriod = pastPeriods.find(({ lastDate }) => date <= lastDate);
    return (pastPeriod?.workingDays ?? workingDays).includes(getIsoWeekday(date));
  };
}

/** Blocks a change to the company's working days until the transaction ends. */
export async function lockWorkingDays({ database }: Context): Promise<void> {
  await database.selectFrom('company').select('id').forShare().execute();
}

/**
 * Keeps `workingDays`, which the caller is replacing, for past dates and approved weeks.
 * The caller has locked the company row for update.
 */
export async function archiveWorkingDays(context: Context, workingDays: number[]): Promise<void> {
  const { database } = context;
  const today = getToday(context);
  const weekStart = getWeekStart(today);
  const { hasRecords, hasApprovalThisWeek, lastArchivedDate } = await database
    .selectNoFrom(({ exists, or, selectFrom }) => [
      or([exists(selectFrom('timeEntries')), exists(selectFrom('leaveRequests'))]).as('hasRecords'),
      exists(selectFrom('timesheetApprovals').where('weekStart', '=', weekStart).where('reopenedAt', 'is', null)).as(
        'hasApprovalThisWeek',
      ),
      selectFrom('pastWorkingDays').select('lastDate').orderBy('lastDate', 'desc').limit(1).as('lastArchivedDate'),
    ])
    .executeTakeFirstOrThrow();
  // During the initial setup, `workingDays` is only the column's default.
  if (!hasRecords) return;

  const lastDate = hasApprovalThisWeek ? addDaysToDate(weekStart, 6) : addDaysToDate(today, -1);
  // An earlier change already covers these dates, so `workingDays` never applied to any of them.
  if (lastArchivedDate !== null && lastArchivedDate >= lastDate) return;
  await database.insertInto('pastWorkingDays').values({ lastDate, workingDays }).execute();
}
