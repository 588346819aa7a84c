import { addHours } from 'date-fns';
import type { Context } from '../../context.ts';
import { createUnavailableError } from '../../http/errors.ts';
import type { Coordinates } from '../../integrations/geocoder.ts';
import { FORECAST_DAY_COUNT } from '../../integrations/weather-provider.ts';
import { addDaysToDate, getNow, getToday } from '../../time/calendar.ts';
import { getCompany } from '../company/service.ts';
import { ACTIVE_JOB_STATUSES } from '../jobs/actions.ts';
import { isJobWithinDates } from '../jobs/periods.ts';
import { listCalendarDays, listWorkPeriods } from '../jobs/work-periods.ts';
import { getSky, listHoursWithin, summarizeWeather } from './conditions.ts';
import { findForecast, loadSiteForecasts } from './site-forecasts.ts';

/** A whole day, also at the end of the 3 hours for which the app keeps a forecast. */
const OUTLOOK_HOUR_COUNT = 27;

export async function getLocalForecast(context: Context, coordinates: Coordinates) {
  const forecast = await findForecast(context, coordinates);
  if (!forecast) throw createUnavailableError('forecast_unavailable', 'Forecast unavailable');

  const now = getNow(context);
  const hours = listHoursWithin(forecast, { start: now, end: addHours(now, OUTLOOK_HOUR_COUNT).toISOString() }).map(
    (hour) => ({ ...hour, sky: getSky(hour.weatherCode) }),
  );
  const currentHour = hours.find(({ time }) => time <= now);
  return {
    current: { ...forecast.current, rainChance: currentHour?.rainChance ?? null, sky: currentHour?.sky ?? null },
    hours,
  };
}

/** The forecast for the remaining working hours of each day of each unfinished job. */
export async function listJobForecasts(context: Context, jobIds: string[]) {
  const today = getToday(context);
  const dateRange = { from: today, to: addDaysToDate(today, FORECAST_DAY_COUNT - 1) };
  const [company, jobs] = await Promise.all([
    getCompany(context),
    context.database
      .selectFrom('jobs')
      .select(['id', 'lat', 'lng', 'startAt as start', 'endAt as end'])
      .where('id', 'in', jobIds)
      .where('status', 'in', ACTIVE_JOB_STATUSES)
      .where(isJobWithinDates(dateRange, context.timeZone))
      .orderBy('startAt')
      .execute(),
  ]);
  const getSiteForecast = await loadSiteForecasts(context, jobs);
  const days = listCalendarDays(company, dateRange);
  const now = getNow(context);

  const items = jobs.flatMap((job) =>
    listWorkPeriods(job, days)
      .filter(({ end }) => end > now)
      .map(({ date, start, end }) => ({
        jobId: job.id,
        date,
        ...summarizeWeather(getSiteForecast(job), { start: start > now ? start : now, end }),
      })),
  );
  return { items };
}
