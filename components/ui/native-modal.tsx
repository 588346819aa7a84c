import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export interface NativeModalProps {
  label: string;
  /** Called on Android Back. */
  onClose(): void;
  children: ReactNode;
}

/** A transparent layer over the whole screen, open while it is mounted. Screens use AppModal. */
export function NativeModal({ label, onClose, children }: NativeModalProps) {
  // Without a native animation, iOS can present a picker or another modal as soon as this one closes.
  // On Android a Modal is a window of its own, so its gestures need their own root view.
  return (
    <Modal
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>{children}</GestureHandlerRootView>
    </Modal>
  );
}
