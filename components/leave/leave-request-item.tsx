import { router } from 'expo-router';
import type { IconName } from '@/constants/icons';
import { useFormatters } from '@/hooks/use-calendar';
import {
  formatLeaveDates,
  formatLeaveLength,
  LEAVE_TYPE_LABELS,
  type LeaveRequest,
  type LeaveType,
} from '@/lib/leave/leave';
import { joinDetails } from '@/lib/text';
import { AppText } from '../ui/app-text';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { StatusTag } from '../ui/status-tag';

const LEAVE_TYPE_ICONS: Record<LeaveType, IconName> = {
  paid: 'beach-access',
  unpaid: 'money-off',
  sick: 'medical-services',
  other: 'event-note',
};

export function LeaveRequestItem({ request }: { request: LeaveRequest }) {
  const formatters = useFormatters();
  const isActive = request.status === 'pending' || request.status === 'approved';
  return (
    <ListItem
      leading={<IconTile icon={LEAVE_TYPE_ICONS[request.type]} tone={isActive ? 'info' : 'neutral'} />}
      label={formatLeaveDates(request, formatters)}
      description={joinDetails(LEAVE_TYPE_LABELS[request.type], formatLeaveLength(request))}
      onPress={() => router.push(`/leave/${request.id}`)}
    >
      <StatusTag status={request.status} />
      {request.reason !== null && (
        <AppText variant="detail" numberOfLines={2}>
          {request.reviewerName}: {request.reason}
        </AppText>
      )}
    </ListItem>
  );
}
