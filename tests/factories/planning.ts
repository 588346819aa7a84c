import { buildJob } from './jobs';

/** A gale on the day of `buildJob()`, with a suggestion for Friday 4 June. */
export function buildWeatherConflict(values = {}) {
  return {
    id: 'weather:job-1',
    kind: 'weather',
    jobId: 'job-1',
    job: buildJob(),
    date: '2027-06-02',
    weather: { outlook: 'bad', hasHighWind: true, hasRain: false, windKmh: 58, rainChance: 20 },
    suggestion: { start: '2027-06-04T06:00:00.000Z', end: '2027-06-04T14:00:00.000Z', equipmentNames: [] },
    ...values,
  };
}

/** One employee for each of `reasons`. */
export function buildCrewConflict(kind, ...reasons) {
  const employees = reasons.map((reason, index) => ({
    id: `employee-${index}`,
    name: 'Léa Martin',
    reason,
    date: '2027-06-02',
    otherJobTitle: reason === 'other_job' ? 'Gutter' : null,
  }));
  return { id: `${kind}:job-1`, kind, jobId: 'job-1', job: buildJob(), employees };
}
