import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { Schemas } from '@/lib/api/types';
import { uploadMedia } from '@/lib/api/uploads';
import { createDraftEditor } from '@/lib/callouts/drafts';
import { PhotoImporter } from '@/lib/callouts/photo-importer';
import { CalloutQueue, type UploadProgress } from '@/lib/callouts/queue';
import { CalloutRepository, INITIAL_REPOSITORY_STATE, type RepositoryState } from '@/lib/callouts/repository';
import { createEmitter } from '@/lib/emitter';
import { getAppServices } from '@/services/app-services';
import { getPendingPhotos, resizePhoto } from '@/services/photos';
import { api } from './api';
import { sessionEnds } from './session-store';

interface CalloutState extends RepositoryState {
  progress: UploadProgress | null;
}

/** The unsent callouts of the signed-in employee. */
export const useCalloutStore = create<CalloutState>(() => ({ ...INITIAL_REPOSITORY_STATE, progress: null }));

export const calloutSyncs = createEmitter<Schemas['Callout']>();

let currentOutbox: ReturnType<typeof createOutbox> | null = null;

sessionEnds.subscribe(() => {
  currentOutbox?.queue.stop();
  currentOutbox = null;
  useCalloutStore.setState(useCalloutStore.getInitialState());
});

/** The draft editor, photo importer and queue of the current session. */
export function getCalloutOutbox(authorId: string) {
  currentOutbox ??= createOutbox(authorId);
  return currentOutbox;
}

function createOutbox(authorId: string) {
  const files = getAppServices().fileStorage;
  const getNow = () => new Date().toISOString();
  // A write that finishes after sign-out must not show this author's callouts to the next employee.
  const publishState = (changes: Partial<CalloutState>): void => {
    if (currentOutbox?.queue === queue) useCalloutStore.setState(changes);
  };

  const repository = new CalloutRepository({ authorId, storage: AsyncStorage, files, onChange: publishState });
  const queue = new CalloutQueue({
    repository,
    files,
    getNow,
    transport: {
      uploadPhoto: (upload) => uploadMedia(api, files, upload),
      createCallout: (body) => api.post('/callouts', { body }),
      updateCallout: (id, body) => api.patch('/callouts/{id}', { path: { id }, body }),
    },
    onProgress: (progress) => publishState({ progress }),
    onSynced: calloutSyncs.emit,
  });
  const drafts = createDraftEditor({ repository, files, getNow });
  const photoImporter = new PhotoImporter({
    repository,
    files,
    drafts,
    resizePhoto,
    getPendingPhotos,
    createId: randomUUID,
  });
  return { queue, drafts, photoImporter };
}
