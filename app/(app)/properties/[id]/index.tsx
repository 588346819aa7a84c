import { useLocalSearchParams } from 'expo-router';
import { PropertyScreen } from '@/components/properties/property-screen';

export default function PropertyRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PropertyScreen id={id} />;
}
