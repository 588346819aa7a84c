const CALM_READING = { tempC: 11, rainChance: 20, windKmh: 22, gustKmh: 30, sky: 'cloudy' };
const FIRST_HOUR_MS = Date.parse('2027-06-02T08:00:00.000Z');

/** Calm from the test clock's default time on, except for `changesByHour`: `{ '2027-06-02T12': { windKmh: 40 } }`, in UTC. */
export function buildForecast(currentValues = {}, changesByHour = {}) {
  const hours = Array.from({ length: 27 }, (_, index) => {
    const time = new Date(FIRST_HOUR_MS + index * 3_600_000).toISOString();
    return { time, ...CALM_READING, ...changesByHour[time.slice(0, 13)] };
  });
  return { current: { time: hours[0].time, ...CALM_READING, ...currentValues }, hours };
}

export function buildJobForecast(values = {}) {
  const flags = { outlook: 'good', hasHighWind: false, hasRain: false };
  return { jobId: 'job-1', date: '2027-06-02', ...flags, ...CALM_READING, ...values };
}
