import { STATUSES } from '@/constants/statuses';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/text';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { SelectionMark } from '../ui/selection-mark';

interface IncidentChecklistProps {
  incidents: Schemas['Incident'][];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function IncidentChecklist({ incidents, selectedIds, onChange }: IncidentChecklistProps) {
  const { formatInstant } = useFormatters();
  return (
    <ListSection title="Incidents this resolves">
      {incidents.map(({ id, description, severity, createdAt }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <ListItem
            key={id}
            role="checkbox"
            aria-checked={isSelected}
            label={joinDetails(`${STATUSES[severity].label} severity`, formatInstant(createdAt))}
            description={description}
            trailing={<SelectionMark isSelected={isSelected} />}
            onPress={() =>
              onChange(isSelected ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id])
            }
          />
        );
      })}
    </ListSection>
  );
}
