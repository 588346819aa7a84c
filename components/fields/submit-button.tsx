import { useFormState, type FieldValues } from 'react-hook-form';
import type { AppForm } from '@/hooks/forms/use-app-form';
import { AppButton, type AppButtonProps } from '../ui/app-button';

type SubmitButtonProps<Values extends FieldValues, Output extends FieldValues> = Omit<
  AppButtonProps,
  'onPress' | 'isLoading'
> & { form: AppForm<Values, Output> };

export function SubmitButton<Values extends FieldValues, Output extends FieldValues>({
  form,
  ...props
}: SubmitButtonProps<Values, Output>) {
  const { isSubmitting } = useFormState({ control: form.control });
  return <AppButton {...props} isLoading={isSubmitting} onPress={() => void form.submit()} />;
}
