import { useController, type FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { createThemedStyles } from '@/hooks/use-theme';
import { getWeekRange, listDates } from '@/lib/dates/calendar';
import { FieldErrorText, type FieldProps } from '../fields/field';
import { AppText } from '../ui/app-text';
import { SectionLabel } from '../ui/list-section';
import { SelectionTouchable } from '../ui/selection-touchable';
import { Column, Row } from '../ui/stack';

const ONE_ROW_WIDTH = 7 * SIZES.touchTarget + 6 * SPACING.xs + 2 * SPACING.gutter;

/** The value is an array of ISO weekdays: 1 is Monday. */
export function WorkingDaysField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, Output>) {
  const [styles, today, { formatDate }] = [useStyles(), useToday(), useFormatters()];
  const { field, fieldState } = useController({ control, name });
  const weekdays: number[] = field.value;
  // Where seven touch targets do not fit, the weekend takes a row of its own.
  const dayWidth = useWindowDimensions().width < ONE_ROW_WIDTH ? '18%' : SIZES.touchTarget;

  function renderDay(date: string, index: number) {
    const weekday = index + 1;
    const isSelected = weekdays.includes(weekday);
    return (
      <SelectionTouchable
        key={weekday}
        role="checkbox"
        aria-label={formatDate(date, 'weekday')}
        isSelected={isSelected}
        onPress={() =>
          field.onChange(isSelected ? weekdays.filter((day) => day !== weekday) : [...weekdays, weekday].sort())
        }
        style={[styles.day, { flexBasis: dayWidth }, isSelected && styles.selectedDay]}
      >
        <AppText variant="secondaryStrong" color={isSelected ? 'onAccent' : 'secondaryText'} isCompact>
          {formatDate(date, 'shortWeekday')}
        </AppText>
      </SelectionTouchable>
    );
  }

  return (
    <Column gap="sm">
      <SectionLabel>{label}</SectionLabel>
      <Row gap="xs" canWrap>
        {listDates(getWeekRange(today)).map(renderDay)}
      </Row>
      <FieldErrorText message={fieldState.error?.message} />
      <AppText variant="detail" color="secondaryText">
        Past days and approved weeks are not affected.
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flexGrow: 1,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.cardFill,
  },
  selectedDay: { backgroundColor: colors.accentFill },
}));
