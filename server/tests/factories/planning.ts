import { listCalendarDays } from '../../src/modules/jobs/work-periods.ts';
import { detectConflicts } from '../../src/modules/planning/conflicts.ts';
import { buildPlan } from '../../src/modules/planning/plan.ts';
import { addReplacements } from '../../src/modules/planning/replacement.ts';
import { insertRow } from '../support/test-server.ts';
import { buildForecast } from './forecasts.ts';
import { buildJuneTimes } from './jobs.ts';

export const COMPANY = {
  timeZone: 'Europe/Paris',
  workingDays: [1, 2, 3, 4, 5],
  workdayStart: '08:00',
  workdayEnd: '17:00',
};

/** From Wednesday 2 June 2027. */
export const PLAN_DATES = { from: '2027-06-02', to: '2027-06-17' };
const PLAN_DAYS = listCalendarDays(COMPANY, PLAN_DATES);

function formatJuneDate(day) {
  return `2027-06-${String(day).padStart(2, '0')}`;
}

export function buildPlannedJob(id, firstDay, { lastDay = firstDay, ...values } = {}) {
  const period = { start: buildJuneTimes(firstDay).startAt, end: buildJuneTimes(lastDay).endAt };
  return { id, title: id, status: 'planned', lat: 45.7, lng: 4.8, assigneeIds: ['sam'], ...period, ...values };
}

export function buildPlannedEquipment(id, values = {}) {
  return { id, name: 'Hoist', reference: id, category: 'Lifting', condition: 'in_service', archived: false, ...values };
}

export function buildPlannedReservation(equipmentId, jobId, firstDay, { lastDay = firstDay, ...values } = {}) {
  const dates = { from: formatJuneDate(firstDay), to: formatJuneDate(lastDay) };
  return { id: `${equipmentId}-${jobId}-${firstDay}`, equipmentId, jobId, status: 'approved', ...dates, ...values };
}

export function buildLeave(employeeId, firstDay, lastDay = firstDay) {
  return { employeeId, startDate: formatJuneDate(firstDay), endDate: formatJuneDate(lastDay) };
}

/** A gale at noon on each of `days` of June. */
export function buildStormForecast(days) {
  return buildForecast(Object.fromEntries(days.map((day) => [`${formatJuneDate(day)}T10`, { windKmh: 58 }])));
}

export function buildTestPlan({ forecast = buildForecast(), ...records } = {}) {
  return buildPlan({
    now: '2027-06-02T08:00:00.000Z',
    today: PLAN_DATES.from,
    days: PLAN_DAYS,
    jobs: [],
    employees: ['sam', 'lea', 'jules'].map((id) => ({ id, name: id, isLeaveVisible: true })),
    approvedLeave: [],
    equipment: [],
    reservations: [],
    getSiteForecast: () => forecast,
    ...records,
  });
}

export function listPlanConflicts(records) {
  const plan = buildTestPlan(records);
  return addReplacements(detectConflicts(plan, PLAN_DATES).items, plan);
}

export function createApprovedLeave(employee, day) {
  return insertRow('leaveRequests', { ...buildLeave(employee.id, day), type: 'paid', status: 'approved' });
}
