import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, ScrollView } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import { useOutgoingMessages } from '@/hooks/messages/use-outgoing-messages';
import { useMarkRead } from '@/hooks/messages/use-thread';
import { useTimeZone } from '@/hooks/use-calendar';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { getReadCursor, type Conversation, type Message } from '@/lib/messages/thread';
import { buildThreadRows, type ThreadRow } from '@/lib/messages/thread-rows';
import { PhotoViewer } from '../photos/photo-viewer';
import type { ListQuery } from '../screens/query-list';
import { EmptyView } from '../ui/empty-view';
import { IconButton } from '../ui/icon-button';
import { MessageItem } from './message-item';
import { OutgoingMessageItem } from './outgoing-message-item';
import { DaySeparator, UnreadSeparator } from './separators';

/** Within this distance of the newest message, the list follows new ones and marks them read. */
const END_DISTANCE = 120;

interface MessageListProps {
  conversation: Conversation;
  /** Newest first. */
  messages: Message[];
  pagination: Pick<ListQuery<Message>, 'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'>;
}

export function MessageList({ conversation, messages, pagination }: MessageListProps) {
  const [styles, colors, timeZone] = [useStyles(), useTheme(), useTimeZone()];
  const employeeId = useAccount().profile.id;
  const outgoingMessages = useOutgoingMessages(conversation.id);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isEndVisible, setIsEndVisible] = useState(true);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  // The divider stays where it was when the thread opened.
  const [readCursor] = useState(conversation.unreadCount > 0 ? getReadCursor(conversation, employeeId) : null);
  useMarkRead(conversation, messages, isEndVisible);

  const newestOutgoingId = outgoingMessages.at(-1)?.id;
  useEffect(() => {
    if (newestOutgoingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestOutgoingId]);

  const rows = buildThreadRows({ messages, outgoingMessages, employeeId, readCursor, timeZone });
  if (rows.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={[styles.content, styles.centered]}>
        <EmptyView icon="waving-hand" title="No messages yet" message="Write a message, or send a photo or a file." />
      </ScrollView>
    );
  }

  function renderRow({ item: row, index }: { item: ThreadRow; index: number }) {
    switch (row.type) {
      case 'day':
        return <DaySeparator date={row.date} />;
      case 'unread':
        return <UnreadSeparator />;
      case 'outgoing':
        return <OutgoingMessageItem message={row.message} isFirstOfSender={row.isFirstOfSender} />;
      case 'message':
        return (
          <MessageItem
            conversation={conversation}
            message={row.message}
            isFirstOfSender={row.isFirstOfSender}
            isNewest={index === 0}
            onOpenPhoto={setOpenPhotoId}
          />
        );
    }
  }

  return (
    <>
      {/* `inverted` keeps the newest message in place as the keyboard opens. */}
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={20}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: END_DISTANCE }}
        onScroll={({ nativeEvent }) => setIsEndVisible(nativeEvent.contentOffset.y <= END_DISTANCE)}
        scrollEventThrottle={100}
        onEndReached={() => pagination.hasNextPage && !pagination.isFetchingNextPage && pagination.fetchNextPage?.()}
        onEndReachedThreshold={1}
        ListFooterComponent={
          pagination.isFetchingNextPage ? (
            <ActivityIndicator
              aria-label="Loading older messages"
              color={colors.secondaryText}
              style={styles.spinner}
            />
          ) : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isEndVisible && (
        <IconButton
          icon="keyboard-arrow-down"
          label="Go to the latest message"
          badgeCount={conversation.unreadCount}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.latestButton}
        />
      )}
      {openPhotoId !== null && (
        <ThreadPhotoViewer messages={messages} photoId={openPhotoId} onClose={() => setOpenPhotoId(null)} />
      )}
    </>
  );
}

/** Swipes through the photos that are loaded, oldest first. */
function ThreadPhotoViewer({ messages, photoId, onClose }: { messages: Message[]; photoId: string; onClose(): void }) {
  const photos = messages
    .flatMap(({ id, kind, fileUrl, text }) =>
      kind === 'image' && fileUrl ? { id, url: fileUrl, caption: text ?? '' } : [],
    )
    .reverse();
  return <PhotoViewer photos={photos} initialIndex={photos.findIndex(({ id }) => id === photoId)} onClose={onClose} />;
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  centered: { flexGrow: 1, justifyContent: 'center' },
  spinner: { padding: SPACING.lg },
  latestButton: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.cardFill,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
