import type { StatusAppearance } from '@/constants/statuses';
import type { Schemas } from '../api/types';

export const APPOINTMENT_KINDS: Record<Schemas['Appointment']['kind'], Required<StatusAppearance>> = {
  appointment: { label: 'Appointment', tone: 'warning', icon: 'handshake' },
  meeting: { label: 'Meeting', tone: 'info', icon: 'groups' },
};
