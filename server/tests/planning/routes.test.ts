import { describe, expect, it, vi } from 'vitest';
import { seedEmptyDatabase } from '../../dev/seed/index.ts';
import { createSampleWeatherProvider } from '../../dev/stand-ins.ts';
import { createEmployee } from '../factories/employees.ts';
import { createEquipment, createReservation } from '../factories/equipment.ts';
import { buildForecast, setForecast } from '../factories/forecasts.ts';
import { buildJuneTimes, createJob } from '../factories/jobs.ts';
import { buildStormForecast, createApprovedLeave } from '../factories/planning.ts';
import { requestAs, setNow, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const SITE = { lat: 45.76, lng: 4.84 };

function buildPeriod(day) {
  const { startAt, endAt } = buildJuneTimes(day);
  return { start: startAt, end: endAt };
}

async function getConflicts(manager, query = {}) {
  return (await requestAs(manager).get('/planning/conflicts').query(query).expect(200)).body;
}

describe('GET /planning/conflicts', () => {
  it('returns 403 below the manager role', async () => {
    expect((await requestAs(await createEmployee({ role: 'sales' })).get('/planning/conflicts')).status).toBe(403);
  });

  it.each(['from=2027-06-09&to=2027-06-08', 'from=2027-06-01&to=2028-06-01'])('returns 422 for %s', async (query) => {
    const manager = await createEmployee({ role: 'manager' });
    expect((await requestAs(manager).get(`/planning/conflicts?${query}`)).status).toBe(422);
  });

  it.each([
    [8, {}, 1],
    [9, {}, 0],
    [9, { to: '2027-06-09' }, 1],
    [8, { from: '2027-06-09' }, 0],
    [25, { from: '2027-06-25' }, 1],
    [1, { from: '2027-05-01', to: '2027-06-01' }, 0],
  ])('for leave on %i June and query %j lists %i conflicts', async (day, query, expectedCount) => {
    const manager = await createEmployee({ role: 'manager' });
    await createJob(manager, { ...buildJuneTimes(day), assignees: [manager] });
    await createApprovedLeave(manager, day);
    expect((await getConflicts(manager, query)).items).toHaveLength(expectedCount);
  });

  it.each(['done', 'cancelled'])('ignores a job that is %s', async (status) => {
    const manager = await createEmployee({ role: 'manager' });
    await createJob(manager, { assignees: [manager] });
    await createJob(manager, { assignees: [manager], status });
    expect((await getConflicts(manager)).items).toEqual([]);
  });

  it('requests one forecast for each area', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const getForecast = setForecast(buildForecast());
    for (const lat of [45.76, 45.77, 46.5]) await createJob(manager, { ...SITE, lat });
    await getConflicts(manager);
    expect(getForecast).toHaveBeenCalledTimes(2);
  });

  it('requests no forecast for a job after the dates', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const getForecast = setForecast(buildForecast());
    await createJob(manager, { ...SITE, ...buildJuneTimes(9) });
    await getConflicts(manager);
    expect(getForecast).not.toHaveBeenCalled();
  });

  it('lists crew conflicts and unknown weather while the provider is down', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const { id } = await createJob(manager, { ...SITE, assignees: [manager] });
    await createApprovedLeave(manager, 2);
    expect(await getConflicts(manager)).toMatchObject({
      items: [{ kind: 'leave', jobId: id }],
      jobsWithoutForecast: [{ id }],
    });
  });

  it('offers a replacement that has no reservation, whatever the case of its category', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const job = await createJob(manager, buildJuneTimes(8));
    const brokenHoist = await createEquipment(manager, { condition: 'out_of_service' });
    await createReservation(manager, brokenHoist, { jobId: job.id });
    await createReservation(manager, await createEquipment(manager, { reference: 'HOI-1' }));
    await createEquipment(manager, { reference: 'HOI-2', category: 'LIFTING' });
    expect((await getConflicts(manager)).items).toMatchObject([{ replacement: { reference: 'HOI-2' } }]);
  });

  it('suggests a start that rescheduleJob accepts', async () => {
    const manager = await createEmployee({ role: 'manager' });
    setForecast(buildStormForecast([3, 4]));
    const { id } = await createJob(manager, { ...SITE, ...buildJuneTimes(3), assignees: [manager] });
    const [{ suggestion }] = (await getConflicts(manager)).items;
    await requestAs(manager).post(`/jobs/${id}/reschedule`).send({ start: suggestion.start }).expect(200);
    expect((await getConflicts(manager)).items).toEqual([]);
  });

  it.each(['2027-06-06T22:30Z', '2027-06-10T21:30Z', '2027-06-10T22:30Z', '2027-06-13T21:30Z'])(
    'lists one solvable conflict of each kind in the sample company seeded at %s',
    { timeout: 60_000 },
    async (now) => {
      const { context } = testServer;
      setNow(now);
      const { getForecast } = createSampleWeatherProvider(context.timeZone, context.clock.now);
      vi.spyOn(context.weatherProvider, 'getForecast').mockImplementation(getForecast);
      await seedEmptyDatabase(context);
      const { items } = await getConflicts(await createEmployee({ role: 'manager' }));
      expect(items.toSorted((first, second) => first.kind.localeCompare(second.kind))).toMatchObject([
        { kind: 'double_assignment' },
        { kind: 'equipment', replacement: { reference: 'SAF-032' } },
        { kind: 'leave' },
        { kind: 'weather', suggestion: { start: expect.any(String) } },
      ]);
    },
  );
});

describe('GET /planning/availability', () => {
  async function getUnavailability(viewer, employee, query = {}) {
    const { body } = await requestAs(viewer)
      .get('/planning/availability')
      .query({ ...buildPeriod(8), ...query });
    return body.items.find(({ id }) => id === employee.id).unavailability;
  }

  it.each([
    [{ role: 'manager', team: 'North' }, 'leave'],
    [{ role: 'manager', team: 'South' }, 'undisclosed'],
    [{ role: 'admin', team: 'Office' }, 'leave'],
  ])('shows the leave of team North to %j as %s', async (viewerValues, reason) => {
    const employee = await createEmployee();
    await createApprovedLeave(employee, 8);
    expect(await getUnavailability(await createEmployee(viewerValues), employee)).toMatchObject({ reason });
  });

  it('names the job that occupies an employee', async () => {
    const manager = await createEmployee({ role: 'manager' });
    await createJob(manager, { ...buildJuneTimes(8), title: 'Gutter', assignees: [manager] });
    expect(await getUnavailability(manager, manager)).toMatchObject({ reason: 'other_job', otherJobTitle: 'Gutter' });
  });

  it('returns only the active employees of employeeIds', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const [employee, formerEmployee] = [await createEmployee(), await createEmployee({ active: false })];
    await createJob(manager, { ...buildJuneTimes(8), assignees: [manager, employee] });
    const { body } = await requestAs(manager)
      .get('/planning/availability')
      .query({ ...buildPeriod(8), employeeIds: [employee.id, formerEmployee.id].join() });
    expect(body.items).toMatchObject([{ id: employee.id, unavailability: { reason: 'other_job' } }]);
  });

  it('does not count the job in jobId', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const job = await createJob(manager, { ...buildJuneTimes(8), assignees: [manager] });
    expect(await getUnavailability(manager, manager, { jobId: job.id })).toBeNull();
  });
});

describe('POST /planning/preview', () => {
  async function previewJob(manager, values) {
    const input = { ...buildPeriod(8), assigneeIds: [manager.id], ...values };
    return (await requestAs(manager).post('/planning/preview').send(input).expect(200)).body;
  }

  it('geocodes the address of a new job to check its weather', async () => {
    vi.spyOn(testServer.context.geocoder, 'findCoordinates').mockResolvedValue(SITE);
    setForecast(buildStormForecast([8]));
    const preview = await previewJob(await createEmployee({ role: 'manager' }), { address: '4 Mill Lane' });
    expect(preview).toMatchObject({ items: [{ kind: 'weather' }], blocksSaving: false });
  });

  it('reports unknown weather when the geocoder fails', async () => {
    vi.spyOn(testServer.context.geocoder, 'findCoordinates').mockRejectedValue(new Error('Timeout'));
    const preview = await previewJob(await createEmployee({ role: 'manager' }), { address: '4 Mill Lane' });
    expect(preview.isForecastUnknown).toBe(true);
  });

  it.each([
    [8, false],
    [7, true],
  ])('for leave on 8 June and a job stored on %i June returns blocksSaving=%s', async (day, blocksSaving) => {
    const manager = await createEmployee({ role: 'manager' });
    const job = await createJob(manager, buildJuneTimes(day));
    await createApprovedLeave(manager, 8);
    expect(await previewJob(manager, { jobId: job.id })).toMatchObject({ items: [{ kind: 'leave' }], blocksSaving });
  });

  it('reports an item that is booked on the new dates', async () => {
    const manager = await createEmployee({ role: 'manager' });
    const job = await createJob(manager, buildJuneTimes(7));
    const hoist = await createEquipment(manager);
    await createReservation(manager, hoist, { status: 'approved' });
    await createReservation(manager, hoist, {
      status: 'approved',
      jobId: job.id,
      fromDate: '2027-06-07',
      toDate: '2027-06-07',
    });
    const spareHoist = await createEquipment(manager);
    expect(await previewJob(manager, { jobId: job.id })).toMatchObject({
      items: [{ problem: 'booked', replacement: { id: spareHoist.id } }],
      blocksSaving: true,
    });
  });
});

describe("another team's leave", () => {
  it.each([
    ['GET /planning/conflicts', (client) => client.get('/planning/conflicts')],
    ['GET /planning/availability', (client) => client.get('/planning/availability').query(buildPeriod(8))],
    [
      'POST /planning/preview',
      (client, { id }) => client.post('/planning/preview').send({ ...buildPeriod(8), assigneeIds: [id] }),
    ],
  ])('is undisclosed and never named by %s', async (_, sendRequest) => {
    const [employee, manager] = [await createEmployee(), await createEmployee({ role: 'manager', team: 'South' })];
    await createJob(manager, { ...buildJuneTimes(8), assignees: [employee] });
    await createApprovedLeave(employee, 8);
    const { text } = await sendRequest(requestAs(manager), employee);
    expect(text).toContain('undisclosed');
    expect(text).not.toMatch(/leave|paid/i);
  });
});
