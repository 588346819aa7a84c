import { getTimesheetState, type Timesheet } from '@/lib/hours/timesheet';
import { formatCount } from '@/lib/text';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';

export function TimesheetStatusTags({ timesheet }: { timesheet: Timesheet }) {
  const state = getTimesheetState(timesheet);
  return (
    <Row gap="xs" canWrap>
      {state === 'approved' && <StatusTag status="approved" icon="lock" />}
      {state === 'complete' && <StatusTag tone="info" icon="done-all" label="Complete" />}
      {state === 'inProgress' && <StatusTag tone="neutral" label="In progress" />}
      {state === 'missing' && (
        <StatusTag
          tone="warning"
          icon="error-outline"
          label={`${formatCount(timesheet.missingDayCount, 'day')} missing`}
        />
      )}
      {timesheet.status === 'reopened' && <StatusTag tone="accent" icon="lock-open" label="Reopened" />}
    </Row>
  );
}
