import { useState } from 'react';
import { View } from 'react-native';
import { RADII, SIZES } from '@/constants/theme';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { createThemedStyles } from '@/hooks/use-theme';
import {
  addMonthsToDate,
  getMonthRange,
  getWeekRange,
  isDateInRange,
  listDates,
  type DateRange,
} from '@/lib/dates/calendar';
import { AppText } from './app-text';
import { DayDot, DayNumber } from './day-number';
import { PeriodStepper } from './period-stepper';
import { SelectionTouchable } from './selection-touchable';

interface DayState {
  hasDot?: boolean;
  /** Drawn on a tint, and announced with this word, such as `booked`. */
  markLabel?: string;
  isDisabled?: boolean;
}

interface MonthCalendarProps {
  /** For a single date, `from` equals `to`. */
  selection?: DateRange | null;
  /** Without it the calendar is read-only. */
  onSelectDate?(date: string): void;
  getDayState?(date: string): DayState;
}

export function MonthCalendar({ selection, onSelectDate, getDayState }: MonthCalendarProps) {
  const [styles, today, { formatDate }] = [useStyles(), useToday(), useFormatters()];
  const [month, setMonth] = useState(() => getMonthRange(selection?.from ?? today));
  const dates = listDates({ from: getWeekRange(month.from).from, to: month.to });

  function renderDay(date: string) {
    if (date < month.from) return <View key={date} style={styles.cell} />;
    const { hasDot = false, markLabel, isDisabled } = getDayState?.(date) ?? {};
    const isInSelection = Boolean(selection && isDateInRange(date, selection));
    return (
      <SelectionTouchable
        key={date}
        role="checkbox"
        aria-label={[formatDate(date, 'long'), markLabel].filter(Boolean).join(', ')}
        isSelected={isInSelection}
        disabled={isDisabled || !onSelectDate}
        onPress={() => onSelectDate?.(date)}
        style={[styles.cell, styles.day]}
      >
        <View style={[styles.highlight, Boolean(markLabel) && styles.marked, isInSelection && styles.inSelection]}>
          <DayNumber
            date={date}
            isSelected={date === selection?.from || date === selection?.to}
            isDisabled={isDisabled}
          />
        </View>
        <DayDot isVisible={hasDot} />
      </SelectionTouchable>
    );
  }

  return (
    <View>
      <PeriodStepper
        label={formatDate(month.from, 'month')}
        periodName="month"
        onStep={(direction) => setMonth(getMonthRange(addMonthsToDate(month.from, direction)))}
      />
      <View aria-hidden style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <AppText key={date} variant="detailStrong" color="secondaryText" isCentered isCompact style={styles.cell}>
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>{dates.map(renderDay)}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  day: { minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'flex-end' },
  highlight: { borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.transparent },
  marked: { borderColor: colors.info, backgroundColor: colors.infoTint },
  inSelection: { backgroundColor: colors.accentTint },
}));
