import { useFormatters, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { isMaintenanceOverdue } from '@/lib/equipment/maintenance';
import { StatusTag } from '../ui/status-tag';

/** The item's next maintenance date. It renders nothing without one. */
export function DueTag({ equipment }: { equipment: Schemas['Equipment'] }) {
  const [today, { formatDate }] = [useToday(), useFormatters()];
  if (!equipment.nextDue) return null;
  const dateText = formatDate(equipment.nextDue, 'short');
  if (isMaintenanceOverdue(equipment, today)) return <StatusTag status="overdue" label={`Was due ${dateText}`} />;
  return <StatusTag tone={equipment.isMaintenanceDue ? 'warning' : 'neutral'} label={`Due ${dateText}`} />;
}
