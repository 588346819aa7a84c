import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { AppText } from '../ui/app-text';
import { ListItem, type ListItemProps } from '../ui/list-item';

/** Binds a field component to one value of a form from `useAppForm`. */
export interface FieldProps<Values extends FieldValues, Output extends FieldValues> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

export function FieldErrorText({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="detail" color="danger">
      {message}
    </AppText>
  );
}

/** A row of a ListSection that shows a field's value and error, and opens its picker. */
export function FieldRow({ errorMessage, ...props }: ListItemProps & { errorMessage?: string }) {
  return (
    <ListItem {...props}>
      <FieldErrorText message={errorMessage} />
    </ListItem>
  );
}
