import { router, type Href } from 'expo-router';
import { useApprovalCounts } from '@/hooks/approvals/use-approvals';
import { useAccount, useHasRole } from '@/hooks/auth/use-account';
import { useUnsentCalloutCount } from '@/hooks/callouts/use-unsent-callouts';
import { useMaintenanceCounts } from '@/hooks/maintenance/use-maintenance';
import { useConflictCount } from '@/hooks/planning/use-planning';
import { ROLE_LABELS } from '@/lib/auth/roles';
import { joinDetails } from '@/lib/text';
import { ScrollScreen } from '../screens/scroll-screen';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem, type ListItemProps } from '../ui/list-item';
import { ListSection } from '../ui/list-section';

export function MoreScreen() {
  const { profile } = useAccount();
  const [isSales, isManager, isAdmin] = [useHasRole('sales'), useHasRole('manager'), useHasRole('admin')];
  const unsentCalloutCount = useUnsentCalloutCount();

  return (
    <ScrollScreen title="More" isTab>
      <ListSection>
        <LinkItem
          href="/profile"
          leading={<EmployeeAvatar employee={profile} />}
          label={profile.name}
          description={joinDetails(ROLE_LABELS[profile.role], profile.team)}
        />
      </ListSection>
      <ListSection title="Work">
        <LinkItem href="/callouts" icon="photo-camera" label="Callouts" badgeCount={unsentCalloutCount} />
        <LinkItem href="/leave" icon="beach-access" label="Leave" />
        <LinkItem href="/equipment" icon="construction" label="Equipment" />
        <LinkItem href="/reservations" icon="event-available" label="My reservations" />
      </ListSection>
      <ListSection title="Company">
        <LinkItem href="/directory" icon="contacts" label="Directory" />
        <LinkItem href="/articles" icon="menu-book" label="General area" />
      </ListSection>
      {isSales && (
        <ListSection title="Sales">
          <LinkItem href="/appointments" icon="handshake" label="Appointments" />
          <LinkItem href="/call-logs" icon="call" label="Call logs" />
        </ListSection>
      )}
      {isManager && <ManageSection />}
      {isAdmin && (
        <ListSection title="Administration">
          <LinkItem href="/employees" icon="badge" label="Employees" />
          <LinkItem href="/import" icon="upload-file" label="Import" />
          <LinkItem href="/company" icon="settings" label="Company settings" />
        </ListSection>
      )}
    </ScrollScreen>
  );
}

function ManageSection() {
  const approvalCounts = useApprovalCounts();
  const conflictCount = useConflictCount();
  const { openIncidentCount, dueEquipmentCount } = useMaintenanceCounts();
  return (
    <ListSection title="Manage">
      <LinkItem href="/approvals" icon="fact-check" label="Approvals" badgeCount={approvalCounts?.totalCount} />
      <LinkItem href="/planning" icon="air" label="Planning" badgeCount={conflictCount} />
      <LinkItem href="/jobs" icon="roofing" label="Jobs" />
      <LinkItem href="/timesheets" icon="receipt-long" label="Timesheets" />
      <LinkItem
        href="/maintenance"
        icon="build"
        label="Incidents and maintenance"
        badgeCount={openIncidentCount + dueEquipmentCount}
      />
    </ListSection>
  );
}

function LinkItem({ href, ...props }: ListItemProps & { href: Href }) {
  return <ListItem {...props} onPress={() => router.navigate(href)} />;
}
