import type { RequestContext } from '../../context.ts';
import { getToday, toInstant } from '../../time/calendar.ts';
import { listEmployeeAppointments } from '../appointments/queries.ts';
import { getApprovalCounts } from '../approvals/service.ts';
import { listLatestNews, listProcessesToConfirm } from '../articles/queries.ts';
import { listFollowUps } from '../call-logs/queries.ts';
import { listHomeCallouts } from '../callouts/queries.ts';
import { ACTIVE_JOB_STATUSES } from '../jobs/actions.ts';
import { isJobAssignedTo, listAssignedJobs, selectJobs, toJob } from '../jobs/queries.ts';
import { listRoofChecks } from '../open-roofs/service.ts';
import { getHoursSummary } from '../time-entries/queries.ts';

/** Enough for a phone that stays offline overnight to show the next day's jobs. */
const UPCOMING_JOB_COUNT = 10;
const NEWS_COUNT = 2;
const PROCESS_COUNT = 3;

export async function getHome(context: RequestContext) {
  const date = getToday(context);
  const dateRange = { from: date, to: date };
  const employeeIds = [context.actor.id];
  const [
    jobs,
    upcomingJobs,
    callouts,
    appointments,
    followUps,
    roofChecks,
    hours,
    approvals,
    news,
    processesToConfirm,
  ] = await Promise.all([
    listAssignedJobs(context, { ...dateRange, assigneeIds: employeeIds }),
    listUpcomingJobs(context, date),
    listHomeCallouts(context, date),
    listEmployeeAppointments(context, employeeIds, dateRange),
    listFollowUps(context, date),
    listRoofChecks(context, date),
    getHoursSummary(context),
    getApprovalCounts(context),
    listLatestNews(context, NEWS_COUNT),
    listProcessesToConfirm(context, PROCESS_COUNT),
  ]);
  return {
    date,
    jobs,
    upcomingJobs,
    callouts,
    appointments,
    followUps,
    roofChecks,
    hours,
    approvals,
    news,
    processesToConfirm,
  };
}

async function listUpcomingJobs(context: RequestContext, date: string) {
  const dayEnd = toInstant(date, '24:00', context.timeZone);
  const rows = await selectJobs(context)
    .where('jobs.startAt', '>=', dayEnd)
    .where('jobs.status', 'in', ACTIVE_JOB_STATUSES)
    .where(isJobAssignedTo([context.actor.id], dayEnd))
    .orderBy('jobs.startAt')
    .orderBy('jobs.id')
    .limit(UPCOMING_JOB_COUNT)
    .execute();
  return rows.map((row) => toJob(context.actor, row));
}
