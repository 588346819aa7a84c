import { useFeedbackStore } from '@/stores/feedback-store';
import { AppButton } from './app-button';
import { AppText } from './app-text';
import { ModalSheet } from './modal-sheet';

/** Mounted once; `requestConfirmation` opens it. */
export function ConfirmDialog() {
  const confirmation = useFeedbackStore((state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, resolve } = confirmation;
  return (
    <ModalSheet isVisible title={title} onClose={() => resolve(false)}>
      <AppText color="secondaryText">{message}</AppText>
      <AppButton label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => resolve(true)} />
      <AppButton label={cancelLabel} variant="secondary" onPress={() => resolve(false)} />
    </ModalSheet>
  );
}
