import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { requestConfirmation } from '@/stores/feedback-store';

/** Asks before the screen closes while `hasUnsavedInput` is true. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
