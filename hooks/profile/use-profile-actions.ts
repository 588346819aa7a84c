import { formatCount } from '@/lib/text';
import { api } from '@/stores/api';
import { requestConfirmation } from '@/stores/feedback-store';
import { refreshAccount, signOut } from '@/stores/session-store';
import { useActionMutation } from '../api/use-action-mutation';
import { useUnsentCalloutCount } from '../callouts/use-unsent-callouts';

export function useSetEmailDigest() {
  return useActionMutation({
    async mutationFn(emailDigestEnabled: boolean) {
      await api.patch('/me', { body: { emailDigestEnabled } });
      await refreshAccount();
    },
  });
}

export function useSignOut(): () => Promise<void> {
  const unsentCount = useUnsentCalloutCount();
  const message =
    unsentCount > 0
      ? `You have ${formatCount(unsentCount, 'unsent callout')}. Unsent callouts stay on this phone for you only, and are not sent until you sign in here again.`
      : 'You will need a new code by e-mail to sign in again.';
  return async () => {
    if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Yes, sign out', isDestructive: true }))
      await signOut();
  };
}
