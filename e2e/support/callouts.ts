import { expect } from '@playwright/test';
import { chooseFiles, createPhotoFile, pressButton } from './actions';

/** Creates a callout through the API. Each entry of `photos` holds the options of `createPhotoFile` and a label. */
export async function createCallout(author, { photos = [], ...values }) {
  const photoLabels = [];
  for (const { caption, tag, ...fileOptions } of photos) {
    const formData = new FormData();
    formData.set('file', new Blob([(await createPhotoFile(fileOptions)).buffer]), 'photo.jpg');
    photoLabels.push({ caption, tag, id: (await author.post('/media', formData)).id });
  }
  const photoIds = photoLabels.map(({ id }) => id);
  return author.post('/callouts', {
    clientName: 'Paul Mercier',
    address: '21 Tanners Row',
    ...values,
    photoIds,
    photoLabels,
  });
}

/** Opens the form from Home or the list, and fills it. */
export async function fillCallout(page, photoFiles, { clientName = 'Paul Mercier', address = '21 Tanners Row' } = {}) {
  await pressButton(page, 'New callout');
  await typeClientName(page, clientName);
  await page.getByLabel('Address', { exact: true }).fill(address);
  await chooseFiles(page, 'Gallery', photoFiles);
  await expect(page.getByText(`Photos · ${photoFiles.length} of 20`)).toBeVisible();
}

async function typeClientName(page, name) {
  await page.getByRole('button', { name: /^Client/ }).click();
  await page.getByRole('searchbox', { name: 'Search or type a name' }).fill(name);
  await page.getByRole('button', { name: `Use “${name}”` }).click();
}
