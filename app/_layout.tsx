export { CrashScreen as ErrorBoundary } from '@/components/shell/fallback-screens';
export { RootLayout as default } from '@/components/shell/root-layout';
