import { addHours, startOfHour } from 'date-fns';
import type { Geocoder } from '../src/integrations/geocoder.ts';
import { getAreaKey, type HourlyReading, type WeatherProvider } from '../src/integrations/weather-provider.ts';
import { toLocalTime } from '../src/time/calendar.ts';

const FORECAST_HOUR_COUNT = 16 * 24;

export const OFFICE_COORDINATES = { lat: 45.764, lng: 4.836 };

/** In this area a gale with rain blows for the next `STORM_HOUR_COUNT` hours. */
export const STORM_COORDINATES = { lat: 45.99, lng: 4.72 };
const STORM_HOUR_COUNT = 5 * 24;

/** Mild and dry, with gusts of over 40 km/h in the next early afternoon; see also STORM_COORDINATES. */
export function createSampleWeatherProvider(timeZone: string): WeatherProvider {
  return {
    async getForecast(coordinates) {
      const firstHour = startOfHour(new Date());
      const stormHourCount = getAreaKey(coordinates) === getAreaKey(STORM_COORDINATES) ? STORM_HOUR_COUNT : 0;
      const buildReading = (index: number) => {
        const reading = buildMildReading(addHours(firstHour, index).toISOString(), timeZone);
        return index < stormHourCount
          ? { ...reading, windKmh: 58, gustKmh: 74, rainChance: 80, weatherCode: 63 }
          : reading;
      };
      return {
        current: buildReading(0),
        hours: Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => buildReading(index)),
      };
    },
  };
}

function buildMildReading(time: string, timeZone: string): HourlyReading {
  const hour = Number.parseInt(toLocalTime(time, timeZone));
  const afternoonFactor = Math.max(0, 1 - Math.abs(hour - 14) / 9);
  const windKmh = Math.round(10 + 21 * afternoonFactor);
  const isGusty = hour >= 13 && hour <= 15 && time < addHours(new Date(), 20).toISOString();
  return {
    time,
    tempC: 5 + 7 * afternoonFactor,
    windKmh,
    gustKmh: windKmh + (isGusty ? 16 : 6),
    rainChance: hour >= 16 ? 35 : 20,
    weatherCode: hour < 11 ? 1 : 3,
  };
}

export const sampleGeocoder: Geocoder = {
  findCoordinates: async (address) => (address.includes('Villefranche') ? STORM_COORDINATES : OFFICE_COORDINATES),
};
