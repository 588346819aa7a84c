import { router } from 'expo-router';
import { useEffect } from 'react';
import { formatCount } from '@/lib/text';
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

/** Reopens the form with the photos that were being added when the app last ended. */
export function usePhotoRecovery(): void {
  const { photoImporter } = useCalloutOutbox();
  useEffect(() => {
    let isMounted = true;
    void photoImporter.recoverPhotos().then(({ calloutId, lostCount }) => {
      if (!isMounted) return;
      if (calloutId) router.navigate(`/callouts/${calloutId}/edit`);
      if (lostCount > 0) showSnackbar(`${formatCount(lostCount, 'photo')} could not be added to your draft.`, 'danger');
    });
    return () => {
      isMounted = false;
    };
  }, [photoImporter]);
}
