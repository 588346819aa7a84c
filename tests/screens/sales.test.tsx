import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as Print from 'expo-print';
import { act, screen } from 'expo-router/testing-library';
import * as Sharing from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { printToPdf, shareFile } from '@/services/device/documents';
import { deviceFileStorage } from '@/services/device/file-storage';
import { buildAppointment, buildCallLog, buildSchedule, buildScheduleJob } from '../factories/sales';
import { advanceTime, pickDateTime, pressButton, renderApp, setOffline, testApp, typeText } from '../support/test-app';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/services/device/file-storage', () => ({
  deviceFileStorage: jest.requireActual('../support/in-memory-storage').createInMemoryFileStorage(),
}));

const SALES = { role: 'sales' };
const CLIENT = {
  id: 'client-1',
  name: 'Orchard Residences',
  address: '18 Orchard Road',
  fullAddress: '18 Orchard Road, Lyon',
};

const getLastBody = (method, path) => testApp.server.listRequests(method, path).at(-1)?.body;

beforeEach(() => {
  testApp.server.setResponse('get', '/schedule', buildSchedule());
  testApp.server.addRecords('/clients', CLIENT);
});

describe('a field employee', () => {
  it.each([
    '/appointments',
    '/appointments/new',
    '/appointments/export',
    '/appointments/appointment-1/edit',
    '/call-logs',
    '/call-logs/new',
    '/call-logs/call-1',
    '/call-logs/call-1/edit',
  ])('cannot open %s', async (url) => {
    await renderApp(url);
    expect(await screen.findByText('Not available for your role')).toBeTruthy();
  });
});

describe('appointment form', () => {
  async function pickClient() {
    await pressButton('Client');
    await pressButton(CLIENT.name);
  }

  it("fills the location with the client's address", async () => {
    await renderApp('/appointments/new', SALES);
    await pickClient();
    expect(screen.getByLabelText('Location').props.value).toBe(CLIENT.fullAddress);
  });

  it('keeps a typed location when a client is picked', async () => {
    await renderApp('/appointments/new', SALES);
    await typeText('Location', 'Town hall');
    await pickClient();
    expect(screen.getByLabelText('Location').props.value).toBe('Town hall');
  });

  it('keeps the duration when the start changes', async () => {
    await renderApp('/appointments/new', SALES);
    await pickDateTime('Start', '15:30');
    expect(screen.getByText('16:30')).toBeTruthy();
  });

  it('refuses an end before the start', async () => {
    await renderApp('/appointments/new', SALES);
    await pickDateTime('End', '08:00');
    await pressButton('Save appointment');
    expect(await screen.findByText('The end time must be after the start time.')).toBeTruthy();
  });

  it('warns of an overlap and still saves', async () => {
    testApp.server.setResponse('get', '/schedule', buildSchedule({ jobs: [buildScheduleJob()] }));
    await renderApp('/appointments/new', SALES);
    await screen.findByText(/Overlaps with Re-tile north slope \(08:00–16:00\)/);
    await typeText('Title', 'Roof survey');
    await pressButton('Save appointment');
    expect(getLastBody('post', '/appointments')).toMatchObject({
      title: 'Roof survey',
      clientId: null,
      start: '11:00',
    });
  });

  it('keeps the input when a save needs a connection', async () => {
    await renderApp('/appointments/new', SALES);
    await typeText('Title', 'Roof survey');
    await setOffline(true);
    await pressButton('Save appointment');
    await screen.findByText('Connection required');
    expect(screen.getByLabelText('Title').props.value).toBe('Roof survey');
  });
});

describe('call logs', () => {
  beforeEach(() => void jest.spyOn(Linking, 'openURL').mockResolvedValue(true));

  async function callClientFromAppointment(profileValues) {
    const client = { clientId: CLIENT.id, clientName: CLIENT.name, clientPhone: '04 65 71 10 01' };
    testApp.server.addRecords('/appointments', buildAppointment({ id: 'appointment-1', ...client }));
    await renderApp('/appointments/appointment-1', profileValues);
    await pressButton(`Call ${CLIENT.name}`);
  }

  it('prefills a log with the time spent outside the app', async () => {
    await callClientFromAppointment(SALES);
    await advanceTime(170_000);
    const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    await act(async () => handleAppState('active'));
    await pressButton('Log call');
    await pressButton('Save call');
    expect(getLastBody('post', '/call-logs')).toMatchObject({
      clientId: CLIENT.id,
      at: '2027-06-02T08:00:00.000Z',
      direction: 'out',
      durationMin: 3,
    });
  });

  it('dials without an offer for a field employee', async () => {
    await callClientFromAppointment();
    expect(Linking.openURL).toHaveBeenCalledWith('tel:0465711001');
    expect(screen.queryByText('Log this call?')).toBeNull();
  });

  it('offers no log for a call that did not start, and reports it only on Android', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    await callClientFromAppointment(SALES);
    expect(screen.queryByText('Log this call?')).toBeNull();
    expect(screen.queryAllByText('No app on this phone can open that.')).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  it('requires a client', async () => {
    await renderApp('/call-logs/new', SALES);
    await pressButton('Save call');
    expect(await screen.findByText('Choose a client.')).toBeTruthy();
  });

  it('clears a follow-up that is done', async () => {
    testApp.server.addRecords('/call-logs', buildCallLog({ id: 'call-1', followUpDate: '2027-06-02' }));
    await renderApp('/call-logs/call-1', SALES);
    await pressButton('Mark follow-up as done');
    expect(getLastBody('patch', '/call-logs/{id}')).toEqual({ followUpDate: null });
  });
});

describe('export', () => {
  beforeEach(() => {
    Object.assign(testApp.services, { printToPdf, shareFile });
    jest.mocked(Print.printToFileAsync).mockImplementation(async ({ html }) => {
      deviceFileStorage.files.set('file:///cache/print.pdf', html);
      return { uri: 'file:///cache/print.pdf' };
    });
  });

  async function shareThreeAppointments() {
    testApp.server.addRecords('/appointments', ...['A', 'B', 'C'].map((title) => buildAppointment({ title })));
    await renderApp('/appointments/export', SALES);
    await screen.findByText('3 appointments');
    await pressButton('Share PDF');
  }

  it('passes a table of the appointments to expo-print', async () => {
    await shareThreeAppointments();
    const [{ html }] = jest.mocked(Print.printToFileAsync).mock.lastCall;
    expect(html.match(/(?<=<td class="title">)\w+/g)).toEqual(['A', 'B', 'C']);
  });

  it('passes the printed file to expo-sharing under a meaningful name', async () => {
    await shareThreeAppointments();
    const [uri] = jest.mocked(Sharing.shareAsync).mock.lastCall;
    expect(uri).toMatch(/\/Appointments Sam Rivière 2027-05-31 to 2027-06-06\.pdf$/);
    expect(deviceFileStorage.files.get(uri)).toBe(deviceFileStorage.files.get('file:///cache/print.pdf'));
  });

  it('offers no PDF for an empty range', async () => {
    await renderApp('/appointments/export', SALES);
    await screen.findByText('Nothing to export');
    expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  });
});
