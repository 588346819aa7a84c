import { AppModal } from './app-modal';
import { Sheet, type SheetProps } from './sheet';

/** Closes on the backdrop, a drag of its header and Android Back. Its children are mounted only while it is visible. */
export function ModalSheet({ isVisible, ...props }: SheetProps & { isVisible: boolean }) {
  if (!isVisible) return null;
  return (
    <AppModal label={props.title} onClose={props.onClose}>
      <Sheet {...props} />
    </AppModal>
  );
}
