import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { RequestContext } from '../context.ts';
import { createConflictError } from '../http/errors.ts';
import type { DB } from './tables.ts';
import { acquireTransactionLock, runInTransaction } from './transaction.ts';

export interface CreateResult<Record> {
  record: Record;
  isReplay: boolean;
}

interface CreateOptions<Table extends keyof DB, Record> {
  table: Table;
  authorColumn: keyof DB[Table] & string;
  /** The client-generated id, if the request has one. */
  id: string | undefined;
  /** Validates, inserts and notifies. It is not called for a replay. */
  insert: (context: RequestContext, id: string) => Promise<unknown>;
  load: (context: RequestContext, id: string) => Promise<Record>;
}

/** Creates a record in one transaction. A replay of `id` by its author returns the stored record. */
export function createIdempotently<Table extends keyof DB, Record>(
  outerContext: RequestContext,
  { table, authorColumn, id = randomUUID(), insert, load }: CreateOptions<Table, Record>,
): Promise<CreateResult<Record>> {
  return runInTransaction(outerContext, async (context) => {
    await acquireTransactionLock(context, id);
    const { rows } = await sql<{ authorId: string | null }>`
      select ${sql.ref(authorColumn)} as author_id from ${sql.table(table)} where id = ${id}
    `.execute(context.database);
    const [existingRow] = rows;

    if (!existingRow) await insert(context, id);
    else if (existingRow.authorId !== context.actor.id) {
      throw createConflictError('id_conflict', 'Someone else already saved this record.');
    }
    return { record: await load(context, id), isReplay: existingRow !== undefined };
  });
}
