import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { TextField } from '../fields/text-field';

interface LocationFieldsProps<Values extends FieldValues> {
  /** A form whose schema includes `locationFieldsShape`. */
  control: Control<Values, unknown, Values>;
  phoneLabel?: string;
}

export function LocationFields<Values extends Record<'address' | 'city' | 'phone', string>>({
  control,
  phoneLabel = 'Phone',
}: LocationFieldsProps<Values>) {
  return (
    <>
      <TextField control={control} name={'address' as FieldPath<Values>} label="Address" kind="name" maxLength={300} />
      <TextField
        control={control}
        name={'city' as FieldPath<Values>}
        label="City"
        kind="name"
        placeholder="Optional"
        maxLength={100}
      />
      <TextField
        control={control}
        name={'phone' as FieldPath<Values>}
        label={phoneLabel}
        kind="phone"
        placeholder="Optional"
        maxLength={40}
      />
    </>
  );
}
