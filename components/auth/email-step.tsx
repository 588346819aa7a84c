import { useFormState } from 'react-hook-form';
import { useEmailForm } from '@/hooks/auth/use-sign-in';
import { useSessionStore } from '@/stores/session-store';
import { FormError } from '../fields/form-error';
import { SubmitButton } from '../fields/submit-button';
import { TextField } from '../fields/text-field';
import { AppText } from '../ui/app-text';
import { Notice } from '../ui/notice';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const form = useEmailForm(initialEmail, onCodeSent);
  const { isSubmitted } = useFormState({ control: form.control });
  const endedSessionMessage = useSessionStore((state) => state.endedSessionMessage);
  return (
    <>
      <AppText role="heading" variant="screenTitle" isCompact>
        Sign in to Ridgecap
      </AppText>
      <AppText color="secondaryText">Enter your work e-mail and we’ll send you a code. No password needed.</AppText>
      <TextField
        control={form.control}
        name="email"
        label="Work e-mail"
        kind="email"
        enterKeyHint="send"
        onSubmitEditing={() => void form.submit()}
      />
      {endedSessionMessage !== undefined && !isSubmitted && <Notice tone="danger">{endedSessionMessage}</Notice>}
      <FormError control={form.control} />
      <SubmitButton form={form} label="Send me a code" />
    </>
  );
}
