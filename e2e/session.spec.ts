import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { signInThroughScreen } from './support/sessions';

test('a link opened while signed out continues after sign-in', async ({ system, page, openAs, createEmployee }) => {
  const { email } = await createEmployee();
  await openAs(null, '/profile');
  await signInThroughScreen(system, page, email);
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});

test('an unknown e-mail address is refused', async ({ page, openAs }) => {
  await openAs(null);
  await page.getByLabel('Work e-mail').fill('stranger@example.com');
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Access reserved to company staff')).toBeVisible();
});

test('sign-out lasts after a restart', async ({ page, openAs, createEmployee }) => {
  await openAs(await createEmployee(), '/profile');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
});
