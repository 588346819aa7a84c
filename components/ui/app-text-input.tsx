import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

/** The base of every visible text input. Its container draws the focus. */
export function AppTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const [styles, colors] = [useStyles(), useTheme()];
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      // Android paints this colour behind selected text as it is. iOS makes it translucent, and uses it for the caret.
      selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.accentFill}
      selectionHandleColor={colors.accentFill}
      cursorColor={colors.accentFill}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minWidth: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
