import type { Context } from '../../src/context.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { seedClients } from './clients.ts';
import { seedEmployees } from './employees.ts';
import { seedJobs } from './jobs.ts';
import { seedDirectory } from './directory.ts';
import { seedCallouts } from './callouts.ts';
import { seedHours } from './hours.ts';
import { seedSales } from './sales.ts';
import { seedEquipment } from './equipment.ts';
import { seedPlanning } from './planning.ts';
import { seedMessages } from './messages.ts';
import { seedArticles } from './articles.ts';

/** Fills a database that has no employee with the sample company. */
export async function seedEmptyDatabase(outerContext: Context): Promise<void> {
  if (await outerContext.database.selectFrom('employees').select('id').limit(1).executeTakeFirst()) return;

  await runInTransaction(outerContext, async (context) => {
    const employees = await seedEmployees(context);
    const clients = await seedClients(context, employees);
    const jobs = await seedJobs(context, { employees, clients });
    const steps = [
      seedDirectory,
      seedCallouts,
      seedHours,
      seedSales,
      seedEquipment,
      seedPlanning,
      seedMessages,
      seedArticles,
    ];
    for (const runStep of steps) await runStep(context, { employees, clients, jobs });
  });
}
