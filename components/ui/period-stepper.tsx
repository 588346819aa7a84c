import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Row } from './stack';

interface PeriodStepperProps {
  label: string;
  /** Completes the labels "Previous …" and "Next …". */
  periodName: string;
  onStep(direction: -1 | 1): void;
  isNextDisabled?: boolean;
}

export function PeriodStepper({ label, periodName, onStep, isNextDisabled }: PeriodStepperProps) {
  return (
    <Row gap="xs" justify="space-between" style={{ flexShrink: 1 }}>
      <IconButton icon="chevron-left" label={`Previous ${periodName}`} color="text" onPress={() => onStep(-1)} />
      <AppText variant="bodyStrong" aria-live="polite" isCentered isCompact>
        {label}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={`Next ${periodName}`}
        color="text"
        isDisabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
