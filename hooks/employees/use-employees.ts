import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '@/lib/api/pagination';
import type { Schemas } from '@/lib/api/types';
import { api } from '@/stores/api';
import { useLocalSearch } from '../use-local-search';

function getEmployeeTexts({ name, team, phone }: Schemas['Employee']) {
  return [name, team, phone];
}

/** The active employees that match `searchText`, from a list that is loaded whole. */
export function useEmployeeSearch(searchText: string) {
  const query = useQuery({
    queryKey: ['employees', 'active'],
    queryFn: () => fetchAllPages((page) => api.get('/employees', { query: { ...page, active: 'true' } })),
  });
  return { ...query, data: useLocalSearch(query.data, getEmployeeTexts, searchText) };
}
