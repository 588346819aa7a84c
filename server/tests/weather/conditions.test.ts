import { describe, expect, it, vi } from 'vitest';
import { getSky, summarizeWeather } from '../../src/modules/weather/conditions.ts';
import { loadSiteForecasts } from '../../src/modules/weather/site-forecasts.ts';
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
