import { insertRow } from '../support/test-server.ts';

/** An appointment on the test clock's default day, from 14:00 to 15:00. With `attendees`, it is a meeting. */
export async function createAppointment(owner, { attendees = [], ...values } = {}) {
  const appointment = await insertRow('appointments', {
    title: 'Roof survey',
    kind: attendees.length > 0 ? 'meeting' : 'appointment',
    date: '2027-06-02',
    startTime: '14:00',
    endTime: '15:00',
    ownerId: owner.id,
    ...values,
  });
  for (const attendee of attendees) {
    await insertRow('appointmentAttendees', { appointmentId: appointment.id, employeeId: attendee.id });
  }
  return appointment;
}

/** A call one hour before the test clock's default time. */
export function createCallLog(owner, client, values = {}) {
  return insertRow('callLogs', {
    at: '2027-06-02T07:00:00.000Z',
    direction: 'out',
    durationMin: 5,
    outcome: 'reached',
    ownerId: owner.id,
    clientId: client.id,
    ...values,
  });
}
