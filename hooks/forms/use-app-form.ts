import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, getErrorMessage } from '@/lib/api/errors';

interface AppFormOptions<Values extends FieldValues, Output extends FieldValues> {
  /** Only the checks that give instant feedback; the server owns the rules. */
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit(values: Output): Promise<unknown>;
}

export interface AppForm<Values extends FieldValues, Output extends FieldValues = Values> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  submit(): Promise<unknown>;
}

/** A failure of `onSubmit` keeps what was typed, and shows under the fields it names or else in `errors.root`. */
export function useAppForm<Values extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Values, Output>): AppForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  function showSubmitError(error: unknown): void {
    const serverErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
    const fieldErrors = serverErrors.filter(([name]) => name in defaultValues);
    for (const [name, message] of fieldErrors) form.setError(name as FieldPath<Values>, { message });
    if (fieldErrors.length === 0) {
      form.setError('root', {
        type: error instanceof ApiError ? error.code : 'unexpected',
        message: getErrorMessage(error),
      });
    }
  }

  return { ...form, submit: () => form.handleSubmit((values) => onSubmit(values).catch(showSubmitError))() };
}
