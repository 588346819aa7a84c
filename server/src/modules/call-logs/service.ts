import type { RequestContext } from '../../context.ts';
import { createIdempotently } from '../../db/idempotent-create.ts';
import { acquireTransactionLock, runInTransaction } from '../../db/transaction.ts';
import { createFieldError, createForbiddenError } from '../../http/errors.ts';
import { toLocalDate } from '../../time/calendar.ts';
import { getCallLog } from './queries.ts';
import type { CallLog, CreateCallLogInput, UpdateCallLogInput } from './schemas.ts';

/** How far the phone's clock may run ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export function createCallLog(outerContext: RequestContext, input: CreateCallLogInput) {
  return createIdempotently(outerContext, {
    table: 'callLogs',
    authorColumn: 'ownerId',
    id: input.id,
    insert(context, id) {
      assertDatesValid(context, input);
      return context.database
        .insertInto('callLogs')
        .values({ ...input, id, ownerId: context.actor.id })
        .execute();
    },
    load: getCallLog,
  });
}

export function updateCallLog(outerContext: RequestContext, id: string, changes: UpdateCallLogInput) {
  return runInTransaction(outerContext, async (context) => {
    const callLog = await lockCallLog(context, id, 'edit');
    assertDatesValid(context, { ...callLog, ...changes });
    // Setting `id` keeps the statement valid when `changes` is empty.
    await context.database
      .updateTable('callLogs')
      .set({ ...changes, id })
      .where('id', '=', id)
      .execute();
    return getCallLog(context, id);
  });
}

export function deleteCallLog(outerContext: RequestContext, id: string): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    await lockCallLog(context, id, 'delete');
    await context.database.deleteFrom('callLogs').where('id', '=', id).execute();
  });
}

async function lockCallLog(context: RequestContext, id: string, action: CallLog['allowedActions'][number]) {
  await acquireTransactionLock(context, id);
  const callLog = await getCallLog(context, id);
  if (!callLog.allowedActions.includes(action)) {
    throw createForbiddenError(`Only ${callLog.ownerName} can ${action} this call.`);
  }
  return callLog;
}

function assertDatesValid(
  { clock, timeZone }: RequestContext,
  { at, followUpDate }: Pick<CreateCallLogInput, 'at' | 'followUpDate'>,
): void {
  if (Date.parse(at) > clock.now().getTime() + MAX_CLOCK_SKEW_MS) {
    throw createFieldError('at', 'A call cannot be logged before it happens.');
  }
  if (followUpDate && followUpDate < toLocalDate(at, timeZone)) {
    throw createFieldError('followUpDate', 'The follow-up cannot be before the call.');
  }
}
