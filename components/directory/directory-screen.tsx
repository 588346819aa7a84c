import { router, type Href } from 'expo-router';
import { useState } from 'react';
import type { IconName } from '@/constants/icons';
import { useHasRole } from '@/hooks/auth/use-account';
import { useDirectorySearch, type DirectoryTab } from '@/hooks/directory/use-directory-search';
import type { Schemas } from '@/lib/api/types';
import { ClientListItem } from '../clients/client-list-item';
import { EmployeeListItem } from '../employees/employee-list-item';
import { LegalEntityListItem } from '../legal-entities/legal-entity-list-item';
import { PropertyListItem } from '../properties/property-list-item';
import { ListScreen } from '../screens/list-screen';
import { ActionMenu } from '../ui/action-menu';
import { NO_MATCHES, type EmptyViewProps } from '../ui/empty-view';
import { FilterChips } from '../ui/filter-chips';
import { Notice } from '../ui/notice';
import { SearchBar } from '../ui/search-bar';
import { DIRECTORY_SEARCH_PLACEHOLDER } from './record-picker-field';

type DirectoryRecord = Schemas['Employee' | 'Client' | 'Property' | 'LegalEntity'];

const TABS: Record<DirectoryTab, { label: string; recordName: string; icon: IconName; newHref: Href }> = {
  employees: { label: 'Employees', recordName: 'Employee', icon: 'groups', newHref: '/employees/new' },
  clients: { label: 'Clients', recordName: 'Client', icon: 'person', newHref: '/clients/new' },
  properties: { label: 'Properties', recordName: 'Property', icon: 'roofing', newHref: '/properties/new' },
  'legal-entities': {
    label: 'Legal entities',
    recordName: 'Legal entity',
    icon: 'account-balance',
    newHref: '/legal-entities/new',
  },
};

const TAB_OPTIONS = (Object.keys(TABS) as DirectoryTab[]).map((value) => ({ value, label: TABS[value].label }));

function renderRecord(record: DirectoryRecord) {
  if ('role' in record) return <EmployeeListItem employee={record} />;
  if ('label' in record) return <PropertyListItem property={record} />;
  if ('registrationNumber' in record) return <LegalEntityListItem legalEntity={record} />;
  return <ClientListItem client={record} />;
}

export function DirectoryScreen() {
  const isAdmin = useHasRole('admin');
  const [tab, setTab] = useState<DirectoryTab>('employees');
  const [searchText, setSearchText] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const query = useDirectorySearch(tab, searchText, isArchived);

  const { label, recordName, icon, newHref } = TABS[tab];
  const archivedName = `${tab === 'employees' ? 'deactivated' : 'archived'} ${label.toLowerCase()}`;
  const importAction = { label: 'Import a spreadsheet', onPress: () => router.push(`/import/${tab}`) };

  function getEmptyState(): EmptyViewProps {
    if (searchText.trim()) return { ...NO_MATCHES, message: 'Try another word, or another tab.' };
    if (isArchived)
      return {
        icon: 'archive',
        tone: 'neutral',
        title: `No ${archivedName}`,
        message: 'Any that you remove will be kept here.',
      };
    const title = `No ${label.toLowerCase()} yet`;
    return isAdmin
      ? { icon, title, message: 'Add them one by one, or all at once.', action: importAction }
      : { icon, title, message: 'They appear here once an administrator adds them.' };
  }

  return (
    <ListScreen<DirectoryRecord>
      title="Directory"
      query={query}
      renderItem={renderRecord}
      empty={getEmptyState()}
      floatingAction={
        isAdmin &&
        !isArchived && {
          label: recordName,
          'aria-label': `New ${recordName.toLowerCase()}`,
          onPress: () => router.push(newHref),
        }
      }
      headerRight={
        <ActionMenu
          title={label}
          actions={[
            isAdmin && { ...importAction, icon: 'upload-file' },
            isAdmin &&
              !isArchived && { label: `Show ${archivedName}`, icon: 'archive', onPress: () => setIsArchived(true) },
          ]}
        />
      }
      header={
        <>
          <SearchBar
            value={searchText}
            onChange={setSearchText}
            placeholder={tab === 'employees' ? 'Name, team or phone' : DIRECTORY_SEARCH_PLACEHOLDER}
          />
          <FilterChips<DirectoryTab> label="Directory" options={TAB_OPTIONS} value={tab} onChange={setTab} />
          {isArchived && (
            <Notice icon="archive" action={{ label: 'Show current', onPress: () => setIsArchived(false) }}>
              Showing {archivedName}
            </Notice>
          )}
        </>
      }
    />
  );
}
