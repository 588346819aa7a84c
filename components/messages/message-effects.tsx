import { useMessageSync } from '@/hooks/messages/use-message-sync';

export function MessageEffects() {
  useMessageSync();
  return null;
}
