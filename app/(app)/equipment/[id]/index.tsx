import { useLocalSearchParams } from 'expo-router';
import { EquipmentDetailScreen } from '@/components/equipment/equipment-detail-screen';

export default function EquipmentRoute() {
  const { id, jobId } = useLocalSearchParams<{ id: string; jobId?: string }>();
  return <EquipmentDetailScreen id={id} jobId={jobId} />;
}
