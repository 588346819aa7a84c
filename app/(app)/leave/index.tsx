export { LeaveListScreen as default } from '@/components/leave/leave-list-screen';
