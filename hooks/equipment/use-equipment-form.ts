import { z } from 'zod';
import type { RequestBody, Schemas } from '@/lib/api/types';
import { api } from '@/stores/api';
import { useSaveRecord } from '../api/use-save-record';
import { useAppForm } from '../forms/use-app-form';
import { formPhotosSchema, toFormPhotos } from '../photos/form-photos';
import { useFormPhotoUpload } from '../photos/use-form-photo-upload';

const equipmentFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  reference: z.string().trim().min(1, 'Enter a reference.'),
  category: z.string().trim().min(1, 'Enter a category.'),
  photos: formPhotosSchema,
});

export function useEquipmentForm(equipment: Schemas['EquipmentDetail'] | undefined, onSaved: () => void) {
  const { uploadPhotos, progressById } = useFormPhotoUpload();
  const saveEquipment = useSaveRecord({
    resource: 'equipment',
    existingId: equipment?.id,
    create: (id, body: RequestBody<'createEquipment'>) => api.post('/equipment', { body: { ...body, id } }),
    update: (id, body) => api.patch('/equipment/{id}', { path: { id }, body }),
    successMessage: equipment ? 'Item saved' : 'Item added to the catalog',
  });
  const form = useAppForm({
    schema: equipmentFormSchema,
    defaultValues: {
      name: equipment?.name ?? '',
      reference: equipment?.reference ?? '',
      category: equipment?.category ?? '',
      photos: toFormPhotos(equipment?.photoUrl),
    },
    async onSubmit({ photos, ...values }) {
      const [photoId = null] = await uploadPhotos(photos);
      await saveEquipment({ ...values, photoId });
      onSaved();
    },
  });
  return { form, progressById };
}
