import { describe, expect, it, vi } from 'vitest';
import { geocodeAddressTask } from '../../src/tasks/geocode-address.ts';
import { createProperty } from '../factories/directory.ts';
import { createEmployee } from '../factories/employees.ts';
import { buildForecast, setForecast } from '../factories/forecasts.ts';
import { createJob } from '../factories/jobs.ts';
import { listRows, requestAs, setNow, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const LYON = { lat: 45.76, lng: 4.84 };

describe('GET /weather', () => {
  it('returns the current values with the rain chance of the current hour', async () => {
    setNow('2027-06-02T08:59:00Z');
    setForecast(buildForecast({ '2027-06-02T08': { rainChance: 35 } }));
    const { body } = await requestAs(await createEmployee())
      .get('/weather')
      .query(LYON);
    expect(body).toEqual({ tempC: 18, rainChance: 35, windKmh: 12 });
  });

  it('returns null for a missing value', async () => {
    setForecast(buildForecast({}, { hourCount: 0, current: { windKmh: null } }));
    const { body } = await requestAs(await createEmployee())
      .get('/weather')
      .query(LYON);
    expect(body).toEqual({ tempC: 18, rainChance: null, windKmh: null });
  });

  it('returns 503 when the provider fails', async () => {
    const response = await requestAs(await createEmployee())
      .get('/weather')
      .query(LYON);
    expect(response).toMatchObject({ status: 503, body: { message: 'Forecast unavailable' } });
  });

  it.each(['lat=91&lng=0', 'lat=0&lng=-181', 'lat=&lng=0', 'lat=north&lng=0', 'lat=1'])(
    'returns 422 for %s',
    async (query) => {
      expect((await requestAs(await createEmployee()).get(`/weather?${query}`)).status).toBe(422);
    },
  );
});

describe('GET /weather/forecast', () => {
  it('lists the hours from the current one', async () => {
    setNow('2027-06-02T08:30:00Z');
    setForecast(buildForecast());
    const { body } = await requestAs(await createEmployee())
      .get('/weather/forecast')
      .query(LYON);
    expect(body.hours[0]).toMatchObject({ time: '2027-06-02T08:00:00.000Z', gustKmh: 20, sky: 'clear' });
  });
});

describe('GET /weather/job-forecasts', () => {
  async function listJobForecasts(jobValues) {
    const employee = await createEmployee();
    const job = await createJob(employee, { ...LYON, ...jobValues });
    return (await requestAs(employee).get('/weather/job-forecasts').query({ jobIds: job.id })).body.items;
  }

  it('summarizes the working hours of each day', async () => {
    setForecast(buildForecast({ '2027-06-02T20': { windKmh: 70 }, '2027-06-03T09': { rainChance: 80 } }));
    expect(await listJobForecasts({ endAt: '2027-06-03T14:00:00Z' })).toMatchObject([
      { date: '2027-06-02', outlook: 'good' },
      { date: '2027-06-03', outlook: 'bad', hasRain: true, rainChance: 80 },
    ]);
  });

  it('ignores the hours that have passed', async () => {
    setForecast(buildForecast({ '2027-06-02T07': { windKmh: 70 } }));
    expect(await listJobForecasts()).toMatchObject([{ outlook: 'good' }]);
  });

  it('has an unknown outlook for a job without coordinates', async () => {
    setForecast(buildForecast());
    expect(await listJobForecasts({ lat: null, lng: null })).toMatchObject([{ outlook: 'unknown' }]);
  });

  it('has an unknown outlook when the provider fails', async () => {
    expect(await listJobForecasts()).toMatchObject([{ outlook: 'unknown' }]);
  });

  it.each(['done', 'cancelled'])('omits a job that is %s', async (status) => {
    expect(await listJobForecasts({ status })).toEqual([]);
  });

  it.each(['', 'jobIds=', 'jobIds=1,2'])('returns 422 for the query "%s"', async (query) => {
    expect((await requestAs(await createEmployee()).get(`/weather/job-forecasts?${query}`)).status).toBe(422);
  });
});

describe('geocodeAddressTask', () => {
  it.each([
    ['fills missing coordinates', {}, LYON],
    ['keeps existing coordinates', { lat: 1, lng: 2 }, { lat: 1, lng: 2 }],
    ['skips a row whose address has changed', { address: '7 Quay Street' }, { lat: null, lng: null }],
  ])('%s', async (_name, jobValues, expectedCoordinates) => {
    vi.spyOn(testServer.context.geocoder, 'findCoordinates').mockResolvedValue(LYON);
    await createJob(await createEmployee(), { address: '4 Mill Lane', ...jobValues });
    await geocodeAddressTask.run(testServer.context, { table: 'jobs', address: '4 Mill Lane' });
    expect(await listRows('jobs')).toMatchObject([expectedCoordinates]);
  });

  it('matches a property by its address and city', async () => {
    vi.spyOn(testServer.context.geocoder, 'findCoordinates').mockResolvedValue(LYON);
    await createProperty(await createEmployee(), { address: '4 Mill Lane', city: 'Bron' });
    await geocodeAddressTask.run(testServer.context, { table: 'properties', address: '4 Mill Lane, Bron' });
    expect(await listRows('properties')).toMatchObject([LYON]);
  });
});
