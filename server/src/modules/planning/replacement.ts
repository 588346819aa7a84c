import { getLaterDate } from '../reservations/rules.ts';
import type { DetectedConflict } from './conflicts.ts';
import { isItemFree, type DetectedEquipmentConflict } from './equipment.ts';
import type { EquipmentRecords, PlannedEquipment } from './plan.ts';
import type { Conflict } from './schemas.ts';

/** Gives each equipment conflict a free item of the same category from `equipment`, or null. */
export function addReplacements(
  conflicts: DetectedConflict[],
  { today, equipment, reservations }: EquipmentRecords,
): Conflict[] {
  const equipmentByCategory = Map.groupBy(equipment, getCategoryKey);
  const reservationsByEquipmentId = Map.groupBy(reservations, ({ equipmentId }) => equipmentId);

  function findReplacement({ equipment: reservedItem, reservation }: DetectedEquipmentConflict) {
    const remainder = { ...reservation, from: getLaterDate(reservation.from, today) };
    const isFree = (item: PlannedEquipment) =>
      item.id !== reservedItem.id && isItemFree(today, item, remainder, reservationsByEquipmentId.get(item.id) ?? []);
    const candidates = equipmentByCategory.get(getCategoryKey(reservedItem)) ?? [];
    // A category holds different kinds of item, so one with the same name is the better substitute.
    return (
      candidates.find((item) => item.name === reservedItem.name && isFree(item)) ?? candidates.find(isFree) ?? null
    );
  }

  return conflicts.map((conflict) =>
    conflict.kind === 'equipment' ? { ...conflict, replacement: findReplacement(conflict) } : conflict,
  );
}

function getCategoryKey({ category }: PlannedEquipment): string {
  return category.toLowerCase();
}
