import { loadDatabaseUrl } from '../config.ts';
import { applyMigrations } from '../db/migrations.ts';
import { runEntryPoint } from '../process.ts';

await runEntryPoint(async () => {
  const migrationNames = await applyMigrations(loadDatabaseUrl(process.env));
  console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'No pending migrations');
});
