import { router, type Href } from 'expo-router';
import { requestConfirmation } from '@/stores/feedback-store';
import { ActionMenu } from '../ui/action-menu';

interface EditDeleteMenuProps {
  /** Capitalised, such as `Meeting`. */
  recordName: string;
  allowedActions: ('edit' | 'delete')[];
  editHref: Href;
  /** What the confirmation says a deletion does. */
  deleteMessage: string;
  onDelete(): void;
}

/** The header menu of an appointment or a call log. */
export function EditDeleteMenu({ recordName, allowedActions, editHref, deleteMessage, onDelete }: EditDeleteMenuProps) {
  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${recordName.toLowerCase()}?`,
      message: deleteMessage,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <ActionMenu
      title={recordName}
      actions={[
        allowedActions.includes('edit') && { label: 'Edit', icon: 'edit', onPress: () => router.push(editHref) },
        allowedActions.includes('delete') && {
          label: 'Delete',
          icon: 'delete',
          isDestructive: true,
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
