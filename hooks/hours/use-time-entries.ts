import { useQuery } from '@tanstack/react-query';
import { addDaysToDate, getWeekRange } from '@/lib/dates/calendar';
import { isSameShift, type TimeEntryValues } from '@/lib/hours/shift';
import { replaceEntry, type OwnTimesheet, type TimeEntry } from '@/lib/hours/timesheet';
import { api } from '@/stores/api';
import { persistQuery, queryClient } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';
import { useSaveRecord } from '../api/use-save-record';
import { useToday } from '../use-calendar';

const OWN_TIMESHEET_KEY = ['timesheets', 'own'] as const;
const SAVED_MESSAGE = 'Hours saved';

/** The signed-in employee's week that contains `date`. */
export function useOwnTimesheet(date: string, { enabled = true } = {}) {
  const weekStart = getWeekRange(date).from;
  return useQuery({
    queryKey: [...OWN_TIMESHEET_KEY, weekStart],
    queryFn: () => api.get('/timesheets/own', { query: { date: weekStart } }),
    persister: persistQuery,
    enabled,
  });
}

/** The entry that prefills `date`. Offline on a Monday, the new week is not stored yet but the one before it is. */
export function useLastEntry(date: string): TimeEntry | null | undefined {
  const [timesheet, today] = [useOwnTimesheet(date).data, useToday()];
  const previousTimesheet = useOwnTimesheet(addDaysToDate(today, -7), { enabled: !timesheet && date === today }).data;
  return (timesheet ?? previousTimesheet)?.lastEntry;
}

export function useSaveTimeEntry(existingId?: string) {
  return useSaveRecord({
    resource: 'timeEntries',
    existingId,
    create: createEntry,
    update: updateEntry,
    successMessage: SAVED_MESSAGE,
  });
}

/** Like `useSaveTimeEntry`, for a draft, which stores its own `id`. */
export function useSaveDraftEntry() {
  return useActionMutation({
    resource: 'timeEntries',
    async mutationFn({ id, ...values }: TimeEntryValues & { id: string }) {
      const storedEntry = await createEntry(id, values);
      // After a lost response, the create is a replay that returns the values of the earlier attempt.
      if (!isSameShift(storedEntry, values)) await updateEntry(id, values);
    },
    successMessage: SAVED_MESSAGE,
  }).mutateAsync;
}

export function useDeleteTimeEntry() {
  return useActionMutation({
    resource: 'timeEntries',
    async mutationFn(id: string) {
      await api.delete('/time-entries/{id}', { path: { id } });
      cacheEntry(id, null);
    },
    successMessage: 'Hours deleted',
  });
}

async function createEntry(id: string, values: TimeEntryValues): Promise<TimeEntry> {
  const entry = await api.post('/time-entries', { body: { ...values, id } });
  cacheEntry(id, entry);
  return entry;
}

async function updateEntry(id: string, values: TimeEntryValues): Promise<TimeEntry> {
  const entry = await api.patch('/time-entries/{id}', { path: { id }, body: values });
  cacheEntry(id, entry);
  return entry;
}

/** Shows a write at once, because the refetch that follows may be slow or fail. */
function cacheEntry(id: string, entry: TimeEntry | null): void {
  queryClient.setQueriesData<OwnTimesheet>(
    { queryKey: OWN_TIMESHEET_KEY },
    (timesheet) => timesheet && replaceEntry(timesheet, id, entry),
  );
}
