import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { QueryContent } from '../screens/query-content';
import { useRefreshControl } from '../screens/use-refresh-control';
import { OfflineBanner } from '../ui/offline-banner';
import { Column } from '../ui/stack';
import { WeatherAttribution } from '../weather/weather-attribution';
import type { ScheduleViewProps } from './view-props';

interface ScheduleScrollViewProps extends ScheduleViewProps {
  ref?: Ref<ScrollView>;
  /** Shown once `query` has data. */
  children: ReactNode;
}

export function ScheduleScrollView({ ref, query, presenter, bottomPadding, children }: ScheduleScrollViewProps) {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <Column isFlexible>
      <Column style={styles.banner}>
        <OfflineBanner query={query} />
      </Column>
      <ScrollView
        ref={ref}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      >
        <QueryContent query={query}>{() => children}</QueryContent>
        {presenter.hasForecasts && <WeatherAttribution />}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter },
  content: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingHorizontal: SPACING.gutter },
});
