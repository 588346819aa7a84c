import { RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppIcon } from './app-icon';
import { AppTextInput } from './app-text-input';
import { IconButton } from './icon-button';
import { Row } from './stack';

const MAX_SEARCH_LENGTH = 100;

interface SearchBarProps {
  value: string;
  /** Also the label. It would not fit with large text, where the field shows "Search". */
  placeholder: string;
  onChange(value: string): void;
}

export function SearchBar({ value, placeholder, onChange }: SearchBarProps) {
  const [styles, isLargeText] = [useStyles(), useIsLargeText()];
  return (
    <Row style={styles.bar}>
      <AppIcon name="search" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        placeholder={isLargeText ? 'Search' : placeholder}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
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
  input: { flex: 1, minHeight: 48, paddingVertical: SPACING.sm },
}));
