import { Text, type TextProps } from 'react-native';
import {
  CARD_TITLE_FONT_SCALE,
  COMPACT_FONT_SCALE,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits text scaling, for a label in a cell of fixed size. */
  isCompact?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, isCompact, style, ...props }: AppTextProps) {
  const colors = useTheme();
  const variantFontScale = variant === 'cardTitle' ? CARD_TITLE_FONT_SCALE : undefined;
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : variantFontScale}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
