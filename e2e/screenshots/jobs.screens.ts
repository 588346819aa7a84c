import { getDate, pickDateTime, pressButton, setApiReachable } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { createJob } from '../support/jobs';

const LONG_TITLE = 'Strip and re-tile the north and east slopes of the old presbytery and its annexe';

async function findJob(employee, title) {
  return (await employee.get(`/jobs?q=${encodeURIComponent(title)}`)).items[0];
}

test('job detail', async ({ system, page, openAs, getSampleEmployee }) => {
  const foreman = await getSampleEmployee('sam');
  await openAs(foreman, `/jobs/${(await findJob(foreman, 'Re-tile north slope')).id}`);
  await expect(page.getByText('Mark as done')).toBeVisible();
  await captureScreen(page, 'jobs-detail');

  await page.getByRole('heading', { name: 'Equipment' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'jobs-detail-sections');

  await pressButton(page, /^Crew/);
  await captureScreen(page, 'jobs-detail-crew');

  await setApiReachable(system, page, false);
  await page.reload();
  await expect(
    page
      .getByText(/Last updated/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await captureScreen(page, 'jobs-detail-offline');
});

test('job list and manager actions', async ({ page, openAs, getSampleEmployee }) => {
  const manager = await getSampleEmployee('marc');
  await createJob(manager, { title: LONG_TITLE });
  await openAs(manager, '/jobs');
  await expect(page.getByText(LONG_TITLE)).toBeVisible();
  await captureScreen(page, 'jobs-list');

  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await captureScreen(page, 'jobs-list-empty');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'jobs-list-no-matches');

  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await pressButton(page, LONG_TITLE);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'jobs-menu');

  await pressButton(page, 'Cancel job');
  await expect(page.getByText('Cancel this job?')).toBeVisible();
  await pressButton(page, 'Cancel job');
  await expect(page.getByText('Reopen job')).toBeVisible();
  await captureScreen(page, 'jobs-detail-cancelled');
});

test('job form', async ({ page, openAs, getSampleEmployee }) => {
  const manager = await getSampleEmployee('marc');
  await openAs(manager, `/jobs/new?date=${getDate(1)}`);
  await pressButton(page, 'Create job');
  await captureScreen(page, 'jobs-form-errors');

  const [stormJob, otherJob] = [await findJob(manager, 'Slate roof'), await findJob(manager, 'Flat roof repair')];
  await openAs(manager, `/jobs/${stormJob.id}/edit`);
  await pickDateTime(page, 'Start date', otherJob.start.slice(0, 10));
  await page.getByText(/is on “Flat roof repair”/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'jobs-form-conflicts');
});

test('job warnings', async ({ page, openAs, getSampleEmployee }) => {
  const foreman = await getSampleEmployee('sam');
  await openAs(foreman, `/jobs/${(await findJob(foreman, 'Slate roof')).id}`);
  await page.getByRole('heading', { name: 'Site forecast' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'jobs-detail-forecast');

  await openAs(foreman, `/jobs/${(await findJob(foreman, 'Skylight fitting')).id}`);
  await expect(page.getByText(/^Do not use/)).toBeVisible();
  await captureScreen(page, 'jobs-detail-unsafe-equipment');
});

test('job form with a property', async ({ page, openAs, getSampleEmployee }) => {
  const manager = await getSampleEmployee('marc');
  const [property] = (await manager.get('/properties?q=Anne')).items;
  await openAs(manager, `/jobs/new?propertyId=${property.id}`);
  await expect(page.getByLabel('Address')).toHaveValue(property.fullAddress);
  await captureScreen(page, 'jobs-form-property');

  await pressButton(page, /^Property/);
  await captureScreen(page, 'jobs-form-property-picker');

  await pressButton(page, /block B/);
  await expect(page.getByLabel('Address')).toHaveValue('20 Orchard Road, Lyon');
  await page.getByLabel('Title').fill('Ridge repointing');
  await pickDateTime(page, 'Start date', getDate(20));
  await pressButton(page, 'Create job');
  await expect(page.getByText(/No room for the truck/)).toBeVisible();
  await captureScreen(page, 'jobs-detail-property');
});

test('job picker', async ({ page, openAs, getSampleEmployee }) => {
  const foreman = await getSampleEmployee('sam');
  const [ladder] = (await foreman.get('/equipment?q=LAD-014')).items;
  await openAs(foreman, `/reservations/new?equipmentId=${ladder.id}`);
  await pressButton(page, /^Job/);
  await captureScreen(page, 'jobs-picker');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'jobs-picker-empty');

  await page.getByRole('searchbox').fill('Skylight fitting');
  await pressButton(page, /^Skylight fitting/);
  await expect(page.getByText('Your days')).toBeVisible();
  await captureScreen(page, 'jobs-picker-picked');
});

test('planning', async ({ system, page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('marc'), '/planning');
  await expect(page.getByText(/^Move to/)).toBeVisible();
  await captureScreen(page, 'jobs-planning');

  await pressButton(page, 'Change crew of Flat roof repair');
  await expect(page.getByText('On leave', { exact: true })).toBeVisible();
  await captureScreen(page, 'jobs-planning-crew');

  await setApiReachable(system, page, false);
  await page.reload();
  await expect(page.getByText('Connection required').last()).toBeVisible();
  await captureScreen(page, 'jobs-planning-offline');
});

test('planning without a forecast', async ({ page, openAs, getSampleEmployee }) => {
  const manager = await getSampleEmployee('marc');
  const json = { items: [], jobsWithoutForecast: [await findJob(manager, 'Slate roof')] };
  await page.route('**/planning/conflicts?*', (route) => route.fulfill({ json }));
  await openAs(manager, '/planning');
  await expect(page.getByText('No conflicts')).toBeVisible();
  await captureScreen(page, 'jobs-planning-empty');

  await page.getByRole('radio', { name: 'No forecast 1' }).click();
  await captureScreen(page, 'jobs-planning-unknown');
});
