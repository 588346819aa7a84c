import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useState } from 'react';
import { useSessionStore } from '@/stores/session-store';
import { NotificationBanner } from '../notifications/notification-banner';
import { SessionEffects } from './session-effects';

const FORM_ROUTE_PATTERN = /(^|\/)(new|edit|company)$/;

// A form slides up as a card. A native modal would cover the snackbar and the banner on iOS.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function SignedInLayout() {
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const [wasSignedInAtMount] = useState(isSignedIn);
  if (!isSignedIn) return <SignInRedirect hasSessionEnded={wasSignedInAtMount} />;
  return (
    <>
      <SessionEffects />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          title: '',
          ...(FORM_ROUTE_PATTERN.test(route.name) && FORM_OPTIONS),
        })}
      />
      <NotificationBanner />
    </>
  );
}

/** A link opened while signed out continues after sign-in. The last screen of an ended session does not. */
function SignInRedirect({ hasSessionEnded }: { hasSessionEnded: boolean }) {
  const [href] = useState(useUnstableGlobalHref());
  return <Redirect href={{ pathname: '/sign-in', params: hasSessionEnded || href === '/' ? {} : { next: href } }} />;
}
