import { router, type Href } from 'expo-router';
import { useSessionStore } from '@/stores/session-store';

const SCHEME_PATTERN = /^ridgecap:\/\/\/?/;
const TAB_PATH_PATTERN = /^\/(schedule|hours|messages|more)?(\?|$)/;

/** Opens a screen from anywhere. A tab closes the screens above it, because `navigate` would push a second tab bar. */
export function openPath(path: string): void {
  if (TAB_PATH_PATTERN.test(path) && router.canDismiss()) router.dismissTo(path as Href);
  else router.navigate(path as Href);
}

/**
 * Returns the path that the router opens for a link from the system, or null if nothing is left to do. In a running
 * app, the router's own handling would close an edited form without asking, and stack a second sign-in screen.
 */
export function redirectSystemPath({ path: url, initial }: { path: string; initial: boolean }): string | null {
  if (initial || !SCHEME_PATTERN.test(url)) return url;
  const path = url.replace(SCHEME_PATTERN, '/');
  if (path.startsWith('/sign-in')) return null;
  if (!useSessionStore.getState().account) return `/sign-in?next=${encodeURIComponent(path)}`;
  openPath(path);
  return null;
}
