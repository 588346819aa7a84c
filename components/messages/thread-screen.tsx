import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { useConversation } from '@/hooks/messages/use-conversations';
import { useThread } from '@/hooks/messages/use-thread';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Conversation } from '@/lib/messages/thread';
import { getVisibleData, QueryPlaceholder } from '../screens/query-content';
import { RecordLoader } from '../screens/record-loader';
import { ScreenBackground } from '../screens/screen-frame';
import { Notice } from '../ui/notice';
import { OfflineBanner, useLastUpdatedLabel } from '../ui/offline-banner';
import { Column } from '../ui/stack';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { ThreadHeader } from './thread-header';

export function ThreadScreen({ id }: { id: string }) {
  const conversationQuery = useConversation(id);
  const thread = useThread(id);
  return (
    <RecordLoader query={conversationQuery}>
      {(conversation) => <Thread key={id} conversation={conversation} thread={thread} />}
    </RecordLoader>
  );
}

function Thread({ conversation, thread }: { conversation: Conversation; thread: ReturnType<typeof useThread> }) {
  const [insets, isOnline] = [useSafeAreaInsets(), useIsOnline()];
  const lastUpdated = useLastUpdatedLabel(thread.dataUpdatedAt);
  const messages = getVisibleData(thread);
  return (
    <ScreenBackground>
      <ThreadHeader conversation={conversation} statusText={messages && !isOnline ? lastUpdated : undefined} />
      {/* The keyboard covers the bottom inset, so the offset takes it back. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.content}>
        {messages && isOnline && thread.error !== null && (
          <Column style={styles.notice}>
            <OfflineBanner query={thread} />
          </Column>
        )}
        <Column isFlexible>
          {messages ? (
            <MessageList conversation={conversation} messages={messages} pagination={thread} />
          ) : (
            <ScrollView contentContainerStyle={styles.notice}>
              <QueryPlaceholder query={thread} rowCount={3} />
            </ScrollView>
          )}
        </Column>
        <Column style={{ paddingBottom: insets.bottom }}>
          {conversation.allowedActions.includes('send') ? (
            <Composer conversationId={conversation.id} onRetryConnection={() => void thread.refetch()} />
          ) : (
            <Column style={styles.notice}>
              <Notice icon="person-off">This colleague no longer works here.</Notice>
            </Column>
          )}
        </Column>
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  notice: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
