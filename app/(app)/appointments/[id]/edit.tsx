import { useLocalSearchParams } from 'expo-router';
import { EditAppointmentScreen } from '@/components/appointments/appointment-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';

export default function EditAppointmentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard requiredRole="sales">
      <EditAppointmentScreen id={id} />
    </RoleGuard>
  );
}
