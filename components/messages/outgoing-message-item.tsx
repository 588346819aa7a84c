import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { discardMessage, retryMessage, useUploadProgress } from '@/hooks/messages/use-outgoing-messages';
import type { Attachment, OutgoingMessage } from '@/lib/messages/outbox-state';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { ProgressBar } from '../ui/progress-bar';
import { Column, Row } from '../ui/stack';
import { Bubble, BubblePhoto, BubbleText, FileSummary } from './bubble';

/** A message that the server has not confirmed: sending, or failed. */
export function OutgoingMessageItem({ message: { id, text, attachment, errorMessage } }: { message: OutgoingMessage }) {
  const hasFailed = errorMessage !== undefined;
  return (
    <Column gap="xs" style={styles.item}>
      <Bubble
        isOwn
        isPhotoOnly={attachment?.imageSize !== undefined}
        footer={{ text: hasFailed ? 'Not sent' : 'Sending…' }}
      >
        {attachment && <AttachmentContent attachment={attachment} />}
        {text !== undefined && <BubbleText text={text} isOwn />}
      </Bubble>
      {attachment && !hasFailed && <UploadProgress attachment={attachment} />}
      {hasFailed && (
        <Row justify="flex-end">
          <AppText role="alert" variant="detailStrong" color="danger">
            {errorMessage}
          </AppText>
          <IconButton
            icon="delete-outline"
            label="Delete unsent message"
            color="secondaryText"
            onPress={() => void discardMessage(id)}
          />
          <AppButton variant="secondary" isCompact icon="refresh" label="Retry" onPress={() => retryMessage(id)} />
        </Row>
      )}
    </Column>
  );
}

function AttachmentContent({ attachment: { id, uri, imageSize, fileName, byteSize } }: { attachment: Attachment }) {
  if (imageSize) return <BubblePhoto photo={{ id, localUri: uri }} {...imageSize} />;
  return <FileSummary fileName={fileName} byteSize={byteSize} isOnAccent />;
}

function UploadProgress({ attachment }: { attachment: Attachment }) {
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={useUploadProgress(attachment.id)} label={`Uploading ${attachment.fileName}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.xs },
  progress: { alignSelf: 'flex-end', width: '50%' },
});
