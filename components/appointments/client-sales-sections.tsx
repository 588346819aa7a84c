import { router } from 'expo-router';
import { useAppointments } from '@/hooks/appointments/use-appointments';
import { useHasRole } from '@/hooks/auth/use-account';
import { useCallLogs } from '@/hooks/call-logs/use-call-logs';
import { CallLogItem } from '../call-logs/call-log-item';
import { RelatedSection } from '../directory/related-section';
import { AppointmentItem } from './appointment-item';

/** The appointments and calls of a client that the viewer may see. A field employee sees only their own meetings. */
export function ClientSalesSections({ clientId }: { clientId: string }) {
  const isSales = useHasRole('sales');
  const appointmentQuery = useAppointments({ clientId, order: 'desc' });
  if (!isSales && !appointmentQuery.data?.length) return null;

  const openForm = () => router.push({ pathname: '/appointments/new', params: { clientId } });
  return (
    <>
      <RelatedSection
        title="Appointments"
        query={appointmentQuery}
        renderItem={(appointment) => <AppointmentItem appointment={appointment} showsDate />}
        addAction={isSales && { label: 'New appointment', onPress: openForm }}
      />
      {isSales && <ClientCallsSection clientId={clientId} />}
    </>
  );
}

function ClientCallsSection({ clientId }: { clientId: string }) {
  const openForm = () => router.push({ pathname: '/call-logs/new', params: { clientId } });
  return (
    <RelatedSection
      title="Calls"
      query={useCallLogs({ clientId })}
      renderItem={(callLog) => <CallLogItem callLog={callLog} isTitledByDate />}
      addAction={{ label: 'Log a call', onPress: openForm }}
    />
  );
}
