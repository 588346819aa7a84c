import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createFieldError } from '../../http/errors.ts';
import { geocodeAddressTask } from '../../tasks/geocode-address.ts';
import type { Company, UpdateCompanyInput } from './schemas.ts';
import { archiveWorkingDays } from './working-days.ts';

export async function getCompany({ database, timeZone }: Context): Promise<Company> {
  return { ...(await database.selectFrom('company').selectAll().executeTakeFirstOrThrow()), timeZone };
}

export function updateCompany(outerContext: Context, changes: UpdateCompanyInput): Promise<Company> {
  return runInTransaction(outerContext, async (context) => {
    const storedCompany = await context.database
      .selectFrom('company')
      .selectAll()
      .forUpdate()
      .executeTakeFirstOrThrow();
    const company = { ...storedCompany, ...changes };
    if (company.workdayEnd <= company.workdayStart) {
      throw createFieldError('workdayEnd', 'The day must end after it starts.');
    }
    if (company.address !== storedCompany.address) Object.assign(company, { lat: null, lng: null });
    if (!isDeepStrictEqual(company.workingDays, storedCompany.workingDays)) {
      await archiveWorkingDays(context, storedCompany.workingDays);
    }

    await context.database.updateTable('company').set(company).execute();
    if (company.address && company.lat === null) {
      await context.taskQueue.enqueue(context, geocodeAddressTask, { table: 'company', address: company.address });
    }
    return getCompany(context);
  });
}
