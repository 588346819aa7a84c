import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  children: ReactNode;
  /** A horizontal swipe while not zoomed: 1 towards the next item, -1 towards the previous. */
  onSwipe(direction: 1 | -1): void;
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({ children, onSwipe }: ZoomableViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleAtScale(targetScale: number) {
    'worklet';
    const maxX = (width * (targetScale - 1)) / 2;
    const maxY = (height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleAtScale(scale.get()));
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      settleAtScale(scale.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => settleAtScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
