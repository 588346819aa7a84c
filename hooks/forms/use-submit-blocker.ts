import { createContext, use, useEffect } from 'react';

/** Provided by FormScreen. */
export const SubmitBlockerContext = createContext<((reason: string | undefined) => void) | null>(null);

/**
 * For a field with input that is not in the form's values yet. While `reason` is set, the form shows it, cannot be
 * submitted, and asks before it closes.
 */
export function useSubmitBlocker(reason: string | undefined): void {
  const setSubmitBlocker = use(SubmitBlockerContext);
  useEffect(() => {
    setSubmitBlocker?.(reason);
    return () => setSubmitBlocker?.(undefined);
  }, [setSubmitBlocker, reason]);
}
