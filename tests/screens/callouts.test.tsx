import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getPendingPhotos, pickPhotos, resizePhoto } from '@/services/photos';
import { useCalloutStore } from '@/stores/callout-store';
import { signOut, startSession } from '@/stores/session-store';
import { buildTokens } from '../factories/account';
import { buildCallout, buildCalloutResponse, buildPhoto } from '../factories/callouts';
import { buildJob } from '../factories/jobs';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  setOffline,
  setUpAccount,
  testApp,
  typeText,
} from '../support/test-app';

jest.mock('@/services/photos', () => ({
  pickPhotos: jest.fn(),
  getPendingPhotos: jest.fn(async () => []),
  resizePhoto: jest.fn(async (uri) => ({ uri, width: 2000, height: 1500 })),
}));

const CAMERA_URI = 'file:///cache/camera.jpg';

function acceptCallouts() {
  const { server } = testApp;
  server.setResponse('post', '/callouts', ({ body }) => {
    server.addRecords('/callouts', buildCalloutResponse(body));
    return server.getRecords('/callouts').at(-1);
  });
}

async function openJobCalloutForm() {
  await renderApp('/jobs/job-1');
  await pressButton('New callout');
  await screen.findByText('Submit callout');
}

async function submitWithPhoto() {
  await pressButton('Camera');
  await pressButton('Submit callout');
  await advanceTime(0);
}

async function signInAs(id) {
  await act(signOut);
  await act(() => startSession(buildTokens(setUpAccount({ id }).id)));
  await restartApp('/callouts');
}

beforeEach(() => {
  testApp.services.fileStorage.files.set(CAMERA_URI, 'ridge');
  testApp.server.addRecords('/jobs', buildJob());
  testApp.server.setResponse('post', '/media', ({ body }) => ({ id: body.id }));
  acceptCallouts();
  pickPhotos.mockResolvedValue([CAMERA_URI]);
});

describe('the callout form', () => {
  it('asks for a client and an address', async () => {
    await renderApp('/callouts/new');
    await pressButton('Submit callout');
    expect(screen.getByText('Choose a client or type a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an address.')).toBeOnTheScreen();
  });

  it('restores typed text after a restart', async () => {
    await openJobCalloutForm();
    await typeText('Comments', 'Six cracked tiles');
    await restartApp('/callouts');
    await pressButton('Draft');
    expect(await screen.findByLabelText('Comments')).toHaveDisplayValue('Six cracked tiles');
  });

  it('offers the gallery and settings when the camera is denied', async () => {
    pickPhotos.mockResolvedValue('denied');
    await openJobCalloutForm();
    await pressButton('Camera');
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
  });

  it('leaves no draft when the camera is cancelled on an untouched form', async () => {
    pickPhotos.mockResolvedValue([]);
    await openJobCalloutForm();
    await pressButton('Camera');
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('callouts:'))).toEqual([]);
  });

  it('blocks Submit while the picker is open', async () => {
    pickPhotos.mockReturnValue(new Promise(() => {}));
    await openJobCalloutForm();
    await pressButton('Camera');
    expect(screen.getByRole('button', { name: 'Submit callout' })).toBeDisabled();
  });

  it('reopens with the photo that the camera returned after the app was killed', async () => {
    pickPhotos.mockReturnValue(new Promise(() => {}));
    await openJobCalloutForm();
    await pressButton('Camera');
    getPendingPhotos.mockResolvedValueOnce([CAMERA_URI]);
    await restartApp('/');
    expect(await screen.findByText('Photos · 1 of 20')).toBeOnTheScreen();
  });

  it('closes a second form for the same draft once the first has submitted it', async () => {
    await openJobCalloutForm();
    await pressButton('Camera');
    const [{ id }] = useCalloutStore.getState().callouts;
    act(() => router.push(`/callouts/${id}/edit`));
    await screen.findByRole('heading', { name: 'Draft callout' });
    await pressButton('Submit callout');
    await advanceTime(0);
    expect(screen).toHavePathname('/jobs/job-1');
  });

  it('sends the caption and tag that were set offline', async () => {
    await openJobCalloutForm();
    await setOffline(true);
    await pressButton('Camera');
    await pressButton('Photo 1');
    await pressButton('Before', 'radio');
    await typeText('Caption', 'Loose mortar');
    await pressButton('Done');
    await pressButton('Submit callout');
    await setOffline(false);
    await advanceTime(0);
    expect(testApp.server.getRecords('/callouts')).toMatchObject([
      { photos: [{ caption: 'Loose mortar', tag: 'before' }] },
    ]);
  });
});

describe('a photo whose resize fails', () => {
  beforeEach(async () => {
    resizePhoto.mockRejectedValueOnce(new Error('No space left on device'));
    await openJobCalloutForm();
    await pressButton('Camera');
  });

  it('blocks Submit', async () => {
    expect(await screen.findByText(/^1 photo is not added yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit callout' })).toBeDisabled();
  });

  it('is added by Retry', async () => {
    await pressButton('Retry');
    expect(await screen.findByText('Photos · 1 of 20')).toBeOnTheScreen();
  });

  it('unblocks Submit once its discard is confirmed', async () => {
    await pressButton('Discard');
    await screen.findByText('Discard 1 photo?');
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)));
    expect(screen.getByRole('button', { name: 'Submit callout' })).toBeEnabled();
  });
});

describe('the queue', () => {
  it('sends on its timer, with a new token, after the token expired offline', async () => {
    await openJobCalloutForm();
    await setOffline(true);
    await submitWithPhoto();
    jest.setSystemTime(Date.now() + 60 * 60_000);
    await restartApp('/callouts');
    testApp.server.isOffline = false;
    await advanceTime(30_000);
    expect(testApp.server.listRequests('post', '/auth/refresh')).toHaveLength(1);
    expect(testApp.server.getRecords('/callouts')).toMatchObject([{ jobId: 'job-1', photos: { length: 1 } }]);
  });

  it('keeps a callout for its author while another employee is signed in', async () => {
    testApp.server.setError('post', '/media', 503);
    await openJobCalloutForm();
    await submitWithPhoto();
    testApp.server.setResponse('post', '/media', ({ body }) => ({ id: body.id }));
    await signInAs('employee-2');
    await advanceTime(30_000);
    expect([screen.queryByText('Not sent yet'), testApp.server.getRecords('/callouts')]).toEqual([null, []]);

    await signInAs('employee-1');
    await advanceTime(0);
    expect(testApp.server.getRecords('/callouts')).toMatchObject([{ photos: { length: 1 } }]);
  });

  it('syncs a failed callout on Retry', async () => {
    testApp.server.setError('post', '/callouts', 503);
    await openJobCalloutForm();
    await submitWithPhoto();
    await screen.findByText('Failed');
    acceptCallouts();
    await pressButton('Retry');
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it('offers Edit for a rejected callout, and shows the reason in the form', async () => {
    testApp.server.setError('post', '/callouts', 422, { code: 'invalid_input', message: 'This job no longer exists.' });
    await openJobCalloutForm();
    await submitWithPhoto();
    await pressButton('Failed');
    await pressButton('Edit');
    expect(await screen.findByRole('heading', { name: 'Edit callout' })).toBeOnTheScreen();
    expect(screen.getByText('This job no longer exists.')).toBeOnTheScreen();
  });

  it('warns about a stored callout that it cannot read', async () => {
    await AsyncStorage.setItem('callouts:employee-1:v2:a', '{}');
    await renderApp('/callouts');
    expect(await screen.findByText(/1 unsent callout cannot be opened/)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('asks the server for callouts without a job when a manager selects No job', async () => {
    await renderApp('/callouts', { role: 'manager' });
    await pressButton('No job', 'radio');
    expect(testApp.server.listRequests('get', '/callouts').at(-1).query).toMatchObject({ hasJob: 'false' });
  });
});

describe('the detail', () => {
  async function openCallout(values) {
    const callout = buildCallout({ photos: [buildPhoto()], ...values });
    testApp.server.addRecords('/callouts', callout);
    return { callout, app: await renderApp(`/callouts/${callout.id}`, { role: 'manager' }) };
  }

  it('opens the job form with calloutId', async () => {
    const { callout, app } = await openCallout({ allowedActions: ['create_job'] });
    await pressButton('Create job');
    expect([app.getPathname(), app.getSearchParams().calloutId]).toEqual(['/jobs/new', callout.id]);
  });

  it('keeps a typed caption when saving it needs a connection', async () => {
    await openCallout({ allowedActions: ['label_photos'] });
    await pressButton('Edit captions');
    await pressButton('Photo 1');
    await typeText('Caption', 'Valley');
    await setOffline(true);
    await pressButton('Done');
    expect(await screen.findByText('Connection required')).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Valley');
  });

  it('says so in the viewer when a photo cannot be loaded', async () => {
    await openCallout();
    await pressButton('Photo 1');
    for (const image of screen.UNSAFE_getAllByType('ExpoImage')) await act(async () => image.props.onError());
    expect(screen.getByText('This photo did not load. Check your signal.')).toBeOnTheScreen();
  });

  it('prints no report when a photo fails to download', async () => {
    testApp.server.setError('get', '/media/{id}', 503, {
      code: 'storage_unavailable',
      message: 'Files are unavailable.',
    });
    await openCallout();
    await pressButton('Share photo report');
    expect(await screen.findByText('Files are unavailable.')).toBeOnTheScreen();
    expect(testApp.services.printToPdf).not.toHaveBeenCalled();
  });
});
