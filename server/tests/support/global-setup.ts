import { buildTemporaryDatabaseUrl, createDatabaseIfMissing, dropTemporaryDatabases } from '../../dev/databases.ts';
import { loadDatabaseUrl } from '../../src/config.ts';
import { applyMigrations } from '../../src/db/migrations.ts';

/** Builds the template database that each worker clones. */
export async function setup(project) {
  const templateUrl = buildTemporaryDatabaseUrl(loadDatabaseUrl(process.env), 'test');
  await createDatabaseIfMissing(templateUrl);
  await applyMigrations(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropTemporaryDatabases(templateUrl);
}
