import { readFile } from 'node:fs/promises';
import { chooseFiles, createPhotoFile, pressButton, receiveSharedFile, setApiReachable } from './support/actions';
import { createCallout, fillCallout } from './support/callouts';
import { expect, test } from './support/fixtures';
import { printSharedDocument } from './support/pdf';

async function listOwnCallouts(employee) {
  return (await employee.get(`/callouts?authorId=${employee.id}`)).items;
}

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('acceptance check 3: a callout with 2 photos is pending offline and synced within a minute of reconnecting', async ({
  system,
  page,
  openAs,
  createEmployee,
}) => {
  const roofer = await createEmployee();
  await openAs(roofer);
  await expect(page.getByText('No jobs today')).toBeVisible();
  await setApiReachable(system, page, false);

  await fillCallout(page, [await createPhotoFile({ width: 3000, height: 4000 }), await createPhotoFile()]);
  await pressButton(page, 'Submit callout');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await setApiReachable(system, page, true);
  await expect(getVisibleText(page, 'Synced')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('Not sent yet')).toHaveCount(0);
  const expectedPhotos = [
    { width: 1500, height: 2000 },
    { width: 1200, height: 900 },
  ];
  expect(await listOwnCallouts(roofer)).toMatchObject([{ clientName: 'Paul Mercier', photos: expectedPhotos }]);
});

test('a callout with one photo takes 3 taps from Job detail', async ({ page, openAs, createEmployee }) => {
  const [manager, roofer] = [await createEmployee({ role: 'manager' }), await createEmployee()];
  const [start, end] = [new Date().toISOString(), new Date(Date.now() + 3_600_000).toISOString()];
  const job = await manager.post('/jobs', {
    title: 'Gutter',
    address: '4 Mill Lane',
    start,
    end,
    assigneeIds: [roofer.id],
  });
  await openAs(roofer, `/jobs/${job.id}`);
  await expect(page.getByText('No callouts yet')).toBeVisible();

  await pressButton(page, 'New callout');
  await chooseFiles(page, 'Camera', [await createPhotoFile()]);
  await pressButton(page, 'Submit callout');

  await expect(page.getByRole('button', { name: 'Photo 1 of 1', exact: true })).toBeVisible();
  expect(await listOwnCallouts(roofer)).toMatchObject([{ jobId: job.id, address: '4 Mill Lane', photos: [{}] }]);
});

test('a restart during an upload and a lost response give one callout', async ({
  system,
  page,
  openAs,
  createEmployee,
}) => {
  const roofer = await createEmployee();
  await openAs(roofer);
  await fillCallout(page, [await createPhotoFile(), await createPhotoFile()]);
  let uploadCount = 0;
  await page.route(`${system.apiUrl}/media`, (route) => ++uploadCount !== 2 && route.continue());
  await page.route(`${system.apiUrl}/callouts`, (route) => route.fetch().then(() => route.fulfill({ status: 504 })), {
    times: 1,
  });

  await pressButton(page, 'Submit callout');
  await expect.poll(() => uploadCount).toBe(2);
  await page.reload();
  await pressButton(page, 'Retry');

  await expect(page.getByText('Not sent yet')).toHaveCount(0);
  expect(await listOwnCallouts(roofer)).toMatchObject([{ photos: [{}, {}] }]);
});

test('a manager turns an urgent callout into a job that keeps its photos', async ({ page, openAs, createEmployee }) => {
  const [manager, roofer] = [await createEmployee({ role: 'manager' }), await createEmployee()];
  const callout = await createCallout(roofer, { urgent: true, photos: [{}] });
  await openAs(manager, '/notifications');

  await pressButton(page, /Urgent callout from/);
  await pressButton(page, 'Create job');
  await page.getByLabel('Title').fill('Secure slates');
  await pressButton(page, /^(Create|Save) job$/);

  await expect
    .poll(() => manager.get(`/callouts/${callout.id}`))
    .toMatchObject({ jobTitle: 'Secure slates', photoIds: callout.photoIds });
});

test('a 20-photo report prints each photo with its caption, and no blank page', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const roofer = await createEmployee();
  const photos = Array.from({ length: 20 }, (_, index) => ({
    ...(index % 3 === 0 && { width: 900, height: 1200 }),
    caption: `Roof <B> & gutter #${index + 1}`,
    tag: index < 10 ? 'before' : 'after',
  }));
  await openAs(roofer, `/callouts/${(await createCallout(roofer, { photos, comments: 'Storm damage.' })).id}`);
  const download = await receiveSharedFile(page, 'Share photo report');

  const reportPage = await page.context().newPage();
  await reportPage.setContent(await readFile(await download.path(), 'utf8'));
  const imageWidths = await reportPage.evaluate(() => [...document.images].map((image) => image.naturalWidth));
  const pageTexts = await printSharedDocument(page, download);

  expect(imageWidths).toEqual(photos.map(({ width }) => (width ? 750 : 1000)));
  expect(pageTexts.join(' ').match(/Roof <B> & gutter #\d+/g)).toEqual(photos.map(({ caption }) => caption));
  expect(pageTexts.filter((text) => !text.includes('Roof <B>'))).toEqual([]);
});
