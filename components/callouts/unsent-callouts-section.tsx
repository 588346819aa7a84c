import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import {
  useCalloutOutbox,
  useIsCalloutUnsaved,
  usePhotosWithUris,
  useUnreadableCalloutCount,
  useUnsentCallouts,
  useUploadProgress,
} from '@/hooks/callouts/use-unsent-callouts';
import { useFormatters } from '@/hooks/use-calendar';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { countPhotos, type LocalCallout } from '@/lib/callouts/local-callout';
import { getCalloutTitle } from '@/lib/callouts/title';
import { formatCount, joinDetails } from '@/lib/text';
import { PhotoImage } from '../photos/photo-image';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';

const THUMBNAIL_SIZE = 52;

/** Renders nothing when every callout has been sent. */
export function UnsentCalloutsSection() {
  const [callouts, unreadableCount] = [useUnsentCallouts(), useUnreadableCalloutCount()];
  return (
    <>
      <UnsentCalloutList title="Not sent yet" callouts={callouts} />
      {unreadableCount > 0 && (
        <Notice tone="warning">
          {formatCount(unreadableCount, 'unsent callout')} cannot be opened by this version of the app. Nothing was
          deleted. Update the app, and do not uninstall it.
        </Notice>
      )}
    </>
  );
}

interface UnsentCalloutListProps {
  title?: string;
  callouts: LocalCallout[];
  /** For a screen that already names the client and address. */
  hidesSite?: boolean;
}

export function UnsentCalloutList({ title, callouts, hidesSite }: UnsentCalloutListProps) {
  return (
    <ListSection title={title}>
      {callouts.map((callout) => (
        <UnsentCalloutItem key={callout.id} callout={callout} hidesSite={hidesSite} />
      ))}
    </ListSection>
  );
}

function UnsentCalloutItem({ callout, hidesSite }: { callout: LocalCallout; hidesSite?: boolean }) {
  const { id, syncState, fields, photos, createdAt, failure } = callout;
  const [{ queue }, progress, { formatInstant }] = [useCalloutOutbox(), useUploadProgress(callout), useFormatters()];
  const [isUnsaved, isLargeText] = [useIsCalloutUnsaved(id), useIsLargeText()];
  const photoCount = countPhotos(callout);
  const summary = joinDetails(formatInstant(createdAt), photoCount > 0 && formatCount(photoCount, 'photo'));
  const clientName = fields.client?.name ?? 'New callout';
  const hasFailed = failure !== null && !progress;

  return (
    <ListItem
      leading={isLargeText ? undefined : <CalloutThumbnail photos={photos} />}
      label={
        hidesSite ? getCalloutTitle({ comments: fields.comments, clientName }) : fields.address.trim() || clientName
      }
      description={progress?.label ?? summary}
      onPress={() => router.push(syncState === 'draft' ? `/callouts/${id}/edit` : `/callouts/${id}`)}
      action={
        hasFailed && (
          <AppButton
            variant="text"
            label="Retry"
            isDisabled={callout.isPickerOpen}
            onPress={() => void queue.submitCallout(id)}
          />
        )
      }
    >
      <Row gap="xs" canWrap style={styles.tags}>
        <StatusTag status={progress ? 'pending' : syncState} />
        {fields.urgent && <StatusTag status="urgent" />}
        {isUnsaved && <StatusTag label="Keep the app open" tone="danger" icon="sd-card-alert" />}
      </Row>
      {hasFailed && failure.isRejected && (
        <AppText variant="detail" color="danger">
          {failure.message}
        </AppText>
      )}
      {progress && <ProgressBar fraction={progress.fraction} label={progress.label} />}
    </ListItem>
  );
}

function CalloutThumbnail({ photos }: Pick<LocalCallout, 'photos'>) {
  const [firstPhoto] = usePhotosWithUris(photos.slice(0, 1));
  if (!firstPhoto) return <IconTile icon="assignment" tone="neutral" size={THUMBNAIL_SIZE} />;
  return <PhotoImage photo={firstPhoto} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.field },
  tags: { marginVertical: SPACING.xs / 2 },
});
