import { useIsCalloutUnsaved } from '@/hooks/callouts/use-unsent-callouts';
import { Notice } from '../ui/notice';

export function StorageFullNotice({ calloutId }: { calloutId: string }) {
  if (!useIsCalloutUnsaved(calloutId)) return null;
  return (
    <Notice tone="danger" icon="sd-card-alert">
      This phone could not save the callout. Free some storage, and keep the app open until it is sent.
    </Notice>
  );
}
