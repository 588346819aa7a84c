import type { ImportDefinition } from '../definition.ts';
import type { ImportCollection } from '../schemas.ts';
import { clientImport, legalEntityImport, propertyImport } from './directory.ts';
import { employeeImport } from './employees.ts';
import { equipmentImport } from './equipment.ts';

export const importDefinitions: Record<ImportCollection, ImportDefinition> = {
  employees: employeeImport,
  'legal-entities': legalEntityImport,
  clients: clientImport,
  properties: propertyImport,
  equipment: equipmentImport,
};
