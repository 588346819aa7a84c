import { toInstant } from '../lib/dates/time-zone';
import { getDate, pressButton, setApiReachable } from './support/actions';
import { expect, test } from './support/fixtures';
import { signInThroughScreen } from './support/sessions';
import { COMPANY_TIME_ZONE } from './support/system';

/** In the sample weather, a gale blows here. */
const STORM_SITE = { address: '3 Church Square, Villefranche', lat: 45.99, lng: 4.72 };

function createTodayJob(manager, assignee, values) {
  return manager.post('/jobs', {
    title: 'Valley repair',
    address: '9 Vine Street, Lyon',
    start: toInstant(getDate(), '00:00', COMPANY_TIME_ZONE),
    end: toInstant(getDate(), '24:00', COMPANY_TIME_ZONE),
    assigneeIds: [assignee.id],
    ...values,
  });
}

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
  const job = await createTodayJob(manager, roofer, { notes: 'Key under the pot.' });
  await openAs(roofer);
  await page.waitForFunction((id) => Object.keys(localStorage).some((key) => key.includes(id)), job.id);

  await setApiReachable(system, page, false);
  await page.reload();
  await expect(page.getByText(/Offline · Last updated/)).toBeVisible();
  await pressButton(page, /Valley repair/);
  await expect(page.getByText('Key under the pot.')).toBeVisible();
});

test('opening a roof before a storm e-mails the manager', async ({ system, page, openAs, createEmployee }) => {
  const [manager, roofer] = [await createEmployee({ role: 'manager' }), await createEmployee()];
  const job = await createTodayJob(manager, roofer, STORM_SITE);
  await roofer.post(`/jobs/${job.id}/start`);
  await openAs(roofer, `/jobs/${job.id}`);
  await pressButton(page, 'Mark roof as open');

  await expect(page.getByRole('heading', { name: 'Roof is open' })).toBeVisible();
  const listSubjects = async () => (await system.listMails(manager.email)).map(({ subject }) => subject);
  await expect.poll(listSubjects).toContainEqual(expect.stringContaining('Open roof: Valley repair'));
});
