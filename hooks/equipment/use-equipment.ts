import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '@/lib/api/pagination';
import type { Schemas } from '@/lib/api/types';
import { filterCatalog, getEquipmentTexts, listCategories, type CatalogFilter } from '@/lib/equipment/catalog';
import { api } from '@/stores/api';
import { queryClient } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';
import { useLocalSearch } from '../use-local-search';

const CATALOG_PAGE_SIZE = 1000;

function getCatalogKey(isArchived: boolean) {
  return ['equipment', 'catalog', { isArchived }] as const;
}

function getDetailKey(id: string) {
  return ['equipment', 'detail', id] as const;
}

/** The whole catalog, or with `isArchived` the items removed from it. */
export function useCatalog(isArchived = false) {
  return useQuery({
    queryKey: getCatalogKey(isArchived),
    queryFn: () =>
      fetchAllPages(({ cursor }) =>
        api.get('/equipment', { query: { cursor, limit: CATALOG_PAGE_SIZE, archived: `${isArchived}` } }),
      ),
  });
}

export function useCatalogSearch(searchText: string, filter: CatalogFilter, isArchived: boolean) {
  const query = useCatalog(isArchived);
  const matches = useLocalSearch(query.data, getEquipmentTexts, searchText);
  return {
    query: { ...query, data: matches && filterCatalog(matches, filter) },
    categories: listCategories(query.data ?? []),
  };
}

export function useEquipment(id: string) {
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: () => api.get('/equipment/{id}', { path: { id } }),
    // Its condition decides whether the item is safe to use, so every visit checks it.
    staleTime: 0,
  });
}

/** Shows the server's verdict at once, because the refetch that follows may fail on a weak signal. */
export function markCachedEquipmentOutOfService(id: string): void {
  const changes = { condition: 'out_of_service', status: 'out_of_service' } as const;
  queryClient.setQueryData<Schemas['Equipment'][]>(getCatalogKey(false), (catalog) =>
    catalog?.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  );
  queryClient.setQueryData<Schemas['EquipmentDetail']>(
    getDetailKey(id),
    (item) =>
      item && { ...item, ...changes, allowedActions: item.allowedActions.filter((action) => action !== 'reserve') },
  );
}

const ACTION_MESSAGES = {
  'start-maintenance': 'Maintenance started',
  archive: 'Item archived',
  restore: 'Item restored to the catalog',
};

export function useEquipmentAction(id: string) {
  return useActionMutation({
    resource: 'equipment',
    async mutationFn(action: keyof typeof ACTION_MESSAGES) {
      queryClient.setQueryData(getDetailKey(id), await api.post(`/equipment/{id}/${action}`, { path: { id } }));
    },
    successMessage: (_result, action) => ACTION_MESSAGES[action],
  });
}
