import { useWatch } from 'react-hook-form';
import { useAccount } from '@/hooks/auth/use-account';
import { useEquipment } from '@/hooks/equipment/use-equipment';
import { useOpenIncidents } from '@/hooks/incidents/use-incidents';
import { useMaintenanceRecord } from '@/hooks/maintenance/use-maintenance';
import { useMaintenanceForm, type MaintenanceFormValues } from '@/hooks/maintenance/use-maintenance-form';
import { useTimeZone, useToday } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { addDaysToDate, addMonthsToDate } from '@/lib/dates/calendar';
import { leavesHighSeverityOpen, listIncidentIdsUpTo } from '@/lib/equipment/maintenance';
import { EquipmentListItem } from '../equipment/equipment-list-item';
import { DatePickerField } from '../fields/date-time-fields';
import { TextField } from '../fields/text-field';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { RecordLoader } from '../screens/record-loader';
import { FilterChips } from '../ui/filter-chips';
import { ListSection } from '../ui/list-section';
import { IncidentChecklist } from './incident-checklist';

const DUE_INTERVALS = [
  { monthCount: 3, label: 'In 3 months' },
  { monthCount: 6, label: 'In 6 months' },
  { monthCount: 12, label: 'In a year' },
];

export function NewMaintenanceRecordScreen({ equipmentId }: { equipmentId: string }) {
  const [today, doneBy] = [useToday(), useAccount().profile.name];
  const [equipmentQuery, incidentsQuery] = [useEquipment(equipmentId), useOpenIncidents(equipmentId)];
  return (
    <RecordLoader query={equipmentQuery}>
      {(equipment) => (
        <RecordLoader query={incidentsQuery}>
          {(incidents) => (
            <MaintenanceForm
              equipment={equipment}
              incidents={incidents}
              defaultValues={{
                description: '',
                doneBy,
                date: today,
                // The latest record sets the due date, and a repair must not drop an inspection that is still ahead.
                nextDue: equipment.nextDue && equipment.nextDue > today ? equipment.nextDue : null,
                resolvedIncidentIds: incidents.map(({ id }) => id),
              }}
            />
          )}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}

export function EditMaintenanceRecordScreen({ id }: { id: string }) {
  return <RecordLoader query={useMaintenanceRecord(id)}>{(record) => <RecordEditor record={record} />}</RecordLoader>;
}

function RecordEditor({ record: { id, equipmentId, ...values } }: { record: Schemas['MaintenanceRecord'] }) {
  return (
    <RecordLoader query={useEquipment(equipmentId)}>
      {(equipment) => <MaintenanceForm equipment={equipment} recordId={id} defaultValues={values} />}
    </RecordLoader>
  );
}

interface MaintenanceFormProps {
  equipment: Schemas['Equipment'];
  /** The open incidents that a new record can resolve. A correction has none, and keeps those it resolved. */
  incidents?: Schemas['Incident'][];
  recordId?: string;
  defaultValues: MaintenanceFormValues;
}

function MaintenanceForm({ equipment, incidents, ...options }: MaintenanceFormProps) {
  const [today, timeZone] = [useToday(), useTimeZone()];
  const form = useMaintenanceForm({ ...options, equipmentId: equipment.id, onSaved: goBack });
  const { control } = form;
  const [date, nextDue, resolvedIds] = useWatch({ control, name: ['date', 'nextDue', 'resolvedIncidentIds'] });
  const setResolvedIds = (ids: string[]) => form.setValue('resolvedIncidentIds', ids, { shouldDirty: true });

  function describeOutcome(): string | undefined {
    if (!incidents) return undefined;
    if (leavesHighSeverityOpen(incidents, resolvedIds))
      return 'It stays out of service: a high-severity incident is open.';
    return equipment.condition === 'in_service' ? undefined : 'Saving returns the item to service.';
  }

  return (
    <FormScreen
      title={options.recordId ? 'Edit record' : 'New record'}
      form={form}
      submitLabel="Save record"
      footerNote={describeOutcome()}
    >
      <ListSection>
        <EquipmentListItem equipment={equipment} />
      </ListSection>
      <TextField
        control={control}
        name="description"
        label="Work done"
        kind="multiline"
        placeholder="What was checked, repaired or replaced"
        maxLength={5000}
      />
      {incidents && <IncidentChecklist incidents={incidents} selectedIds={resolvedIds} onChange={setResolvedIds} />}
      <TextField control={control} name="doneBy" label="Done by" kind="name" maxLength={200} />
      <ListSection>
        <DatePickerField
          control={control}
          name="date"
          label="Date"
          maximumDate={today}
          onPick={(pickedDate) => incidents && setResolvedIds(listIncidentIdsUpTo(incidents, pickedDate, timeZone))}
        />
        <DatePickerField
          control={control}
          name="nextDue"
          label="Next due"
          icon="event-repeat"
          isOptional
          minimumDate={addDaysToDate(date, 1)}
        />
      </ListSection>
      <FilterChips
        label="Interval until the next maintenance"
        options={DUE_INTERVALS.map(({ monthCount, label }) => ({ value: addMonthsToDate(date, monthCount), label }))}
        value={nextDue}
        onChange={(dueDate) => form.setValue('nextDue', dueDate, { shouldDirty: true, shouldValidate: true })}
      />
    </FormScreen>
  );
}
