import { pressButton, setApiReachable } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ page, openAs }) => {
  await openAs(null);
  await page.getByLabel('Work e-mail').fill('stranger@example.com');
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Access reserved to company staff')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await page.getByLabel('Work e-mail').fill('noah@ridgecap.example');
  await pressButton(page, 'Send me a code');
  await page.getByLabel('6-digit code').fill('481');
  await captureScreen(page, 'sign-in-code');
});

test('more and profile', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('anne'), '/more');
  await expect(page.getByText('Anne Dubois')).toBeVisible();
  await captureScreen(page, 'more');

  await pressButton(page, /Anne Dubois/);
  await captureScreen(page, 'profile');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out');
});

test('notifications', async ({ system, page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('marc'), '/notifications');
  await expect(page.getByRole('heading', { name: 'Notifications', exact: true })).toBeVisible();
  await captureScreen(page, 'notifications');

  await setApiReachable(system, page, false);
  await page.reload();
  await expect(page.getByText('Connection required').last()).toBeVisible();
  await captureScreen(page, 'notifications-offline');
});
