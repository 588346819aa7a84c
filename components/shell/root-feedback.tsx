import { useFeedbackStore } from '@/stores/feedback-store';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { NativeModal } from '../ui/native-modal';
import { Snackbar } from './snackbar';

/** The snackbar and the confirmation, while no AppModal is open to draw them. */
export function RootFeedback() {
  const hasOpenModal = useFeedbackStore((state) => state.modalIds.length > 0);
  const confirmation = useFeedbackStore((state) => state.confirmation);
  if (hasOpenModal) return null;
  return (
    <>
      <Snackbar />
      {confirmation && (
        <NativeModal label={confirmation.title} onClose={() => confirmation.resolve(false)}>
          <ConfirmDialog {...confirmation} />
        </NativeModal>
      )}
    </>
  );
}
