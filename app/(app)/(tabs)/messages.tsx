export { ConversationsScreen as default } from '@/components/messages/conversations-screen';
