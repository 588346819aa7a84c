import { randomUUID } from 'node:crypto';
import { buildJob } from './jobs';

/** An appointment of the default employee on the default day, from 14:00 to 15:00. */
export function buildAppointment(values = {}) {
  return {
    id: randomUUID(),
    ownerId: 'employee-1',
    ownerName: 'Sam Rivière',
    ownerPhotoUrl: null,
    title: 'Roof survey',
    kind: 'appointment',
    clientId: null,
    clientName: null,
    clientPhone: null,
    date: '2027-06-02',
    start: '14:00',
    end: '15:00',
    location: '',
    notes: '',
    attendeeIds: [],
    attendees: [],
    allowedActions: ['edit', 'delete'],
    ...values,
  };
}

export function buildCallLog(values = {}) {
  return {
    id: randomUUID(),
    ownerId: 'employee-1',
    ownerName: 'Sam Rivière',
    clientId: 'client-1',
    clientName: 'Orchard Residences',
    clientPhone: '+33 4 65 71 10 01',
    at: '2027-06-02T07:00:00.000Z',
    direction: 'out',
    durationMin: 5,
    outcome: 'reached',
    notes: '',
    followUpDate: null,
    allowedActions: ['edit', 'delete'],
    ...values,
  };
}

/** `buildJob()` with its one work period. */
export function buildScheduleJob(values = {}) {
  const job = buildJob(values);
  return { workPeriods: [{ date: '2027-06-02', start: job.start, end: job.end }], ...job };
}

export function buildSchedule(values = {}) {
  return { employees: [], jobs: [], appointments: [], leave: [], ...values };
}
