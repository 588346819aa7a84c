import { useFormatters } from '@/hooks/use-calendar';
import { useJobForecasts } from '@/hooks/weather/use-job-forecasts';
import type { Schemas } from '@/lib/api/types';
import { describeMeasurements, describeOutlook } from '@/lib/weather/format';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { SkeletonList } from '../ui/skeleton-list';
import { Column, Row } from '../ui/stack';
import { getOutlookAppearance } from './appearance';
import { WeatherAttribution } from './weather-attribution';

/** The site forecast for each remaining day. It renders nothing for a job that is over or beyond the forecast. */
export function JobForecastSection({ job }: { job: Schemas['Job'] }) {
  const { forecasts, isLoading } = useJobForecasts([job]);
  const { formatDay } = useFormatters();
  if (isLoading) return <SkeletonList rowCount={1} />;
  if (forecasts?.length === 0) return null;

  if (!forecasts?.some(({ outlook }) => outlook !== 'unknown')) {
    return (
      <ListSection title="Site forecast">
        <ListItem icon="cloud-off" label="Forecast unavailable" />
      </ListSection>
    );
  }
  return (
    <Column gap="sm">
      <ListSection title="Site forecast">
        {forecasts.map((forecast) => (
          <ListItem
            key={forecast.date}
            leading={<IconTile {...getOutlookAppearance(forecast)} />}
            label={formatDay(forecast.date)}
            value={describeOutlook(forecast)}
            description={describeMeasurements(forecast)}
          />
        ))}
      </ListSection>
      <Row justify="flex-end">
        <WeatherAttribution />
      </Row>
    </Column>
  );
}
