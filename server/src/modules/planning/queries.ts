import { sql, type Expression, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { getNow, getToday, toInstant, type DateRange } from '../../time/calendar.ts';
import { getCompany } from '../company/service.ts';
import { isOwnOrManaged } from '../employees/access.ts';
import { ACTIVE_JOB_STATUSES } from '../jobs/actions.ts';
import { isJobWithinDates } from '../jobs/periods.ts';
import { isJobAssignedTo } from '../jobs/queries.ts';
import { listCalendarDays } from '../jobs/work-periods.ts';
import { listApprovedLeave } from '../leave-requests/periods.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { OPEN_STATUSES } from '../reservations/rules.ts';

export const NO_EQUIPMENT = { equipment: [], reservations: [] };

/** For a plan that checks only the crew. */
export const NO_EQUIPMENT_OR_FORECAST = { ...NO_EQUIPMENT, getSiteForecast: () => null };

/** The jobs, employees and leave on `dateRange`. `employeeIds` narrows them to those employees. */
export async function loadCrewRecords(context: RequestContext, dateRange: DateRange, employeeIds?: string[]) {
  const [company, jobs, employees, approvedLeave] = await Promise.all([
    getCompany(context),
    listPlannedJobs(context, dateRange, employeeIds),
    listEmployees(context, employeeIds),
    listApprovedLeave(context, dateRange, employeeIds),
  ]);
  const days = listCalendarDays(company, dateRange);
  return { now: getNow(context), today: getToday(context), days, jobs, employees, approvedLeave };
}

/** The items that are reserved or requested for the job `jobId`, or for any job without it. */
export function loadReservedEquipment(context: RequestContext, jobId?: string) {
  const jobReservations = context.database
    .selectFrom('reservations')
    .select('equipmentId')
    .where('status', 'in', OPEN_STATUSES);
  const itemIds = jobId ? jobReservations.where('jobId', '=', jobId) : jobReservations.where('jobId', 'is not', null);
  return loadEquipmentRecords(context, sql`equipment.id in ${itemIds}`);
}

/** The items of `categories`, ignoring case. */
export function loadCategoryEquipment(context: RequestContext, categories: string[]) {
  if (categories.length === 0) return NO_EQUIPMENT;
  return loadEquipmentRecords(context, sql`lower(category) = any(array(select lower(unnest(${categories}::text[]))))`);
}

async function loadEquipmentRecords({ database }: RequestContext, equipmentCondition: Expression<SqlBool>) {
  const items = database.selectFrom('equipment').where(equipmentCondition);
  const [equipment, reservations] = await Promise.all([
    items.select(['id', 'name', 'reference', 'category', 'condition', 'archived']).orderBy('reference').execute(),
    database
      .selectFrom('reservations')
      .select(['id', 'equipmentId', 'jobId', 'status', 'fromDate as from', 'toDate as to'])
      .where('status', 'in', OPEN_STATUSES)
      .where('equipmentId', 'in', items.select('equipment.id'))
      .orderBy('id')
      .execute(),
  ]);
  return { equipment, reservations };
}

function listPlannedJobs({ database, timeZone }: RequestContext, dateRange: DateRange, employeeIds?: string[]) {
  let query = database
    .selectFrom('jobs')
    .select(['id', 'title', 'status', 'startAt as start', 'endAt as end', 'lat', 'lng'])
    // pg parses JSON natively, and an array in JavaScript.
    .select(
      sql<string[]>`to_json(array(select employee_id from job_assignees where job_id = jobs.id))`.as('assigneeIds'),
    )
    .where('status', 'in', ACTIVE_JOB_STATUSES)
    .where(isJobWithinDates(dateRange, timeZone));
  if (employeeIds) query = query.where(isJobAssignedTo(employeeIds, toInstant(dateRange.from, '00:00', timeZone)));
  return query.orderBy('startAt').orderBy('id').execute();
}

function listEmployees({ database, actor }: RequestContext, employeeIds?: string[]) {
  let query = database
    .selectFrom('employees')
    .select(['id', 'name', 'team', selectMediaUrl('photoId').as('photoUrl')])
    .select(isOwnOrManaged(actor, 'employees.id').$castTo<boolean>().as('isLeaveVisible'))
    .where('active', '=', true);
  if (employeeIds) query = query.where(sql<boolean>`id = any(${employeeIds}::uuid[])`);
  return query.orderBy('name').orderBy('id').execute();
}
