import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { IconName } from '@/constants/icons';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { getAppServices, type DateTimePickerProps } from '@/services/app-services';
import { IconButton } from '../ui/icon-button';
import { FieldRow, type FieldProps } from './field';

const DEFAULT_TIME = '08:00';

type PickerRowProps<Values extends FieldValues, Output extends FieldValues> = FieldProps<Values, Output> & {
  icon?: IconName;
  /** Adds a button that sets the value to null. */
  isOptional?: boolean;
  isDisabled?: boolean;
  /** Called after the form has the picked value. */
  onPick?(value: string): void;
};

type DateLimits = Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

/** The value is `YYYY-MM-DD`, or empty. */
export function DatePickerField<Values extends FieldValues, Output extends FieldValues>(
  props: PickerRowProps<Values, Output> & DateLimits,
) {
  const [{ formatDate }, today] = [useFormatters(), useToday()];
  return <PickerRow icon="event" {...props} mode="date" initialValue={today} formatValue={formatDate} />;
}

/** The value is `HH:mm`, or empty. With `isEnd`, midnight is `24:00`. */
export function TimePickerField<Values extends FieldValues, Output extends FieldValues>({
  isEnd,
  ...props
}: PickerRowProps<Values, Output> & { isEnd?: boolean }) {
  const { formatTime } = useFormatters();
  const toFieldValue = (time: string) => (isEnd && time === '00:00' ? '24:00' : time);
  return (
    <PickerRow
      icon="schedule"
      {...props}
      mode="time"
      initialValue={DEFAULT_TIME}
      formatValue={formatTime}
      toFieldValue={toFieldValue}
    />
  );
}

/** iOS draws an out-of-range value as the nearest limit without reporting a change. */
function clampValue(value: string, { minimumDate, maximumDate }: DateLimits): string {
  if (minimumDate && value < minimumDate) return minimumDate;
  return maximumDate && value > maximumDate ? maximumDate : value;
}

interface ModeProps extends DateLimits, Pick<DateTimePickerProps, 'mode'> {
  initialValue: string;
  formatValue(value: string): string;
  toFieldValue?(pickedValue: string): string;
}

function PickerRow<Values extends FieldValues, Output extends FieldValues>(
  props: PickerRowProps<Values, Output> & ModeProps,
) {
  const {
    control,
    name,
    label,
    icon,
    isOptional,
    isDisabled,
    onPick,
    initialValue,
    formatValue,
    toFieldValue,
    ...pickerProps
  } = props;
  const { DateTimePicker } = getAppServices();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const value: string | null = field.value;

  function handleConfirm(pickedValue: string) {
    const fieldValue = toFieldValue?.(pickedValue) ?? pickedValue;
    setIsOpen(false);
    field.onChange(fieldValue);
    onPick?.(fieldValue);
  }

  return (
    <>
      <FieldRow
        icon={icon}
        label={label}
        value={value ? formatValue(value) : isOptional ? 'None' : 'Choose'}
        errorMessage={fieldState.error?.message}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        action={
          isOptional && value ? (
            <IconButton
              icon="cancel"
              label={`Clear ${label}`}
              color="secondaryText"
              onPress={() => field.onChange(null)}
            />
          ) : undefined
        }
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          value={clampValue(value?.replace('24:00', '00:00') || initialValue, pickerProps)}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
