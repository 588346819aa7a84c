import { z } from 'zod';
import type { RequestBody, Schemas } from '../api/types';
import { toInstant, toLocalDate, toLocalTime } from '../dates/time-zone';
import { selectionSchema, toSelection } from '../directory/form-fields';

type Job = Schemas['Job'];

export type Period = Pick<Job, 'start' | 'end'>;

const periodValuesSchema = z.object({
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string(),
});

export const crewFormSchema = z.object({
  assignees: z.array(z.object({ id: z.string(), name: z.string(), photoUrl: z.string().nullable() })),
});

export const jobFormSchema = periodValuesSchema
  .extend({
    title: z.string().trim().min(1, 'Enter a title.'),
    property: selectionSchema,
    client: z.object({ id: z.string().nullable(), name: z.string() }).nullable(),
    address: z.string().trim().min(1, 'Enter an address.'),
    ...crewFormSchema.shape,
    notes: z.string(),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date cannot be before the start date.',
  })
  .refine(({ startDate, startTime, endDate, endTime }) => endDate !== startDate || endTime > startTime, {
    path: ['endTime'],
    error: 'The end must be after the start.',
  });

export type PeriodValues = z.output<typeof periodValuesSchema>;
export type JobFormValues = z.output<typeof jobFormSchema>;

export function toPeriod({ startDate, startTime, endDate, endTime }: PeriodValues, timeZone: string): Period {
  return { start: toInstant(startDate, startTime, timeZone), end: toInstant(endDate, endTime, timeZone) };
}

/** A period that ends at midnight ends at `24:00` of its last day. */
export function toPeriodValues({ start, end }: Period, timeZone: string): PeriodValues {
  return {
    startDate: toLocalDate(start, timeZone),
    startTime: toLocalTime(start, timeZone),
    endDate: toLocalDate(Date.parse(end) - 1, timeZone),
    endTime: toLocalTime(end, timeZone).replace('00:00', '24:00'),
  };
}

export function toFormValues(job: Job, timeZone: string): JobFormValues {
  return {
    ...toPeriodValues(job, timeZone),
    title: job.title,
    property: toSelection(job.propertyId, job.propertyLabel),
    client: job.clientName === null ? null : { id: job.clientId, name: job.clientName },
    address: job.address,
    assignees: job.assignees,
    notes: job.notes,
  };
}

interface NewJobSource {
  date: string;
  company: Pick<Schemas['Company'], 'workdayStart' | 'workdayEnd'>;
  callout?: Schemas['Callout'];
  property?: Schemas['Property'];
}

/** A job of one working day, at the site of `property` or `callout`. */
export function buildNewJobValues({ date, company, callout, property }: NewJobSource): JobFormValues {
  return {
    startDate: date,
    startTime: company.workdayStart,
    endDate: date,
    endTime: company.workdayEnd,
    title: '',
    property: property ? { id: property.id, name: property.label } : null,
    client: callout ? { id: callout.clientId, name: callout.clientName } : getPropertyClient(property),
    address: callout?.address ?? property?.fullAddress ?? '',
    assignees: [],
    notes: callout?.comments ?? '',
  };
}

export function getPropertyClient(property: Schemas['Property'] | undefined): JobFormValues['client'] {
  return property?.clientId ? { id: property.clientId, name: property.clientName ?? '' } : null;
}

export function toJobInput(values: JobFormValues, timeZone: string) {
  const { title, property, client, address, assignees, notes } = values;
  return {
    ...toPeriod(values, timeZone),
    title,
    propertyId: property?.id ?? null,
    // Omitting clientId keeps the name of a client who is not in the directory.
    clientId: client === null ? null : (client.id ?? undefined),
    address,
    assigneeIds: assignees.map(({ id }) => id),
    notes,
  } satisfies RequestBody<'createJob'>;
}

type JobInput = ReturnType<typeof toJobInput>;

const FIELD_GROUPS: (keyof JobInput)[][] = [
  ['title'],
  ['propertyId', 'clientId', 'address'],
  ['start', 'end'],
  ['assigneeIds'],
  ['notes'],
];

/** Only the edited groups of fields, so that saving does not undo what another manager changed meanwhile. */
export function pickChanges(initialInput: JobInput, input: JobInput): RequestBody<'updateJob'> {
  const isChanged = (name: keyof JobInput) => JSON.stringify(input[name]) !== JSON.stringify(initialInput[name]);
  const names = FIELD_GROUPS.filter((group) => group.some(isChanged)).flat();
  return Object.fromEntries(names.map((name) => [name, input[name]]));
}
