import { router } from 'expo-router';
import { useEffect } from 'react';
import { getPendingPhotos, resizePhoto } from '@/services/photos';
import { calloutSyncs } from '@/stores/callout-store';
import { showSnackbar } from '@/stores/feedback-store';
import { useOnResume } from '../use-on-resume';
import { cacheSyncedCallout } from './use-callouts';
import { useCalloutOutbox } from './use-unsent-callouts';

const RUN_INTERVAL_MS = 30_000;

/** Runs the queue at start, on foreground and reconnect, and on a timer because the reported network state can be wrong. */
export function useCalloutQueueRunner(): void {
  const { queue } = useCalloutOutbox();
  useOnResume(() => void queue.run());

  useEffect(() => {
    const unsubscribe = calloutSyncs.subscribe((callout) => {
      cacheSyncedCallout(callout);
      showSnackbar('Callout sent');
    });
    const timer = setInterval(() => void queue.run(), RUN_INTERVAL_MS);
    void queue.run();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [queue]);
}

/** Reopens the form with the photo that the camera returned after Android killed the app. */
export function usePickerRecovery(): void {
  const { drafts } = useCalloutOutbox();
  useEffect(() => {
    drafts.recoverPickerResult(resizePendingPhotos).then(
      (id) => id && router.push(`/callouts/${id}/edit`),
      () => showSnackbar('The last photo could not be added to your draft. Take it again.', 'danger'),
    );
  }, [drafts]);
}

async function resizePendingPhotos(): Promise<string[]> {
  const resizedUris = [];
  for (const uri of await getPendingPhotos()) resizedUris.push((await resizePhoto(uri)).uri);
  return resizedUris;
}
