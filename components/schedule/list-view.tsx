import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-calendar';
import type { ScheduleEntry } from '@/lib/schedule/entries';
import { QueryList } from '../screens/query-list';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { Column, Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { ForecastBadge } from '../weather/forecast-badge';
import { WeatherAttribution } from '../weather/weather-attribution';
import type { ScheduleViewProps } from './view-props';

export function ListView({ query, presenter, bottomPadding }: ScheduleViewProps) {
  const { formatDay } = useFormatters();

  function renderEntry(entry: ScheduleEntry) {
    const { title, description, appearance, forecast, onPress } = presenter.presentEntry(entry);
    return (
      <ListItem
        leading={<IconTile icon={appearance.icon} tone={appearance.tone} />}
        label={title}
        description={description}
        onPress={onPress}
      >
        {entry.kind === 'job' && (
          <Row gap="xs" canWrap>
            {entry.job.status !== 'planned' && <StatusTag status={entry.job.status} />}
            <ForecastBadge forecast={forecast} />
          </Row>
        )}
      </ListItem>
    );
  }

  return (
    <Column isFlexible style={{ paddingHorizontal: SPACING.gutter }}>
      <QueryList
        query={query}
        getSectionTitle={({ date }) => formatDay(date)}
        renderItem={renderEntry}
        footer={presenter.hasForecasts && <WeatherAttribution />}
        empty={{
          icon: 'event-available',
          title: 'Nothing planned',
          message: 'Swipe or pick a date to see other weeks.',
        }}
        bottomPadding={bottomPadding}
      />
    </Column>
  );
}
