import type { Context } from '../../src/context.ts';
import { addDaysToDate, getToday, toInstant } from '../../src/time/calendar.ts';
import { OFFICE_COORDINATES } from '../stand-ins.ts';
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

export function seedJobs(
  context: Context,
  { employees, clients }: { employees: SampleCompany['employees']; clients: SampleCompany['clients'] },
) {
  const { database, timeZone } = context;
  return insertEach(JOBS, async ({ client, dayOffset, start, end, crew, ...values }) => {
    const date = addDaysToDate(getToday(context), dayOffset);
    const job = await database
      .insertInto('jobs')
      .values({
        ...values,
        ...OFFICE_COORDINATES,
        clientId: clients[client].id,
        address: clients[client].address,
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
  });
}
