import { z } from 'zod';
import type { RequestBody, Schemas } from '../api/types';
import { toInstant, toLocalDate, toLocalTime } from '../dates/time-zone';
import { selectionSchema, toSelection } from '../directory/form-fields';

/** A longer absence from the app was more than the call. */
const MAX_ESTIMATED_MINUTES = 120;

export const callLogFormSchema = z.object({
  client: selectionSchema.pipe(z.object(selectionSchema.unwrap().shape, 'Choose a client.')),
  date: z.string(),
  time: z.string(),
  direction: z.enum(['in', 'out']),
  outcome: z.enum(['reached', 'voicemail', 'no_answer']),
  durationMin: z.string().trim().regex(/^\d*$/, 'Enter whole minutes.'),
  notes: z.string(),
  followUpDate: z.string().nullable(),
});

/** The search parameters of `/call-logs/new`. A malformed one is ignored. */
export const callLogPrefillSchema = z.object({
  clientId: z.string().optional().catch(undefined),
  at: z.iso.datetime().optional().catch(undefined),
  durationMin: z.string().regex(/^\d+$/).catch(''),
});

export type CallLogFormValues = z.input<typeof callLogFormSchema>;
export type CallLogFormOutput = z.output<typeof callLogFormSchema>;
export type CallLogPrefill = z.output<typeof callLogPrefillSchema>;

/** Whole minutes for the time spent outside the app, or an empty string when that says nothing about the call. */
export function estimateCallMinutes(elapsedMs: number): string {
  const minuteCount = Math.ceil(elapsedMs / 60_000);
  return minuteCount > 0 && minuteCount <= MAX_ESTIMATED_MINUTES ? String(minuteCount) : '';
}

export function buildNewCallLogValues(
  { at, durationMin, client }: { at: string | number; durationMin: string; client?: Schemas['Client'] },
  timeZone: string,
): CallLogFormValues {
  return {
    client: toSelection(client?.id, client?.name),
    date: toLocalDate(at, timeZone),
    time: toLocalTime(at, timeZone),
    direction: 'out',
    outcome: 'reached',
    durationMin,
    notes: '',
    followUpDate: null,
  };
}

export function toCallLogValues(callLog: Schemas['CallLog'], timeZone: string): CallLogFormValues {
  const { clientId, clientName, at, direction, outcome, durationMin, notes, followUpDate } = callLog;
  return {
    client: { id: clientId, name: clientName },
    date: toLocalDate(at, timeZone),
    time: toLocalTime(at, timeZone),
    durationMin: String(durationMin),
    direction,
    outcome,
    notes,
    followUpDate,
  };
}

export function toCallLogBody(
  { client, date, time, durationMin, ...values }: CallLogFormOutput,
  timeZone: string,
): RequestBody<'createCallLog'> {
  return { ...values, clientId: client.id, at: toInstant(date, time, timeZone), durationMin: Number(durationMin) };
}
