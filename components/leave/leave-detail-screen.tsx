import { STATUSES } from '@/constants/statuses';
import { useAccount } from '@/hooks/auth/use-account';
import { useLeaveRequest } from '@/hooks/leave/use-leave-requests';
import { useFormatters } from '@/hooks/use-calendar';
import { formatLeaveDates, formatLeaveLength, LEAVE_TYPE_LABELS, type LeaveRequestDetail } from '@/lib/leave/leave';
import { DetailScreen } from '../screens/detail-screen';
import { AppText } from '../ui/app-text';
import { TextCard } from '../ui/card';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { LeaveActions } from './leave-actions';
import { LeaveImpactSections } from './leave-impact';

export function LeaveDetailScreen({ id }: { id: string }) {
  return (
    <DetailScreen query={useLeaveRequest(id)} getChrome={({ type }) => ({ title: LEAVE_TYPE_LABELS[type] })}>
      {(request) => <LeaveDetails request={request} />}
    </DetailScreen>
  );
}

function LeaveDetails({ request }: { request: LeaveRequestDetail }) {
  const [formatters, { profile }] = [useFormatters(), useAccount()];
  const { status, employeeName, reviewerName, reviewedAt, reason, comment, impact } = request;
  const isActive = status === 'pending' || status === 'approved';
  return (
    <>
      <Row canWrap>
        <StatusTag status={status} />
        <AppText variant="secondary" color="secondaryText">
          {formatLeaveDates(request, formatters)}
        </AppText>
      </Row>
      {reason !== null && <TextCard label={`Reason from ${reviewerName}`} text={reason} />}
      <ListSection>
        {request.employeeId !== profile.id && (
          <ListItem
            leading={
              <EmployeeAvatar size="small" employee={{ name: employeeName, photoUrl: request.employeePhotoUrl }} />
            }
            label={employeeName}
          />
        )}
        <ListItem icon="date-range" label="Length" value={formatLeaveLength(request)} />
        <ListItem icon="send" label="Asked" value={formatters.formatInstant(request.createdAt)} />
        {reviewerName !== null && (
          <ListItem
            icon="how-to-reg"
            label={`${STATUSES[status].label} by ${reviewerName}`}
            value={reviewedAt === null ? undefined : formatters.formatInstant(reviewedAt)}
          />
        )}
      </ListSection>
      {comment !== '' && <TextCard label="Comment" text={comment} />}
      {impact && isActive && <LeaveImpactSections impact={impact} />}
      <LeaveActions request={request} />
    </>
  );
}
