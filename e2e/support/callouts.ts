import { createPhotoFile } from './actions';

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

export async function typeClientName(page, name) {
  await page.getByRole('button', { name: /^Client/ }).click();
  await page.getByRole('searchbox', { name: 'Search or type a name' }).fill(name);
  await page.getByRole('button', { name: `Use “${name}”` }).click();
}
