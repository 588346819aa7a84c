import type { FailedPhotos } from '@/hooks/photos/use-photo-picker';
import { formatCount } from '@/lib/text';
import { requestConfirmation } from '@/stores/feedback-store';
import { AppButton } from '../ui/app-button';
import { Card } from '../ui/card';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';

/** Why a form cannot be submitted yet, if its photos are the reason. */
export function describePhotoBlocker(isAdding: boolean, failedCount: number): string | undefined {
  if (isAdding) return 'Adding photos…';
  return failedCount > 0 ? 'A photo is waiting for Retry or Discard.' : undefined;
}

/** Renders nothing unless a photo has failed. */
export function FailedPhotosNotice({ failedPhotos }: { failedPhotos: FailedPhotos }) {
  const { count, isRetrying, retry, discard } = failedPhotos;
  if (count === 0) return null;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${formatCount(count, 'photo')}?`,
      message: 'A photo taken with the camera is not kept anywhere else.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) discard();
  }

  return (
    <Card>
      <Notice tone="danger" icon="sd-card-alert">
        {formatCount(count, 'photo is', 'photos are')} not added yet. Free some storage on this phone, then retry.
      </Notice>
      <Row canWrap>
        <AppButton
          variant="secondary"
          label="Discard"
          isCompact
          isFlexible
          isDisabled={isRetrying}
          onPress={() => void confirmDiscard()}
        />
        <AppButton label="Retry" icon="refresh" isCompact isFlexible isLoading={isRetrying} onPress={retry} />
      </Row>
    </Card>
  );
}
