import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions, View } from 'react-native';
import { setAppServices } from '@/services/app-services';
import { updateClock } from '@/stores/clock-store';
import { useFeedbackStore } from '@/stores/feedback-store';
import { queryClient } from '@/stores/query-client';
import { sessionEnds, startSession, useSessionStore } from '@/stores/session-store';
import { buildCompany, buildProfile, buildTokens } from '../factories/account';
import { FakeSocket } from './fake-socket';
import { InMemoryServer } from './in-memory-server';
import { createInMemoryFileStorage, createInMemoryTokenStorage } from './in-memory-storage';

/** Wednesday 2 June 2027, 10:00 in Europe/Paris. */
const DEFAULT_NOW = '2027-06-02T08:00:00.000Z';

/** The server and the services of the current test. */
export const testApp = { server: new InMemoryServer(), services: undefined };

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW) });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  setFontScale(1);
  FakeSocket.instances = [];
  globalThis.WebSocket = FakeSocket;
  testApp.server = new InMemoryServer();
  testApp.services = {
    apiUrl: 'https://api.ridgecap.example',
    tokenStorage: createInMemoryTokenStorage(),
    fileStorage: createInMemoryFileStorage(),
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    printToPdf: jest.fn(async () => 'file:///cache/print.pdf'),
    setColorScheme: jest.fn(),
    shareFile: jest.fn(async () => undefined),
  };
  axios.defaults.adapter = testApp.server.adapter;
  setAppServices(testApp.services);
});

afterEach(() => clearMemory());

/** Forgets what a restart of the app forgets; storage and files stay. */
function clearMemory() {
  useSessionStore.setState(useSessionStore.getInitialState());
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  sessionEnds.emit();
  queryClient.clear();
  onlineManager.setOnline(true);
}

/** Sets the phone's text size, on a 390 by 844 screen. Call it before rendering. */
export function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

export function setUpAccount(profileValues = {}) {
  const profile = buildProfile(profileValues);
  testApp.server.setResponse('get', '/me', profile);
  testApp.server.setResponse('get', '/company', buildCompany());
  testApp.server.setResponse('post', '/auth/refresh', () => buildTokens(profile.id));
  testApp.server.setResponse('post', '/auth/sign-out', undefined);
  return profile;
}

/** Starts the whole app at `url` with whatever session is stored. */
export async function launchApp(url = '/') {
  updateClock();
  const app = renderRouter('./app', { initialUrl: url });
  await advanceTime(0);
  return app;
}

/** Starts the whole app at `url`, signed in as an employee with `profileValues`. */
export async function renderApp(url, profileValues) {
  await startSession(buildTokens(setUpAccount(profileValues).id));
  return launchApp(url);
}

export async function restartApp(url) {
  await advanceTime(100);
  screen.unmount();
  clearMemory();
  return launchApp(url);
}

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function setOffline(isOffline) {
  testApp.server.isOffline = isOffline;
  await act(async () => onlineManager.setOnline(!isOffline));
}

export async function receiveEvent(event) {
  await act(async () => FakeSocket.instances.at(-1).receiveEvent(event));
}

/** A string matches the whole accessible name, or one text inside the control. */
export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Sets a DatePickerField or TimePickerField. */
export async function pickDateTime(label, value) {
  await pressButton(label);
  await act(async () => screen.getByTestId('date-time-picker').props.onConfirm(value));
}
