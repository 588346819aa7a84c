import path from 'node:path';
import { Cli } from 'kysely-codegen';
import { loadDatabaseUrl } from '../src/config.ts';
import { applyMigrations } from '../src/db/migrations.ts';
import { runEntryPoint } from '../src/process.ts';
import { buildTemporaryDatabaseUrl, createDatabaseIfMissing, dropTemporaryDatabases } from './databases.ts';

await runEntryPoint(async () => {
  const databaseUrl = buildTemporaryDatabaseUrl(loadDatabaseUrl(process.env), 'types');
  await createDatabaseIfMissing(databaseUrl);
  try {
    await applyMigrations(databaseUrl);
    await new Cli().generate({
      url: databaseUrl,
      dialect: 'postgres',
      camelCase: true,
      excludePattern: '{pgmigrations,rate_limits}',
      logLevel: 'error',
      outFile: path.join(import.meta.dirname, '../src/db/tables.ts'),
      // Matches the type parsers in src/db/database.ts.
      typeMapping: { date: 'string', timestamptz: 'string', int8: 'number' },
    });
  } finally {
    await dropTemporaryDatabases(databaseUrl);
  }
});
