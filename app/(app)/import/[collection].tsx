import { Redirect, useLocalSearchParams } from 'expo-router';
import { ImportScreen } from '@/components/imports/import-screen';
import { RoleGuard } from '@/components/screens/role-guard';
import { isImportCollection } from '@/lib/imports/collections';

export default function ImportRoute() {
  const { collection } = useLocalSearchParams<{ collection: string }>();
  if (!isImportCollection(collection)) return <Redirect href="/import" />;
  return (
    <RoleGuard requiredRole="admin">
      <ImportScreen collection={collection} />
    </RoleGuard>
  );
}
