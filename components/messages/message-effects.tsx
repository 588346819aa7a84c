import { useOutboxRestore } from '@/hooks/messages/use-composer';
import { useMessageSync } from '@/hooks/messages/use-message-sync';

export function MessageEffects() {
  useOutboxRestore();
  useMessageSync();
  return null;
}
