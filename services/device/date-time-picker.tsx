import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { AppButton } from '@/components/ui/app-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useUses24HourClock } from '@/hooks/use-calendar';
import { useTheme, useThemeName } from '@/hooks/use-theme';
import { toDateString } from '@/lib/dates/calendar';
import type { DateTimePickerProps } from '../app-services';

// The native pickers take a Date on the phone's clock. It only carries wall-clock fields in and out,
// so the phone's time zone never affects a value.

/** No time zone skips or repeats an hour on this date. */
const TIME_REFERENCE_DATE = '2020-01-15';

type Mode = DateTimePickerProps['mode'];

function toPickerOptions({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
  };
}

function toFieldValue(mode: Mode, date: Date): string {
  return mode === 'date' ? toDateString(date) : lightFormat(date, 'HH:mm');
}

function AndroidPicker(props: DateTimePickerProps) {
  const is24Hour = useUses24HourClock();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerOptions(props),
      is24Hour,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => props.onConfirm(toFieldValue(props.mode, date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const [value, setValue] = useState(props.value);
  const colors = useTheme();
  return (
    <ModalSheet isVisible title={props.title} onClose={props.onCancel}>
      <NativePicker
        {...toPickerOptions({ ...props, value })}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={useThemeName()}
        accentColor={colors.accent}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setValue(toFieldValue(props.mode, date))}
      />
      <AppButton label="Done" onPress={() => props.onConfirm(value)} />
    </ModalSheet>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
