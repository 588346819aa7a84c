import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '@/constants/theme';
import { ScreenFrame, ScreenTitle, useContentBottomPadding, type ScreenChrome } from './screen-frame';
import { useRefreshControl } from './use-refresh-control';

interface ScrollScreenProps extends ScreenChrome {
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** A screen whose children are stacked with a gap and scroll. */
export function ScrollScreen({ onRefresh, children, ...chrome }: ScrollScreenProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding(chrome);
  return (
    <ScreenFrame {...chrome}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom }}
      >
        <ScreenTitle {...chrome} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
