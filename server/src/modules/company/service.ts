import type { Context } from '../../context.ts';
import type { Company } from './schemas.ts';

export async function getCompany({ database, timeZone }: Context): Promise<Company> {
  return { ...(await database.selectFrom('company').selectAll().executeTakeFirstOrThrow()), timeZone };
}
