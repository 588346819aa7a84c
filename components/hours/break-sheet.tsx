import { z } from 'zod';
import { useAppForm } from '@/hooks/forms/use-app-form';
import { SubmitButton } from '../fields/submit-button';
import { TextField } from '../fields/text-field';
import { AppButton } from '../ui/app-button';
import { ModalSheet } from '../ui/modal-sheet';
import { Row } from '../ui/stack';

const USUAL_BREAK_MINUTES = [0, 15, 30, 45, 60, 90];

const breakFormSchema = z.object({
  minutes: z.string().trim().regex(/^\d+$/, 'Enter the break in whole minutes.'),
});

export function formatBreak(minutes: number): string {
  return minutes === 0 ? 'None' : `${minutes} min`;
}

interface BreakSheetProps {
  value: number;
  onSelect(minutes: number): void;
  onClose(): void;
}

/** One tap for a usual break, and a keypad for any other. */
export function BreakSheet({ value, onSelect, onClose }: BreakSheetProps) {
  const form = useAppForm({
    schema: breakFormSchema,
    defaultValues: { minutes: String(value) },
    onSubmit: async ({ minutes }) => onSelect(Number(minutes)),
  });
  return (
    <ModalSheet isVisible title="Break" onClose={onClose}>
      <Row align="stretch" canWrap>
        {USUAL_BREAK_MINUTES.map((minutes) => (
          <AppButton
            key={minutes}
            label={formatBreak(minutes)}
            variant={minutes === value ? 'primary' : 'secondary'}
            style={{ flexGrow: 1, flexBasis: '30%' }}
            onPress={() => onSelect(minutes)}
          />
        ))}
      </Row>
      <TextField
        control={form.control}
        name="minutes"
        label="Break in minutes"
        kind="integer"
        maxLength={4}
        onSubmitEditing={() => void form.submit()}
      />
      <SubmitButton form={form} variant="secondary" label="Set break" />
    </ModalSheet>
  );
}
