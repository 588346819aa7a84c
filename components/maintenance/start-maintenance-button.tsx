import { useEquipmentAction } from '@/hooks/equipment/use-equipment';
import { requestConfirmation } from '@/stores/feedback-store';
import { AppButton } from '../ui/app-button';

export function StartMaintenanceButton({ equipmentId }: { equipmentId: string }) {
  const action = useEquipmentAction(equipmentId);

  async function confirmStart() {
    const isConfirmed = await requestConfirmation({
      title: 'Start maintenance?',
      message: 'The item cannot be reserved until you add a maintenance record. Anyone who reserved it is notified.',
      confirmLabel: 'Yes, start',
    });
    if (isConfirmed) action.run('start-maintenance');
  }

  return (
    <AppButton
      label="Start maintenance"
      variant="secondary"
      isCompact
      isFlexible
      isLoading={action.isPending}
      onPress={() => void confirmStart()}
    />
  );
}
