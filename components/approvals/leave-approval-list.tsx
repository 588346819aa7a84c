import { router } from 'expo-router';
import { useLeaveRequestsToReview } from '@/hooks/approvals/use-approvals';
import { useFormatters } from '@/hooks/use-calendar';
import { formatLeaveDates, formatLeaveLength, LEAVE_TYPE_LABELS, type LeaveRequestDetail } from '@/lib/leave/leave';
import { joinDetails } from '@/lib/text';
import { invalidateResources } from '@/stores/query-client';
import { LeaveActions } from '../leave/leave-actions';
import { LeaveImpactSummary } from '../leave/leave-impact';
import { QueryList, type QueryListProps } from '../screens/query-list';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { Column, Row } from '../ui/stack';
import { Touchable } from '../ui/touchable';

export function LeaveApprovalList(props: Pick<QueryListProps<LeaveRequestDetail>, 'header' | 'bottomPadding'>) {
  return (
    <QueryList
      {...props}
      // A pull also refreshes the counts.
      query={{ ...useLeaveRequestsToReview(), refetch: () => invalidateResources('approvals') }}
      layout="cards"
      empty={{
        icon: 'task-alt',
        tone: 'success',
        title: 'No leave to review',
        message: 'You will get a notification when someone on your team asks for leave.',
      }}
      renderItem={(request) => <LeaveApprovalCard key={request.id} request={request} />}
    />
  );
}

function LeaveApprovalCard({ request }: { request: LeaveRequestDetail }) {
  const formatters = useFormatters();
  return (
    <Card>
      <Touchable onPress={() => router.push(`/leave/${request.id}`)}>
        <Row gap="md">
          <EmployeeAvatar employee={{ name: request.employeeName, photoUrl: request.employeePhotoUrl }} />
          <Column isFlexible>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {request.employeeName}
            </AppText>
            <AppText variant="secondary">{formatLeaveDates(request, formatters)}</AppText>
            <AppText variant="detail" color="secondaryText">
              {joinDetails(LEAVE_TYPE_LABELS[request.type], formatLeaveLength(request))}
            </AppText>
          </Column>
          <AppIcon name="chevron-right" />
        </Row>
      </Touchable>
      {request.comment !== '' && (
        <AppText variant="secondary" numberOfLines={4}>
          “{request.comment}”
        </AppText>
      )}
      {request.impact && <LeaveImpactSummary impact={request.impact} />}
      <LeaveActions request={request} isCompact />
    </Card>
  );
}
