import { addHours } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Forecast } from '../../integrations/weather-provider.ts';
import { getNow, type Period } from '../../time/calendar.ts';
import { formatInstant } from '../../time/format.ts';
import { getCompany } from '../company/service.ts';
import { listActiveEmployeeIds, listReviewerIds } from '../employees/access.ts';
import { sendNotifications } from '../notifications/send.ts';
import { listHoursWithin, summarizeWeather } from '../weather/conditions.ts';
import { loadSiteForecasts } from '../weather/site-forecasts.ts';
import { isSameEvent, listWeatherEvents } from './weather-events.ts';

const ALERT_HORIZON_HOURS = 24;

/** Warns of each new weather event at the open roofs, or at the roof of `jobId` alone. */
export async function sendOpenRoofAlerts(context: Context, jobId?: string): Promise<void> {
  let query = context.database.selectFrom('jobs').select(['id', 'lat', 'lng']).where('roofOpenedAt', 'is not', null);
  if (jobId) query = query.where('id', '=', jobId);
  const jobs = await query.execute();

  // An address that could not be geocoded must not leave a roof unwatched.
  const { lat, lng } = await getCompany(context);
  const sites = jobs.map((job) => (job.lat === null ? { ...job, lat, lng } : job));
  const getSiteForecast = await loadSiteForecasts(context, sites);
  for (const site of sites) await sendJobAlerts(context, site.id, getSiteForecast(site));
}

async function sendJobAlerts(outerContext: Context, jobId: string, forecast: Forecast | null): Promise<void> {
  const now = getNow(outerContext);
  const horizon = { start: now, end: addHours(now, ALERT_HORIZON_HOURS).toISOString() };
  const events = listWeatherEvents(listHoursWithin(forecast, horizon));
  if (events.length === 0) return;

  await runInTransaction(outerContext, async (context) => {
    // FOR UPDATE serializes this with other runs, and with covering the roof while the forecast loaded.
    const job = await context.database
      .selectFrom('jobs')
      .select(['title', 'address'])
      .where('id', '=', jobId)
      .where('roofOpenedAt', 'is not', null)
      .forUpdate()
      .executeTakeFirst();
    if (!job) return;

    for (const event of events) {
      const { isNew } = await recordEvent(context, jobId, event);
      if (!isNew) continue;
      await sendNotifications(context, {
        employeeIds: await listRecipientIds(context, jobId),
        category: 'safety',
        title: `Open roof: ${job.title}`,
        body: `${describeEvent(context, forecast, event)} The roof at ${job.address} is marked as open.`,
        target: `/jobs/${jobId}`,
      });
    }
  });
}

/** Stores `event`, or widens the stored event that it continues. */
async function recordEvent({ database }: Context, jobId: string, event: Period): Promise<{ isNew: boolean }> {
  const alerts = await database
    .selectFrom('openRoofAlerts')
    .select(['id', 'startAt as start', 'endAt as end'])
    .where('jobId', '=', jobId)
    .execute();
  const alert = alerts.find((storedEvent) => isSameEvent(storedEvent, event));
  if (alert) {
    await database
      .updateTable('openRoofAlerts')
      .set({ startAt: sql`least(start_at, ${event.start})`, endAt: sql`greatest(end_at, ${event.end})` })
      .where('id', '=', alert.id)
      .execute();
  } else {
    await database.insertInto('openRoofAlerts').values({ jobId, startAt: event.start, endAt: event.end }).execute();
  }
  return { isNew: !alert };
}

/** The active crew and their managers; every manager if the job has no crew. */
async function listRecipientIds(context: Context, jobId: string): Promise<string[]> {
  const crew = await context.database
    .selectFrom('jobAssignees')
    .innerJoin('employees', 'employees.id', 'jobAssignees.employeeId')
    .select(['id', 'teamKey'])
    .where('jobId', '=', jobId)
    .where('active', '=', true)
    .execute();
  if (crew.length === 0) return listActiveEmployeeIds(context, 'manager');

  const recipientIds = crew.map(({ id }) => id);
  const memberByTeam = new Map(crew.map((member) => [member.teamKey, member]));
  for (const member of memberByTeam.values()) recipientIds.push(...(await listReviewerIds(context, member)));
  return recipientIds;
}

function describeEvent(context: Context, forecast: Forecast | null, event: Period): string {
  const { hasRain, hasHighWind, rainChance, windKmh } = summarizeWeather(forecast, event);
  const hazards = [hasRain && `rain (${rainChance}% chance)`, hasHighWind && `wind up to ${windKmh} km/h`];
  const timing = event.start <= getNow(context) ? 'now' : `from ${formatInstant(event.start, context.timeZone)}`;
  return `Expect ${hazards.filter(Boolean).join(' and ')} ${timing}.`;
}
