import { STATUSES } from '@/constants/statuses';
import { SPACING } from '@/constants/theme';
import { useResolveIncident } from '@/hooks/incidents/use-incidents';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/stores/feedback-store';
import { EquipmentListItem, openEquipment } from '../equipment/equipment-list-item';
import { ConditionTag } from '../equipment/equipment-tags';
import { AddRecordButton } from '../maintenance/add-record-button';
import { PhotoGrid } from '../photos/photo-grid';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { ListSection } from '../ui/list-section';
import { Column, Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';

type Incident = Schemas['Incident'];

/** `showsEquipment` is for the managers' list of all items: it adds the item and the way to its repair. */
export function IncidentCard({ incident, showsEquipment }: { incident: Incident; showsEquipment?: boolean }) {
  const { formatInstant } = useFormatters();
  const { equipment, severity } = incident;
  return (
    <ListSection>
      {showsEquipment && (
        <EquipmentListItem
          equipment={equipment}
          tags={equipment.condition !== 'in_service' && <ConditionTag equipment={equipment} />}
          onPress={() => openEquipment(equipment.id)}
        />
      )}
      <Column gap="md" style={{ padding: SPACING.lg }}>
        <Column gap="sm">
          <Row canWrap justify="space-between">
            <StatusTag status={severity} label={`${STATUSES[severity].label} severity`} />
            <AppText variant="detail" color="secondaryText">
              {joinDetails(incident.reporterName, formatInstant(incident.createdAt))}
            </AppText>
          </Row>
          <AppText selectable>{incident.description}</AppText>
        </Column>
        <PhotoGrid photos={incident.photos} />
        {incident.allowedActions.includes('resolve') && (
          <Row canWrap>
            <ResolveButton incident={incident} />
            {showsEquipment && <AddRecordButton equipmentId={equipment.id} />}
          </Row>
        )}
      </Column>
    </ListSection>
  );
}

function ResolveButton({ incident: { id, equipment } }: { incident: Incident }) {
  const resolution = useResolveIncident(id);

  async function confirmResolution() {
    const isConfirmed = await requestConfirmation({
      title: 'Resolve this incident?',
      message:
        equipment.condition === 'in_service'
          ? 'It leaves the open incidents, without a maintenance record.'
          : `${equipment.name} stays out of use until you add a maintenance record.`,
      confirmLabel: 'Resolve incident',
    });
    if (isConfirmed) resolution.run();
  }

  return (
    <AppButton
      label="Resolve"
      variant="secondary"
      isCompact
      isFlexible
      isLoading={resolution.isPending}
      onPress={() => void confirmResolution()}
    />
  );
}
