import type { Schemas } from '../api/types';
import { toInstant, toLocalDate } from '../dates/time-zone';

type Job = Schemas['Job'];

export type AgendaItem =
  | { kind: 'job'; record: Job }
  | { kind: 'callout'; record: Schemas['Callout'] }
  | { kind: 'appointment'; record: Schemas['Appointment'] }
  | { kind: 'followUp'; record: Schemas['CallLog'] };

export interface DayPlan {
  /** The response is from an earlier day, so only the jobs planned by then are known. */
  isOutdated: boolean;
  jobs: Job[];
  nextJob: Job | undefined;
  /** By start time, then the follow-ups, which have none. */
  items: AgendaItem[];
}

/** What a Home response, which may have been cached days ago, says about `today`. */
export function buildDayPlan(home: Schemas['Home'], today: string, timeZone: string): DayPlan {
  const isOutdated = home.date < today;
  const date = isOutdated ? today : home.date;
  const [dayStart, dayEnd] = [toInstant(date, '00:00', timeZone), toInstant(date, '24:00', timeZone)];
  const knownJobs = [...home.jobs, ...home.upcomingJobs];
  const jobs = knownJobs.filter(({ start, end }) => start < dayEnd && end > dayStart);
  const { callouts, appointments, followUps } = isOutdated ? { callouts: [], appointments: [], followUps: [] } : home;

  const timedItems = [
    ...jobs.map((record) => ({ kind: 'job' as const, record, start: record.start })),
    ...callouts.map((record) => ({ kind: 'callout' as const, record, start: record.createdAt })),
    ...appointments.map((record) => ({
      kind: 'appointment' as const,
      record,
      start: toInstant(date, record.start, timeZone),
    })),
  ].sort((left, right) => Date.parse(left.start) - Date.parse(right.start));

  return {
    isOutdated,
    jobs,
    nextJob: knownJobs.find(({ start }) => start >= dayEnd),
    items: [...timedItems, ...followUps.map((record) => ({ kind: 'followUp' as const, record }))],
  };
}

/** Adds a callout that has just been sent, unless `home` is for another day. */
export function addHomeCallout(home: Schemas['Home'], callout: Schemas['Callout'], timeZone: string): Schemas['Home'] {
  if (toLocalDate(callout.createdAt, timeZone) !== home.date) return home;
  return { ...home, callouts: [...home.callouts.filter(({ id }) => id !== callout.id), callout] };
}

/** The jobs whose roof Home asks about at `now`. */
export function listDueRoofChecks({ roofChecks }: Schemas['Home'], now: number): Job[] {
  return roofChecks.filter(({ dueAt }) => Date.parse(dueAt) <= now).map(({ job }) => job);
}
