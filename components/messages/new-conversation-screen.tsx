import { router } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import { useEmployeeSearch } from '@/hooks/employees/use-employees';
import { useOpenConversation } from '@/hooks/messages/use-conversations';
import { useTheme } from '@/hooks/use-theme';
import { ROLE_LABELS } from '@/lib/auth/roles';
import { joinDetails } from '@/lib/text';
import { NavigationHeader } from '../screens/navigation-header';
import { QueryList } from '../screens/query-list';
import { ScreenBackground, useContentBottomPadding } from '../screens/screen-frame';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { NO_MATCHES, type EmptyViewProps } from '../ui/empty-view';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { SearchBar } from '../ui/search-bar';
import { Column } from '../ui/stack';

const NO_COLLEAGUES: EmptyViewProps = {
  icon: 'groups',
  title: 'No colleagues yet',
  message: 'They are listed here once an administrator has added them.',
};

export function NewConversationScreen() {
  const [searchText, setSearchText] = useState('');
  const employeeId = useAccount().profile.id;
  const query = useEmployeeSearch(searchText);
  const opening = useOpenConversation('replace');
  const [colors, bottomPadding] = [useTheme(), useContentBottomPadding({})];
  const openingId = opening.isPending ? opening.variables?.memberIds[0] : undefined;

  return (
    <ScreenBackground>
      <NavigationHeader formTitle="New message" />
      <Column isFlexible gap="md" style={{ paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm }}>
        <SearchBar value={searchText} placeholder="Name or team" onChange={setSearchText} />
        <QueryList
          query={{ ...query, data: query.data?.filter(({ id }) => id !== employeeId) }}
          bottomPadding={bottomPadding}
          header={
            <ListSection>
              <ListItem
                leading={<IconTile icon="group-add" />}
                label="New group"
                description="For a crew or a site"
                onPress={() => router.replace('/conversations/group/new')}
              />
            </ListSection>
          }
          getSectionTitle={() => 'Colleagues'}
          empty={searchText.trim() === '' ? NO_COLLEAGUES : { ...NO_MATCHES, message: 'Try another name or team.' }}
          renderItem={(employee) => (
            <ListItem
              leading={<EmployeeAvatar employee={employee} />}
              label={employee.name}
              description={joinDetails(ROLE_LABELS[employee.role], employee.team)}
              trailing={
                employee.id === openingId ? <ActivityIndicator color={colors.accent} aria-label="Opening" /> : null
              }
              isDisabled={opening.isPending}
              onPress={() => opening.run({ memberIds: [employee.id] })}
            />
          )}
        />
      </Column>
    </ScreenBackground>
  );
}
