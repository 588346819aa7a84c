import { describe, expect, it, jest } from '@jest/globals';
import * as fc from 'fast-check';
import { FAULTS, SimulatedPhone } from '../support/callout-simulation';

/** Storing the URIs is 1 operation, and each photo takes 7. Each operation can be interrupted before and after. */
const INTERRUPTION_INDEXES = Array.from({ length: 29 }, (_, index) => index + 2);

async function openPicker() {
  const phone = new SimulatedPhone();
  await phone.createDraft();
  const id = await phone.createDraft();
  await phone.drafts.openPicker(id);
  return { phone, id };
}

/** A draft with the photo `valley`, and with `ridge` whose resize failed. The next resize succeeds. */
async function createDraftWithFailedPhoto() {
  const { phone, id } = await openPicker();
  phone.unresizableContents = ['ridge'];
  await phone.addPhotos(id, ['ridge', 'valley']);
  await phone.drafts.closePicker(id);
  phone.unresizableContents = [];
  return { phone, id };
}

function restartAtOperation(phone, interruptionIndex) {
  let operationCount = 0;
  return new Promise((resolve) => {
    phone.beforeOperation = async () => {
      if (++operationCount === interruptionIndex) resolve(phone.restartApp());
    };
  });
}

describe('a photo that cannot be resized', () => {
  it('does not stop the others', async () => {
    const { phone, id } = await createDraftWithFailedPhoto();
    expect(phone.listPhotoContents(id)).toEqual(['valley']);
  });

  it('is added by a retry after the cache directory was purged', async () => {
    const { phone, id } = await createDraftWithFailedPhoto();
    phone.purgeCacheDirectory();
    await phone.photoImporter.retryPickedPhotos(id);
    expect(phone.listPhotoContents(id)).toEqual(['valley', 'ridge']);
  });

  it('is added at the next start', async () => {
    const { phone, id } = await createDraftWithFailedPhoto();
    phone.restartApp();
    await phone.photoImporter.recoverPhotos();
    expect(phone.listPhotoContents(id)).toEqual(['valley', 'ridge']);
  });

  it('is kept when it fails again at the next start', async () => {
    const { phone, id } = await createDraftWithFailedPhoto();
    phone.unresizableContents = ['ridge'];
    phone.restartApp();
    const { lostCount } = await phone.photoImporter.recoverPhotos();
    expect([lostCount, phone.repository.findCallout(id).pickedPhotos.length]).toEqual([0, 1]);
  });

  it('keeps an otherwise empty draft when the picker closes', async () => {
    const { phone, id } = await openPicker();
    phone.unresizableContents = ['ridge'];
    await phone.addPhotos(id, ['ridge']);
    await phone.drafts.closePicker(id, { discardsIfEmpty: true });
    expect(phone.repository.findCallout(id).pickedPhotos).toHaveLength(1);
  });

  it('stops the queue from sending a rejected callout without it', async () => {
    const phone = new SimulatedPhone();
    phone.selectFault = () => FAULTS.rejection;
    const id = await phone.submitCallout();
    phone.selectFault = () => FAULTS.none;
    phone.unresizableContents = ['ridge'];
    await phone.addPhotos(id, ['ridge']);
    await phone.retryCallout(id);
    expect([phone.server.callouts.size, phone.repository.findCallout(id).failure.isRejected]).toEqual([0, true]);
  });

  it('leaves no file once it is removed', async () => {
    const { phone, id } = await createDraftWithFailedPhoto();
    await phone.drafts.removePickedPhotos(id, [phone.repository.findCallout(id).pickedPhotos[0].id]);
    expect(phone.listStoredPhotoUris().map((uri) => phone.files.files.get(uri))).toEqual(['valley']);
  });
});

describe('a rejected callout that is retried during an import', () => {
  it('gains the photos and can be submitted', async () => {
    const phone = new SimulatedPhone();
    phone.selectFault = () => FAULTS.rejection;
    const id = await phone.submitCallout();
    // The queue is busy with another callout, so it cannot reject this one at once.
    phone.selectFault = () => () => new Promise(() => {});
    await phone.queue.submitCallout(await phone.createDraft());
    await phone.drafts.openPicker(id);
    await Promise.all([phone.addPhotos(id, ['ridge']), phone.queue.submitCallout(id)]);
    await phone.drafts.closePicker(id);
    expect([phone.listPhotoContents(id), phone.repository.findCallout(id).isPickerOpen]).toEqual([['ridge'], false]);
  });
});

describe('a photo that cannot be moved', () => {
  it('is added from the cache directory by a retry', async () => {
    const { phone, id } = await openPicker();
    const moveFile = jest.spyOn(phone.files, 'moveFile').mockRejectedValue(new Error('No space left on device'));
    await phone.addPhotos(id, ['ridge']);
    moveFile.mockRestore();
    await phone.photoImporter.retryPickedPhotos(id);
    expect(phone.listPhotoContents(id)).toEqual(['ridge']);
  });
});

describe('recoverPhotos', () => {
  it('adds the pending result to the draft that opened the camera', async () => {
    const { phone, id } = await openPicker();
    phone.restartApp();
    phone.getPendingPhotos = async () => [phone.takePhoto('ridge')];
    const { calloutId } = await phone.photoImporter.recoverPhotos();
    expect([calloutId, phone.listPhotoContents(id)]).toEqual([id, ['ridge']]);
  });

  it.each(INTERRUPTION_INDEXES)('keeps each photo once after a restart at operation %i', async (interruptionIndex) => {
    const { phone, id } = await openPicker();
    const hasRestarted = restartAtOperation(phone, interruptionIndex);
    void phone.addPhotos(id, ['ridge', 'valley']);
    await hasRestarted;
    await phone.photoImporter.recoverPhotos();
    expect([phone.listPhotoContents(id), phone.listStoredPhotoUris().length]).toEqual([['ridge', 'valley'], 2]);
  });

  // Android can recreate the activity behind the camera while the process, and its import, go on.
  it('keeps each photo once when it overlaps an import, in any order of operations', async () => {
    const property = fc.asyncProperty(fc.scheduler(), async (scheduler) => {
      const { phone, id } = await openPicker();
      phone.beforeOperation = () => scheduler.schedule(Promise.resolve());
      await scheduler.waitFor(
        Promise.all([phone.addPhotos(id, ['ridge', 'valley']), phone.photoImporter.recoverPhotos()]),
      );
      expect([phone.listPhotoContents(id), phone.listStoredPhotoUris().length]).toEqual([['ridge', 'valley'], 2]);
    });
    await fc.assert(property, { numRuns: 200, seed: 1 });
  });

  it.each([
    ['a resized photo', []],
    ['an original', ['valley']],
  ])('adds %s that a full storage left out of the record', async (_description, unresizableContents) => {
    const phone = new SimulatedPhone();
    const id = await phone.createDraft({ photoContents: ['ridge'] });
    Object.assign(phone, { isStorageFull: true, unresizableContents });
    await phone.addPhotos(id, ['valley']);
    phone.unresizableContents = [];
    phone.purgeCacheDirectory();
    phone.restartApp();
    await phone.photoImporter.recoverPhotos();
    expect(phone.listPhotoContents(id)).toEqual(['ridge', 'valley']);
  });

  it('counts an original that is gone, and adds the others', async () => {
    const { phone, id } = await openPicker();
    await phone.drafts.appendPickedPhotos(id, [
      { id: 'purged', uri: 'file:///cache/purged.jpg' },
      { id: 'valley', uri: phone.takePhoto('valley') },
    ]);
    phone.restartApp();
    const { lostCount } = await phone.photoImporter.recoverPhotos();
    expect([lostCount, phone.listPhotoContents(id)]).toEqual([1, ['valley']]);
  });

  it('clears isPickerOpen when there is no pending result', async () => {
    const { phone, id } = await openPicker();
    phone.restartApp();
    await phone.photoImporter.recoverPhotos();
    expect(phone.repository.findCallout(id).isPickerOpen).toBe(false);
  });

  it('leaves the result of a picker that no callout opened', async () => {
    const { phone } = await createDraftWithFailedPhoto();
    phone.getPendingPhotos = jest.fn();
    await phone.photoImporter.recoverPhotos();
    expect(phone.getPendingPhotos).not.toHaveBeenCalled();
  });
});
