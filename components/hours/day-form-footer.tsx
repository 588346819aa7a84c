import { router } from 'expo-router';
import { useFormState } from 'react-hook-form';
import { SPACING } from '@/constants/theme';
import type { DayFormState } from '@/hooks/hours/use-day-form';
import { createThemedStyles } from '@/hooks/use-theme';
import type { TimeEntry } from '@/lib/hours/timesheet';
import { SubmitButton } from '../fields/submit-button';
import { Notice } from '../ui/notice';
import { Column } from '../ui/stack';

interface DayFormFooterProps {
  state: DayFormState;
  /** The entry that the server has for the day. */
  entry: TimeEntry | null | undefined;
}

/** Pinned above the tab bar, so that saving needs no scrolling on a small phone. */
export function DayFormFooter(props: DayFormFooterProps) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.footer}>
      <SaveError {...props} />
      <SubmitButton form={props.state.form} label="Save hours" />
    </Column>
  );
}

function SaveError({ state: { date, form, draft }, entry }: DayFormFooterProps) {
  const { errors } = useFormState({ control: form.control });
  const { type, message } = errors.root ?? errors.date ?? errors.start ?? errors.end ?? errors.breakMinutes ?? {};

  if (type === 'time_entry_exists' || (entry && entry.id !== draft?.entryId)) {
    const openEntry = () => router.push({ pathname: '/hours/edit', params: { date } });
    return (
      <Notice tone="danger" action={{ label: 'Edit that entry', onPress: openEntry }}>
        You already logged hours for this day.
      </Notice>
    );
  }
  if (type === 'offline' || type === 'timeout') {
    return (
      <Notice tone="danger" icon="cloud-off">
        {message}. Your times stay on this phone. Save them again later.
      </Notice>
    );
  }
  return message ? <Notice tone="danger">{message}</Notice> : null;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
}));
