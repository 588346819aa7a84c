import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { getToday } from '../../time/calendar.ts';
import { endSessions } from '../auth/sessions.ts';
import { ACTIVE_JOB_STATUSES } from '../jobs/actions.ts';
import { isJobAssignedTo } from '../jobs/queries.ts';
import { assertNotLastAdmin, isLastAdmin } from './last-admin.ts';
import { getEmployee } from './service.ts';

const MAX_HANDOVER_ITEM_COUNT = 200;

export function deactivateEmployee(outerContext: Context, id: string) {
  return runInTransaction(outerContext, async (context) => {
    await assertNotLastAdmin(context, id);
    await context.database.updateTable('employees').set({ active: false }).where('id', '=', id).execute();
    await endSessions(context, { employeeId: id });
    return getEmployee(context, id);
  });
}

export async function reactivateEmployee(context: Context, id: string) {
  await context.database.updateTable('employees').set({ active: true }).where('id', '=', id).execute();
  return getEmployee(context, id);
}

export async function getHandover(context: Context, employeeId: string) {
  await getEmployee(context, employeeId);
  return {
    isLastAdmin: await isLastAdmin(context, employeeId),
    jobs: await listUnfinishedJobs(context, employeeId),
    reservations: await listOpenReservations(context, employeeId),
  };
}

async function listUnfinishedJobs(context: Context, employeeId: string) {
  // This bound keeps the index scan from reading every job that the employee ever had.
  const earliestStart = await findEarliestUnfinishedStart(context);
  if (!earliestStart) return [];
  return context.database
    .selectFrom('jobs')
    .select(['jobs.id', 'title', 'address', 'startAt as start', 'endAt as end'])
    .select(
      sql<boolean>`not exists (
        select from job_assignees crew join employees on employees.id = crew.employee_id
        where crew.job_id = jobs.id and employees.active and employees.id <> ${employeeId}
      )`.as('isOnlyAssignee'),
    )
    .where(isJobAssignedTo([employeeId], earliestStart))
    .where('status', 'in', ACTIVE_JOB_STATUSES)
    .orderBy('startAt')
    .limit(MAX_HANDOVER_ITEM_COUNT)
    .execute();
}

async function findEarliestUnfinishedStart({ database }: Context) {
  // PostgreSQL reads one index entry for the minimum of one status, and all of them for `status in (…)`.
  const { earliestStart } = await database
    .selectNoFrom(
      sql<string | null>`least(
        (select min(start_at) from jobs where status = 'planned'),
        (select min(start_at) from jobs where status = 'in_progress')
      )`.as('earliestStart'),
    )
    .executeTakeFirstOrThrow();
  return earliestStart;
}

function listOpenReservations(context: Context, employeeId: string) {
  const today = getToday(context);
  return context.database
    .selectFrom('reservations')
    .innerJoin('equipment', 'equipment.id', 'reservations.equipmentId')
    .select(['reservations.id', 'fromDate as from', 'toDate as to'])
    .select(['equipment.name as equipmentName', 'equipment.reference as equipmentReference'])
    .select(sql<boolean>`status = 'approved' and from_date <= ${today}`.as('isHeld'))
    .where('requesterId', '=', employeeId)
    .where(sql<boolean>`(status = 'approved' or (status = 'pending' and to_date >= ${today}))`)
    .orderBy('fromDate')
    .limit(MAX_HANDOVER_ITEM_COUNT)
    .execute();
}
