import { randomUUID } from 'node:crypto';
import { chooseFiles, createPhotoFile, pressButton, setApiReachable } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance check 10: a process that was never opened reads fully in airplane mode', async ({
  system,
  page,
  context,
  openAs,
  createEmployee,
}) => {
  const employee = await createEmployee();
  const { items } = await employee.get('/articles?section=process&q=overnight');
  const imageId = items[0].mediaUrls[0].split('/').at(-1);
  await openAs(employee, '/more');
  await expect.poll(() => listStoredFileNames(page)).toContainEqual(expect.stringContaining(imageId));

  // The reload ends the requests in flight, and loads the preview's own files while the browser still can.
  await setApiReachable(system, page, false);
  await page.reload();
  await pressButton(page, /General area/);
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Processes' }).click();
  await pressButton(page, /Leaving a roof open overnight/);

  await expect(page.getByText(/Offline · Last updated/).last()).toBeVisible();
  await expect(page.getByText(/warned of rain or high wind a day ahead/)).toBeVisible();
  const figure = page.getByRole('img', { name: 'A tarp over the ridge, held by battens' });
  await figure.scrollIntoViewIfNeeded();
  await expect(figure).toHaveJSProperty('naturalWidth', 1200);
});

test('a manager publishes news with a picture, and it reaches Home', async ({ page, openAs, createEmployee }) => {
  const title = `New van ${randomUUID().slice(0, 4)}`;
  await openAs(await createEmployee({ role: 'manager' }), '/articles');
  await pressButton(page, 'Write');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Text', { exact: true }).fill('It arrives on **Monday**.');
  await chooseFiles(page, 'Add a picture to the text', await createPhotoFile());
  await expect(page.getByLabel('Text', { exact: true })).toHaveValue(/\/media\//);
  await pressButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  await openAs(await createEmployee());
  await pressButton(page, new RegExp(title));
  await expect(page.getByRole('button', { name: 'Enlarge Picture' })).toBeVisible();
});

test('a manager sees who has confirmed a process', async ({ page, openAs, createEmployee }) => {
  const [manager, roofer] = [await createEmployee({ role: 'manager' }), await createEmployee()];
  const { id } = await manager.post('/articles', {
    section: 'process',
    title: 'Hoist checks',
    body: 'Check the cable.',
    requiresConfirmation: true,
  });
  await openAs(roofer, `/articles/${id}`);
  await pressButton(page, 'I have read this');
  await expect(page.getByText(/You confirmed this/)).toBeVisible();

  await openAs(manager, `/articles/${id}`);
  await pressButton(page, 'Who has read this');
  await expect(page.getByText(/^1 of \d+ confirmed$/)).toBeVisible();
});

/** The preview keeps its files in idb-keyval's default store. */
function listStoredFileNames(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    // Opening a database that does not exist yet would create it without its store.
    if (!(await indexedDB.databases()).some(({ name }) => name === 'keyval-store')) return [];
    const database = await waitForResult(indexedDB.open('keyval-store'));
    return waitForResult(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
}
