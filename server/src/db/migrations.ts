import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { ConfigurationError } from '../config.ts';
import { connectClient } from './database.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations and returns their names. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'pgmigrations',
      singleTransaction: true,
      log: () => undefined,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    await client.end();
  }
}

export async function assertMigrationsApplied(databaseUrl: string): Promise<void> {
  const appliedNames = await listAppliedMigrations(databaseUrl);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new ConfigurationError(`Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate".`);
  }
}

async function listAppliedMigrations(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    const table = await client.query("select 1 from pg_tables where tablename = 'pgmigrations'");
    if (table.rowCount === 0) return [];
    const { rows } = await client.query<{ name: string }>('select name from pgmigrations');
    return rows.map((row) => row.name);
  } finally {
    await client.end();
  }
}
