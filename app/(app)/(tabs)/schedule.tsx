export { ScheduleScreen as default } from '@/components/schedule/schedule-screen';
