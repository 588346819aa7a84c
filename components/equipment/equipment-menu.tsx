import { router } from 'expo-router';
import { useEquipmentAction } from '@/hooks/equipment/use-equipment';
import type { Schemas } from '@/lib/api/types';
import { requestConfirmation } from '@/stores/feedback-store';
import { ActionMenu } from '../ui/action-menu';

/** The administrator's actions on an item. */
export function EquipmentMenu({ equipment: { id, name, allowedActions } }: { equipment: Schemas['EquipmentDetail'] }) {
  const action = useEquipmentAction(id);

  async function confirmArchive() {
    const isConfirmed = await requestConfirmation({
      title: 'Archive this item?',
      message: 'It leaves the catalog and can no longer be reserved. Its history is kept, and you can restore it.',
      confirmLabel: 'Archive item',
      isDestructive: true,
    });
    if (isConfirmed) action.run('archive');
  }

  return (
    <ActionMenu
      title={name}
      actions={[
        allowedActions.includes('edit') && {
          label: 'Edit',
          icon: 'edit',
          onPress: () => router.push(`/equipment/${id}/edit`),
        },
        allowedActions.includes('archive') && {
          label: 'Archive',
          icon: 'archive',
          isDestructive: true,
          onPress: () => void confirmArchive(),
        },
        allowedActions.includes('restore') && {
          label: 'Restore to the catalog',
          icon: 'unarchive',
          onPress: () => action.run('restore'),
        },
      ]}
    />
  );
}
