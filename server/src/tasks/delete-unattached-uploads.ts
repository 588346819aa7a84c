import { subDays } from 'date-fns';
import type { Context } from '../context.ts';
import { runInTransaction } from '../db/transaction.ts';
import { deleteStoredFiles } from '../modules/media/upload.ts';
import type { Task } from './task.ts';

const RETENTION_DAYS = 7;
const BATCH_SIZE = 500;

export const deleteStoredFilesTask: Task<{ storageIds: string[] }> = {
  name: 'delete-stored-files',
  async run(context, { storageIds }) {
    for (const storageId of storageIds) await deleteStoredFiles(context, storageId);
  },
};

export const deleteUnattachedUploadsTask: Task = {
  name: 'delete-unattached-uploads',
  schedule: '45 3 * * *',
  async run(context) {
    let deletedCount: number;
    do deletedCount = await runInTransaction(context, deleteBatch);
    while (deletedCount === BATCH_SIZE);
  },
};

/** Files are deleted by a task that commits with the rows, so a row never outlives its files and no file is orphaned. */
async function deleteBatch(context: Context): Promise<number> {
  const { database, clock, taskQueue } = context;
  // A concurrent attach either holds the row lock, and the row is skipped, or waits and fails with `upload_missing`.
  const expiredRows = await database
    .selectFrom('media')
    .select(['id', 'storageId'])
    .where('ownerId', 'is', null)
    .where('createdAt', '<', subDays(clock.now(), RETENTION_DAYS).toISOString())
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  if (expiredRows.length === 0) return 0;

  const mediaIds = expiredRows.map(({ id }) => id);
  await database.deleteFrom('media').where('id', 'in', mediaIds).execute();
  await taskQueue.enqueue(context, deleteStoredFilesTask, {
    storageIds: expiredRows.map(({ storageId }) => storageId),
  });
  return expiredRows.length;
}
