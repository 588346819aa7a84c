import { create } from 'zustand';
import type { Schemas } from '@/lib/api/types';
import { sessionEnds } from './session-store';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

interface FeedbackState {
  snackbar: { message: string; tone: 'success' | 'danger' } | null;
  banner: Schemas['Notification'] | null;
  confirmation: PendingConfirmation | null;
  /** The open modals, from bottom to top. */
  modalIds: string[];
}

export const useFeedbackStore = create<FeedbackState>(() => ({
  snackbar: null,
  banner: null,
  confirmation: null,
  modalIds: [],
}));

// The next employee on this phone must not see any of it.
sessionEnds.subscribe(() => {
  dismissConfirmation();
  useFeedbackStore.setState({ snackbar: null, banner: null });
});

export function showSnackbar(message: string, tone: 'success' | 'danger' = 'success'): void {
  useFeedbackStore.setState({ snackbar: { message, tone } });
}

export function showBanner(notification: Schemas['Notification']): void {
  useFeedbackStore.setState({ banner: notification });
}

/** Opens the ConfirmDialog and resolves to the user's choice. A later request resolves this one to false. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  dismissConfirmation();
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean) => {
      useFeedbackStore.setState({ confirmation: null });
      resolvePromise(isConfirmed);
    };
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}

/** Returns a function that unregisters the modal. */
export function registerModal(modalId: string): () => void {
  useFeedbackStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
  return () => useFeedbackStore.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
}

function dismissConfirmation(): void {
  useFeedbackStore.getState().confirmation?.resolve(false);
}
