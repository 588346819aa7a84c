import { useQuery, type InfiniteData } from '@tanstack/react-query';
import type { Page, RequestQuery, Schemas } from '@/lib/api/types';
import type { PhotoLabel } from '@/lib/callouts/local-callout';
import { api } from '@/stores/api';
import { invalidateResources, persistQuery, primePersistedQuery, queryClient } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';
import { usePagedQuery } from '../api/use-paged-query';

type Callout = Schemas['Callout'];

export type CalloutFilter = Omit<RequestQuery<'listCallouts'>, 'cursor' | 'limit'>;

const getListKey = (filter: CalloutFilter) => ['callouts', 'list', filter] as const;
const getDetailKey = (id: string) => ['callouts', 'detail', id] as const;

export function useCallouts(filter: CalloutFilter) {
  return usePagedQuery({
    queryKey: getListKey(filter),
    fetchPage: (cursor) => api.get('/callouts', { query: { ...filter, cursor } }),
    isPersisted: !filter.q,
    keepsPreviousData: Boolean(filter.q),
  });
}

export function useCallout(id: string) {
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: () => api.get('/callouts/{id}', { path: { id } }),
    persister: persistQuery,
  });
}

/** Lets the detail of a callout from another response open at once, and offline. */
export function primeCallout(callout: Callout, updatedAt?: number): void {
  const cachedAt = queryClient.getQueryState(getDetailKey(callout.id))?.dataUpdatedAt ?? 0;
  if (updatedAt !== undefined && updatedAt <= cachedAt) return;
  primePersistedQuery(getDetailKey(callout.id), callout, updatedAt).catch(() => undefined);
}

/** Shows a callout that has just been sent in the cached lists, since the refetch may fail on the same weak signal. */
export function cacheSyncedCallout(callout: Callout): void {
  primeCallout(callout);
  for (const filter of callout.jobId ? [{}, { jobId: callout.jobId }] : [{}]) {
    queryClient.setQueryData<InfiniteData<Page<Callout>>>(getListKey(filter), (list) => {
      if (!list || list.pages.some(({ items }) => items.some(({ id }) => id === callout.id))) return undefined;
      const pages = list.pages.map((page, index) =>
        index === 0 ? { ...page, items: [callout, ...page.items] } : page,
      );
      return { ...list, pages };
    });
  }
  void invalidateResources('callouts');
}

export function useUpdatePhotoLabel() {
  return useActionMutation({
    resource: 'callouts',
    successMessage: 'Photo updated',
    mutationFn: ({ id, ...body }: PhotoLabel & { id: string }) => api.patch('/photos/{id}', { path: { id }, body }),
  });
}
