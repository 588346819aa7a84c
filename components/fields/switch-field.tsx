import { useController, type FieldValues } from 'react-hook-form';
import { SwitchItem, type SwitchItemProps } from '../ui/switch-item';
import { FieldErrorText, type FieldProps } from './field';

export function SwitchField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values, Output> & Pick<SwitchItemProps, 'icon' | 'isDisabled'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchItem {...props} value={field.value} onChange={field.onChange}>
      <FieldErrorText message={fieldState.error?.message} />
    </SwitchItem>
  );
}
