import { useController, type FieldValues } from 'react-hook-form';
import { RADII, SIZES } from '@/constants/theme';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { createThemedStyles } from '@/hooks/use-theme';
import { getWeekRange, listDates } from '@/lib/dates/calendar';
import { FieldErrorText, type FieldProps } from '../fields/field';
import { AppText } from '../ui/app-text';
import { SectionLabel } from '../ui/list-section';
import { SelectionTouchable } from '../ui/selection-touchable';
import { Column, Row } from '../ui/stack';

/** The value is an array of ISO weekdays: 1 is Monday. */
export function WorkingDaysField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, Output>) {
  const [styles, today, { formatDate }] = [useStyles(), useToday(), useFormatters()];
  const { field, fieldState } = useController({ control, name });
  const weekdays: number[] = field.value;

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
        style={[styles.day, isSelected && styles.selectedDay]}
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
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flexGrow: 1,
    flexBasis: SIZES.touchTarget,
    maxWidth: SIZES.floatingButton,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.cardFill,
  },
  selectedDay: { backgroundColor: colors.accentFill },
}));
