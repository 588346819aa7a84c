import type { Schemas } from '@/lib/api/types';
import { describeUnavailability } from '@/lib/equipment/status';
import { Notice } from '../ui/notice';

export function UnavailabilityNotice({ equipment }: { equipment: Schemas['EquipmentSummary'] }) {
  const message = describeUnavailability(equipment);
  if (!message) return null;
  return <Notice tone={equipment.condition === 'out_of_service' ? 'danger' : 'warning'}>{message}</Notice>;
}
