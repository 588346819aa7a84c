import { describe, expect, it } from 'vitest';
import { openRoofAlertTask } from '../src/tasks/open-roof-alerts.ts';
import { createEmployee } from './factories/employees.ts';
import { buildForecast, setForecast } from './factories/forecasts.ts';
import { createJob } from './factories/jobs.ts';
import {
  listRows,
  requestAs,
  runEnqueuedTasks,
  setNow,
  setUpTestServer,
  testServer,
  updateRow,
} from './support/test-server.ts';

setUpTestServer();

const RAIN = { rainChance: 80 };
const OPEN_ROOF = { roofOpenedAt: '2027-06-01T12:00:00.000Z' };

async function createCrewJob(values = {}) {
  const roofer = await createEmployee();
  const job = await createJob(roofer, { assignees: [roofer], status: 'in_progress', lat: 45.8, lng: 4.8, ...values });
  return { roofer, job };
}

function runAlertTask(changesByHour) {
  setForecast(buildForecast(changesByHour));
  return openRoofAlertTask.run(testServer.context, {});
}

function listAlerts(employee) {
  return listRows('notifications', { employeeId: employee.id, category: 'safety' });
}

describe('marking a roof', () => {
  it('records when an assignee opened it', async () => {
    const { roofer, job } = await createCrewJob();
    const { body } = await requestAs(roofer).post(`/jobs/${job.id}/open-roof`);
    expect(body.roofOpenedAt).toBe(testServer.now);
  });

  it('keeps roofOpenedAt when it is marked as open again', async () => {
    const { roofer, job } = await createCrewJob(OPEN_ROOF);
    expect((await requestAs(roofer).post(`/jobs/${job.id}/open-roof`)).body).toMatchObject(OPEN_ROOF);
  });

  it('lets an assignee cover it after the job is done', async () => {
    const { roofer, job } = await createCrewJob({ ...OPEN_ROOF, status: 'done' });
    expect((await requestAs(roofer).post(`/jobs/${job.id}/cover-roof`)).body.roofOpenedAt).toBeNull();
  });

  it.each(['open-roof', 'cover-roof'])('returns 403 for %s by an employee outside the crew', async (action) => {
    const { job } = await createCrewJob();
    expect((await requestAs(await createEmployee()).post(`/jobs/${job.id}/${action}`)).status).toBe(403);
  });

  it.each(['done', 'cancelled'])('returns 409 for opening it on a job that is %s', async (status) => {
    const { roofer, job } = await createCrewJob({ status });
    expect((await requestAs(roofer).post(`/jobs/${job.id}/open-roof`)).status).toBe(409);
  });
});

describe('roofChecks of GET /home', () => {
  it.each([
    ['at the end of a job that ends early', '2027-06-02T10:00:00Z', '2027-06-02T10:00:00.000Z'],
    ['an hour before the workday ends for a longer job', '2027-06-04T14:00:00Z', '2027-06-02T14:00:00.000Z'],
    ['an hour before the workday ends for an overrunning job', '2027-06-01T14:00:00Z', '2027-06-02T14:00:00.000Z'],
  ])('is due %s', async (_name, endAt, expectedDueAt) => {
    const { roofer } = await createCrewJob({ startAt: '2027-06-01T06:00:00Z', endAt });
    expect((await requestAs(roofer).get('/home')).body.roofChecks).toMatchObject([{ dueAt: expectedDueAt }]);
  });

  it.each([
    ['2027-06-02T13:59:00Z', 1],
    ['2027-06-02T14:00:00Z', 0],
  ])('after an answer at %s has %i questions', async (answerTime, expectedCount) => {
    const { roofer, job } = await createCrewJob();
    setNow(answerTime);
    await requestAs(roofer).post(`/jobs/${job.id}/cover-roof`).expect(200);
    expect((await requestAs(roofer).get('/home')).body.roofChecks).toHaveLength(expectedCount);
  });

  it.each(['planned', 'done'])('is empty for a job that is %s', async (status) => {
    const { roofer } = await createCrewJob({ status });
    expect((await requestAs(roofer).get('/home')).body.roofChecks).toEqual([]);
  });
});

describe('openRoofAlertTask', () => {
  it('alerts the crew and their managers only', async () => {
    const { roofer } = await createCrewJob(OPEN_ROOF);
    const manager = await createEmployee({ role: 'manager' });
    await createEmployee({ role: 'manager', team: 'South' });
    await runAlertTask({ '2027-06-02T18': RAIN });
    const recipientIds = (await listRows('notifications')).map(({ employeeId }) => employeeId);
    expect(recipientIds.toSorted()).toEqual([roofer.id, manager.id].toSorted());
  });

  it('names the hazards and their start in the company time zone', async () => {
    const { roofer, job } = await createCrewJob(OPEN_ROOF);
    await runAlertTask({ '2027-06-02T18': RAIN, '2027-06-02T19': { windKmh: 58 } });
    expect(await listAlerts(roofer)).toMatchObject([
      {
        body: expect.stringMatching(/rain \(80% chance\) and wind up to 58 km\/h from Wednesday,? 2 June at 20:00/),
        target: `/jobs/${job.id}`,
      },
    ]);
  });

  it.each([
    [{ '2027-06-02T18': { rainChance: 59, windKmh: 39 } }, 0],
    [{ '2027-06-02T18': { rainChance: 60 } }, 1],
    [{ '2027-06-02T18': { windKmh: 40 } }, 1],
    [{ '2027-06-02T07': RAIN }, 0],
    [{ '2027-06-03T07': RAIN }, 1],
    [{ '2027-06-03T08': RAIN }, 0],
    [{ '2027-06-02T10': RAIN, '2027-06-02T16': RAIN }, 1],
    [{ '2027-06-02T10': RAIN, '2027-06-02T17': RAIN }, 2],
  ])('for %j sends %i alerts', async (changes, expectedCount) => {
    const { roofer } = await createCrewJob(OPEN_ROOF);
    await runAlertTask(changes);
    expect(await listAlerts(roofer)).toHaveLength(expectedCount);
  });

  it('sends no alert for a covered roof', async () => {
    const { roofer } = await createCrewJob();
    await runAlertTask({ '2027-06-02T18': RAIN });
    expect(await listAlerts(roofer)).toEqual([]);
  });

  it('sends one alert for concurrent runs', async () => {
    const { roofer } = await createCrewJob(OPEN_ROOF);
    await Promise.all([1, 2, 3].map(() => runAlertTask({ '2027-06-02T18': RAIN })));
    expect(await listAlerts(roofer)).toHaveLength(1);
  });

  it.each([
    ['shifts the event by 3 hours', '2027-06-03T07', 1],
    ['adds an earlier event', '2027-06-02T10', 2],
  ])('when a new forecast %s', async (_name, rainHour, expectedCount) => {
    const { roofer } = await createCrewJob(OPEN_ROOF);
    await runAlertTask({ '2027-06-03T04': RAIN });
    await runAlertTask({ [rainHour]: RAIN });
    expect(await listAlerts(roofer)).toHaveLength(expectedCount);
  });

  it('sends one alert for a storm of several days', async () => {
    const { roofer } = await createCrewJob(OPEN_ROOF);
    const storm = Object.fromEntries(buildForecast().hours.map(({ time }) => [time.slice(0, 13), RAIN]));
    for (const date of ['2027-06-02', '2027-06-03', '2027-06-04', '2027-06-05']) {
      setNow(`${date}T08:00:00Z`);
      await runAlertTask(storm);
    }
    expect(await listAlerts(roofer)).toHaveLength(1);
  });

  it('alerts again when a covered roof is reopened', async () => {
    const { roofer, job } = await createCrewJob(OPEN_ROOF);
    await runAlertTask({ '2027-06-02T18': RAIN });
    await requestAs(roofer).post(`/jobs/${job.id}/cover-roof`);
    await requestAs(roofer).post(`/jobs/${job.id}/open-roof`);
    await runEnqueuedTasks();
    expect(await listAlerts(roofer)).toHaveLength(2);
  });

  it("uses the company's coordinates for a job without any", async () => {
    const { roofer } = await createCrewJob({ ...OPEN_ROOF, lat: null, lng: null });
    await updateRow('company', true, { lat: 45.8, lng: 4.8 });
    await runAlertTask({ '2027-06-02T18': RAIN });
    expect(await listAlerts(roofer)).toHaveLength(1);
  });

  it('resolves when the provider fails', async () => {
    await createCrewJob(OPEN_ROOF);
    await expect(openRoofAlertTask.run(testServer.context, {})).resolves.toBeUndefined();
  });
});
