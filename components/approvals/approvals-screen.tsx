import { router } from 'expo-router';
import { useState } from 'react';
import { SPACING } from '@/constants/theme';
import { useApprovalCounts } from '@/hooks/approvals/use-approvals';
import { formatCount } from '@/lib/text';
import { ReservationApprovalList } from '../reservations/reservation-approval-list';
import { ScreenFrame, ScreenTitle, useContentBottomPadding } from '../screens/screen-frame';
import { AppButton } from '../ui/app-button';
import { FilterChips } from '../ui/filter-chips';
import { Column } from '../ui/stack';
import { LeaveApprovalList } from './leave-approval-list';

type RequestKind = 'leave' | 'equipment';

export function ApprovalsScreen() {
  const counts = useApprovalCounts();
  const bottomPadding = useContentBottomPadding({});
  const [selectedKind, setSelectedKind] = useState<RequestKind | null>(null);

  // The first counts choose the list. Later ones must not switch it under the reviewer's thumb.
  if (selectedKind === null && counts) {
    setSelectedKind(counts.leaveRequestCount === 0 && counts.reservationCount > 0 ? 'equipment' : 'leave');
  }
  const kind = selectedKind ?? 'leave';

  const header = (
    <>
      <ScreenTitle title="Approvals" subtitle={counts && describeTotal(counts.totalCount)} />
      <FilterChips<RequestKind>
        label="Kind of request"
        value={kind}
        onChange={setSelectedKind}
        options={[
          { value: 'leave', label: 'Leave', count: counts?.leaveRequestCount },
          { value: 'equipment', label: 'Equipment', count: counts?.reservationCount },
        ]}
      />
    </>
  );
  const ApprovalList = kind === 'leave' ? LeaveApprovalList : ReservationApprovalList;
  return (
    <ScreenFrame
      headerRight={<AppButton variant="text" label="Timesheets" onPress={() => router.push('/timesheets')} />}
    >
      <Column isFlexible style={{ paddingHorizontal: SPACING.gutter }}>
        <ApprovalList header={header} bottomPadding={bottomPadding} />
      </Column>
    </ScreenFrame>
  );
}

function describeTotal(totalCount: number): string {
  return totalCount === 0 ? 'Nothing is waiting for you' : `${formatCount(totalCount, 'request')} waiting for you`;
}
