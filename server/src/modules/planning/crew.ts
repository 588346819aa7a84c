import { arePeriodsOverlapping } from '../../time/calendar.ts';
import type { WorkPeriod } from '../jobs/work-periods.ts';
import type { Plan, PlannedEmployee, PlannedJob } from './plan.ts';
import type { CrewConflict, Unavailability } from './schemas.ts';

type JobPredicate = (otherJob: PlannedJob) => boolean;

/** A half day counts as the whole day, because a request does not say which half. */
export function findLeave(plan: Plan, employee: PlannedEmployee, periods: WorkPeriod[]): Unavailability | null {
  const leave = plan.leaveByEmployeeId.get(employee.id) ?? [];
  const period = periods.find(({ date }) =>
    leave.some(({ startDate, endDate }) => startDate <= date && date <= endDate),
  );
  if (!period) return null;
  return { reason: employee.isLeaveVisible ? 'leave' : 'undisclosed', date: period.date, otherJobTitle: null };
}

/** The first job of `employee` that satisfies `isCompetingJob` and overlaps `periods`. */
export function findOtherAssignment(
  plan: Plan,
  employee: PlannedEmployee,
  periods: WorkPeriod[],
  isCompetingJob: JobPredicate,
): Unavailability | null {
  const assignments = plan.assignmentsByEmployeeId.get(employee.id) ?? [];
  for (const workPeriod of periods) {
    const overlap = assignments.find(
      ({ job, period }) => arePeriodsOverlapping(period, workPeriod) && isCompetingJob(job),
    );
    if (overlap) return { reason: 'other_job', date: workPeriod.date, otherJobTitle: overlap.job.title };
  }
  return null;
}

/** At most one conflict of each kind, which lists the employees that it affects. */
export function findCrewConflicts(
  plan: Plan,
  job: PlannedJob,
  periods: WorkPeriod[],
  isCompetingJob: JobPredicate = (otherJob) => otherJob.id !== job.id,
): CrewConflict[] {
  const crew = job.assigneeIds.flatMap((id) => plan.employeesById.get(id) ?? []);
  const buildConflict = (
    kind: CrewConflict['kind'],
    findUnavailability: (employee: PlannedEmployee) => Unavailability | null,
  ): CrewConflict => {
    const employees = crew.flatMap((employee) => {
      const unavailability = findUnavailability(employee);
      return unavailability ? [{ id: employee.id, name: employee.name, ...unavailability }] : [];
    });
    return { id: `${kind}:${job.id}`, kind, jobId: job.id, job, employees };
  };
  // The kind and the id must not name leave that the caller may not see.
  return [
    buildConflict('leave', (employee) => (employee.isLeaveVisible ? findLeave(plan, employee, periods) : null)),
    buildConflict('unavailable', (employee) => (employee.isLeaveVisible ? null : findLeave(plan, employee, periods))),
    buildConflict('double_assignment', (employee) => findOtherAssignment(plan, employee, periods, isCompetingJob)),
  ].filter(({ employees }) => employees.length > 0);
}
