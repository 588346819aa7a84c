import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Status } from '@/constants/statuses';
import { useFormatters } from '@/hooks/use-calendar';
import type { CalloutFields } from '@/lib/callouts/local-callout';
import { openMaps } from '@/services/links';
import { AppText } from '../ui/app-text';
import { TextCard } from '../ui/card';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';

interface CalloutSummaryProps {
  fields: CalloutFields;
  status: Status;
  createdAt: string;
  authorName: string;
  /** Notices and the main actions, under the status. */
  children: ReactNode;
}

/** The top of a callout's detail screen, whether or not it has been sent. */
export function CalloutSummary({ fields, status, createdAt, authorName, children }: CalloutSummaryProps) {
  const { client, job, address, comments, urgent } = fields;
  const { formatInstant } = useFormatters();
  const clientId = client?.id;
  return (
    <>
      <Row canWrap>
        {urgent && <StatusTag status="urgent" />}
        <StatusTag status={status} />
        <AppText variant="secondary" color="secondaryText">
          {formatInstant(createdAt)}
        </AppText>
      </Row>
      {children}
      <ListSection>
        {address !== '' && (
          <ListItem icon="place" label={address} trailingIcon="north-east" onPress={() => void openMaps(address)} />
        )}
        {clientId && (
          <ListItem
            icon="person"
            label="Client"
            value={client.name}
            onPress={() => router.push(`/clients/${clientId}`)}
          />
        )}
        <ListItem
          icon="roofing"
          label="Job"
          value={job?.title ?? 'None'}
          onPress={job ? () => router.push(`/jobs/${job.id}`) : undefined}
        />
        <ListItem icon="engineering" label="Reported by" value={authorName} />
      </ListSection>
      {comments !== '' && <TextCard label="Comments" text={comments} />}
    </>
  );
}
