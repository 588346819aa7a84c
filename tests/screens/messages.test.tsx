import { describe, expect, it, jest } from '@jest/globals';
import * as DocumentPicker from 'expo-document-picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';
import * as photoService from '@/services/photos';
import { buildProfile } from '../factories/account';
import { buildConversation, buildMember, buildMessage } from '../factories/messages';
import { buildNotification } from '../factories/notifications';
import {
  advanceTime,
  pressButton,
  receiveEvent,
  renderApp,
  restartApp,
  setOffline,
  testApp,
  typeText,
} from '../support/test-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const THREAD_PATH = '/conversations/conversation-1';
const MAX_FILE_BYTES = 10_485_760;

/** `messages` is newest first. */
async function openThread({ conversation = buildConversation(), messages = [buildMessage(1)] } = {}) {
  const { server } = testApp;
  server.addRecords('/conversations', conversation);
  server.addRecords('/messages', ...messages);
  server.setResponse('post', '/conversations/{id}/read', conversation);
  server.setResponse('post', '/messages', ({ body }) => buildOwnMessage(100, body));
  const app = await renderApp(THREAD_PATH);
  await screen.findByRole('button', { name: 'Back' });
  await advanceTime(100);
  return app;
}

function buildOwnMessage(sequenceNumber, values) {
  return buildMessage(sequenceNumber, { senderId: 'employee-1', ...values });
}

async function sendText(text) {
  await typeText('Message', text);
  await pressButton('Send');
}

async function attachFile(byteSize) {
  const uri = 'file:///cache/plans.pdf';
  testApp.services.fileStorage.files.set(uri, Buffer.alloc(byteSize));
  DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'plans.pdf' }] });
  await pressButton('Attach');
  await pressButton('File, up to 10 MB');
  await advanceTime(100);
}

function listReadSequenceNumbers() {
  return testApp.server.listRequests('post', '/conversations/{id}/read').map(({ body }) => body.sequenceNumber);
}

describe('conversation list', () => {
  it('shows the unread count', async () => {
    testApp.server.addRecords('/conversations', buildConversation({ lastMessage: buildMessage(2), unreadCount: 2 }));
    await renderApp('/messages');
    expect(await screen.findByLabelText('2 unread')).toBeOnTheScreen();
  });

  it('adds a conversation when its first message arrives', async () => {
    await renderApp('/messages');
    await screen.findByText('No conversations yet');
    testApp.server.addRecords('/conversations', buildConversation({ lastMessage: buildMessage(1) }));
    await receiveEvent({ type: 'message.new', message: buildMessage(1) });
    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('opens the thread of a colleague chosen in New message', async () => {
    testApp.server.addRecords('/employees', buildProfile({ id: 'employee-2', name: 'Léa Martin' }));
    testApp.server.setResponse('post', '/conversations', buildConversation());
    const app = await renderApp('/conversations/new');
    await pressButton('Léa Martin');
    expect(app.getPathname()).toBe(THREAD_PATH);
  });
});

describe('sending', () => {
  it('shows a message as sending before the response', async () => {
    await openThread();
    testApp.server.setResponse('post', '/messages', () => new Promise(() => {}));
    await sendText('On my way');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('shows a failed message as sent after Retry', async () => {
    await openThread();
    testApp.server.setError('post', '/messages', 503);
    await sendText('On my way');
    testApp.server.setResponse('post', '/messages', ({ body }) => buildOwnMessage(2, body));
    await pressButton('Retry');
    expect(await screen.findByRole('img', { name: 'Sent' })).toBeOnTheScreen();
  });

  it('drops the failure when the event of a message with a lost response arrives', async () => {
    await openThread();
    testApp.server.setError('post', '/messages', 504);
    await sendText('On my way');
    await screen.findByText('Not sent');
    const [{ body }] = testApp.server.listRequests('post', '/messages');
    await receiveEvent({ type: 'message.new', message: buildOwnMessage(2, body) });
    expect(screen.queryByText('Not sent')).toBeNull();
    expect(screen.getAllByText('On my way')).toHaveLength(1);
  });

  it('shows "Connection required" offline and keeps the typed text', async () => {
    await openThread();
    await setOffline(true);
    await sendText('On my way');
    expect(screen.getByText('Connection required')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
  });

  it('refuses a file one byte over 10 MB before any upload', async () => {
    await openThread();
    await attachFile(MAX_FILE_BYTES + 1);
    expect(await screen.findByText('This file is larger than the 10 MB limit.')).toBeOnTheScreen();
    expect(testApp.server.listRequests('post', '/media')).toEqual([]);
  });

  it('shows upload progress for a file of exactly 10 MB', async () => {
    await openThread();
    testApp.server.setResponse('post', '/media', () => new Promise(() => {}));
    await attachFile(MAX_FILE_BYTES);
    await pressButton('Send');
    expect(await screen.findByRole('progressbar', { name: 'Uploading plans.pdf' })).toBeOnTheScreen();
  });

  it('warns at sign-out that a failed message will be deleted', async () => {
    await openThread();
    testApp.server.setError('post', '/messages', 503);
    await sendText('On my way');
    await screen.findByText('Not sent');
    await restartApp('/profile');
    await advanceTime(100);
    await pressButton('Sign out');
    expect(await screen.findByText(/1 unsent message will be deleted/)).toBeOnTheScreen();
  });

  it('reopens the thread with the photo after the app is killed behind the camera', async () => {
    const photo = { uri: 'file:///cache/resized.jpg', width: 2000, height: 1500 };
    testApp.services.fileStorage.files.set(photo.uri, 'JPEG');
    jest.spyOn(photoService, 'pickPhotos').mockReturnValueOnce(new Promise(() => {}));
    jest.spyOn(photoService, 'getPendingPhotos').mockResolvedValueOnce(['file:///cache/original.jpg']);
    jest.spyOn(photoService, 'resizePhoto').mockResolvedValueOnce(photo);
    await openThread();
    await pressButton('Attach');
    await pressButton('Camera');
    await advanceTime(100);
    await restartApp('/profile');
    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  it('links to the settings when the camera is denied', async () => {
    jest.spyOn(photoService, 'pickPhotos').mockResolvedValueOnce('denied');
    await openThread();
    await pressButton('Attach');
    await pressButton('Camera');
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('attaches a camera photo on a retry after its resize failed', async () => {
    const photo = { uri: 'file:///cache/resized.jpg', width: 2000, height: 1500 };
    testApp.services.fileStorage.files.set(photo.uri, 'JPEG');
    jest.spyOn(photoService, 'pickPhotos').mockResolvedValueOnce(['file:///cache/original.jpg']);
    jest
      .spyOn(photoService, 'resizePhoto')
      .mockRejectedValueOnce(new Error('Out of memory'))
      .mockResolvedValueOnce(photo);
    await openThread();
    await pressButton('Attach');
    await pressButton('Camera');
    await pressButton('Retry');
    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  it('asks before leaving a thread with a camera photo whose resize failed', async () => {
    jest.spyOn(photoService, 'pickPhotos').mockResolvedValueOnce(['file:///cache/original.jpg']);
    jest.spyOn(photoService, 'resizePhoto').mockRejectedValueOnce(new Error('Out of memory'));
    await openThread();
    await pressButton('Attach');
    await pressButton('Camera');
    await screen.findByRole('button', { name: 'Retry' });
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('has no composer when the conversation does not allow sending', async () => {
    await openThread({ conversation: buildConversation({ allowedActions: [] }) });
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('thread', () => {
  it('marks a live message as read', async () => {
    await openThread();
    await receiveEvent({ type: 'message.new', message: buildMessage(2) });
    await advanceTime(0);
    expect(listReadSequenceNumbers()).toEqual([1, 2]);
  });

  it('leaves a live message unread while older messages are on screen', async () => {
    await openThread();
    const size = { width: 390, height: 600 };
    const nativeEvent = { contentOffset: { y: 500 }, contentSize: size, layoutMeasurement: size };
    fireEvent.scroll(screen.UNSAFE_getByType(FlatList), { nativeEvent });
    await receiveEvent({ type: 'message.new', message: buildMessage(2) });
    await advanceTime(0);
    expect(listReadSequenceNumbers()).toEqual([1]);
  });

  it('shows the read receipt after message.read', async () => {
    const conversation = buildConversation();
    await openThread({ conversation, messages: [buildOwnMessage(1)] });
    conversation.members[1] = buildMember({ readSequenceNumber: 1 });
    await receiveEvent({
      type: 'message.read',
      conversationId: conversation.id,
      employeeId: 'employee-2',
      sequenceNumber: 1,
    });
    expect(await screen.findByRole('img', { name: 'Read' })).toBeOnTheScreen();
  });

  it('shows no banner for its own conversation', async () => {
    await openThread();
    const notification = buildNotification({ category: 'message', body: 'Banner text', target: THREAD_PATH });
    await receiveEvent({ type: 'notification.new', notification });
    expect(screen.queryByText('Banner text')).toBeNull();
  });

  it('shows what it missed after a reconnection', async () => {
    await openThread();
    await receiveEvent({ type: 'ready' });
    await advanceTime(100);
    testApp.server.setResponse('get', '/messages', ({ query }) => ({
      items: query.since === 1 ? [buildMessage(2)] : [],
      nextCursor: null,
    }));
    await receiveEvent({ type: 'ready' });
    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  it('loads the older page at the end of the list', async () => {
    testApp.server.setResponse('get', '/messages', ({ query }) =>
      query.cursor ? { items: [buildMessage(1)], nextCursor: null } : { items: [buildMessage(2)], nextCursor: 'older' },
    );
    await openThread();
    await act(async () => fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'));
    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('opens a file in the share sheet under its name', async () => {
    const file = { fileUrl: '/media/1', fileName: 'Devis façade n°2.pdf', fileContentType: 'application/pdf' };
    testApp.server.setResponse('get', '/media/{id}', new ArrayBuffer(8));
    await openThread({ messages: [buildMessage(1, { kind: 'file', text: null, ...file })] });
    await pressButton('Devis façade n°2.pdf');
    await advanceTime(0);
    expect(testApp.services.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: file.fileName, mimeType: 'application/pdf' }),
    );
  });

  it('shows a live message after a cold start offline', async () => {
    await openThread();
    await receiveEvent({ type: 'message.new', message: buildMessage(2) });
    await pressButton('Back');
    await setOffline(true);
    await restartApp(THREAD_PATH);
    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  it('shows "Not found" to a non-member', async () => {
    await renderApp(THREAD_PATH);
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});
