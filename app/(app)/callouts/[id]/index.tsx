import { useLocalSearchParams } from 'expo-router';
import { CalloutDetailScreen } from '@/components/callouts/callout-detail-screen';

export default function CalloutRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CalloutDetailScreen key={id} id={id} />;
}
