export { NewConversationScreen as default } from '@/components/messages/new-conversation-screen';
