import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import type { FieldProps } from '../fields/field';
import { TextField } from '../fields/text-field';

const MAX_GROUP_NAME_LENGTH = 200;

export const groupNameSchema = z.string().trim().min(1, 'Enter a name for the group.');

export function GroupNameField<Values extends FieldValues, Output extends FieldValues>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
) {
  return <TextField {...props} label="Group name" maxLength={MAX_GROUP_NAME_LENGTH} autoFocus />;
}
