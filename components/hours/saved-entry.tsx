import { router } from 'expo-router';
import { useHoursFormatters } from '@/hooks/hours/use-hours-formatters';
import { useDeleteTimeEntry } from '@/hooks/hours/use-time-entries';
import { useFormatters } from '@/hooks/use-calendar';
import type { TimeEntry } from '@/lib/hours/timesheet';
import { requestConfirmation } from '@/stores/feedback-store';
import { AppButton } from '../ui/app-button';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { formatBreak } from './break-sheet';
import { WorkedCard } from './worked-card';

export function SavedEntry({ entry, isEditable }: { entry: TimeEntry; isEditable: boolean }) {
  const [{ formatDate, formatTime }, { formatHours }] = [useFormatters(), useHoursFormatters()];
  const deleteEntry = useDeleteTimeEntry();
  const params = { date: entry.date };

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete these hours?',
      message: `${formatHours(entry.hours)} on ${formatDate(entry.date, 'long')} will be removed from your week.`,
      confirmLabel: 'Delete hours',
      isDestructive: true,
    });
    if (isConfirmed) deleteEntry.run(entry.id);
  }

  return (
    <>
      <ListSection>
        <ListItem icon="login" label="Start" value={formatTime(entry.start)} />
        <ListItem icon="logout" label="End" value={formatTime(entry.end)} />
        <ListItem icon="free-breakfast" label="Break" value={formatBreak(entry.breakMinutes)} />
      </ListSection>
      <WorkedCard hours={entry.hours} tag={<StatusTag tone="success" icon="check" label="Saved" />} />
      {isEditable && (
        <>
          <Row canWrap>
            <AppButton
              variant="secondary"
              isFlexible
              icon="edit"
              label="Edit hours"
              onPress={() => router.push({ pathname: '/hours/edit', params })}
            />
            <AppButton
              variant="danger"
              isFlexible
              icon="delete-outline"
              label="Delete"
              isLoading={deleteEntry.isPending}
              onPress={() => void confirmDeletion()}
            />
          </Row>
          <AppButton
            variant="text"
            icon="add"
            label="Add an entry"
            onPress={() => router.push({ pathname: '/hours/new', params })}
          />
        </>
      )}
    </>
  );
}
