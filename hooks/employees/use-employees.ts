import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '@/lib/api/pagination';
import type { Schemas } from '@/lib/api/types';
import { ROLE_LABELS } from '@/lib/auth/roles';
import { api } from '@/stores/api';
import { persistQuery, queryClient } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';
import type { SearchOptions } from '../directory/use-server-search';
import { useLocalSearch } from '../use-local-search';

type Employee = Schemas['Employee'];

function getListKey(isActive: boolean) {
  return ['employees', isActive ? 'active' : 'deactivated'] as const;
}

function getEmployeeTexts({ name, team, phone, role }: Employee) {
  return [name, team, phone, ROLE_LABELS[role]];
}

/** The whole list, which stays readable offline. */
export function useEmployeeList({ enabled, isArchived = false }: SearchOptions = {}) {
  const isActive = !isArchived;
  return useQuery({
    queryKey: getListKey(isActive),
    queryFn: () => fetchAllPages((page) => api.get('/employees', { query: { ...page, active: `${isActive}` } })),
    persister: persistQuery,
    enabled,
  });
}

export function useEmployeeSearch(searchText: string, options?: SearchOptions) {
  const query = useEmployeeList(options);
  return { ...query, data: useLocalSearch(query.data, getEmployeeTexts, searchText) };
}

/** The teams of the active employees, each once. */
export function useTeamNames(): string[] {
  const employees = useEmployeeSearch('').data ?? [];
  return [...new Map(employees.map(({ team }) => [team.toLowerCase(), team])).values()].sort();
}

/** Starts from the list's copy, so that a colleague can be called without a connection. */
export function useEmployee(id: string) {
  const listState = queryClient.getQueryState<Employee[]>(getListKey(true));
  return useQuery<Employee>({
    queryKey: ['employees', 'detail', id],
    queryFn: () => api.get('/employees/{id}', { path: { id } }),
    initialData: () => listState?.data?.find((employee) => employee.id === id),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    staleTime: 0,
  });
}

export function useHandover(id: string) {
  return useQuery({
    // Writes to jobs and to reservations both invalidate this resource.
    queryKey: ['reservations', 'handover', id],
    queryFn: () => api.get('/employees/{id}/handover', { path: { id } }),
    staleTime: 0,
  });
}

export function useEmployeeActivation(id: string) {
  return useActionMutation({
    resource: 'employees',
    mutationFn: (action: 'deactivate' | 'reactivate') => api.post(`/employees/{id}/${action}`, { path: { id } }),
    successMessage: ({ name, active }) => (active ? `${name} can sign in again` : `${name} is deactivated`),
  });
}
