import type { Context } from '../../src/context.ts';
import { OFFICE_COORDINATES } from '../stand-ins.ts';
import { insertEach } from './insert-each.ts';

const EMPLOYEES = {
  foreman: { name: 'Sam Rivière', login: 'sam', role: 'field', team: 'North', phone: '+33 6 39 98 00 12' },
  roofer: { name: 'Léa Martin', login: 'lea', role: 'field', team: 'North', phone: '+33 6 39 98 00 13' },
  apprentice: { name: 'Jules Diallo', login: 'jules', role: 'field', team: 'North', phone: '+33 6 39 98 00 14' },
  newHire: { name: 'Noah Petit', login: 'noah', role: 'field', team: 'North', phone: '+33 6 39 98 00 15' },
  southForeman: { name: 'Karim Haddad', login: 'karim', role: 'field', team: 'South', phone: '+33 6 39 98 00 21' },
  southRoofer: { name: 'Inès Moreau', login: 'ines', role: 'field', team: 'South', phone: '+33 6 39 98 00 22' },
  sales: { name: 'Chloé Bernard', login: 'chloe', role: 'sales', team: 'North', phone: '+33 6 39 98 00 31' },
  manager: { name: 'Marc Lefèvre', login: 'marc', role: 'manager', team: 'North', phone: '+33 6 39 98 00 41' },
  southManager: { name: 'Sofia Rossi', login: 'sofia', role: 'manager', team: 'South', phone: '+33 6 39 98 00 42' },
  admin: { name: 'Anne Dubois', login: 'anne', role: 'admin', team: 'Office', phone: '+33 6 39 98 00 51' },
} as const;

export async function seedEmployees({ database }: Context) {
  await database
    .updateTable('company')
    .set({ name: 'Ridgecap Roofing', address: '12 Depot Lane, Lyon', ...OFFICE_COORDINATES })
    .execute();
  return insertEach(EMPLOYEES, ({ login, ...employee }) =>
    database
      .insertInto('employees')
      .values({ ...employee, email: `${login}@ridgecap.example` })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
