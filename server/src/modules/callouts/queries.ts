import { sql } from 'kysely';
import type { Context, RequestContext } from '../../context.ts';
import { containsSearchText } from '../../db/search.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, isAfterCursor, type Page } from '../../http/pagination.ts';
import { toInstant, toInstantRange } from '../../time/calendar.ts';
import type { Actor } from '../employees/access.ts';
import { selectPhotos } from '../media/attachments.ts';
import { listCalloutActions } from './actions.ts';
import type { Callout, ListCalloutsQuery } from './schemas.ts';

const MAX_DAY_CALLOUT_COUNT = 200;

type CalloutRow = Omit<Callout, 'photoIds' | 'syncState' | 'allowedActions'>;

// Names come from subqueries, which PostgreSQL evaluates after the sort and limit, unlike joins.
function selectCallouts({ database }: Context) {
  return database
    .selectFrom('callouts')
    .select(['id', 'jobId', 'clientId', 'clientName', 'address', 'comments', 'urgent', 'authorId', 'createdAt'])
    .select(({ selectFrom }) => [
      selectFrom('jobs').select('title').whereRef('jobs.id', '=', 'callouts.jobId').as('jobTitle'),
      selectFrom('employees')
        .select('name')
        .whereRef('employees.id', '=', 'callouts.authorId')
        .$asScalar()
        .$notNull()
        .as('authorName'),
      selectPhotos('callout', 'callouts.id').as('photos'),
    ]);
}

function toCallout(actor: Actor, row: CalloutRow): Callout {
  return {
    ...row,
    photoIds: row.photos.map(({ id }) => id),
    syncState: 'synced',
    allowedActions: listCalloutActions(actor, row),
  };
}

export async function getCallout(context: RequestContext, id: string): Promise<Callout> {
  const row = await selectCallouts(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('callout'));
  return toCallout(context.actor, row);
}

export async function listCallouts(context: RequestContext, filter: ListCalloutsQuery): Promise<Page<Callout>> {
  const { database, timeZone, actor } = context;
  const { q, from, to, jobId, clientId, propertyId, authorId, hasJob, urgent, cursor, limit } = filter;

  let query = selectCallouts(context).where(isAfterCursor(['createdAt', 'id'], 'desc', cursor));
  if (q) query = query.where(containsSearchText(sql.ref('searchText'), q));
  if (from) query = query.where('createdAt', '>=', toInstant(from, '00:00', timeZone));
  if (to) query = query.where('createdAt', '<', toInstant(to, '24:00', timeZone));
  if (jobId) query = query.where('jobId', '=', jobId);
  if (clientId) query = query.where('clientId', '=', clientId);
  if (authorId) query = query.where('authorId', '=', authorId);
  if (hasJob !== undefined) query = query.where('jobId', hasJob ? 'is not' : 'is', null);
  if (urgent !== undefined) query = query.where('urgent', '=', urgent);
  if (propertyId) {
    query = query.where('jobId', 'in', database.selectFrom('jobs').select('id').where('propertyId', '=', propertyId));
  }

  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const callouts = rows.map((row) => toCallout(actor, row));
  return buildPage(callouts, limit, (callout) => [callout.createdAt, callout.id]);
}

/** The callouts of `date` that the actor wrote or that belong to one of the actor's jobs, oldest first. */
export async function listHomeCallouts(context: RequestContext, date: string): Promise<Callout[]> {
  const { actor, timeZone } = context;
  const { start, end } = toInstantRange({ from: date, to: date }, timeZone);
  const rows = await selectCallouts(context)
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end)
    .where(({ eb, exists, selectFrom }) =>
      eb('authorId', '=', actor.id).or(
        exists(
          selectFrom('jobAssignees')
            .select('employeeId')
            .whereRef('jobAssignees.jobId', '=', 'callouts.jobId')
            .where('employeeId', '=', actor.id),
        ),
      ),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .limit(MAX_DAY_CALLOUT_COUNT)
    .execute();
  return rows.map((row) => toCallout(actor, row));
}
