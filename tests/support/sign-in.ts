import { screen } from 'expo-router/testing-library';
import { buildTokens } from '../factories/account';
import { pressButton, testApp, typeText } from './test-app';

export async function requestCode() {
  await typeText('Work e-mail', 'sam@ridgecap.example');
  await pressButton('Send me a code');
}

export function acceptSignIn() {
  testApp.server.setResponse('post', '/auth/request', undefined);
  testApp.server.setResponse('post', '/auth/verify', buildTokens());
}

export async function completeSignIn() {
  acceptSignIn();
  await requestCode();
  await typeText('6-digit code', '481516');
}

export async function signOutFromProfile() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Work e-mail');
}
