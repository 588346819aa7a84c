import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { AppText } from '../ui/app-text';
import { FloatingActionButton, type FloatingAction } from '../ui/floating-action-button';
import { Column, Row } from '../ui/stack';
import { NavigationHeader } from './navigation-header';

export interface ScreenChrome {
  title?: string;
  subtitle?: string;
  /** The root of a tab: a larger title with `headerRight` beside it, and no back button. */
  isTab?: boolean;
  headerRight?: ReactNode;
  floatingAction?: FloatingAction | false;
}

/** The background and top inset of every screen. */
export function ScreenBackground({ children }: { children: ReactNode }) {
  const [insets, colors] = [useSafeAreaInsets(), useTheme()];
  return <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>{children}</View>;
}

/** A screen without its scrolling content: background, back button and floating action. */
export function ScreenFrame({ isTab, headerRight, floatingAction, children }: ScreenChrome & { children: ReactNode }) {
  const bottomInset = useBottomInset(isTab);
  return (
    <ScreenBackground>
      {!isTab && <NavigationHeader right={headerRight} />}
      {children}
      {floatingAction && <FloatingActionButton {...floatingAction} bottomInset={bottomInset} />}
    </ScreenBackground>
  );
}

export function ScreenTitle({ title, subtitle, isTab, headerRight }: ScreenChrome) {
  useRouteTitle(title, isTab);
  if (title === undefined) return null;
  return (
    <Row justify="space-between" style={{ marginTop: isTab ? SPACING.md : SPACING.xs }}>
      <Column style={{ flexShrink: 1 }}>
        <AppText role="heading" variant={isTab ? 'tabTitle' : 'screenTitle'} isCompact>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Column>
      {isTab && headerRight}
    </Row>
  );
}

/** Sets the title that the next screen's back button shows. The tabs share one route of the stack. */
function useRouteTitle(title: string | undefined, isTab: boolean | undefined): void {
  const [navigation, isFocused] = [useNavigation(), useIsFocused()];
  useEffect(() => {
    if (isFocused && title !== undefined) (isTab ? navigation.getParent() : navigation)?.setOptions({ title });
  }, [navigation, isFocused, isTab, title]);
}

/** The space that scrolling content leaves for the home indicator and the floating action. */
export function useContentBottomPadding({ isTab, floatingAction }: ScreenChrome): number {
  return useBottomInset(isTab) + SPACING.xxl + (floatingAction ? SIZES.floatingButton + SPACING.sm : 0);
}

/** Under a tab, the tab bar covers the inset. */
function useBottomInset(isTab: boolean | undefined): number {
  const { bottom } = useSafeAreaInsets();
  return isTab ? 0 : bottom;
}
