import { Kysely, type LogConfig } from 'kysely';
import pg from 'pg';
import { ConfigurationError } from '../config.ts';
import { camelCasePlugin, SnakeCaseDialect } from './camel-case.ts';
import type { DB } from './tables.ts';

export type Database = Kysely<DB>;

/** Only TCP keepalive detects a connection that is lost silently. The system's default delay is two hours. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** JIT compilation and starting parallel workers each cost more than a query here takes to run. */
export const SESSION_OPTIONS = '-c TimeZone=UTC -c jit=off -c max_parallel_workers_per_gather=0';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

// dev/generate-table-types.ts declares the same mapping to the type generator.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (value) => value);
typeParsers.setTypeParser(builtins.TIME, (value) => value.slice(0, 'HH:mm'.length));
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString());
typeParsers.setTypeParser(builtins.INT8, Number);

export function createPool(databaseUrl: string, onConnectionError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: typeParsers,
    ...CONNECTION_OPTIONS,
    options: SESSION_OPTIONS,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool, log?: LogConfig): Database {
  return new Kysely<DB>({ dialect: new SnakeCaseDialect({ pool }), plugins: [camelCasePlugin], log });
}

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, ...CONNECTION_OPTIONS });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:port/database.',
    );
  }
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
