import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { api } from '@/stores/api';
import { restorePreferences } from '@/stores/preferences-store';
import { createFakePushGateway } from '../../dev/fake-push-gateway';
import { buildNotification } from '../factories/notifications';
import { acceptSignIn, completeSignIn, requestCode, signOutFromProfile } from '../support/sign-in';
import {
  advanceTime,
  launchApp,
  pressButton,
  receiveEvent,
  renderApp,
  restartApp,
  setOffline,
  setUpAccount,
  testApp,
  typeText,
} from '../support/test-app';

const STAFF_ONLY_ERROR = { code: 'staff_only', message: 'Access reserved to company staff' };

async function openCodeStep(url) {
  setUpAccount();
  acceptSignIn();
  const app = await launchApp(url);
  await requestCode();
  return app;
}

describe('sign-in', () => {
  it('submits a pasted code without its spaces', async () => {
    await openCodeStep('/profile');
    await typeText('6-digit code', '481 516');
    expect(testApp.server.listRequests('post', '/auth/verify')).toMatchObject([{ body: { code: '481516' } }]);
  });

  it.each([
    ['a refused code', '000000'],
    ['the first digits', '48'],
  ])('submits a code that is pasted after %s', async (_description, previousDigits) => {
    await openCodeStep();
    testApp.server.setError('post', '/auth/verify', 422, { code: 'code_incorrect', message: 'Not right.' });
    await typeText('6-digit code', previousDigits);
    await typeText('6-digit code', `${previousDigits}481516`);
    expect(testApp.server.listRequests('post', '/auth/verify').at(-1)).toMatchObject({ body: { code: '481516' } });
  });

  it('starts a new code when a digit is typed after a refused one', async () => {
    await openCodeStep();
    testApp.server.setError('post', '/auth/verify', 422, { code: 'code_incorrect', message: 'Not right.' });
    await typeText('6-digit code', '000000');
    await typeText('6-digit code', '0000004');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('4');
  });

  it('opens Home, not the last screen of the previous session', async () => {
    const app = await renderApp('/profile');
    await signOutFromProfile();
    await completeSignIn();
    await screen.findByRole('tab', { name: 'Home' });
    expect(app.getPathname()).toBe('/');
  });

  if (Platform.OS === 'android') {
    it('returns from the code to the e-mail on Android Back', async () => {
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
      await openCodeStep();
      await act(async () => addBackListener.mock.lastCall[1]());
      expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('sam@ridgecap.example');
    });
  }

  it('shows the server message for an incorrect code', async () => {
    await openCodeStep();
    testApp.server.setError('post', '/auth/verify', 422, {
      code: 'code_incorrect',
      message: 'Not right.',
      fieldErrors: { code: 'Not right.' },
    });
    await typeText('6-digit code', '000000');
    expect(await screen.findByText('Not right.')).toBeOnTheScreen();
  });

  it('enables the resend after 30 seconds', async () => {
    await openCodeStep();
    expect(screen.getByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();
    await advanceTime(30_000);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('tells an unknown employee that access is reserved', async () => {
    testApp.server.setError('post', '/auth/request', 403, STAFF_ONLY_ERROR);
    await launchApp();
    await requestCode();
    expect(await screen.findByText('Access reserved to company staff')).toBeOnTheScreen();
  });

  it('shows "Connection required" offline', async () => {
    await launchApp();
    await setOffline(true);
    await requestCode();
    expect(await screen.findByText('Connection required')).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('stays offline after a response that was in flight when the network dropped', async () => {
    testApp.server.setResponse('get', '/notifications', async () => {
      onlineManager.setOnline(false);
      return { items: [], nextCursor: null };
    });
    await renderApp('/profile');
    await act(() => api.get('/notifications'));
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('survives a cold start offline with an expired token', async () => {
    await renderApp('/profile');
    await setOffline(true);
    await advanceTime(20 * 60_000);
    await restartApp('/profile');
    expect(await screen.findByText('Sam Rivière')).toBeOnTheScreen();
  });

  it('returns to sign-in when the refresh is refused', async () => {
    await renderApp('/profile');
    testApp.server.setError('post', '/auth/refresh', 403, STAFF_ONLY_ERROR);
    testApp.server.setError('get', '/me', 401);
    await restartApp('/profile');
    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
    expect(screen.getByText('Access reserved to company staff')).toBeOnTheScreen();
  });

  it('clears the tokens and caches on a sign-out offline', async () => {
    await renderApp('/profile');
    await setOffline(true);
    await signOutFromProfile();
    expect(await testApp.services.tokenStorage.load()).toBeNull();
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:'))).toEqual([]);
  });
});

describe('More and Profile', () => {
  it.each([
    ['field', []],
    ['sales', ['Sales']],
    ['manager', ['Sales', 'Manage']],
    ['admin', ['Sales', 'Manage', 'Administration']],
  ])('shows the %s role the sections %j', async (role, expectedSections) => {
    await renderApp('/more', { role });
    await screen.findByText('Work');
    expect(['Sales', 'Manage', 'Administration'].filter((name) => screen.queryByRole('heading', { name }))).toEqual(
      expectedSections,
    );
  });

  it('names the previous screen on the back button', async () => {
    await renderApp('/more');
    await pressButton('Sam Rivière');
    expect(await screen.findByRole('button', { name: 'Back to More' })).toBeOnTheScreen();
  });

  it('stores the chosen theme and applies it to the system controls', async () => {
    await renderApp('/profile');
    await pressButton('Dark', 'radio');
    testApp.services.setColorScheme.mockClear();
    await act(restorePreferences);
    expect(testApp.services.setColorScheme).toHaveBeenCalledWith('dark');
  });
});

describe('notifications', () => {
  it('holds a banner until the dialog that covers it closes', async () => {
    await renderApp('/profile');
    await pressButton('Sign out');
    await receiveEvent({ type: 'notification.new', notification: buildNotification() });
    await advanceTime(10_000);
    await pressButton('Cancel');
    expect(screen.getByText('Gutter replacement')).toBeOnTheScreen();
  });

  it('does not show a banner to the next employee', async () => {
    await renderApp('/profile');
    await receiveEvent({ type: 'notification.new', notification: buildNotification() });
    await signOutFromProfile();
    await completeSignIn();
    await screen.findByRole('tab', { name: 'Home' });
    expect(screen.queryByText('Gutter replacement')).toBeNull();
  });

  it.each([
    ['no gateway', undefined],
    ['a denied permission', createFakePushGateway('denied')],
    ['a granted permission', createFakePushGateway('granted')],
  ])('shows one banner with %s', async (_description, pushGateway) => {
    testApp.services.pushGateway = pushGateway;
    await renderApp('/profile');
    await receiveEvent({ type: 'notification.new', notification: buildNotification() });
    expect(await screen.findAllByText('Gutter replacement')).toHaveLength(1);
  });

  it('opens the target of a tapped notification and marks it read', async () => {
    testApp.server.addRecords('/notifications', buildNotification());
    const app = await renderApp('/notifications');
    await pressButton('New job');
    expect(app.getPathname()).toBe('/profile');
    expect(testApp.server.listRequests('post', '/notifications/{id}/read')).toHaveLength(1);
  });

  it('fetches what it missed after a reconnection', async () => {
    await renderApp('/notifications');
    await receiveEvent({ type: 'ready' });
    await screen.findByText('No notifications yet');
    testApp.server.addRecords('/notifications', buildNotification());
    await receiveEvent({ type: 'ready' });
    expect(await screen.findByText('New job')).toBeOnTheScreen();
  });

  it('shows the stored list after a cold start offline', async () => {
    testApp.server.addRecords('/notifications', buildNotification());
    await renderApp('/notifications');
    await screen.findByText('New job');
    await setOffline(true);
    await restartApp('/notifications');
    expect(await screen.findByText('New job')).toBeOnTheScreen();
  });

  it('loads the list on Retry after an error', async () => {
    testApp.server.setError('get', '/notifications', 500);
    await renderApp('/notifications');
    await screen.findByText('This did not load');
    testApp.server.clearResponse('get', '/notifications');
    await pressButton('Retry');
    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });
});
