import { describe, expect, it } from '@jest/globals';
import { formatMeasurement } from '@/lib/weather/format';
import { buildOutlook } from '@/lib/weather/outlook';
import { selectWeatherSite } from '@/lib/weather/site';
import { buildForecast } from '../factories/weather';

const FETCHED_AT = Date.parse('2027-06-02T08:00:00Z');

function getOutlook(forecast, now = '2027-06-02T08:10:00Z') {
  return buildOutlook(forecast, { fetchedAt: FETCHED_AT, now: Date.parse(now), timeZone: 'Europe/Paris' });
}

describe('buildOutlook', () => {
  it.each([
    ['2027-06-02T11:00:00.000Z', true],
    ['2027-06-02T11:00:00.001Z', false],
  ])('at %s, for a forecast fetched at 08:00, is available: %s', (now, isAvailable) => {
    expect(getOutlook(buildForecast(), now) !== null).toBe(isAvailable);
  });

  it('takes the current values of an older forecast from its hourly readings', () => {
    const forecast = buildForecast({}, { '2027-06-02T10': { windKmh: 45 } });
    expect(getOutlook(forecast, '2027-06-02T10:30:00Z').current.windKmh).toBe(45);
  });

  it('is null when no current value is reported', () => {
    expect(getOutlook(buildForecast({ tempC: null, rainChance: null, windKmh: null }))).toBeNull();
  });

  it('lists every second hour from the next one', () => {
    const { nextHours } = getOutlook(buildForecast());
    expect(nextHours.map(({ time }) => time.slice(11, 13))).toEqual(['09', '11', '13', '15', '17']);
  });

  it.each([
    [{ '2027-06-02T11': { windKmh: 39, gustKmh: 39 } }, null],
    [{ '2027-06-02T11': { gustKmh: 40 } }, { start: '2027-06-02T11:00:00.000Z', peakKmh: 40, isPeakGust: true }],
    [{ '2027-06-02T08': { windKmh: 44, gustKmh: null } }, { start: null, peakKmh: 44, isPeakGust: false }],
    [{ '2027-06-02T22': { windKmh: 60 } }, null],
  ])('for %j has the wind warning %j', (changesByHour, expectedWarning) => {
    expect(getOutlook(buildForecast({}, changesByHour)).windWarning).toEqual(expectedWarning);
  });

  it('does not warn of an hour that has passed', () => {
    const forecast = buildForecast({}, { '2027-06-02T08': { windKmh: 60 } });
    expect(getOutlook(forecast, '2027-06-02T09:00:00Z').windWarning).toBeNull();
  });
});

describe('selectWeatherSite', () => {
  const job = { address: '4 Mill Lane', lat: 2, lng: 2 };
  const ungeocodedSite = { address: 'Nowhere', lat: null, lng: null };
  const office = { address: '12 Depot Lane', lat: 3, lng: 3 };

  it.each([
    ['the device', { lat: 0, lng: 0 }, [job], office, 'Near you'],
    ['the first job with coordinates', null, [ungeocodedSite, job], office, '4 Mill Lane'],
    ['the office', null, [ungeocodedSite], office, 'At the office'],
    ['nothing', null, [], ungeocodedSite, undefined],
  ])('selects %s', (_name, devicePosition, jobs, company, expectedLabel) => {
    expect(selectWeatherSite(devicePosition, jobs, company)?.label).toBe(expectedLabel);
  });
});

it.each([
  [null, '–'],
  [0, '0°'],
  [-0.4, '0°'],
  [11.5, '12°'],
])('formatMeasurement writes a temperature of %s as %s', (value, expectedText) => {
  expect(formatMeasurement(value, 'temperature')).toBe(expectedText);
});
