import { router } from 'expo-router';
import type { IconName } from '@/constants/icons';
import { useFormatters, useTimeZone } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { toLocalDate } from '@/lib/dates/time-zone';
import { describeLeave, formatLeaveDates, type LeaveRequestDetail } from '@/lib/leave/leave';
import { formatCount, joinDetails } from '@/lib/text';
import { AppText } from '../ui/app-text';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { Column } from '../ui/stack';

const MAX_SUMMARY_LINE_COUNT = 3;

interface LeaveImpactProps {
  impact: Schemas['LeaveImpact'];
}

/** The first few absences and jobs, for a card in the inbox. */
export function LeaveImpactSummary({ impact: { absences, jobs } }: LeaveImpactProps) {
  const [formatters, timeZone] = [useFormatters(), useTimeZone()];
  if (absences.length === 0 && jobs.length === 0) {
    return <Notice tone="success">Nobody else is away, and no job is affected.</Notice>;
  }
  return (
    <Column gap="sm">
      <ImpactNotice
        icon="groups"
        title="Also away"
        lines={absences.map((absence) =>
          joinDetails(
            absence.employeeName,
            formatLeaveDates(absence, formatters),
            absence.status === 'pending' && 'pending',
          ),
        )}
      />
      <ImpactNotice
        icon="roofing"
        title={`Affects ${formatCount(jobs.length, 'job')}`}
        lines={jobs.map(({ title, start }) =>
          joinDetails(title, formatters.formatDate(toLocalDate(start, timeZone), 'short')),
        )}
      />
    </Column>
  );
}

/** Warns a reviewer that their decision reopens timesheets, which may already have gone to payroll. */
export function ApprovedWeeksNotice({ request: { impact, status, allowedActions } }: { request: LeaveRequestDetail }) {
  const action = status === 'pending' ? 'approve' : 'cancel';
  if (!impact?.approvedWeekCount || !allowedActions.includes(action)) return null;
  return (
    <Notice tone="warning" icon="lock-open">
      If you {action} this leave, {formatCount(impact.approvedWeekCount, 'approved week')} will be reopened. Approve and
      export the hours again afterwards.
    </Notice>
  );
}

function ImpactNotice({ icon, title, lines }: { icon: IconName; title: string; lines: string[] }) {
  if (lines.length === 0) return null;
  const hiddenCount = lines.length - MAX_SUMMARY_LINE_COUNT;
  return (
    <Notice tone="warning" icon={icon}>
      <AppText variant="secondaryStrong" color="warning">
        {title}
      </AppText>
      {lines.slice(0, MAX_SUMMARY_LINE_COUNT).map((line) => `\n${line}`)}
      {hiddenCount > 0 && `\nand ${hiddenCount} more`}
    </Notice>
  );
}

export function LeaveImpactSections({ impact: { absences, jobs } }: LeaveImpactProps) {
  const formatters = useFormatters();
  return (
    <>
      <ListSection title="Also away">
        {absences.length === 0 && <ListItem icon="check" label="Nobody else on the team" />}
        {absences.map((absence) => (
          <ListItem
            key={absence.id}
            leading={<EmployeeAvatar employee={{ name: absence.employeeName }} />}
            label={absence.employeeName}
            description={joinDetails(formatLeaveDates(absence, formatters), describeLeave(absence))}
            onPress={() => router.push(`/leave/${absence.id}`)}
          />
        ))}
      </ListSection>
      <ListSection title="Jobs affected">
        {jobs.length === 0 && <ListItem icon="check" label="No job on these dates" />}
        {jobs.map((job) => (
          <ListItem
            key={job.id}
            leading={<IconTile icon="roofing" />}
            label={job.title}
            description={formatters.formatInstantRange(job.start, job.end)}
            onPress={() => router.push(`/jobs/${job.id}`)}
          />
        ))}
      </ListSection>
    </>
  );
}
