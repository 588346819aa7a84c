import { useEffect, useState } from 'react';
import { countPhotos, type LocalCallout, type LocalPhoto } from '@/lib/callouts/local-callout';
import { formatCount } from '@/lib/text';
import { getAppServices } from '@/services/app-services';
import { getCalloutOutbox, useCalloutStore } from '@/stores/callout-store';
import { requestConfirmation } from '@/stores/feedback-store';
import { useAccount } from '../auth/use-account';
import { useIsOnline } from '../use-is-online';

export function useCalloutOutbox() {
  const authorId = useAccount().profile.id;
  const [outbox] = useState(() => getCalloutOutbox(authorId));
  return outbox;
}

/** Drafts, pending and failed callouts, newest first. */
export function useUnsentCallouts(): LocalCallout[] {
  const callouts = useCalloutStore((state) => state.callouts);
  return [...callouts].sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

export function useUnsentCallout(id: string): LocalCallout | undefined {
  return useCalloutStore((state) => state.callouts.find((callout) => callout.id === id));
}

export function useUnsentCalloutCount(): number {
  return useCalloutStore((state) => state.callouts.length + state.unreadableCount);
}

export function useUnreadableCalloutCount(): number {
  return useCalloutStore((state) => state.unreadableCount);
}

export function useAreUnsentCalloutsLoaded(): boolean {
  return useCalloutStore((state) => state.isLoaded);
}

/** True while the callout's latest state could not be written to the phone's storage. */
export function useIsCalloutUnsaved(id: string): boolean {
  return useCalloutStore((state) => state.unsavedIds.includes(id));
}

/** The upload progress of each photo from 0 to 1, while the callout is being sent. */
export function useUploadProgress({ id, photos }: LocalCallout) {
  const progress = useCalloutStore((state) => (state.progress?.calloutId === id ? state.progress : null));
  const isOnline = useIsOnline();
  // An attempt without signal is not shown until it has sent something.
  if (!progress || (!isOnline && progress.fraction === 0)) return null;
  const getFraction = (photo: LocalPhoto) => {
    if (photo.isUploaded) return 1;
    return photo.id === progress.photoId ? progress.fraction : 0;
  };
  return {
    label: `Sending photo ${photos.findIndex((photo) => photo.id === progress.photoId) + 1} of ${photos.length}`,
    fraction: photos.reduce((sum, photo) => sum + getFraction(photo), 0) / photos.length,
    fractionById: Object.fromEntries(photos.map((photo) => [photo.id, getFraction(photo)])),
  };
}

/** Adds `localUri` to each photo once it is resolved. A photo whose file is missing gets none. */
export function usePhotosWithUris(photos: LocalPhoto[]) {
  const [urisByFileName, setUrisByFileName] = useState<Record<string, string | undefined>>({});
  const unresolvedName = photos.find(({ fileName }) => !(fileName in urisByFileName))?.fileName;
  useEffect(() => {
    if (unresolvedName === undefined) return;
    void getAppServices()
      .fileStorage.getUri(unresolvedName)
      .catch(() => undefined)
      .then((uri) => setUrisByFileName((uris) => ({ ...uris, [unresolvedName]: uri })));
  }, [unresolvedName]);
  return photos.map((photo) => ({ ...photo, localUri: urisByFileName[photo.fileName] }));
}

/** Returns a function that asks before discarding, and resolves to whether the callout was discarded. */
export function useDiscardCallout(): (callout: LocalCallout) => Promise<boolean> {
  const { drafts } = useCalloutOutbox();
  return async (callout) => {
    const photoCount = countPhotos(callout);
    const subject = photoCount > 0 ? `It and its ${formatCount(photoCount, 'photo')}` : 'It';
    const isConfirmed = await requestConfirmation({
      title: 'Discard this callout?',
      message: `${subject} will be deleted from this phone without being sent.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) void drafts.discardCallout(callout.id);
    return isConfirmed;
  };
}
