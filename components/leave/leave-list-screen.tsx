import { router } from 'expo-router';
import { useOwnLeaveRequests } from '@/hooks/leave/use-leave-requests';
import { useToday } from '@/hooks/use-calendar';
import { ListScreen } from '../screens/list-screen';
import { LeaveRequestItem } from './leave-request-item';

export function LeaveListScreen() {
  const today = useToday();
  return (
    <ListScreen
      title="Leave"
      query={useOwnLeaveRequests()}
      floatingAction={{ label: 'Ask for leave', onPress: () => router.push('/leave/new') }}
      getSectionTitle={({ startDate }) => (startDate > today ? 'Upcoming' : 'Current and past')}
      empty={{
        icon: 'beach-access',
        title: 'No leave requests yet',
        message: 'Ask for leave, and your manager’s answer will show up here.',
      }}
      renderItem={(request) => <LeaveRequestItem request={request} />}
    />
  );
}
