import { describe, expect, it, vi } from 'vitest';
import { getSky, summarizeWeather } from '../../src/modules/weather/conditions.ts';
import { loadSiteForecasts } from '../../src/modules/weather/site-forecasts.ts';
import { listCalendarDays, listWorkPeriods } from '../../src/modules/weather/work-periods.ts';
import { buildForecast } from '../factories/forecasts.ts';

describe('summarizeWeather', () => {
  const PERIOD = { start: '2027-06-02T08:30:00.000Z', end: '2027-06-02T12:00:00.000Z' };

  it.each([
    [{ '2027-06-02T10': { windKmh: 39, rainChance: 59 } }, 'good'],
    [{ '2027-06-02T10': { windKmh: 40 } }, 'bad'],
    [{ '2027-06-02T10': { rainChance: 60 } }, 'bad'],
    [{ '2027-06-02T07': { windKmh: 40 } }, 'good'],
    [{ '2027-06-02T08': { windKmh: 40 } }, 'bad'],
    [{ '2027-06-02T12': { windKmh: 40 } }, 'good'],
    [{ '2027-06-02T10': { rainChance: null } }, 'unknown'],
    [{ '2027-06-02T10': { rainChance: null, windKmh: 40 } }, 'bad'],
  ])('for %j has the outlook %s', (changes, expectedOutlook) => {
    expect(summarizeWeather(buildForecast(changes), PERIOD).outlook).toBe(expectedOutlook);
  });

  it('has an unknown outlook when the forecast ends inside the period', () => {
    expect(summarizeWeather(buildForecast({}, { hourCount: 11 }), PERIOD).outlook).toBe('unknown');
  });

  it('has null values without a forecast', () => {
    expect(summarizeWeather(null, PERIOD)).toMatchObject({ outlook: 'unknown', windKmh: null, rainChance: null });
  });
});

describe('getSky', () => {
  it.each([
    [0, 'clear'],
    [3, 'cloudy'],
    [45, 'fog'],
    [63, 'rain'],
    [73, 'snow'],
    [81, 'rain'],
    [95, 'thunder'],
    [null, null],
  ])('maps the code %s to %s', (weatherCode, expectedSky) => {
    expect(getSky(weatherCode)).toBe(expectedSky);
  });
});

describe('listWorkPeriods', () => {
  const company = { timeZone: 'UTC', workingDays: [1, 2, 3, 4, 5], workdayStart: '08:00', workdayEnd: '17:00' };
  const days = listCalendarDays(company, { from: '2027-06-02', to: '2027-06-08' });

  it.each([
    ['keeps the times of a one-day job', '02T06:00', '02T19:00', ['02T06:00/02T19:00']],
    ['pauses overnight and over the weekend', '04T10:00', '07T12:00', ['04T10:00/04T17:00', '07T08:00/07T12:00']],
    ['runs a night job through midnight', '02T22:00', '03T04:00', ['02T22:00/03T00:00', '03T00:00/03T04:00']],
    ['keeps a shift of 14 hours whole', '02T20:00', '03T10:00', ['02T20:00/03T00:00', '03T00:00/03T10:00']],
    ['gives a job that ends at midnight one day', '02T20:00', '03T00:00', ['02T20:00/03T00:00']],
  ])('%s', (_name, start, end, expectedPeriods) => {
    const periods = listWorkPeriods({ start: `2027-06-${start}:00.000Z`, end: `2027-06-${end}:00.000Z` }, days);
    expect(periods.map((period) => `${period.start.slice(8, 16)}/${period.end.slice(8, 16)}`)).toEqual(expectedPeriods);
  });
});

describe('loadSiteForecasts', () => {
  it('requests each area once', async () => {
    const getForecast = vi.fn(async () => buildForecast());
    const sites = [
      { lat: 45.76, lng: 4.83 },
      { lat: 45.78, lng: 4.81 },
      { lat: 46, lng: 4.8 },
      { lat: null, lng: null },
    ];
    await loadSiteForecasts({ weatherProvider: { getForecast } }, sites);
    expect(getForecast).toHaveBeenCalledTimes(2);
  });

  it('stops requesting areas when the provider keeps failing', async () => {
    const getForecast = vi.fn(() => Promise.reject(new Error('Provider down')));
    const sites = Array.from({ length: 80 }, (_, lat) => ({ lat, lng: 0 }));
    await loadSiteForecasts({ weatherProvider: { getForecast }, logger: { warn() {} } }, sites);
    expect(getForecast.mock.calls.length).toBeLessThanOrEqual(16);
  });
});
