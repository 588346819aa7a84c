import { expect, it } from 'vitest';
import {
  addDaysToDate,
  getWeekStart,
  listDates,
  toInstantRange,
  toLocalDate,
  toLocalTime,
} from '../src/time/calendar.ts';
import { formatDateRange } from '../src/time/format.ts';

it('puts 00:30 in the company time zone on that date', () => {
  expect(toLocalDate('2027-06-01T22:30:00Z', 'Europe/Paris')).toBe('2027-06-02');
});

it.each([
  ['2027-03-28T00:59:00Z', 'Europe/Paris', '01:59'],
  ['2027-03-28T01:00:00Z', 'Europe/Paris', '03:00'],
  ['2027-01-11T02:00:00Z', 'America/St_Johns', '22:30'],
])('converts %s in %s to %s', (instant, timeZone, expectedTime) => {
  expect(toLocalTime(instant, timeZone)).toBe(expectedTime);
});

it('adds days across a leap day', () => {
  expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});

it('gives the day that daylight saving starts 23 hours', () => {
  expect(toInstantRange({ from: '2027-03-28', to: '2027-03-28' }, 'Europe/Paris')).toEqual({
    start: '2027-03-27T23:00:00.000Z',
    end: '2027-03-28T22:00:00.000Z',
  });
});

it('starts the week of a Sunday on the Monday before', () => {
  expect(getWeekStart('2027-06-06')).toBe('2027-05-31');
});

it('lists both ends of a range', () => {
  expect(listDates({ from: '2027-02-28', to: '2027-03-01' })).toEqual(['2027-02-28', '2027-03-01']);
});

it.each([
  ['2027-06-08', '2027-06-12', '8–12 June'],
  ['2027-06-30', '2027-07-02', '30 June – 2 July'],
  ['2027-06-08', '2027-06-08', '8 June'],
])('formats %s to %s as %s', (from, to, expectedText) => {
  expect(formatDateRange({ from, to })).toBe(expectedText);
});
