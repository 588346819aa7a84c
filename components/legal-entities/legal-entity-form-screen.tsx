import { z } from 'zod';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { useLegalEntity, useSaveLegalEntity } from '@/hooks/legal-entities/use-legal-entities';
import type { Schemas } from '@/lib/api/types';
import { locationFieldsShape, nameFieldSchema, toLocationValues } from '@/lib/directory/form-fields';
import { closeRecordForm } from '../directory/close-record-form';
import { LocationFields } from '../directory/location-fields';
import { TextField } from '../fields/text-field';
import { FormScreen } from '../screens/form-screen';
import { RecordLoader } from '../screens/record-loader';

const legalEntityFormSchema = z.object({
  name: nameFieldSchema,
  registrationNumber: z.string().trim().min(1, 'Enter the registration number.'),
  ...locationFieldsShape,
});

export function EditLegalEntityScreen({ id }: { id: string }) {
  return (
    <RecordLoader query={useLegalEntity(id)}>
      {(legalEntity) => <LegalEntityFormScreen legalEntity={legalEntity} />}
    </RecordLoader>
  );
}

export function LegalEntityFormScreen({ legalEntity }: { legalEntity?: Schemas['LegalEntity'] }) {
  const saveLegalEntity = useSaveLegalEntity(legalEntity?.id);
  const form = useAppForm({
    schema: legalEntityFormSchema,
    defaultValues: {
      name: legalEntity?.name ?? '',
      registrationNumber: legalEntity?.registrationNumber ?? '',
      ...toLocationValues(legalEntity),
    },
    async onSubmit(values) {
      const { id } = await saveLegalEntity(values);
      closeRecordForm({ isEdit: Boolean(legalEntity), profileHref: `/legal-entities/${id}` });
    },
  });

  return (
    <FormScreen
      title={legalEntity ? 'Edit legal entity' : 'New legal entity'}
      form={form}
      submitLabel="Save legal entity"
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        kind="name"
        placeholder="As registered"
        maxLength={200}
      />
      <TextField
        control={form.control}
        name="registrationNumber"
        label="Registration number"
        kind="code"
        maxLength={50}
      />
      <LocationFields control={form.control} />
    </FormScreen>
  );
}
