import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as Location from 'expo-location';
import { act, screen } from 'expo-router/testing-library';
import { calloutSyncs } from '@/stores/callout-store';
import { buildCallout } from '../factories/callouts';
import { buildHome } from '../factories/home';
import { buildJob } from '../factories/jobs';
import { buildNotification } from '../factories/notifications';
import { buildForecast, buildJobForecast } from '../factories/weather';
import {
  advanceTime,
  pressButton,
  receiveEvent,
  renderApp,
  restartApp,
  setOffline,
  testApp,
} from '../support/test-app';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => ({ coords: { latitude: 48.8566, longitude: 2.3522 } })),
}));

const TOMORROW_JOB = buildJob({
  id: 'job-2',
  title: 'Moss treatment',
  start: '2027-06-03T06:00:00.000Z',
  end: '2027-06-03T10:00:00.000Z',
});

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  testApp.server.setResponse('get', '/weather/forecast', buildForecast());
});

function openHome(homeValues, profileValues) {
  testApp.server.setResponse('get', '/home', buildHome(homeValues));
  return renderApp('/', profileValues);
}

describe('weather card', () => {
  it("requests the device's rounded position once location is granted", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    await openHome({ jobs: [buildJob()] });
    await screen.findByText('Near you');
    expect(testApp.server.listRequests('get', '/weather/forecast').at(-1).query).toEqual({ lat: '48.9', lng: '2.4' });
  });

  it("requests the first job's coordinates when location is denied", async () => {
    await openHome({ jobs: [buildJob({ lat: 45.5, lng: 4.5 })] });
    await screen.findByText('11°');
    expect(testApp.server.listRequests('get', '/weather/forecast')).toMatchObject([
      { query: { lat: '45.5', lng: '4.5' } },
    ]);
  });

  it('does not ask again for a denied permission', async () => {
    await openHome();
    await screen.findByText('At the office');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    [39, 0],
    [40, 1],
  ])('at %i km/h shows %i high-wind flags', async (windKmh, expectedCount) => {
    testApp.server.setResponse('get', '/weather/forecast', buildForecast({ windKmh }));
    await openHome();
    await screen.findByText('11°');
    expect(screen.queryAllByText('High wind now')).toHaveLength(expectedCount);
  });

  it('requests neither the position nor the forecast again when a job changes', async () => {
    await openHome();
    await screen.findByText('11°');
    await receiveEvent({ type: 'notification.new', notification: buildNotification({ category: 'schedule' }) });
    await advanceTime(100);
    expect(Location.getForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(testApp.server.listRequests('get', '/weather/forecast')).toHaveLength(1);
  });

  it('shows "Forecast unavailable" beside the jobs when the forecast fails', async () => {
    testApp.server.setError('get', '/weather/forecast', 503);
    await openHome({ jobs: [buildJob()] });
    await screen.findByText('Forecast unavailable');
    expect(screen.getByText('Re-tile north slope')).toBeOnTheScreen();
  });
});

describe("today's list", () => {
  it('names the next job when there is none today', async () => {
    await openHome({ upcomingJobs: [TOMORROW_JOB] });
    expect(await screen.findByText('Your next job is tomorrow at 08:00.')).toBeOnTheScreen();
  });

  it('gains a job when its notification arrives', async () => {
    await openHome();
    await screen.findByText('No jobs today');
    testApp.server.setResponse('get', '/home', buildHome({ jobs: [buildJob()] }));
    await receiveEvent({ type: 'notification.new', notification: buildNotification({ category: 'schedule' }) });
    expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
  });

  it('gains a callout that was just sent, although the refresh fails', async () => {
    await openHome();
    await screen.findByText('No jobs today');
    testApp.server.isOffline = true;
    act(() => calloutSyncs.emit(buildCallout()));
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    testApp.server.setError('get', '/home', 500);
    await renderApp('/');
    await screen.findByText('This did not load');
    testApp.server.setResponse('get', '/home', buildHome());
    await pressButton('Retry');
    expect(await screen.findByText('No jobs today')).toBeOnTheScreen();
  });
});

describe('after a cold start offline', () => {
  async function restartOffline(now = Date.now()) {
    await openHome({ jobs: [buildJob({ notes: 'Anchor points on the gable.' })], upcomingJobs: [TOMORROW_JOB] });
    await screen.findByText('11°');
    await advanceTime(100);
    await setOffline(true);
    jest.setSystemTime(now);
    await restartApp('/');
  }

  it('opens a job that was never opened online', async () => {
    await restartOffline();
    await pressButton('Re-tile north slope');
    expect(await screen.findByText('Anchor points on the gable.')).toBeOnTheScreen();
  });

  it('shows a recent forecast', async () => {
    await restartOffline();
    expect(await screen.findByText('11°')).toBeOnTheScreen();
  });

  it.each([/Last updated yesterday at 10:00/, 'Moss treatment', 'Forecast unavailable'])(
    'on the next day shows %s',
    async (text) => {
      await restartOffline(Date.parse('2027-06-03T05:00:00Z'));
      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );
});

describe('open roof', () => {
  it.each([
    ['Still open', '/jobs/{id}/open-roof'],
    ['Covered', '/jobs/{id}/cover-roof'],
  ])('answers the question with "%s"', async (answer, path) => {
    const job = buildJob({ status: 'in_progress' });
    testApp.server.setResponse('post', path, job);
    await openHome({ jobs: [job], roofChecks: [{ job, dueAt: '2027-06-02T08:00:00.000Z' }] });
    await pressButton(answer);
    expect(testApp.server.listRequests('post', path)).toHaveLength(1);
  });
});

describe('site forecast on Job detail', () => {
  function openJob(forecasts) {
    testApp.server.setResponse('get', '/weather/job-forecasts', { items: forecasts });
    testApp.server.addRecords('/jobs', buildJob());
    return renderApp('/jobs/job-1');
  }

  it('omits a value that was not reported', async () => {
    await openJob([buildJobForecast({ outlook: 'bad', hasHighWind: true, windKmh: 58, gustKmh: null })]);
    expect(await screen.findByText('11° · Rain 20% · Wind 58 km/h')).toBeOnTheScreen();
  });

  it.each([
    [39, 'No alert'],
    [40, 'Gusty'],
  ])('labels a good day with gusts of %i km/h "%s"', async (gustKmh, expectedLabel) => {
    await openJob([buildJobForecast({ gustKmh })]);
    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('lists the days after the fourth on request', async () => {
    await openJob([2, 3, 4, 5, 6].map((day) => buildJobForecast({ date: `2027-06-0${day}` })));
    expect(await screen.findAllByText('No alert')).toHaveLength(4);
    await pressButton('Show all 5 days');
    expect(screen.getAllByText('No alert')).toHaveLength(5);
  });
});
