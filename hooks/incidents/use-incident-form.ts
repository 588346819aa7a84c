import { useState } from 'react';
import { z } from 'zod';
import { DisplayableError, getErrorMessage } from '@/lib/api/errors';
import type { RequestBody } from '@/lib/api/types';
import { api } from '@/stores/api';
import { useActionMutation } from '../api/use-action-mutation';
import { useSaveRecord } from '../api/use-save-record';
import { markCachedEquipmentOutOfService } from '../equipment/use-equipment';
import { useAppForm } from '../forms/use-app-form';
import { formPhotosSchema, type FormPhoto } from '../photos/form-photos';
import { useFormPhotoUpload } from '../photos/use-form-photo-upload';

const incidentFormSchema = z.object({
  description: z.string().trim().min(1, 'Describe what happened.'),
  // It starts empty: a default would let a dangerous fault pass as a minor one.
  severity: z.string().pipe(z.enum(['low', 'medium', 'high'], 'Choose a severity.')),
  photos: formPhotosSchema,
});

/** The report goes before its photos, so that a slow or failed upload never keeps an unsafe item in service. */
export function useIncidentForm(equipmentId: string, onSaved: () => void) {
  const { uploadPhotos, progressById } = useFormPhotoUpload();
  const [sentIncidentId, setSentIncidentId] = useState<string>();
  const saveIncident = useSaveRecord({
    resource: 'incidents',
    existingId: sentIncidentId,
    create: (id, values: Omit<RequestBody<'createIncident'>, 'equipmentId'>) =>
      api.post('/incidents', { body: { ...values, id, equipmentId } }),
    update: (id, body) => api.patch('/incidents/{id}', { path: { id }, body }),
    successMessage: 'Incident reported',
  });
  const photoAttachment = useActionMutation({
    resource: 'incidents',
    async mutationFn({ id, photos }: { id: string; photos: FormPhoto[] }) {
      const photoIds = await uploadPhotos(photos);
      await api.patch('/incidents/{id}', { path: { id }, body: { photoIds } });
    },
  });
  const form = useAppForm({
    schema: incidentFormSchema,
    defaultValues: { description: '', severity: '', photos: [] },
    async onSubmit({ photos, ...values }) {
      const { id, equipment } = await saveIncident(values);
      setSentIncidentId(id);
      if (equipment.condition === 'out_of_service') markCachedEquipmentOutOfService(equipmentId);
      if (photos.length > 0) await photoAttachment.mutateAsync({ id, photos }).catch(rethrowPhotoError);
      onSaved();
    },
  });
  return { form, progressById, isReportSent: sentIncidentId !== undefined };
}

function rethrowPhotoError(error: unknown): never {
  throw new DisplayableError(`Your report was sent, but not its photos. ${getErrorMessage(error)}`);
}
