import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', canWrap, style, ...props }: StackProps & { canWrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
