import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-calendar';
import { getWeekRange, listDates } from '@/lib/dates/calendar';
import { AppText } from './app-text';
import { DayNumber } from './day-number';
import { SelectionTouchable } from './selection-touchable';

interface WeekSelectorProps {
  /** The selected date, whose week is shown. */
  value: string;
  onChange(date: string): void;
  renderAbove?(date: string): ReactNode;
  renderBelow?(date: string): ReactNode;
  /** What `renderAbove` and `renderBelow` show, for screen readers. */
  describeDay?(date: string): string | undefined;
}

export function WeekSelector({ value, onChange, renderAbove, renderBelow, describeDay }: WeekSelectorProps) {
  const { formatDate } = useFormatters();
  return (
    <View role="radiogroup" aria-label="Day" style={styles.week}>
      {listDates(getWeekRange(value)).map((date) => (
        <SelectionTouchable
          key={date}
          aria-label={[formatDate(date, 'long'), describeDay?.(date)].filter(Boolean).join(', ')}
          isSelected={date === value}
          onPress={() => onChange(date)}
          style={styles.day}
        >
          {renderAbove?.(date)}
          <AppText variant="detailStrong" color="secondaryText" isCompact>
            {formatDate(date, 'weekdayInitial')}
          </AppText>
          <DayNumber date={date} isSelected={date === value} />
          {renderBelow?.(date)}
        </SelectionTouchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
