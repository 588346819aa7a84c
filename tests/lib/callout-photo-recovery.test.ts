import { describe, expect, it, jest } from '@jest/globals';
import { SimulatedPhone } from '../support/callout-simulation';

/** Storing the URIs is 1 operation, and each photo takes 2. Each operation can be interrupted before and after. */
const INTERRUPTION_INDEXES = [2, 3, 4, 5, 6, 7, 8, 9, 10];

async function openPicker() {
  const phone = new SimulatedPhone();
  await phone.createDraft();
  const id = await phone.createDraft();
  await phone.drafts.openPicker(id);
  return { phone, id };
}

async function addPhotos(drafts, id, uris) {
  await drafts.recordPickedPhotos(id, uris);
  for (const uri of uris) await drafts.addPhoto(id, uri, uri);
}

function restartAtOperation(phone, interruptionIndex) {
  let operationCount = 0;
  return new Promise((resolve) => {
    phone.beforeOperation = async () => {
      if (++operationCount === interruptionIndex) resolve(phone.restartApp());
    };
  });
}

describe('recoverPhotos', () => {
  it('adds the pending result to the draft that opened the camera', async () => {
    const { phone, id } = await openPicker();
    phone.restartApp();
    const { calloutId } = await phone.recoverPhotos(async () => [phone.takePhoto('ridge')]);
    expect([calloutId, phone.listPhotoContents(id)]).toEqual([id, ['ridge']]);
  });

  it.each(INTERRUPTION_INDEXES)('keeps each photo once after a restart at operation %i', async (interruptionIndex) => {
    const { phone, id } = await openPicker();
    const hasRestarted = restartAtOperation(phone, interruptionIndex);
    void addPhotos(phone.drafts, id, [phone.takePhoto('ridge'), phone.takePhoto('valley')]);
    await hasRestarted;
    await phone.recoverPhotos();
    expect(phone.listPhotoContents(id)).toEqual(['ridge', 'valley']);
  });

  it('adds a copied photo that a full storage left out of the record', async () => {
    const phone = new SimulatedPhone();
    const id = await phone.createDraft({ photoContents: ['ridge'] });
    phone.isStorageFull = true;
    await addPhotos(phone.drafts, id, [phone.takePhoto('valley')]);
    phone.purgeCacheDirectory();
    phone.restartApp();
    await phone.recoverPhotos();
    expect(phone.listPhotoContents(id)).toEqual(['ridge', 'valley']);
  });

  it('counts an original that is gone, and adds the others', async () => {
    const { phone, id } = await openPicker();
    await phone.drafts.recordPickedPhotos(id, ['file:///cache/purged.jpg', phone.takePhoto('valley')]);
    phone.restartApp();
    const { lostCount } = await phone.recoverPhotos();
    expect([lostCount, phone.listPhotoContents(id)]).toEqual([1, ['valley']]);
  });

  it('clears isPickerOpen when there is no pending result', async () => {
    const { phone, id } = await openPicker();
    phone.restartApp();
    await phone.recoverPhotos();
    expect(phone.repository.findCallout(id).isPickerOpen).toBe(false);
  });

  it('leaves the result of a picker that no callout opened', async () => {
    const phone = new SimulatedPhone();
    await phone.createDraft();
    const getPendingPhotos = jest.fn();
    await phone.recoverPhotos(getPendingPhotos);
    expect(getPendingPhotos).not.toHaveBeenCalled();
  });
});
