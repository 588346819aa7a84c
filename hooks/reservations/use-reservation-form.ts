import { z } from 'zod';
import type { RequestBody } from '@/lib/api/types';
import { api } from '@/stores/api';
import { useSaveRecord } from '../api/use-save-record';
import { useAppForm } from '../forms/use-app-form';

const reservationFormSchema = z.object({
  dates: z
    .object({ from: z.string(), to: z.string() })
    .nullable()
    .refine((dates) => dates !== null, 'Choose the days on the calendar.'),
  job: z.object({ id: z.string(), title: z.string() }).nullable(),
});

export type ReservationFormValues = z.input<typeof reservationFormSchema>;

interface ReservationFormOptions {
  equipmentId: string;
  /** The pending request being changed. */
  reservationId?: string;
  defaultValues: ReservationFormValues;
  onSaved(): void;
}

export function useReservationForm({ equipmentId, reservationId, defaultValues, onSaved }: ReservationFormOptions) {
  const saveReservation = useSaveRecord({
    resource: 'reservations',
    existingId: reservationId,
    create: (id, values: Omit<RequestBody<'createReservation'>, 'equipmentId'>) =>
      api.post('/reservations', { body: { ...values, id, equipmentId } }),
    update: (id, body) => api.patch('/reservations/{id}', { path: { id }, body }),
    successMessage: reservationId ? 'Request changed' : 'Request sent for approval',
  });
  return useAppForm({
    schema: reservationFormSchema,
    defaultValues,
    async onSubmit({ dates, job }) {
      await saveReservation({ ...dates, jobId: job?.id ?? null });
      onSaved();
    },
  });
}
