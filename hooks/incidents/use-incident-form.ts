import { useState } from 'react';
import { z } from 'zod';
import type { RequestBody } from '@/lib/api/types';
import { api } from '@/stores/api';
import { useSaveRecord } from '../api/use-save-record';
import { markCachedEquipmentOutOfService } from '../equipment/use-equipment';
import { useAppForm } from '../forms/use-app-form';
import { formPhotosSchema, uploadFormPhotos } from '../photos/form-photos';

const incidentFormSchema = z.object({
  description: z.string().trim().min(1, 'Describe what happened.'),
  // It starts empty: a default would let a dangerous fault pass as a minor one.
  severity: z.string().pipe(z.enum(['low', 'medium', 'high'], 'Choose a severity.')),
  photos: formPhotosSchema,
});

export function useIncidentForm(equipmentId: string, onSaved: () => void) {
  const [progressById, setProgressById] = useState<Record<string, number>>({});
  const saveIncident = useSaveRecord({
    resource: 'incidents',
    create: (id, values: Omit<RequestBody<'createIncident'>, 'equipmentId'>) =>
      api.post('/incidents', { body: { ...values, id, equipmentId } }),
    update: (id, body) => api.patch('/incidents/{id}', { path: { id }, body }),
    successMessage: 'Incident reported',
  });
  const form = useAppForm({
    schema: incidentFormSchema,
    defaultValues: { description: '', severity: '', photos: [] },
    async onSubmit({ photos, ...values }) {
      const photoIds = await uploadFormPhotos(photos, (id, fraction) => setProgressById({ [id]: fraction }));
      const { equipment } = await saveIncident({ ...values, photoIds });
      if (equipment.condition === 'out_of_service') markCachedEquipmentOutOfService(equipmentId);
      onSaved();
    },
  });
  return { form, progressById };
}
