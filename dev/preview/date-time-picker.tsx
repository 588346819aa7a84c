import { useState } from 'react';
import { AppButton } from '@/components/ui/app-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useThemeName } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/services/app-services';

const INPUT_STYLE = {
  padding: SPACING.lg,
  border: 0,
  borderRadius: RADII.field,
  font: `${TYPOGRAPHY.cardTitle.fontSize}px system-ui`,
};

export function PreviewDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <ModalSheet isVisible title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        value={pickedValue}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => setPickedValue(target.value)}
        style={{ ...INPUT_STYLE, colorScheme: useThemeName() }}
      />
      <AppButton label="Done" isDisabled={pickedValue === ''} onPress={() => onConfirm(pickedValue)} />
    </ModalSheet>
  );
}
