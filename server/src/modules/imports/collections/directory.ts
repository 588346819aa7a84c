import type { Context } from '../../../context.ts';
import { addressSchema, nameSchema } from '../../../http/fields.ts';
import { geocodePropertiesTask } from '../../../tasks/geocode-properties.ts';
import { createClientSchema } from '../../clients/schemas.ts';
import { citySchema } from '../../directory/schemas.ts';
import { createLegalEntitySchema } from '../../legal-entities/schemas.ts';
import { createPropertySchema, INCOMPLETE_COORDINATES_MESSAGE } from '../../properties/schemas.ts';
import { createChoiceSchema, createDecimalSchema, createIdentifierSchema } from '../cell-schemas.ts';
import type { ImportColumn, ImportDefinition, ImportRow, KeyPart, Values, WrittenRow } from '../definition.ts';
import { findRecordsByKey } from '../lookup.ts';
import { EMAIL_COLUMN, NAME_COLUMN, PHONE_COLUMN } from './shared-columns.ts';

const NAME_KEY: KeyPart = { field: 'name', normalizer: 'build_match_key' };
const ADDRESS_KEY: KeyPart = { field: 'address', normalizer: 'build_match_key' };
const REGISTRATION_KEY: KeyPart = { field: 'registrationNumber', normalizer: 'build_registration_key' };

const LOCATION_COLUMNS: ImportColumn[] = [
  { field: 'address', header: 'Address', aliases: ['Street address', 'Street', 'Adresse'], schema: addressSchema },
  { field: 'city', header: 'City', aliases: ['Town', 'Ville'], schema: citySchema.optional() },
  PHONE_COLUMN,
];

const LEGAL_ENTITY_COLUMN: ImportColumn = {
  field: 'legalEntityId',
  header: 'Legal entity',
  aliases: ['Legal entity registration number', 'Legal entity name'],
  hint: 'Its registration number or name',
  schema: createIdentifierSchema(nameSchema).optional(),
  link: {
    findCandidates: findLegalEntities,
    missingMessage: 'No current legal entity has this number or name. Import legal entities first.',
    ambiguousMessage: 'Several legal entities have this name. Use the registration number.',
  },
};

export const legalEntityImport: ImportDefinition = {
  table: 'legalEntities',
  title: 'Legal entities',
  recordName: 'legal entity',
  key: [REGISTRATION_KEY],
  titleField: 'name',
  subtitleField: 'registrationNumber',
  columns: [
    { ...NAME_COLUMN, aliases: ['Legal name', 'Company name', 'Nom', 'Raison sociale'] },
    {
      field: 'registrationNumber',
      header: 'Registration number',
      aliases: ['Registration no', 'Registration', 'Company number', 'SIRET', 'SIREN'],
      schema: createIdentifierSchema(createLegalEntitySchema.shape.registrationNumber),
      hasLeadingZeros: true,
    },
    ...LOCATION_COLUMNS,
  ],
};

export const clientImport: ImportDefinition = {
  table: 'clients',
  title: 'Clients',
  recordName: 'client',
  key: [NAME_KEY, ADDRESS_KEY],
  titleField: 'name',
  subtitleField: 'address',
  columns: [
    { ...NAME_COLUMN, aliases: ['Client name', 'Client', 'Customer', 'Nom'] },
    {
      field: 'type',
      header: 'Type',
      aliases: ['Client type'],
      hint: 'Person or Company',
      schema: createChoiceSchema(
        { person: 'person', individual: 'person', company: 'company', business: 'company' },
        'Enter Person or Company.',
      ),
    },
    ...LOCATION_COLUMNS,
    { ...EMAIL_COLUMN, schema: createClientSchema.shape.email },
    LEGAL_ENTITY_COLUMN,
  ],
};

const propertyFields = createPropertySchema.shape;

export const propertyImport: ImportDefinition = {
  table: 'properties',
  title: 'Properties',
  recordName: 'property',
  key: [{ field: 'label', normalizer: 'build_match_key' }, ADDRESS_KEY],
  titleField: 'label',
  subtitleField: 'address',
  columns: [
    {
      field: 'label',
      header: 'Label',
      aliases: ['Property', 'Property name', 'Name', 'Nom'],
      schema: propertyFields.label,
    },
    ...LOCATION_COLUMNS,
    {
      field: 'clientId',
      header: 'Client',
      aliases: ['Client name'],
      hint: 'The client’s name',
      schema: nameSchema.optional(),
      link: {
        findCandidates: findClients,
        missingMessage: 'No current client matches. Check the name and client address, or import clients first.',
        ambiguousMessage: 'Several clients have this name. Fill in the “Client address” column.',
      },
    },
    {
      field: 'clientAddress',
      header: 'Client address',
      hint: 'Only when two clients have the same name',
      schema: addressSchema.optional(),
      isLookupOnly: true,
    },
    LEGAL_ENTITY_COLUMN,
    { field: 'roofType', header: 'Roof type', aliases: ['Roof'], schema: propertyFields.roofType },
    {
      field: 'accessNotes',
      header: 'Access notes',
      aliases: ['Access'],
      schema: propertyFields.accessNotes,
      isMultiline: true,
    },
    { field: 'hazards', header: 'Hazards', schema: propertyFields.hazards, isMultiline: true },
    { field: 'lat', header: 'Latitude', aliases: ['Lat'], schema: createDecimalSchema(propertyFields.lat) },
    {
      field: 'lng',
      header: 'Longitude',
      aliases: ['Lng', 'Lon', 'Long'],
      schema: createDecimalSchema(propertyFields.lng),
    },
  ],
  validateRows: (_context, rows) => rows.forEach(validateCoordinates),
  onBatchWritten: enqueueGeocoding,
};

function validateCoordinates({ cells, storedRecord, errors }: ImportRow): void {
  const [hasLat, hasLng] = ['lat', 'lng'].map((field) => field in cells || typeof storedRecord?.[field] === 'number');
  if (hasLat !== hasLng) errors.push({ field: hasLat ? 'lng' : 'lat', message: INCOMPLETE_COORDINATES_MESSAGE });
}

async function enqueueGeocoding(context: Context, rows: WrittenRow[]): Promise<void> {
  const ids = rows.filter(needsGeocoding).map(({ recordId }) => recordId);
  if (ids.length === 0) return;
  const properties = await context.database
    .selectFrom('properties')
    .select(['id', 'fullAddress', 'lat'])
    .where('id', 'in', ids)
    .execute();
  await context.taskQueue.enqueue(context, geocodePropertiesTask, { properties });
}

/** As in the form, a new city outdates the stored coordinates. An import erases nothing, so they stay until replaced. */
function needsGeocoding({ values, storedRecord }: ImportRow): boolean {
  if ('lat' in values || 'lng' in values) return false;
  return typeof storedRecord?.lat !== 'number' || ('city' in values && values.city !== storedRecord.city);
}

async function findLegalEntities(context: Context, rowValues: Values[]) {
  const keys = rowValues.map(({ legalEntityId: text }) => ({ registrationNumber: text, name: text }));
  const numberLookups = await findRecordsByKey(context, 'legalEntities', [REGISTRATION_KEY], keys);
  const nameLookups = await findRecordsByKey(context, 'legalEntities', [NAME_KEY], keys);
  return numberLookups.map(({ records }, index) =>
    records.length > 0 ? records : (nameLookups[index]?.records ?? []),
  );
}

async function findClients(context: Context, rowValues: Values[]) {
  const keys = rowValues.map(({ clientId, clientAddress }) => ({ name: clientId, address: clientAddress }));
  const nameLookups = await findRecordsByKey(context, 'clients', [NAME_KEY], keys);
  const addressLookups = await findRecordsByKey(context, 'clients', [NAME_KEY, ADDRESS_KEY], keys);
  return keys.map(({ address }, index) => (address ? addressLookups : nameLookups)[index]?.records ?? []);
}
