import { sql, type InferResult, type RawBuilder, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context, RequestContext } from '../../context.ts';
import { containsSearchText } from '../../db/search.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor, type Page } from '../../http/pagination.ts';
import { toInstant, type DateRange } from '../../time/calendar.ts';
import type { Actor } from '../employees/access.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { listAllowedActions } from './actions.ts';
import { isJobWithinDates } from './periods.ts';
import type { Job, ListJobsQuery } from './schemas.ts';

/** Rows for `toJob`. */
export function selectJobs({ database }: Context) {
  return database
    .selectFrom('jobs')
    .leftJoin('clients', 'clients.id', 'jobs.clientId')
    .leftJoin('properties', 'properties.id', 'jobs.propertyId')
    .select(['jobs.id', 'jobs.title', 'jobs.address', 'jobs.lat', 'jobs.lng', 'jobs.status', 'jobs.notes'])
    .select(['jobs.startAt as start', 'jobs.endAt as end', 'jobs.roofOpenedAt'])
    .select(['jobs.clientId', 'clients.phone as clientPhone'])
    .select(['jobs.propertyId', 'properties.label as propertyLabel'])
    .select(({ fn, selectFrom }) => [
      fn.coalesce('clients.name', 'jobs.unlistedClientName').as('clientName'),
      fn.coalesce('properties.roofType', sql<string>`''`).as('roofType'),
      fn.coalesce('properties.accessNotes', sql<string>`''`).as('accessNotes'),
      fn.coalesce('properties.hazards', sql<string>`''`).as('hazards'),
      jsonArrayFrom(
        selectFrom('jobAssignees')
          .innerJoin('employees', 'employees.id', 'jobAssignees.employeeId')
          .select([
            'employees.id',
            'employees.name',
            'employees.active',
            selectMediaUrl('employees.photoId').as('photoUrl'),
          ])
          .whereRef('jobAssignees.jobId', '=', 'jobs.id')
          .orderBy('employees.name')
          .orderBy('employees.id'),
      ).as('assignees'),
    ]);
}

export function toJob(actor: Actor, row: InferResult<ReturnType<typeof selectJobs>>[number]): Job {
  const job = { ...row, assigneeIds: row.assignees.map(({ id }) => id) };
  return { ...job, allowedActions: listAllowedActions(actor, job) };
}

/**
 * The SQL condition that one of `employeeIds` is assigned to a row of `jobs` that ends after the instant `endsAfter`.
 * That bound lets the index skip the employees' past jobs.
 */
export function isJobAssignedTo(employeeIds: string[], endsAfter = '-infinity'): RawBuilder<SqlBool> {
  return sql`exists (
    select from job_assignees
    where job_id = jobs.id and employee_id = any(${employeeIds}::uuid[]) and job_end_at > ${endsAfter}
  )`;
}

export async function getJob(context: RequestContext, id: string): Promise<Job> {
  const row = await selectJobs(context)
    .where('jobs.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('job'));
  return toJob(context.actor, row);
}

/** Reads the job and holds its row lock until the transaction ends. */
export async function getJobForUpdate(context: RequestContext, id: string): Promise<Job> {
  await context.database.selectFrom('jobs').select('id').where('id', '=', id).forUpdate().execute();
  return getJob(context, id);
}

/** The jobs of `assigneeIds` that overlap the dates and are not cancelled, by start. */
export async function listAssignedJobs(
  context: RequestContext,
  { assigneeIds, ...dateRange }: DateRange & { assigneeIds: string[] },
): Promise<Job[]> {
  const rows = await selectJobs(context)
    .where(isJobWithinDates(dateRange, context.timeZone))
    .where(isJobAssignedTo(assigneeIds, toInstant(dateRange.from, '00:00', context.timeZone)))
    .where('jobs.status', '!=', 'cancelled')
    .orderBy('jobs.startAt')
    .orderBy('jobs.id')
    .execute();
  return rows.map((row) => toJob(context.actor, row));
}

export async function listJobs(context: RequestContext, query: ListJobsQuery): Promise<Page<Job>> {
  const { q, limit, order = query.from ? 'asc' : 'desc' } = query;
  let pageIds = selectPageIds(context, { ...query, order });
  const endsAfter = query.from && toInstant(query.from, '00:00', context.timeZone);
  if (query.assigneeId) pageIds = pageIds.where(isJobAssignedTo([query.assigneeId], endsAfter));
  else if (endsAfter) pageIds = pageIds.where(await buildEndsAfterCondition(context, endsAfter));
  // Each search branch has its own limit, so PostgreSQL can pick an index for each; an OR reads every job.
  const matchingIds = q
    ? sql<string>`(${pageIds.where(containsSearchText(sql.ref('jobs.searchText'), q))}
        union ${pageIds.where('jobs.clientId', 'in', selectClientIdsByName(context, q))})`
    : pageIds;

  const rows = await selectJobs(context)
    .where('jobs.id', 'in', matchingIds)
    .orderBy('jobs.startAt', order)
    .orderBy('jobs.id', order)
    .limit(limit + 1)
    .execute();
  const jobs = rows.map((row) => toJob(context.actor, row));
  return buildPage(jobs, limit, (job) => [job.start, job.id]);
}

function selectPageIds({ database, timeZone }: Context, filter: ListJobsQuery & { order: 'asc' | 'desc' }) {
  const { to, clientId, propertyId, status, order, cursor, limit } = filter;
  let query = database.selectFrom('jobs').select('jobs.id');
  if (to) query = query.where('jobs.startAt', '<', toInstant(to, '24:00', timeZone));
  if (clientId) query = query.where('jobs.clientId', '=', clientId);
  if (propertyId) query = query.where('jobs.propertyId', '=', propertyId);
  if (status) query = query.where('jobs.status', '=', status);
  return query
    .where(isAfterCursor(['jobs.startAt', 'jobs.id'], order, cursor))
    .orderBy('jobs.startAt', order)
    .orderBy('jobs.id', order)
    .limit(limit + 1);
}

/** The SQL condition that a row of `jobs` ends after `instant`. */
async function buildEndsAfterCondition({ database }: Context, instant: string) {
  const ongoingJobs = await database
    .selectFrom('jobs')
    .select('startAt')
    .where(sql<SqlBool>`tstzrange(start_at, end_at) @> ${instant}::timestamptz`)
    .execute();
  // A constant lower bound on start_at keeps a scan in that order from reading every past job.
  const [earliestStart = instant] = ongoingJobs.map(({ startAt }) => startAt).sort();
  return sql<SqlBool>`jobs.end_at > ${instant} and jobs.start_at >= ${earliestStart}`;
}

export function selectClientIdsByName({ database }: Context, searchQuery: string) {
  // searchText has the trigram index, but also holds the client's address.
  return database
    .selectFrom('clients')
    .select('clients.id')
    .where(containsSearchText(sql.ref('clients.searchText'), searchQuery))
    .where(containsSearchText(sql.ref('clients.sortName'), searchQuery));
}
