import { useWatch } from 'react-hook-form';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { useOwnLeaveRequests, useSaveLeaveRequest } from '@/hooks/leave/use-leave-requests';
import { useToday } from '@/hooks/use-calendar';
import { addDaysToDate } from '@/lib/dates/calendar';
import { LEAVE_TYPE_LABELS, leaveFormSchema } from '@/lib/leave/leave';
import { DatePickerField } from '../fields/date-time-fields';
import { PickerField } from '../fields/picker-field';
import { SwitchField } from '../fields/switch-field';
import { TextField } from '../fields/text-field';
import { FormScreen } from '../screens/form-screen';
import { goBack } from '../screens/navigation-header';
import { ListSection } from '../ui/list-section';
import { toOptions } from '../ui/options';
import { LeaveRequestItem } from './leave-request-item';

const LISTED_REQUEST_COUNT = 10;

export function LeaveFormScreen() {
  const tomorrow = addDaysToDate(useToday(), 1);
  const requests = useOwnLeaveRequests().data ?? [];
  const saveRequest = useSaveLeaveRequest();
  const form = useAppForm({
    schema: leaveFormSchema,
    defaultValues: { type: 'paid', startDate: tomorrow, endDate: tomorrow, halfDay: false, comment: '' },
    async onSubmit(values) {
      await saveRequest(values);
      goBack();
    },
  });
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });

  function setDates(firstDate: string, lastDate: string) {
    form.setValue('endDate', lastDate);
    if (firstDate !== lastDate) form.setValue('halfDay', false);
    form.clearErrors();
  }

  /** A single day stays a single day, and the last day never precedes the first. */
  function handleStartPick(pickedDate: string) {
    setDates(pickedDate, startDate === endDate || pickedDate > endDate ? pickedDate : endDate);
  }

  return (
    <FormScreen title="Ask for leave" form={form} submitLabel="Send request">
      <ListSection footer={startDate === endDate ? undefined : 'A half day needs the same first and last day.'}>
        <PickerField
          control={control}
          name="type"
          label="Type"
          icon="beach-access"
          options={toOptions(LEAVE_TYPE_LABELS)}
        />
        <DatePickerField control={control} name="startDate" label="First day" onPick={handleStartPick} />
        <DatePickerField
          control={control}
          name="endDate"
          label="Last day"
          minimumDate={startDate}
          onPick={(pickedDate) => setDates(startDate, pickedDate)}
        />
        <SwitchField
          control={control}
          name="halfDay"
          label="Half day"
          icon="timelapse"
          isDisabled={startDate !== endDate}
        />
      </ListSection>
      <TextField
        control={control}
        name="comment"
        label="Comment"
        kind="multiline"
        placeholder="Anything your manager should know"
        maxLength={1000}
      />
      <ListSection title="My latest requests">
        {requests.slice(0, LISTED_REQUEST_COUNT).map((request) => (
          <LeaveRequestItem key={request.id} request={request} />
        ))}
      </ListSection>
    </FormScreen>
  );
}
