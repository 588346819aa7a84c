import { useEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';

const CLOSE_DRAG_DISTANCE = 80;
const SLIDE_DURATION_MS = 220;

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Fills the screen, for content that scrolls by itself. */
  isFullHeight?: boolean;
}

/** A scrim and a bottom sheet that cover their parent. Screens use ModalSheet. */
export function Sheet({ title, onClose, children, isFullHeight }: SheetProps) {
  const [styles, insets] = [useStyles(), useSafeAreaInsets()];
  // A transform, not a layout animation: the keyboard changes the layout while a sheet with `autoFocus` slides in.
  const dragOffset = useSharedValue(useWindowDimensions().height);
  useEffect(() => dragOffset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [dragOffset]);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    });
  const heightStyle = isFullHeight ? styles.fill : styles.shrink;

  return (
    <View onAccessibilityEscape={() => onClose()} style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable role="button" aria-label="Close" onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      {/* The keyboard covers the bottom inset, so the offset takes it back. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { marginTop: insets.top + SPACING.xxl }]}
      >
        <Animated.View style={[styles.sheet, heightStyle, dragStyle, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <AppText role="heading" variant="cardTitle" numberOfLines={3}>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  header: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADII.pill,
    opacity: 0.5,
    backgroundColor: colors.secondaryText,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
}));
