import { View } from 'react-native';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { ListItem, type ListItemProps } from './list-item';

export interface SwitchItemProps extends Pick<ListItemProps, 'label' | 'icon' | 'children' | 'isDisabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, because the system's is too small a target for a gloved finger. */
export function SwitchItem({ value, onChange, ...props }: SwitchItemProps) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.activeTrack, props.isDisabled && styles.disabledTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListItem {...props} role="switch" aria-checked={value} trailing={indicator} onPress={() => onChange(!value)} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.switchTrack },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  disabledTrack: { opacity: 0.4 },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onAccent },
}));
