import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Notice } from '../ui/notice';

/** The reason that the last submit failed, when no field shows it. */
export function FormError<Values extends FieldValues, Output extends FieldValues>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="danger">{message}</Notice> : null;
}
