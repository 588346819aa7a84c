import type { FileStorage } from '../storage/types';
import type { DraftEditor } from './drafts';
import { getPhotoDirectory, isEditable, type LocalCallout } from './local-callout';
import type { CalloutRepository } from './repository';

interface RecoveryOptions {
  repository: CalloutRepository;
  files: FileStorage;
  drafts: DraftEditor;
  /** The picker's result, if Android killed the app while the picker was open. */
  getPendingPhotos(): Promise<string[]>;
  resizePhoto(uri: string): Promise<{ uri: string }>;
}

interface RecoveryResult {
  /** A callout that gained photos. */
  calloutId: string | null;
  /** Picked photos whose original is gone or unreadable. */
  lostCount: number;
}

/** Adds to each editable callout the photos that an earlier process took but did not finish storing. */
export async function recoverPhotos(options: RecoveryOptions): Promise<RecoveryResult> {
  const { repository, drafts } = options;
  await repository.loadCallouts();

  const result: RecoveryResult = { calloutId: null, lostCount: 0 };
  for (const { id, isPickerOpen, photos } of repository.listCallouts().filter(isEditable)) {
    if (isPickerOpen) await addPickedPhotos(options, id);
    await addUnlistedFiles(options, id);

    const callout = repository.findCallout(id);
    if (callout && callout.photos.length > photos.length) result.calloutId = id;
    result.lostCount += callout?.pickedPhotos.length ?? 0;
    if (isPickerOpen) await drafts.closePicker(id);
  }
  return result;
}

async function addPickedPhotos(
  { repository, drafts, getPendingPhotos, resizePhoto }: RecoveryOptions,
  id: string,
): Promise<void> {
  await drafts.recordPickedPhotos(id, await getPendingPhotos().catch(() => []));
  for (const { uri } of repository.findCallout(id)?.pickedPhotos ?? []) {
    // A photo that fails stays in `pickedPhotos`, and does not stop the others.
    await resizePhoto(uri)
      .then((resizedPhoto) => drafts.addPhoto(id, resizedPhoto.uri, uri))
      .catch(() => undefined);
  }
}

/** A file is unlisted when the process ended, or the write of the record failed, after the file was copied. */
async function addUnlistedFiles({ repository, files, drafts }: RecoveryOptions, id: string): Promise<void> {
  const directory = getPhotoDirectory(id);
  for (const fileName of await files.listFiles(directory).catch(() => [])) {
    if (isListed(repository.findCallout(id), fileName)) continue;
    await drafts.appendPhoto(id, fileName.slice(`${directory}/`.length, -'.jpg'.length)).catch(() => undefined);
  }
}

function isListed(callout: LocalCallout | undefined, fileName: string): boolean {
  return callout?.photos.some((photo) => photo.fileName === fileName) ?? false;
}
