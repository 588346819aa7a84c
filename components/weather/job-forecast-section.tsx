import { useState } from 'react';
import { useFormatters } from '@/hooks/use-calendar';
import { useJobForecasts } from '@/hooks/weather/use-job-forecasts';
import type { Schemas } from '@/lib/api/types';
import { describeMeasurements, describeOutlook } from '@/lib/weather/format';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { SkeletonList } from '../ui/skeleton-list';
import { Column, Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { getOutlookAppearance } from './appearance';
import { WeatherAttribution } from './weather-attribution';

const COLLAPSED_DAY_COUNT = 4;

/** The site forecast for each remaining day. It renders nothing for a job that is over or beyond the forecast. */
export function JobForecastSection({ job }: { job: Schemas['Job'] }) {
  const { forecasts, isLoading } = useJobForecasts([job]);
  const [isExpanded, setIsExpanded] = useState(false);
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
        {(isExpanded ? forecasts : forecasts.slice(0, COLLAPSED_DAY_COUNT)).map((forecast) => (
          <DayForecastItem key={forecast.date} forecast={forecast} />
        ))}
        {!isExpanded && forecasts.length > COLLAPSED_DAY_COUNT && (
          <ListItem
            label={`Show all ${forecasts.length} days`}
            color="accent"
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListSection>
      <Row justify="flex-end">
        <WeatherAttribution />
      </Row>
    </Column>
  );
}

function DayForecastItem({ forecast }: { forecast: Schemas['WeatherSummary'] & { date: string } }) {
  const { formatDay } = useFormatters();
  const isBad = forecast.outlook === 'bad';
  return (
    <ListItem
      leading={<IconTile {...getOutlookAppearance(forecast)} />}
      label={formatDay(forecast.date)}
      value={isBad ? undefined : describeOutlook(forecast)}
      description={describeMeasurements(forecast)}
    >
      {isBad && <StatusTag label={describeOutlook(forecast)} tone="warning" />}
    </ListItem>
  );
}
