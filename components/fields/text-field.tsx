import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from '../ui/app-text';
import { AppTextInput } from '../ui/app-text-input';
import { Column } from '../ui/stack';
import { FieldErrorText, type FieldProps } from './field';

/** One line of input that wraps, so that a long value or placeholder stays visible. Return submits it. */
const WRAPPING_PROPS = { multiline: true, submitBehavior: 'blurAndSubmit' } as const;

const INPUT_PRESETS = {
  text: WRAPPING_PROPS,
  name: { ...WRAPPING_PROPS, autoCapitalize: 'words', autoCorrect: false },
  multiline: { multiline: true, submitBehavior: 'newline' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

type TextFieldProps<Values extends FieldValues, Output extends FieldValues> = FieldProps<Values, Output> &
  Pick<
    TextInputProps,
    'placeholder' | 'maxLength' | 'autoFocus' | 'enterKeyHint' | 'onSubmitEditing' | 'onSelectionChange' | 'readOnly'
  > & {
    /** Selects the keyboard and autofill. The value is a string for every kind. */
    kind?: keyof typeof INPUT_PRESETS;
    hint?: string;
  };

export function TextField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  label,
  kind = 'text',
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const [styles, isLargeText] = [useStyles(), useIsLargeText()];
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Column gap="xs">
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        <AppText aria-hidden variant="detail" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        <AppTextInput
          {...(isLargeText && WRAPPING_PROPS)}
          {...INPUT_PRESETS[kind]}
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(kind === 'multiline' ? text : text.replace(/[\r\n]+/g, ' '))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, kind === 'multiline' && styles.multilineInput]}
        />
      </View>
      <FieldErrorText message={error?.message} />
      {hint !== undefined && !error && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.cardFill,
  },
  focusedBox: { borderColor: colors.accentFill },
  invalidBox: { borderColor: colors.danger },
  label: { paddingHorizontal: SPACING.lg - 1.5, paddingTop: 10 },
  // The input extends under the label, so a tap anywhere in the box focuses it.
  input: {
    minHeight: SIZES.control + SPACING.md,
    marginTop: -28,
    paddingTop: 32,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg - 1.5,
    textAlignVertical: 'top',
  },
  // A longer text scrolls, so that what follows the field stays within reach.
  multilineInput: { minHeight: 104, maxHeight: 260, marginTop: 0, paddingTop: SPACING.xs },
}));
