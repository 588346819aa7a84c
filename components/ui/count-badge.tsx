import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';

/** Renders nothing for 0. Its parent's label states the count. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="caption" color="onAccent" isCompact numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
}));
