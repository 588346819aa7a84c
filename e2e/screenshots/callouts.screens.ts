import { chooseFiles, createPhotoFile, denyCamera, pressButton, setApiReachable } from '../support/actions';
import { createCallout, fillCallout } from '../support/callouts';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { waitForStoredKey } from '../support/stored-keys';

const LONG_NAME = 'Syndicat des copropriétaires de la résidence Les Terrasses du Parc de la Tête d’Or';

async function findSampleCallout(employee) {
  return (await employee.get('/callouts?q=valley')).items[0];
}

async function downloadSamplePhotos(system, employee) {
  const headers = { Authorization: `Bearer ${employee.tokens.accessToken}` };
  const downloadPhoto = async ({ url }) => {
    const response = await fetch(system.apiUrl + url, { headers });
    return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(await response.arrayBuffer()) };
  };
  return Promise.all((await findSampleCallout(employee)).photos.map(downloadPhoto));
}

test('callout list and detail', async ({ page, openAs, getSampleEmployee }) => {
  const manager = await getSampleEmployee('marc');
  await openAs(manager, '/callouts');
  await expect(page.getByText('Six cracked tiles near the valley')).toBeVisible();
  await captureScreen(page, 'callouts-list');

  await page.getByRole('radio', { name: 'No job' }).click();
  await expect(page.getByText('Slates sliding above the side door')).toBeVisible();
  await captureScreen(page, 'callouts-list-no-job');

  await pressButton(page, /Slates sliding/);
  await captureScreen(page, 'callouts-detail-urgent');
  await pressButton(page, 'Create job');
  await expect(page.getByText(/will be attached to this job/)).toBeVisible();
  await captureScreen(page, 'callouts-create-job');

  await openAs(manager, `/callouts/${(await findSampleCallout(manager)).id}`);
  await page.getByRole('button', { name: 'Photo 1', exact: true }).click();
  await captureScreen(page, 'callouts-photo-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit captions');
  await captureScreen(page, 'callouts-detail');
});

test('callouts offline', async ({ system, page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('sam'), '/callouts');
  await waitForStoredKey(page, '"callouts","list"');
  await setApiReachable(system, page, false);
  await page.reload();
  await expect(page.getByText(/Offline · Last updated/).filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'callouts-list-offline');

  await page.getByRole('button', { name: 'Photo 1 of' }).first().click();
  await expect(page.getByText('This photo did not load')).toBeVisible();
  await captureScreen(page, 'callouts-photo-viewer-offline');
});

test('camera denied', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('sam'), '/callouts/new');
  await denyCamera(page);
  await pressButton(page, 'Camera');
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'callouts-form-camera-denied');
});

test('a draft with a photo that cannot be resized', async ({ page, openAs, createEmployee }) => {
  await openAs(await createEmployee(), '/callouts');
  await fillCallout(page, [await createPhotoFile()]);
  await page.evaluate(() => (HTMLCanvasElement.prototype.toBlob = (callback) => callback(null)));
  await chooseFiles(page, 'Gallery', [await createPhotoFile()]);
  await expect(page.getByText(/^1 photo is not added yet/)).toBeVisible();
  await pressButton(page, 'Cancel');
  await pressButton(page, /Draft/);
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'callouts-draft-failed-photo');
});

test('callout list, empty and with long texts', async ({ page, openAs, createEmployee }) => {
  const roofer = await createEmployee();
  await openAs(roofer, '/callouts');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(page.getByText('No callouts from you yet')).toBeVisible();
  await captureScreen(page, 'callouts-list-empty');

  await createCallout(roofer, { clientName: LONG_NAME, urgent: true, photos: Array(6).fill({}) });
  await page.reload();
  await expect(page.getByRole('button', { name: LONG_NAME })).toBeVisible();
  await captureScreen(page, 'callouts-list-long');
  await pressButton(page, /^Syndicat/);
  await captureScreen(page, 'callouts-detail-long');
});

test('callout form', async ({ system, page, openAs, getSampleEmployee }) => {
  const foreman = await getSampleEmployee('sam');
  await openAs(foreman, '/callouts/new');
  await pressButton(page, 'Submit callout');
  await captureScreen(page, 'callouts-form-errors');

  await openAs(foreman, `/jobs/${(await findSampleCallout(foreman)).jobId}`);
  await expect(page.getByRole('button', { name: 'Share photo report' })).toBeVisible();
  await setApiReachable(system, page, false);
  await page.context().setOffline(true);
  await pressButton(page, 'New callout');
  await page.getByLabel('Comments').fill('Six cracked tiles near the valley. Underlay is wet, tarp fitted.');
  await chooseFiles(page, 'Gallery', await downloadSamplePhotos(system, foreman));
  await expect(page.getByText('Photos · 3 of 20')).toBeVisible();
  await page.getByRole('button', { name: 'Photo 1', exact: true }).click();
  await page.getByRole('radio', { name: 'Before' }).click();
  await page.getByLabel('Caption', { exact: true }).fill('Cracked tiles left of the valley');
  await captureScreen(page, 'callouts-form-caption');
  await pressButton(page, 'Done');
  await captureScreen(page, 'callouts-form-offline');

  await pressButton(page, 'Submit callout');
  await page.getByRole('button', { name: 'Share photo report' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'callouts-job-section');
  await pressButton(page, /Pending/);
  await captureScreen(page, 'callouts-unsent-pending');
});

test('unsent callouts', async ({ system, page, openAs, createEmployee }) => {
  const roofer = await createEmployee();
  const photoFiles = await downloadSamplePhotos(system, roofer);
  await openAs(roofer, '/callouts');
  await fillCallout(page, photoFiles.reverse(), { clientName: 'Hélène Garnier', address: '4 Mill Lane' });
  await pressButton(page, 'Discard callout');
  await captureScreen(page, 'callouts-form-discard');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Cancel');

  const json = { code: 'invalid_input', message: 'This job no longer exists. Choose another, or none.' };
  await page.route(`${system.apiUrl}/callouts`, (route) => route.fulfill({ status: 422, json }));
  await fillCallout(page, photoFiles.reverse(), { clientName: 'Quay Street Bakery', address: '7 Quay Street' });
  await pressButton(page, 'Submit callout');
  await pressButton(page, /Failed/);
  await captureScreen(page, 'callouts-unsent-rejected');
  await pressButton(page, 'Back');

  let uploadCount = 0;
  await page.route(`${system.apiUrl}/media`, (route) => ++uploadCount === 1 && route.continue());
  await fillCallout(page, photoFiles.reverse(), { clientName: 'Thomas Nguyen', address: '9 Vineyard Close' });
  await pressButton(page, 'Submit callout');
  await expect(page.getByRole('button', { name: 'Sending photo 2 of 3' })).toBeVisible();
  await captureScreen(page, 'callouts-unsent-list');
  await pressButton(page, 'Sending photo 2 of 3');
  await captureScreen(page, 'callouts-unsent-sending');
});
