import { useHoursDrafts } from '@/hooks/hours/use-hours-drafts';
import { useHoursFormatters } from '@/hooks/hours/use-hours-formatters';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { findDay, type OwnTimesheet } from '@/lib/hours/timesheet';
import { SectionLabel } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { LeaveNotice } from './leave-notice';
import { SavedEntry } from './saved-entry';

/** A day without a form: its saved entry, and why it takes no hours. */
export function DaySummary({ date, timesheet }: { date: string; timesheet: OwnTimesheet | undefined }) {
  const [today, { formatDate }, { formatShiftTimes }] = [useToday(), useFormatters(), useHoursFormatters()];
  const { drafts, discardDraft } = useHoursDrafts();
  const draft = drafts[date];
  const { entry, leave, lockReason } = findDay(timesheet, date) ?? {};

  return (
    <>
      <SectionLabel>{formatDate(date, 'long')}</SectionLabel>
      {leave && <LeaveNotice leave={leave} />}
      {lockReason === 'expired' && <Notice icon="lock">Days older than 31 days are locked.</Notice>}
      {lockReason === 'approved' && (
        <Notice icon="lock">
          {timesheet?.history.at(-1)?.reviewerName} approved this week, so it is locked. Ask them to reopen it.
        </Notice>
      )}
      {!lockReason && date > today && (
        <Notice icon="event">This day has not started yet. You can log its hours on the day.</Notice>
      )}
      {draft && (
        <Notice tone="warning" action={{ label: 'Discard', onPress: () => void discardDraft(date) }}>
          Your draft ({formatShiftTimes(draft)}) is not saved.{' '}
          {lockReason === 'approved'
            ? 'You can save it once the week is reopened.'
            : 'Give these times to your manager.'}
        </Notice>
      )}
      {entry && <SavedEntry entry={entry} isEditable={!lockReason} />}
    </>
  );
}
