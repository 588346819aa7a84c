import { toInstant } from '../../lib/dates/time-zone';
import { createPhotoFile, getDate, pressButton, setApiReachable } from '../support/actions';
import { fillCallout } from '../support/callouts';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { HOME_KEY_PART, waitForStoredKey } from '../support/stored-keys';
import { COMPANY_TIME_ZONE } from '../support/system';

const LONG_TITLE = 'Strip and re-slate the north and east slopes of the old presbytery and its annexes';

function toTodayInstant(time) {
  return toInstant(getDate(), time, COMPANY_TIME_ZONE);
}

async function captureEnd(page, name) {
  await page.getByText('All news and processes').scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('a foreman', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('sam'));
  await expect(page.getByText('Open-Meteo')).toBeVisible();
  await captureScreen(page, 'home');
  await captureEnd(page, 'home-end');

  await pressButton(page, /data sources/);
  await captureScreen(page, 'home-sources');
});

test('a foreman who allows location', async ({ context, page, openAs, getSampleEmployee }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.76, longitude: 4.84 });
  await openAs(await getSampleEmployee('sam'));
  await expect(page.getByText('Near you')).toBeVisible();
  await captureScreen(page, 'home-location-allowed');
});

test('a foreman offline on the next day', async ({ system, page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('sam'));
  await waitForStoredKey(page, HOME_KEY_PART);
  await setApiReachable(system, page, false);
  await page.clock.setFixedTime(toInstant(getDate(1), '07:00', COMPANY_TIME_ZONE));
  await page.reload();
  await expect(page.getByText(/Offline · Last updated/)).toBeVisible();
  await captureScreen(page, 'home-offline-next-day');
});

test('offline with nothing stored', async ({ system, page, openAs, createEmployee }) => {
  await setApiReachable(system, page, false);
  await openAs(await createEmployee());
  await expect(page.getByText('Connection required')).toBeVisible();
  await fillCallout(page, [await createPhotoFile()]);
  await pressButton(page, 'Submit callout');
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await captureScreen(page, 'home-offline-unsent');
});

test('other roles', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('noah'));
  await expect(page.getByText('No jobs today')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await openAs(await getSampleEmployee('chloe'));
  await expect(page.getByText('Latest news')).toBeVisible();
  await captureScreen(page, 'home-sales');

  await openAs(await getSampleEmployee('marc'));
  await captureEnd(page, 'home-manager');
});

test('an open roof in a storm', async ({ page, openAs, createEmployee }) => {
  const [manager, roofer] = [await createEmployee({ role: 'manager' }), await createEmployee()];
  const job = await manager.post('/jobs', {
    title: LONG_TITLE,
    address: '3 Church Square, Villefranche',
    lat: 45.99,
    lng: 4.72,
    start: toInstant(getDate(-1), '08:00', COMPANY_TIME_ZONE),
    end: toInstant(getDate(5), '17:00', COMPANY_TIME_ZONE),
    assigneeIds: [roofer.id],
  });
  await roofer.post(`/jobs/${job.id}/start`);
  await page.clock.setFixedTime(Math.max(Date.now(), Date.parse(toTodayInstant('16:30'))));
  await openAs(roofer);
  await expect(page.getByText('How are you leaving the roof?')).toBeVisible();
  await captureScreen(page, 'home-roof-question');

  await pressButton(page, 'Still open');
  await pressButton(page, /Roof open/);
  await page
    .getByRole('heading', { name: 'Site forecast' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'home-roof-job');
});
