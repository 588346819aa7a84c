import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { computeWorkedMinutes, toHours, type Shift, type TimeEntryValues } from '@/lib/hours/shift';
import { TimePickerField } from '../fields/date-time-fields';
import { FieldRow } from '../fields/field';
import { ListSection } from '../ui/list-section';
import { BreakSheet, formatBreak } from './break-sheet';
import { WorkedCard } from './worked-card';

interface ShiftFieldsProps {
  control: Control<TimeEntryValues, unknown, TimeEntryValues>;
  onChange?(changes: Partial<Shift>): void;
}

export function ShiftFields({ control, onChange }: ShiftFieldsProps) {
  const [isBreakSheetOpen, setIsBreakSheetOpen] = useState(false);
  const { field: breakField, fieldState: breakState } = useController({ control, name: 'breakMinutes' });

  function selectBreak(breakMinutes: number) {
    setIsBreakSheetOpen(false);
    breakField.onChange(breakMinutes);
    onChange?.({ breakMinutes });
  }

  return (
    <>
      <ListSection>
        <TimePickerField
          control={control}
          name="start"
          label="Start"
          icon="login"
          onPick={(start) => onChange?.({ start })}
        />
        <TimePickerField
          control={control}
          name="end"
          label="End"
          icon="logout"
          isEnd
          onPick={(end) => onChange?.({ end })}
        />
        <FieldRow
          icon="free-breakfast"
          label="Break"
          value={formatBreak(breakField.value)}
          errorMessage={breakState.error?.message}
          onPress={() => setIsBreakSheetOpen(true)}
        />
      </ListSection>
      {isBreakSheetOpen && (
        <BreakSheet value={breakField.value} onSelect={selectBreak} onClose={() => setIsBreakSheetOpen(false)} />
      )}
    </>
  );
}

export function WorkedPreview({ control }: Pick<ShiftFieldsProps, 'control'>) {
  const [start, end, breakMinutes] = useWatch({ control, name: ['start', 'end', 'breakMinutes'] });
  const minutes = computeWorkedMinutes({ start, end, breakMinutes });
  return <WorkedCard hours={minutes === null ? null : toHours(minutes)} />;
}
