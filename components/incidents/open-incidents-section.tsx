import { useOpenIncidents } from '@/hooks/incidents/use-incidents';
import { QueryContent } from '../screens/query-content';
import { SectionLabel } from '../ui/list-section';
import { Column } from '../ui/stack';
import { IncidentCard } from './incident-card';

export function OpenIncidentsSection({ equipmentId }: { equipmentId: string }) {
  return (
    <Column gap="sm">
      <SectionLabel>Open incidents</SectionLabel>
      <QueryContent query={useOpenIncidents(equipmentId)} skeletonRowCount={1}>
        {(incidents) => incidents.map((incident) => <IncidentCard key={incident.id} incident={incident} />)}
      </QueryContent>
    </Column>
  );
}
