import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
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
export function FieldRow({ errorMessage, onPress, ...props }: ListItemProps & { errorMessage?: string }) {
  function openPicker() {
    // A text field that keeps the focus would bring the keyboard back when the picker closes.
    Keyboard.dismiss();
    onPress?.();
  }
  return (
    <ListItem {...props} onPress={onPress && openPicker}>
      <FieldErrorText message={errorMessage} />
    </ListItem>
  );
}
