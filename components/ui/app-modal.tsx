import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { registerModal, useFeedbackStore } from '@/stores/feedback-store';
import { Snackbar } from '../shell/snackbar';
import { ConfirmDialog } from './confirm-dialog';
import { NativeModal, type NativeModalProps } from './native-modal';

/**
 * The top modal draws the snackbar and the confirmation itself: it covers everything in the root view,
 * and iOS refuses to present a second modal from a view controller that already presents one.
 */
export function AppModal({ label, onClose, children }: NativeModalProps) {
  const modalId = useId();
  useLayoutEffect(() => registerModal(modalId), [modalId]);
  const isTopModal = useFeedbackStore((state) => state.modalIds.at(-1) === modalId);
  const confirmation = useFeedbackStore((state) => (isTopModal ? state.confirmation : null));
  useOnScreenBlur(onClose);

  return (
    <NativeModal label={label} onClose={confirmation ? () => confirmation.resolve(false) : onClose}>
      <View aria-hidden={confirmation !== null} style={{ flex: 1 }}>
        {children}
      </View>
      {confirmation && <ConfirmDialog {...confirmation} />}
      {isTopModal && <Snackbar />}
    </NativeModal>
  );
}

/** A link can cover the screen. Its modal would then be off screen, with the snackbar and confirmations inside it. */
function useOnScreenBlur(callback: () => void): void {
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(callback);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
}
