import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { getMonthRange, getWeekRange } from '@/lib/dates/calendar';
import { createFormatters } from '@/lib/dates/formatters';
import { toInstant, toLocalDate, toLocalTime } from '@/lib/dates/time-zone';

describe('time zone conversion', () => {
  it.each([
    ['2027-06-02', '00:30', '2027-06-01T22:30:00.000Z'],
    ['2027-06-02', '24:00', '2027-06-02T22:00:00.000Z'],
    ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
    ['2027-03-28', '08:00', '2027-03-28T06:00:00.000Z'],
    ['2027-10-31', '08:00', '2027-10-31T07:00:00.000Z'],
  ])('converts %s %s in Paris to %s', (date, time, expectedInstant) => {
    expect(toInstant(date, time, 'Europe/Paris')).toBe(expectedInstant);
  });

  it('agrees with Intl on the wall clock of any instant', () => {
    const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
    const timeZones = fc.constantFrom('Europe/Paris', 'Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kathmandu');
    const property = fc.property(instants, timeZones, (instant, timeZone) => {
      const wallClock = `${toLocalDate(instant.getTime(), timeZone)} ${toLocalTime(instant.getTime(), timeZone)}`;
      expect(wallClock).toBe(instant.toLocaleString('sv-SE', { timeZone }).slice(0, 16));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('ranges', () => {
  it('puts a Sunday in the week of the Monday before', () => {
    expect(getWeekRange('2027-06-06')).toEqual({ from: '2027-05-31', to: '2027-06-06' });
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });
});

describe('formatters', () => {
  const options = { locale: 'en-GB', uses24HourClock: true, timeZone: 'Europe/Paris', today: '2027-06-02' };

  it('keeps a range that ends at midnight on one day', () => {
    expect(createFormatters(options).formatInstantRange('2027-06-02T18:00:00Z', '2027-06-02T22:00:00Z')).toBe(
      'Today, 20:00–00:00',
    );
  });

  it('adds the year to a date of another year', () => {
    expect(createFormatters(options).formatDate('2026-12-31', 'short')).toBe('31 Dec 2026');
  });

  it('follows a 12-hour clock', () => {
    expect(createFormatters({ ...options, locale: 'en-US', uses24HourClock: false }).formatTime('16:30')).toMatch(
      /^4:30\sPM$/,
    );
  });

  it('follows the decimal separator of the locale', () => {
    expect(createFormatters({ ...options, locale: 'fr-FR' }).formatNumber(7.5, 2)).toBe('7,50');
  });
});
