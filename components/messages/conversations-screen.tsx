import { router } from 'expo-router';
import { useState } from 'react';
import { useConversations } from '@/hooks/messages/use-conversations';
import { ListScreen } from '../screens/list-screen';
import { NO_MATCHES, type EmptyViewProps } from '../ui/empty-view';
import { SearchBar } from '../ui/search-bar';
import { ConversationItem } from './conversation-item';

const NO_CONVERSATIONS: EmptyViewProps = {
  icon: 'forum',
  title: 'No conversations yet',
  message: 'Tap New message to write to a colleague or start a group for your crew.',
};

export function ConversationsScreen() {
  const [searchText, setSearchText] = useState('');
  const query = useConversations(searchText);
  return (
    <ListScreen
      isTab
      title="Messages"
      floatingAction={{ label: 'New message', icon: 'edit', onPress: () => router.push('/conversations/new') }}
      header={<SearchBar value={searchText} placeholder="Colleague or group" onChange={setSearchText} />}
      query={query}
      empty={
        searchText.trim() === ''
          ? NO_CONVERSATIONS
          : { ...NO_MATCHES, message: 'Try the name of a colleague or a group.' }
      }
      renderItem={(conversation) => <ConversationItem conversation={conversation} />}
    />
  );
}
