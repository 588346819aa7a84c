import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import type { PendingConfirmation } from '@/stores/feedback-store';
import { AppButton } from './app-button';
import { AppText } from './app-text';
import { Sheet } from './sheet';

/** `requestConfirmation` opens it. */
export function ConfirmDialog(props: PendingConfirmation) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, resolve } = props;
  // The keyboard of an edited form would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Sheet title={title} onClose={() => resolve(false)}>
      <AppText color="secondaryText">{message}</AppText>
      <AppButton label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => resolve(true)} />
      <AppButton label={cancelLabel} variant="secondary" onPress={() => resolve(false)} />
    </Sheet>
  );
}
