import { router } from 'expo-router';
import { useJobLoader } from '@/hooks/jobs/use-job-actions';
import { useEquipmentSwap, useReschedule } from '@/hooks/planning/use-planning';
import { useFormatters, useTimeZone, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { toLocalDate } from '@/lib/dates/time-zone';
import {
  describeCrewConflict,
  describeEquipmentConflict,
  describeSuggestion,
  describeWeather,
  formatUpcomingDay,
} from '@/lib/planning/descriptions';
import { joinDetails } from '@/lib/text';
import { AppButton } from '../ui/app-button';
import { Notice } from '../ui/notice';
import { PlanningCard } from './planning-card';

interface ConflictCardProps<Conflict> {
  conflict: Conflict;
  onChangeCrew(job: Schemas['Job']): void;
}

export function ConflictCard({ conflict, onChangeCrew }: ConflictCardProps<Schemas['Conflict']>) {
  if (conflict.kind === 'weather') return <WeatherConflictCard conflict={conflict} />;
  if (conflict.kind === 'equipment') return <EquipmentConflictCard conflict={conflict} />;
  return <CrewConflictCard conflict={conflict} onChangeCrew={onChangeCrew} />;
}

function WeatherConflictCard({ conflict }: { conflict: Schemas['WeatherConflict'] }) {
  const { job, date, weather, suggestion } = conflict;
  const [formatters, timeZone, today] = [useFormatters(), useTimeZone(), useToday()];
  const reschedule = useReschedule(conflict);
  const dayName = suggestion && formatUpcomingDay(toLocalDate(suggestion.start, timeZone), today, formatters);
  const isAfterFirstDay = date !== toLocalDate(job.start, timeZone);

  return (
    <PlanningCard
      jobId={job.id}
      icon={weather.hasHighWind ? 'air' : 'water-drop'}
      tone="warning"
      title={job.title}
      details={[formatters.formatInstantRange(job.start, job.end)]}
      warning={joinDetails(isAfterFirstDay && formatters.formatDay(date), describeWeather(weather))}
    >
      {suggestion && dayName ? (
        <>
          <Notice tone="success" icon="event-available">
            {describeSuggestion(dayName, job.assigneeIds.length > 0, suggestion.equipmentNames)}
          </Notice>
          <AppButton
            label={`Move to ${dayName}`}
            isLoading={reschedule.isPending}
            onPress={() => reschedule.run(suggestion)}
          />
        </>
      ) : (
        <>
          <Notice icon="event-busy">There is no better day to suggest for this job.</Notice>
          <AppButton variant="secondary" label="Change dates" onPress={() => router.push(`/jobs/${job.id}/edit`)} />
        </>
      )}
    </PlanningCard>
  );
}

function EquipmentConflictCard({ conflict }: { conflict: Schemas['EquipmentConflict'] }) {
  const { job, equipment, replacement } = conflict;
  const { formatInstantRange } = useFormatters();
  const swap = useEquipmentSwap(conflict);
  const replacementName = replacement?.name === equipment.name ? '' : `${replacement?.name} `;

  return (
    <PlanningCard
      jobId={job.id}
      icon="block"
      tone="danger"
      title={describeEquipmentConflict(conflict)}
      details={[`Reserved for “${job.title}”`, formatInstantRange(job.start, job.end)]}
    >
      {replacement ? (
        <AppButton
          variant="secondary"
          label={`Swap for ${replacementName}${replacement.reference}`}
          isLoading={swap.isPending}
          onPress={() => swap.run(replacement.id)}
        />
      ) : (
        <>
          <Notice>Nothing else in this category is free on these dates.</Notice>
          <AppButton
            variant="secondary"
            label="Browse equipment"
            onPress={() => router.push({ pathname: '/equipment', params: { jobId: job.id } })}
          />
        </>
      )}
    </PlanningCard>
  );
}

function CrewConflictCard({ conflict, onChangeCrew }: ConflictCardProps<Schemas['CrewConflict']>) {
  const { job, kind, employees } = conflict;
  const { formatInstantRange } = useFormatters();
  const jobLoader = useJobLoader(onChangeCrew);
  const isDoubleAssignment = kind === 'double_assignment';
  const otherJobTitles = [...new Set(employees.map(({ otherJobTitle }) => `“${otherJobTitle}”`))].join(', ');

  return (
    <PlanningCard
      jobId={job.id}
      icon={isDoubleAssignment ? 'groups' : 'event-busy'}
      tone="info"
      title={describeCrewConflict(conflict)}
      details={[
        isDoubleAssignment ? `“${job.title}” overlaps ${otherJobTitles}` : `Assigned to “${job.title}”`,
        formatInstantRange(job.start, job.end),
      ]}
    >
      <AppButton
        variant="secondary"
        label="Change crew"
        aria-label={`Change crew of ${job.title}`}
        isLoading={jobLoader.isPending}
        onPress={() => jobLoader.run(job.id)}
      />
    </PlanningCard>
  );
}
