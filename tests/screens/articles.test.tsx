import { describe, expect, it, jest } from '@jest/globals';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FlatList, Linking, Platform } from 'react-native';
import { buildArticle, FIGURE_URL } from '../factories/articles';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  setFontScale,
  setOffline,
  testApp,
  typeText,
} from '../support/test-app';

const MANAGER = { role: 'manager' };
const UNCONFIRMED = { requiresConfirmation: true, allowedActions: ['confirm'] };

function addArticles(...articles) {
  const { server } = testApp;
  server.addRecords('/articles', ...articles);
  server.setResponse('get', '/articles/manifest', () => ({ items: server.getRecords('/articles'), nextCursor: null }));
  server.setResponse('get', '/media/{id}', new ArrayBuffer(4));
}

function openArticle(values, profileValues) {
  addArticles(buildArticle(values));
  return renderApp('/articles/article-1', profileValues);
}

/** Sets a PickerField, whose picker is in a sheet on iOS. */
async function selectOption(label, value) {
  if (Platform.OS === 'ios') await pressButton(label);
  await act(async () => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value));
  if (Platform.OS === 'ios') await pressButton('Done');
}

describe('offline', () => {
  async function openAfterColdStartOffline(url) {
    addArticles(buildArticle({ body: `Screw a batten.\n\n![Tarp layout](${FIGURE_URL})`, mediaUrls: [FIGURE_URL] }));
    await renderApp('/more');
    await advanceTime(100);
    await setOffline(true);
    await restartApp(url);
  }

  it('acceptance check 10: a process that was never opened reads fully after a cold start', async () => {
    await openAfterColdStartOffline('/articles');
    await pressButton('Processes', 'radio');
    await pressButton('Leaving a roof open');
    await screen.findByText('Screw a batten.');
    expect(testApp.services.fileStorage.files.has(screen.getByLabelText('Tarp layout').props.source)).toBe(true);
  });

  it('shows when the articles were last updated', async () => {
    await openAfterColdStartOffline('/articles');
    expect(await screen.findByText(/Last updated today at 10:00/)).toBeOnTheScreen();
  });

  it('finds a word of a body', async () => {
    await openAfterColdStartOffline('/articles');
    await typeText('Search all sections', 'BATTEN');
    expect(await screen.findByText('Leaving a roof open')).toBeOnTheScreen();
  });

  it('reads the bodies before the search debounce ends', async () => {
    await openAfterColdStartOffline('/articles');
    await screen.findByText('No news yet');
    const readText = jest.spyOn(testApp.services.fileStorage, 'readText');
    await typeText('Search all sections', 'b');
    expect(readText).toHaveBeenCalledTimes(1);
  });

  it('drops an unpublished article on reconnect', async () => {
    await openAfterColdStartOffline('/articles/article-1');
    await screen.findByText('Screw a batten.');
    testApp.server.getRecords('/articles').length = 0;
    await setOffline(false);
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });

  it('shows "Connection required" for a confirmation', async () => {
    await openArticle(UNCONFIRMED);
    await screen.findByText('I have read this');
    await setOffline(true);
    await pressButton('I have read this');
    expect(await screen.findByText('Connection required')).toBeOnTheScreen();
  });
});

describe('Markdown', () => {
  it.each(['<b>Bold</b>', '[Open](ridgecap://profile)'])('shows %s as text', async (body) => {
    await openArticle({ body });
    expect(await screen.findByText(body)).toBeOnTheScreen();
  });

  it('shows the description in the place of a foreign image', async () => {
    await openArticle({ body: '![Foreign](https://other.example/a.png)' });
    await screen.findByText('Foreign');
    expect(screen.queryByLabelText('Foreign')).toBeNull();
  });

  it.each([
    [1, 1],
    [2, 2],
  ])('at a text scale of %d shows the header of a two-row table %d time(s)', async (fontScale, expectedCount) => {
    setFontScale(fontScale);
    await openArticle({ body: '| Situation | Call |\n|---|---|\n| Fall | 112 |\n| Damage | Office |' });
    expect(await screen.findAllByText('Call')).toHaveLength(expectedCount);
  });

  it('opens a tel link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openArticle({ body: 'Call [112](tel:112).' });
    await pressButton('112', 'link');
    expect(openUrl).toHaveBeenCalledWith('tel:112');
  });
});

it('confirms the round that was read', async () => {
  testApp.server.setResponse('post', '/articles/{id}/confirm', buildArticle());
  await openArticle({ ...UNCONFIRMED, confirmationRound: 3 });
  await pressButton('I have read this');
  expect(testApp.server.listRequests('post', '/articles/{id}/confirm')).toMatchObject([
    { body: { confirmationRound: 3 } },
  ]);
});

it('calls a contact from the list', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  addArticles(buildArticle({ section: 'contact', title: 'Office', phone: '+33 4 65 71 00 10' }));
  await renderApp('/articles');
  await pressButton('Contacts', 'radio');
  await pressButton('Call Office');
  expect(openUrl).toHaveBeenCalledWith('tel:+33465710010');
});

it('counts the confirmations of all employees while only a page of them is loaded', async () => {
  addArticles(buildArticle(UNCONFIRMED));
  const employee = { id: 'employee-2', name: 'Léa Martin', team: 'North', photoUrl: null, confirmedAt: null };
  testApp.server.setResponse('get', '/articles/{id}/confirmations', { items: [employee], nextCursor: null });
  testApp.server.setResponse('get', '/articles/{id}/confirmation-summary', { employeeCount: 80, confirmedCount: 60 });
  await renderApp('/articles/article-1/confirmations', MANAGER);
  expect(await screen.findByText('60 of 80 confirmed')).toBeOnTheScreen();
});

it('lists an employee once who confirms between two pages', async () => {
  addArticles(buildArticle(UNCONFIRMED));
  const employee = { id: 'employee-2', name: 'Léa Martin', team: 'North', photoUrl: null, confirmedAt: null };
  testApp.server.setResponse('get', '/articles/{id}/confirmations', ({ query }) =>
    query.cursor
      ? { items: [{ ...employee, confirmedAt: '2027-06-02T07:00:00.000Z' }], nextCursor: null }
      : { items: [employee], nextCursor: 'page-2' },
  );
  testApp.server.setResponse('get', '/articles/{id}/confirmation-summary', { employeeCount: 1, confirmedCount: 0 });
  await renderApp('/articles/article-1/confirmations', MANAGER);
  await screen.findByText('Léa Martin');
  await act(async () => fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'));
  await screen.findByRole('heading', { name: 'Confirmed' });
  expect(screen.getAllByText('Léa Martin')).toHaveLength(1);
});

describe('editor', () => {
  it('is closed to a field employee', async () => {
    await renderApp('/articles/new');
    expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
  });

  it('requires the picture of an infographic', async () => {
    await renderApp('/articles/new?section=infographic', MANAGER);
    await typeText('Title', 'Wind limits');
    await pressButton('Publish');
    expect(await screen.findByText('Add the picture of this infographic.')).toBeOnTheScreen();
  });

  it('replaces a line break that is pasted into the title with a space', async () => {
    await renderApp('/articles/new', MANAGER);
    await typeText('Title', 'Wind\r\nlimits');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wind limits');
  });

  it('drops the error of the picture when the section changes to Contact', async () => {
    await renderApp('/articles/new?section=infographic', MANAGER);
    await typeText('Title', 'Office');
    await pressButton('Publish');
    await screen.findByText('Check the fields marked in red.');
    await selectOption('Section', 'contact');
    expect(screen.queryByText('Check the fields marked in red.')).toBeNull();
  });

  it('previews the formatted text', async () => {
    await renderApp('/articles/new', MANAGER);
    await typeText('Text', 'Before you leave');
    await pressButton('Heading');
    await pressButton('Preview');
    expect(await screen.findByRole('heading', { name: 'Before you leave' })).toBeOnTheScreen();
  });

  it('asks everyone to confirm again', async () => {
    addArticles(buildArticle(UNCONFIRMED));
    await renderApp('/articles/article-1/edit', MANAGER);
    await pressButton('Ask everyone to confirm again', 'switch');
    await pressButton('Save changes');
    expect(testApp.server.listRequests('patch', '/articles/{id}')).toMatchObject([
      { body: { resetsConfirmations: true } },
    ]);
  });
});
