import { z } from 'zod';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { AppText } from '../ui/app-text';
import { ModalSheet } from '../ui/modal-sheet';
import { FormError } from './form-error';
import { SubmitButton } from './submit-button';
import { TextField } from './text-field';

const reasonFormSchema = z.object({ reason: z.string().trim().min(1, 'Give a reason.') });

interface ReasonSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  submitLabel: string;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the reason of a rejection, cancellation or reopening. Closing the sheet keeps what was typed. */
export function ReasonSheet({ isVisible, title, message, submitLabel, onSubmit, onClose }: ReasonSheetProps) {
  const form = useAppForm({
    schema: reasonFormSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      onClose();
    },
  });
  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
      <AppText color="secondaryText">{message}</AppText>
      <TextField control={form.control} name="reason" label="Reason" kind="multiline" maxLength={1000} autoFocus />
      <FormError control={form.control} />
      <SubmitButton form={form} label={submitLabel} />
    </ModalSheet>
  );
}
