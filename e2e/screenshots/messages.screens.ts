import { chooseFiles, createPhotoFile, denyCamera, pressButton, setApiReachable } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { createDirectConversation, createDocumentFile, getComposer } from '../support/conversations';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Marie-Alexandrine de La Rochefoucauld-Montmorency du Plessis de Saint-Exupéry II';

test('conversations and a group thread', async ({ system, page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('sam'), '/messages');
  await expect(page.getByText('North crew')).toBeVisible();
  await captureScreen(page, 'messages-list');

  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'messages-list-no-matches');

  await pressButton(page, 'Clear search');
  await pressButton(page, /^North crew/);
  await expect(page.getByText('Thanks, that’s what I needed.')).toBeVisible();
  await captureScreen(page, 'messages-thread');

  await pressButton(page, 'Attach');
  await captureScreen(page, 'messages-thread-attach');

  await setApiReachable(system, page, false);
  await page.routeWebSocket(/\/ws\?/, (socket) => socket.close());
  await page.reload();
  await getComposer(page).fill('Ridge is closed.');
  await expect(page.getByText('Connection required').last()).toBeVisible();
  await captureScreen(page, 'messages-thread-offline');

  await page.goto(`${system.previewUrl}/messages`);
  await expect(page.getByText(/^Offline · Last updated/)).toBeVisible();
  await captureScreen(page, 'messages-list-offline');
});

test('group details', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('lea'), '/messages');
  await pressButton(page, /^North crew/);
  await expect(page.getByText(/^Read by/)).toBeVisible();
  await captureScreen(page, 'messages-thread-read');

  await pressButton(page, 'North crew 4 members');
  await captureScreen(page, 'messages-group');

  await pressButton(page, 'Rename group');
  await captureScreen(page, 'messages-group-rename');

  await page.reload();
  await pressButton(page, 'Add members');
  await page.getByRole('checkbox', { name: /Chloé/ }).click();
  await captureScreen(page, 'messages-group-add');
});

test('a first conversation', async ({ page, openAs, createEmployee }) => {
  await openAs(await createEmployee(), '/messages');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await captureScreen(page, 'messages-list-empty');

  await pressButton(page, 'New message');
  await captureScreen(page, 'messages-new');

  await page.getByRole('searchbox').last().fill('zzzz');
  await expect(page.getByText('Try another name or team.')).toBeVisible();
  await captureScreen(page, 'messages-new-no-matches');

  await pressButton(page, /^New group/);
  await pressButton(page, 'Create group');
  await captureScreen(page, 'messages-new-group');
});

test('sending', async ({ system, page, openAs, createEmployee }) => {
  const { employee, path, sendText } = await createDirectConversation(createEmployee, { name: LONG_NAME });
  await openAs(employee, path);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'messages-thread-empty');

  await sendText('The tile sheet is at https://tiles.example/catalogue/clay/interlocking/technical-sheet-2027.pdf');
  await pressButton(page, 'Attach');
  await chooseFiles(page, 'Gallery', await createPhotoFile());
  await pressButton(page, 'Attach');
  await chooseFiles(
    page,
    'File, up to 10 MB',
    createDocumentFile(1_250_000, 'Valley detail, north slope, revision 4.pdf'),
  );
  await getComposer(page).fill('Here is the valley.');
  await captureScreen(page, 'messages-thread-draft');

  await page.route(`${system.apiUrl}/media`, () => {});
  const busyError = { code: 'service_unavailable', message: 'The server is busy. Try again in a moment.' };
  await page.route(`${system.apiUrl}/messages`, (route) => route.fulfill({ status: 503, json: busyError }));
  await pressButton(page, 'Send');
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'messages-thread-sending');

  await page.goto(`${system.previewUrl}/messages`);
  await expect(page.getByText('3 messages not sent')).toBeVisible();
  await captureScreen(page, 'messages-list-unsent');
});

test('camera denied', async ({ page, openAs, createEmployee }) => {
  const { employee, path } = await createDirectConversation(createEmployee);
  await openAs(employee, path);
  await denyCamera(page);
  await pressButton(page, 'Attach');
  await pressButton(page, 'Camera');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'messages-thread-camera-denied');
});

test('a deactivated colleague', async ({ page, openAs, createEmployee, getSampleEmployee }) => {
  const { employee, colleague, path, sendText } = await createDirectConversation(createEmployee);
  await sendText('The van keys are at the depot.');
  const admin = await getSampleEmployee('anne');
  await admin.post(`/employees/${colleague.id}/deactivate`);
  await openAs(employee, path);
  await expect(page.getByText('This colleague no longer works here.')).toBeVisible();
  await captureScreen(page, 'messages-thread-deactivated');
});

test('a long thread and a missing one', async ({ page, openAs, createEmployee }) => {
  const { employee, path, sendText } = await createDirectConversation(createEmployee);
  for (let index = 1; index <= 70; index++) await sendText(`Pallet ${index} is on the roof.`);
  await openAs(employee, path);
  await page.getByText('Pallet 68 is').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Pallet 1 is')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'messages-thread-older');
});
