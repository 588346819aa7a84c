import { useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '@/lib/api/pagination';
import type { Schemas } from '@/lib/api/types';
import { buildExportFileName, buildExportHtml } from '@/lib/appointments/export-document';
import type { DateRange } from '@/lib/dates/calendar';
import { sharePdf } from '@/services/files';
import { api } from '@/stores/api';
import { useActionMutation } from '../api/use-action-mutation';
import { useAccount } from '../auth/use-account';
import { useFormatters } from '../use-calendar';

/** Every appointment and meeting in `range` that the employee owns or attends. */
export function useExportedAppointments(range: DateRange) {
  const filter = { ...range, employeeId: useAccount().profile.id };
  return useQuery({
    queryKey: ['appointments', 'export', filter],
    queryFn: () => fetchAllPages((page) => api.get('/appointments', { query: { ...filter, ...page } })),
    staleTime: 0,
  });
}

export function useShareAppointments(range: DateRange) {
  const [{ profile, company }, formatters] = [useAccount(), useFormatters()];
  const options = { companyName: company.name, employeeName: profile.name, range, formatters };
  return useActionMutation({
    mutationFn: (appointments: Schemas['Appointment'][]) =>
      sharePdf(buildExportHtml({ ...options, appointments }), buildExportFileName(options)),
  });
}
