import { TextInput } from 'react-native';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { AppIcon } from './app-icon';
import { IconButton } from './icon-button';
import { Row } from './stack';

const MAX_SEARCH_LENGTH = 100;

interface SearchBarProps {
  value: string;
  placeholder: string;
  onChange(value: string): void;
}

export function SearchBar({ value, placeholder, onChange }: SearchBarProps) {
  const [styles, colors] = [useStyles(), useTheme()];
  return (
    <Row style={styles.bar}>
      <AppIcon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="cancel" label="Clear search" color="secondaryText" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingLeft: SPACING.md, borderRadius: RADII.field, backgroundColor: colors.cardFill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
