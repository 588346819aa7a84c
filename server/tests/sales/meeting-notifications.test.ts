import { expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createAppointment } from '../factories/sales.ts';
import { listRows, requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

async function createMeeting(values) {
  const [owner, attendee] = [await createEmployee({ role: 'sales' }), await createEmployee()];
  const { id } = await createAppointment(owner, { attendees: [attendee], ...values });
  return { owner, attendee, path: `/appointments/${id}` };
}

async function listNotificationTitles(employee) {
  const notifications = await listRows('notifications', { employeeId: employee.id });
  return notifications.map(({ title }) => title);
}

it('notifies the attendees of a new meeting', async () => {
  const attendee = await createEmployee();
  const { body } = await requestAs(await createEmployee({ role: 'sales' }))
    .post('/appointments')
    .send({
      title: 'Safety briefing',
      kind: 'meeting',
      date: '2027-06-03',
      start: '09:00',
      end: '10:00',
      location: 'Depot',
      attendeeIds: [attendee.id],
    });
  expect(await listRows('notifications')).toMatchObject([
    {
      employeeId: attendee.id,
      title: 'New meeting',
      body: 'Safety briefing · Thursday 3 June, 09:00–10:00 · Depot',
      target: `/appointments/${body.id}`,
    },
  ]);
});

it.each([
  [{ date: '2027-06-04' }, ['Meeting moved']],
  [{ end: '16:00' }, ['Meeting moved']],
  [{ location: 'Office' }, ['Meeting updated']],
  [{ attendeeIds: [] }, ['Removed from a meeting']],
  [{ title: 'Roof survey' }, []],
])('for the change %j sends an attendee %j', async (changes, expectedTitles) => {
  const { owner, attendee, path } = await createMeeting();
  await requestAs(owner).patch(path).send(changes).expect(200);
  expect(await listNotificationTitles(attendee)).toEqual(expectedTitles);
});

it('sends only the invitation to an attendee who is added during a move', async () => {
  const { owner, path } = await createMeeting();
  const newAttendee = await createEmployee();
  await requestAs(owner)
    .patch(path)
    .send({ date: '2027-06-04', attendeeIds: [newAttendee.id] });
  expect(await listNotificationTitles(newAttendee)).toEqual(['New meeting']);
});

it('notifies the owner of an edit by their manager', async () => {
  const { owner, path } = await createMeeting();
  await requestAs(await createEmployee({ role: 'manager' }))
    .patch(path)
    .send({ date: '2027-06-04' });
  expect(await listNotificationTitles(owner)).toEqual(['Meeting moved']);
});

it('targets the schedule when a meeting is deleted', async () => {
  const { owner, attendee, path } = await createMeeting();
  await requestAs(owner).delete(path);
  expect(await listRows('notifications')).toMatchObject([
    { employeeId: attendee.id, title: 'Meeting cancelled', target: '/schedule' },
  ]);
});

it('sends nothing for an edit of a past meeting', async () => {
  const { owner, path } = await createMeeting({ date: '2027-06-01' });
  await requestAs(owner).patch(path).send({ notes: 'Minutes' }).expect(200);
  expect(await listRows('notifications')).toEqual([]);
});
