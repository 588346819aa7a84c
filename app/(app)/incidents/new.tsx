import { useLocalSearchParams } from 'expo-router';
import { IncidentFormScreen } from '@/components/incidents/incident-form-screen';

export default function NewIncidentRoute() {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();
  return <IncidentFormScreen equipmentId={equipmentId} />;
}
