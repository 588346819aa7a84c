import { useLocalSearchParams } from 'expo-router';
import { NewAppointmentScreen } from '@/components/appointments/appointment-form-screen';
import { RoleGuard } from '@/components/screens/role-guard';
import { appointmentPrefillSchema } from '@/lib/appointments/appointment-form';

export default function NewAppointmentRoute() {
  const prefill = appointmentPrefillSchema.parse(useLocalSearchParams());
  return (
    <RoleGuard requiredRole="sales">
      <NewAppointmentScreen {...prefill} />
    </RoleGuard>
  );
}
