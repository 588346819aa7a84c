import { router } from 'expo-router';
import { useAccount } from '@/hooks/auth/use-account';
import { ROLE_LABELS } from '@/lib/auth/roles';
import { joinDetails } from '@/lib/text';
import { ScrollScreen } from '../screens/scroll-screen';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';

export function MoreScreen() {
  const { profile } = useAccount();
  return (
    <ScrollScreen title="More" isTab>
      <ListSection>
        <ListItem
          leading={<EmployeeAvatar employee={profile} />}
          label={profile.name}
          description={joinDetails(ROLE_LABELS[profile.role], profile.team)}
          onPress={() => router.push('/profile')}
        />
      </ListSection>
    </ScrollScreen>
  );
}
