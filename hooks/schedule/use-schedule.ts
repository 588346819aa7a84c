import { useQuery } from '@tanstack/react-query';
import type { RequestQuery, Schemas } from '@/lib/api/types';
import { isDateInRange, type DateRange } from '@/lib/dates/calendar';
import { buildEntries } from '@/lib/schedule/entries';
import { getOfflineRange } from '@/lib/schedule/periods';
import { api } from '@/stores/api';
import { persistQuery, queryClient } from '@/stores/query-client';
import { useTimeZone, useToday } from '../use-calendar';

type Scope = NonNullable<RequestQuery<'getSchedule'>['scope']>;

export interface ScheduleFilter {
  scope: Scope;
  /** Narrows the team's schedule to one person. */
  employee?: Schemas['EmployeeSummary'];
}

async function fetchSchedule(range: DateRange, scope: Scope) {
  return { ...(await api.get('/schedule', { query: { ...range, scope } })), range };
}

/** The employee's own schedule from this week on, which the session keeps on the phone. */
export function useCurrentSchedule() {
  const today = useToday();
  // The key has no date, so that the schedule loaded last week is still found offline.
  return useQuery({
    queryKey: ['schedule', 'current'],
    queryFn: () => fetchSchedule(getOfflineRange(today), 'own'),
    persister: persistQuery,
  });
}

/** A schedule that covers `range`: the current one where it can, else one request for that range. */
export function useSchedule(range: DateRange, scope: Scope) {
  const [currentQuery, today] = [useCurrentSchedule(), useToday()];
  const currentRange = currentQuery.data?.range ?? getOfflineRange(today);
  const isCurrent = scope === 'own' && isDateInRange(range.from, currentRange) && isDateInRange(range.to, currentRange);
  const rangeQuery = useQuery({
    queryKey: ['schedule', scope, range],
    queryFn: () => fetchSchedule(range, scope),
    persister: persistQuery,
    enabled: !isCurrent,
  });
  return isCurrent ? currentQuery : rangeQuery;
}

export function useScheduleEntries(range: DateRange, { scope, employee }: ScheduleFilter) {
  const timeZone = useTimeZone();
  const { data, error, dataUpdatedAt, refetch } = useSchedule(range, scope);
  const entries = data && buildEntries(data, range, timeZone);
  const filteredEntries = employee
    ? entries?.filter(({ employees }) => employees.some(({ id }) => id === employee.id))
    : entries;
  return { data: filteredEntries, error, dataUpdatedAt, refetch };
}

/** The most recently loaded copy of an appointment among the schedules in memory. */
export function findScheduledAppointment(id: string) {
  const copies = queryClient
    .getQueriesData<Schemas['Schedule']>({ queryKey: ['schedule'] })
    .flatMap(([queryKey, schedule]) => {
      const appointment = schedule?.appointments.find((candidate) => candidate.id === id);
      return appointment ? [{ appointment, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0 }] : [];
    });
  return copies.sort((left, right) => right.updatedAt - left.updatedAt).at(0);
}
