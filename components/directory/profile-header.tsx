import type { ReactNode } from 'react';
import { SPACING } from '@/constants/theme';
import { AppText } from '../ui/app-text';
import { Column, Row } from '../ui/stack';

export const PROFILE_TILE_SIZE = 64;

interface ProfileHeaderProps {
  /** An avatar or an IconTile. */
  leading: ReactNode;
  title: string;
  subtitle: string;
}

export function ProfileHeader({ leading, title, subtitle }: ProfileHeaderProps) {
  return (
    <Row gap="lg" style={{ marginVertical: SPACING.xs }}>
      {leading}
      <Column isFlexible>
        <AppText role="heading" variant="screenTitle" isCompact>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}
