import { describe, expect, it } from 'vitest';
import { createNominatimGeocoder } from '../../src/integrations/geocoder.ts';
import { createOpenMeteoProvider } from '../../src/integrations/weather-provider.ts';
import { startUpstreamServer } from '../support/upstream-server.ts';

const LYON = { lat: 45.764, lng: 4.836 };
const UNIX_TIME = Date.parse('2027-06-02T08:00:00Z') / 1000;
const SHORT_TIMEOUT_MS = 50;

const FAILED_REPLIES = [
  ['status 400', { status: 400, body: { error: true, reason: 'Invalid latitude' } }, /status 400/],
  ['status 503', { status: 503, text: '' }, /status 503/],
  ['an HTML body', { text: '<html></html>' }, /JSON/],
  ['a body of another shape', { body: { error: true } }, /expected/],
];

function buildOpenMeteoReply({ current, hourly } = {}) {
  return {
    body: {
      current: { time: UNIX_TIME, temperature_2m: 11.2, wind_speed_10m: 22, wind_gusts_10m: 31, ...current },
      hourly: {
        time: [UNIX_TIME, UNIX_TIME + 3600],
        temperature_2m: [11, 12],
        wind_speed_10m: [20, 25],
        wind_gusts_10m: [30, 35],
        precipitation_probability: [10, 70],
        weather_code: [1, 61],
        ...hourly,
      },
    },
  };
}

async function loadForecast(reply, timeoutMs) {
  const { baseUrl } = await startUpstreamServer(reply);
  return createOpenMeteoProvider(baseUrl, timeoutMs).getForecast(LYON);
}

describe('Open-Meteo provider', () => {
  it('requests km/h and Unix times for the rounded coordinates, under the path of baseUrl', async () => {
    const { baseUrl, requests } = await startUpstreamServer(buildOpenMeteoReply());
    await createOpenMeteoProvider(`${baseUrl}/meteo/`).getForecast(LYON);
    expect(requests).toMatchObject([
      {
        path: '/meteo/v1/forecast',
        query: { latitude: '45.8', longitude: '4.8', wind_speed_unit: 'kmh', timeformat: 'unixtime' },
      },
    ]);
  });

  it('gives an hour the gusts and rain chance reported at its end', async () => {
    const { hours } = await loadForecast(buildOpenMeteoReply());
    expect(hours[0]).toEqual({
      time: '2027-06-02T08:00:00.000Z',
      tempC: 11,
      windKmh: 20,
      gustKmh: 35,
      rainChance: 70,
      weatherCode: 1,
    });
  });

  it.each([
    [39.4, 39],
    [39.5, 40],
    [0, 0],
    [null, null],
  ])('converts a wind speed of %s to %s', async (reportedSpeed, expectedSpeed) => {
    const { current } = await loadForecast(buildOpenMeteoReply({ current: { wind_speed_10m: reportedSpeed } }));
    expect(current.windKmh).toBe(expectedSpeed);
  });

  it('yields null for a null or short hourly series', async () => {
    const hourly = { temperature_2m: [null, null], precipitation_probability: [] };
    const { hours } = await loadForecast(buildOpenMeteoReply({ hourly }));
    expect(hours[0]).toMatchObject({ tempC: null, rainChance: null });
  });

  it.each(FAILED_REPLIES)('rejects for %s', async (_name, reply, expectedMessage) => {
    await expect(loadForecast(reply)).rejects.toThrow(expectedMessage);
  });

  it('rejects after timeoutMs without a reply', async () => {
    await expect(loadForecast(null, SHORT_TIMEOUT_MS)).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('makes one request for concurrent and later calls in one area', async () => {
    const { baseUrl, requests } = await startUpstreamServer(buildOpenMeteoReply());
    const provider = createOpenMeteoProvider(baseUrl);
    await Promise.all([provider.getForecast(LYON), provider.getForecast({ lat: 45.78, lng: 4.81 })]);
    await provider.getForecast(LYON);
    expect(requests).toHaveLength(1);
  });

  it('does not cache a failure', async () => {
    const { baseUrl } = await startUpstreamServer({ status: 500, text: '' }, buildOpenMeteoReply());
    const provider = createOpenMeteoProvider(baseUrl);
    await provider.getForecast(LYON).catch(() => {});
    expect((await provider.getForecast(LYON)).current.tempC).toBe(11.2);
  });
});

describe('Nominatim geocoder', () => {
  const FOUND_REPLY = { body: [{ lat: '45.764', lon: '-4.836' }] };

  async function findCoordinates(reply, timeoutMs) {
    const { baseUrl } = await startUpstreamServer(reply);
    return createNominatimGeocoder(baseUrl, timeoutMs).findCoordinates('18 Orchard Road');
  }

  it('sends the address unchanged, with a User-Agent', async () => {
    const { baseUrl, requests } = await startUpstreamServer(FOUND_REPLY);
    await createNominatimGeocoder(baseUrl).findCoordinates('2 rue de l’Église #B & C');
    expect(requests).toMatchObject([
      {
        path: '/search',
        query: { q: '2 rue de l’Église #B & C', format: 'jsonv2' },
        headers: { 'user-agent': 'Ridgecap' },
      },
    ]);
  });

  it('converts the coordinates to numbers', async () => {
    expect(await findCoordinates(FOUND_REPLY)).toEqual({ lat: 45.764, lng: -4.836 });
  });

  it('resolves to null for an unknown address', async () => {
    expect(await findCoordinates({ body: [] })).toBeNull();
  });

  it.each([null, '', 'north'])('rejects for a lat of %j', async (lat) => {
    await expect(findCoordinates({ body: [{ lat, lon: '4.8' }] })).rejects.toThrow(/lat/);
  });

  it.each(FAILED_REPLIES)('rejects for %s', async (_name, reply, expectedMessage) => {
    await expect(findCoordinates(reply)).rejects.toThrow(expectedMessage);
  });

  it('rejects after timeoutMs without a reply', async () => {
    await expect(findCoordinates(null, SHORT_TIMEOUT_MS)).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('makes one request for a repeated address', async () => {
    const { baseUrl, requests } = await startUpstreamServer({ body: [] });
    const geocoder = createNominatimGeocoder(baseUrl);
    await geocoder.findCoordinates('Nowhere');
    await geocoder.findCoordinates('Nowhere');
    expect(requests).toHaveLength(1);
  });
});
