import type { Context } from '../../src/context.ts';
import { createAppointment } from '../../src/modules/appointments/service.ts';
import { createCallLog } from '../../src/modules/call-logs/service.ts';
import { addDaysToDate, getToday, toInstant } from '../../src/time/calendar.ts';
import { createActorContext, type SampleCompany, type SeedStep } from './sample-company.ts';

const APPOINTMENTS = [
  {
    title: 'Roof survey',
    client: 'parish',
    dayOffset: -2,
    start: '14:00',
    end: '15:30',
    notes: 'About 40 slipped slates on the nave. Quote promised within a week.',
  },
  {
    title: 'Quote for the south slope',
    client: 'orchard',
    dayOffset: 0,
    start: '11:00',
    end: '12:00',
    notes: 'Bring the clay tile samples. The board votes at the end of the month.',
  },
  { title: 'Skylight options', client: 'nguyen', dayOffset: 0, start: '14:00', end: '15:00', notes: '' },
  {
    title: 'Maintenance contract renewal',
    client: 'logistics',
    dayOffset: 1,
    start: '09:30',
    end: '10:30',
    notes: 'Two visits a year, gutters included.',
  },
  { title: 'Leak survey findings', client: 'school', dayOffset: 4, start: '16:30', end: '17:30', notes: '' },
] as const;

const MEETINGS = [
  {
    title: 'Safety briefing',
    owner: 'manager',
    attendees: ['foreman', 'roofer', 'apprentice'],
    dayOffset: 0,
    start: '09:00',
    end: '10:00',
    location: 'Depot',
    notes: 'Harness checks and the new ladder ties. Bring your own harness.',
  },
  {
    title: 'Quote review',
    owner: 'sales',
    attendees: ['manager', 'foreman'],
    dayOffset: 3,
    start: '17:00',
    end: '17:45',
    location: 'Office',
    notes: 'Labour and scaffolding for St Anne’s.',
  },
] as const;

const CALLS = [
  {
    client: 'parish',
    dayOffset: -6,
    time: '10:15',
    followUpDayOffset: null,
    values: {
      direction: 'in',
      durationMin: 8,
      outcome: 'reached',
      notes: 'Slates down after the storm. Survey booked.',
    },
  },
  {
    client: 'bakery',
    dayOffset: -3,
    time: '15:40',
    followUpDayOffset: 0,
    values: {
      direction: 'out',
      durationMin: 1,
      outcome: 'voicemail',
      notes: 'Ask about the quote for the rear gutter.',
    },
  },
  {
    client: 'garnier',
    dayOffset: -1,
    time: '09:05',
    followUpDayOffset: null,
    values: { direction: 'out', durationMin: 0, outcome: 'no_answer', notes: '' },
  },
  {
    client: 'logistics',
    dayOffset: -1,
    time: '16:20',
    followUpDayOffset: 7,
    values: { direction: 'out', durationMin: 12, outcome: 'reached', notes: 'Wants a price for the second warehouse.' },
  },
] as const;

export const seedSales: SeedStep = async (context, company) => {
  await seedAppointments(context, company);
  await seedCallLogs(context, company);
};

async function seedAppointments(context: Context, { employees, clients }: SampleCompany) {
  const today = getToday(context);
  for (const { client, dayOffset, ...values } of APPOINTMENTS) {
    await createAppointment(createActorContext(context, employees.sales), {
      ...values,
      clientId: clients[client].id,
      location: clients[client].address,
      date: addDaysToDate(today, dayOffset),
    });
  }
  for (const { owner, attendees, dayOffset, ...values } of MEETINGS) {
    await createAppointment(createActorContext(context, employees[owner]), {
      ...values,
      kind: 'meeting',
      attendeeIds: attendees.map((key) => employees[key].id),
      date: addDaysToDate(today, dayOffset),
    });
  }
}

async function seedCallLogs(context: Context, { employees, clients }: SampleCompany) {
  const today = getToday(context);
  for (const { client, dayOffset, time, followUpDayOffset, values } of CALLS) {
    await createCallLog(createActorContext(context, employees.sales), {
      ...values,
      clientId: clients[client].id,
      at: toInstant(addDaysToDate(today, dayOffset), time, context.timeZone),
      followUpDate: followUpDayOffset === null ? null : addDaysToDate(today, followUpDayOffset),
    });
  }
}
