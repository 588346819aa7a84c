import type { ReactNode } from 'react';
import { SPACING } from '@/constants/theme';
import { AppText } from '../ui/app-text';
import { Column, Row } from '../ui/stack';

export const PROFILE_TILE_SIZE = 64;
const LONG_TITLE_LENGTH = 24;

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
        <AppText role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'cardTitle' : 'screenTitle'} isCompact>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}
