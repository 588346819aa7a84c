import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { draftsSchema, type HoursDrafts } from '@/lib/hours/drafts';
import { isSameShift, type Shift } from '@/lib/hours/shift';
import { parseStoredJson } from '@/lib/storage/stored-json';
import { showSnackbar } from './feedback-store';
import { sessionEnds } from './session-store';

/** Drafts by the id of their author, who is absent until `restoreHoursDrafts` has read them. */
export const useHoursDraftStore = create<Partial<Record<string, HoursDrafts>>>(() => ({}));

sessionEnds.subscribe(() => useHoursDraftStore.setState({}, true));

/** The key has no `cache:` prefix, so that drafts survive sign-out. */
function getStorageKey(employeeId: string): string {
  return `hours-drafts:${employeeId}`;
}

export async function restoreHoursDrafts(employeeId: string): Promise<void> {
  const storedJson = await AsyncStorage.getItem(getStorageKey(employeeId)).catch(() => null);
  const storedDrafts = parseStoredJson(draftsSchema, storedJson) ?? {};
  useHoursDraftStore.setState((state) => ({ [employeeId]: state[employeeId] ?? storedDrafts }));
}

export function saveHoursDrafts(employeeId: string, changedDrafts: HoursDrafts): void {
  updateDrafts(employeeId, (drafts) => ({ ...drafts, ...changedDrafts }));
}

export function deleteHoursDraft(employeeId: string, date: string): void {
  updateDrafts(employeeId, ({ [date]: _deletedDraft, ...otherDrafts }) => otherDrafts);
}

/** Deletes the draft of `savedEntry.date` only if it has the saved times, since it may change while a save is in flight. */
export function deleteSavedHoursDraft(employeeId: string, savedEntry: Shift & { date: string }): void {
  const draft = useHoursDraftStore.getState()[employeeId]?.[savedEntry.date];
  if (draft && isSameShift(draft, savedEntry)) deleteHoursDraft(employeeId, savedEntry.date);
}

function updateDrafts(employeeId: string, applyChange: (drafts: HoursDrafts) => HoursDrafts): void {
  const previousDrafts = useHoursDraftStore.getState()[employeeId];
  // A request may complete after sign-out; writing then would overwrite the stored drafts.
  if (!previousDrafts) return;

  const drafts = applyChange(previousDrafts);
  useHoursDraftStore.setState({ [employeeId]: drafts });
  AsyncStorage.setItem(getStorageKey(employeeId), JSON.stringify(drafts)).catch(() =>
    showSnackbar('This phone could not keep your times. Save them before you close the app.', 'danger'),
  );
}
