import type { DateRange, Period } from '../../time/calendar.ts';
import { listWorkPeriods, type CalendarDay } from '../jobs/work-periods.ts';
import { getMovedDates } from '../reservations/rules.ts';
import { summarizeWeather } from '../weather/conditions.ts';
import { findCrewConflicts } from './crew.ts';
import { isEquipmentFree } from './equipment.ts';
import type { Plan, PlannedJob } from './plan.ts';
import type { WeatherConflict } from './schemas.ts';

/** The job's reservations as they would be after it moves from `storedDates` to `jobDates`. */
export function listMovedReservations(plan: Plan, jobId: string, storedDates: DateRange, jobDates: DateRange) {
  return (plan.reservationsByJobId.get(jobId) ?? []).map((reservation) => ({
    ...reservation,
    ...getMovedDates(reservation, storedDates, jobDates, plan.today),
  }));
}

/**
 * The next working day from which `job`, at the same hours, is dry and calm with its crew and equipment free.
 * `storedDates` are the dates that its reservations were made for, when `job` has unsaved dates.
 */
export function suggestPeriod(plan: Plan, job: PlannedJob, storedDates?: DateRange): WeatherConflict['suggestion'] {
  const { days } = plan;
  const firstIndex = days.findIndex(({ wholeDay }) => wholeDay.start <= job.start && job.start < wholeDay.end);
  const lastIndex = days.findIndex(({ wholeDay }) => wholeDay.start < job.end && job.end <= wholeDay.end);
  const [firstDay, lastDay] = [days[firstIndex], days[lastIndex]];
  if (job.status !== 'planned' || !firstDay || !lastDay) return null;

  const forecast = plan.getSiteForecast(job);
  const workDayCount = listWorkPeriods(job, days).length;
  const reservedDates = storedDates ?? { from: firstDay.date, to: lastDay.date };

  for (let dayOffset = 1; lastIndex + dayOffset < days.length; dayOffset++) {
    const [newFirstDay, newLastDay] = [days[firstIndex + dayOffset], days[lastIndex + dayOffset]];
    if (!newFirstDay?.isWorkingDay || !newLastDay?.isWorkingDay) continue;

    const period: Period = {
      start: moveInstant(job.start, firstDay, newFirstDay),
      end: moveInstant(job.end, lastDay, newLastDay),
    };
    const periods = listWorkPeriods(period, days);
    // A weekend inside the new dates would leave the job fewer days than it had.
    if (periods.length < workDayCount) continue;
    if (findCrewConflicts(plan, job, periods).length > 0) continue;
    if (periods.some((workPeriod) => summarizeWeather(forecast, workPeriod).outlook !== 'good')) continue;

    const reservations = listMovedReservations(plan, job.id, reservedDates, {
      from: newFirstDay.date,
      to: newLastDay.date,
    });
    if (!isEquipmentFree(plan, reservations)) continue;
    const equipmentNames = reservations.flatMap(({ equipmentId }) => plan.equipmentById.get(equipmentId)?.name ?? []);
    return { ...period, equipmentNames };
  }
  return null;
}

/** Measuring from the start of the working hours keeps the wall-clock time across a daylight-saving change. */
function moveInstant(instant: string, day: CalendarDay, newDay: CalendarDay): string {
  const offsetMs = Date.parse(newDay.workingHours.start) - Date.parse(day.workingHours.start);
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}
