import { addHours } from 'date-fns';
import { vi } from 'vitest';
import { testServer } from '../support/test-server.ts';

const CALM_READING = { tempC: 18, windKmh: 12, gustKmh: 20, rainChance: 10, weatherCode: 1 };

/** Dry and calm from 2 June 2027, 00:00 UTC, except for `changesByHour`: `{ '2027-06-02T12': { windKmh: 40 } }`, in UTC. */
export function buildForecast(changesByHour = {}, { hourCount = 16 * 24, current = {} } = {}) {
  const hours = Array.from({ length: hourCount }, (_, index) => {
    const time = addHours('2027-06-02T00:00:00.000Z', index).toISOString();
    return { time, ...CALM_READING, ...changesByHour[time.slice(0, 13)] };
  });
  return { current: { time: '2027-06-02T08:00:00.000Z', tempC: 18, windKmh: 12, gustKmh: 20, ...current }, hours };
}

/** Makes the test server's provider return `forecast` for every area. */
export function setForecast(forecast) {
  return vi.spyOn(testServer.context.weatherProvider, 'getForecast').mockResolvedValue(forecast);
}
