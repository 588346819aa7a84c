import type { ReactNode } from 'react';
import { SPACING } from '@/constants/theme';
import { useHoursFormatters } from '@/hooks/hours/use-hours-formatters';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Row } from '../ui/stack';

export function WorkedCard({ hours, tag }: { hours: number | null; tag?: ReactNode }) {
  const { formatHours } = useHoursFormatters();
  return (
    <Card style={{ paddingVertical: SPACING.md }}>
      <Row justify="space-between" canWrap accessible aria-live="polite">
        <Row>
          <AppText>Worked</AppText>
          {tag}
        </Row>
        <AppText variant="cardTitle">{hours === null ? '–' : formatHours(hours)}</AppText>
      </Row>
    </Card>
  );
}
