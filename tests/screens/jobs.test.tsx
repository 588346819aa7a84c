import { describe, expect, it, jest } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { buildProfile } from '../factories/account';
import { buildEquipment, buildReservation } from '../factories/equipment';
import { buildJob } from '../factories/jobs';
import { buildCrewConflict, buildWeatherConflict } from '../factories/planning';
import {
  advanceTime,
  pickDateTime,
  pressButton,
  renderApp,
  restartApp,
  setOffline,
  testApp,
  typeText,
} from '../support/test-app';

const MANAGER = { role: 'manager' };
const PROPERTY = {
  id: 'property-1',
  label: 'Barn',
  address: '1 Farm Track',
  fullAddress: '1 Farm Track, Lyon',
  clientId: 'client-7',
  clientName: 'Mr Roux',
};
const CREW_ERROR = { code: 'crew_unavailable', message: 'Léa Martin is on leave on Friday 4 June.' };

function openJob(values = {}, profileValues = {}) {
  testApp.server.addRecords('/jobs', buildJob(values));
  return renderApp('/jobs/job-1', profileValues);
}

function openForm(url, previewValues = {}) {
  testApp.server.addRecords('/jobs', buildJob());
  testApp.server.setResponse('post', '/planning/preview', {
    items: [],
    isForecastUnknown: false,
    blocksSaving: false,
    ...previewValues,
  });
  return renderApp(url, MANAGER);
}

function openPlanning(items, jobsWithoutForecast = []) {
  testApp.server.setResponse('get', '/planning/conflicts', { items, jobsWithoutForecast });
  return renderApp('/planning', MANAGER);
}

describe('Job detail', () => {
  it('shows the hazards after a restart offline', async () => {
    await openJob({ hazards: 'Fragile skylights' });
    await screen.findByText(/Fragile skylights/);
    await setOffline(true);
    await restartApp('/jobs/job-1');
    expect(await screen.findByText(/Fragile skylights/)).toBeOnTheScreen();
  });

  it.each([
    ['Open 18 Orchard Road, Lyon in maps', /q=18%20Orchard%20Road%2C%20Lyon$/],
    ['Call Orchard Residences', /^tel:\+33465711001$/],
  ])('opens a link for "%s"', async (buttonName, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openJob();
    await pressButton(buttonName);
    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedUrl));
  });

  it('warns the crew of a reserved item that is out of service', async () => {
    const reservation = buildReservation({ equipment: buildEquipment({ condition: 'out_of_service' }) });
    testApp.server.setResponse('get', '/jobs/{id}/equipment', { items: [reservation], nextCursor: null });
    await openJob();
    expect(await screen.findByText('Do not use: Tile hoist (HOI-002).')).toBeOnTheScreen();
  });

  it('shows the site forecast of each day', async () => {
    const forecast = { ...buildWeatherConflict().weather, jobId: 'job-1', date: '2027-06-02', tempC: 14, gustKmh: 70 };
    testApp.server.setResponse('get', '/weather/job-forecasts', { items: [forecast] });
    await openJob();
    expect(await screen.findByText(/Wind 58 km\/h/)).toBeOnTheScreen();
  });

  it('shows "Forecast unavailable" when the forecast fails to load', async () => {
    testApp.server.setError('get', '/weather/job-forecasts', 503);
    await openJob();
    await advanceTime(2000);
    expect(await screen.findByText('Forecast unavailable')).toBeOnTheScreen();
  });

  it('shows "Connection required" for a status change offline', async () => {
    await openJob();
    await screen.findByText('Start job');
    await setOffline(true);
    await pressButton('Start job');
    expect(await screen.findAllByText('Connection required')).not.toHaveLength(0);
  });

  it('leaves a deactivated assignee out of a message to the crew', async () => {
    const assignees = [true, false].map((active) => ({ id: `active-${active}`, name: 'Léa', photoUrl: null, active }));
    await openJob({ assignees });
    await pressButton('More actions');
    await pressButton('Message the crew');
    await advanceTime(100);
    expect(testApp.server.listRequests('post', '/conversations')[0].body.memberIds).toEqual(['active-true']);
  });

  it('shows a roof as covered although the refetch fails', async () => {
    await openJob({ roofOpenedAt: '2027-06-02T07:00:00.000Z', allowedActions: ['cover_roof'] });
    await screen.findByText('Roof is open');
    testApp.server.setResponse('post', '/jobs/{id}/cover-roof', buildJob());
    testApp.server.setError('get', '/jobs/{id}', 503);
    await pressButton('Mark roof as covered');
    expect(await screen.findByText('Roof is covered')).toBeOnTheScreen();
  });

  it('asks before completing a job whose roof is open', async () => {
    await openJob({ status: 'in_progress', roofOpenedAt: '2027-06-02T07:00:00.000Z', allowedActions: ['complete'] });
    await pressButton('Mark as done');
    await pressButton('Not yet');
    expect(testApp.server.listRequests('post', '/jobs/{id}/complete')).toEqual([]);
  });
});

describe('job form', () => {
  it('is closed to a field employee', async () => {
    await renderApp('/jobs/new');
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('moves the end date with the start date', async () => {
    await openForm('/jobs/job-1/edit');
    await pickDateTime('Start date', '2027-06-04');
    await pressButton('Save job');
    const [{ body }] = testApp.server.listRequests('patch', '/jobs/{id}');
    expect(body).toEqual({ start: '2027-06-04T06:00:00.000Z', end: '2027-06-04T14:00:00.000Z' });
  });

  it.each([
    ['in the URL', '/jobs/new?propertyId=property-1', []],
    ['picked in the form', '/jobs/new', [/^Property/, /Barn/]],
  ])('takes the address and client of a property %s', async (_, url, buttonNames) => {
    testApp.server.addRecords('/properties', PROPERTY);
    testApp.server.setResponse('post', '/jobs', buildJob());
    await openForm(url);
    for (const buttonName of buttonNames) await pressButton(buttonName);
    await typeText('Title', 'Valley');
    await pressButton('Create job');
    expect(testApp.server.listRequests('post', '/jobs')).toMatchObject([
      { body: { propertyId: 'property-1', clientId: 'client-7', address: '1 Farm Track, Lyon' } },
    ]);
  });

  it('applies the suggested day', async () => {
    const conflict = buildWeatherConflict();
    await openForm('/jobs/job-1/edit', { items: [conflict] });
    await pressButton('Move to Friday');
    await pressButton('Save job');
    expect(testApp.server.listRequests('patch', '/jobs/{id}')).toMatchObject([
      { body: { start: conflict.suggestion.start } },
    ]);
  });

  it('shows a refusal and keeps the input', async () => {
    await openForm('/jobs/job-1/edit');
    testApp.server.setError('patch', '/jobs/{id}', 409, CREW_ERROR);
    await typeText('Title', 'Valley');
    await pressButton('Save job');
    expect(await screen.findByText(CREW_ERROR.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Valley');
  });

  it('requests availability once for the page of employees that the crew picker shows', async () => {
    const employees = Array.from({ length: 120 }, (_, index) => buildProfile({ id: `crew-${index}` }));
    testApp.server.setResponse('get', '/employees', { items: employees, nextCursor: null });
    const items = employees.map((employee) => ({ ...employee, unavailability: null }));
    testApp.server.setResponse('get', '/planning/availability', { items });
    await openForm('/jobs/new');
    await pressButton('Crew');
    await screen.findAllByText('Free');
    const expectedIds = employees.slice(0, 50).map(({ id }) => id);
    expect(testApp.server.listRequests('get', '/planning/availability')).toMatchObject([
      { query: { employeeIds: expectedIds.join() } },
    ]);
  });

  it("marks another team's leave only as unavailable in the crew picker", async () => {
    const employee = buildProfile({ id: 'employee-2', name: 'Karim Haddad', team: 'South' });
    const unavailability = { reason: 'undisclosed', date: '2027-06-02', otherJobTitle: null };
    testApp.server.addRecords('/employees', employee);
    testApp.server.setResponse('get', '/planning/availability', { items: [{ ...employee, unavailability }] });
    await openForm('/jobs/new');
    await pressButton('Crew');
    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
  });
});

describe('Planning', () => {
  it('filters the conflicts by kind', async () => {
    await openPlanning([buildWeatherConflict(), buildCrewConflict('leave', 'leave')]);
    await pressButton('Crew 1', 'radio');
    expect(screen.queryByText('Move to Friday')).toBeNull();
  });

  it('reports unknown weather when there is no conflict', async () => {
    await openPlanning([], [buildJob()]);
    expect(await screen.findByText('The weather is unknown for 1 job.')).toBeOnTheScreen();
  });

  it('shows why a suggested move was refused', async () => {
    await openPlanning([buildWeatherConflict()]);
    testApp.server.setError('post', '/jobs/{id}/reschedule', 409, CREW_ERROR);
    await pressButton('Move to Friday');
    expect(await screen.findByText(CREW_ERROR.message)).toBeOnTheScreen();
  });
});

describe('the job list', () => {
  it('lists an upcoming job that started before today under "From earlier days"', async () => {
    testApp.server.addRecords('/jobs', buildJob({ start: '2027-06-01T06:00:00.000Z' }));
    await renderApp('/jobs', MANAGER);
    expect(await screen.findByText('From earlier days')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday, 08:00 – Today, 16:00')).toBeOnTheScreen();
  });
});
