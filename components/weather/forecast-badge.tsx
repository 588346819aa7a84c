import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/text';
import { formatMeasurement } from '@/lib/weather/format';
import { StatusTag } from '../ui/status-tag';
import { getOutlookAppearance } from './appearance';

/** One day's site forecast as a tag. It renders nothing without a forecast. */
export function ForecastBadge({ forecast }: { forecast: Schemas['WeatherSummary'] | undefined }) {
  if (!forecast) return null;
  return <StatusTag {...getOutlookAppearance(forecast)} label={buildLabel(forecast)} />;
}

function buildLabel({ outlook, hasHighWind, hasRain, tempC, windKmh, rainChance }: Schemas['WeatherSummary']): string {
  if (outlook === 'unknown') return 'No forecast';
  if (outlook === 'good')
    return joinDetails(formatMeasurement(tempC, 'temperature'), formatMeasurement(windKmh, 'speed'));
  return joinDetails(
    hasHighWind && `Wind ${formatMeasurement(windKmh, 'speed')}`,
    hasRain && `Rain ${formatMeasurement(rainChance, 'percent')}`,
  );
}
