import { describe, expect, it, jest } from '@jest/globals';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { act, fireEvent, render, renderHook, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { Appearance, AppRegistry, AppState, Linking, Modal, Platform } from 'react-native';
import { MediaImage } from '@/components/photos/media-image';
import { registerApp } from '@/components/shell/register-app';
import { RootFeedback } from '@/components/shell/root-feedback';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useDeviceState } from '@/hooks/use-device-state';
import { createDeviceServices } from '@/services/device';
import { composeEmail, dialPhoneNumber, openLink, openMaps } from '@/services/links';
import { findApproximatePosition } from '@/services/location';
import { tokenManager } from '@/stores/api';
import { requestConfirmation, showSnackbar } from '@/stores/feedback-store';
import { buildTokens } from '../factories/account';
import { advanceTime, pressButton, setUpAccount } from '../support/test-app';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device' }));
jest.mock('expo-location', () => ({
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const deviceServices = createDeviceServices('https://api.ridgecap.example/');

describe('entry', () => {
  it('registers the component that the native app starts', () => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    registerApp(deviceServices);
    expect(registerComponent).toHaveBeenCalledWith('main', expect.any(Function));
  });

  it('stores the tokens for this device only', async () => {
    await deviceServices.tokenStorage.save('value');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', { keychainAccessible: 'this-device' });
  });

  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('gives the %s theme to the system controls as %s', (theme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    deviceServices.setColorScheme(theme);
    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});

describe('device state', () => {
  it('probes the API for reachability', () => {
    renderHook(useDeviceState);
    expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe('https://api.ridgecap.example/health');
  });

  it.each([
    [false, false],
    [null, true],
  ])('reads isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
    renderHook(useDeviceState);
    NetInfo.addEventListener.mock.calls[0][0]({ isConnected });
    expect(onlineManager.isOnline()).toBe(expectedIsOnline);
  });

  it.each([
    ['background', false],
    ['inactive', true],
  ])('reads the app state %s as isFocused %s', (state, expectedIsFocused) => {
    renderHook(useDeviceState);
    AppState.addEventListener.mock.calls[0][1](state);
    expect(focusManager.isFocused()).toBe(expectedIsFocused);
  });
});

describe('links', () => {
  const mapsUrl = Platform.select({ ios: 'https://maps.apple.com/', android: 'geo:0,0' });

  it.each([
    [openMaps, '4 Rue A & B', `${mapsUrl}?q=4%20Rue%20A%20%26%20B`],
    [dialPhoneNumber, '+33 (0)6 39 98 00 12', 'tel:+33639980012'],
    [composeEmail, 'a?cc=b@example.com', 'mailto:a%3Fcc%3Db@example.com'],
  ])('%p opens %s as %s', async (openValue, value, expectedUrl) => {
    await openValue(value);
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('tells the user when no app handles a link', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
    await openLink('tel:1');
    render(<RootFeedback />);
    expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('rounds the position to 0.1°', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 45.764, longitude: 4.8357 } });
    expect(await findApproximatePosition()).toEqual({ lat: 45.8, lng: 4.8 });
  });

  it('does not ask again after a denial', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
    expect(await findApproximatePosition()).toBeNull();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('date and time picker', () => {
  it.each([
    ['date', '2027-06-02', new Date(2027, 5, 3, 0, 30), '2027-06-03'],
    ['time', '08:00', new Date(2020, 0, 15, 7, 30), '07:30'],
  ])('returns the wall-clock %s that was picked', async (mode, value, pickedDate, expectedValue) => {
    const onConfirm = jest.fn();
    render(<deviceServices.DateTimePicker title="Start" {...{ mode, value, onConfirm }} />);

    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, pickedDate);
    } else {
      act(() => screen.UNSAFE_getByType(NativePicker).props.onValueChange({}, pickedDate));
      await pressButton('Done');
    }
    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  });
});

describe('sheet', () => {
  function renderSheet() {
    const onClose = jest.fn();
    render(
      <>
        <ModalSheet isVisible title="Crew" onClose={onClose} />
        <RootFeedback />
      </>,
    );
    return onClose;
  }

  function openConfirmation() {
    const onChoice = jest.fn();
    act(() => void requestConfirmation({ title: 'Remove?', message: 'Sure?', confirmLabel: 'Remove' }).then(onChoice));
    return onChoice;
  }

  const pressAndroidBack = () => act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

  it('closes on Android Back', async () => {
    const onClose = renderSheet();
    await pressAndroidBack();
    expect(onClose).toHaveBeenCalled();
  });

  it('draws a confirmation without a second modal, which iOS would not present', () => {
    renderSheet();
    openConfirmation();
    expect(screen.getByText('Remove?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('cancels only the confirmation on Android Back', async () => {
    const onClose = renderSheet();
    const onChoice = openConfirmation();
    await pressAndroidBack();
    expect(onChoice).toHaveBeenCalledWith(false);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('draws the snackbar inside its modal', () => {
    renderSheet();
    act(() => showSnackbar('Connection required', 'danger'));
    expect(screen.UNSAFE_getByType(Modal).findAllByProps({ children: 'Connection required' })).not.toHaveLength(0);
  });
});

describe('authorized image', () => {
  it('retries with a fresh token under the same cache key', async () => {
    await tokenManager.saveTokens(buildTokens(setUpAccount().id));
    render(<MediaImage url="/media/id" label="Roof" />);
    const firstSource = screen.getByLabelText('Roof').props.source;

    await advanceTime(20 * 60_000);
    await act(async () => screen.getByLabelText('Roof').props.onError());

    const { cacheKey, headers } = screen.getByLabelText('Roof').props.source;
    expect(cacheKey).toBe(firstSource.cacheKey);
    expect(headers.Authorization).not.toBe(firstSource.headers.Authorization);
  });
});
