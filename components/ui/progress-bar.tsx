import { View } from 'react-native';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: colors.accentTint },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accentFill },
}));
