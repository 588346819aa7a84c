import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { getNow, getToday, toInstant, type DateRange } from '../../time/calendar.ts';
import { getCompany } from '../company/service.ts';
import { isOwnOrManaged } from '../employees/access.ts';
import { isJobWithinDates } from '../jobs/periods.ts';
import { isJobAssignedTo } from '../jobs/queries.ts';
import { listApprovedLeave } from '../leave-requests/periods.ts';
import { selectMediaUrl } from '../media/urls.ts';
import { OPEN_STATUSES } from '../reservations/rules.ts';
import { listCalendarDays } from '../jobs/work-periods.ts';

/** For a plan that checks only the crew. */
export const NO_EQUIPMENT_OR_FORECAST = { equipment: [], reservations: [], getSiteForecast: () => null };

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

export async function loadEquipmentRecords({ database }: RequestContext) {
  const [equipment, reservations] = await Promise.all([
    database
      .selectFrom('equipment')
      .select(['id', 'name', 'reference', 'category', 'condition', 'archived'])
      .orderBy('reference')
      .execute(),
    database
      .selectFrom('reservations')
      .select(['id', 'equipmentId', 'jobId', 'status', 'fromDate as from', 'toDate as to'])
      .where('status', 'in', OPEN_STATUSES)
      .orderBy('id')
      .execute(),
  ]);
  return { equipment, reservations };
}

function listPlannedJobs({ database, timeZone }: RequestContext, dateRange: DateRange, employeeIds?: string[]) {
  let query = database
    .selectFrom('jobs')
    .select(['id', 'title', 'status', 'startAt as start', 'endAt as end', 'lat', 'lng'])
    .select(sql<string[]>`array(select employee_id from job_assignees where job_id = jobs.id)`.as('assigneeIds'))
    .where('status', 'in', ['planned', 'in_progress'])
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
