import type { IconName } from '@/constants/icons';
import type { Resource } from '../api/resources';
import type { Schemas } from '../api/types';

export type ImportCollection = Schemas['ImportCollection'];

interface CollectionDetails {
  title: string;
  summary: string;
  icon: IconName;
  resource: Resource;
}

/** In import order: a row can name a record of an earlier collection. */
export const IMPORT_COLLECTIONS: Record<ImportCollection, CollectionDetails> = {
  employees: { title: 'Employees', summary: 'They can sign in right away', icon: 'groups', resource: 'employees' },
  'legal-entities': {
    title: 'Legal entities',
    summary: 'The companies behind your clients',
    icon: 'account-balance',
    resource: 'legalEntities',
  },
  clients: { title: 'Clients', summary: 'People and companies you work for', icon: 'person', resource: 'clients' },
  properties: {
    title: 'Properties',
    summary: 'Roofs, access notes and hazards',
    icon: 'roofing',
    resource: 'properties',
  },
  equipment: { title: 'Equipment', summary: 'What crews can reserve', icon: 'construction', resource: 'equipment' },
};

export const IMPORT_ORDER = Object.keys(IMPORT_COLLECTIONS) as ImportCollection[];

export function isImportCollection(value: string): value is ImportCollection {
  return IMPORT_ORDER.some((collection) => collection === value);
}
