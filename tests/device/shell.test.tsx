import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { focusManager } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PALETTES } from '@/constants/theme';
import { FakeSocket } from '../support/fake-socket';
import { signOutFromProfile } from '../support/sign-in';
import { advanceTime, launchApp, pressButton, renderApp, testApp, typeText } from '../support/test-app';

jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: { Light: 'light' }, impactAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

async function openEditedForm() {
  const app = await renderApp('/conversations/group/new');
  await typeText('Group name', 'North crew');
  return app;
}

it('hides the splash screen and opens sign-in when the keychain cannot be read', async () => {
  jest.spyOn(testApp.services.tokenStorage, 'load').mockRejectedValue(new Error('User interaction is not allowed'));
  await launchApp();
  await screen.findByLabelText('Work e-mail');
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('gives a light haptic for a tab', async () => {
  await renderApp('/more');
  await pressButton('Messages', 'tab');
  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

describe('app state', () => {
  afterEach(() => focusManager.setFocused(undefined));

  async function setAppState(state) {
    const changeCalls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
    await act(async () => changeCalls.forEach(([, listener]) => listener(state)));
    await advanceTime(0);
  }

  it.each([
    ['background', true],
    ['inactive', false],
  ])('in the %s state has a socket whose isClosed is %s', async (state, expectedIsClosed) => {
    await renderApp('/profile');
    await setAppState(state);
    expect(FakeSocket.instances).toMatchObject([{ isClosed: expectedIsClosed }]);
  });

  it('reconnects with a new token after 20 minutes in the background', async () => {
    await renderApp('/profile');
    await setAppState('background');
    jest.setSystemTime(Date.now() + 20 * 60_000);
    await setAppState('active');
    const [firstSocket, secondSocket] = FakeSocket.instances;
    expect(secondSocket.url).not.toBe(firstSocket.url);
  });
});

describe('safe areas', () => {
  const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
  let providerSpy;

  beforeEach(() => {
    providerSpy = jest
      .spyOn(jest.requireMock('react-native-safe-area-context'), 'SafeAreaProvider')
      .mockImplementation(({ children }) => <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>);
  });
  afterEach(() => providerSpy.mockRestore());

  /** The sum of a style property over the native views that contain `element`. */
  function sumAncestorStyles(element, property) {
    if (!element) return 0;
    const value = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style)?.[property] : 0;
    return (value ?? 0) + sumAncestorStyles(element.parent, property);
  }

  it('keeps the back button clear of the status bar', async () => {
    await renderApp('/profile');
    expect(sumAncestorStyles(await screen.findByRole('button', { name: /^Back/ }), 'paddingTop')).toBe(59);
  });

  it.each([
    ['a tab', '/more', 'tab', 'Home'],
    ['the submit button of a form', '/conversations/group/new', 'button', 'Create group'],
  ])('keeps %s above the home indicator', async (_description, path, role, name) => {
    await renderApp(path);
    expect(sumAncestorStyles(await screen.findByRole(role, { name }), 'paddingBottom')).toBeGreaterThanOrEqual(34);
  });

  it('keeps the last button of a sheet above the home indicator', async () => {
    await renderApp('/profile');
    await pressButton('Sign out');
    expect(sumAncestorStyles(screen.getByRole('button', { name: 'Cancel' }), 'paddingBottom')).toBeGreaterThan(34);
  });
});

describe('keyboard', () => {
  it('closes for a confirmation', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openEditedForm();
    await pressButton('Cancel');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('leaves selected text readable', async () => {
    await openEditedForm();
    const { textSelection, accentFill } = PALETTES.light;
    const expectedColor = Platform.select({ android: textSelection, ios: accentFill });
    expect(screen.getByLabelText('Group name').props.selectionColor).toBe(expectedColor);
  });

  it('submits the e-mail address on Return', async () => {
    await launchApp();
    await typeText('Work e-mail', 'sam@ridgecap.example');
    await act(async () => fireEvent(screen.getByLabelText('Work e-mail'), 'submitEditing'));
    expect(testApp.server.listRequests('post', '/auth/request')).toHaveLength(1);
  });
});

if (Platform.OS === 'android') {
  describe('Android Back', () => {
    let backListeners = [];

    beforeEach(() => {
      jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
        backListeners.unshift(listener);
        return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
      });
    });

    /** Resolves to false when Android would close the app. */
    const pressBack = () => act(async () => backListeners.some((listener) => listener()));

    it('returns from another tab to Home', async () => {
      const app = await renderApp('/');
      await pressButton('More', 'tab');
      await pressBack();
      expect(app.getPathname()).toBe('/');
    });

    it('closes the app on Home', async () => {
      await renderApp('/');
      expect(await pressBack()).toBe(false);
    });

    it('does not return to the ended session from sign-in', async () => {
      await renderApp('/profile');
      await signOutFromProfile();
      expect(await pressBack()).toBe(false);
    });

    it('asks before it closes an edited form', async () => {
      await openEditedForm();
      await pressBack();
      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
  });
}
