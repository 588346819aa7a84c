import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';
import { AppButton } from '../ui/app-button';
import { AppIcon } from '../ui/app-icon';
import { ModalSheet } from '../ui/modal-sheet';
import type { Option } from '../ui/options';
import { FieldRow, type FieldProps } from './field';

type PickerFieldProps<Values extends FieldValues, Output extends FieldValues> = FieldProps<Values, Output> & {
  icon?: IconName;
  options: Option<string>[];
};

/** A row that selects one of a few options with the system picker: a dialog on Android, a wheel in a sheet on iOS. */
export function PickerField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  label,
  icon,
  options,
}: PickerFieldProps<Values, Output>) {
  const colors = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const selectedLabel = options.find(({ value }) => value === field.value)?.label;
  const rowProps = { icon, label, value: selectedLabel, errorMessage: fieldState.error?.message };
  const isWheel = Platform.OS === 'ios';
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={field.value}
      onValueChange={(value) => field.onChange(value)}
      itemStyle={{ color: colors.text }}
      style={!isWheel && styles.overlay}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        <FieldRow {...rowProps} trailing={<AppIcon name="expand-more" />} />
        {picker}
      </View>
    );
  }
  return (
    <>
      <FieldRow {...rowProps} onPress={() => setIsOpen(true)} />
      <ModalSheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {picker}
        <AppButton label="Done" onPress={() => setIsOpen(false)} />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The system control can neither wrap nor align its text, so it lies unseen over the row. TalkBack skips an opacity of 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.001 },
});
