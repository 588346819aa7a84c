import { sql } from 'kysely';
import type { Context, RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { acquireTransactionLock, runInTransaction } from '../../db/transaction.ts';
import { createFieldError, createForbiddenError } from '../../http/errors.ts';
import { getNow } from '../../time/calendar.ts';
import { listActiveEmployeeIds, listReviewerIds } from '../employees/access.ts';
import { setAttachments } from '../media/attachments.ts';
import { sendNotifications } from '../notifications/send.ts';
import { getCallout } from './queries.ts';
import type { Callout, CreateCalloutInput, UpdateCalloutInput } from './schemas.ts';

export function createCallout(outerContext: RequestContext, input: CreateCalloutInput) {
  const { photoIds, photoLabels, createdAt, ...values } = input;
  return createIdempotently(outerContext, {
    table: 'callouts',
    authorColumn: 'authorId',
    id: input.id,
    async insert(context, id) {
      const now = getNow(context);
      await assertJobExists(context, input.jobId);
      const callout = await context.database
        .insertInto('callouts')
        .values({
          ...values,
          id,
          clientName: await resolveClientName(context, input),
          authorId: context.actor.id,
          createdAt: createdAt && createdAt < now ? createdAt : now,
        })
        .returning(['id', 'clientName', 'address', 'urgent'])
        .executeTakeFirstOrThrow();
      await savePhotos(context, id, { photoIds, photoLabels });
      await notifyManagers(context, callout);
    },
    load: getCallout,
  });
}

export function updateCallout(outerContext: RequestContext, id: string, input: UpdateCalloutInput) {
  const { photoIds, photoLabels, ...changes } = input;
  return runInTransaction(outerContext, async (context) => {
    await acquireTransactionLock(context, id);
    const previousCallout = await getCallout(context, id);
    if (!previousCallout.allowedActions.includes('edit')) {
      throw createForbiddenError('Only the author of this callout can edit it.');
    }
    await assertJobExists(context, changes.jobId);
    const clientName = await resolveClientName(context, { ...previousCallout, ...changes });
    await context.database
      .updateTable('callouts')
      .set({ ...changes, clientName })
      .where('id', '=', id)
      .execute();
    await savePhotos(context, id, { photoIds, photoLabels });

    const callout = await getCallout(context, id);
    if (callout.urgent && !previousCallout.urgent) await notifyManagers(context, callout);
    return callout;
  });
}

// A cancelled job and an archived client are accepted, because the callout may have been queued before the change.
async function assertJobExists({ database }: Context, jobId: string | null | undefined): Promise<void> {
  if (!jobId) return;
  await database
    .selectFrom('jobs')
    .select('id')
    .where('id', '=', jobId)
    .executeTakeFirstOrThrow(() => createFieldError('jobId', 'This job no longer exists. Choose another, or none.'));
}

async function resolveClientName({ database }: Context, { clientId, clientName }: UpdateCalloutInput): Promise<string> {
  if (!clientId) {
    if (!clientName) throw createFieldError('clientName', 'Choose a client or type a name.');
    return clientName;
  }
  const client = await database
    .selectFrom('clients')
    .select('name')
    .where('id', '=', clientId)
    .executeTakeFirstOrThrow(() => createFieldError('clientId', 'This client is no longer in the directory.'));
  return client.name;
}

async function savePhotos(
  context: RequestContext,
  calloutId: string,
  { photoIds, photoLabels = [] }: Pick<UpdateCalloutInput, 'photoIds' | 'photoLabels'>,
): Promise<void> {
  if (photoIds) {
    await setAttachments(context, {
      ownerType: 'callout',
      ownerId: calloutId,
      mediaIds: photoIds,
      fieldName: 'photoIds',
    });
  }
  if (photoLabels.length === 0) return;
  await sql`
    update media set caption = coalesce(labels.caption, ''), tag = labels.tag
    from jsonb_to_recordset(${JSON.stringify(photoLabels)}) as labels (id uuid, caption text, tag photo_tag)
    where media.id = labels.id and owner_type = 'callout' and owner_id = ${calloutId}
  `.execute(context.database);
}

/** A callout goes to the author's managers. An urgent one goes to every manager and admin. */
async function notifyManagers(
  context: RequestContext,
  { id, clientName, address, urgent }: Pick<Callout, 'id' | 'clientName' | 'address' | 'urgent'>,
): Promise<void> {
  const { actor } = context;
  await sendNotifications(context, {
    employeeIds: await (urgent ? listActiveEmployeeIds(context, 'manager') : listReviewerIds(context, actor)),
    category: 'callout',
    title: `${urgent ? 'Urgent' : 'New'} callout from ${actor.name}`,
    body: `${clientName}, ${address}`,
    target: `/callouts/${id}`,
  });
}
