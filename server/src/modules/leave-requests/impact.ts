import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';

const MAX_IMPACT_ROW_COUNT = 100;

/** A correlated subquery on `leave_requests`, joined with its requester as `employees`. */
export function selectAbsences({ database }: Context) {
  return jsonArrayFrom(
    database
      .selectFrom('leaveRequests as absences')
      .innerJoin('employees as colleagues', 'colleagues.id', 'absences.employeeId')
      .select(['absences.id', 'absences.type', 'absences.startDate', 'absences.endDate', 'absences.halfDay'])
      .select(['absences.status', 'colleagues.name as employeeName'])
      .where('absences.status', 'in', ['pending', 'approved'])
      .where('colleagues.active', '=', true)
      .where(
        sql<SqlBool>`colleagues.team_key = employees.team_key and colleagues.id <> employees.id
          and daterange(absences.start_date, absences.end_date, '[]')
            && daterange(leave_requests.start_date, leave_requests.end_date, '[]')`,
      )
      .orderBy('absences.startDate')
      .orderBy('colleagues.name')
      .limit(MAX_IMPACT_ROW_COUNT),
  );
}

/** A correlated subquery on `leave_requests`. */
export function selectAffectedJobs({ database, timeZone }: Context) {
  return jsonArrayFrom(
    database
      .selectFrom('jobs')
      .innerJoin('jobAssignees', 'jobAssignees.jobId', 'jobs.id')
      .select(['jobs.id', 'jobs.title', 'jobs.startAt as start', 'jobs.endAt as end'])
      .where('jobs.status', 'in', ['planned', 'in_progress'])
      .where(
        sql<SqlBool>`job_assignees.employee_id = leave_requests.employee_id
          and job_assignees.job_end_at > leave_requests.start_date::timestamp at time zone ${timeZone}
          and jobs.start_at < (leave_requests.end_date + 1)::timestamp at time zone ${timeZone}`,
      )
      .orderBy('jobs.startAt')
      .limit(MAX_IMPACT_ROW_COUNT),
  );
}

/** A correlated subquery on `leave_requests`. */
export function selectApprovedWeeks({ database }: Context) {
  return jsonArrayFrom(
    database
      .selectFrom('timesheetApprovals')
      .select('weekStart')
      .where('reopenedAt', 'is', null)
      .where(
        sql<SqlBool>`timesheet_approvals.employee_id = leave_requests.employee_id
          and week_start between leave_requests.start_date - 6 and leave_requests.end_date`,
      ),
  );
}
