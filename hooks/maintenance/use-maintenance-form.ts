import { z } from 'zod';
import type { RequestBody } from '@/lib/api/types';
import { api } from '@/stores/api';
import { useSaveRecord } from '../api/use-save-record';
import { useAppForm } from '../forms/use-app-form';

const maintenanceFormSchema = z.object({
  description: z.string().trim().min(1, 'Describe the work done.'),
  doneBy: z.string().trim().min(1, 'Enter who did the work.'),
  date: z.string(),
  nextDue: z.string().nullable(),
  resolvedIncidentIds: z.array(z.string()),
});

export type MaintenanceFormValues = z.input<typeof maintenanceFormSchema>;

interface MaintenanceFormOptions {
  equipmentId: string;
  /** The record being corrected. */
  recordId?: string;
  defaultValues: MaintenanceFormValues;
  onSaved(): void;
}

export function useMaintenanceForm({ equipmentId, recordId, defaultValues, onSaved }: MaintenanceFormOptions) {
  const saveRecord = useSaveRecord({
    resource: 'maintenanceRecords',
    existingId: recordId,
    create: (id, values: Omit<RequestBody<'createMaintenanceRecord'>, 'equipmentId'>) =>
      api.post('/maintenance-records', { body: { ...values, id, equipmentId } }),
    update: (id, body) => api.patch('/maintenance-records/{id}', { path: { id }, body }),
    successMessage: 'Maintenance record saved',
  });
  return useAppForm({
    schema: maintenanceFormSchema,
    defaultValues,
    async onSubmit(values) {
      await saveRecord(values);
      onSaved();
    },
  });
}
