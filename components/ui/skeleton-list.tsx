import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { Card } from './card';
import { Column, Row } from './stack';

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Card>
      <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.rows, pulseStyle]}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md">
            <View style={styles.tile} />
            <Column gap="sm" isFlexible>
              <View style={[styles.line, { width: '70%' }]} />
              <View style={[styles.line, { width: '45%' }]} />
            </Column>
          </Row>
        ))}
      </Animated.View>
    </Card>
  );
}

export function SkeletonTitle() {
  return <View style={useStyles().title} />;
}

const useStyles = createThemedStyles((colors) => ({
  title: {
    width: '60%',
    height: 24,
    marginVertical: SPACING.sm,
    borderRadius: RADII.bar,
    backgroundColor: colors.controlFill,
  },
  rows: { gap: SPACING.xl },
  tile: { width: 44, height: 44, borderRadius: RADII.button, backgroundColor: colors.controlFill },
  line: { height: 12, borderRadius: RADII.bar, backgroundColor: colors.controlFill },
}));
