import { OFFICE_COORDINATES, STORM_COORDINATES } from '../stand-ins.ts';
import { insertEach } from './insert-each.ts';
import type { SeedStep } from './sample-company.ts';

const LEGAL_ENTITIES = {
  orchard: {
    name: 'Orchard Estates SCI',
    registrationNumber: '900 100 200 00011',
    address: '5 Exchange Square, Lyon',
    city: 'Lyon',
    phone: '+33 4 65 71 20 01',
  },
  logistics: {
    name: 'Rhône Freight Holding SA',
    registrationNumber: '900 300 400 00027',
    address: '110 Harbour Way, Vénissieux',
    city: 'Vénissieux',
    phone: '+33 4 65 71 20 02',
  },
  parish: {
    name: 'St Anne’s Parish Association',
    registrationNumber: 'W690 000 123',
    address: '2 Church Square, Villefranche',
    city: 'Villefranche',
    phone: null,
  },
};

/** A property is at its client's address unless it has an `address`. */
const PROPERTIES = [
  {
    client: 'orchard',
    label: 'Orchard Residences, block A',
    phone: '+33 6 39 98 30 01',
    roofType: 'Clay tiles, 35° pitch',
    accessNotes: 'Gate code 4812B. The caretaker opens the roof hatch from 07:30.',
    hazards: 'Two fragile skylights on the north slope. Overhead power line along the street side.',
  },
  {
    client: 'orchard',
    label: 'Orchard Residences, block B',
    address: '20 Orchard Road, Lyon',
    roofType: 'Clay tiles, 35° pitch',
    accessNotes: 'No room for the truck in the courtyard. Unload from the street.',
  },
  {
    client: 'garnier',
    label: 'Mill Lane house',
    roofType: 'Canal tiles',
    accessNotes: 'Ring before opening the gate.',
  },
  {
    client: 'bakery',
    label: 'Quay Street shop and flat',
    roofType: 'Standing-seam zinc',
    accessNotes: 'Ladder from the back yard, through the delivery door.',
    hazards: 'The oven flue stays hot until mid-afternoon.',
  },
  {
    client: 'parish',
    label: 'St Anne’s hall',
    roofType: 'Natural slate, 50° pitch',
    hazards: 'No fixed anchor points. Exposed to the north wind.',
    ...STORM_COORDINATES,
  },
  {
    client: 'school',
    label: 'Tilleuls main building',
    roofType: 'Flat, bitumen',
    accessNotes: 'No lifting over the playground during breaks.',
  },
  {
    client: 'logistics',
    label: 'Harbour Way warehouse 2',
    roofType: 'PVC membrane on steel deck',
    accessNotes: 'Site induction and high-visibility vests are required.',
    hazards: 'The annex has asbestos-cement sheets: do not walk on them or drill them.',
  },
] as const;

export const seedDirectory: SeedStep = async ({ database }, { employees, clients }) => {
  const createdById = employees.admin.id;
  const legalEntities: Record<string, { id: string }> = await insertEach(LEGAL_ENTITIES, (legalEntity) =>
    database
      .insertInto('legalEntities')
      .values({ ...legalEntity, createdById })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );

  for (const { client: clientKey, ...values } of PROPERTIES) {
    const { id: clientId, address, city } = clients[clientKey];
    const legalEntityId = legalEntities[clientKey]?.id ?? null;
    const property = await database
      .insertInto('properties')
      .values({ ...OFFICE_COORDINATES, address, city, clientId, legalEntityId, createdById, ...values })
      .returning(['id', 'address'])
      .executeTakeFirstOrThrow();
    await database.updateTable('clients').set({ legalEntityId }).where('id', '=', clientId).execute();
    await database
      .updateTable('jobs')
      .set({ propertyId: property.id })
      .where('address', '=', property.address)
      .execute();
  }
};
