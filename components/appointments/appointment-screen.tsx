import { router } from 'expo-router';
import { useAppointment, useDeleteAppointment } from '@/hooks/appointments/use-appointments';
import { useAccount } from '@/hooks/auth/use-account';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { APPOINTMENT_KINDS } from '@/lib/appointments/labels';
import { openMaps } from '@/services/links';
import { CallableClientItem } from '../call-logs/callable-client-item';
import { DetailScreen } from '../screens/detail-screen';
import { goBack } from '../screens/navigation-header';
import { AppText } from '../ui/app-text';
import { TextCard } from '../ui/card';
import { EmployeeAvatar } from '../ui/employee-avatar';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Row } from '../ui/stack';
import { StatusTag } from '../ui/status-tag';
import { EditDeleteMenu } from './edit-delete-menu';

type Appointment = Schemas['Appointment'];

export function AppointmentScreen({ id }: { id: string }) {
  return (
    <DetailScreen
      query={useAppointment(id)}
      getChrome={(appointment) => ({
        title: appointment.title,
        headerRight: <AppointmentMenu appointment={appointment} />,
      })}
    >
      {(appointment) => <AppointmentDetails appointment={appointment} />}
    </DetailScreen>
  );
}

function AppointmentDetails({ appointment }: { appointment: Appointment }) {
  const { kind, date, start, end, location, clientId, clientName, clientPhone, notes, attendees } = appointment;
  const [{ profile }, { formatDay, formatTime }] = [useAccount(), useFormatters()];
  const owner = { id: appointment.ownerId, name: appointment.ownerName, photoUrl: appointment.ownerPhotoUrl };
  const participants = kind === 'meeting' || owner.id !== profile.id ? [owner, ...attendees] : [];

  return (
    <>
      <Row canWrap>
        <StatusTag {...APPOINTMENT_KINDS[kind]} />
        <AppText variant="secondary" color="secondaryText">
          {formatDay(date)}, {formatTime(start)}–{formatTime(end)}
        </AppText>
      </Row>
      <ListSection>
        {location !== '' && (
          <ListItem icon="place" label={location} trailingIcon="north-east" onPress={() => void openMaps(location)} />
        )}
        {clientId !== null && <CallableClientItem id={clientId} name={clientName ?? ''} phone={clientPhone} />}
        {clientId === null && kind === 'appointment' && <ListItem icon="person" label="Client" value="None" />}
      </ListSection>
      {notes !== '' && <TextCard label="Notes" text={notes} />}
      <ListSection title="People">
        {participants.map((employee) => (
          <ListItem
            key={employee.id}
            leading={<EmployeeAvatar employee={employee} size="small" />}
            label={employee.name}
            value={employee.id === owner.id ? 'Organiser' : undefined}
            onPress={() => router.push(`/employees/${employee.id}`)}
          />
        ))}
      </ListSection>
    </>
  );
}

function AppointmentMenu({ appointment }: { appointment: Appointment }) {
  const { id, kind, title, attendees, allowedActions } = appointment;
  const deleteAppointment = useDeleteAppointment(appointment, goBack);

  return (
    <EditDeleteMenu
      recordName={APPOINTMENT_KINDS[kind].label}
      allowedActions={allowedActions}
      editHref={`/appointments/${id}/edit`}
      deleteMessage={`“${title}” will be removed from ${attendees.length > 0 ? 'everyone’s' : 'the'} schedule.`}
      onDelete={deleteAppointment.run}
    />
  );
}
