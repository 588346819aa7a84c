import type { ErrorBoundaryProps } from 'expo-router';
import { SPACING } from '@/constants/theme';
import { ScreenBackground } from '../screens/screen-frame';
import { ScrollScreen } from '../screens/scroll-screen';
import { EmptyView } from '../ui/empty-view';
import { NotFoundView } from '../ui/error-view';
import { Column } from '../ui/stack';

export function NotFoundScreen() {
  return (
    <ScrollScreen>
      <NotFoundView />
    </ScrollScreen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ScreenBackground>
      <Column isFlexible justify="center" style={{ padding: SPACING.gutter }}>
        <EmptyView
          icon="error-outline"
          tone="danger"
          title="Something went wrong"
          message="Your unsent callouts and hours are safe on this phone."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </Column>
    </ScreenBackground>
  );
}
