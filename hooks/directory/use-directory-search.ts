import { useClientSearch } from '../clients/use-clients';
import { useEmployeeSearch } from '../employees/use-employees';
import { useLegalEntitySearch } from '../legal-entities/use-legal-entities';
import { usePropertySearch } from '../properties/use-properties';

export type DirectoryTab = 'employees' | 'clients' | 'properties' | 'legal-entities';

/** The search of the open tab. The other tabs keep their results and send no request. */
export function useDirectorySearch(tab: DirectoryTab, searchText: string, isArchived: boolean) {
  const queries = {
    employees: useEmployeeSearch(searchText, { isArchived, enabled: tab === 'employees' }),
    clients: useClientSearch(searchText, { isArchived, enabled: tab === 'clients' }),
    properties: usePropertySearch(searchText, { isArchived, enabled: tab === 'properties' }),
    'legal-entities': useLegalEntitySearch(searchText, { isArchived, enabled: tab === 'legal-entities' }),
  };
  return queries[tab];
}
