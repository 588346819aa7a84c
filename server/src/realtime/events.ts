import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../context.ts';

/** NOTIFY payloads must stay under 8,000 bytes. */
const MAX_KEYS_PER_NOTIFY = 75;

/** One kind of WebSocket event. Processes exchange record keys over NOTIFY, and each loads the records itself. */
export interface EventChannel<Schema extends z.ZodType = z.ZodType> {
  /** The PostgreSQL channel. */
  name: string;
  eventSchema: Schema;
  loadDeliveries(context: Context, keys: string[]): Promise<{ employeeIds: string[]; event: z.input<Schema> }[]>;
}

/** Carries ids of sessions whose sockets must close. */
export const SESSION_ENDED_CHANNEL = { name: 'session_ended' };

/** PostgreSQL delivers on commit, in commit order, and never after a rollback. A key has at most 100 bytes. */
export async function publishEvent({ database }: Context, channel: { name: string }, keys: string[]): Promise<void> {
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_NOTIFY) {
    const payload = JSON.stringify(keys.slice(index, index + MAX_KEYS_PER_NOTIFY));
    await sql`select pg_notify(${channel.name}, ${payload})`.execute(database);
  }
}
