import { router } from 'expo-router';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/text';
import { AppText } from '../ui/app-text';
import { ListItem, type ListItemProps } from '../ui/list-item';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';

interface JobListItemProps extends Pick<ListItemProps, 'onPress' | 'trailing'> {
  job: Schemas['Job'];
}

/** A row of a ListSection or a grouped list. By default it opens Job detail. */
export function JobListItem({ job, ...props }: JobListItemProps) {
  const { formatInstantRange } = useFormatters();
  return (
    <ListItem
      label={job.title}
      description={joinDetails(job.clientName, job.address)}
      onPress={() => router.push(`/jobs/${job.id}`)}
      {...props}
    >
      <Row canWrap style={{ marginTop: 2 }}>
        <StatusTag status={job.status} />
        <AppText variant="detail" color="secondaryText">
          {formatInstantRange(job.start, job.end)}
        </AppText>
        {job.status === 'planned' && job.assignees.length === 0 && <StatusTag label="No crew" tone="warning" />}
      </Row>
    </ListItem>
  );
}
