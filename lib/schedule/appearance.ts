import type { StatusAppearance } from '@/constants/statuses';
import { APPOINTMENT_KINDS } from '../appointments/labels';
import type { Formatters } from '../dates/formatters';
import { joinDetails } from '../text';
import { formatEntryTime, type ScheduleEntry } from './entries';

export function getEntryAppearance(entry: ScheduleEntry): Required<StatusAppearance> {
  if (entry.kind === 'leave') return { label: 'Leave', tone: 'neutral', icon: 'beach-access' };
  if (entry.kind !== 'job') return APPOINTMENT_KINDS[entry.kind];
  return entry.job.status === 'done'
    ? { label: 'Finished job', tone: 'success', icon: 'check-circle' }
    : { label: 'Job', tone: 'accent', icon: 'roofing' };
}

/** `07:30–09:00 · 4 Mill Lane`. The team's schedule names the people in the place of the location. */
export function describeEntry(entry: ScheduleEntry, formatters: Formatters, showsEmployees: boolean): string {
  const names = entry.employees.map(({ name }) => name).join(', ') || 'No crew yet';
  return joinDetails(formatEntryTime(entry, formatters), entry.dayLabel, showsEmployees ? names : entry.location);
}
