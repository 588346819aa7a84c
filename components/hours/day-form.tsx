import { useAccount } from '@/hooks/auth/use-account';
import { useDayForm } from '@/hooks/hours/use-day-form';
import { useHoursDrafts } from '@/hooks/hours/use-hours-drafts';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { addDaysToDate } from '@/lib/dates/calendar';
import { isRunning } from '@/lib/hours/drafts';
import { getDefaultShift } from '@/lib/hours/shift';
import { findDay, type OwnTimesheet } from '@/lib/hours/timesheet';
import { SubmitButton } from '../fields/submit-button';
import { AppButton } from '../ui/app-button';
import { SectionLabel } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { LeaveNotice } from './leave-notice';
import { SaveError } from './save-error';
import { ShiftFields, WorkedPreview } from './shift-fields';

export function DayForm({ date, timesheet }: { date: string; timesheet: OwnTimesheet | undefined }) {
  const [today, { formatDate, formatTime }, { company }] = [useToday(), useFormatters(), useAccount()];
  const lastEntry = timesheet?.lastEntry;
  const { entry, leave } = findDay(timesheet, date) ?? {};
  const { drafts, discardDraft } = useHoursDrafts();
  const { form, draft, changeShift, startNow, endNow, endAfterMidnight } = useDayForm(
    date,
    getDefaultShift(lastEntry, company),
  );
  const yesterday = addDaysToDate(today, -1);
  const hasCrossedMidnight = date < today && isRunning(draft);

  return (
    <>
      <Row justify="space-between" align="flex-end" canWrap>
        <SectionLabel>{formatDate(date, 'long')}</SectionLabel>
        {draft && <StatusTag status="draft" label="Draft on this phone" />}
        {!draft && lastEntry && (
          <StatusTag
            tone="accent"
            label={`Same as ${lastEntry.date === yesterday ? 'yesterday' : formatDate(lastEntry.date, 'short')}`}
          />
        )}
      </Row>
      {leave && <LeaveNotice leave={leave} isLogging />}
      {draft && hasCrossedMidnight && (
        <Notice tone="warning" icon="bedtime">
          You started at {formatTime(draft.start)} and never ended. Set the end time. A night shift is logged as two
          days.
        </Notice>
      )}
      <ShiftFields control={form.control} onChange={changeShift} />
      {date === today && (
        <Row>
          {!draft?.isClocked && (
            <AppButton
              variant="secondary"
              isCompact
              isFlexible
              icon="play-arrow"
              label="Start now"
              onPress={startNow}
            />
          )}
          <AppButton variant="secondary" isCompact isFlexible icon="stop" label="End now" onPress={endNow} />
        </Row>
      )}
      {hasCrossedMidnight && date === yesterday && !(today in drafts) && (
        <AppButton variant="secondary" isCompact icon="stop" label="I worked until now" onPress={endAfterMidnight} />
      )}
      <WorkedPreview control={form.control} />
      <SaveError control={form.control} hasEntry={Boolean(entry)} />
      <SubmitButton form={form} label="Save hours" />
      {draft && <AppButton variant="text" label="Discard draft" onPress={() => void discardDraft(date)} />}
    </>
  );
}
