import { create } from 'zustand';
import type { Schemas } from '@/lib/api/types';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  snackbar: { message: string; tone: 'success' | 'danger' } | null;
  banner: Schemas['Notification'] | null;
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ snackbar: null, banner: null, confirmation: null }));

export function showSnackbar(message: string, tone: 'success' | 'danger' = 'success'): void {
  useFeedbackStore.setState({ snackbar: { message, tone } });
}

export function showBanner(notification: Schemas['Notification']): void {
  useFeedbackStore.setState({ banner: notification });
}

/** Opens the ConfirmDialog and resolves to the user's choice. iOS shows it only when no other sheet is open. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean) => {
      useFeedbackStore.setState({ confirmation: null });
      resolvePromise(isConfirmed);
    };
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}
