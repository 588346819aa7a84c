import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a button that dims while pressed. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      aria-disabled={disabled ?? false}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  );
}
