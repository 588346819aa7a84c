import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createCallout } from '../factories/callouts.ts';
import { createClient } from '../factories/clients.ts';
import { createProperty } from '../factories/directory.ts';
import { createEmployee } from '../factories/employees.ts';
import { createJob } from '../factories/jobs.ts';
import { listRows, requestAs, runEnqueuedTasks, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const JOB_INPUT = {
  title: 'Gutter',
  address: '4 Mill Lane',
  start: '2027-06-03T06:00:00.000Z',
  end: '2027-06-03T14:00:00.000Z',
};
const SITE = { lat: 45.76, lng: 4.84 };

let manager;
beforeEach(async () => {
  manager = await createEmployee({ role: 'manager' });
});

function postJob(values = {}, employee = manager) {
  return requestAs(employee)
    .post('/jobs')
    .send({ ...JOB_INPUT, ...values });
}

function patchJob(job, changes, employee = manager) {
  return requestAs(employee).patch(`/jobs/${job.id}`).send(changes);
}

async function listNotificationTitles(employee) {
  return (await listRows('notifications', { employeeId: employee.id })).map(({ title }) => title);
}

describe('POST /jobs', () => {
  it('creates a planned job', async () => {
    expect(await postJob()).toMatchObject({ status: 201, body: { ...JOB_INPUT, status: 'planned' } });
  });

  it('returns 403 below the manager role', async () => {
    expect((await postJob({}, await createEmployee({ role: 'sales' }))).status).toBe(403);
  });

  it.each([
    [{ title: ' ' }, 'title'],
    [{ address: undefined }, 'address'],
    [{ end: JOB_INPUT.start }, 'end'],
    [{ end: '2028-06-04T14:00:00Z' }, 'end'],
    [{ propertyId: randomUUID() }, 'propertyId'],
    [{ calloutId: randomUUID() }, 'calloutId'],
    [{ assigneeIds: [randomUUID()] }, 'assigneeIds'],
  ])('returns 422 for %j', async (values, fieldName) => {
    const { status, body } = await postJob(values);
    expect([status, Object.keys(body.fieldErrors)]).toEqual([422, [fieldName]]);
  });

  it('notifies an assignee once when the request is replayed', async () => {
    const employee = await createEmployee();
    const values = { id: randomUUID(), assigneeIds: [employee.id] };
    await postJob(values).expect(201);
    await postJob(values).expect(200);
    expect(await listRows('notifications')).toMatchObject([
      {
        employeeId: employee.id,
        title: 'New job',
        body: 'Gutter, Thursday 3 June at 08:00, 4 Mill Lane',
        target: `/jobs/${values.id}`,
      },
    ]);
  });

  it('geocodes the address in the background', async () => {
    vi.spyOn(testServer.context.geocoder, 'findCoordinates').mockResolvedValue(SITE);
    await postJob();
    await runEnqueuedTasks();
    expect(await listRows('jobs')).toMatchObject([SITE]);
  });

  it('takes the address, coordinates and client from propertyId', async () => {
    const client = await createClient(manager);
    const property = await createProperty(manager, { ...SITE, city: 'Lyon', clientId: client.id });
    const { body } = await postJob({ address: undefined, propertyId: property.id });
    expect(body).toMatchObject({ ...SITE, address: '18 Orchard Road, Lyon', clientId: client.id });
  });

  it('takes the address and the typed client name from calloutId', async () => {
    const callout = await createCallout(manager, { clientName: 'Mr Roux', address: '3 Elm Way' });
    const { body } = await postJob({ address: undefined, calloutId: callout.id });
    expect(body).toMatchObject({ address: '3 Elm Way', clientId: null, clientName: 'Mr Roux' });
  });

  it('links a callout to only one of two concurrent jobs', async () => {
    const callout = await createCallout(manager);
    const responses = await Promise.all([postJob({ calloutId: callout.id }), postJob({ calloutId: callout.id })]);
    const [job] = await listRows('jobs');
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await listRows('callouts')).toMatchObject([{ jobId: job.id }]);
  });
});

describe('PATCH /jobs/{id}', () => {
  it('keeps the fields that the request omits', async () => {
    const job = await createJob(manager, { ...SITE, notes: 'Dog', assignees: [manager] });
    const { body } = await patchJob(job, { title: 'Valley' });
    expect(body).toMatchObject({ ...SITE, title: 'Valley', notes: 'Dog', assigneeIds: [manager.id] });
  });

  it('returns 403 for an assignee', async () => {
    const employee = await createEmployee();
    const job = await createJob(manager, { assignees: [employee] });
    expect((await patchJob(job, { title: 'Valley' }, employee)).status).toBe(403);
  });

  it('drops the coordinates of the previous address', async () => {
    const { body } = await patchJob(await createJob(manager, SITE), { address: '3 Elm Way' });
    expect(body).toMatchObject({ lat: null, lng: null });
  });

  it('notifies the added and the removed assignee only', async () => {
    const employees = [await createEmployee(), await createEmployee(), await createEmployee()];
    const [removed, kept, added] = employees;
    await patchJob(await createJob(manager, { assignees: [removed, kept] }), { assigneeIds: [kept.id, added.id] });
    expect(await Promise.all(employees.map(listNotificationTitles))).toEqual([
      ['You are no longer on this job'],
      [],
      ['New job'],
    ]);
  });

  it('notifies the crew of a new address', async () => {
    const employee = await createEmployee();
    await patchJob(await createJob(manager, { assignees: [employee] }), { address: '3 Elm Way' });
    expect(await listNotificationTitles(employee)).toEqual(['Job address changed']);
  });

  it('keeps a removed assignee on their other jobs', async () => {
    const otherJob = await createJob(manager, { assignees: [manager] });
    await patchJob(await createJob(manager, { assignees: [manager] }), { assigneeIds: [] });
    expect(await listRows('jobAssignees')).toMatchObject([{ jobId: otherJob.id }]);
  });

  it('keeps an assignee who was deactivated', async () => {
    const employee = await createEmployee({ active: false });
    const job = await createJob(manager, { assignees: [employee] });
    expect((await patchJob(job, { assigneeIds: [employee.id, manager.id] })).status).toBe(200);
  });
});
