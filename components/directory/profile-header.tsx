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

/** A long title goes under the tile, where it has the whole width. */
export function ProfileHeader({ leading, title, subtitle }: ProfileHeaderProps) {
  const isLong = title.length > LONG_TITLE_LENGTH;
  const Container = isLong ? Column : Row;
  return (
    <Container gap={isLong ? 'md' : 'lg'} style={{ marginVertical: SPACING.xs }}>
      {leading}
      <Column isFlexible={!isLong}>
        <AppText role="heading" variant={isLong ? 'cardTitle' : 'screenTitle'} isCompact>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText" isCompact>
          {subtitle}
        </AppText>
      </Column>
    </Container>
  );
}
