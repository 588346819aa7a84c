import type { Context } from '../../src/context.ts';
import type { JobStatus } from '../../src/db/tables.ts';
import { addDaysToDate, getToday, toInstant } from '../../src/time/calendar.ts';
import { sampleGeocoder } from '../stand-ins.ts';
import { insertEach } from './insert-each.ts';
import type { SampleCompany } from './sample-company.ts';

const NORTH_CREW = ['foreman', 'roofer', 'apprentice'] as const;
const SOUTH_CREW = ['southForeman', 'southRoofer'] as const;

const JOBS = {
  leakSurvey: {
    title: 'Leak survey',
    client: 'school',
    dayOffset: -3,
    start: '08:00',
    end: '12:00',
    status: 'done',
    crew: NORTH_CREW,
    notes: 'Ask the caretaker for the roof hatch key.',
  },
  ridgeRepair: {
    title: 'Ridge repointing',
    client: 'nguyen',
    dayOffset: -1,
    start: '08:00',
    end: '16:00',
    status: 'done',
    crew: NORTH_CREW,
    notes: '',
  },
  gutter: {
    title: 'Gutter replacement',
    client: 'garnier',
    dayOffset: 0,
    start: '07:30',
    end: '09:00',
    status: 'done',
    crew: NORTH_CREW,
    notes: 'Zinc half-round, 12 m. Dog in the garden.',
  },
  northSlope: {
    title: 'Re-tile north slope',
    client: 'orchard',
    dayOffset: 0,
    start: '10:00',
    end: '14:30',
    status: 'in_progress',
    crew: NORTH_CREW,
    notes: 'Access through the courtyard. Anchor points are on the east gable.',
  },
  chimney: {
    title: 'Chimney flashing',
    client: 'bakery',
    dayOffset: 0,
    start: '15:00',
    end: '17:00',
    status: 'planned',
    crew: NORTH_CREW,
    notes: 'The ovens are off after 14:00.',
  },
  membrane: {
    title: 'Membrane inspection',
    client: 'logistics',
    dayOffset: 0,
    start: '08:00',
    end: '16:00',
    status: 'planned',
    crew: SOUTH_CREW,
    notes: 'Sign in at the gatehouse.',
  },
  mossTreatment: {
    title: 'Moss treatment',
    client: 'garnier',
    dayOffset: 9,
    start: '08:00',
    end: '12:00',
    status: 'planned',
    crew: NORTH_CREW,
    notes: '',
  },
} as const;

interface SamplePeople {
  employees: SampleCompany['employees'];
  clients: SampleCompany['clients'];
}

interface SampleJob {
  title: string;
  client: keyof SampleCompany['clients'];
  date: string;
  start: string;
  end: string;
  status?: JobStatus;
  crew: readonly (keyof SampleCompany['employees'])[];
  notes?: string;
}

export function seedJobs(context: Context, people: SamplePeople) {
  return insertEach(JOBS, ({ dayOffset, ...job }) =>
    insertSampleJob(context, people, { ...job, date: addDaysToDate(getToday(context), dayOffset) }),
  );
}

/** The job is at its client's address, and at the property with that address if one exists. */
export async function insertSampleJob(
  { database, timeZone }: Context,
  { employees, clients }: SamplePeople,
  { client, date, start, end, crew, ...values }: SampleJob,
) {
  const { id: clientId, address } = clients[client];
  const job = await database
    .insertInto('jobs')
    .values({
      ...values,
      ...(await sampleGeocoder.findCoordinates(address)),
      clientId,
      address,
      propertyId: database.selectFrom('properties').select('id').where('address', '=', address),
      startAt: toInstant(date, start, timeZone),
      endAt: toInstant(date, end, timeZone),
      createdById: employees.manager.id,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await database
    .insertInto('jobAssignees')
    .values(crew.map((key) => ({ jobId: job.id, employeeId: employees[key].id })))
    .execute();
  return job;
}
