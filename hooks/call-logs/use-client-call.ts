import { router } from 'expo-router';
import { AppState } from 'react-native';
import { estimateCallMinutes } from '@/lib/call-logs/call-log-form';
import { dialPhoneNumber } from '@/services/links';
import { requestConfirmation } from '@/stores/feedback-store';
import { useHasRole } from '../auth/use-account';

interface CallableClient {
  id: string;
  name: string;
  phone: string;
}

/** Returns a function that dials a client, and then offers a prefilled call log to sales employees and above. */
export function useClientCall(): (client: CallableClient) => void {
  const canLogCalls = useHasRole('sales');
  return (client) => void (canLogCalls ? dialAndOfferLog(client) : dialPhoneNumber(client.phone));
}

/** The offer opens under the dialler, so it is the first thing on screen when the call ends. */
async function dialAndOfferLog({ id, name, phone }: CallableClient): Promise<void> {
  const dialledAt = Date.now();
  if (!(await dialPhoneNumber(phone))) return;

  let returnedAt = dialledAt;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') returnedAt = Date.now();
  });
  const isConfirmed = await requestConfirmation({
    title: 'Log this call?',
    message: `Keep a note of your call to ${name}. The client and the time are filled in.`,
    confirmLabel: 'Log call',
    cancelLabel: 'Not now',
  });
  subscription.remove();
  if (!isConfirmed) return;

  const durationMin = estimateCallMinutes(returnedAt - dialledAt);
  router.push({
    pathname: '/call-logs/new',
    params: { clientId: id, at: new Date(dialledAt).toISOString(), durationMin },
  });
}
