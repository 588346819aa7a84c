import { useController } from 'react-hook-form';
import { CODE_LENGTH, useCodeForm, useCodeResend } from '@/hooks/auth/use-sign-in';
import { useAndroidBack } from '@/hooks/use-android-back';
import { FieldErrorText } from '../fields/field';
import { FormError } from '../fields/form-error';
import { SubmitButton } from '../fields/submit-button';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { Column } from '../ui/stack';
import { CodeInput } from './code-input';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const form = useCodeForm(email);
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { resend, remainingSeconds } = useCodeResend(email);
  useAndroidBack(onChangeEmail);

  function handleCodeChange(code: string) {
    const isNewCode = code !== field.value;
    field.onChange(code);
    if (isNewCode && code.length === CODE_LENGTH) void form.submit();
  }

  return (
    <>
      <AppText role="heading" variant="screenTitle" isCompact>
        Check your e-mail
      </AppText>
      <Column>
        <AppText color="secondaryText">We sent a 6-digit code to</AppText>
        <AppText variant="bodyStrong" isCompact>
          {email}
        </AppText>
      </Column>
      <CodeInput value={field.value} isInvalid={fieldState.invalid} onChange={handleCodeChange} />
      <FieldErrorText message={fieldState.error?.message} />
      <FormError control={form.control} />
      <SubmitButton form={form} label="Sign in" />
      <Column>
        <AppButton
          variant="text"
          label={
            remainingSeconds > 0
              ? `Send a new code in 0:${String(remainingSeconds).padStart(2, '0')}`
              : 'Send a new code'
          }
          isDisabled={remainingSeconds > 0}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
        <AppButton variant="text" label="Use another e-mail" onPress={onChangeEmail} />
      </Column>
    </>
  );
}
