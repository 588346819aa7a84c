import type { Schemas } from '../api/types';
import { joinDetails } from '../text';
import { isHighWind } from './outlook';

const UNIT_SUFFIXES = { temperature: '°', percent: '%', speed: ' km/h', plain: '' };

/** `11°`, `20%` or `22 km/h`; a dash for a value that was not reported. */
export function formatMeasurement(value: number | null, unit: keyof typeof UNIT_SUFFIXES): string {
  return value === null ? '–' : `${Math.round(value)}${UNIT_SUFFIXES[unit]}`;
}

/** `No alert`, `Rain and high wind` */
export function describeOutlook({ outlook, hasRain, hasHighWind, gustKmh }: Schemas['WeatherSummary']): string {
  if (hasRain) return hasHighWind ? 'Rain and high wind' : 'Rain likely';
  if (hasHighWind) return 'High wind';
  if (outlook !== 'good') return 'No forecast';
  return isHighWind(gustKmh) ? 'Gusty' : 'No alert';
}

/** `12° · Rain 20% · Wind 31 km/h, gusts 47`, without the values that were not reported. */
export function describeMeasurements({
  tempC,
  rainChance,
  windKmh,
  gustKmh,
}: Omit<Schemas['WeatherReading'], 'time'>): string {
  return joinDetails(
    tempC !== null && formatMeasurement(tempC, 'temperature'),
    rainChance !== null && `Rain ${formatMeasurement(rainChance, 'percent')}`,
    windKmh !== null && `Wind ${formatMeasurement(windKmh, 'speed')}${gustKmh === null ? '' : `, gusts ${gustKmh}`}`,
  );
}
