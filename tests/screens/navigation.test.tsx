import { beforeEach, describe, expect, it, jest } from '@jest/globals';
// Imported before the testing library, whose mock of expo-linking would drop the router's link listener.
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { buildArticle } from '../factories/articles';
import { buildNotification } from '../factories/notifications';
import { FakeSocket } from '../support/fake-socket';
import { acceptSignIn, completeSignIn, requestCode, signOutFromProfile } from '../support/sign-in';
import { advanceTime, launchApp, pressButton, renderApp, setUpAccount, testApp, typeText } from '../support/test-app';

const linkListeners = new Set();

beforeEach(() => {
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

/** Delivers a link to the running app, as the system does. */
async function receiveLink(path) {
  await act(async () => linkListeners.forEach((listener) => listener({ url: `ridgecap:/${path}` })));
  await advanceTime(0);
}

/** Goes back until Android Back would close the app, and returns the path after each step. */
async function listBackPaths(app) {
  const paths = [];
  while (router.canGoBack() && paths.length < 5) {
    await act(async () => router.back());
    paths.push(app.getPathname());
  }
  return paths;
}

describe('a link while signed out', () => {
  beforeEach(() => void setUpAccount());

  it('opens with its query after sign-in', async () => {
    const app = await launchApp('/hours?date=2027-05-31');
    await completeSignIn();
    await screen.findByRole('tab', { name: 'Hours' });
    expect(app.getSearchParams()).toMatchObject({ date: '2027-05-31' });
  });

  it('leaves only Home under its screen after a cold start', async () => {
    const app = await launchApp('/notifications');
    await completeSignIn();
    await screen.findByRole('heading', { name: 'Notifications' });
    expect(await listBackPaths(app)).toEqual(['/']);
  });

  it('leaves only Home under its screen when sign-in was already open', async () => {
    const app = await launchApp();
    await receiveLink('/notifications');
    await completeSignIn();
    await screen.findByRole('heading', { name: 'Notifications' });
    expect(await listBackPaths(app)).toEqual(['/']);
  });

  it.each([
    ['starts the app', (path) => launchApp(path)],
    ['reaches the running app', (path) => launchApp().then(() => receiveLink(path))],
  ])('keeps its record id when it %s', async (_description, openLink) => {
    testApp.server.addRecords('/articles', buildArticle());
    await openLink('/articles/article-1');
    await completeSignIn();
    expect(await screen.findByRole('heading', { name: 'Leaving a roof open' })).toBeOnTheScreen();
  });

  it('keeps the code step', async () => {
    await launchApp();
    acceptSignIn();
    await requestCode();
    await receiveLink('/notifications');
    await typeText('6-digit code', '481516');
    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });

  it('opens after a sign-out and the next sign-in', async () => {
    await renderApp('/profile');
    await signOutFromProfile();
    await receiveLink('/notifications');
    await completeSignIn();
    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });
});

describe('a link while signed in', () => {
  it('opens over the current screen', async () => {
    const app = await renderApp('/profile');
    await receiveLink('/notifications');
    expect(await listBackPaths(app)).toEqual(['/profile', '/']);
  });

  it('does not start a second session for /sign-in', async () => {
    await renderApp('/profile');
    await receiveLink('/sign-in');
    expect(FakeSocket.instances).toHaveLength(1);
  });

  it('shows "Not found" for an unknown path, with a way back', async () => {
    const app = await renderApp('/profile');
    await receiveLink('/no-such-screen');
    await screen.findByText('Not found');
    await pressButton(/^Back/);
    expect(app.getPathname()).toBe('/profile');
  });

  it('switches from one tab to another', async () => {
    const app = await renderApp('/more');
    await receiveLink('/messages');
    expect(app.getPathname()).toBe('/messages');
  });

  it('does not start a second session after an unknown path', async () => {
    await renderApp('/profile');
    await receiveLink('/no-such-screen');
    await receiveLink('/notifications');
    expect(FakeSocket.instances).toHaveLength(1);
  });

  it('asks before it closes an edited form', async () => {
    await renderApp('/conversations/group/new');
    await typeText('Group name', 'North crew');
    await receiveLink('/messages');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes the sheet of the screen that it covers', async () => {
    testApp.server.addRecords('/articles', buildArticle({ allowedActions: ['edit'] }));
    await renderApp('/articles/article-1');
    await pressButton('More actions');
    await receiveLink('/profile');
    await pressButton('Sign out');
    expect(screen.getByRole('button', { name: 'Yes, sign out' })).toBeOnTheScreen();
  });
});

it('returns to the existing tabs for a notification that targets one', async () => {
  testApp.server.addRecords('/notifications', buildNotification({ target: '/hours?date=2027-05-31' }));
  const app = await renderApp('/notifications');
  await pressButton('New job');
  expect(app.getPathnameWithParams()).toBe('/hours?date=2027-05-31');
  expect(await listBackPaths(app)).toEqual(['/']);
});
