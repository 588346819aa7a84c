import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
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
  return (
    <Card isProminent={isProminent}>
      <Row gap="md">
        <IconTile icon="roofing" tone={tone} size={isProminent ? 48 : undefined} />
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
