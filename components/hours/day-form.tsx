import type { DayFormState } from '@/hooks/hours/use-day-form';
import { useHoursDrafts } from '@/hooks/hours/use-hours-drafts';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { addDaysToDate } from '@/lib/dates/calendar';
import { hasCrossedMidnight, isRunning } from '@/lib/hours/drafts';
import { findDay, type OwnTimesheet } from '@/lib/hours/timesheet';
import { AppButton } from '../ui/app-button';
import { SectionLabel } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { LeaveNotice } from './leave-notice';
import { ShiftFields, WorkedPreview } from './shift-fields';

export function DayForm({ state, timesheet }: { state: DayFormState; timesheet: OwnTimesheet | undefined }) {
  const [today, { formatDate }, { discardDraft }] = [useToday(), useFormatters(), useHoursDrafts()];
  const { date, form, draft, lastEntry, changeDraft, startNow, endNow } = state;
  const lastDate = lastEntry?.date;
  const leave = findDay(timesheet, date)?.leave;

  return (
    <>
      <Row justify="space-between" align="flex-end" canWrap>
        <SectionLabel>{formatDate(date, 'long')}</SectionLabel>
        {draft && <StatusTag status="draft" label="Draft on this phone" />}
        {!draft && lastDate !== undefined && (
          <StatusTag
            tone="accent"
            label={`Same as ${lastDate === addDaysToDate(today, -1) ? 'yesterday' : formatDate(lastDate, 'short')}`}
          />
        )}
      </Row>
      {leave && <LeaveNotice leave={leave} isLogging />}
      <MidnightCorrection state={state} />
      <ShiftFields control={form.control} onChange={changeDraft} />
      {date === today && (
        <Row canWrap>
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
      <WorkedPreview control={form.control} />
      {draft && <AppButton variant="text" label="Discard draft" onPress={() => void discardDraft(date)} />}
    </>
  );
}

function MidnightCorrection({ state: { date, draft, endNow, splitShift } }: { state: DayFormState }) {
  const [today, { formatTime }, { drafts }] = [useToday(), useFormatters(), useHoursDrafts()];
  if (!draft || !hasCrossedMidnight(date, draft, today)) return null;

  // Splitting writes the next day's draft, so it must not replace one.
  const nextDate = addDaysToDate(date, 1);
  const canSplit = !(nextDate in drafts);
  if (!isRunning(draft)) {
    return (
      <Notice
        tone="warning"
        icon="bedtime"
        action={canSplit ? { label: 'Split at midnight', onPress: splitShift } : undefined}
      >
        This ends before it starts. A night shift is logged as two days.
      </Notice>
    );
  }
  return (
    <>
      <Notice tone="warning" icon="bedtime">
        You started at {formatTime(draft.start)} and never ended. Choose your end time.
      </Notice>
      {canSplit && nextDate === today && (
        <AppButton variant="secondary" isCompact icon="stop" label="I worked until now" onPress={endNow} />
      )}
    </>
  );
}
