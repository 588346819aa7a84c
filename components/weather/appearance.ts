import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';

const SKY_ICONS: Record<Schemas['Sky'], IconName> = {
  clear: 'wb-sunny',
  cloudy: 'cloud',
  fog: 'foggy',
  rain: 'water-drop',
  snow: 'ac-unit',
  thunder: 'thunderstorm',
};

/** `localTime` is `HH:mm`. */
export function getSkyIcon(sky: Schemas['Sky'] | null, localTime = '12:00'): IconName {
  const isNight = localTime < '06:00' || localTime >= '21:00';
  if (sky === 'clear' && isNight) return 'bedtime';
  return (sky && SKY_ICONS[sky]) ?? 'thermostat';
}

export function getOutlookAppearance(summary: Schemas['WeatherSummary']): { icon: IconName; tone: Tone } {
  if (summary.hasHighWind) return { icon: 'air', tone: 'warning' };
  if (summary.hasRain) return { icon: 'water-drop', tone: 'warning' };
  if (summary.outlook === 'good') return { icon: getSkyIcon(summary.sky), tone: 'info' };
  return { icon: 'cloud-off', tone: 'neutral' };
}
