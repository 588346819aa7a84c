import { subHours } from 'date-fns';
import type { RequestContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createForbiddenError } from '../../http/errors.ts';
import { openRoofAlertTask } from '../../tasks/open-roof-alerts.ts';
import { getNow, toInstant } from '../../time/calendar.ts';
import { getCompany } from '../company/service.ts';
import { isActionPermitted, isJobActive } from '../jobs/actions.ts';
import { getJob, getJobForUpdate, isJobAssignedTo, selectJobs, toJob } from '../jobs/queries.ts';

const FORBIDDEN_MESSAGE = 'Only the crew or a manager can mark this roof.';
const MAX_CHECK_COUNT = 20;
const CHECK_LEAD_HOURS = 1;

export function markRoofOpen(outerContext: RequestContext, jobId: string) {
  return runInTransaction(outerContext, async (context) => {
    const job = await getJobForUpdate(context, jobId);
    if (!isActionPermitted(context.actor, job, 'open_roof')) throw createForbiddenError(FORBIDDEN_MESSAGE);
    if (!isJobActive(job)) throw createConflictError('job_closed', 'This job is over. Ask a manager to reopen it.');

    await saveRoofState(context, jobId, job.roofOpenedAt ?? getNow(context));
    await context.taskQueue.enqueue(context, openRoofAlertTask, { jobId });
    return getJob(context, jobId);
  });
}

export function markRoofCovered(outerContext: RequestContext, jobId: string) {
  return runInTransaction(outerContext, async (context) => {
    const job = await getJobForUpdate(context, jobId);
    if (!isActionPermitted(context.actor, job, 'cover_roof')) throw createForbiddenError(FORBIDDEN_MESSAGE);

    await saveRoofState(context, jobId, null);
    // A roof that is opened again needs a new warning, even about the same weather.
    await context.database.deleteFrom('openRoofAlerts').where('jobId', '=', jobId).execute();
    return getJob(context, jobId);
  });
}

async function saveRoofState(context: RequestContext, jobId: string, roofOpenedAt: string | null): Promise<void> {
  await context.database
    .updateTable('jobs')
    .set({ roofOpenedAt, roofCheckedAt: getNow(context) })
    .where('id', '=', jobId)
    .execute();
}

/** The actor's jobs in progress whose roof nobody has marked since the end of the work on `date` came near. */
export async function listRoofChecks(context: RequestContext, date: string) {
  const { actor, timeZone } = context;
  const [{ workdayEnd }, rows] = await Promise.all([
    getCompany(context),
    selectJobs(context)
      .select('jobs.roofCheckedAt')
      .where('jobs.status', '=', 'in_progress')
      .where(isJobAssignedTo([actor.id]))
      .orderBy('jobs.startAt', 'desc')
      .limit(MAX_CHECK_COUNT)
      .execute(),
  ]);
  const dayStart = toInstant(date, '00:00', timeZone);
  const workdayDueAt = subHours(toInstant(date, workdayEnd, timeZone), CHECK_LEAD_HOURS).toISOString();

  return rows.flatMap((row) => {
    const endsEarlierThatDay = row.end > dayStart && row.end < workdayDueAt;
    const dueAt = endsEarlierThatDay ? row.end : workdayDueAt;
    return row.roofCheckedAt && row.roofCheckedAt >= dueAt ? [] : [{ job: toJob(actor, row), dueAt }];
  });
}
