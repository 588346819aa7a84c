import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { toTime } from '@/lib/dates/calendar';
import { parseDateParam } from '@/lib/hours/date-param';
import { getInitialDate, splitAtMidnight } from '@/lib/hours/drafts';
import { computeWorkedMinutes, toHours } from '@/lib/hours/shift';
import { replaceEntry } from '@/lib/hours/timesheet';
import { buildTimeEntry, buildTimesheet } from '../factories/hours';

const SEED = 20270602;

describe('computeWorkedMinutes', () => {
  it.each([
    ['07:30', '16:30', 60, 480],
    ['22:00', '24:00', 0, 120],
    ['07:30', '', 60, null],
    ['16:30', '07:30', 0, null],
    ['08:00', '09:00', 60, null],
  ])('for %s–%s with a %i-minute break returns %s', (start, end, breakMinutes, expectedMinutes) => {
    expect(computeWorkedMinutes({ start, end, breakMinutes })).toBe(expectedMinutes);
  });
});

describe('toHours', () => {
  it('rounds to the nearest hundredth', () => {
    const property = fc.property(fc.nat(10_000), (minutes) => toHours(minutes) === Number((minutes / 60).toFixed(2)));
    fc.assert(property, { seed: SEED });
  });
});

describe('splitAtMidnight', () => {
  it('keeps every minute of the shift', () => {
    const property = fc.property(fc.nat(1439), fc.nat(1439), (startMinute, endMinute) => {
      const shift = { start: toTime(startMinute), end: '', breakMinutes: 0 };
      const drafts = Object.values(splitAtMidnight('2027-06-01', shift, toTime(endMinute)));
      return drafts.reduce((total, draft) => total + computeWorkedMinutes(draft), 0) === 1440 - startMinute + endMinute;
    });
    fc.assert(property, { seed: SEED });
  });

  it.each([
    ['22:00', [60, 0]],
    ['23:00', [0, 60]],
  ])('for a start at %s divides a 60-minute break as %j', (start, expectedBreaks) => {
    const drafts = splitAtMidnight('2027-06-01', { start, end: '', breakMinutes: 60 }, '06:00');
    expect(Object.values(drafts).map((draft) => draft.breakMinutes)).toEqual(expectedBreaks);
  });

  it('adds no second day for an end at 00:00', () => {
    const drafts = splitAtMidnight('2027-06-01', { start: '20:00', end: '', breakMinutes: 0 }, '00:00');
    expect(Object.keys(drafts)).toEqual(['2027-06-01']);
  });
});

describe('getInitialDate', () => {
  it.each([
    [{}, '2027-06-02'],
    [{ '2027-06-01': { isClocked: false } }, '2027-06-02'],
    [{ '2027-06-01': { isClocked: false, entryId: 'entry-1' } }, '2027-06-01'],
    [{ '2027-06-01': { isClocked: true }, '2027-05-31': { isClocked: true } }, '2027-05-31'],
  ])('for drafts %j returns %s', (drafts, expectedDate) => {
    expect(getInitialDate(drafts, '2027-06-02')).toBe(expectedDate);
  });
});

describe('replaceEntry', () => {
  it.each([
    ['an edit', buildTimeEntry({ minutes: 510 }), ['2027-06-01'], 8.5],
    ['a move', buildTimeEntry({ date: '2027-05-31' }), ['2027-05-31'], 8],
    ['a move to another week', buildTimeEntry({ date: '2027-05-28' }), [], 0],
    ['a deletion', null, [], 0],
  ])('applies %s', (_, entry, expectedDates, expectedHours) => {
    const timesheet = buildTimesheet({ daysByDate: { '2027-06-01': { entry: buildTimeEntry() } } });
    const { days, hours } = replaceEntry(timesheet, 'entry-1', entry);
    expect([days.filter((day) => day.entry).map((day) => day.date), hours]).toEqual([expectedDates, expectedHours]);
  });
});

describe('parseDateParam', () => {
  it.each([
    ['2027-06-01', '2027-06-01'],
    ['2027-02-30', undefined],
    ['yesterday', undefined],
  ])('for %s returns %s', (value, expectedDate) => {
    expect(parseDateParam(value)).toBe(expectedDate);
  });
});
