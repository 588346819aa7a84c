import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toDateRange } from '../../src/modules/jobs/periods.ts';
import { listCalendarDays } from '../../src/modules/jobs/work-periods.ts';
import { listMovedReservations, suggestPeriod } from '../../src/modules/planning/suggestion.ts';
import { buildForecast } from '../factories/forecasts.ts';
import {
  buildLeave,
  buildPlannedEquipment,
  buildPlannedJob,
  buildPlannedReservation,
  buildStormForecast,
  buildTestPlan,
  COMPANY,
  listPlanConflicts,
} from '../factories/planning.ts';

const THURSDAY_JOB = buildPlannedJob('slate', 3);

function getSuggestedDate(records, job = THURSDAY_JOB) {
  return suggestPeriod(buildTestPlan({ jobs: [job], ...records }), job)?.start.slice(0, 10);
}

describe('suggestPeriod', () => {
  it('suggests the next working day at the same hours', () => {
    expect(suggestPeriod(buildTestPlan(), THURSDAY_JOB)).toMatchObject({
      start: '2027-06-04T06:00:00.000Z',
      end: '2027-06-04T14:00:00.000Z',
    });
  });

  it.each([
    ['bad weather', { forecast: buildStormForecast([4]) }],
    ['an unknown forecast', { forecast: buildForecast({ '2027-06-04T10': { rainChance: null } }) }],
    ['leave', { approvedLeave: [buildLeave('sam', 4)] }],
    ['another job', { jobs: [THURSDAY_JOB, buildPlannedJob('gutter', 4)] }],
    [
      'a booked item',
      {
        equipment: [buildPlannedEquipment('hoist')],
        reservations: [buildPlannedReservation('hoist', 'slate', 3), buildPlannedReservation('hoist', null, 4)],
      },
    ],
  ])('skips a Friday with %s, and the weekend', (_, records) => {
    expect(getSuggestedDate(records)).toBe('2027-06-07');
  });

  it('keeps the number of working days of a job', () => {
    expect(getSuggestedDate({}, buildPlannedJob('slate', 7, { lastDay: 10 }))).toBe('2027-06-08');
    expect(getSuggestedDate({}, buildPlannedJob('slate', 8, { lastDay: 11 }))).toBe('2027-06-14');
  });

  it('keeps the wall-clock hours across a daylight-saving change', () => {
    const days = listCalendarDays(COMPANY, { from: '2027-10-29', to: '2027-11-01' });
    const hours = Array.from({ length: 24 }, (_, hour) => ({
      ...buildForecast().hours[0],
      time: new Date(Date.UTC(2027, 10, 1, hour)).toISOString(),
    }));
    const job = buildPlannedJob('slate', 3, { start: '2027-10-29T06:00:00.000Z', end: '2027-10-29T14:00:00.000Z' });
    expect(suggestPeriod(buildTestPlan({ days, forecast: { hours } }), job).start).toBe('2027-11-01T07:00:00.000Z');
  });

  it('suggests nothing without a forecast', () => {
    expect(getSuggestedDate({ forecast: null })).toBeUndefined();
  });

  it('suggests nothing for a job in progress', () => {
    expect(getSuggestedDate({}, { ...THURSDAY_JOB, status: 'in_progress' })).toBeUndefined();
  });
});

const dayArbitrary = fc.integer({ min: 2, max: 14 });
const extraDaysArbitrary = fc.constantFrom(0, 0, 0, 1, 2);
const EMPLOYEE_IDS = ['sam', 'lea', 'jules'];
const EQUIPMENT_IDS = ['hoist', 'ladder', 'crane', 'winch'];

const jobArbitrary = fc.record({
  day: dayArbitrary,
  extraDayCount: extraDaysArbitrary,
  assigneeIds: fc.subarray(EMPLOYEE_IDS),
  equipmentIds: fc.subarray(EQUIPMENT_IDS, { maxLength: 2 }),
  reservationStatus: fc.constantFrom('pending', 'approved'),
});

const recordsArbitrary = fc
  .record({
    jobs: fc.array(jobArbitrary, { minLength: 1, maxLength: 6 }),
    stormDays: fc.array(dayArbitrary, { minLength: 3, maxLength: 8 }),
    leave: fc.array(fc.tuple(fc.constantFrom(...EMPLOYEE_IDS), dayArbitrary), { maxLength: 4 }),
    brokenIds: fc.subarray(EQUIPMENT_IDS, { maxLength: 1 }),
    overdueIds: fc.subarray(EQUIPMENT_IDS, { maxLength: 1 }),
  })
  .map(({ jobs, stormDays, leave, brokenIds, overdueIds }) => ({
    jobs: jobs.map(({ day, extraDayCount, assigneeIds }, index) =>
      buildPlannedJob(`job${index}`, day, { lastDay: day + extraDayCount, assigneeIds }),
    ),
    forecast: buildStormForecast(stormDays),
    approvedLeave: leave.map(([employeeId, day]) => buildLeave(employeeId, day)),
    equipment: EQUIPMENT_IDS.map((id) =>
      buildPlannedEquipment(id, brokenIds.includes(id) ? { condition: 'out_of_service' } : {}),
    ),
    reservations: [
      ...overdueIds.map((id) => buildPlannedReservation(id, null, 1)),
      ...jobs.flatMap(({ day, extraDayCount, equipmentIds, reservationStatus }, index) =>
        equipmentIds.map((id) =>
          buildPlannedReservation(id, `job${index}`, day, { lastDay: day + extraDayCount, status: reservationStatus }),
        ),
      ),
    ],
  }));

function applySuggestion(records, { job, suggestion }) {
  const [storedDates, newDates] = [job, suggestion].map((period) => toDateRange(period, COMPANY.timeZone));
  const movedReservations = listMovedReservations(buildTestPlan(records), job.id, storedDates, newDates);
  return {
    ...records,
    jobs: records.jobs.map((other) => (other.id === job.id ? { ...job, ...suggestion } : other)),
    reservations: [
      ...records.reservations.filter(({ jobId }) => jobId !== job.id),
      ...movedReservations.map((reservation) => ({ ...reservation, status: 'approved' })),
    ],
  };
}

function applyReplacement(records, { reservationId, replacement }) {
  const reservations = records.reservations.map((reservation) =>
    reservation.id === reservationId
      ? { ...reservation, equipmentId: replacement.id, status: 'approved' }
      : reservation,
  );
  return { ...records, reservations };
}

describe('for any plan', () => {
  it.each([
    ['suggestion', applySuggestion],
    ['replacement', applyReplacement],
  ])('applying a %s resolves its conflict and creates no other', (fieldName, applyResolution) => {
    const property = fc.property(recordsArbitrary, (records) => {
      const conflicts = listPlanConflicts(records);
      const conflict = conflicts.find((item) => item[fieldName]);
      fc.pre(conflict !== undefined);
      const otherIds = conflicts.filter((item) => item !== conflict).map(({ id }) => id);
      const remainingIds = listPlanConflicts(applyResolution(records, conflict)).map(({ id }) => id);
      expect(otherIds).toEqual(expect.arrayContaining(remainingIds));
    });
    fc.assert(property, { numRuns: 300 });
  });
});
