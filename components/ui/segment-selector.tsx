import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';
import type { Option } from './options';
import { SelectionTouchable } from './selection-touchable';

interface SegmentSelectorProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentSelector<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentSelectorProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SelectionTouchable
            key={option.value}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant={isSelected ? 'secondaryStrong' : 'secondary'}
              color={isSelected ? 'text' : 'secondaryText'}
              isCentered
              isCompact
            >
              {option.label}
            </AppText>
          </SelectionTouchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', padding: 2, borderRadius: RADII.button, backgroundColor: colors.controlFill },
  segment: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment },
}));
