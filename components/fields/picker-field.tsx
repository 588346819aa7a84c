import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { AppButton } from '../ui/app-button';
import { ModalSheet } from '../ui/modal-sheet';
import type { Option } from '../ui/options';
import { FieldRow, type FieldProps } from './field';

type PickerFieldProps<Values extends FieldValues, Output extends FieldValues> = FieldProps<Values, Output> & {
  icon?: IconName;
  options: Option<string>[];
};

/** A row that selects one of a few options with the system picker: a menu on Android, a wheel in a sheet on iOS. */
export function PickerField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  label,
  icon,
  options,
}: PickerFieldProps<Values, Output>) {
  const [styles, colors] = [useStyles(), useTheme()];
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const rowProps = { icon, label, errorMessage: fieldState.error?.message };
  const isWheel = Platform.OS === 'ios';
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={field.value}
      onValueChange={(value) => field.onChange(value)}
      dropdownIconColor={colors.secondaryText}
      itemStyle={{ color: colors.text }}
      style={!isWheel && styles.menu}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!isWheel) return <FieldRow {...rowProps} action={picker} />;
  return (
    <>
      <FieldRow
        {...rowProps}
        value={options.find(({ value }) => value === field.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {picker}
        <AppButton label="Done" onPress={() => setIsOpen(false)} />
      </ModalSheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: {
    width: '50%',
    minHeight: SIZES.control,
    marginLeft: SPACING.sm,
    borderWidth: 0,
    fontSize: TYPOGRAPHY.secondary.fontSize,
    color: colors.secondaryText,
    backgroundColor: colors.cardFill,
  },
}));
