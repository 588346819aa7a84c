import { z } from 'zod';
import type { RequestBody, Schemas } from '../api/types';
import { toMinutes, toTime } from '../dates/calendar';
import { selectionSchema, toSelection } from '../directory/form-fields';

const DEFAULT_DURATION_MINUTES = 60;
const DEFAULT_START = '09:00';
const LAST_START_MINUTES = toMinutes('23:00');
const END_OF_DAY_MINUTES = toMinutes('24:00');

export const appointmentFormSchema = z
  .object({
    kind: z.enum(['appointment', 'meeting']),
    title: z.string().trim().min(1, 'Enter a title.'),
    client: selectionSchema,
    attendees: z.array(z.object({ id: z.string(), name: z.string(), photoUrl: z.string().nullable() })),
    date: z.string(),
    start: z.string(),
    end: z.string(),
    location: z.string(),
    notes: z.string(),
  })
  .refine(({ start, end }) => end > start, { path: ['end'], error: 'The end time must be after the start time.' });

/** The search parameters of `/appointments/new`. A malformed one is ignored. */
export const appointmentPrefillSchema = z.object({
  clientId: z.string().optional().catch(undefined),
  date: z.iso.date().optional().catch(undefined),
});

export type AppointmentFormValues = z.output<typeof appointmentFormSchema>;
export type AppointmentPrefill = z.output<typeof appointmentPrefillSchema>;

interface NewAppointmentOptions {
  date: string;
  /** `HH:mm` when `date` is today. The appointment then starts on the next hour. */
  currentTime?: string;
  client?: Schemas['Client'];
}

export function buildNewAppointmentValues({ date, currentTime, client }: NewAppointmentOptions): AppointmentFormValues {
  const nextHourMinutes = currentTime ? (Math.floor(toMinutes(currentTime) / 60) + 1) * 60 : 0;
  const startMinutes = Math.min(Math.max(nextHourMinutes, toMinutes(DEFAULT_START)), LAST_START_MINUTES);
  return {
    kind: 'appointment',
    title: '',
    client: toSelection(client?.id, client?.name),
    attendees: [],
    date,
    start: toTime(startMinutes),
    end: toTime(startMinutes + DEFAULT_DURATION_MINUTES),
    location: client?.fullAddress ?? '',
    notes: '',
  };
}

export function toAppointmentValues(appointment: Schemas['Appointment']): AppointmentFormValues {
  const { kind, title, clientId, clientName, attendees, date, start, end, location, notes } = appointment;
  return { kind, title, client: toSelection(clientId, clientName), attendees, date, start, end, location, notes };
}

export function toAppointmentBody({
  client,
  attendees,
  ...values
}: AppointmentFormValues): RequestBody<'createAppointment'> {
  const attendeeIds = values.kind === 'meeting' ? attendees.map(({ id }) => id) : [];
  return { ...values, clientId: client?.id ?? null, attendeeIds };
}

/** The end that keeps the duration of `previous` once it begins at `newStart`, at most midnight. */
export function getShiftedEnd(previous: { start: string; end: string }, newStart: string): string {
  const previousMinutes = toMinutes(previous.end) - toMinutes(previous.start);
  const durationMinutes = previousMinutes > 0 ? previousMinutes : DEFAULT_DURATION_MINUTES;
  return toTime(Math.min(toMinutes(newStart) + durationMinutes, END_OF_DAY_MINUTES));
}
