import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { pickPhotos } from '@/services/photos';
import { buildEquipment, buildIncident, buildReservation } from '../factories/equipment';
import { buildJob } from '../factories/jobs';
import { advanceTime, pressButton, renderApp, setOffline, testApp, typeText } from '../support/test-app';

jest.mock('@/services/photos', () => ({
  pickPhotos: jest.fn(async () => ['file:///cache/camera.jpg']),
  getPendingPhotos: async () => [],
  resizePhoto: async (uri) => ({ uri, width: 2000, height: 1500 }),
}));

const OUT_OF_SERVICE = { condition: 'out_of_service', status: 'out_of_service', allowedActions: ['report_incident'] };
const OTHER_BOOKING = { from: '2027-06-14', to: '2027-06-15', reservationId: null, requester: null };

function openWithEquipment(url, values = {}, profileValues = {}) {
  testApp.server.addRecords('/equipment', buildEquipment(values));
  return renderApp(url, profileValues);
}

function getSentBodies(path) {
  return testApp.server.listRequests('post', path).map(({ body }) => body);
}

function pressDay(day) {
  return pressButton(new RegExp(`\\b${day} June|June ${day}\\b`), 'checkbox');
}

describe('catalog', () => {
  it('filters once typing pauses', async () => {
    testApp.server.addRecords('/equipment', buildEquipment({ id: 'ladder', name: 'Échelle', reference: 'LAD-014' }));
    await openWithEquipment('/equipment');
    await screen.findByText('Tile hoist');
    await typeText('Name or reference', 'echelle');
    expect(screen.getByText('Tile hoist')).toBeOnTheScreen();
    await advanceTime(250);
    expect(screen.queryByText('Tile hoist')).toBeNull();
  });

  it('lists every item as soon as a search without matches is cleared', async () => {
    await openWithEquipment('/equipment');
    await typeText('Name or reference', 'xylophone');
    await advanceTime(250);
    await screen.findByText('No matching equipment');
    await typeText('Name or reference', '');
    expect(screen.getByText('Tile hoist')).toBeOnTheScreen();
  });

  it('loads every page', async () => {
    testApp.server.setResponse('get', '/equipment', ({ query }) =>
      query.cursor
        ? { items: [buildEquipment({ id: 'winch', name: 'Winch' })], nextCursor: null }
        : { items: [buildEquipment()], nextCursor: 'page-2' },
    );
    await renderApp('/equipment');
    expect(await screen.findByText('Winch')).toBeOnTheScreen();
  });

  it.each(['/equipment/new', '/maintenance'])('refuses %s to a field employee', async (url) => {
    await renderApp(url);
    expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('disables Reserve and says why for an item out of service', async () => {
    await openWithEquipment('/equipment/equipment-1', OUT_OF_SERVICE);
    expect(await screen.findByRole('button', { name: 'Reserve' })).toBeDisabled();
    expect(screen.getByText(/cannot be reserved until it has been repaired/)).toBeOnTheScreen();
  });

  it.each([
    [null, /^Reserved until Friday/],
    [{ id: 'employee-2', name: 'Léa Martin', photoUrl: null }, 'With Léa Martin'],
  ])('with the requester %j shows %s', async (requester, expectedText) => {
    const bookings = [{ from: '2027-06-02', to: '2027-06-04', reservationId: null, requester }];
    await openWithEquipment('/equipment/equipment-1', { status: 'reserved', reservedUntil: '2027-06-04', bookings });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('reserve', () => {
  const FORM_URL = '/reservations/new?equipmentId=equipment-1';

  it('sends the range between two pressed days', async () => {
    await openWithEquipment(FORM_URL);
    await pressDay(8);
    await pressDay(10);
    await pressButton('Send request');
    expect(getSentBodies('/reservations')).toMatchObject([{ from: '2027-06-08', to: '2027-06-10', jobId: null }]);
  });

  it('takes the dates of the picked job', async () => {
    testApp.server.addRecords(
      '/jobs',
      buildJob({ start: '2027-06-08T06:00:00.000Z', end: '2027-06-09T14:00:00.000Z' }),
    );
    await openWithEquipment(FORM_URL);
    await pressButton(/^Job/);
    await pressButton(new RegExp(buildJob().title));
    await pressButton('Send request');
    expect(getSentBodies('/reservations')).toMatchObject([{ from: '2027-06-08', to: '2027-06-09', jobId: 'job-1' }]);
  });

  it('asks for the days when none is chosen', async () => {
    await openWithEquipment(FORM_URL);
    await pressButton('Send request');
    expect(await screen.findByText('Choose the days on the calendar.')).toBeOnTheScreen();
  });

  it('disables the request when the range spans a booking', async () => {
    await openWithEquipment(FORM_URL, { bookings: [OTHER_BOOKING] });
    await pressDay(13);
    await pressDay(16);
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  it("shows the server's refusal", async () => {
    testApp.server.setError('post', '/reservations', 409, { code: 'reservation_overlap', message: 'Just booked.' });
    await openWithEquipment(FORM_URL);
    await pressDay(8);
    await pressButton('Send request');
    expect(await screen.findByText('Just booked.')).toBeOnTheScreen();
  });
});

describe('reservation actions', () => {
  it('sends the reason of a rejection', async () => {
    testApp.server.addRecords('/reservations', buildReservation({ allowedActions: ['approve', 'reject'] }));
    testApp.server.setResponse('post', '/reservations/{id}/reject', buildReservation({ status: 'rejected' }));
    await renderApp('/reservations/reservation-1', { id: 'manager-1', role: 'manager' });
    await pressButton(/^Reject:/);
    await typeText('Reason', 'Needed elsewhere');
    await pressButton('Reject request');
    expect(getSentBodies('/reservations/{id}/reject')).toEqual([{ reason: 'Needed elsewhere' }]);
  });

  it('warns the reviewer that the item is overdue', async () => {
    testApp.server.addRecords('/reservations', buildReservation({ isEquipmentOverdue: true }));
    await renderApp('/reservations/reservation-1', { id: 'manager-1', role: 'manager' });
    expect(await screen.findByText(/has not been returned yet/)).toBeOnTheScreen();
  });

  it.each([
    ['Yes, cancel it', 1],
    ['Keep it', 0],
  ])('after "%s" sends %i cancellations', async (buttonName, expectedCount) => {
    testApp.server.addRecords('/reservations', buildReservation());
    await renderApp('/reservations');
    await pressButton(/^Cancel reservation/);
    await pressButton(buttonName);
    expect(getSentBodies('/reservations/{id}/cancel')).toHaveLength(expectedCount);
  });
});

describe('incident report', () => {
  async function fillReport() {
    await openWithEquipment('/equipment/equipment-1');
    await pressButton('Report incident');
    await typeText('What happened?', 'The brake fails.');
    // iOS shows the picker in a sheet; Android shows it in the row.
    const severityRow = screen.queryByRole('button', { name: /Severity/ });
    if (severityRow) await act(async () => fireEvent.press(severityRow));
    await act(async () => fireEvent(screen.getAllByLabelText('Severity').at(-1), 'valueChange', 'high'));
    if (severityRow) await pressButton('Done');
  }

  it('shows the item out of service although the refetch fails', async () => {
    await fillReport();
    testApp.server.setResponse('post', '/incidents', buildIncident({ equipment: buildEquipment(OUT_OF_SERVICE) }));
    testApp.server.setError('get', '/equipment/{id}', 503);
    await pressButton('Send report');
    expect(await screen.findByText('Out of service')).toBeOnTheScreen();
  });

  async function sendReportWithFailingPhoto() {
    testApp.services.fileStorage.files.set('file:///cache/camera.jpg', 'brake');
    testApp.server.setResponse('post', '/incidents', buildIncident());
    testApp.server.addRecords('/incidents', buildIncident());
    testApp.server.setError('post', '/media', 503);
    await fillReport();
    await pressButton('Camera');
    await pressButton('Send report');
    await screen.findByText(/Your report was sent, but not its photos/);
  }

  it('sends the report although a photo fails to upload', async () => {
    await sendReportWithFailingPhoto();
    expect(getSentBodies('/incidents')).toMatchObject([{ severity: 'high' }]);
  });

  it('removes the progress bar of a photo that failed to upload', async () => {
    await sendReportWithFailingPhoto();
    expect(screen.queryByLabelText('Uploading photo 1')).toBeNull();
  });

  it('attaches the photos to the same report on a retry', async () => {
    await sendReportWithFailingPhoto();
    testApp.server.setResponse('post', '/media', ({ body }) => ({ id: body.id }));
    await pressButton('Send photos');
    await advanceTime(0);
    expect(getSentBodies('/incidents')).toHaveLength(1);
    expect(testApp.server.getRecords('/incidents')[0].photoIds).toHaveLength(1);
  });

  it('offers the settings when the camera is denied', async () => {
    pickPhotos.mockResolvedValueOnce('denied');
    await fillReport();
    await pressButton('Camera');
    expect(await screen.findByRole('button', { name: /settings/i })).toBeOnTheScreen();
  });

  it('keeps the description without a connection', async () => {
    await fillReport();
    await setOffline(true);
    await pressButton('Send report');
    expect(await screen.findByText(/Connection required/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('The brake fails.')).toBeOnTheScreen();
  });
});

describe('maintenance record', () => {
  async function openForm(equipmentValues = OUT_OF_SERVICE) {
    testApp.server.addRecords('/incidents', buildIncident());
    await openWithEquipment('/maintenance/new?equipmentId=equipment-1', equipmentValues, { role: 'manager' });
    await typeText('Work done', 'Cable replaced.');
  }

  it('resolves the open incidents by default', async () => {
    await openForm();
    await pressButton('Save record');
    expect(getSentBodies('/maintenance-records')).toMatchObject([{ resolvedIncidentIds: ['incident-1'] }]);
  });

  it('keeps a due date that is still ahead', async () => {
    await openForm({ nextDue: '2027-12-01' });
    await pressButton('Save record');
    expect(getSentBodies('/maintenance-records')).toMatchObject([{ nextDue: '2027-12-01' }]);
  });

  it('says that the item stays out of service when a high-severity incident is unticked', async () => {
    await openForm();
    await pressButton(/The cable is frayed/, 'checkbox');
    expect(screen.getByText(/It stays out of service/)).toBeOnTheScreen();
  });
});
