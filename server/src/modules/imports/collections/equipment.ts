import { createEquipmentSchema } from '../../equipment/schemas.ts';
import { createChoiceSchema, createIdentifierSchema } from '../cell-schemas.ts';
import type { ImportDefinition } from '../definition.ts';
import { NAME_COLUMN } from './shared-columns.ts';

const { name, reference, category } = createEquipmentSchema.shape;

const conditionSchema = createChoiceSchema(
  {
    Available: 'in_service',
    Reserved: 'in_service',
    'In service': 'in_service',
    'In maintenance': 'in_maintenance',
    'Out of service': 'out_of_service',
  },
  'Enter Available, In maintenance or Out of service.',
);

export const equipmentImport: ImportDefinition = {
  table: 'equipment',
  title: 'Equipment',
  recordName: 'item',
  key: [{ field: 'reference', normalizer: 'lower' }],
  titleField: 'name',
  subtitleField: 'reference',
  columns: [
    { ...NAME_COLUMN, aliases: ['Equipment', 'Item', 'Nom'], schema: name },
    {
      field: 'reference',
      header: 'Reference',
      aliases: ['Reference number', 'Ref'],
      schema: createIdentifierSchema(reference),
      hasLeadingZeros: true,
    },
    { field: 'category', header: 'Category', aliases: ['Catégorie'], schema: category },
    {
      field: 'condition',
      header: 'Status',
      aliases: ['Condition'],
      hint: 'For new items: Available, In maintenance or Out of service',
      schema: conditionSchema.optional(),
      isCreateOnly: true,
    },
  ],
};
