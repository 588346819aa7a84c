import type { RequestContext } from '../../context.ts';
import { formatInstant } from '../../time/format.ts';
import { sendNotifications } from '../notifications/send.ts';
import { isJobActive } from './actions.ts';
import type { Job } from './schemas.ts';

export function notifyCrew(context: RequestContext, job: Job, title: string, employeeIds = job.assigneeIds) {
  return sendNotifications(context, {
    employeeIds,
    category: 'schedule',
    title,
    body: `${job.title}, ${formatInstant(job.start, context.timeZone)}, ${job.address}`,
    target: `/jobs/${job.id}`,
  });
}

/** Sends each employee who is affected by an edit one notification. */
export async function notifyOfChanges(context: RequestContext, previousJob: Job, job: Job): Promise<void> {
  if (!isJobActive(job)) return;
  const addedIds = job.assigneeIds.filter((id) => !previousJob.assigneeIds.includes(id));
  const removedIds = previousJob.assigneeIds.filter((id) => !job.assigneeIds.includes(id));
  const keptIds = job.assigneeIds.filter((id) => previousJob.assigneeIds.includes(id));

  await notifyCrew(context, job, 'New job', addedIds);
  await notifyCrew(context, previousJob, 'You are no longer on this job', removedIds);
  if (job.start !== previousJob.start) await notifyCrew(context, job, 'Job moved', keptIds);
  else if (job.end !== previousJob.end) await notifyCrew(context, job, 'Job ends at a new time', keptIds);
  else if (job.address !== previousJob.address) await notifyCrew(context, job, 'Job address changed', keptIds);
}
