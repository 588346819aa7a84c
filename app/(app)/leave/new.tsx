export { LeaveFormScreen as default } from '@/components/leave/leave-form-screen';
