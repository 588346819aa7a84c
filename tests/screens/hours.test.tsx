import { describe, expect, it, jest } from '@jest/globals';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { updateClock } from '@/stores/clock-store';
import { signOut } from '@/stores/session-store';
import { buildLeaveRequest, buildTimeEntry, buildTimesheet } from '../factories/hours';
import { pickDateTime, pressButton, renderApp, restartApp, setOffline, testApp, typeText } from '../support/test-app';

const TODAY = '2027-06-02';

function setWeek(values) {
  testApp.server.setResponse('get', '/timesheets/own', buildTimesheet(values));
}

function openHours(timesheetValues, url = '/hours') {
  setWeek(timesheetValues);
  return renderApp(url);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function switchEmployee(id) {
  await act(signOut);
  screen.unmount();
  await renderApp('/hours', { id });
}

describe('the Hours tab', () => {
  it('saves the last entry for today with one tap', async () => {
    await openHours({ lastEntry: buildTimeEntry({ end: '17:00' }) });
    await screen.findByText('Same as yesterday');
    await pressButton('Save hours');
    expect(testApp.server.listRequests('post', '/time-entries')).toMatchObject([
      { body: { date: TODAY, start: '07:30', end: '17:00', breakMinutes: 60 } },
    ]);
  });

  it('prefills the last entry when a new week starts offline', async () => {
    await openHours({ lastEntry: buildTimeEntry({ breakMinutes: 30 }) });
    await screen.findByText('Same as yesterday');
    await setOffline(true);
    jest.setSystemTime(new Date('2027-06-07T05:00:00Z'));
    await restartApp('/hours');
    await expectText('30 min');
  });

  it('moves to the new day when it stays open overnight', async () => {
    await openHours({}, `/hours?date=${TODAY}`);
    await screen.findByRole('button', { name: 'Save hours' });
    jest.setSystemTime(new Date('2027-06-03T05:00:00Z'));
    await act(async () => updateClock());
    await pressButton('Save hours');
    expect(testApp.server.listRequests('post', '/time-entries')).toMatchObject([{ body: { date: '2027-06-03' } }]);
  });

  it('names a week of another year without the year', async () => {
    await openHours({}, '/hours?date=2026-12-28');
    await expectText('28 Dec – 3 Jan');
  });

  it('offers "Start now" while the week loads', async () => {
    testApp.server.setResponse('get', '/timesheets/own', () => new Promise(() => undefined));
    await renderApp('/hours');
    expect(await screen.findByRole('button', { name: 'Start now' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the week on Retry after a server error', async () => {
    testApp.server.setError('get', '/timesheets/own', 500);
    await renderApp('/hours');
    await expectText('This week did not load.');
    setWeek({ hours: 16.5 });
    await pressButton('Retry');
    await expectText('16.50 h');
  });

  it('computes the hours as the fields change', async () => {
    await openHours();
    await pickDateTime('End', '15:30');
    await pressButton('Break');
    await typeText('Break in minutes', '10');
    await pressButton('Set break');
    await expectText('7.33 h');
  });

  it.each([
    ['2027-06-03', {}, /has not started yet/],
    ['2027-06-01', { lockReason: 'expired' }, /older than 31 days/],
    ['2027-06-01', { lockReason: 'approved' }, /approved this week/],
  ])('says why %s with %j takes no hours', async (date, day, expectedText) => {
    await openHours({ daysByDate: { [date]: day } }, `/hours?date=${date}`);
    await expectText(expectedText);
    expect(screen.queryByRole('button', { name: 'Save hours' })).toBeNull();
  });

  it('warns on a day of leave', async () => {
    await openHours({ daysByDate: { [TODAY]: { leave: buildLeaveRequest({ status: 'approved' }) } } });
    await expectText('Paid leave on this day. Log only hours you worked.');
  });

  it('links to the entry that another phone saved', async () => {
    await openHours();
    testApp.server.setError('post', '/time-entries', 409, { code: 'time_entry_exists', message: 'Already logged.' });
    setWeek({ daysByDate: { [TODAY]: { entry: buildTimeEntry({ date: TODAY }) } } });
    await pressButton('Save hours');
    await pressButton('Edit that entry');
    expect(await screen.findByRole('heading', { name: 'Edit hours' })).toBeOnTheScreen();
  });

  it('deletes an entry after a confirmation', async () => {
    const entry = buildTimeEntry({ date: TODAY });
    testApp.server.addRecords('/time-entries', entry);
    await openHours({ daysByDate: { [TODAY]: { entry } } });
    await pressButton('Delete');
    await pressButton('Delete hours');
    expect(testApp.server.getRecords('/time-entries')).toEqual([]);
  });
});

describe('the hours draft', () => {
  it('records the start offline and keeps it across a restart', async () => {
    await openHours();
    await setOffline(true);
    await pressButton('Start now');
    await restartApp('/hours');
    await expectText('10:00');
  });

  it('stays on the phone when saving has no connection', async () => {
    await openHours();
    await setOffline(true);
    await pressButton('Save hours');
    await expectText(/^Connection required/);
    await expectText('Draft on this phone');
  });

  it('is hidden from the next employee', async () => {
    await openHours();
    await pressButton('Start now');
    await switchEmployee('employee-2');
    expect(await screen.findByRole('button', { name: 'Start now' })).toBeOnTheScreen();
  });

  it('returns when its author signs in again', async () => {
    await openHours();
    await pressButton('Start now');
    await switchEmployee('employee-1');
    await expectText('10:00');
  });

  it('opens for correction after midnight', async () => {
    await openHours();
    await pressButton('Start now');
    jest.setSystemTime(new Date('2027-06-02T23:00:00Z'));
    await restartApp('/hours');
    await expectText(/You started at 10:00/);
  });

  it('continues on the next day once the first half of a night shift is saved', async () => {
    jest.setSystemTime(new Date('2027-06-02T20:00:00Z'));
    await openHours();
    await pressButton('Start now');
    jest.setSystemTime(new Date('2027-06-03T01:00:00Z'));
    await restartApp('/hours');
    await pressButton('I worked until now');
    testApp.server.setResponse('post', '/time-entries', ({ body }) => buildTimeEntry(body));
    await pressButton('Save hours');
    await expectText('3.00 h');
  });

  it('splits a night shift at the picked end time', async () => {
    await openHours({}, '/hours?date=2027-05-31');
    await pickDateTime('Start', '21:00');
    await pickDateTime('End', '05:00');
    await pressButton('Split at midnight');
    await expectText('Hours for Tue 1 Jun are not saved yet.');
  });

  it('edits its own entry when the times changed after a lost response', async () => {
    await openHours();
    testApp.server.setError('post', '/time-entries', 503);
    await pressButton('Save hours');
    const [{ body }] = testApp.server.listRequests('post', '/time-entries');
    testApp.server.addRecords('/time-entries', buildTimeEntry(body));
    testApp.server.clearResponse('post', '/time-entries');
    await restartApp('/hours');
    await pickDateTime('End', '18:00');
    await pressButton('Save hours');
    expect(testApp.server.getRecords('/time-entries')).toMatchObject([{ id: body.id, end: '18:00' }]);
  });

  it('is kept when it changes while a save is in flight', async () => {
    await openHours();
    let sendResponse;
    const responseSent = new Promise((resolve) => (sendResponse = resolve));
    testApp.server.setResponse('post', '/time-entries', ({ body }) => responseSent.then(() => buildTimeEntry(body)));
    await pressButton('Save hours');
    await pickDateTime('End', '18:00');
    await act(async () => sendResponse());
    await expectText('Hours saved');
    await expectText('18:00');
  });

  it('can replace the times of the entry that another phone saved', async () => {
    const entry = buildTimeEntry({ date: TODAY });
    testApp.server.addRecords('/time-entries', entry);
    await openHours();
    await pickDateTime('End', '18:00');
    setWeek({ daysByDate: { [TODAY]: { entry } } });
    await restartApp('/hours');
    await pressButton('Edit that entry');
    await pressButton('Use draft');
    await pressButton('Save hours');
    expect(testApp.server.getRecords('/time-entries')).toMatchObject([{ end: '18:00' }]);
  });

  it('is deleted when the server has the same times', async () => {
    await openHours({ lastEntry: buildTimeEntry() });
    await screen.findByText('Same as yesterday');
    testApp.server.setError('post', '/time-entries', 503);
    await pressButton('Save hours');
    setWeek({ daysByDate: { [TODAY]: { entry: buildTimeEntry({ date: TODAY }) } } });
    await restartApp('/hours');
    await expectText('Saved');
  });
});

describe('leave', () => {
  it('clears the half day when the dates differ', async () => {
    await renderApp('/leave/new');
    await pressButton('Half day', 'switch');
    await pickDateTime('Last day', '2027-06-04');
    await pressButton('Send request');
    expect(testApp.server.listRequests('post', '/leave-requests')).toMatchObject([
      { body: { startDate: '2027-06-03', endDate: '2027-06-04', halfDay: false } },
    ]);
  });

  it('cancels a pending request after a confirmation', async () => {
    testApp.server.addRecords('/leave-requests', buildLeaveRequest({ allowedActions: ['cancel'] }));
    await renderApp('/leave/leave-1');
    await pressButton('Cancel request');
    await pressButton('Yes, cancel it');
    expect(testApp.server.listRequests('post', '/leave-requests/{id}/cancel')).toHaveLength(1);
  });

  it('warns a reviewer that an approval reopens a week', async () => {
    const impact = { absences: [], jobs: [], approvedWeekCount: 1 };
    testApp.server.addRecords('/leave-requests', buildLeaveRequest({ impact, allowedActions: ['approve', 'reject'] }));
    await renderApp('/leave/leave-1', { id: 'manager-1', role: 'manager' });
    await expectText(/1 approved week will be reopened/);
  });
});

describe('timesheets', () => {
  it('approves only the complete weeks, with the versions on screen', async () => {
    const allowedActions = ['approve'];
    testApp.server.addRecords(
      '/timesheets',
      buildTimesheet({ allowedActions, isComplete: true }),
      buildTimesheet({ allowedActions, employee: { id: 'employee-2', name: 'Léa Martin' } }),
    );
    await renderApp('/timesheets', { id: 'manager-1', role: 'manager' });
    await pressButton('Approve 1 complete week');
    await pressButton('Approve and lock');
    expect(testApp.server.listRequests('post', '/timesheets/approve')).toMatchObject([
      { body: { weekStart: '2027-05-31', timesheets: [{ employeeId: 'employee-1', version: 'version-1' }] } },
    ]);
  });

  it('updates the warning on a leave request after its week is approved', async () => {
    const impact = { absences: [], jobs: [], approvedWeekCount: 0 };
    testApp.server.addRecords('/leave-requests', buildLeaveRequest({ impact, allowedActions: ['approve', 'reject'] }));
    testApp.server.addRecords('/timesheets', buildTimesheet({ allowedActions: ['approve'], isComplete: true }));
    testApp.server.setResponse('post', '/timesheets/approve', () => ({ approvedCount: ++impact.approvedWeekCount }));
    await renderApp('/leave/leave-1', { id: 'manager-1', role: 'manager' });
    await screen.findByRole('button', { name: 'Approve' });
    act(() => router.push('/timesheets'));
    await pressButton('Approve 1 complete week');
    await pressButton('Approve and lock');
    act(() => router.back());
    await expectText(/1 approved week will be reopened/);
  });

  it('opens the payroll file of the chosen period in the share sheet', async () => {
    testApp.server.setResponse('get', '/timesheets/export', new ArrayBuffer(8));
    await renderApp('/timesheets/export', { role: 'manager' });
    await pressButton('Last month', 'radio');
    await pressButton('Export CSV');
    expect(testApp.services.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'payroll-2027-05-01-to-2027-05-31.csv', mimeType: 'text/csv' }),
    );
  });

  it.each(['/approvals', '/timesheets', '/timesheets/export'])('refuses %s to a field employee', async (url) => {
    await renderApp(url);
    await expectText('Not available for your role');
  });
});
