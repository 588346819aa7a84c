import { useLocalSearchParams } from 'expo-router';
import { GroupDetailsScreen } from '@/components/messages/group-details-screen';

export default function GroupDetailsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GroupDetailsScreen id={id} />;
}
