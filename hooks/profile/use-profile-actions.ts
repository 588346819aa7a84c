import { formatCount } from '@/lib/text';
import { api } from '@/stores/api';
import { requestConfirmation } from '@/stores/feedback-store';
import { refreshAccount, signOut } from '@/stores/session-store';
import { useActionMutation } from '../api/use-action-mutation';
import { useUnsentCalloutCount } from '../callouts/use-unsent-callouts';
import { useUnsentMessageCount } from '../messages/use-outgoing-messages';

export function useSetEmailDigest() {
  return useActionMutation({
    async mutationFn(emailDigestEnabled: boolean) {
      await api.patch('/me', { body: { emailDigestEnabled } });
      await refreshAccount();
    },
  });
}

export function useSignOut(): () => Promise<void> {
  const [calloutCount, messageCount] = [useUnsentCalloutCount(), useUnsentMessageCount()];
  const warnings = [
    calloutCount > 0 &&
      `You have ${formatCount(calloutCount, 'unsent callout')}. Unsent callouts stay on this phone for you only, and are not sent until you sign in here again.`,
    messageCount > 0 && `${formatCount(messageCount, 'unsent message')} will be deleted from this phone.`,
  ];
  const message = warnings.filter(Boolean).join('\n\n') || 'You will need a new code by e-mail to sign in again.';
  return async () => {
    if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Yes, sign out', isDestructive: true }))
      await signOut();
  };
}
