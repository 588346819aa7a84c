import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { buildCalloutResponse } from '../factories/callouts';
import { buildTimesheet } from '../factories/hours';
import { buildConversation } from '../factories/messages';
import { advanceTime, pressButton, renderApp, restartApp, setOffline, testApp } from '../support/test-app';

// The keys, file names and records in this file are those of version 1.0.0. Never adapt them to a later format.

jest.mock('@/services/photos', () => ({
  getPendingPhotos: async () => [],
  resizePhoto: async (uri) => ({ uri, width: 2000, height: 1500 }),
}));

const CALLOUT = {
  id: 'callout-1',
  fields: {
    client: { id: null, name: 'Paul Mercier' },
    job: { id: 'job-1', title: 'Re-tile north slope' },
    address: '21 Tanners Row',
    comments: 'Six cracked tiles',
    urgent: true,
  },
  createdAt: '2027-06-01T14:00:00.000Z',
  syncState: 'draft',
  photos: [
    {
      id: 'photo-1',
      fileName: 'callouts/callout-1/photo-1.jpg',
      takenAt: '2027-06-01T13:55:00.000Z',
      caption: 'North valley',
      tag: 'before',
      isUploaded: false,
    },
  ],
  failure: null,
  isPickerOpen: false,
  pickedPhotos: [],
};

function storeRecord(key, record) {
  return AsyncStorage.setItem(key, JSON.stringify(record));
}

function storeFile(uri, content) {
  testApp.services.fileStorage.files.set(uri, content);
}

function listRequestBodies(path) {
  return testApp.server.listRequests('post', path).map(({ body }) => body);
}

describe('a callout of version 1.0.0', () => {
  function storeCallout(values) {
    testApp.server.setResponse('post', '/media', ({ body }) => ({ id: body.id }));
    testApp.server.setResponse('post', '/callouts', ({ body }) => buildCalloutResponse(body));
    storeFile('file:///documents/callouts/callout-1/photo-1.jpg', 'valley');
    return storeRecord('callouts:employee-1:v1:callout-1', { ...CALLOUT, ...values });
  }

  it('opens as a draft with its text and photo', async () => {
    await storeCallout();
    await renderApp('/callouts/callout-1/edit');
    expect(await screen.findByLabelText('Comments')).toHaveDisplayValue('Six cracked tiles');
    expect(await screen.findByText('North valley')).toBeOnTheScreen();
  });

  it('is sent with its photo if it was pending', async () => {
    await storeCallout({ syncState: 'pending' });
    await renderApp('/callouts');
    await screen.findByText('Callout sent');
    expect(listRequestBodies('/media')).toMatchObject([{ id: 'photo-1', file: 'valley' }]);
    expect(listRequestBodies('/callouts')).toMatchObject([
      { id: 'callout-1', jobId: 'job-1', comments: 'Six cracked tiles', urgent: true, photoIds: ['photo-1'] },
    ]);
  });

  it.each([
    ['before its copy', {}],
    ['during its copy', { 'file:///documents/callouts/callout-1/photo-2.jpg': 'ri' }],
  ])('gains the whole of a picked photo if the app ended %s', async (_description, partialFiles) => {
    await storeCallout({ isPickerOpen: true, pickedPhotos: [{ id: 'photo-2', uri: 'file:///cache/camera.jpg' }] });
    storeFile('file:///cache/camera.jpg', 'ridge');
    for (const [uri, content] of Object.entries(partialFiles)) storeFile(uri, content);
    await renderApp('/');
    await screen.findByText('Photos · 2 of 20');
    await pressButton('Submit callout');
    await advanceTime(0);
    expect(listRequestBodies('/media')).toMatchObject([{ file: 'valley' }, { file: 'ridge' }]);
  });
});

it('saves an hours draft of version 1.0.0', async () => {
  const draft = { start: '06:45', end: '15:20', breakMinutes: 45, isClocked: true, entryId: 'entry-1' };
  await storeRecord('hours-drafts:employee-1', { '2027-06-01': draft });
  testApp.server.setResponse('get', '/timesheets/own', buildTimesheet());
  await renderApp('/hours');
  await pressButton('Save hours');
  expect(listRequestBodies('/time-entries')).toMatchObject([
    { id: 'entry-1', date: '2027-06-01', start: '06:45', end: '15:20', breakMinutes: 45 },
  ]);
});

describe('the message outbox of version 1.0.0', () => {
  async function openThread() {
    const attachment = {
      id: 'message-1',
      uri: 'file:///previous-container/cache/messages/message-1',
      fileName: 'plans.pdf',
      mimeType: 'application/pdf',
      byteSize: 5,
    };
    testApp.server.addRecords('/conversations', buildConversation());
    await renderApp('/profile');
    await advanceTime(100);
    storeFile('file:///documents/cache/messages/message-1', 'plans');
    await storeRecord('cache:message-outbox', {
      drafts: { 'conversation-1': { text: 'Ridge is closed', attachments: [] } },
      outgoingMessages: [{ id: 'message-1', conversationId: 'conversation-1', attachment }],
    });
    await restartApp('/conversations/conversation-1');
  }

  it('restores its draft', async () => {
    await openThread();
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Ridge is closed');
  });

  it('uploads its unsent file on Retry', async () => {
    await openThread();
    await pressButton('Retry');
    expect(listRequestBodies('/media')).toMatchObject([{ id: 'message-1', file: 'plans' }]);
  });
});

it('reads an article of version 1.0.0 offline', async () => {
  const article = {
    id: 'article-1',
    section: 'process',
    title: 'Leaving a roof open',
    excerpt: 'Screw a batten.',
    imageId: null,
    imageUrl: null,
    mediaUrls: ['/media/00000000-0000-4000-8000-000000000001'],
    phone: '',
    email: '',
    authorName: 'Marc Lefèvre',
    publishedAt: '2027-06-01T08:00:00.000Z',
    updatedAt: '2027-06-01T08:00:00.000Z',
    revision: 3,
    requiresConfirmation: false,
    confirmationRound: 1,
    confirmedAt: null,
    allowedActions: [],
  };
  const imageUri = 'file:///documents/cache/articles/images/00000000-0000-4000-8000-000000000001.jpg';
  const index = { syncedAt: 1811836800000, variant: 'field 1.0.0', articles: [article] };
  await renderApp('/profile');
  await setOffline(true);
  storeFile('file:///documents/cache/articles/index.json', JSON.stringify(index));
  storeFile(
    'file:///documents/cache/articles/bodies/article-1.3.md',
    'Screw a batten.\n\n![Tarp layout](/media/00000000-0000-4000-8000-000000000001)',
  );
  storeFile(imageUri, 'tarp');
  await restartApp('/articles/article-1');
  expect(await screen.findByText('Screw a batten.')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType('ExpoImage').props.source).toBe(imageUri);
});
