export { NewGroupScreen as default } from '@/components/messages/new-group-screen';
