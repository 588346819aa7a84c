import { useLocalSearchParams } from 'expo-router';
import { NewCalloutScreen } from '@/components/callouts/callout-form-screens';

export default function NewCalloutRoute() {
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();
  return <NewCalloutScreen jobId={jobId} />;
}
