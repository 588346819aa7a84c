import { beforeEach, describe, expect, it } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { CLOSE_CODES } from '../../src/realtime/socket-registry.ts';
import { createEmployee } from '../factories/employees.ts';
import { createEquipment, createReservation } from '../factories/equipment.ts';
import { createJob } from '../factories/jobs.ts';
import { uploadPhoto } from '../factories/media.ts';
import { listRows, requestAnonymously, requestAs, setUpTestServer, testServer } from '../support/test-server.ts';
import { openSocket } from '../support/test-socket.ts';

setUpTestServer();

let admin;
let employee;
beforeEach(async () => {
  admin = await createEmployee({ name: 'Anne Dubois', role: 'admin' });
  employee = await createEmployee();
});

const deactivateEmployee = (actor, { id }) => requestAs(actor).post(`/employees/${id}/deactivate`);
const updateEmployee = ({ id }, changes) => requestAs(admin).patch(`/employees/${id}`).send(changes);
const getHandover = async ({ id }) => (await requestAs(admin).get(`/employees/${id}/handover`).expect(200)).body;

describe('GET /employees', () => {
  it('sorts accented names with their letter', async () => {
    await createEmployee({ name: 'Émile Faure' });
    const { body } = await requestAs(employee).get('/employees');
    expect(body.items.map(({ name }) => name)).toEqual(['Anne Dubois', 'Émile Faure', 'Sam Rivière']);
  });
});

describe('creating and editing', () => {
  it('attaches a photo that colleagues can download', async () => {
    const photo = await uploadPhoto(admin);
    const input = { name: 'Luc', email: 'luc@ridgecap.example', role: 'field', team: 'North', photoId: photo.id };
    const { body } = await requestAs(admin).post('/employees').send(input).expect(201);
    await requestAs(employee).get(body.photoUrl).expect(200);
  });

  it('removes the photo for a null photoId', async () => {
    await updateEmployee(employee, { photoId: (await uploadPhoto(admin)).id }).expect(200);
    expect((await updateEmployee(employee, { photoId: null })).body.photoUrl).toBeNull();
  });

  it('returns 409 for the email of another employee, in any case', async () => {
    await updateEmployee(employee, { email: admin.email.toUpperCase() }).expect(409);
  });

  it('invalidates the pending sign-in code when email changes', async () => {
    await requestAnonymously().post('/auth/request').send({ email: employee.email });
    await updateEmployee(employee, { email: 'sam@ridgecap.example' });
    expect(await listRows('signInCodes')).toEqual([]);
  });

  it.each([
    ['patch', ''],
    ['get', '/handover'],
    ['post', '/deactivate'],
    ['post', '/reactivate'],
  ])('returns 403 to a manager for %s /employees/{id}%s', async (method, suffix) => {
    const request = requestAs(await createEmployee({ role: 'manager' }));
    await request[method](`/employees/${employee.id}${suffix}`).expect(403);
  });
});

describe('the last active admin', () => {
  it('cannot be demoted', async () => {
    await createEmployee({ role: 'admin', active: false });
    await updateEmployee(admin, { role: 'manager' }).expect(409);
  });

  it('cannot be deactivated', async () => {
    await deactivateEmployee(admin, admin).expect(409);
  });

  it('remains when two admins deactivate each other concurrently', async () => {
    const otherAdmin = await createEmployee({ role: 'admin' });
    await Promise.all([deactivateEmployee(admin, otherAdmin), deactivateEmployee(otherAdmin, admin)]);
    expect(await listRows('employees', { role: 'admin', active: true })).toHaveLength(1);
  });

  it('is flagged in the handover', async () => {
    expect(await getHandover(admin)).toMatchObject({ isLastAdmin: true });
  });
});

describe('deactivation', () => {
  it('closes the open socket', async () => {
    const { closeCode } = await openSocket(employee);
    await deactivateEmployee(admin, employee);
    expect(await closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  it('makes a refresh fail with the staff-only message', async () => {
    const { refreshToken } = await createSession(testServer.context, employee.id);
    await deactivateEmployee(admin, employee);
    const { body } = await requestAnonymously().post('/auth/refresh').send({ refreshToken });
    expect(body.message).toBe('Access reserved to company staff');
  });

  it('leaves the sessions ended after a reactivation', async () => {
    await deactivateEmployee(admin, employee);
    await requestAs(admin).post(`/employees/${employee.id}/reactivate`).expect(200);
    await requestAs(employee).get('/me').expect(401);
  });
});

describe('GET /employees/{id}/handover', () => {
  it.each([
    ['planned', 1],
    ['in_progress', 1],
    ['done', 0],
    ['cancelled', 0],
  ])('for a job that is %s lists %i', async (status, jobCount) => {
    await createJob(admin, { assignees: [employee], status });
    expect((await getHandover(employee)).jobs).toHaveLength(jobCount);
  });

  it.each(['planned', 'in_progress'])('lists a past job that is still %s', async (status) => {
    await createJob(admin, { assignees: [employee] });
    await createJob(admin, { assignees: [employee], status, startAt: '2025-03-03T07:00Z', endAt: '2025-03-03T15:00Z' });
    expect((await getHandover(employee)).jobs).toHaveLength(2);
  });

  it.each([
    [true, false],
    [false, true],
  ])('with a crew member whose active is %s has isOnlyAssignee %s', async (active, isOnlyAssignee) => {
    await createJob(admin, { assignees: [employee, await createEmployee({ active })] });
    expect((await getHandover(employee)).jobs).toMatchObject([{ isOnlyAssignee }]);
  });

  it.each([
    ['approved', '2027-05-20', [{ isHeld: true }]],
    ['approved', '2027-06-20', [{ isHeld: false }]],
    ['pending', '2027-06-20', [{ isHeld: false }]],
    ['pending', '2027-05-20', []],
    ['returned', '2027-06-02', []],
  ])('for a reservation that is %s on %s lists %j', async (status, date, expectedReservations) => {
    await createReservation(employee, await createEquipment(admin), { status, fromDate: date, toDate: date });
    expect((await getHandover(employee)).reservations).toMatchObject(expectedReservations);
  });
});
