import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon-tile';
import { Column, Row } from '../ui/stack';

interface RoofCardProps {
  title: string;
  description: string;
  tone: Tone;
  isProminent?: boolean;
  children: ReactNode;
}

export function RoofCard({ title, description, tone, isProminent, children }: RoofCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card isProminent={isProminent}>
      <Row gap="md">
        {!isLargeText && <IconTile icon="roofing" tone={tone} size={isProminent ? 48 : undefined} />}
        <Column isFlexible>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {description}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
