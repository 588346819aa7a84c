import { useLocalSearchParams } from 'expo-router';
import { LeaveDetailScreen } from '@/components/leave/leave-detail-screen';

export default function LeaveRequestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LeaveDetailScreen id={id} />;
}
