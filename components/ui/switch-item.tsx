import { Switch } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { ListItem, type ListItemProps } from './list-item';

export interface SwitchItemProps extends Pick<ListItemProps, 'label' | 'icon' | 'children' | 'isDisabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchItem({ value, onChange, isDisabled, ...props }: SwitchItemProps) {
  const colors = useTheme();
  const trackColor = { true: colors.accentFill, false: colors.secondaryText };
  return (
    <ListItem
      {...props}
      action={
        <Switch
          aria-label={props.label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={trackColor}
          thumbColor={colors.onAccent}
          hitSlop={12}
        />
      }
    />
  );
}
