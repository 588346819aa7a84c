import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';
import type { Option } from './options';
import { SelectionTouchable } from './selection-touchable';

interface FilterChipsProps<Value extends string> {
  label: string;
  /** A `count` of 0 is not shown. */
  options: (Option<Value> & { count?: number })[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function FilterChips<Value extends string>({ label, options, value, onChange }: FilterChipsProps<Value>) {
  const [styles, { width }] = [useStyles(), useWindowDimensions()];
  const scrollRef = useRef<ScrollView>(null);
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>({});
  const selectedCenter = value === null ? undefined : centersByValue[value];
  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2), animated: false });
  }, [selectedCenter, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SelectionTouchable
            key={option.value}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCentersByValue((centers) => ({ ...centers, [option.value]: layout.x + layout.width / 2 }))
            }
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText
              variant={isSelected ? 'secondaryStrong' : 'secondary'}
              color={isSelected ? 'accent' : 'secondaryText'}
            >
              {option.count ? `${option.label} ${option.count}` : option.label}
            </AppText>
          </SelectionTouchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  chip: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  selectedChip: { borderColor: colors.transparent, backgroundColor: colors.accentTint },
}));
