import { z } from 'zod';
import { useCompanySettings, useUpdateCompany } from '@/hooks/company/use-company';
import { useAppForm } from '@/hooks/forms/use-app-form';
import type { Schemas } from '@/lib/api/types';
import { nameFieldSchema } from '@/lib/directory/form-fields';
import { TimePickerField } from '../fields/date-time-fields';
import { TextField } from '../fields/text-field';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { RecordLoader } from '../screens/record-loader';
import { ListSection } from '../ui/list-section';
import { WorkingDaysField } from './working-days-field';

const companyFormSchema = z.object({
  name: nameFieldSchema,
  address: z.string(),
  workingDays: z.array(z.number()).min(1, 'Choose at least one working day.'),
  workdayStart: z.string(),
  workdayEnd: z.string(),
});

/** `New York` for `America/New_York` */
function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function CompanyScreen() {
  return <RecordLoader query={useCompanySettings()}>{(company) => <CompanyForm company={company} />}</RecordLoader>;
}

function CompanyForm({ company }: { company: Schemas['Company'] }) {
  const { name, address, workingDays, workdayStart, workdayEnd, timeZone } = company;
  const updateCompany = useUpdateCompany();
  const form = useAppForm({
    schema: companyFormSchema,
    defaultValues: { name, address, workingDays, workdayStart, workdayEnd },
    onSubmit: (values) => updateCompany(values).then(goBack),
  });
  const { control } = form;

  return (
    <FormScreen title="Company" form={form} submitLabel="Save settings">
      <TextField control={control} name="name" label="Company name" kind="name" maxLength={200} />
      <TextField
        control={control}
        name="address"
        label="Office address"
        kind="name"
        hint="The weather is shown for this address when a phone has no location and no job."
        maxLength={300}
      />
      <WorkingDaysField control={control} name="workingDays" label="Working days" />
      <ListSection title="Working hours" footer={`All times in the app are ${getTimeZoneCity(timeZone)} time.`}>
        <TimePickerField control={control} name="workdayStart" label="Start" icon="login" />
        <TimePickerField control={control} name="workdayEnd" label="End" icon="logout" isEnd />
      </ListSection>
    </FormScreen>
  );
}
