import { create } from 'zustand';

/** The current time in epoch milliseconds, as of the last `updateClock`. */
export const useClockStore = create<{ now: number }>(() => ({ now: Date.now() }));

export function updateClock(): void {
  useClockStore.setState({ now: Date.now() });
}
