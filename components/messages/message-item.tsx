import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import { useShareMessageFile } from '@/hooks/messages/use-thread';
import { useFormatters } from '@/hooks/use-calendar';
import { describeReaders } from '@/lib/messages/presentation';
import { getReadReceipt, type Conversation, type Message } from '@/lib/messages/thread';
import { AppText } from '../ui/app-text';
import { Touchable } from '../ui/touchable';
import { Bubble, BubblePhoto, BubbleRow, BubbleText, FileSummary } from './bubble';

const SENT_STATUS = { icon: 'done', iconLabel: 'Sent' } as const;
const READ_STATUS = { icon: 'done-all', iconLabel: 'Read' } as const;

interface MessageItemProps {
  conversation: Conversation;
  message: Message;
  isFirstOfSender: boolean;
  /** An own message at the end of the thread names its readers. */
  isNewest: boolean;
  onOpenPhoto(messageId: string): void;
}

export function MessageItem({ conversation, message, isFirstOfSender, isNewest, onOpenPhoto }: MessageItemProps) {
  const { id, kind, text, fileUrl, senderName } = message;
  const { formatInstantTime } = useFormatters();
  const isOwn = useAccount().profile.id === message.senderId;
  const status = getReadReceipt(conversation, message).isReadByAll ? READ_STATUS : SENT_STATUS;
  const readersText = isOwn && isNewest ? describeReaders(conversation, message) : null;

  return (
    <BubbleRow isFirstOfSender={isFirstOfSender}>
      <Bubble
        isOwn={isOwn}
        isPhotoOnly={kind === 'image' && text === null}
        senderName={conversation.isGroup && isFirstOfSender && !isOwn ? senderName : undefined}
        footer={{ text: formatInstantTime(message.sentAt), ...(isOwn && status) }}
      >
        {kind === 'image' && fileUrl !== null && (
          <Touchable aria-label={`Photo from ${senderName}`} onPress={() => onOpenPhoto(id)}>
            <BubblePhoto
              photo={{ id, url: fileUrl }}
              width={message.imageWidth ?? 1}
              height={message.imageHeight ?? 1}
            />
          </Touchable>
        )}
        {kind === 'file' && fileUrl !== null && <FileButton message={message} url={fileUrl} isOwn={isOwn} />}
        {text !== null && <BubbleText text={text} isOwn={isOwn} />}
      </Bubble>
      {readersText !== null && (
        <AppText variant="detail" color="secondaryText" style={{ textAlign: 'right' }}>
          {readersText}
        </AppText>
      )}
    </BubbleRow>
  );
}

function FileButton({ message, url, isOwn }: { message: Message; url: string; isOwn: boolean }) {
  const sharing = useShareMessageFile();
  const fileName = message.fileName ?? 'File';
  return (
    <Touchable
      accessibilityHint="Opens the file in the share sheet"
      aria-busy={sharing.isPending}
      disabled={sharing.isPending}
      onPress={() => sharing.run({ url, fileName, mimeType: message.fileContentType ?? 'application/octet-stream' })}
      style={{ paddingTop: SPACING.xs }}
    >
      <FileSummary
        fileName={fileName}
        byteSize={message.fileByteSize ?? 0}
        isOnAccent={isOwn}
        isLoading={sharing.isPending}
      />
    </Touchable>
  );
}
