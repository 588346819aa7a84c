import { useLocalSearchParams } from 'expo-router';
import { LegalEntityScreen } from '@/components/legal-entities/legal-entity-screen';

export default function LegalEntityRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LegalEntityScreen id={id} />;
}
