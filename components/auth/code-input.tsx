import { StyleSheet, TextInput, View } from 'react-native';
import { RADII } from '@/constants/theme';
import { CODE_LENGTH } from '@/hooks/auth/use-sign-in';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from '../ui/app-text';
import { Row } from '../ui/stack';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One transparent input covers the digit boxes, so paste and one-time-code autofill work as in any text field. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.activeBox,
              isInvalid && value.length === CODE_LENGTH && styles.invalidBox,
            ]}
          >
            <AppText variant="screenTitle" isCompact>
              {value[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        value={value}
        onChangeText={(text) => onChange(getNextCode(value, text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

/** The caret is hidden at the end, so input that overflows the code is a new code and replaces it. */
function getNextCode(currentCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(currentCode);
  return digits.slice(isOverflow ? currentCode.length : 0).slice(0, CODE_LENGTH);
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.separator,
    backgroundColor: colors.cardFill,
  },
  activeBox: { borderColor: colors.accentFill },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
