import { useLocalSearchParams } from 'expo-router';
import { EditCalloutScreen } from '@/components/callouts/callout-form-screens';

export default function EditCalloutRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditCalloutScreen key={id} id={id} />;
}
