import { useCalloutQueueRunner, usePhotoRecovery } from '@/hooks/callouts/use-callout-queue-runner';

export function CalloutEffects() {
  useCalloutQueueRunner();
  usePhotoRecovery();
  return null;
}
