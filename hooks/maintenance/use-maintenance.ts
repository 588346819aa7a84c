import { useQuery } from '@tanstack/react-query';
import { api } from '@/stores/api';
import { usePagedQuery } from '../api/use-paged-query';
import { useHasRole } from '../auth/use-account';

const HISTORY_PAGE_SIZE = 10;

export function useMaintenanceRecords(equipmentId: string) {
  return usePagedQuery({
    queryKey: ['maintenanceRecords', 'list', equipmentId],
    fetchPage: (cursor) =>
      api.get('/maintenance-records', { query: { equipmentId, cursor, limit: HISTORY_PAGE_SIZE } }),
  });
}

export function useMaintenanceRecord(id: string) {
  return useQuery({
    queryKey: ['maintenanceRecords', 'detail', id],
    queryFn: () => api.get('/maintenance-records/{id}', { path: { id } }),
  });
}

/** Both counts are 0 while they load, and below the manager role. */
export function useMaintenanceCounts() {
  const { data } = useQuery({
    // Writes to incidents and to maintenance records both outdate `equipment`.
    queryKey: ['equipment', 'maintenanceSummary'],
    queryFn: () => api.get('/maintenance-summary'),
    enabled: useHasRole('manager'),
  });
  return data ?? { openIncidentCount: 0, dueEquipmentCount: 0 };
}
