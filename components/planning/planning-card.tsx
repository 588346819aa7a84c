import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon-tile';
import { Column, Row } from '../ui/stack';
import { Touchable } from '../ui/touchable';

interface PlanningCardProps {
  jobId: string;
  icon: IconName;
  tone: Tone;
  title: string;
  details: string[];
  /** A last line in the warning colour. */
  warning?: string;
  children?: ReactNode;
}

/** A card whose heading opens the job, above the actions that resolve its problem. */
export function PlanningCard({ jobId, icon, tone, title, details, warning, children }: PlanningCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Touchable accessibilityHint="Opens the job" onPress={() => router.push(`/jobs/${jobId}`)}>
        <Row gap="md" align="flex-start">
          {!isLargeText && <IconTile icon={icon} tone={tone} />}
          <Column isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            {details.map((detail) => (
              <AppText key={detail} variant="detail" color="secondaryText">
                {detail}
              </AppText>
            ))}
            {warning !== undefined && (
              <AppText variant="detailStrong" color="warning">
                {warning}
              </AppText>
            )}
          </Column>
          <AppIcon name="chevron-right" />
        </Row>
      </Touchable>
      {children}
    </Card>
  );
}
