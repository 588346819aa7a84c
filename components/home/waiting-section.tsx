import { router } from 'expo-router';
import type { Schemas } from '@/lib/api/types';
import { formatCount, joinDetails } from '@/lib/text';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';

/** Requests to approve and processes to confirm. It renders nothing when there is neither. */
export function WaitingSection({ home: { approvals, processesToConfirm } }: { home: Schemas['Home'] }) {
  const { totalCount, leaveRequestCount, reservationCount } = approvals;
  return (
    <ListSection title="Waiting for you">
      {totalCount > 0 && (
        <ListItem
          leading={<IconTile icon="fact-check" tone="warning" />}
          label={`${formatCount(totalCount, 'request')} to approve`}
          description={joinDetails(
            leaveRequestCount > 0 && `${leaveRequestCount} for leave`,
            reservationCount > 0 && `${reservationCount} for equipment`,
          )}
          onPress={() => router.push('/approvals')}
        />
      )}
      {processesToConfirm.map(({ id, title }) => (
        <ListItem
          key={id}
          leading={<IconTile icon="checklist" tone="info" />}
          label={title}
          description="Read and confirm"
          onPress={() => router.push(`/articles/${id}`)}
        />
      ))}
    </ListSection>
  );
}
