import { router } from 'expo-router';
import { useAccount, useHasRole } from '@/hooks/auth/use-account';
import { useEmployee, useEmployeeActivation } from '@/hooks/employees/use-employees';
import { useOpenConversation } from '@/hooks/messages/use-conversations';
import type { Schemas } from '@/lib/api/types';
import { ROLE_LABELS } from '@/lib/auth/roles';
import { dialPhoneNumber } from '@/services/links';
import { ContactButtons } from '../directory/contact-buttons';
import { EmailItem, PhoneItem } from '../directory/contact-items';
import { ProfileHeader } from '../directory/profile-header';
import { DetailScreen } from '../screens/detail-screen';
import { AppButton } from '../ui/app-button';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';

type Employee = Schemas['Employee'];

export function EmployeeScreen({ id }: { id: string }) {
  const isAdmin = useHasRole('admin');
  const editButton = isAdmin && (
    <AppButton label="Edit" variant="text" onPress={() => router.push(`/employees/${id}/edit`)} />
  );
  return (
    <DetailScreen query={useEmployee(id)} getChrome={() => ({ headerRight: editButton })}>
      {(employee) => (
        <>
          <ProfileHeader
            leading={<EmployeeAvatar employee={employee} size="large" />}
            title={employee.name}
            subtitle={ROLE_LABELS[employee.role]}
          />
          {employee.active ? (
            <ColleagueButtons employee={employee} />
          ) : (
            <Notice icon="person-off">Deactivated. This employee can no longer sign in.</Notice>
          )}
          <ListSection>
            {employee.phone !== '' && <PhoneItem phone={employee.phone} />}
            <EmailItem email={employee.email} />
            <ListItem icon="groups" label="Team" value={employee.team} />
          </ListSection>
          {isAdmin && <AccountSection employee={employee} />}
        </>
      )}
    </DetailScreen>
  );
}

function ColleagueButtons({ employee: { id, phone, email } }: { employee: Employee }) {
  const { profile } = useAccount();
  const openConversation = useOpenConversation();
  if (id === profile.id) return null;
  return (
    <ContactButtons
      phone={phone}
      email={email}
      onCall={() => void dialPhoneNumber(phone)}
      messageAction={{
        isLoading: openConversation.isPending,
        onPress: () => openConversation.run({ memberIds: [id] }),
      }}
    />
  );
}

function AccountSection({ employee: { id, active } }: { employee: Employee }) {
  const activation = useEmployeeActivation(id);
  const openHandover = () => router.push(`/employees/${id}/handover`);
  if (active) {
    return (
      <ListSection title="Account" footer="You will see what needs handing over before anything changes.">
        <ListItem icon="person-off" label="Deactivate" color="danger" onPress={openHandover} />
      </ListSection>
    );
  }
  return (
    <ListSection title="Account">
      <ListItem icon="swap-horiz" label="Work to hand over" onPress={openHandover} />
      <ListItem
        icon="how-to-reg"
        label="Reactivate"
        color="accent"
        trailing={null}
        isDisabled={activation.isPending}
        onPress={() => activation.run('reactivate')}
      />
    </ListSection>
  );
}
