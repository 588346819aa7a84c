import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ConfigurationError, loadDatabaseUrl } from '../config.ts';
import { createDatabase, createPool } from '../db/database.ts';
import { assertMigrationsApplied } from '../db/migrations.ts';
import { emailSchema, nameSchema } from '../http/fields.ts';
import { runEntryPoint } from '../process.ts';

const argumentsSchema = z.object({ email: emailSchema, name: nameSchema });

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { email: { type: 'string' }, name: { type: 'string' } }, strict: false });
  const { data: admin } = argumentsSchema.safeParse(values);
  if (!admin) throw new ConfigurationError('Usage: npm run create-admin -- --email <valid address> --name <name>');

  const databaseUrl = loadDatabaseUrl(process.env);
  await assertMigrationsApplied(databaseUrl);
  const database = createDatabase(createPool(databaseUrl, console.error));
  const insertedRow = await database
    .insertInto('employees')
    .values({ ...admin, role: 'admin', team: 'Office' })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  await database.destroy();

  if (!insertedRow) throw new ConfigurationError(`An employee with email "${admin.email}" already exists`);
  console.log(`Created administrator ${admin.email}`);
});
