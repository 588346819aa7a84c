import { describe, expect, it } from 'vitest';
import { detectConflicts } from '../../src/modules/planning/conflicts.ts';
import { buildForecast } from '../factories/forecasts.ts';
import {
  buildLeave,
  buildPlannedEquipment,
  buildPlannedJob,
  buildPlannedReservation,
  buildTestPlan,
  listPlanConflicts,
  PLAN_DATES,
} from '../factories/planning.ts';

const JOB = buildPlannedJob('slate', 8);

function listConflicts(records) {
  return listPlanConflicts({ jobs: [JOB], ...records });
}

describe('weather conflicts', () => {
  it.each([
    [{ windKmh: 39 }, 0],
    [{ windKmh: 40 }, 1],
    [{ rainChance: 59 }, 0],
    [{ rainChance: 60 }, 1],
  ])('for a reading of %j finds %i', (reading, expectedCount) => {
    expect(listConflicts({ forecast: buildForecast({ '2027-06-08T10': reading }) })).toHaveLength(expectedCount);
  });

  it.each([
    ['05', 0],
    ['06', 1],
    ['13', 1],
    ['14', 0],
  ])('for a gale at %s:00 UTC and a job from 06:00 to 14:00 finds %i', (hour, expectedCount) => {
    const forecast = buildForecast({ [`2027-06-08T${hour}`]: { windKmh: 58 } });
    expect(listConflicts({ forecast })).toHaveLength(expectedCount);
  });

  it.each([
    ['the night', '2027-06-03T23'],
    ['the weekend', '2027-06-05T10'],
    ['the past', '2027-06-02T07'],
  ])('ignores a gale in %s of a job of several days', (_, hour) => {
    const jobs = [buildPlannedJob('slate', 2, { lastDay: 8 })];
    expect(listConflicts({ jobs, forecast: buildForecast({ [hour]: { windKmh: 58 } }) })).toEqual([]);
  });

  it.each([
    ['is missing', null],
    ['has a null reading', buildForecast({ '2027-06-08T10': { windKmh: null } })],
    ['ends before the job', buildForecast({}, { hourCount: 48 })],
  ])('reports the weather as unknown when the forecast %s', (_, forecast) => {
    const conflicts = detectConflicts(buildTestPlan({ jobs: [JOB], forecast }), PLAN_DATES);
    expect(conflicts).toEqual({ items: [], jobsWithoutForecast: [JOB] });
  });
});

describe('crew conflicts', () => {
  it.each([
    [5, 7, 0],
    [5, 8, 1],
    [8, 12, 1],
    [9, 12, 0],
  ])('for leave from %i to %i June and a job on 8 June finds %i', (firstDay, lastDay, expectedCount) => {
    expect(listConflicts({ approvedLeave: [buildLeave('sam', firstDay, lastDay)] })).toHaveLength(expectedCount);
  });

  it.each([
    [
      '2027-06-08T13:59:00.000Z',
      [{ kind: 'double_assignment', jobId: 'gutter', employees: [{ otherJobTitle: 'slate' }] }],
    ],
    ['2027-06-08T14:00:00.000Z', []],
  ])('for a second job that starts at %s finds %j', (start, expectedConflicts) => {
    const secondJob = buildPlannedJob('gutter', 8, { start, end: '2027-06-08T15:00:00.000Z' });
    expect(listConflicts({ jobs: [JOB, secondJob] })).toMatchObject(expectedConflicts);
  });

  it('reports two jobs with the same start once', () => {
    expect(listConflicts({ jobs: [JOB, buildPlannedJob('gutter', 8)] })).toHaveLength(1);
  });

  it('ignores an overlapping job of another crew', () => {
    expect(listConflicts({ jobs: [JOB, buildPlannedJob('gutter', 8, { assigneeIds: ['lea'] })] })).toEqual([]);
  });
});

describe('equipment conflicts', () => {
  const RESERVATION = buildPlannedReservation('hoist', 'slate', 8);
  const BROKEN_HOIST = buildPlannedEquipment('hoist', { condition: 'out_of_service' });

  it.each([
    [{ condition: 'out_of_service' }, 'out_of_service'],
    [{ condition: 'in_maintenance' }, 'in_maintenance'],
    [{ archived: true }, 'archived'],
  ])('for an item with %j reports %s', (values, problem) => {
    const equipment = [buildPlannedEquipment('hoist', values)];
    expect(listConflicts({ equipment, reservations: [RESERVATION] })).toMatchObject([{ kind: 'equipment', problem }]);
  });

  it.each([
    [1, 'gutter', [{ problem: 'overdue' }]],
    [2, 'gutter', []],
    [1, 'slate', []],
  ])('on 2 June, for an item due on %i June from job %s finds %j', (day, jobId, expectedConflicts) => {
    const reservations = [RESERVATION, buildPlannedReservation('hoist', jobId, day)];
    expect(listConflicts({ equipment: [buildPlannedEquipment('hoist')], reservations })).toMatchObject(
      expectedConflicts,
    );
  });

  it.each([
    ['is of another category', { category: 'Safety' }, []],
    ['is in maintenance', { condition: 'in_maintenance' }, []],
    ['is booked', {}, [buildPlannedReservation('spare', null, 6, { lastDay: 8 })]],
    ['is requested', {}, [buildPlannedReservation('spare', null, 8, { status: 'pending' })]],
    ['is overdue', {}, [buildPlannedReservation('spare', null, 1)]],
  ])('offers no replacement that %s', (_, values, spareReservations) => {
    const equipment = [BROKEN_HOIST, buildPlannedEquipment('spare', values)];
    expect(listConflicts({ equipment, reservations: [RESERVATION, ...spareReservations] })[0].replacement).toBeNull();
  });

  it('offers a replacement that is requested only for past days of the reservation', () => {
    const equipment = [BROKEN_HOIST, buildPlannedEquipment('spare')];
    const reservations = [
      buildPlannedReservation('hoist', 'slate', 1, { lastDay: 8 }),
      buildPlannedReservation('spare', null, 1, { status: 'pending' }),
    ];
    expect(listConflicts({ equipment, reservations })).toMatchObject([{ replacement: { id: 'spare' } }]);
  });

  it('prefers a replacement with the same name', () => {
    const equipment = [BROKEN_HOIST, buildPlannedEquipment('crane', { name: 'Crane' }), buildPlannedEquipment('spare')];
    expect(listConflicts({ equipment, reservations: [RESERVATION] })[0].replacement.id).toBe('spare');
  });
});
