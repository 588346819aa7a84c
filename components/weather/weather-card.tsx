import type { ColorName } from '@/constants/theme';
import { useFormatters, useNow, useTimeZone } from '@/hooks/use-calendar';
import { useLocalWeather } from '@/hooks/weather/use-local-weather';
import type { Schemas } from '@/lib/api/types';
import { toLocalTime } from '@/lib/dates/time-zone';
import { formatMeasurement } from '@/lib/weather/format';
import { isHighWind, type WindWarning } from '@/lib/weather/outlook';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon-tile';
import { Notice } from '../ui/notice';
import { SkeletonList } from '../ui/skeleton-list';
import { Column, Row } from '../ui/stack';
import { getSkyIcon } from './appearance';
import { HourlyStrip } from './hourly-strip';
import { WeatherAttribution } from './weather-attribution';

/** `jobs` are today's, and undefined while they load. */
export function WeatherCard({ jobs }: { jobs: Schemas['Job'][] | undefined }) {
  const { site, outlook, isLoading } = useLocalWeather(jobs);
  if (isLoading) return <SkeletonList rowCount={2} />;
  if (!outlook || !site) return <ForecastUnavailableCard />;

  const { current, nextHours, windWarning } = outlook;
  return (
    <Card isProminent>
      <CurrentWeather reading={current} />
      <HourlyStrip hours={nextHours} />
      {isHighWind(current.windKmh) && (
        <Notice tone="danger" icon="air">
          <AppText variant="secondaryStrong" color="danger">
            High wind now
          </AppText>
          , {formatMeasurement(current.windKmh, 'speed')}
        </Notice>
      )}
      {windWarning && <WindWarningNotice warning={windWarning} />}
      <Row justify="space-between" gap="md">
        <AppText variant="detail" color="secondaryText" numberOfLines={2} isCompact>
          {site.label}
        </AppText>
        <WeatherAttribution />
      </Row>
    </Card>
  );
}

function ForecastUnavailableCard() {
  return (
    <Card isProminent>
      <Row gap="md">
        <IconTile icon="cloud-off" tone="neutral" size={48} />
        <Column isFlexible>
          <AppText variant="bodyStrong">Forecast unavailable</AppText>
          <AppText variant="detail" color="secondaryText">
            Pull down to try again.
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

function CurrentWeather({ reading }: { reading: Schemas['WeatherReading'] }) {
  const localTime = toLocalTime(useNow(), useTimeZone());
  return (
    <Row justify="space-between" canWrap>
      <Row gap="md">
        <IconTile icon={getSkyIcon(reading.sky, localTime)} tone="info" size={48} />
        <AppText variant="tabTitle" isCompact>
          {formatMeasurement(reading.tempC, 'temperature')}
        </AppText>
      </Row>
      <Row gap="lg">
        <Measurement label="Rain" text={formatMeasurement(reading.rainChance, 'percent')} />
        <Measurement
          label="Wind"
          text={formatMeasurement(reading.windKmh, 'speed')}
          color={isHighWind(reading.windKmh) ? 'danger' : 'text'}
        />
      </Row>
    </Row>
  );
}

function Measurement({ label, text, color }: { label: string; text: string; color?: ColorName }) {
  return (
    <Column align="flex-end" accessible>
      <AppText variant="button" color={color} isCompact>
        {text}
      </AppText>
      <AppText variant="detail" color="secondaryText" isCompact>
        {label}
      </AppText>
    </Column>
  );
}

function WindWarningNotice({ warning: { start, peakKmh, isPeakGust } }: { warning: WindWarning }) {
  const { formatInstantTime } = useFormatters();
  return (
    <Notice tone="warning">
      <AppText variant="secondaryStrong" color="warning">
        {isPeakGust ? 'Gusts' : 'High wind'} {start ? `from ${formatInstantTime(start)}` : 'today'}
      </AppText>
      , up to {formatMeasurement(peakKmh, 'plain')}&nbsp;km/h
    </Notice>
  );
}
