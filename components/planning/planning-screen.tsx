import { router } from 'expo-router';
import { useState } from 'react';
import { SPACING } from '@/constants/theme';
import { DEFAULT_DAY_COUNT, useConflicts } from '@/hooks/planning/use-planning';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { formatCount } from '@/lib/text';
import { ListScreen } from '../screens/list-screen';
import { AppButton } from '../ui/app-button';
import { FilterChips } from '../ui/filter-chips';
import { Notice } from '../ui/notice';
import { toOptions } from '../ui/options';
import { Row } from '../ui/stack';
import { WeatherAttribution } from '../weather/weather-attribution';
import { ChangeCrewSheet } from './change-crew-sheet';
import { ConflictCard } from './conflict-card';
import { PlanningCard } from './planning-card';

const EXTENDED_DAY_COUNT = 14;
const FILTER_LABELS = { all: 'All', weather: 'Weather', crew: 'Crew', equipment: 'Equipment', unknown: 'No forecast' };
const FILTERS_BY_KIND: Record<Schemas['Conflict']['kind'], Filter> = {
  weather: 'weather',
  leave: 'crew',
  unavailable: 'crew',
  double_assignment: 'crew',
  equipment: 'equipment',
};

type Filter = keyof typeof FILTER_LABELS;
type PlanningItem = Schemas['Conflict'] | Schemas['PlannedJob'];

function listItems({ items, jobsWithoutForecast }: Schemas['ConflictList'], filter: Filter): PlanningItem[] {
  if (filter === 'unknown') return jobsWithoutForecast;
  return items.filter(({ kind }) => filter === 'all' || FILTERS_BY_KIND[kind] === filter);
}

export function PlanningScreen() {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [selectedFilter, setSelectedFilter] = useState<Filter>('all');
  const [crewJob, setCrewJob] = useState<Schemas['Job'] | null>(null);
  const query = useConflicts(dayCount);
  const { data } = query;

  const options = toOptions(FILTER_LABELS)
    .map((option) => ({ ...option, count: data ? listItems(data, option.value).length : 0 }))
    .filter(({ value, count }) => value === 'all' || count > 0);
  const filter = options.some(({ value }) => value === selectedFilter) ? selectedFilter : 'all';
  const items = data && listItems(data, filter);
  const unknownCount = data?.jobsWithoutForecast.length ?? 0;
  const otherDayCount = dayCount === DEFAULT_DAY_COUNT ? EXTENDED_DAY_COUNT : DEFAULT_DAY_COUNT;

  return (
    <>
      <ListScreen
        title="Planning"
        subtitle={describePeriod(data?.items.length ?? 0, dayCount)}
        headerRight={
          <AppButton variant="text" label={`Show ${otherDayCount} days`} onPress={() => setDayCount(otherDayCount)} />
        }
        header={
          <>
            {options.length > 1 && (
              <FilterChips<Filter> label="Kind" options={options} value={filter} onChange={setSelectedFilter} />
            )}
            {unknownCount > 0 && filter !== 'unknown' && (
              <Notice icon="cloud-off" action={{ label: 'Show', onPress: () => setSelectedFilter('unknown') }}>
                The weather is unknown for {formatCount(unknownCount, 'job')}.
              </Notice>
            )}
          </>
        }
        footer={
          items?.some((item) => 'kind' in item && item.kind === 'weather') && (
            <Row justify="flex-end" style={{ paddingVertical: SPACING.md }}>
              <WeatherAttribution />
            </Row>
          )
        }
        layout="cards"
        query={{ ...query, data: items }}
        empty={{
          icon: 'event-available',
          tone: unknownCount > 0 ? 'neutral' : 'success',
          title: 'No conflicts',
          message:
            unknownCount > 0 ? 'Crews and equipment are in order.' : 'Weather, crews and equipment are in order.',
          action: { label: 'See all jobs', onPress: () => router.push('/jobs') },
        }}
        renderItem={(item) =>
          'kind' in item ? (
            <ConflictCard key={item.id} conflict={item} onChangeCrew={setCrewJob} />
          ) : (
            <UnknownForecastCard job={item} />
          )
        }
      />
      {crewJob && <ChangeCrewSheet job={crewJob} onClose={() => setCrewJob(null)} />}
    </>
  );
}

function describePeriod(conflictCount: number, dayCount: number): string {
  if (conflictCount === 0) return `The next ${dayCount} days`;
  return `${formatCount(conflictCount, 'thing needs', 'things need')} you in the next ${dayCount} days`;
}

function UnknownForecastCard({ job }: { job: Schemas['PlannedJob'] }) {
  const { formatInstantRange } = useFormatters();
  const details = [formatInstantRange(job.start, job.end), 'Weather unknown'];
  return <PlanningCard jobId={job.id} icon="cloud-off" tone="neutral" title={job.title} details={details} />;
}
