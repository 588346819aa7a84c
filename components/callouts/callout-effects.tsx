import { useCalloutQueueRunner, usePickerRecovery } from '@/hooks/callouts/use-callout-queue-runner';

export function CalloutEffects() {
  useCalloutQueueRunner();
  usePickerRecovery();
  return null;
}
