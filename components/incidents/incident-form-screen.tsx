import { useWatch } from 'react-hook-form';
import { useEquipment } from '@/hooks/equipment/use-equipment';
import { useIncidentForm } from '@/hooks/incidents/use-incident-form';
import type { Schemas } from '@/lib/api/types';
import { EquipmentListItem } from '../equipment/equipment-list-item';
import { PhotoField } from '../fields/photo-field';
import { PickerField } from '../fields/picker-field';
import { TextField } from '../fields/text-field';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { RecordLoader } from '../screens/record-loader';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { toOptions } from '../ui/options';

const MAX_PHOTO_COUNT = 20;

const SEVERITY_OPTIONS = toOptions({ '': 'Choose', low: 'Low', medium: 'Medium', high: 'High' });

export function IncidentFormScreen({ equipmentId }: { equipmentId: string }) {
  return (
    <RecordLoader query={useEquipment(equipmentId)}>
      {(equipment) => <IncidentForm equipment={equipment} />}
    </RecordLoader>
  );
}

function IncidentForm({ equipment }: { equipment: Schemas['Equipment'] }) {
  const { form, progressById, isReportSent } = useIncidentForm(equipment.id, goBack);
  const { control } = form;
  const isHighSeverity = useWatch({ control, name: 'severity' }) === 'high';
  return (
    <FormScreen title="Report incident" form={form} submitLabel={isReportSent ? 'Send photos' : 'Send report'}>
      <ListSection>
        <EquipmentListItem equipment={equipment} />
        <PickerField
          control={control}
          name="severity"
          label="Severity"
          icon="report-problem"
          options={SEVERITY_OPTIONS}
        />
      </ListSection>
      {isHighSeverity ? (
        <Notice tone="danger" icon="block">
          This takes the item out of service at once. Managers and everyone who reserved it are alerted.
        </Notice>
      ) : (
        <Notice>Choose High if it is unsafe to use. High severity takes the item out of service.</Notice>
      )}
      <TextField
        control={control}
        name="description"
        label="What happened?"
        kind="multiline"
        placeholder="What is damaged or missing, and how it happened"
        maxLength={5000}
      />
      <PhotoField form={form} name="photos" label="Photos" maxCount={MAX_PHOTO_COUNT} progressById={progressById} />
    </FormScreen>
  );
}
