import { router } from 'expo-router';
import { useState } from 'react';
import type { IconName } from '@/constants/icons';
import { STATUSES } from '@/constants/statuses';
import { useHasRole } from '@/hooks/auth/use-account';
import { useCatalogSearch } from '@/hooks/equipment/use-equipment';
import { useJob } from '@/hooks/jobs/use-jobs';
import type { Schemas } from '@/lib/api/types';
import { ListScreen } from '../screens/list-screen';
import { ActionMenu } from '../ui/action-menu';
import { AppButton } from '../ui/app-button';
import type { EmptyViewProps } from '../ui/empty-view';
import { FilterChips } from '../ui/filter-chips';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { SearchBar } from '../ui/search-bar';
import { Column, Row } from '../ui/stack';
import { EquipmentListItem, openEquipment } from './equipment-list-item';
import { EquipmentTags } from './equipment-tags';

type StatusFilter = Schemas['EquipmentStatus'] | 'archived';

const STATUS_FILTERS: { status: StatusFilter; icon: IconName }[] = [
  { status: 'available', icon: 'check-circle' },
  { status: 'reserved', icon: 'event' },
  { status: 'in_maintenance', icon: 'build' },
  { status: 'out_of_service', icon: 'block' },
  { status: 'archived', icon: 'archive' },
];

export function CatalogScreen({ jobId }: { jobId?: string }) {
  const [searchText, setSearchText] = useState('');
  const [categoryKey, setCategoryKey] = useState('');
  const [status, setStatus] = useState<StatusFilter | null>(null);
  const isAdmin = useHasRole('admin');
  const job = useJob(jobId).data;
  const isArchived = status === 'archived';
  const filter = { categoryKey, status: isArchived ? null : status };
  const { query, categories } = useCatalogSearch(searchText, filter, isArchived);

  function clearFilters() {
    setSearchText('');
    setCategoryKey('');
    setStatus(null);
  }

  const isFiltered = searchText !== '' || categoryKey !== '' || status !== null;
  const empty: EmptyViewProps = isFiltered
    ? {
        icon: 'search-off',
        tone: 'neutral',
        title: 'No matching equipment',
        message: 'Try another name, reference or filter.',
        action: { label: 'Show everything', onPress: clearFilters },
      }
    : {
        icon: 'handyman',
        title: 'No equipment yet',
        message: isAdmin ? 'Add items one by one, or all at once.' : 'It appears here once an administrator adds it.',
        action: isAdmin
          ? { label: 'Import a spreadsheet', onPress: () => router.push('/import/equipment') }
          : undefined,
      };

  return (
    <ListScreen
      title="Equipment"
      subtitle={job && `For ${job.title}`}
      headerRight={<AppButton variant="text" label="My reservations" onPress={() => router.push('/reservations')} />}
      floatingAction={
        isAdmin && { label: 'Item', 'aria-label': 'New item', onPress: () => router.push('/equipment/new') }
      }
      header={
        <>
          <Row gap="xs">
            <Column isFlexible>
              <SearchBar value={searchText} placeholder="Name or reference" onChange={setSearchText} />
            </Column>
            <ActionMenu
              icon="filter-list"
              label="Filter by status"
              title="Show only"
              actions={STATUS_FILTERS.filter((option) => isAdmin || option.status !== 'archived').map((option) => ({
                icon: option.icon,
                label: STATUSES[option.status].label,
                onPress: () => setStatus(option.status),
              }))}
            />
          </Row>
          {categories.length > 0 && (
            <FilterChips
              label="Category"
              options={[
                { value: '', label: 'All' },
                ...categories.map(({ key, name }) => ({ value: key, label: name })),
              ]}
              value={categoryKey}
              onChange={setCategoryKey}
            />
          )}
          {status && (
            <Notice icon="filter-list" action={{ label: 'Clear', onPress: () => setStatus(null) }}>
              {`${STATUSES[status].label} only`}
            </Notice>
          )}
        </>
      }
      query={query}
      layout="cards"
      empty={empty}
      renderItem={(equipment) => (
        <ListSection>
          <EquipmentListItem
            equipment={equipment}
            tags={<EquipmentTags equipment={equipment} />}
            onPress={() => openEquipment(equipment.id, jobId)}
          />
        </ListSection>
      )}
    />
  );
}
