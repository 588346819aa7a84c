import { pressButton, setApiReachable } from './support/actions';
import { expect, test } from './support/fixtures';
import { createJob } from './support/jobs';
import { signInThroughScreen } from './support/sessions';
import { HOME_KEY_PART, waitForStoredKey } from './support/stored-keys';

/** In the sample weather, a gale blows here. */
const STORM_SITE = { address: '3 Church Square, Villefranche', lat: 45.99, lng: 4.72 };

test('acceptance check 1: signing in opens Home with the weather card and "No jobs today"', async ({
  system,
  page,
  openAs,
  createEmployee,
}) => {
  const { email } = await createEmployee();
  await openAs(null);
  await signInThroughScreen(system, page, email);

  await expect(page.getByRole('heading', { name: 'No jobs today' })).toBeVisible();
  for (const text of [/^\d+°$/, /^\d+%$/, /^\d+ km\/h$/]) await expect(page.getByText(text).first()).toBeVisible();
});

test('a job on Home opens after a cold start offline', async ({ system, page, openAs, createEmployee }) => {
  const [manager, roofer] = [await createEmployee({ role: 'manager' }), await createEmployee()];
  const job = await createJob(manager, { assigneeIds: [roofer.id], notes: 'Key under the pot.' });
  await openAs(roofer);
  for (const keyPart of [HOME_KEY_PART, job.id]) await waitForStoredKey(page, keyPart);

  await setApiReachable(system, page, false);
  await page.reload();
  await expect(page.getByText(/Offline · Last updated/)).toBeVisible();
  await pressButton(page, /Verge repair/);
  await expect(page.getByText('Key under the pot.')).toBeVisible();
});

test('opening a roof before a storm e-mails the manager', async ({ system, page, openAs, createEmployee }) => {
  const [manager, roofer] = [await createEmployee({ role: 'manager' }), await createEmployee()];
  const job = await createJob(manager, { ...STORM_SITE, assigneeIds: [roofer.id] });
  await roofer.post(`/jobs/${job.id}/start`);
  await openAs(roofer, `/jobs/${job.id}`);
  await pressButton(page, 'Mark roof as open');

  await expect(page.getByRole('heading', { name: 'Roof is open' })).toBeVisible();
  const listSubjects = async () => (await system.listMails(manager.email)).map(({ subject }) => subject);
  // The alert and its e-mail are two background tasks.
  await expect
    .poll(listSubjects, { timeout: 90_000 })
    .toContainEqual(expect.stringContaining('Open roof: Verge repair'));
});
