import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppointments } from '@/hooks/appointments/use-appointments';
import { useHasRole } from '@/hooks/auth/use-account';
import { useCallLogs } from '@/hooks/call-logs/use-call-logs';
import { CallLogItem } from '../call-logs/call-log-item';
import { QueryContent } from '../screens/query-content';
import type { ListQuery } from '../screens/query-list';
import { ListItem } from '../ui/list-item';
import { ListSection, SectionLabel } from '../ui/list-section';
import { Column } from '../ui/stack';
import { AppointmentItem } from './appointment-item';

const PAGE_SIZE = 5;

/** The appointments and calls of a client that the viewer may see. A field employee sees only their own meetings. */
export function ClientSalesSections({ clientId }: { clientId: string }) {
  const isSales = useHasRole('sales');
  const appointmentQuery = useAppointments({ clientId, order: 'desc', limit: PAGE_SIZE });
  if (!isSales && !appointmentQuery.data?.length) return null;

  const openForm = () => router.push({ pathname: '/appointments/new', params: { clientId } });
  return (
    <>
      <PagedSection
        title="Appointments"
        query={appointmentQuery}
        renderItem={(appointment) => <AppointmentItem key={appointment.id} appointment={appointment} showsDate />}
        addAction={isSales ? { label: 'New appointment', onPress: openForm } : undefined}
      />
      {isSales && <ClientCallsSection clientId={clientId} />}
    </>
  );
}

function ClientCallsSection({ clientId }: { clientId: string }) {
  const openForm = () => router.push({ pathname: '/call-logs/new', params: { clientId } });
  return (
    <PagedSection
      title="Calls"
      query={useCallLogs({ clientId, limit: PAGE_SIZE })}
      renderItem={(callLog) => <CallLogItem key={callLog.id} callLog={callLog} isTitledByDate />}
      addAction={{ label: 'Log a call', onPress: openForm }}
    />
  );
}

interface PagedSectionProps<Item> {
  title: string;
  query: ListQuery<Item>;
  renderItem(item: Item): ReactElement;
  addAction?: { label: string; onPress(): void };
}

function PagedSection<Item>({ title, query, renderItem, addAction }: PagedSectionProps<Item>) {
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <QueryContent query={query} skeletonRowCount={1}>
        {(items) => (
          <ListSection>
            {items.map(renderItem)}
            {query.hasNextPage && (
              <ListItem
                icon="expand-more"
                label={`Show earlier ${title.toLowerCase()}`}
                trailing={null}
                isDisabled={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage?.()}
              />
            )}
            {addAction && <ListItem icon="add" color="accent" trailing={null} {...addAction} />}
          </ListSection>
        )}
      </QueryContent>
    </Column>
  );
}
