import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.ts';
import { setAttachments } from '../../src/modules/media/attachments.ts';
import { getStorageKey } from '../../src/modules/media/storage.ts';
import { deleteUnattachedUploadsTask } from '../../src/tasks/delete-unattached-uploads.ts';
import { createEmployee } from '../factories/employees.ts';
import { createImage, uploadPhoto } from '../factories/media.ts';
import { listRows, requestAs, runEnqueuedTasks, setNow, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const AFTER_RETENTION = '2027-06-09T08:00:00.001Z';

async function runCleanupAt(instant) {
  setNow(instant);
  await deleteUnattachedUploadsTask.run(testServer.context, {});
  await runEnqueuedTasks();
}

function postCallout(author, photoId) {
  return requestAs(author)
    .post('/callouts')
    .send({ clientName: 'Paul', address: 'Lyon', photoIds: [photoId] });
}

describe('deleteUnattachedUploadsTask', () => {
  it.each([
    ['2027-06-09T08:00:00.000Z', 1],
    [AFTER_RETENTION, 0],
  ])('at %s leaves %i rows of an upload from 2 June 08:00', async (instant, expectedCount) => {
    await uploadPhoto(await createEmployee());
    await runCleanupAt(instant);
    expect(await listRows('media')).toHaveLength(expectedCount);
  });

  it.each(['original', 'thumbnail'])('deletes the %s file', async (size) => {
    await uploadPhoto(await createEmployee());
    const [{ storageId }] = await listRows('media');
    await runCleanupAt(AFTER_RETENTION);
    expect(await testServer.context.fileStorage.exists(getStorageKey(storageId, size))).toBe(false);
  });

  it('keeps an attached photo', async () => {
    const author = await createEmployee();
    const photo = await uploadPhoto(author);
    await postCallout(author, photo.id);
    await runCleanupAt(AFTER_RETENTION);
    expect((await requestAs(author).get(photo.url)).status).toBe(200);
  });

  it('keeps an upload whose attach has not committed yet', async () => {
    const actor = await createEmployee();
    const photo = await uploadPhoto(actor);
    await runInTransaction({ ...testServer.context, actor }, async (context) => {
      await setAttachments(context, {
        ownerType: 'callout',
        ownerId: randomUUID(),
        mediaIds: [photo.id],
        fieldName: 'photoIds',
      });
      await runCleanupAt(AFTER_RETENTION);
    });
    expect((await requestAs(actor).get(photo.url)).status).toBe(200);
  });

  it('keeps the row when the deletion of its files cannot be enqueued', async () => {
    await uploadPhoto(await createEmployee());
    vi.spyOn(testServer.context.taskQueue, 'enqueue').mockRejectedValue(new Error('Queue is down'));
    await expect(runCleanupAt(AFTER_RETENTION)).rejects.toThrow('Queue is down');
    expect(await listRows('media')).toHaveLength(1);
  });

  it('makes a later callout fail with upload_missing', async () => {
    const author = await createEmployee();
    const photo = await uploadPhoto(author);
    await runCleanupAt(AFTER_RETENTION);
    expect(await postCallout(author, photo.id)).toMatchObject({ status: 422, body: { code: 'upload_missing' } });
  });

  it('lets the phone upload the same id again before the old files are deleted', async () => {
    const author = await createEmployee();
    const photo = await uploadPhoto(author);
    setNow(AFTER_RETENTION);
    await deleteUnattachedUploadsTask.run(testServer.context, {});
    await requestAs(author)
      .post('/media')
      .field('id', photo.id)
      .attach('file', await createImage().toBuffer(), 'a.jpg');
    await runEnqueuedTasks();
    expect((await requestAs(author).get(photo.url)).status).toBe(200);
  });
});
