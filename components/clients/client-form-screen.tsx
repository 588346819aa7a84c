import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { useClient, useSaveClient } from '@/hooks/clients/use-clients';
import { useAppForm } from '@/hooks/forms/use-app-form';
import type { Schemas } from '@/lib/api/types';
import { CLIENT_TYPE_LABELS } from '@/lib/directory/client-types';
import {
  locationFieldsShape,
  nameFieldSchema,
  selectionSchema,
  toLocationValues,
  toSelection,
} from '@/lib/directory/form-fields';
import { closeRecordForm } from '../directory/close-record-form';
import { LocationFields } from '../directory/location-fields';
import { TextField } from '../fields/text-field';
import { LegalEntityPickerField } from '../legal-entities/legal-entity-picker-field';
import { FormScreen } from '../screens/form-screen';
import { RecordLoader } from '../screens/record-loader';
import { ListSection } from '../ui/list-section';
import { toOptions } from '../ui/options';
import { SegmentSelector } from '../ui/segment-selector';

const clientFormSchema = z.object({
  type: z.enum(['person', 'company']),
  name: nameFieldSchema,
  ...locationFieldsShape,
  email: z.string().trim(),
  legalEntity: selectionSchema,
});

export function EditClientScreen({ id }: { id: string }) {
  return <RecordLoader query={useClient(id)}>{(client) => <ClientFormScreen client={client} />}</RecordLoader>;
}

export function ClientFormScreen({ client }: { client?: Schemas['Client'] }) {
  const saveClient = useSaveClient(client?.id);
  const form = useAppForm({
    schema: clientFormSchema,
    defaultValues: {
      type: client?.type ?? 'person',
      name: client?.name ?? '',
      ...toLocationValues(client),
      email: client?.email ?? '',
      legalEntity: toSelection(client?.legalEntityId, client?.legalEntityName),
    },
    async onSubmit({ email, legalEntity, ...values }) {
      const { id } = await saveClient({ ...values, email: email || null, legalEntityId: legalEntity?.id ?? null });
      closeRecordForm({ isEdit: Boolean(client), profileHref: `/clients/${id}` });
    },
  });
  const { control } = form;

  return (
    <FormScreen title={client ? 'Edit client' : 'New client'} form={form} submitLabel="Save client">
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SegmentSelector
            label="Type"
            options={toOptions(CLIENT_TYPE_LABELS)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TextField control={control} name="name" label="Name" kind="name" maxLength={200} />
      <LocationFields control={control} />
      <TextField control={control} name="email" label="E-mail" kind="email" placeholder="Optional" maxLength={254} />
      <ListSection>
        <LegalEntityPickerField control={control} name="legalEntity" label="Legal entity" />
      </ListSection>
    </FormScreen>
  );
}
