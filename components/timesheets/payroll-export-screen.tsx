import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { useSharePayrollExport } from '@/hooks/timesheets/use-timesheets';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { addMonthsToDate, countDaysBetween, getMonthRange, getWeekRange } from '@/lib/dates/calendar';
import { DatePickerField } from '../fields/date-time-fields';
import { FormScreen } from '../screens/form-screen';
import { TextCard } from '../ui/card';
import { FilterChips } from '../ui/filter-chips';
import { ListSection } from '../ui/list-section';

const MAX_EXPORT_DAY_COUNT = 366;

const exportFormSchema = z
  .object({ from: z.string(), to: z.string() })
  .refine(({ from, to }) => to >= from, { path: ['to'], error: 'The end date cannot be before the start date.' })
  .refine(({ from, to }) => countDaysBetween(from, to) < MAX_EXPORT_DAY_COUNT, {
    path: ['to'],
    error: 'Export at most a year at a time.',
  });

export function PayrollExportScreen({ requestedDate }: { requestedDate?: string }) {
  const [today, { formatDateRange }] = [useToday(), useFormatters()];
  const weekRange = getWeekRange(requestedDate ?? today);
  const form = useAppForm({ schema: exportFormSchema, defaultValues: weekRange, onSubmit: useSharePayrollExport() });
  const { control } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });

  const presets = [
    { value: 'week', label: formatDateRange(weekRange), range: weekRange },
    { value: 'this-month', label: 'This month', range: getMonthRange(today) },
    { value: 'last-month', label: 'Last month', range: getMonthRange(addMonthsToDate(today, -1)) },
  ];

  return (
    <FormScreen title="Payroll export" form={form} submitLabel="Export CSV" savesDraft>
      <FilterChips
        label="Period"
        options={presets}
        value={presets.find(({ range }) => range.from === from && range.to === to)?.value ?? null}
        onChange={(value) => form.reset(presets.find((preset) => preset.value === value)?.range)}
      />
      <ListSection>
        <DatePickerField control={control} name="from" label="From" />
        <DatePickerField control={control} name="to" label="To" minimumDate={from} />
      </ListSection>
      <TextCard
        label="What is in the file"
        text="One row for each employee and day, with start, end, break, minutes, hours, leave and approval. It opens in Excel."
      />
    </FormScreen>
  );
}
