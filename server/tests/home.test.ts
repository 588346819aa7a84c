import { beforeEach, describe, expect, it } from 'vitest';
import { createArticle, createProcess } from './factories/articles.ts';
import { createCallout } from './factories/callouts.ts';
import { createClient } from './factories/clients.ts';
import { createEmployee } from './factories/employees.ts';
import { createJob } from './factories/jobs.ts';
import { insertRow, requestAs, setNow, setUpTestServer, testServer } from './support/test-server.ts';

setUpTestServer();

let roofer;

beforeEach(async () => {
  roofer = await createEmployee();
});

async function getHome(employee = roofer) {
  return (await requestAs(employee).get('/home').expect(200)).body;
}

function createOwnJob(values) {
  return createJob(roofer, { assignees: [roofer], ...values });
}

describe('GET /home', () => {
  it('takes the date from the company time zone', async () => {
    setNow('2027-06-02T22:30:00Z');
    expect((await getHome()).date).toBe('2027-06-03');
  });

  it("lists today's jobs of the caller by start", async () => {
    await createOwnJob({ title: 'Second' });
    await createOwnJob({ title: 'First', startAt: '2027-06-01T06:00:00Z' });
    await createOwnJob({ status: 'cancelled' });
    await createJob(roofer);
    expect((await getHome()).jobs).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
  });

  it("lists the caller's jobs from the next midnight as upcoming", async () => {
    const tomorrow = { startAt: '2027-06-02T22:00:00Z', endAt: '2027-06-03T06:00:00Z' };
    await createOwnJob();
    await createOwnJob({ ...tomorrow, title: 'Night shift' });
    await createOwnJob({ ...tomorrow, status: 'cancelled' });
    await createJob(roofer, tomorrow);
    expect((await getHome()).upcomingJobs).toMatchObject([{ title: 'Night shift' }]);
  });

  it("lists a colleague's callout only if it is on the caller's job", async () => {
    const colleague = await createEmployee();
    const { id } = await createCallout(colleague, { jobId: (await createOwnJob()).id });
    await createCallout(colleague);
    expect((await getHome()).callouts).toMatchObject([{ id }]);
  });

  it("lists today's appointments", async () => {
    const values = { ownerId: roofer.id, kind: 'meeting', startTime: '09:00', endTime: '10:00' };
    await insertRow('appointments', { ...values, title: 'Today', date: '2027-06-02' });
    await insertRow('appointments', { ...values, title: 'Tomorrow', date: '2027-06-03' });
    expect((await getHome()).appointments).toMatchObject([{ title: 'Today' }]);
  });

  it('lists the calls to follow up today', async () => {
    const seller = await createEmployee({ role: 'sales' });
    const values = {
      at: testServer.now,
      direction: 'out',
      durationMin: 1,
      outcome: 'voicemail',
      followUpDate: '2027-06-02',
    };
    const { id } = await insertRow('callLogs', {
      ...values,
      ownerId: seller.id,
      clientId: (await createClient(seller)).id,
    });
    expect((await getHome(seller)).followUps).toMatchObject([{ id }]);
  });

  it('lists published news, newest first', async () => {
    const manager = await createEmployee({ role: 'manager' });
    await createArticle(manager, { title: 'Older' });
    setNow('2027-06-02T09:00:00Z');
    await createArticle(manager, { title: 'Newer' });
    await createArticle(manager, { isDraft: true });
    expect((await getHome(manager)).news).toMatchObject([{ title: 'Newer' }, { title: 'Older' }]);
  });

  it('lists the processes that the caller has not confirmed', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const [confirmedProcess, { id }] = [await createProcess(manager), await createProcess(manager)];
    await requestAs(roofer).post(`/articles/${confirmedProcess.id}/confirm`);
    expect((await getHome()).processesToConfirm).toMatchObject([{ id }]);
  });
});
