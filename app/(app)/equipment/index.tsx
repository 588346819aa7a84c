import { useLocalSearchParams } from 'expo-router';
import { CatalogScreen } from '@/components/equipment/catalog-screen';

export default function CatalogRoute() {
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();
  return <CatalogScreen jobId={jobId} />;
}
