import { router } from 'expo-router';
import { useAccount } from '@/hooks/auth/use-account';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { DIRECTION_LABELS, getCallAppearance } from '@/lib/call-logs/labels';
import { joinDetails } from '@/lib/text';
import { AppText } from '../ui/app-text';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { StatusTag } from '../ui/status-tag';

interface CallLogItemProps {
  callLog: Schemas['CallLog'];
  /** Titles the row with its date, for a list of one client's calls. */
  isTitledByDate?: boolean;
}

export function CallLogItem({ callLog, isTitledByDate }: CallLogItemProps) {
  const { id, ownerId, ownerName, clientName, at, direction, durationMin, notes, followUpDate } = callLog;
  const [{ profile }, today] = [useAccount(), useToday()];
  const { formatDay, formatInstant, formatInstantTime } = useFormatters();
  const { label: outcomeLabel, tone, icon } = getCallAppearance(callLog);

  return (
    <ListItem
      leading={<IconTile icon={icon} tone={tone} />}
      label={isTitledByDate ? formatInstant(at) : clientName}
      description={joinDetails(
        !isTitledByDate && formatInstantTime(at),
        direction === 'in' && DIRECTION_LABELS.in,
        outcomeLabel,
        durationMin > 0 && `${durationMin} min`,
        ownerId !== profile.id && ownerName,
      )}
      onPress={() => router.push(`/call-logs/${id}`)}
    >
      {notes !== '' && (
        <AppText variant="detail" numberOfLines={2}>
          {notes}
        </AppText>
      )}
      {followUpDate !== null && (
        <StatusTag
          label={`${followUpDate < today ? 'Overdue' : 'Due'}: ${formatDay(followUpDate)}`}
          tone={followUpDate < today ? 'danger' : 'accent'}
          icon="flag"
        />
      )}
    </ListItem>
  );
}
