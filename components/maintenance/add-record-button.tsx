import { router } from 'expo-router';
import { AppButton } from '../ui/app-button';

export function AddRecordButton({ equipmentId }: { equipmentId: string }) {
  return (
    <AppButton
      label="Add record"
      aria-label="Add record of maintenance"
      variant="secondary"
      isCompact
      isFlexible
      onPress={() => router.push({ pathname: '/maintenance/new', params: { equipmentId } })}
    />
  );
}
