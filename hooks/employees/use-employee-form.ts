import { z } from 'zod';
import type { RequestBody, Schemas } from '@/lib/api/types';
import { ROLES } from '@/lib/auth/roles';
import { nameFieldSchema } from '@/lib/directory/form-fields';
import { api } from '@/stores/api';
import { useSaveRecord } from '../api/use-save-record';
import { useAppForm } from '../forms/use-app-form';
import { formPhotosSchema, toFormPhotos } from '../photos/form-photos';
import { useFormPhotoUpload } from '../photos/use-form-photo-upload';

const employeeFormSchema = z.object({
  name: nameFieldSchema,
  email: z.string().trim().min(1, 'Enter their work e-mail.'),
  phone: z.string(),
  team: z.string().trim().min(1, 'Enter a team.'),
  role: z.enum(ROLES),
  photos: formPhotosSchema,
});

export type EmployeeFormValues = z.output<typeof employeeFormSchema>;

export function useEmployeeForm(employee: Schemas['Employee'] | undefined, onSaved: (id: string) => void) {
  const { uploadPhotos, progressById } = useFormPhotoUpload();
  const saveEmployee = useSaveRecord({
    resource: 'employees',
    existingId: employee?.id,
    create: (id, body: RequestBody<'createEmployee'>) => api.post('/employees', { body: { ...body, id } }),
    update: (id, body) => api.patch('/employees/{id}', { path: { id }, body }),
    successMessage: 'Employee saved',
  });
  const form = useAppForm({
    schema: employeeFormSchema,
    defaultValues: {
      name: employee?.name ?? '',
      email: employee?.email ?? '',
      phone: employee?.phone ?? '',
      team: employee?.team ?? '',
      role: employee?.role ?? 'field',
      photos: toFormPhotos(employee?.photoUrl),
    },
    async onSubmit({ photos, ...values }) {
      const [photoId = null] = await uploadPhotos(photos);
      const { id } = await saveEmployee({ ...values, photoId });
      onSaved(id);
    },
  });
  return { form, progressById };
}
