import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Notice, type NoticeProps } from '../ui/notice';

interface FormErrorProps<Values extends FieldValues, Output extends FieldValues> extends Pick<NoticeProps, 'action'> {
  control: Control<Values, unknown, Output>;
}

/** The reason that the last submit failed, when no field shows it. */
export function FormError<Values extends FieldValues, Output extends FieldValues>({
  control,
  action,
}: FormErrorProps<Values, Output>) {
  const message = useFormState({ control }).errors.root?.message;
  if (!message) return null;
  return (
    <Notice tone="danger" action={action}>
      {message}
    </Notice>
  );
}
