import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectClient } from '../src/db/database.ts';

// Creates and drops databases on the PostgreSQL server of a URL, for development, tests and benchmarks.

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function buildTemporaryDatabaseUrl(databaseUrl: string, purpose: string): string {
  return replaceDatabaseName(databaseUrl, `ridgecap_${purpose}_${randomBytes(4).toString('hex')}`);
}

/** Returns false when the database already exists. */
export async function createDatabaseIfMissing(databaseUrl: string, templateName = 'template1'): Promise<boolean> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runServerQuery(databaseUrl, 'select from pg_database where datname = $1', [databaseName]);
  if (rowCount !== 0) return false;
  await runServerQuery(
    databaseUrl,
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
  );
  return true;
}

/** Drops the database, and those whose names extend its name. */
export async function dropTemporaryDatabases(databaseUrl: string): Promise<void> {
  const namePrefix = getDatabaseName(databaseUrl);
  if (!/^ridgecap_\w+_[0-9a-f]{8}$/.test(namePrefix)) throw new Error(`"${namePrefix}" is not a temporary database`);
  const { rows } = await runServerQuery(databaseUrl, 'select datname from pg_database where starts_with(datname, $1)', [
    namePrefix,
  ]);
  // WITH (FORCE) fails for a role that may not terminate an autovacuum worker; a plain DROP stops that worker itself.
  await runServerQuery(
    databaseUrl,
    'select pg_terminate_backend(pid) from pg_stat_activity where starts_with(datname, $1) and usename = current_user',
    [namePrefix],
  );
  await Promise.all(
    rows.map(({ datname }) => runServerQuery(databaseUrl, `drop database ${pg.escapeIdentifier(datname)}`)),
  );
}

async function runServerQuery(databaseUrl: string, statement: string, values: string[] = []) {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query<{ datname: string }>(statement, values);
  } finally {
    await client.end();
  }
}
