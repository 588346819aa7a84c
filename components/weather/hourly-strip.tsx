import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { useFormatters, useTimeZone } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { toLocalTime } from '@/lib/dates/time-zone';
import { describeMeasurements, formatMeasurement } from '@/lib/weather/format';
import { hasHighWindOrGusts, isHighWind } from '@/lib/weather/outlook';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Column, Row } from '../ui/stack';
import { getSkyIcon } from './appearance';

const MIN_CELL_WIDTH = 58;
const CARD_INSET = SPACING.gutter + SPACING.lg;

/** As many of `hours` as fit side by side. Gusts are listed only if one of them is windy. */
export function HourlyStrip({ hours }: { hours: Schemas['WeatherReading'][] }) {
  const { width, fontScale } = useWindowDimensions();
  const cellCount = Math.floor((width - 2 * CARD_INSET) / (MIN_CELL_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE)));
  const visibleHours = hours.slice(0, cellCount);
  const showsGusts = visibleHours.some(hasHighWindOrGusts);
  if (hours.length === 0) return null;
  return (
    <Row align="flex-start" style={{ gap: 0 }}>
      {visibleHours.map((hour) => (
        <HourCell key={hour.time} hour={hour} showsGusts={showsGusts} />
      ))}
    </Row>
  );
}

function HourCell({ hour, showsGusts }: { hour: Schemas['WeatherReading']; showsGusts: boolean }) {
  const localTime = toLocalTime(hour.time, useTimeZone());
  const timeText = useFormatters().formatTime(localTime);
  const isWindy = hasHighWindOrGusts(hour);
  return (
    <Column
      isFlexible
      gap="xs"
      align="center"
      accessible
      role="img"
      aria-label={`${timeText}: ${describeMeasurements(hour)}`}
    >
      <AppText variant="detail" color="secondaryText" isCompact isCentered>
        {timeText}
      </AppText>
      <AppIcon name={isWindy ? 'air' : getSkyIcon(hour.sky, localTime)} color={isWindy ? 'warning' : 'secondaryText'} />
      <Column align="center">
        <AppText variant="secondaryStrong" color={isHighWind(hour.windKmh) ? 'warning' : 'text'} isCompact isCentered>
          {formatMeasurement(hour.windKmh, 'plain')}
          <AppText variant="caption" color={isHighWind(hour.windKmh) ? 'warning' : 'secondaryText'} isCompact>
            {' km/h'}
          </AppText>
        </AppText>
        {showsGusts && (
          <AppText
            variant="caption"
            color={isHighWind(hour.gustKmh) ? 'warning' : 'secondaryText'}
            isCompact
            isCentered
          >
            gusts {formatMeasurement(hour.gustKmh, 'plain')}
          </AppText>
        )}
      </Column>
    </Column>
  );
}
