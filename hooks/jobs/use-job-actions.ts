import type { Schemas } from '@/lib/api/types';
import { api } from '@/stores/api';
import { requestConfirmation, type Confirmation } from '@/stores/feedback-store';
import { useActionMutation } from '../api/use-action-mutation';
import { primeJobs } from './use-jobs';

type Job = Schemas['Job'];

const SUCCESS_MESSAGES = {
  start: 'Job started',
  complete: 'Job done',
  cancel: 'Job cancelled',
  reopen: 'Job reopened',
};

type StatusAction = keyof typeof SUCCESS_MESSAGES;

/** Stores the job that a write returned, so that the screen does not wait for a refetch. */
export async function storeJob(request: Promise<Job>): Promise<Job> {
  const job = await request;
  void primeJobs([job]);
  return job;
}

export function useJobStatusChange(job: Job) {
  const { run, isPending } = useActionMutation({
    resource: 'jobs',
    mutationFn: (action: StatusAction) => storeJob(api.post(`/jobs/{id}/${action}`, { path: { id: job.id } })),
    successMessage: (_job, action) => SUCCESS_MESSAGES[action],
  });

  async function changeStatus(action: StatusAction): Promise<void> {
    const confirmation = getConfirmation(job, action);
    if (!confirmation || (await requestConfirmation(confirmation))) run(action);
  }

  return { changeStatus, isPending };
}

function getConfirmation(job: Job, action: StatusAction): Confirmation | null {
  if (action === 'cancel') {
    return {
      title: 'Cancel this job?',
      message: 'The crew is told, and equipment reserved for later days is released.',
      confirmLabel: 'Cancel job',
      cancelLabel: 'Keep job',
      isDestructive: true,
    };
  }
  if (action === 'complete' && job.roofOpenedAt !== null) {
    return {
      title: 'The roof is still marked open',
      message: 'Mark it as covered first, unless it really stays open.',
      confirmLabel: 'Mark as done anyway',
      cancelLabel: 'Not yet',
    };
  }
  return null;
}

export function useCrewChange(jobId: string) {
  return useActionMutation({
    resource: 'jobs',
    mutationFn: (assigneeIds: string[]) =>
      storeJob(api.patch('/jobs/{id}', { path: { id: jobId }, body: { assigneeIds } })),
    successMessage: 'Crew updated',
  });
}

/** Loads a job from the server, for an edit that must not start from a cached crew. */
export function useJobLoader(onLoad: (job: Job) => void) {
  return useActionMutation({
    mutationFn: async (id: string) => onLoad(await storeJob(api.get('/jobs/{id}', { path: { id } }))),
  });
}
