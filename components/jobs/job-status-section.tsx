import { useJobStatusChange } from '@/hooks/jobs/use-job-actions';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';

const STATUS_BUTTONS = [
  { action: 'start', label: 'Start job', icon: 'play-arrow', variant: 'primary' },
  { action: 'complete', label: 'Mark as done', icon: 'check', variant: 'primary' },
  { action: 'reopen', label: 'Reopen job', icon: 'replay', variant: 'secondary' },
] as const;

/** The status and dates, and the button that moves the status on. */
export function JobStatusSection({ job }: { job: Schemas['Job'] }) {
  const { formatInstantRange } = useFormatters();
  const { changeStatus, isPending } = useJobStatusChange(job);
  const buttons = STATUS_BUTTONS.filter(({ action }) => job.allowedActions.includes(action));
  return (
    <>
      <Row canWrap>
        <StatusTag status={job.status} />
        <AppText variant="secondary" color="secondaryText">
          {formatInstantRange(job.start, job.end)}
        </AppText>
      </Row>
      {buttons.map(({ action, ...buttonProps }) => (
        <AppButton key={action} {...buttonProps} isLoading={isPending} onPress={() => void changeStatus(action)} />
      ))}
    </>
  );
}
