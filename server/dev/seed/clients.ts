import type { Context } from '../../src/context.ts';
import { insertEach } from './insert-each.ts';
import type { SampleCompany } from './sample-company.ts';

const CLIENTS = {
  orchard: {
    name: 'Orchard Residences',
    type: 'company',
    address: '18 Orchard Road, Lyon',
    city: 'Lyon',
    phone: '+33 4 65 71 10 01',
    email: 'office@orchard.example',
  },
  garnier: {
    name: 'Hélène Garnier',
    type: 'person',
    address: '4 Mill Lane, Lyon',
    city: 'Lyon',
    phone: '+33 6 39 98 10 02',
    email: 'helene@garnier.example',
  },
  bakery: {
    name: 'Quay Street Bakery',
    type: 'company',
    address: '7 Quay Street, Lyon',
    city: 'Lyon',
    phone: '+33 4 65 71 10 03',
    email: 'hello@quaybakery.example',
  },
  parish: {
    name: 'St Anne’s Parish',
    type: 'company',
    address: '2 Church Square, Villefranche',
    city: 'Villefranche',
    phone: '+33 4 65 71 10 04',
    email: null,
  },
  school: {
    name: 'École des Tilleuls',
    type: 'company',
    address: '30 Linden Avenue, Bron',
    city: 'Bron',
    phone: '+33 4 65 71 10 05',
    email: 'office@tilleuls.example',
  },
  logistics: {
    name: 'Rhône Logistics',
    type: 'company',
    address: '110 Harbour Way, Vénissieux',
    city: 'Vénissieux',
    phone: '+33 4 65 71 10 06',
    email: 'site@rhonelogistics.example',
  },
  nguyen: {
    name: 'Thomas Nguyen',
    type: 'person',
    address: '9 Vineyard Close, Écully',
    city: 'Écully',
    phone: '+33 6 39 98 10 07',
    email: null,
  },
} as const;

export function seedClients({ database }: Context, employees: SampleCompany['employees']) {
  return insertEach(CLIENTS, (client) =>
    database
      .insertInto('clients')
      .values({ ...client, createdById: employees.admin.id })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
