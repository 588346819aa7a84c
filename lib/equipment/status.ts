import type { Schemas } from '../api/types';
import { countDaysBetween } from '../dates/calendar';
import type { Formatters } from '../dates/formatters';

const DAYS_PER_WEEK = 7;

/** `Reserved until Fri`. A weekday names a date only within the next week. */
export function describeReservedUntil(reservedUntil: string, today: string, { formatDate }: Formatters): string {
  const dayCount = countDaysBetween(today, reservedUntil);
  if (dayCount < 0) return 'Not returned yet';
  if (dayCount === 0) return 'Reserved today';
  return `Reserved until ${formatDate(reservedUntil, dayCount < DAYS_PER_WEEK ? 'shortWeekday' : 'short')}`;
}

/** Why the item cannot be reserved, or null when its condition allows it. */
export function describeUnavailability({ condition, archived }: Schemas['EquipmentSummary']): string | null {
  if (archived) return 'This item is no longer in the catalog, so it cannot be reserved.';
  if (condition === 'out_of_service') return 'Do not use this item. It cannot be reserved until it has been repaired.';
  if (condition === 'in_maintenance') return 'This item cannot be used or reserved until its maintenance is done.';
  return null;
}

/** Names the items of a job's open reservations that must not be used, or returns null when there is none. */
export function describeUnsafeEquipment(reservations: readonly Schemas['ReservationSummary'][]): string | null {
  const names = reservations
    .filter(({ status, equipment }) => status !== 'returned' && equipment.condition !== 'in_service')
    .map(({ equipment }) => `${equipment.name} (${equipment.reference})`);
  return names.length > 0 ? `Do not use: ${[...new Set(names)].join(', ')}.` : null;
}
