import { useJobEquipment } from '@/hooks/reservations/use-reservations';
import { describeUnsafeEquipment } from '@/lib/equipment/status';
import { Notice } from '../ui/notice';

/** The safety alert reaches only an item's requester, so Job detail warns the rest of the crew. */
export function JobEquipmentWarning({ jobId }: { jobId: string }) {
  const message = describeUnsafeEquipment(useJobEquipment(jobId).data ?? []);
  if (!message) return null;
  return (
    <Notice tone="danger" icon="block">
      {message}
    </Notice>
  );
}
