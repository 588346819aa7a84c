import { sql } from 'kysely';
import type { Context } from '../context.ts';

/** Runs `callback` with a context whose `database` is a transaction. A nested call joins the outer transaction. */
export function runInTransaction<TContext extends Context, Result>(
  context: TContext,
  callback: (context: TContext) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) return callback(context);
  return context.database.transaction().execute((database) => callback({ ...context, database }));
}

/** Serializes the transactions that name the same `lockKey`, until commit or rollback. */
export async function acquireTransactionLock({ database }: Context, lockKey: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`.execute(database);
}
