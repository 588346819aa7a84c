import type { DateRange } from '../../time/calendar.ts';
import type { WorkPeriod } from '../jobs/work-periods.ts';
import { summarizeWeather } from '../weather/conditions.ts';
import { findCrewConflicts } from './crew.ts';
import { findEquipmentConflicts, type DetectedEquipmentConflict } from './equipment.ts';
import { listRemainingWorkPeriods, type Plan, type PlannedJob } from './plan.ts';
import type { CrewConflict, WeatherConflict } from './schemas.ts';
import { listMovedReservations, suggestPeriod } from './suggestion.ts';

export type DetectedConflict = WeatherConflict | CrewConflict | DetectedEquipmentConflict;

/** The conflicts in the remaining working hours of the jobs on `dateRange`, in the order of `plan.jobs`. */
export function detectConflicts(plan: Plan, { from, to }: DateRange) {
  const items: DetectedConflict[] = [];
  const jobsWithoutForecast: PlannedJob[] = [];
  for (const job of plan.jobs) {
    const periods = listRemainingWorkPeriods(plan, job).filter(({ date }) => from <= date && date <= to);
    if (periods.length === 0) continue;

    const { weatherConflicts, isForecastUnknown } = checkWeather(plan, job, periods);
    if (isForecastUnknown) jobsWithoutForecast.push(job);
    items.push(
      ...weatherConflicts,
      // Two overlapping jobs are one conflict, reported on the job that starts later.
      ...findCrewConflicts(plan, job, periods, (otherJob) => isEarlierJob(otherJob, job)),
      ...findEquipmentConflicts(plan, job, plan.reservationsByJobId.get(job.id) ?? []),
    );
  }
  return { items, jobsWithoutForecast };
}

/** The conflicts that `draft` would have once saved, with its reservations moved from `storedDates` to `draftDates`. */
export function detectDraftConflicts(plan: Plan, draft: PlannedJob, storedDates: DateRange, draftDates: DateRange) {
  const periods = listRemainingWorkPeriods(plan, draft);
  const { weatherConflicts, isForecastUnknown } = checkWeather(plan, draft, periods, storedDates);
  const crewConflicts = findCrewConflicts(plan, draft, periods);
  const reservations = listMovedReservations(plan, draft.id, storedDates, draftDates);
  const equipmentConflicts = findEquipmentConflicts(plan, draft, reservations);

  const unmovedIds = (plan.reservationsByJobId.get(draft.id) ?? [])
    .filter(({ from, to }, index) => reservations[index]?.from === from && reservations[index].to === to)
    .map(({ id }) => id);
  const blocksMove =
    crewConflicts.length > 0 ||
    equipmentConflicts.some(
      ({ reservationId, problem }) => problem !== 'overdue' && !unmovedIds.includes(reservationId),
    );
  return { items: [...weatherConflicts, ...crewConflicts, ...equipmentConflicts], isForecastUnknown, blocksMove };
}

function checkWeather(plan: Plan, job: PlannedJob, periods: WorkPeriod[], storedDates?: DateRange) {
  const forecast = plan.getSiteForecast(job);
  const days = periods.map((period) => ({ date: period.date, weather: summarizeWeather(forecast, period) }));
  const badDay = days.find(({ weather }) => weather.outlook === 'bad');
  if (!badDay) {
    return { weatherConflicts: [], isForecastUnknown: days.some(({ weather }) => weather.outlook === 'unknown') };
  }
  const suggestion = suggestPeriod(plan, job, storedDates);
  const conflict: WeatherConflict = {
    id: `weather:${job.id}`,
    kind: 'weather',
    jobId: job.id,
    job,
    ...badDay,
    suggestion,
  };
  return { weatherConflicts: [conflict], isForecastUnknown: false };
}

function isEarlierJob(job: PlannedJob, otherJob: PlannedJob): boolean {
  return job.start === otherJob.start ? job.id < otherJob.id : job.start < otherJob.start;
}
