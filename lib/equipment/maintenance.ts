import type { Schemas } from '../api/types';
import { toLocalDate } from '../dates/time-zone';

type Equipment = Schemas['Equipment'];
type Incident = Schemas['Incident'];

const SEVERITY_RANKS = { high: 0, medium: 1, low: 2 };

/** Highest first; incidents of one severity keep their order. */
export function sortBySeverity(incidents: readonly Incident[]): Incident[] {
  return [...incidents].sort((left, right) => SEVERITY_RANKS[left.severity] - SEVERITY_RANKS[right.severity]);
}

/** The items whose maintenance is overdue or coming due, earliest first. */
export function listDueEquipment(catalog: readonly Equipment[]): Equipment[] {
  return catalog
    .filter(({ isMaintenanceDue }) => isMaintenanceDue)
    .sort((left, right) => (left.nextDue ?? '').localeCompare(right.nextDue ?? ''));
}

export function isMaintenanceOverdue({ nextDue }: Equipment, today: string): boolean {
  return nextDue !== null && nextDue < today;
}

/** The incidents that a maintenance record of `date` resolves by default. */
export function listIncidentIdsUpTo(incidents: readonly Incident[], date: string, timeZone: string): string[] {
  return incidents.filter(({ createdAt }) => toLocalDate(createdAt, timeZone) <= date).map(({ id }) => id);
}

export function leavesHighSeverityOpen(incidents: readonly Incident[], resolvedIds: readonly string[]): boolean {
  return incidents.some(({ id, severity }) => severity === 'high' && !resolvedIds.includes(id));
}
