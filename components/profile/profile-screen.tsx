import Constants from 'expo-constants';
import { useAccount } from '@/hooks/auth/use-account';
import { useSetEmailDigest, useSignOut } from '@/hooks/profile/use-profile-actions';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { ROLE_LABELS } from '@/lib/auth/roles';
import { setThemePreference, usePreferencesStore, type ThemePreference } from '@/stores/preferences-store';
import { ScrollScreen } from '../screens/scroll-screen';
import { AppButton } from '../ui/app-button';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ListSection, SectionLabel } from '../ui/list-section';
import { toOptions } from '../ui/options';
import { SegmentSelector } from '../ui/segment-selector';
import { SwitchItem } from '../ui/switch-item';

const THEME_OPTIONS = toOptions<ThemePreference>({ system: 'System', light: 'Light', dark: 'Dark' });

export function ProfileScreen() {
  const { profile, company } = useAccount();
  const theme = usePreferencesStore((state) => state.theme);
  const setEmailDigest = useSetEmailDigest();
  const signOut = useSignOut();
  const isLargeText = useIsLargeText();

  return (
    <ScrollScreen title="Profile">
      <ListSection>
        <ListItem
          leading={!isLargeText && <EmployeeAvatar employee={profile} />}
          label={profile.name}
          description={profile.email}
        />
        <ListItem icon="badge" label="Role" value={ROLE_LABELS[profile.role]} />
        <ListItem icon="groups" label="Team" value={profile.team} />
      </ListSection>

      <SectionLabel>Theme</SectionLabel>
      <SegmentSelector
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => void setThemePreference(value)}
      />

      <ListSection
        title="Notifications"
        footer="One e-mail with what you have not read after 10 minutes. Safety alerts are always e-mailed."
      >
        <SwitchItem
          icon="mail"
          label="E-mail what I miss"
          value={setEmailDigest.isPending ? Boolean(setEmailDigest.variables) : profile.emailDigestEnabled}
          onChange={setEmailDigest.run}
        />
      </ListSection>

      <ListSection title="About">
        <ListItem icon="roofing" label="Company" value={company.name} />
        <ListItem icon="info" label="App version" value={Constants.expoConfig?.version} />
      </ListSection>

      <AppButton label="Sign out" icon="logout" variant="danger" onPress={() => void signOut()} />
    </ScrollScreen>
  );
}
