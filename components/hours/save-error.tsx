import { router } from 'expo-router';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import type { TimeEntryValues } from '@/lib/hours/shift';
import { Notice } from '../ui/notice';

interface SaveErrorProps {
  control: Control<TimeEntryValues, unknown, TimeEntryValues>;
  /** The day is known to have an entry, even before a save is refused. */
  hasEntry: boolean;
}

/** Why the day's form was not saved. For a day that has an entry, it links to that entry. */
export function SaveError({ control, hasEntry }: SaveErrorProps) {
  const { errors } = useFormState({ control });
  const date = useWatch({ control, name: 'date' });
  const { type, message } = errors.root ?? errors.date ?? {};

  if (hasEntry || type === 'time_entry_exists') {
    const openEntry = () => router.push({ pathname: '/hours/edit', params: { date } });
    return (
      <Notice tone="danger" action={{ label: 'Edit that entry', onPress: openEntry }}>
        {message ?? 'You already logged hours for this day.'}
      </Notice>
    );
  }
  if (type === 'offline' || type === 'timeout') {
    return (
      <Notice tone="danger" icon="cloud-off">
        {message}. Your times stay on this phone until you save them.
      </Notice>
    );
  }
  return message ? <Notice tone="danger">{message}</Notice> : null;
}
