export { SignedInLayout as default } from '@/components/shell/signed-in-layout';

/** A screen opened by a link has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };
