import type { EquipmentCondition } from '../../db/tables.ts';
import type { Period } from '../../time/calendar.ts';
import type { Job } from '../jobs/schemas.ts';
import { listWorkPeriods, type CalendarDay, type WorkPeriod } from '../jobs/work-periods.ts';
import type { ReservationState } from '../reservations/rules.ts';
import type { ForecastLookup } from '../weather/site-forecasts.ts';

/** A job that is planned or in progress. */
export type PlannedJob = Pick<Job, 'id' | 'title' | 'status' | 'start' | 'end' | 'lat' | 'lng' | 'assigneeIds'>;

export interface PlannedEmployee {
  id: string;
  name: string;
  isLeaveVisible: boolean;
}

export interface PlannedEquipment {
  id: string;
  name: string;
  reference: string;
  category: string;
  condition: EquipmentCondition;
  archived: boolean;
}

/** A reservation that is pending or approved. */
export interface PlannedReservation extends ReservationState {
  id: string;
  equipmentId: string;
  jobId: string | null;
}

export interface EquipmentRecords {
  today: string;
  equipment: PlannedEquipment[];
  /** Every open reservation of `equipment`. */
  reservations: PlannedReservation[];
}

export interface PlanRecords extends EquipmentRecords {
  now: string;
  /** Consecutive days. Nothing outside them is checked or suggested. */
  days: CalendarDay[];
  jobs: PlannedJob[];
  employees: PlannedEmployee[];
  approvedLeave: { employeeId: string; startDate: string; endDate: string }[];
  getSiteForecast: ForecastLookup;
}

/** Everything that conflict detection reads, indexed. */
export type Plan = ReturnType<typeof buildPlan>;

export function buildPlan(records: PlanRecords) {
  const { jobs, days, employees, approvedLeave, equipment, reservations } = records;
  const assignments = jobs.flatMap((job) =>
    listWorkPeriods(job, days).flatMap((period) => job.assigneeIds.map((employeeId) => ({ employeeId, job, period }))),
  );
  return {
    ...records,
    employeesById: new Map(employees.map((employee) => [employee.id, employee])),
    assignmentsByEmployeeId: Map.groupBy(assignments, ({ employeeId }) => employeeId),
    leaveByEmployeeId: Map.groupBy(approvedLeave, ({ employeeId }) => employeeId),
    equipmentById: new Map(equipment.map((item) => [item.id, item])),
    reservationsByEquipmentId: Map.groupBy(reservations, ({ equipmentId }) => equipmentId),
    reservationsByJobId: Map.groupBy(reservations, ({ jobId }) => jobId),
  };
}

/** The working hours of `job` from now on. */
export function listRemainingWorkPeriods({ days, now }: Plan, job: Period): WorkPeriod[] {
  return listWorkPeriods(job, days)
    .filter(({ end }) => end > now)
    .map((period) => (period.start < now ? { ...period, start: now } : period));
}
