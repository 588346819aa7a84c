import { router } from 'expo-router';
import { SIZES, SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import { primeCallout } from '@/hooks/callouts/use-callouts';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { getCalloutTitle } from '@/lib/callouts/title';
import { joinDetails } from '@/lib/text';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { Touchable } from '../ui/touchable';
import { CreateJobButton } from './create-job-button';
import { PhotoStrip } from './photo-strip';

interface CalloutCardProps {
  callout: Schemas['Callout'];
  /** For a screen that already names the client and address. */
  hidesSite?: boolean;
  /** When the list that holds the callout was loaded. With it, the detail opens at once, and offline. */
  updatedAt?: number;
}

export function CalloutCard({ callout, hidesSite, updatedAt }: CalloutCardProps) {
  const { formatInstant } = useFormatters();
  const isOwn = useAccount().profile.id === callout.authorId;
  const title = getCalloutTitle(callout);

  function openCallout() {
    if (updatedAt) primeCallout(callout, updatedAt);
    router.push(`/callouts/${callout.id}`);
  }

  return (
    <Card>
      <Touchable onPress={openCallout} style={{ minHeight: SIZES.touchTarget, gap: SPACING.xs }}>
        <Row justify="space-between" align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppIcon name="chevron-right" />
        </Row>
        {!hidesSite && (
          <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
            {joinDetails(title !== callout.clientName && callout.clientName, callout.address)}
          </AppText>
        )}
        <Row canWrap style={{ rowGap: SPACING.xs }}>
          {callout.urgent && <StatusTag status="urgent" />}
          {isOwn && <StatusTag status="synced" />}
          <AppText variant="detail" color="secondaryText">
            {joinDetails(formatInstant(callout.createdAt), callout.authorName)}
          </AppText>
        </Row>
      </Touchable>
      {callout.photos.length > 0 && <PhotoStrip key={callout.id} photos={callout.photos} />}
      <CreateJobButton callout={callout} variant="secondary" isCompact />
    </Card>
  );
}
