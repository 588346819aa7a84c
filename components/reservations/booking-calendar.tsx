import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/use-calendar';
import { createThemedStyles } from '@/hooks/use-theme';
import type { DateRange } from '@/lib/dates/calendar';
import { isDateBooked } from '@/lib/reservations/dates';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { MonthCalendar } from '../ui/month-calendar';
import { Row } from '../ui/stack';

interface BookingCalendarProps {
  bookings: readonly DateRange[];
  selection?: DateRange | null;
  /** Without it the calendar is read-only. Past and booked days cannot be pressed. */
  onSelectDate?(date: string): void;
}

export function BookingCalendar({ bookings, selection, onSelectDate }: BookingCalendarProps) {
  const [styles, today] = [useStyles(), useToday()];

  function getDayState(date: string) {
    const isBooked = isDateBooked(date, bookings);
    return { markLabel: isBooked ? 'booked' : undefined, isDisabled: isBooked || date < today };
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar selection={selection} onSelectDate={onSelectDate} getDayState={getDayState} />
      <Row style={styles.legend}>
        {bookings.length > 0 && <View style={styles.swatch} />}
        <AppText variant="detail" color="secondaryText">
          {bookings.length > 0 ? 'Booked' : 'No days are booked'}
        </AppText>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
  legend: { paddingHorizontal: SPACING.md },
  swatch: {
    width: 16,
    height: 16,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.info,
    backgroundColor: colors.infoTint,
  },
}));
