import { chooseFiles, createPhotoFile, pressButton, receiveSharedFile } from './support/actions';
import { createDirectConversation, createDocumentFile, getComposer } from './support/conversations';
import { expect, test } from './support/fixtures';

test('acceptance check 11: a 12 MB file is refused for exceeding the size limit', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const { employee, path } = await createDirectConversation(createEmployee);
  const uploadUrls = [];
  page.on('request', (request) => request.url().endsWith('/media') && uploadUrls.push(request.url()));
  await openAs(employee, path);

  await pressButton(page, 'Attach');
  await chooseFiles(page, 'File, up to 10 MB', createDocumentFile(12 * 1024 * 1024));

  await expect(page.getByText('This file is larger than the 10 MB limit.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(uploadUrls).toEqual([]);
});

test('a message raises the badge, is read, and gets an answer with a read receipt', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const { id, employee, colleague, sendText } = await createDirectConversation(createEmployee);
  await openAs(employee, '/messages');
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await sendText('Who has the van keys?');
  await expect(page.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await pressButton(page, /^Morgan Blanc.*1 unread/);
  await expect.poll(() => employee.get('/notifications/unread-count')).toEqual({ unreadCount: 0 });

  await getComposer(page).fill('I do.');
  await pressButton(page, 'Send');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await colleague.post(`/conversations/${id}/read`, {});
  await expect(page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('a photo opens full screen and a file in the share sheet', async ({ page, openAs, createEmployee }) => {
  const { employee, path } = await createDirectConversation(createEmployee);
  await openAs(employee, path);
  await pressButton(page, 'Attach');
  await chooseFiles(page, 'Gallery', await createPhotoFile());
  await pressButton(page, 'Attach');
  await chooseFiles(page, 'File, up to 10 MB', createDocumentFile(2048, 'Devis façade n°2.pdf'));
  await expect(page.getByRole('button', { name: 'Remove Devis façade n°2.pdf' })).toBeVisible();
  await pressButton(page, 'Send');

  const download = await receiveSharedFile(page, /^Devis façade/);
  expect(download.suggestedFilename()).toBe('Devis façade n°2.pdf');
  await pressButton(page, /^Photo from/);
  await expect(page.getByRole('dialog', { name: 'Photo viewer' })).toBeVisible();
});

test('a group is created, renamed, extended and left', async ({ page, openAs, createEmployee }) => {
  const employee = await createEmployee();
  await openAs(employee, '/messages');
  await pressButton(page, 'New message');
  await pressButton(page, /^New group/);
  await page.getByLabel('Group name').fill('Van 2');
  await pressButton(page, /^Members/);
  await page.getByRole('checkbox', { name: /Anne Dubois/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Create group');

  await pressButton(page, 'Van 2 2 members');
  await pressButton(page, 'Rename group');
  await page.getByLabel('Group name').fill('Van 3');
  await pressButton(page, 'Save name');
  await expect(page.getByRole('heading', { name: 'Van 3' })).toBeVisible();

  await pressButton(page, 'Add members');
  await page.getByRole('checkbox', { name: /Chloé Bernard/ }).click();
  await pressButton(page, 'Add 1 colleague');
  await expect(page.getByRole('button', { name: 'Chloé Bernard' })).toBeVisible();

  await pressButton(page, 'Leave group');
  await pressButton(page, 'Yes, leave');
  await expect(page.getByRole('heading', { name: 'No conversations yet' })).toBeVisible();
});

test('messages sent across reconnections appear once and in order', async ({ page, openAs, createEmployee }) => {
  const { employee, path, sendText } = await createDirectConversation(createEmployee);
  const sockets = [];
  await page.routeWebSocket(/\/ws\?/, (socket) => {
    socket.connectToServer();
    sockets.push(socket);
  });
  await openAs(employee, path);
  const expectedTexts = Array.from({ length: 9 }, (_, index) => `Tile count ${index}`);

  for (const [index, text] of expectedTexts.entries()) {
    const shouldDisconnect = index % 3 === 1;
    if (shouldDisconnect) await sockets.at(-1).close();
    await sendText(text);
    if (!shouldDisconnect) await expect(page.getByText(text)).toBeVisible();
  }

  // An inverted list renders its newest row first.
  await expect(page.getByText(/^Tile count/)).toHaveText(expectedTexts.toReversed());
});
