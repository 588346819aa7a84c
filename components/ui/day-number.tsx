import { View } from 'react-native';
import { RADII, type ColorName } from '@/constants/theme';
import { useToday } from '@/hooks/use-calendar';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';

interface DayNumberProps {
  date: string;
  isSelected: boolean;
  isDisabled?: boolean;
}

export function DayNumber({ date, isSelected, isDisabled }: DayNumberProps) {
  const styles = useStyles();
  const isToday = useToday() === date;
  let color: ColorName = isToday ? 'accent' : 'text';
  if (isDisabled) color = 'secondaryText';
  if (isSelected) color = 'onAccent';
  return (
    <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
      <AppText variant={isDisabled ? 'body' : 'bodyStrong'} color={color} isCompact>
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

/** Takes its space even when hidden, so that days stay aligned. */
export function DayDot({ isVisible }: { isVisible: boolean }) {
  const styles = useStyles();
  return <View style={[styles.dot, isVisible && styles.selected]} />;
}

const useStyles = createThemedStyles((colors) => ({
  circle: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  today: { borderWidth: 1.5, borderColor: colors.accentFill },
  selected: { backgroundColor: colors.accentFill },
  dot: { width: 5, height: 5, borderRadius: RADII.pill },
}));
