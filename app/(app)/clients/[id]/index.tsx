import { useLocalSearchParams } from 'expo-router';
import { ClientScreen } from '@/components/clients/client-screen';

export default function ClientRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClientScreen id={id} />;
}
