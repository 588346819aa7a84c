import { useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { fetchAllPages } from '@/lib/api/pagination';
import type { RequestQuery } from '@/lib/api/types';
import { getWeekRange, type DateRange } from '@/lib/dates/calendar';
import type { Timesheet } from '@/lib/hours/timesheet';
import { formatCount } from '@/lib/text';
import { shareContent } from '@/services/files';
import { api } from '@/stores/api';
import { useActionMutation } from '../api/use-action-mutation';

/** The team's timesheets for the week that contains `date`, loaded whole so that "approve all" misses nobody. */
export function useTeamTimesheets(date: string) {
  const weekRange = getWeekRange(date);
  return useQuery({
    queryKey: ['timesheets', 'team', weekRange.from],
    async queryFn() {
      const timesheets = await fetchAllPages((page) => api.get('/timesheets', { query: { ...weekRange, ...page } }));
      return timesheets.map((timesheet) => ({ ...timesheet, id: timesheet.employee.id }));
    },
  });
}

export function useApproveTimesheets(date: string) {
  return useActionMutation({
    resource: 'timesheets',
    mutationFn: (timesheets: Timesheet[]) =>
      api.post('/timesheets/approve', {
        body: {
          weekStart: getWeekRange(date).from,
          timesheets: timesheets.map(({ employee, version }) => ({ employeeId: employee.id, version })),
        },
      }),
    successMessage: (_result, timesheets) => `${formatCount(timesheets.length, 'week')} approved`,
  });
}

export function useReopenTimesheet({ employee, weekStart }: Timesheet) {
  return useActionMutation({
    resource: 'timesheets',
    mutationFn: (reason: string) =>
      api.post('/timesheets/reopen', { body: { employeeId: employee.id, weekStart, reason } }),
    successMessage: 'Week reopened',
  });
}

export function useSharePayrollExport() {
  return useActionMutation({ mutationFn: sharePayrollExport }).mutateAsync;
}

async function sharePayrollExport({ from, to }: DateRange): Promise<void> {
  // Excel splits on semicolons wherever the comma is the decimal separator.
  const delimiter = getLocales()[0].decimalSeparator === ',' ? 'semicolon' : 'comma';
  const query: RequestQuery<'exportTimesheets'> = { from, to, delimiter };
  const content = await api.download('/timesheets/export', query);
  await shareContent(content, { fileName: `payroll-${from}-to-${to}.csv`, mimeType: 'text/csv' });
}
