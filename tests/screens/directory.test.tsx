import { describe, expect, it, jest } from '@jest/globals';
import * as DocumentPicker from 'expo-document-picker';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { MAX_FILE_BYTES } from '@/constants/limits';
import { buildClient, buildEmployee, buildImportReport } from '../factories/directory';
import { buildConversation } from '../factories/messages';
import { advanceTime, pressButton, renderApp, restartApp, setOffline, testApp, typeText } from '../support/test-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ADMIN = { role: 'admin' };

function addRecord(path, record) {
  testApp.server.addRecords(path, record);
  return record;
}

async function previewFile(report, content = 'Name') {
  const uri = 'file:///cache/clients.csv';
  testApp.services.fileStorage.files.set(uri, content);
  DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'clients.csv' }] });
  testApp.server.setResponse('get', '/imports/{collection}', { columns: [] });
  testApp.server.setResponse('post', '/imports/{collection}', buildImportReport(report));
  await renderApp('/import/clients', ADMIN);
  await pressButton('Choose a file');
}

describe('directory', () => {
  it('finds an employee by a national phone number', async () => {
    testApp.server.addRecords(
      '/employees',
      buildEmployee(),
      buildEmployee({ name: 'Jules', phone: '+33 6 39 98 00 14' }),
    );
    await renderApp('/directory');
    await typeText('Name, team or phone', '0639980014');
    await advanceTime(300);
    expect(screen.getAllByRole('button', { name: /^Call / })).toEqual([
      screen.getByRole('button', { name: 'Call Jules' }),
    ]);
  });

  it('sends the search text of the open tab to the server', async () => {
    await renderApp('/directory');
    await pressButton('Properties', 'radio');
    await typeText('Name, city or phone', 'Écully');
    await advanceTime(300);
    expect(testApp.server.listRequests('get', '/properties').at(-1).query).toMatchObject({ q: 'Écully' });
  });

  it('does not report an empty directory while a cleared search loads', async () => {
    testApp.server.setResponse('get', '/properties', ({ query }) =>
      query.q ? { items: [], nextCursor: null } : new Promise(() => {}),
    );
    await renderApp('/directory');
    await typeText('Name, team or phone', 'wxyz');
    await advanceTime(300);
    await pressButton('Properties', 'radio');
    await screen.findByText('No matches');
    await typeText('Name, city or phone', '');
    await advanceTime(300);
    expect(screen.queryByText('No properties yet')).toBeNull();
  });

  it.each([
    ['4 Mill Lane, Lyon, open in maps', /[?]q=4%20Mill%20Lane%2C%20Lyon$/],
    ['Call 04 65 71 10 02', /^tel:0465711002$/],
    ['Write to helene@garnier.example', /^mailto:helene@garnier.example$/],
  ])('opens the link of "%s" on a client', async (buttonName, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { id } = addRecord('/clients', buildClient({ phone: '04 65 71 10 02', email: 'helene@garnier.example' }));
    await renderApp(`/clients/${id}`);
    await pressButton(buttonName);
    expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(expectedUrl));
  });

  it('calls a colleague from their profile after a restart without a connection', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    addRecord('/employees', buildEmployee());
    await renderApp('/directory');
    await screen.findByText('Léa Martin');
    await setOffline(true);
    await restartApp('/directory');
    await pressButton('Léa Martin');
    await pressButton('Call');
    expect(openUrl).toHaveBeenCalledWith('tel:+33639980013');
  });

  it('opens the direct conversation from a colleague’s profile', async () => {
    const { id } = addRecord('/employees', buildEmployee());
    testApp.server.setResponse('post', '/conversations', addRecord('/conversations', buildConversation()));
    await renderApp(`/employees/${id}`);
    await pressButton('Message');
    await screen.findByText('No messages yet');
    expect(testApp.server.listRequests('post', '/conversations')).toMatchObject([{ body: { memberIds: [id] } }]);
  });

  it('offers no administration on a client to a manager', async () => {
    await renderApp(`/clients/${addRecord('/clients', buildClient()).id}`, { role: 'manager' });
    await screen.findByRole('heading', { name: 'Hélène Garnier' });
    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });

  it('reveals the further properties of a client on request', async () => {
    for (const id of ['A', 'B', 'C', 'D']) addRecord('/properties', { id, label: `Block ${id}`, hazards: '' });
    await renderApp(`/clients/${addRecord('/clients', buildClient()).id}`);
    await pressButton('Show more properties');
    expect(screen.getByText('Block D')).toBeOnTheScreen();
  });
});

describe('administration', () => {
  it.each(['/employees', '/clients/new', '/import', '/company'])('forbids %s to a manager', async (path) => {
    await renderApp(path, { role: 'manager' });
    expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
  });

  it('sends null for an emptied e-mail address', async () => {
    const client = addRecord('/clients', buildClient({ email: 'helene@garnier.example' }));
    await renderApp(`/clients/${client.id}/edit`, ADMIN);
    await typeText('E-mail', '');
    await pressButton('Save client');
    expect(testApp.server.listRequests('patch', '/clients/{id}')).toMatchObject([{ body: { email: null } }]);
  });

  it('shows the refusal to demote the last administrator', async () => {
    const employee = addRecord('/employees', buildEmployee(ADMIN));
    testApp.server.setError('patch', '/employees/{id}', 409, {
      code: 'last_admin',
      message: 'Keep one administrator.',
    });
    await renderApp(`/employees/${employee.id}/edit`, ADMIN);
    await pressButton('Manager', 'radio');
    await pressButton('Save employee');
    expect(await screen.findByText('Keep one administrator.')).toBeOnTheScreen();
  });

  it('disables the deactivation of the last administrator', async () => {
    const employee = addRecord('/employees', buildEmployee(ADMIN));
    testApp.server.setResponse('get', '/employees/{id}/handover', { isLastAdmin: true, jobs: [], reservations: [] });
    await renderApp(`/employees/${employee.id}/handover`, ADMIN);
    expect(await screen.findByRole('button', { name: 'Deactivate employee' })).toBeDisabled();
  });

  it('saves an added working day', async () => {
    testApp.server.setResponse('patch', '/company', {});
    await renderApp('/company', ADMIN);
    await pressButton('Saturday', 'checkbox');
    await pressButton('Save settings');
    expect(testApp.server.listRequests('patch', '/company')[0].body.workingDays).toEqual([1, 2, 3, 4, 5, 6]);
  });
});

describe('import', () => {
  it('opens the template in the share sheet', async () => {
    testApp.server.setResponse('get', '/imports/{collection}', { columns: [] });
    testApp.server.setResponse('get', '/imports/{collection}/template', new ArrayBuffer(8));
    await renderApp('/import/clients', ADMIN);
    await pressButton('Get the template');
    await advanceTime(0);
    expect(testApp.services.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'clients-template.csv', mimeType: 'text/csv' }),
    );
  });

  it('saves only after a dry run', async () => {
    await previewFile({ createdCount: 2 });
    await pressButton('Import 2 rows');
    await screen.findByText('Import complete');
    const requests = testApp.server.listRequests('post', '/imports/{collection}');
    expect(requests.map(({ query }) => query.dryRun)).toEqual([true, false]);
  });

  it('names a changed type in the users’ words', async () => {
    const changes = [{ column: 'Type', previousValue: 'person', value: 'company' }];
    await previewFile({ updatedCount: 1, updated: [{ row: 2, title: 'Roux', subtitle: '1 Quay Street', changes }] });
    expect(await screen.findByText('Type: Person → Company')).toBeOnTheScreen();
  });

  it('opens one document picker for two presses', async () => {
    DocumentPicker.getDocumentAsync.mockClear().mockReturnValue(new Promise(() => {}));
    testApp.server.setResponse('get', '/imports/{collection}', { columns: [] });
    await renderApp('/import/clients', ADMIN);
    await pressButton('Choose a file');
    await advanceTime(0);
    await pressButton('Choose a file');
    expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledTimes(1);
  });

  it('offers no import while a row has an error', async () => {
    const errors = [{ row: 4, column: 'Type', value: 'robot', message: 'Enter Person or Company.' }];
    await previewFile({ createdCount: 2, errorCount: 1, errors });
    await screen.findByText('Row 4 · Type');
    expect(screen.queryByRole('button', { name: 'Import 2 rows' })).toBeNull();
  });

  it('keeps the preview when saving has no connection', async () => {
    await previewFile({ createdCount: 2 });
    await screen.findByRole('button', { name: 'Import 2 rows' });
    await setOffline(true);
    await pressButton('Import 2 rows');
    await screen.findByText('Connection required');
    expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeEnabled();
  });

  it('refuses a file over 10 MB on the phone', async () => {
    await previewFile({}, 'x'.repeat(MAX_FILE_BYTES + 1));
    expect(await screen.findByText('This file is larger than the 10 MB limit.')).toBeOnTheScreen();
  });
});
