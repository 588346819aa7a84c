import { router } from 'expo-router';
import { useState } from 'react';
import { useCatalog } from '@/hooks/equipment/use-equipment';
import { useOpenIncidents } from '@/hooks/incidents/use-incidents';
import type { Schemas } from '@/lib/api/types';
import { listDueEquipment, sortBySeverity } from '@/lib/equipment/maintenance';
import { CardBody } from '../equipment/card-body';
import { EquipmentListItem, openEquipment } from '../equipment/equipment-list-item';
import { ConditionTag } from '../equipment/equipment-tags';
import { IncidentCard } from '../incidents/incident-card';
import { ListScreen } from '../screens/list-screen';
import { FilterChips } from '../ui/filter-chips';
import { ListSection } from '../ui/list-section';
import { Row } from '../ui/stack';
import { AddRecordButton } from './add-record-button';
import { DueTag } from './due-tag';
import { StartMaintenanceButton } from './start-maintenance-button';

const EMPTY_TEXTS = {
  incidents: { title: 'No open incidents', message: 'Faults that the crews report will show up here.' },
  due: { title: 'No maintenance due', message: 'Items show up here two weeks before their next due date.' },
  unusable: { title: 'Everything is in service', message: 'Items in maintenance or out of service show up here.' },
};

type ListName = keyof typeof EMPTY_TEXTS;

export function MaintenanceScreen() {
  const [listName, setListName] = useState<ListName>('incidents');
  const [incidentsQuery, catalogQuery] = [useOpenIncidents(), useCatalog()];
  const incidents = incidentsQuery.data && sortBySeverity(incidentsQuery.data);
  const dueEquipment = catalogQuery.data && listDueEquipment(catalogQuery.data);
  const unusableEquipment = catalogQuery.data?.filter(({ condition }) => condition !== 'in_service');

  const screenProps = {
    title: 'Incidents and maintenance',
    layout: 'cards',
    header: (
      <FilterChips<ListName>
        label="List"
        options={[
          { value: 'incidents', label: 'Incidents', count: incidents?.length },
          { value: 'due', label: 'Due', count: dueEquipment?.length },
          { value: 'unusable', label: 'Out of use', count: unusableEquipment?.length },
        ]}
        value={listName}
        onChange={setListName}
      />
    ),
    empty: {
      ...EMPTY_TEXTS[listName],
      icon: 'task-alt',
      tone: 'success',
      action: { label: 'Browse equipment', onPress: () => router.push('/equipment') },
    },
  } as const;

  if (listName === 'incidents') {
    return (
      <ListScreen
        {...screenProps}
        query={{ ...incidentsQuery, data: incidents }}
        renderItem={(incident) => <IncidentCard incident={incident} showsEquipment />}
      />
    );
  }
  return (
    <ListScreen
      {...screenProps}
      query={{ ...catalogQuery, data: listName === 'due' ? dueEquipment : unusableEquipment }}
      renderItem={(equipment) => <MaintenanceCard equipment={equipment} />}
    />
  );
}

function MaintenanceCard({ equipment }: { equipment: Schemas['Equipment'] }) {
  const tags = (
    <>
      <ConditionTag equipment={equipment} />
      {equipment.isMaintenanceDue && <DueTag equipment={equipment} />}
    </>
  );
  return (
    <ListSection>
      <>
        <EquipmentListItem equipment={equipment} tags={tags} onPress={() => openEquipment(equipment.id)} />
        <CardBody>
          <Row canWrap>
            {equipment.condition !== 'in_maintenance' && <StartMaintenanceButton equipmentId={equipment.id} />}
            <AddRecordButton equipmentId={equipment.id} />
          </Row>
        </CardBody>
      </>
    </ListSection>
  );
}
