import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { isDateInRange, toTime } from '@/lib/dates/calendar';
import { buildEntries, listOverlappingEntries } from '@/lib/schedule/entries';
import { getOfflineRange, getViewRange } from '@/lib/schedule/periods';
import { layOutBlocks, listTimelineHours } from '@/lib/schedule/timeline';
import { buildAppointment, buildSchedule, buildScheduleJob } from '../factories/sales';

const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const LEAVE = { id: 'leave-1', employeeId: 'employee-1', startDate: '2027-06-01', endDate: '2027-06-03' };

const listEntries = (values, range = YEAR) => buildEntries(buildSchedule(values), range, 'Europe/Paris');
const summarizeEntry = ({ date, time }) => (time ? `${date} ${time.start}-${time.end}` : date);

describe('buildEntries', () => {
  it.each([
    ['a start at 00:30', '2027-06-02', '2027-06-01T22:30Z', '2027-06-02T00:00Z', '00:30-02:00'],
    ['an end at midnight', '2027-06-02', '2027-06-02T18:00Z', '2027-06-02T22:00Z', '20:00-24:00'],
    ['the whole 23-hour day', '2027-03-28', '2027-03-27T23:00Z', '2027-03-28T22:00Z', '00:00-24:00'],
    ['the whole 25-hour day', '2027-10-31', '2027-10-30T22:00Z', '2027-10-31T23:00Z', '00:00-24:00'],
    ['the morning after the clocks change', '2027-03-28', '2027-03-28T06:00Z', '2027-03-28T10:00Z', '08:00-12:00'],
  ])('converts a work period to wall-clock times: %s', (_name, date, start, end, expectedTime) => {
    const job = buildScheduleJob({ start, end, workPeriods: [{ date, start, end }] });
    expect(listEntries({ jobs: [job] }).map(summarizeEntry)).toEqual([`${date} ${expectedTime}`]);
  });

  it('lists the days of a job that have no work period without hours', () => {
    const workPeriods = [
      { date: '2027-06-04', start: '2027-06-04T06:00Z', end: '2027-06-04T15:00Z' },
      { date: '2027-06-07', start: '2027-06-07T06:00Z', end: '2027-06-07T14:00Z' },
    ];
    const job = buildScheduleJob({ start: '2027-06-04T06:00Z', end: '2027-06-07T14:00Z', workPeriods });
    expect(listEntries({ jobs: [job] }).map(summarizeEntry)).toEqual([
      '2027-06-04 08:00-17:00',
      '2027-06-05',
      '2027-06-06',
      '2027-06-07 08:00-16:00',
    ]);
  });

  it('numbers the days of a job that started before the range', () => {
    const job = buildScheduleJob({ start: '2027-06-01T06:00Z', end: '2027-06-03T14:00Z' });
    expect(listEntries({ jobs: [job] }, { from: '2027-06-03', to: '2027-06-09' })).toMatchObject([
      { dayLabel: 'Day 3 of 3' },
    ]);
  });

  it('omits records outside the range', () => {
    const values = { jobs: [buildScheduleJob()], appointments: [buildAppointment()], leave: [LEAVE] };
    expect(listEntries(values, { from: '2027-06-04', to: '2027-06-10' })).toEqual([]);
  });

  it('sorts a day by start, with leave first', () => {
    const values = { jobs: [buildScheduleJob()], appointments: [buildAppointment({ start: '00:00' })], leave: [LEAVE] };
    const entries = listEntries(values, { from: '2027-06-02', to: '2027-06-02' });
    expect(entries.map(({ kind }) => kind)).toEqual(['leave', 'appointment', 'job']);
  });
});

describe('listOverlappingEntries', () => {
  it.each([
    ['2027-06-02', '13:00', '14:00', 0],
    ['2027-06-02', '13:00', '14:01', 1],
    ['2027-06-02', '14:59', '24:00', 1],
    ['2027-06-02', '15:00', '16:00', 0],
    ['2027-06-03', '14:00', '15:00', 0],
  ])('for %s %s–%s finds %i against 14:00–15:00', (date, start, end, expectedCount) => {
    const entries = listEntries({ appointments: [buildAppointment()] });
    expect(listOverlappingEntries(entries, { date, start, end })).toHaveLength(expectedCount);
  });

  it('treats leave as the whole day', () => {
    const period = { date: '2027-06-02', start: '20:00', end: '21:00' };
    expect(listOverlappingEntries(listEntries({ leave: [LEAVE] }), period)).toHaveLength(1);
  });
});

describe('layOutBlocks', () => {
  it.each([
    [
      ['08:00-09:00', '09:00-10:00'],
      ['0/1', '0/1'],
    ],
    [
      ['08:00-10:00', '09:00-11:00', '11:00-12:00'],
      ['0/2', '1/2', '0/1'],
    ],
    [
      ['08:00-16:00', '09:00-10:00', '11:00-12:00'],
      ['0/2', '1/2', '1/2'],
    ],
    [
      ['08:00-08:10', '08:15-08:30'],
      ['0/2', '1/2'],
    ],
  ])('assigns %j the columns %j', (periods, expectedColumns) => {
    const items = periods.map((period) => ({ time: { start: period.slice(0, 5), end: period.slice(6) } }));
    const columns = layOutBlocks(items).map(({ columnIndex, columnCount }) => `${columnIndex}/${columnCount}`);
    expect(columns).toEqual(expectedColumns);
  });

  it('never lets two blocks cover each other', () => {
    const itemArbitrary = fc
      .tuple(fc.nat(1200), fc.integer({ min: 1, max: 240 }))
      .map(([start, duration]) => ({ time: { start: toTime(start), end: toTime(start + duration) } }));
    const isSeparate = (left, right) =>
      left.endMinutes <= right.startMinutes ||
      (left.columnIndex !== right.columnIndex && left.columnCount === right.columnCount);
    fc.assert(
      fc.property(fc.array(itemArbitrary), (items) =>
        layOutBlocks(items).every((left, index, blocks) =>
          blocks.slice(index + 1).every((right) => isSeparate(left, right)),
        ),
      ),
    );
  });
});

describe('listTimelineHours', () => {
  it.each([
    [
      [450, 555],
      [7, 8, 9, 10],
    ],
    [
      [1425, 1471],
      [23, 24],
    ],
  ])('for minutes %j returns %j', (minuteMarks, expectedHours) => {
    expect(listTimelineHours(minuteMarks)).toEqual(expectedHours);
  });
});

describe('getOfflineRange', () => {
  it('still covers the list view a week after it was loaded', () => {
    expect(isDateInRange(getViewRange('list', '2027-06-13').to, getOfflineRange('2027-06-06'))).toBe(true);
  });
});
