import { router } from 'expo-router';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/text';
import { AppText } from '../ui/app-text';
import { ListItem, type ListItemProps } from '../ui/list-item';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';

interface JobListItemProps extends Pick<ListItemProps, 'onPress' | 'trailing'> {
  job: Schemas['Job'];
  /** The list already names the day on which the job starts. */
  isUnderDayLabel?: boolean;
}

/** A row of a ListSection or a grouped list. By default it opens Job detail. */
export function JobListItem({ job, isUnderDayLabel, ...props }: JobListItemProps) {
  const { formatInstant, formatInstantTime, formatInstantRange } = useFormatters();
  const period = formatInstantRange(job.start, job.end);
  return (
    <ListItem
      label={job.title}
      description={joinDetails(job.clientName, job.address)}
      onPress={() => router.push(`/jobs/${job.id}`)}
      {...props}
    >
      <Row canWrap style={{ marginTop: SPACING.xs, rowGap: SPACING.xs }}>
        <StatusTag status={job.status} />
        {job.status === 'planned' && job.assignees.length === 0 && <StatusTag label="No crew" tone="warning" />}
        <AppText variant="detail" color="secondaryText">
          {isUnderDayLabel ? period.replace(formatInstant(job.start), formatInstantTime(job.start)) : period}
        </AppText>
      </Row>
    </ListItem>
  );
}
