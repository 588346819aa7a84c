import { router } from 'expo-router';
import { useAccount } from '@/hooks/auth/use-account';
import { useFormatters } from '@/hooks/use-calendar';
import type { Schemas } from '@/lib/api/types';
import { APPOINTMENT_KINDS } from '@/lib/appointments/labels';
import { joinDetails } from '@/lib/text';
import { IconTile } from '../ui/icon-tile';
import { ListItem } from '../ui/list-item';

interface AppointmentItemProps {
  appointment: Schemas['Appointment'];
  /** For a list that is not grouped by day. */
  showsDate?: boolean;
}

export function AppointmentItem({ appointment, showsDate }: AppointmentItemProps) {
  const { id, title, kind, date, start, end, clientName, location, ownerId, ownerName } = appointment;
  const [{ profile }, { formatDay, formatTime }] = [useAccount(), useFormatters()];
  const { label: kindLabel, icon, tone } = APPOINTMENT_KINDS[kind];
  return (
    <ListItem
      leading={<IconTile icon={icon} tone={tone} />}
      label={title}
      description={joinDetails(
        showsDate && formatDay(date),
        `${formatTime(start)}–${formatTime(end)}`,
        kind === 'meeting' && kindLabel,
        clientName ?? location,
        ownerId !== profile.id && ownerName,
      )}
      onPress={() => router.push(`/appointments/${id}`)}
    />
  );
}
