import { z } from 'zod';
import { useClient } from '@/hooks/clients/use-clients';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { useProperty, useSaveProperty } from '@/hooks/properties/use-properties';
import type { Schemas } from '@/lib/api/types';
import {
  locationFieldsShape,
  nameFieldSchema,
  selectionSchema,
  toLocationValues,
  toSelection,
} from '@/lib/directory/form-fields';
import { ClientPickerField } from '../clients/client-picker-field';
import { closeRecordForm } from '../directory/close-record-form';
import { LocationFields } from '../directory/location-fields';
import { TextField } from '../fields/text-field';
import { LegalEntityPickerField } from '../legal-entities/legal-entity-picker-field';
import { FormScreen } from '../screens/form-screen';
import { RecordLoader } from '../screens/record-loader';
import { ListSection, SectionLabel } from '../ui/list-section';

const propertyFormSchema = z.object({
  label: nameFieldSchema,
  ...locationFieldsShape,
  client: selectionSchema,
  legalEntity: selectionSchema,
  roofType: z.string(),
  accessNotes: z.string(),
  hazards: z.string(),
});

export function EditPropertyScreen({ id }: { id: string }) {
  return (
    <RecordLoader query={useProperty(id)}>{(property) => <PropertyFormScreen property={property} />}</RecordLoader>
  );
}

export function NewClientPropertyScreen({ clientId }: { clientId: string }) {
  return (
    <RecordLoader query={useClient(clientId)}>
      {({ name, address, city }) => <PropertyFormScreen property={{ clientId, clientName: name, address, city }} />}
    </RecordLoader>
  );
}

/** A `property` without an id holds the initial values of a new one. */
export function PropertyFormScreen({ property = {} }: { property?: Partial<Schemas['Property']> }) {
  const saveProperty = useSaveProperty(property.id);
  const isEdit = property.id !== undefined;
  const form = useAppForm({
    schema: propertyFormSchema,
    defaultValues: {
      label: property.label ?? '',
      ...toLocationValues(property),
      client: toSelection(property.clientId, property.clientName),
      legalEntity: toSelection(property.legalEntityId, property.legalEntityName),
      roofType: property.roofType ?? '',
      accessNotes: property.accessNotes ?? '',
      hazards: property.hazards ?? '',
    },
    async onSubmit({ client, legalEntity, ...values }) {
      const { id } = await saveProperty({
        ...values,
        clientId: client?.id ?? null,
        legalEntityId: legalEntity?.id ?? null,
      });
      closeRecordForm({ isEdit, profileHref: `/properties/${id}` });
    },
  });
  const { control } = form;

  return (
    <FormScreen title={isEdit ? 'Edit property' : 'New property'} form={form} submitLabel="Save property">
      <TextField control={control} name="label" label="Name" placeholder="Such as “Main building”" maxLength={200} />
      <LocationFields control={control} phoneLabel="Phone on site" />
      <ListSection title="Owner">
        <ClientPickerField control={control} name="client" label="Client" isOptional />
        <LegalEntityPickerField control={control} name="legalEntity" label="Legal entity" />
      </ListSection>
      <SectionLabel>For the crew</SectionLabel>
      <TextField control={control} name="roofType" label="Roof type" placeholder="Covering and pitch" maxLength={100} />
      <TextField
        control={control}
        name="accessNotes"
        label="Access notes"
        kind="multiline"
        placeholder="Gate codes, parking, who has the keys"
        maxLength={5000}
      />
      <TextField
        control={control}
        name="hazards"
        label="Hazards"
        kind="multiline"
        placeholder="Fragile skylights, asbestos, power lines"
        hint="Access notes and hazards show on every job at this property, offline too."
        maxLength={5000}
      />
    </FormScreen>
  );
}
