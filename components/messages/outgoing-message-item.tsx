import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { discardMessage, retryMessage, useUploadProgress } from '@/hooks/messages/use-outgoing-messages';
import type { Attachment, OutgoingMessage } from '@/lib/messages/outbox-state';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { ProgressBar } from '../ui/progress-bar';
import { Column, Row } from '../ui/stack';
import { Bubble, BubblePhoto, BubbleRow, BubbleText, FileSummary } from './bubble';

const SENDING_FOOTER = { text: 'Sending…', icon: 'schedule' } as const;
const FAILED_FOOTER = { text: 'Not sent', icon: 'error' } as const;

interface OutgoingMessageItemProps {
  message: OutgoingMessage;
  isFirstOfSender: boolean;
}

/** A message that the server has not confirmed: sending, or failed. */
export function OutgoingMessageItem({ message, isFirstOfSender }: OutgoingMessageItemProps) {
  const { id, text, attachment, errorMessage } = message;
  const hasFailed = errorMessage !== undefined;
  return (
    <BubbleRow isFirstOfSender={isFirstOfSender}>
      <Bubble
        isOwn
        isPhotoOnly={attachment?.imageSize !== undefined}
        footer={hasFailed ? FAILED_FOOTER : SENDING_FOOTER}
      >
        {attachment && <AttachmentContent attachment={attachment} />}
        {text !== undefined && <BubbleText text={text} isOwn />}
      </Bubble>
      {attachment && !hasFailed && <UploadProgress attachment={attachment} />}
      {hasFailed && (
        <Column gap="xs" align="flex-end" style={styles.failure}>
          <AppText role="alert" variant="detailStrong" color="danger" style={styles.failureText}>
            {errorMessage}
          </AppText>
          <Row>
            <IconButton
              icon="delete-outline"
              label="Delete unsent message"
              color="secondaryText"
              onPress={() => void discardMessage(id)}
            />
            <AppButton variant="secondary" isCompact icon="refresh" label="Retry" onPress={() => retryMessage(id)} />
          </Row>
        </Column>
      )}
    </BubbleRow>
  );
}

function AttachmentContent({ attachment: { id, uri, imageSize, fileName, byteSize } }: { attachment: Attachment }) {
  if (imageSize) return <BubblePhoto photo={{ id, localUri: uri }} {...imageSize} />;
  return <FileSummary fileName={fileName} byteSize={byteSize} isOnAccent />;
}

function UploadProgress({ attachment }: { attachment: Attachment }) {
  const fraction = useUploadProgress(attachment.id);
  if (fraction === undefined) return null;
  return (
    <Row style={styles.progress}>
      <Column isFlexible>
        <ProgressBar fraction={fraction} label={`Uploading ${attachment.fileName}`} />
      </Column>
      <AppText aria-hidden variant="detailStrong" color="secondaryText" isCompact>
        {Math.round(fraction * 100)}%
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  failure: { paddingBottom: SPACING.sm },
  failureText: { textAlign: 'right' },
  progress: { alignSelf: 'flex-end', width: '60%', paddingBottom: SPACING.xs },
});
