import { useFormatters, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { isMaintenanceOverdue } from '@/lib/equipment/maintenance';
import { describeReservedUntil } from '@/lib/equipment/status';
import { formatCount } from '@/lib/text';
import { StatusTag } from '../ui/status-tag';

/** The status, and what someone should know before using an item that is in service. */
export function EquipmentTags({ equipment }: { equipment: Schemas['Equipment'] }) {
  const [today, formatters] = [useToday(), useFormatters()];
  const { status, condition, archived, reservedUntil, openIncidentCount } = equipment;
  if (archived || condition !== 'in_service') return <ConditionTag equipment={equipment} />;
  return (
    <>
      <StatusTag
        status={status}
        label={reservedUntil ? describeReservedUntil(reservedUntil, today, formatters) : undefined}
      />
      {openIncidentCount > 0 && <StatusTag tone="warning" label={formatCount(openIncidentCount, 'incident')} />}
      {isMaintenanceOverdue(equipment, today) && <StatusTag tone="warning" label="Maintenance overdue" />}
    </>
  );
}

/** It renders nothing for an item that can be used. */
export function ConditionTag({ equipment: { condition, archived } }: { equipment: Schemas['EquipmentSummary'] }) {
  if (archived) return <StatusTag status="archived" />;
  return condition === 'in_service' ? null : <StatusTag status={condition} />;
}
