import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { AppText } from '../ui/app-text';
import { Column } from '../ui/stack';
import { FieldErrorText, type FieldProps } from './field';

const INPUT_PRESETS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { multiline: true },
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
  const [styles, colors] = [useStyles(), useTheme()];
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
        <TextInput
          {...INPUT_PRESETS[kind]}
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accentFill}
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
    paddingTop: 30,
    paddingBottom: 10,
    paddingHorizontal: SPACING.lg - 1.5,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 104, marginTop: 0, paddingTop: SPACING.xs, textAlignVertical: 'top' },
}));
