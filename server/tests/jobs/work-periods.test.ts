import { describe, expect, it } from 'vitest';
import { listCalendarDays, listWorkPeriods } from '../../src/modules/jobs/work-periods.ts';

describe('listWorkPeriods', () => {
  const company = { timeZone: 'UTC', workingDays: [1, 2, 3, 4, 5], workdayStart: '08:00', workdayEnd: '17:00' };
  const days = listCalendarDays(company, { from: '2027-06-02', to: '2027-06-08' });

  it.each([
    ['keeps the times of a one-day job', '02T06:00', '02T19:00', ['02T06:00/02T19:00']],
    ['pauses overnight and over the weekend', '04T10:00', '07T12:00', ['04T10:00/04T17:00', '07T08:00/07T12:00']],
    ['keeps a first day that is a day off', '06T10:00', '07T12:00', ['06T10:00/06T17:00', '07T08:00/07T12:00']],
    ['keeps a last day that is a day off', '04T10:00', '05T12:00', ['04T10:00/04T17:00', '05T08:00/05T12:00']],
    ['runs a night job through midnight', '02T22:00', '03T04:00', ['02T22:00/03T00:00', '03T00:00/03T04:00']],
    ['keeps a shift of 14 hours whole', '02T20:00', '03T10:00', ['02T20:00/03T00:00', '03T00:00/03T10:00']],
    ['pauses a job of more than 14 hours', '02T20:00', '03T10:01', ['02T20:00/03T00:00', '03T08:00/03T10:01']],
    [
      'uses the working hours on a middle day',
      '02T09:00',
      '04T12:00',
      ['02T09:00/02T17:00', '03T08:00/03T17:00', '04T08:00/04T12:00'],
    ],
    ['gives a job that ends at midnight one day', '02T20:00', '03T00:00', ['02T20:00/03T00:00']],
  ])('%s', (_name, start, end, expectedPeriods) => {
    const periods = listWorkPeriods({ start: `2027-06-${start}:00.000Z`, end: `2027-06-${end}:00.000Z` }, days);
    expect(periods.map((period) => `${period.start.slice(8, 16)}/${period.end.slice(8, 16)}`)).toEqual(expectedPeriods);
  });
});
