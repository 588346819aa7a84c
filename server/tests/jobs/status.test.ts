import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createEquipment, createReservation } from '../factories/equipment.ts';
import { createJob } from '../factories/jobs.ts';
import { listRows, requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

describe('POST /jobs/{id}/{action}', () => {
  it.each([
    ['field', 'start', 'planned', 'in_progress'],
    ['field', 'complete', 'in_progress', 'done'],
    ['manager', 'cancel', 'in_progress', 'cancelled'],
    ['manager', 'reopen', 'done', 'in_progress'],
    ['manager', 'reopen', 'cancelled', 'planned'],
  ])('lets a %s assignee %s a %s job, which becomes %s', async (role, action, status, expectedStatus) => {
    const employee = await createEmployee({ role });
    const { id } = await createJob(employee, { status, assignees: [employee] });
    expect((await requestAs(employee).post(`/jobs/${id}/${action}`)).body.status).toBe(expectedStatus);
  });

  it.each([
    ['start', 'in_progress'],
    ['start', 'cancelled'],
    ['complete', 'planned'],
    ['cancel', 'done'],
    ['reopen', 'planned'],
  ])('returns 409 for %s on a %s job', async (action, status) => {
    const manager = await createEmployee({ role: 'manager' });
    const { id } = await createJob(manager, { status });
    expect((await requestAs(manager).post(`/jobs/${id}/${action}`)).status).toBe(409);
  });

  it.each([
    ['start', false],
    ['cancel', true],
  ])('returns 403 for %s by a field employee with isAssigned=%s', async (action, isAssigned) => {
    const employee = await createEmployee();
    const { id } = await createJob(employee, { assignees: isAssigned ? [employee] : [] });
    expect((await requestAs(employee).post(`/jobs/${id}/${action}`)).status).toBe(403);
  });

  it('notifies the crew once of two concurrent cancellations', async () => {
    const [manager, employee] = [await createEmployee({ role: 'manager' }), await createEmployee()];
    const { id } = await createJob(manager, { assignees: [employee] });
    await Promise.all([1, 2].map(() => requestAs(manager).post(`/jobs/${id}/cancel`)));
    expect(await listRows('notifications')).toMatchObject([{ employeeId: employee.id, title: 'Job cancelled' }]);
  });

  it('cancels the reservations of a cancelled job', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const { id } = await createJob(manager);
    await createReservation(manager, await createEquipment(manager), { jobId: id, status: 'approved' });
    await requestAs(manager).post(`/jobs/${id}/cancel`);
    expect(await listRows('reservations')).toMatchObject([{ status: 'cancelled' }]);
  });
});
