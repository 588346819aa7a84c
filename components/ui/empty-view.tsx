import type { IconName } from '@/constants/icons';
import { SPACING, type Tone } from '@/constants/theme';
import { AppButton } from './app-button';
import { AppText } from './app-text';
import { Card } from './card';
import { IconTile } from './icon-tile';
import { Column } from './stack';

export interface EmptyViewProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void; isLoading?: boolean };
}

/** The empty state of a search. */
export const NO_MATCHES: EmptyViewProps = {
  icon: 'search-off',
  tone: 'neutral',
  title: 'No matches',
  message: 'Check the spelling or try another word.',
};

export function EmptyView({ icon, title, message, tone, action }: EmptyViewProps) {
  return (
    <Card isProminent style={{ alignItems: 'center', paddingVertical: SPACING.xxl }}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Column gap="xs" style={{ alignSelf: 'stretch' }}>
        <AppText role="heading" variant="cardTitle" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {message}
        </AppText>
      </Column>
      {action && <AppButton variant="secondary" isCompact {...action} />}
    </Card>
  );
}
