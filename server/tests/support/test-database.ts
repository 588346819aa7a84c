import { sql } from 'kysely';
import { inject } from 'vitest';
import { createDatabaseIfMissing, getDatabaseName, replaceDatabaseName } from '../../dev/databases.ts';

/** Tables with one row, which their migration inserts with default values. */
const SINGLETON_TABLES = ['company', 'message_counter'];

/** Clones the template once for each `suffix` and returns the clone's URL. */
export async function createTestDatabase(suffix = process.env.VITEST_POOL_ID) {
  const templateUrl = inject('templateUrl');
  const templateName = getDatabaseName(templateUrl);
  const databaseUrl = replaceDatabaseName(templateUrl, `${templateName}_${suffix}`);
  await createDatabaseIfMissing(databaseUrl, templateName);
  return databaseUrl;
}

/** One DELETE statement over all tables is much faster than TRUNCATE, and foreign keys are checked at its end. */
export async function resetTables(database) {
  const { rows } =
    await sql`select tablename from pg_tables where schemaname = 'public' and tablename <> 'pgmigrations'`.execute(
      database,
    );
  const tableNames = rows.map((row) => row.tablename);
  const deletions = tableNames.map((name) => `deleted_${name} as (delete from ${name})`);
  const insertions = SINGLETON_TABLES.filter((name) => tableNames.includes(name)).map(
    (name) => `insert into ${name} default values`,
  );
  await sql.raw([`with ${deletions.join(', ')} select`, ...insertions].join(';')).execute(database);
}
