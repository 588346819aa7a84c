import { useFormatters, useTimeZone, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { toLocalDate } from '@/lib/dates/time-zone';
import type { Period } from '@/lib/jobs/form-values';
import {
  describeCrewMember,
  describeEquipmentConflict,
  describeWeather,
  formatUpcomingDay,
} from '@/lib/planning/descriptions';
import { Notice } from '../ui/notice';

interface ConflictPreviewProps {
  preview: Schemas['ConflictPreview'];
  hasAddress: boolean;
  onAcceptSuggestion(period: Period): void;
}

/** The conflicts of a job that is not saved yet, as notices. */
export function ConflictPreview({ preview, hasAddress, onAcceptSuggestion }: ConflictPreviewProps) {
  const [formatters, timeZone, today] = [useFormatters(), useTimeZone(), useToday()];
  const tone = preview.blocksSaving ? 'danger' : 'warning';

  function renderWeather({ date, weather, suggestion }: Schemas['WeatherConflict']) {
    const action = suggestion && {
      label: `Move to ${formatUpcomingDay(toLocalDate(suggestion.start, timeZone), today, formatters)}`,
      onPress: () => onAcceptSuggestion(suggestion),
    };
    return (
      <Notice
        key="weather"
        tone="warning"
        icon={weather.hasHighWind ? 'air' : 'water-drop'}
        action={action ?? undefined}
      >
        {describeWeather(weather)} on {formatters.formatDate(date)}.
      </Notice>
    );
  }

  function renderConflict(conflict: Schemas['Conflict']) {
    if (conflict.kind === 'weather') return renderWeather(conflict);
    if (conflict.kind === 'equipment') {
      return (
        <Notice key={conflict.reservationId} tone={tone} icon="block">
          {describeEquipmentConflict(conflict)}.
        </Notice>
      );
    }
    return (
      <Notice key={conflict.kind} tone={tone} icon="event-busy">
        {conflict.employees.map((employee) => describeCrewMember(employee, formatters)).join('\n')}
      </Notice>
    );
  }

  return (
    <>
      {preview.items.map(renderConflict)}
      {preview.isForecastUnknown && hasAddress && (
        <Notice icon="cloud-off">The weather is unknown for this site and date.</Notice>
      )}
    </>
  );
}
