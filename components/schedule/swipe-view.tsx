import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 20;
const STEP_DISTANCE = 60;
const STEP_VELOCITY = 600;
const SLIDE_IN_DISTANCE = 80;

interface SwipeViewProps {
  /** 1 for a swipe to the left, which moves forward in time. */
  onStep(direction: -1 | 1): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows a horizontal drag, then slides its next content in. A vertical drag is left to the scroll view inside. */
export function SwipeView({ onStep, style, children }: SwipeViewProps) {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && (Math.abs(translationX) > STEP_DISTANCE || Math.abs(velocityX) > STEP_VELOCITY)) {
        const direction = translationX < 0 ? 1 : -1;
        offset.set(direction * SLIDE_IN_DISTANCE);
        scheduleOnRN(onStep, direction);
      }
      offset.set(withTiming(0, { duration: 180 }));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[style, slideStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
