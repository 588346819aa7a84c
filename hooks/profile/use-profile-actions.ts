import { api } from '@/stores/api';
import { requestConfirmation } from '@/stores/feedback-store';
import { refreshAccount, signOut } from '@/stores/session-store';
import { useActionMutation } from '../api/use-action-mutation';

export function useSetEmailDigest() {
  return useActionMutation({
    async mutationFn(emailDigestEnabled: boolean) {
      await api.patch('/me', { body: { emailDigestEnabled } });
      await refreshAccount();
    },
  });
}

export function useSignOut(): () => Promise<void> {
  return async () => {
    const message = 'You will need a new code by e-mail to sign in again.';
    if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Yes, sign out', isDestructive: true }))
      await signOut();
  };
}
