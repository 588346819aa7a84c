import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.ts';
import { createEmployee } from '../factories/employees.ts';
import { createAppointment } from '../factories/sales.ts';
import { listRows, requestAs, setUpTestServer, updateRow } from '../support/test-server.ts';

setUpTestServer();

const INPUT = { title: 'Roof survey', date: '2027-06-03', start: '09:00', end: '10:00' };

const createSalesEmployee = () => createEmployee({ role: 'sales' });
const postAppointment = (employee, values) =>
  requestAs(employee)
    .post('/appointments')
    .send({ ...INPUT, ...values });

async function listTitles(employee, query = {}) {
  const { body } = await requestAs(employee).get('/appointments').query(query).expect(200);
  return body.items.map(({ title }) => title);
}

describe('POST /appointments', () => {
  it('creates an appointment without a client', async () => {
    const owner = await createSalesEmployee();
    expect(await postAppointment(owner)).toMatchObject({
      status: 201,
      body: { ...INPUT, ownerId: owner.id, kind: 'appointment', clientId: null, allowedActions: ['edit', 'delete'] },
    });
  });

  it('returns the name and phone of the client', async () => {
    const owner = await createSalesEmployee();
    const client = await createClient(owner, { phone: '04 65 71 10 01' });
    const { body } = await postAppointment(owner, { clientId: client.id });
    expect(body).toMatchObject({ clientName: client.name, clientPhone: client.phone });
  });

  it.each([
    ['09:00', '09:01', 201],
    ['23:00', '24:00', 201],
    ['09:00', '09:00', 422],
    ['09:00', '08:59', 422],
    ['24:00', '24:00', 422],
  ])('for start %s and end %s returns %i', async (start, end, expectedStatus) => {
    const response = await postAppointment(await createSalesEmployee(), { start, end });
    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    { title: ' ' },
    { date: '2027-02-30' },
    { kind: 'visit' },
    { clientId: randomUUID() },
    { kind: 'meeting', attendeeIds: [randomUUID()] },
  ])('returns 422 for %j', async (values) => {
    expect((await postAppointment(await createSalesEmployee(), values)).status).toBe(422);
  });

  it('accepts an overlap with another appointment', async () => {
    const owner = await createSalesEmployee();
    await postAppointment(owner).expect(201);
    expect((await postAppointment(owner)).status).toBe(201);
  });

  it('stores one appointment for a replay of id', async () => {
    const owner = await createSalesEmployee();
    const id = randomUUID();
    await Promise.all([postAppointment(owner, { id }), postAppointment(owner, { id })]);
    expect(await listRows('appointments')).toHaveLength(1);
  });

  it('returns 422 for attendees when kind is appointment', async () => {
    const { id } = await createEmployee();
    const { body } = await postAppointment(await createSalesEmployee(), { attendeeIds: [id] });
    expect(body.fieldErrors).toEqual({ attendeeIds: 'Only a meeting can have attendees.' });
  });

  it('omits the owner from attendeeIds', async () => {
    const [owner, attendee] = [await createSalesEmployee(), await createEmployee()];
    const { body } = await postAppointment(owner, { kind: 'meeting', attendeeIds: [owner.id, attendee.id] });
    expect(body.attendeeIds).toEqual([attendee.id]);
  });
});

describe('access', () => {
  it.each([
    ['post', ''],
    ['patch', '/{id}'],
    ['delete', '/{id}'],
  ])('returns 403 for %s by a field employee', async (method, suffix) => {
    const employee = await createEmployee();
    const { id } = await createAppointment(await createSalesEmployee(), { attendees: [employee] });
    const path = `/appointments${suffix.replace('{id}', id)}`;
    const response = await requestAs(employee)[method](path).send(INPUT);
    expect(response.status).toBe(403);
  });

  it.each([
    ['sales', 'North', 404],
    ['manager', 'South', 404],
    ['manager', 'North', 200],
    ['admin', 'Office', 200],
  ])('for a reader with role %s in team %s returns %i', async (role, team, expectedStatus) => {
    const { id } = await createAppointment(await createSalesEmployee());
    const response = await requestAs(await createEmployee({ role, team })).get(`/appointments/${id}`);
    expect(response.status).toBe(expectedStatus);
  });

  it('shows a meeting to a field attendee, without actions', async () => {
    const attendee = await createEmployee({ team: 'South' });
    const { id } = await createAppointment(await createSalesEmployee(), { attendees: [attendee] });
    const { body } = await requestAs(attendee).get(`/appointments/${id}`);
    expect(body).toMatchObject({ id, allowedActions: [] });
  });

  it('returns 403 for an edit by a sales attendee', async () => {
    const attendee = await createSalesEmployee();
    const { id } = await createAppointment(await createSalesEmployee(), { attendees: [attendee] });
    expect((await requestAs(attendee).patch(`/appointments/${id}`).send({ title: 'Other' })).status).toBe(403);
  });

  it('hides the appointments of a colleague from an employeeId filter', async () => {
    const owner = await createSalesEmployee();
    await createAppointment(owner);
    expect(await listTitles(await createSalesEmployee(), { employeeId: owner.id })).toEqual([]);
  });
});

describe('GET /appointments', () => {
  it('includes both ends of the date range', async () => {
    const owner = await createSalesEmployee();
    for (const date of ['2027-06-06', '2027-06-07', '2027-06-13', '2027-06-14']) {
      await createAppointment(owner, { title: date, date });
    }
    expect(await listTitles(owner, { from: '2027-06-07', to: '2027-06-13' })).toEqual(['2027-06-07', '2027-06-13']);
  });

  it('for employeeId lists what that employee owns or attends', async () => {
    const [manager, colleague] = [await createEmployee({ role: 'manager' }), await createSalesEmployee()];
    await createAppointment(manager, { title: 'Owned', startTime: '08:00' });
    await createAppointment(colleague, { title: 'Attended', attendees: [manager] });
    await createAppointment(colleague, { title: 'Managed' });
    expect(await listTitles(manager, { employeeId: manager.id })).toEqual(['Owned', 'Attended']);
  });

  it('filters by clientId', async () => {
    const owner = await createSalesEmployee();
    const client = await createClient(owner);
    await createAppointment(owner, { title: 'With client', clientId: client.id });
    await createAppointment(owner);
    expect(await listTitles(owner, { clientId: client.id })).toEqual(['With client']);
  });

  it.each([
    ['echelle', 1],
    ['SURVEY', 1],
    ['%', 0],
  ])('for q=%s finds %i', async (q, expectedCount) => {
    const owner = await createSalesEmployee();
    await createAppointment(owner, { clientId: (await createClient(owner, { name: 'Échelle & Fils' })).id });
    expect(await listTitles(owner, { q })).toHaveLength(expectedCount);
  });

  it.each(['asc', 'desc'])('pages through equal start times without loss in %s order', async (order) => {
    const owner = await createSalesEmployee();
    for (const title of ['A', 'B', 'C']) await createAppointment(owner, { title });
    const { body } = await requestAs(owner).get('/appointments').query({ order, limit: 2 });
    const remainingTitles = await listTitles(owner, { order, cursor: body.nextCursor });
    expect([...body.items.map(({ title }) => title), ...remainingTitles].sort()).toEqual(['A', 'B', 'C']);
  });
});

describe('PATCH /appointments/{id}', () => {
  it('keeps the fields that the request omits', async () => {
    const [owner, attendee] = [await createSalesEmployee(), await createEmployee()];
    const { id } = await createAppointment(owner, { location: 'Depot', attendees: [attendee] });
    const { body } = await requestAs(owner).patch(`/appointments/${id}`).send({ title: 'Other' });
    expect(body).toMatchObject({ title: 'Other', location: 'Depot', kind: 'meeting', attendeeIds: [attendee.id] });
  });

  it('returns 422 when start passes the stored end', async () => {
    const owner = await createSalesEmployee();
    const { id } = await createAppointment(owner);
    expect((await requestAs(owner).patch(`/appointments/${id}`).send({ start: '15:00' })).status).toBe(422);
  });

  it('removes the attendees when kind becomes appointment', async () => {
    const owner = await createSalesEmployee();
    const { id } = await createAppointment(owner, { attendees: [await createEmployee()] });
    const { body } = await requestAs(owner).patch(`/appointments/${id}`).send({ kind: 'appointment' });
    expect(body.attendeeIds).toEqual([]);
  });

  it('accepts an existing attendee who was deactivated', async () => {
    const [owner, attendee] = [await createSalesEmployee(), await createEmployee()];
    const { id } = await createAppointment(owner, { attendees: [attendee] });
    await updateRow('employees', attendee.id, { active: false });
    const response = await requestAs(owner)
      .patch(`/appointments/${id}`)
      .send({ attendeeIds: [attendee.id] });
    expect(response.status).toBe(200);
  });
});

describe('DELETE /appointments/{id}', () => {
  it('deletes the appointment', async () => {
    const owner = await createSalesEmployee();
    const { id } = await createAppointment(owner, { attendees: [await createEmployee()] });
    await requestAs(owner).delete(`/appointments/${id}`).expect(204);
    expect(await listTitles(owner)).toEqual([]);
  });
});
