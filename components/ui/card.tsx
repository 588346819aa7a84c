import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Column } from './stack';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** The larger radius of Home's cards. */
  isProminent?: boolean;
  /** A pressable card holds no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isProminent, onPress, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isProminent && styles.prominent, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A labelled paragraph, such as notes. */
export function TextCard({ label, text }: { label: string; text: string }) {
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="detail" color="secondaryText">
          {label}
        </AppText>
        <AppText selectable>{text}</AppText>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.cardFill },
  prominent: { borderRadius: RADII.homeCard },
}));
