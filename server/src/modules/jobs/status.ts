import type { RequestContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { cancelJobReservations } from '../reservations/job-reservations.ts';
import { assertActionAllowed } from './actions.ts';
import { notifyCrew } from './notifications.ts';
import { getJob, getJobForUpdate } from './queries.ts';
import type { Job } from './schemas.ts';

type StatusAction = 'start' | 'complete' | 'cancel' | 'reopen';

export function changeJobStatus(outerContext: RequestContext, id: string, action: StatusAction): Promise<Job> {
  return runInTransaction(outerContext, async (context) => {
    const job = await getJobForUpdate(context, id);
    assertActionAllowed(context.actor, job, action);
    await context.database
      .updateTable('jobs')
      .set({ status: getNextStatus(job.status, action) })
      .where('id', '=', id)
      .execute();

    if (action === 'cancel') {
      await cancelJobReservations(context, id);
      await notifyCrew(context, job, 'Job cancelled');
    }
    if (action === 'reopen') await notifyCrew(context, job, 'Job reopened');
    return getJob(context, id);
  });
}

function getNextStatus(status: Job['status'], action: StatusAction): Job['status'] {
  if (action === 'reopen') return status === 'done' ? 'in_progress' : 'planned';
  return ({ start: 'in_progress', complete: 'done', cancel: 'cancelled' } as const)[action];
}
