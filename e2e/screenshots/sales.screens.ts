import { getWeekRange } from '../../lib/dates/calendar';
import { toInstant } from '../../lib/dates/time-zone';
import { getDate, pickDateTime, pressButton, setApiReachable } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { COMPANY_TIME_ZONE } from '../support/system';

const LONG_TITLE = 'Survey of the north slope, both valleys and the chimney stack above the sacristy';

const selectOption = (page, name) => page.getByRole('radio', { name }).click();

test('own schedule', async ({ system, page, openAs, getSampleEmployee }) => {
  await page.clock.setFixedTime(toInstant(getDate(), '11:30', COMPANY_TIME_ZONE));
  await openAs(await getSampleEmployee('sam'), '/schedule');
  await expect(page.getByText('Safety briefing')).toBeVisible();
  await captureScreen(page, 'schedule-day');
  await selectOption(page, 'Week');
  await captureScreen(page, 'schedule-week');
  await selectOption(page, 'List');
  await captureScreen(page, 'schedule-list');
  await pressButton(page, 'Pick a date');
  await captureScreen(page, 'schedule-calendar');

  await setApiReachable(system, page, false);
  await page.reload();
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await captureScreen(page, 'schedule-offline');
  await pressButton(page, /Safety briefing/);
  await captureScreen(page, 'sales-meeting-offline');
});

test('team schedule', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('marc'), '/schedule');
  await selectOption(page, 'Team');
  await expect(page.getByText('Gutter replacement')).toBeVisible();
  await captureScreen(page, 'schedule-team-day');
  await selectOption(page, 'Week');
  await pressButton(page, 'Next week');
  await captureScreen(page, 'schedule-team-week');
  await selectOption(page, 'One person…');
  await captureScreen(page, 'schedule-team-filter');
});

test('schedule with a long title and a multi-day job', async ({ page, openAs, createEmployee }) => {
  const manager = await createEmployee({ role: 'manager' });
  await openAs(manager, '/schedule');
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await captureScreen(page, 'schedule-empty');
  await selectOption(page, 'List');
  await captureScreen(page, 'schedule-list-empty');

  await manager.post('/jobs', {
    title: LONG_TITLE,
    address: '2 Church Square, Villefranche',
    start: toInstant(getDate(), '08:00', COMPANY_TIME_ZONE),
    end: toInstant(getDate(2), '12:00', COMPANY_TIME_ZONE),
    assigneeIds: [manager.id],
  });
  await manager.post('/appointments', { title: LONG_TITLE, date: getDate(), start: '09:00', end: '09:15' });
  await openAs(manager, '/schedule');
  await expect(page.getByText(/Day 1 of 3/)).toBeVisible();
  await captureScreen(page, 'schedule-long');
  await pressButton(page, /09:00–09:15/);
  await captureScreen(page, 'sales-appointment-long');
});

test('appointments', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('chloe'), '/appointments');
  await expect(page.getByRole('button', { name: /Skylight options/ })).toBeVisible();
  await captureScreen(page, 'sales-appointments');
  await pressButton(page, /Quote for the south slope/);
  await captureScreen(page, 'sales-appointment');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit');
  await pickDateTime(page, 'Start', '13:30');
  await selectOption(page, 'Meeting');
  await captureScreen(page, 'sales-appointment-form');
});

test('export', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('chloe'), '/appointments/export');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await captureScreen(page, 'sales-export');
  await selectOption(page, 'Custom');
  await pickDateTime(page, 'From', getWeekRange(getDate(90)).from);
  await expect(page.getByText('Nothing to export')).toBeVisible();
  await captureScreen(page, 'sales-export-empty');
});

test('call logs', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('chloe'), '/call-logs');
  await expect(page.getByRole('button', { name: /Rhône Logistics/ })).toBeVisible();
  await captureScreen(page, 'sales-calls');
  await pressButton(page, /Quay Street Bakery/);
  await captureScreen(page, 'sales-call');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit');
  await expect(page.getByRole('heading', { name: 'Edit call' })).toBeVisible();
  await captureScreen(page, 'sales-call-edit');
  await pressButton(page, 'Cancel');
  // Last, because Chromium's prompt for a tel: link blocks further input.
  await pressButton(page, 'Call back');
  await expect(page.getByText('Log this call?')).toBeVisible();
  await captureScreen(page, 'sales-call-offer');
});

test('call log form', async ({ page, openAs, getSampleEmployee }) => {
  const employee = await getSampleEmployee('chloe');
  const [client] = (await employee.get('/clients?q=bakery')).items;
  await openAs(employee, `/call-logs/new?clientId=${client.id}&durationMin=4`);
  await selectOption(page, 'In a week');
  await captureScreen(page, 'sales-call-form');
});

test("a client's appointments and calls", async ({ page, openAs, getSampleEmployee }) => {
  const employee = await getSampleEmployee('chloe');
  const [client] = (await employee.get('/clients?q=logistics')).items;
  await openAs(employee, `/clients/${client.id}`);
  await page.getByRole('button', { name: 'Log a call' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sales-client');
});

test('empty sales screens', async ({ system, page, openAs, createEmployee }) => {
  await openAs(await createEmployee({ role: 'sales' }), '/call-logs');
  await expect(page.getByText('No calls logged yet')).toBeVisible();
  await captureScreen(page, 'sales-calls-empty');
  await selectOption(page, 'Follow-ups');
  await expect(page.getByText('No follow-ups')).toBeVisible();
  await captureScreen(page, 'sales-follow-ups-empty');
  await page.goto(`${system.previewUrl}/appointments`);
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await captureScreen(page, 'sales-appointments-empty');
  await pressButton(page, 'New appointment');
  await pressButton(page, 'Save appointment');
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await captureScreen(page, 'sales-appointment-new');
});
