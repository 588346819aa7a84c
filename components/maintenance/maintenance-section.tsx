import { router } from 'expo-router';
import { useMaintenanceRecords } from '@/hooks/maintenance/use-maintenance';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { formatCount, joinDetails } from '@/lib/text';
import { QueryContent } from '../screens/query-content';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Row } from '../ui/stack';
import { AddRecordButton } from './add-record-button';
import { DueTag } from './due-tag';
import { StartMaintenanceButton } from './start-maintenance-button';

/** The next due date, the managers' actions and the history of one item. */
export function MaintenanceSection({ equipment }: { equipment: Schemas['EquipmentDetail'] }) {
  const query = useMaintenanceRecords(equipment.id);
  const canRecord = equipment.allowedActions.includes('record_maintenance');
  return (
    <>
      <ListSection title="Maintenance">
        <ListItem
          icon="build"
          label="Next"
          value={equipment.nextDue ? undefined : 'Not planned'}
          trailing={<DueTag equipment={equipment} />}
        />
      </ListSection>
      {canRecord && (
        <Row canWrap>
          {equipment.allowedActions.includes('start_maintenance') && (
            <StartMaintenanceButton equipmentId={equipment.id} />
          )}
          <AddRecordButton equipmentId={equipment.id} />
        </Row>
      )}
      <QueryContent query={query} skeletonRowCount={2}>
        {(records) => (
          <ListSection title="Maintenance history">
            {records.length === 0 && <ListItem icon="history" label="Nothing recorded yet" color="secondaryText" />}
            {records.map((record) => (
              <RecordItem key={record.id} record={record} isEditable={canRecord} />
            ))}
          </ListSection>
        )}
      </QueryContent>
      {query.hasNextPage && (
        <AppButton
          variant="text"
          label="Show earlier records"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

function RecordItem({ record, isEditable }: { record: Schemas['MaintenanceRecord']; isEditable: boolean }) {
  const { formatDate } = useFormatters();
  const resolvedCount = record.resolvedIncidentIds.length;
  return (
    <ListItem
      label={formatDate(record.date, 'withYear')}
      description={joinDetails(
        record.doneBy,
        resolvedCount > 0 && `Resolved ${formatCount(resolvedCount, 'incident')}`,
      )}
      onPress={isEditable ? () => router.push(`/maintenance/${record.id}/edit`) : undefined}
    >
      <AppText variant="secondary">{record.description}</AppText>
    </ListItem>
  );
}
