import { pressButton, setApiReachable } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { createJob } from '../support/jobs';

test('sign-in', async ({ page, openAs }) => {
  await openAs(null);
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Work e-mail').fill('stranger@example.com');
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Access reserved to company staff')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await page.getByLabel('Work e-mail').fill('noah@ridgecap.example');
  await pressButton(page, 'Send me a code');
  await page.getByLabel('6-digit code').fill('481');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('6-digit code').fill('000000');
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await captureScreen(page, 'sign-in-code-incorrect');
});

test('more and profile', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('anne'), '/more');
  await expect(page.getByText('Anne Dubois')).toBeVisible();
  await captureScreen(page, 'more');
  await page.getByText('Company settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'more-end');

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
  await page.routeWebSocket(/\/ws\?/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByText(/^Offline · Last updated/).last()).toBeVisible();
  await captureScreen(page, 'notifications-offline');
});

test('empty notifications and the banner', async ({ page, openAs, createEmployee }) => {
  const [manager, employee] = [await createEmployee({ role: 'manager' }), await createEmployee()];
  const socketReady = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await openAs(employee, '/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await socketReady;
  await createJob(manager, { assigneeIds: [employee.id] });
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  await captureScreen(page, 'notifications-banner');
});

test('profile with an 80-character name', async ({ page, openAs, createEmployee }) => {
  const name = 'Marie-Clémentine de la Rochefoucauld-Montmorency Saint-Exupéry-Villeneuve-Dumont';
  await openAs(await createEmployee({ name }), '/profile');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await captureScreen(page, 'profile-long-name');
});

test('unknown route', async ({ page, openAs, createEmployee }) => {
  await openAs(await createEmployee(), '/no-such-screen');
  await expect(page.getByText('Not found')).toBeVisible();
  await captureScreen(page, 'unknown-route');
});
