import { randomUUID } from 'node:crypto';
import type { Context, RequestContext } from '../../context.ts';
import { createConflictError } from '../../http/errors.ts';
import { createDateRangeSchema } from '../../http/fields.ts';
import { parseInput } from '../../http/validation.ts';
import { FORECAST_DAY_COUNT } from '../../integrations/weather-provider.ts';
import { addDaysToDate, arePeriodsOverlapping, getToday, toInstantRange, type DateRange } from '../../time/calendar.ts';
import { formatDate } from '../../time/format.ts';
import { isJobActive } from '../jobs/actions.ts';
import { assertValidPeriod, toDateRange } from '../jobs/periods.ts';
import { getJob } from '../jobs/queries.ts';
import { EMPTY_SITE, resolveJobSite, type JobSite } from '../jobs/site.ts';
import { getLaterDate } from '../reservations/rules.ts';
import { loadSiteForecasts, type Site } from '../weather/site-forecasts.ts';
import { detectConflicts, detectDraftConflicts, type DetectedConflict } from './conflicts.ts';
import { findCrewConflicts, findLeave, findOtherAssignment } from './crew.ts';
import { buildPlan, listRemainingWorkPeriods, type PlannedJob } from './plan.ts';
import {
  loadCategoryEquipment,
  loadCrewRecords,
  loadReservedEquipment,
  NO_EQUIPMENT,
  NO_EQUIPMENT_OR_FORECAST,
} from './queries.ts';
import { addReplacements } from './replacement.ts';
import type { CrewAvailabilityQuery, CrewConflict, ListConflictsQuery, PreviewConflictsInput } from './schemas.ts';

const DEFAULT_DAY_COUNT = 7;
const MAX_DAY_COUNT = 62;
const conflictDatesSchema = createDateRangeSchema(MAX_DAY_COUNT);

export async function listConflicts(context: RequestContext, query: ListConflictsQuery) {
  const { from = getToday(context), to = addDaysToDate(from, DEFAULT_DAY_COUNT - 1) } = query;
  const dateRange = parseInput(conflictDatesSchema, { from, to });
  const [crewRecords, equipmentRecords] = await Promise.all([
    loadCrewRecords(context, extendToForecastEnd(context, dateRange)),
    loadReservedEquipment(context),
  ]);
  // The jobs outside `dateRange` only occupy their crews, so they need no forecast.
  const checkedPeriod = toInstantRange(dateRange, context.timeZone);
  const checkedJobs = crewRecords.jobs.filter((job) => arePeriodsOverlapping(job, checkedPeriod));
  const getSiteForecast = await loadSiteForecasts(context, checkedJobs);
  const plan = buildPlan({ ...crewRecords, ...equipmentRecords, getSiteForecast });
  const { items, jobsWithoutForecast } = detectConflicts(plan, dateRange);
  return { items: await loadReplacements(context, items), jobsWithoutForecast };
}

export async function previewConflicts(context: RequestContext, input: PreviewConflictsInput) {
  const { jobId, start, end, assigneeIds } = input;
  assertValidPeriod(input);
  const storedJob = jobId ? await getJob(context, jobId) : undefined;
  if (storedJob && !isJobActive(storedJob)) return { items: [], isForecastUnknown: false, blocksSaving: false };

  const site = await locateSite(context, await resolveJobSite(context, storedJob ?? EMPTY_SITE, input));
  const draft: PlannedJob = {
    id: randomUUID(),
    title: '',
    status: 'planned',
    ...storedJob,
    ...site,
    start,
    end,
    assigneeIds,
  };
  const draftDates = toDateRange(draft, context.timeZone);
  const [crewRecords, equipmentRecords, getSiteForecast] = await Promise.all([
    loadCrewRecords(context, extendToForecastEnd(context, draftDates), assigneeIds),
    storedJob ? loadReservedEquipment(context, storedJob.id) : NO_EQUIPMENT,
    loadSiteForecasts(context, [site]),
  ]);
  const plan = buildPlan({ ...crewRecords, ...equipmentRecords, getSiteForecast });
  const storedDates = toDateRange(storedJob ?? draft, context.timeZone);
  const { items, isForecastUnknown, blocksMove } = detectDraftConflicts(plan, draft, storedDates, draftDates);
  const isMoved = storedJob !== undefined && (storedJob.start !== start || storedJob.end !== end);
  return { items: await loadReplacements(context, items), isForecastUnknown, blocksSaving: isMoved && blocksMove };
}

export async function listCrewAvailability(context: RequestContext, query: CrewAvailabilityQuery) {
  const { jobId, employeeIds, ...period } = query;
  assertValidPeriod(period);
  const records = await loadCrewRecords(context, toDateRange(period, context.timeZone), employeeIds);
  const plan = buildPlan({ ...records, ...NO_EQUIPMENT_OR_FORECAST });
  const periods = listRemainingWorkPeriods(plan, period);
  const items = records.employees.map((employee) => ({
    ...employee,
    unavailability:
      findLeave(plan, employee, periods) ?? findOtherAssignment(plan, employee, periods, ({ id }) => id !== jobId),
  }));
  return { items };
}

/** Throws a 409 that names each assignee who is on leave or on another job during `job`. */
export async function assertCrewAvailable(context: RequestContext, job: PlannedJob): Promise<void> {
  const records = await loadCrewRecords(context, toDateRange(job, context.timeZone), job.assigneeIds);
  const plan = buildPlan({ ...records, ...NO_EQUIPMENT_OR_FORECAST });
  const employees = findCrewConflicts(plan, job, listRemainingWorkPeriods(plan, job)).flatMap(
    (conflict) => conflict.employees,
  );
  if (employees.length > 0)
    throw createConflictError('crew_unavailable', employees.map(describeUnavailability).join(' '));
}

function describeUnavailability({ name, reason, date, otherJobTitle }: CrewConflict['employees'][number]): string {
  const state = { leave: 'on leave', undisclosed: 'unavailable', other_job: `already on “${otherJobTitle}”` }[reason];
  return `${name} is ${state} on ${formatDate(date)}.`;
}

/** Completes `conflicts`. Only the categories that need a replacement are read from the catalog. */
async function loadReplacements(context: RequestContext, conflicts: DetectedConflict[]) {
  const categories = conflicts.flatMap((conflict) =>
    conflict.kind === 'equipment' ? conflict.equipment.category : [],
  );
  const records = await loadCategoryEquipment(context, [...new Set(categories)]);
  return addReplacements(conflicts, { ...records, today: getToday(context) });
}

/** A suggestion may fall on any day that has a forecast, so the plan must hold those days too. */
function extendToForecastEnd(context: Context, dateRange: DateRange): DateRange {
  const today = getToday(context);
  const lastForecastDate = addDaysToDate(today, FORECAST_DAY_COUNT - 1);
  if (dateRange.from > lastForecastDate) return dateRange;
  return { from: today, to: getLaterDate(dateRange.to, lastForecastDate) };
}

/** Geocodes an address that has no coordinates yet. A failure leaves the forecast unknown. */
async function locateSite({ geocoder, logger }: Context, { address, lat, lng }: JobSite): Promise<Site> {
  if (lat !== null || !address) return { lat, lng };
  try {
    return (await geocoder?.findCoordinates(address)) ?? { lat, lng };
  } catch (error) {
    logger.warn({ err: error }, 'Geocoding request failed');
    return { lat, lng };
  }
}
