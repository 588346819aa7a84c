import { useMutation } from '@tanstack/react-query';
import { getErrorMessage, hasErrorStatus } from '@/lib/api/errors';
import type { Resource } from '@/lib/api/resources';
import { showSnackbar } from '@/stores/feedback-store';
import { invalidateResources } from '@/stores/query-client';

interface ActionMutationOptions<Variables, Result> {
  mutationFn(variables: Variables): Promise<Result>;
  /** The resource that the action writes. It and its dependents are refetched. */
  resource?: Resource;
  successMessage?: string | ((result: Result, variables: Variables) => string);
}

/** A write or other slow action. A button calls `run`, which reports a failure in the snackbar; a form awaits `mutateAsync`. */
export function useActionMutation<Variables = void, Result = unknown>({
  mutationFn,
  resource,
  successMessage,
}: ActionMutationOptions<Variables, Result>) {
  const mutation = useMutation({
    mutationFn: (variables: Variables) => mutationFn(variables),
    onSuccess(result, variables) {
      if (resource) void invalidateResources(resource);
      if (successMessage)
        showSnackbar(typeof successMessage === 'string' ? successMessage : successMessage(result, variables));
    },
    onError(error) {
      // The screen showed a state that the server no longer has.
      if (resource && hasErrorStatus(error, 404, 409)) void invalidateResources(resource);
    },
  });

  return {
    isPending: mutation.isPending,
    variables: mutation.variables,
    mutateAsync: mutation.mutateAsync,
    run: (variables: Variables) =>
      void mutation.mutateAsync(variables).catch((error) => showSnackbar(getErrorMessage(error), 'danger')),
  };
}
