import { api } from '@/stores/api';
import { useActionMutation } from '../api/use-action-mutation';
import { storeJob } from '../jobs/use-job-actions';

export type RoofState = 'open' | 'covered';

const SUCCESS_MESSAGES: Record<RoofState, string> = {
  open: 'Roof marked as open',
  covered: 'Roof marked as covered',
};

export function useMarkRoof(jobId: string) {
  const { run, isPending, variables } = useActionMutation({
    resource: 'jobs',
    mutationFn: (state: RoofState) =>
      storeJob(api.post(state === 'open' ? '/jobs/{id}/open-roof' : '/jobs/{id}/cover-roof', { path: { id: jobId } })),
    successMessage: (_job, state) => SUCCESS_MESSAGES[state],
  });
  return { markRoof: run, pendingState: isPending ? variables : undefined };
}
