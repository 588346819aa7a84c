import type { RequestContext } from '../../context.ts';
import { getToday } from '../../time/calendar.ts';
import { formatDate } from '../../time/format.ts';
import { sendNotifications } from '../notifications/send.ts';
import type { Appointment } from './schemas.ts';

const KIND_LABELS = { meeting: 'Meeting', appointment: 'Appointment' } as const;
const TIME_FIELDS = ['date', 'start', 'end'] as const;
const DETAIL_FIELDS = ['title', 'kind', 'clientId', 'location', 'notes'] as const;

/** Where a notification leads when its recipient can no longer open the appointment. */
const SCHEDULE_TARGET = '/schedule';

export async function notifyAppointmentCreated(context: RequestContext, appointment: Appointment): Promise<void> {
  if (isPast(context, appointment)) return;
  await sendScheduleNotifications(context, appointment.attendeeIds, 'New meeting', appointment);
}

export async function notifyAppointmentUpdated(
  context: RequestContext,
  previous: Appointment,
  current: Appointment,
): Promise<void> {
  if (isPast(context, previous) && isPast(context, current)) return;

  const addedIds = current.attendeeIds.filter((id) => !previous.attendeeIds.includes(id));
  const removedIds = previous.attendeeIds.filter((id) => !current.attendeeIds.includes(id));
  await sendScheduleNotifications(context, addedIds, 'New meeting', current);
  await sendScheduleNotifications(context, removedIds, 'Removed from a meeting', previous, SCHEDULE_TARGET);

  const isMoved = TIME_FIELDS.some((field) => previous[field] !== current[field]);
  if (!isMoved && DETAIL_FIELDS.every((field) => previous[field] === current[field])) return;
  const remainingIds = listParticipantIds(current).filter((id) => !addedIds.includes(id));
  const title = `${KIND_LABELS[current.kind]} ${isMoved ? 'moved' : 'updated'}`;
  await sendScheduleNotifications(context, remainingIds, title, current);
}

export async function notifyAppointmentDeleted(context: RequestContext, appointment: Appointment): Promise<void> {
  if (isPast(context, appointment)) return;
  const title = `${KIND_LABELS[appointment.kind]} cancelled`;
  await sendScheduleNotifications(context, listParticipantIds(appointment), title, appointment, SCHEDULE_TARGET);
}

function isPast(context: RequestContext, { date }: Appointment): boolean {
  return date < getToday(context);
}

function listParticipantIds({ ownerId, attendeeIds }: Appointment): string[] {
  return [ownerId, ...attendeeIds];
}

function sendScheduleNotifications(
  context: RequestContext,
  employeeIds: string[],
  title: string,
  appointment: Appointment,
  target = `/appointments/${appointment.id}`,
): Promise<void> {
  const time = `${formatDate(appointment.date)}, ${appointment.start}–${appointment.end}`;
  const body = [appointment.title, time, appointment.location].filter(Boolean).join(' · ');
  return sendNotifications(context, { employeeIds, category: 'schedule', title, body, target });
}
