import type { Context, RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { acquireTransactionLock, runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createFieldError } from '../../http/errors.ts';
import { geocodeAddressTask } from '../../tasks/geocode-address.ts';
import type { Period } from '../../time/calendar.ts';
import { assertEmployeesActive } from '../employees/access.ts';
import { assertCrewAvailable } from '../planning/service.ts';
import { moveJobReservations } from '../reservations/job-reservations.ts';
import { assertActionAllowed, isJobActive } from './actions.ts';
import { notifyCrew, notifyOfChanges } from './notifications.ts';
import { assertValidPeriod, getMovedEnd, toDateRange } from './periods.ts';
import { getJob, getJobForUpdate } from './queries.ts';
import type { CreateJobInput, Job, RescheduleJobInput, UpdateJobInput } from './schemas.ts';
import { EMPTY_SITE, resolveJobSite, type JobSite } from './site.ts';

export function createJob(context: RequestContext, input: CreateJobInput) {
  return createIdempotently(context, {
    table: 'jobs',
    authorColumn: 'createdById',
    id: input.id,
    insert: (transactionContext, id) => insertJob(transactionContext, id, input),
    load: getJob,
  });
}

async function insertJob(context: RequestContext, id: string, input: CreateJobInput): Promise<void> {
  const { database, actor } = context;
  const { title, notes, start, end, calloutId, assigneeIds = [] } = input;
  assertValidPeriod(input);
  const callout = calloutId ? await getUnlinkedCalloutForUpdate(context, calloutId) : undefined;
  const site = await resolveJobSite(context, { ...EMPTY_SITE, ...callout }, input);
  if (!site.address) throw createFieldError('address', 'Enter an address.');

  const unlistedClientName = callout?.clientId === null && site.clientId === null ? callout.clientName : null;
  await database
    .insertInto('jobs')
    .values({ ...site, id, title, notes, unlistedClientName, startAt: start, endAt: end, createdById: actor.id })
    .execute();
  await setAssignees(context, { id, assigneeIds: [] }, assigneeIds);
  if (calloutId) await database.updateTable('callouts').set({ jobId: id }).where('id', '=', calloutId).execute();
  await enqueueGeocoding(context, site);
  await notifyCrew(context, await getJob(context, id), 'New job');
}

export function updateJob(context: RequestContext, id: string, changes: UpdateJobInput): Promise<Job> {
  return editJob(context, id, () => changes);
}

export function rescheduleJob(context: RequestContext, id: string, input: RescheduleJobInput): Promise<Job> {
  return editJob(context, id, (job) => {
    assertActionAllowed(context.actor, job, 'reschedule');
    return { start: input.start, end: input.end ?? getMovedEnd(job, input.start, context.timeZone) };
  });
}

function editJob(outerContext: RequestContext, id: string, getChanges: (job: Job) => UpdateJobInput): Promise<Job> {
  return runInTransaction(outerContext, async (context) => {
    // Without this lock, two concurrent moves could each find the same employee free.
    await acquireTransactionLock(context, 'job-schedule');
    const previousJob = await getJobForUpdate(context, id);
    const changes = getChanges(previousJob);
    const { title, notes, assigneeIds, start = previousJob.start, end = previousJob.end } = changes;
    assertValidPeriod({ start, end });
    const site = await resolveJobSite(context, previousJob, changes);
    const hasNewClient = changes.clientId !== undefined || site.clientId !== null;

    await context.database
      .updateTable('jobs')
      .set({ ...site, title, notes, startAt: start, endAt: end, ...(hasNewClient && { unlistedClientName: null }) })
      .where('id', '=', id)
      .execute();
    if (assigneeIds) await setAssignees(context, previousJob, assigneeIds);
    const job = await getJob(context, id);

    if (isJobActive(job) && (start !== previousJob.start || end !== previousJob.end)) {
      await moveCrewAndEquipment(context, job, previousJob);
    }
    await enqueueGeocoding(context, site);
    await notifyOfChanges(context, previousJob, job);
    return job;
  });
}

/** Throws a 409 that names the employee or the item that is not free on the new dates of `job`. */
async function moveCrewAndEquipment(context: RequestContext, job: Job, previousPeriod: Period): Promise<void> {
  await assertCrewAvailable(context, job);
  await moveJobReservations(
    context,
    job.id,
    toDateRange(previousPeriod, context.timeZone),
    toDateRange(job, context.timeZone),
  );
}

/** A deactivated employee may stay on a job, but cannot be added to one. */
async function setAssignees(context: Context, job: Pick<Job, 'id' | 'assigneeIds'>, assigneeIds: string[]) {
  const addedIds = assigneeIds.filter((employeeId) => !job.assigneeIds.includes(employeeId));
  const removedIds = job.assigneeIds.filter((employeeId) => !assigneeIds.includes(employeeId));
  await assertEmployeesActive(context, addedIds, 'assigneeIds');
  if (addedIds.length > 0) {
    await context.database
      .insertInto('jobAssignees')
      .values(addedIds.map((employeeId) => ({ jobId: job.id, employeeId })))
      .execute();
  }
  if (removedIds.length > 0) {
    await context.database
      .deleteFrom('jobAssignees')
      .where('jobId', '=', job.id)
      .where('employeeId', 'in', removedIds)
      .execute();
  }
}

async function getUnlinkedCalloutForUpdate({ database }: Context, id: string) {
  const { jobId, ...callout } = await database
    .selectFrom('callouts')
    .select(['jobId', 'clientId', 'clientName', 'address'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createFieldError('calloutId', 'This callout was not found.'));
  if (jobId) throw createConflictError('callout_has_job', 'This callout already has a job.');
  return callout;
}

async function enqueueGeocoding(context: Context, { lat, address }: JobSite): Promise<void> {
  if (lat === null) await context.taskQueue.enqueue(context, geocodeAddressTask, { table: 'jobs', address });
}
