import { sql, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { createForbiddenError } from '../../http/errors.ts';
import { toInstant, type DateRange } from '../../time/calendar.ts';
import { listEmployeeAppointments } from '../appointments/queries.ts';
import { getCompany } from '../company/service.ts';
import { hasRole, isOwnOrManaged } from '../employees/access.ts';
import { isJobWithinDates } from '../jobs/periods.ts';
import { listAssignedJobs, selectJobs, toJob } from '../jobs/queries.ts';
import { listCalendarDays, listWorkPeriods } from '../jobs/work-periods.ts';
import { listApprovedLeave } from '../leave-requests/periods.ts';
import { selectMediaUrl } from '../media/urls.ts';
import type { ScheduleQuery } from './schemas.ts';

export async function getSchedule(context: RequestContext, { scope, ...dateRange }: ScheduleQuery) {
  if (scope === 'team' && !hasRole(context.actor, 'manager')) {
    throw createForbiddenError("Only managers can see the team's schedule.");
  }
  const employees = await listEmployeesInScope(context, scope);
  const employeeIds = employees.map(({ id }) => id);
  const [company, assignedJobs, unassignedJobs, appointments, leave] = await Promise.all([
    getCompany(context),
    listAssignedJobs(context, { ...dateRange, assigneeIds: employeeIds }),
    scope === 'team' ? listUnassignedJobs(context, dateRange) : [],
    listEmployeeAppointments(context, employeeIds, dateRange),
    listApprovedLeave(context, dateRange, employeeIds),
  ]);
  const days = listCalendarDays(company, dateRange);
  const jobs = [...assignedJobs, ...unassignedJobs]
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start))
    .map((job) => ({ ...job, workPeriods: listWorkPeriods(job, days) }));
  return { employees, jobs, appointments, leave };
}

function listEmployeesInScope({ database, actor }: RequestContext, scope: ScheduleQuery['scope']) {
  return database
    .selectFrom('employees')
    .select(['id', 'name', selectMediaUrl('photoId').as('photoUrl')])
    .where('active', '=', true)
    .where(scope === 'team' ? isOwnOrManaged(actor, 'employees.id') : sql<SqlBool>`id = ${actor.id}`)
    .orderBy('name')
    .execute();
}

/** A job without an active assignee belongs to no team, so every manager sees it. */
async function listUnassignedJobs(context: RequestContext, dateRange: DateRange) {
  const isWithinDates = isJobWithinDates(dateRange, context.timeZone);
  // Both branches read a partial index, so the cost does not depend on the number of jobs that have a crew.
  const candidateIds = sql<string>`any(array(
    select id from jobs where not has_assignees and ${isWithinDates}
    union all
    select job_id from job_assignees
    where employee_id = any(array(select id from employees where not active))
      and job_end_at > ${toInstant(dateRange.from, '00:00', context.timeZone)}
  ))`;
  const rows = await selectJobs(context)
    .where('jobs.id', '=', candidateIds)
    .where(isWithinDates)
    .where('jobs.status', '!=', 'cancelled')
    .where(
      sql<SqlBool>`not exists (
        select from job_assignees join employees on employees.id = employee_id where job_id = jobs.id and active
      )`,
    )
    .execute();
  return rows.map((row) => toJob(context.actor, row));
}
