import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { buildAppointment, buildSchedule, buildScheduleJob } from '../factories/sales';
import { advanceTime, pressButton, renderApp, restartApp, setOffline, testApp } from '../support/test-app';

const COLLEAGUE = { id: 'employee-2', name: 'Léa Martin', photoUrl: null };

function setSchedule(values) {
  testApp.server.setResponse('get', '/schedule', buildSchedule(values));
}

function setTeamSchedule(values) {
  testApp.server.setResponse('get', '/schedule', ({ query }) => buildSchedule(query.scope === 'team' ? values : {}));
}

/** Rewrites the stored queries as version 0.9.0 would have written them, without `workPeriods`. */
async function downgradeStoredQueries() {
  const queryKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('["schedule"'));
  expect(queryKeys).not.toHaveLength(0);
  for (const key of queryKeys) {
    const query = JSON.parse(await AsyncStorage.getItem(key), (name, value) =>
      name === 'workPeriods' ? undefined : value,
    );
    await AsyncStorage.setItem(key, JSON.stringify({ ...query, buster: '0.9.0' }));
  }
}

describe('own schedule', () => {
  it('shows today with a now line', async () => {
    setSchedule({ jobs: [buildScheduleJob()] });
    await renderApp('/schedule');
    expect(await screen.findByText('08:00–16:00 · 18 Orchard Road, Lyon')).toBeTruthy();
    expect(screen.getByLabelText('Now, 10:00')).toBeTruthy();
  });

  it('serves the three views from one request', async () => {
    setSchedule({ jobs: [buildScheduleJob()] });
    await renderApp('/schedule');
    for (const view of ['Week', 'List']) {
      await pressButton(view, 'radio');
      await screen.findByText('Re-tile north slope');
    }
    expect(testApp.server.listRequests('get', '/schedule')).toHaveLength(1);
  });

  it('requests the week of a date picked in the calendar', async () => {
    setSchedule();
    await renderApp('/schedule');
    await pressButton('Pick a date');
    await pressButton('Next month');
    await pressButton(/^Thursday,? 15 July/, 'checkbox');
    expect(testApp.server.listRequests('get', '/schedule').at(-1).query).toMatchObject({
      from: '2027-07-12',
      to: '2027-07-18',
    });
  });

  it.each([
    [{ translationX: -100 }, /^Thursday,? 3 June$/],
    [{ translationX: 30, velocityX: 900 }, /^Tuesday,? 1 June$/],
    [{ translationX: -30 }, /^Wednesday,? 2 June$/],
  ])('after a swipe of %j on the day, shows %s', async (swipe, expectedDate) => {
    setSchedule({});
    await renderApp('/schedule');
    await screen.findByText('Nothing planned');
    const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
    await act(async () => fireGestureHandler(gesture, [{ state: State.ACTIVE }, { state: State.END, ...swipe }]));
    await advanceTime(0);
    expect(screen.getByText(expectedDate)).toBeTruthy();
  });

  it('returns to today', async () => {
    setSchedule({ jobs: [buildScheduleJob()] });
    await renderApp('/schedule');
    await pressButton(/^Friday/, 'radio');
    await screen.findByText('Nothing planned');
    await pressButton('Today');
    expect(await screen.findByText('Re-tile north slope')).toBeTruthy();
  });

  it("shows a job's site forecast", async () => {
    setSchedule({ jobs: [buildScheduleJob()] });
    const forecast = { jobId: 'job-1', date: '2027-06-02', outlook: 'bad', hasHighWind: true, windKmh: 58 };
    testApp.server.setResponse('get', '/weather/job-forecasts', { items: [forecast] });
    await renderApp('/schedule');
    expect(await screen.findByText(/^Wind 58/)).toBeTruthy();
  });

  it('offers Retry after a failure', async () => {
    testApp.server.setError('get', '/schedule', 422);
    await renderApp('/schedule');
    setSchedule({ jobs: [buildScheduleJob()] });
    await pressButton('Retry');
    expect(await screen.findByText('Re-tile north slope')).toBeTruthy();
  });
});

describe('offline', () => {
  it('shows next week after a restart in that week, without the tab having been opened', async () => {
    setSchedule({ appointments: [buildAppointment({ date: '2027-06-07' })] });
    await renderApp('/profile');
    await advanceTime(100);
    await setOffline(true);
    jest.setSystemTime(new Date('2027-06-07T05:00:00.000Z'));
    await restartApp('/schedule');
    expect(await screen.findByText('Roof survey')).toBeTruthy();
    expect(await screen.findByText(/Offline · Last updated/)).toBeTruthy();
  });

  it('discards a schedule that another app version stored', async () => {
    setSchedule({ jobs: [buildScheduleJob()] });
    await renderApp('/profile');
    await advanceTime(100);
    await downgradeStoredQueries();
    await setOffline(true);
    await restartApp('/schedule');
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeTruthy();
  });

  it('opens a meeting for a field attendee', async () => {
    setSchedule({
      appointments: [buildAppointment({ kind: 'meeting', notes: 'Bring a harness.', allowedActions: [] })],
    });
    await renderApp('/schedule');
    await screen.findByText('Roof survey');
    await setOffline(true);
    await pressButton('Roof survey');
    expect(await screen.findByText('Bring a harness.')).toBeTruthy();
  });
});

describe('team schedule', () => {
  it('is not offered to a sales employee', async () => {
    setSchedule();
    await renderApp('/schedule', { role: 'sales' });
    await screen.findByText('Nothing planned');
    expect(screen.queryByRole('radio', { name: 'Team' })).toBeNull();
  });

  it('filters by employee', async () => {
    const colleagueJob = buildScheduleJob({ id: 'job-2', title: 'Chimney flashing', assignees: [COLLEAGUE] });
    setTeamSchedule({ employees: [COLLEAGUE], jobs: [buildScheduleJob(), colleagueJob] });
    await renderApp('/schedule', { role: 'manager' });
    await pressButton('One person…', 'radio');
    await pressButton('Léa Martin');
    await screen.findByText('Chimney flashing');
    expect(screen.queryByText('Re-tile north slope')).toBeNull();
  });

  it('creates a job on the selected day', async () => {
    setTeamSchedule();
    const app = await renderApp('/schedule', { role: 'manager' });
    await pressButton('Team', 'radio');
    await pressButton(/^Friday/, 'radio');
    await pressButton('New job');
    expect(app.getPathnameWithParams()).toBe('/jobs/new?date=2027-06-04');
  });
});
