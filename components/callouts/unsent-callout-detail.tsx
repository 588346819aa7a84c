import { router } from 'expo-router';
import { useAccount } from '@/hooks/auth/use-account';
import { useCalloutOutbox, usePhotosWithUris, useUploadProgress } from '@/hooks/callouts/use-unsent-callouts';
import { useIsOnline } from '@/hooks/use-is-online';
import { isEditable, type LocalCallout } from '@/lib/callouts/local-callout';
import { PhotoGrid } from '../photos/photo-grid';
import { ScrollScreen } from '../screens/scroll-screen';
import { AppButton } from '../ui/app-button';
import { SectionLabel } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { CalloutSummary } from './callout-summary';
import { StorageFullNotice } from './storage-full-notice';

export function UnsentCalloutDetail({ callout }: { callout: LocalCallout }) {
  const { id, syncState, fields, createdAt } = callout;
  const [{ profile }, { queue }, progress] = [useAccount(), useCalloutOutbox(), useUploadProgress(callout)];
  const photos = usePhotosWithUris(callout.photos);
  const canRetry = syncState === 'failed' && !progress;

  return (
    <ScrollScreen title={fields.client?.name ?? 'New callout'} onRefresh={() => queue.run()}>
      <CalloutSummary
        fields={fields}
        status={progress ? 'pending' : syncState}
        createdAt={createdAt}
        authorName={profile.name}
      >
        <StorageFullNotice calloutId={id} />
        <DeliveryNotice callout={callout} progressLabel={progress?.label} />
        {(canRetry || isEditable(callout)) && (
          <Row canWrap>
            {isEditable(callout) && (
              // Replacing this screen lets the form return to the list or job once it is submitted or discarded.
              <AppButton label="Edit" icon="edit" isFlexible onPress={() => router.replace(`/callouts/${id}/edit`)} />
            )}
            {canRetry && (
              <AppButton
                label="Retry"
                icon="refresh"
                variant={isEditable(callout) ? 'secondary' : 'primary'}
                isFlexible
                isDisabled={callout.isPickerOpen}
                onPress={() => void queue.submitCallout(id)}
              />
            )}
          </Row>
        )}
      </CalloutSummary>
      {photos.length > 0 && <SectionLabel>{`Photos · ${photos.length}`}</SectionLabel>}
      <PhotoGrid photos={photos} progressById={progress?.fractionById} />
    </ScrollScreen>
  );
}

function DeliveryNotice({ callout, progressLabel }: { callout: LocalCallout; progressLabel?: string }) {
  const isOnline = useIsOnline();
  const { syncState, failure } = callout;
  if (progressLabel)
    return (
      <Notice tone="info" icon="cloud-upload">
        {progressLabel}
      </Notice>
    );
  if (failure?.isRejected) return <Notice tone="danger">{failure.message}</Notice>;
  if (failure)
    return <Notice tone="warning">{failure.message} It is safe on this phone, and we’ll keep trying.</Notice>;
  if (syncState === 'draft') return null;
  if (isOnline)
    return (
      <Notice tone="info" icon="cloud-upload">
        Sending. You can leave this screen.
      </Notice>
    );
  return <Notice icon="cloud-off">Saved on this phone. We’ll send it when you’re back online.</Notice>;
}
