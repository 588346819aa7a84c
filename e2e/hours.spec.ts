import { readFile } from 'node:fs/promises';
import { getDate, pickDateTime, pressButton, receiveSharedFile } from './support/actions';
import { expect, test } from './support/fixtures';
import { FULL_DAY_SHIFT, getLastWeekDate, logLastWeek, requestLeave } from './support/hours';

test('acceptance check 4: 07:30–16:30 with a 60-minute break is shown and saved as 8.00 hours', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const employee = await createEmployee();
  await employee.post('/time-entries', { date: getDate(-10), start: '06:00', end: '12:00', breakMinutes: 15 });
  await openAs(employee, `/hours?date=${getDate(-1)}`);
  await pickDateTime(page, 'Start', '07:30');
  await pickDateTime(page, 'End', '16:30');
  await pressButton(page, /^Break/);
  await pressButton(page, /^60 min/);
  await expect(page.getByText('8.00 h')).toBeVisible();

  await pressButton(page, 'Save hours');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect((await employee.get('/time-entries')).items[0]).toMatchObject({
    ...FULL_DAY_SHIFT,
    date: getDate(-1),
    hours: 8,
  });
});

test('acceptance check 5: a second entry for a day is refused, with a link to the first', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const employee = await createEmployee();
  await employee.post('/time-entries', { ...FULL_DAY_SHIFT, date: getDate(-1) });
  await openAs(employee, `/hours?date=${getDate(-1)}`);
  await pressButton(page, 'Add an entry');
  await pressButton(page, 'Save hours');
  await expect(page.getByRole('alert').filter({ hasText: 'You already logged hours for' })).toBeVisible();

  await pressButton(page, 'Edit that entry');
  await pickDateTime(page, 'End', '17:00');
  await pressButton(page, 'Save hours');
  await expect(page.getByRole('radio', { name: /8\.50 h/, checked: true })).toBeVisible();
  expect((await employee.get('/time-entries')).items).toMatchObject([{ hours: 8.5 }]);
});

test('acceptance check 6: leave that overlaps a pending request shows an overlap error', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const employee = await createEmployee();
  await requestLeave(employee);
  await openAs(employee, '/leave');
  await pressButton(page, 'Ask for leave');
  await pickDateTime(page, 'First day', getDate(14));
  await pickDateTime(page, 'Last day', getDate(16));
  await pressButton(page, 'Send request');
  await expect(page.getByRole('alert').filter({ hasText: 'These dates overlap your pending leave' })).toBeVisible();
  expect((await employee.get('/leave-requests')).items).toHaveLength(1);
});

test('an ordinary day is two taps from Home', async ({ page, openAs, createEmployee }) => {
  const employee = await createEmployee();
  const shift = { start: '06:45', end: '15:15', breakMinutes: 30 };
  await employee.post('/time-entries', { ...shift, date: getDate(-1) });
  await openAs(employee, '/');
  await pressButton(page, /Log today’s hours/);
  await expect(page.getByText('Same as yesterday')).toBeVisible();
  await pressButton(page, 'Save hours');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect((await employee.get('/time-entries')).items[0]).toMatchObject({ ...shift, date: getDate() });
});

test('a manager rejects leave from the inbox, and the requester reads the reason', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const employee = await createEmployee();
  const manager = await createEmployee({ name: 'Maya Faure', role: 'manager' });
  await requestLeave(employee);
  await openAs(manager, '/approvals');
  await pressButton(page, 'Reject');
  await page.getByLabel('Reason').fill('The school roof is due that week.');
  await pressButton(page, 'Reject request');
  await expect(page.getByText('No leave to review')).toBeVisible();

  await openAs(employee, '/leave');
  await expect(page.getByText('Maya Faure: The school roof is due that week.')).toBeVisible();
});

test('a manager approves a complete week, exports it and reopens it', async ({ page, openAs, createEmployee }) => {
  await logLastWeek(await createEmployee());
  await openAs(await createEmployee({ name: 'Maya Faure', role: 'manager' }), '/timesheets');
  await pressButton(page, 'Previous week');
  await pressButton(page, 'Approve 1 complete week');
  await pressButton(page, 'Approve and lock');
  await expect(page.getByRole('radio', { name: 'Approved 1' })).toBeVisible();

  await pressButton(page, 'Export');
  const csv = await readFile(await (await receiveSharedFile(page, 'Export CSV')).path(), 'utf8');
  expect(csv).toMatch(
    new RegExp(`^\uFEFFEmployee.*\r\nRobin Carré,.*,${getLastWeekDate()},07:30,16:30,60,480,8.00,,,Approved`),
  );

  await pressButton(page, 'Cancel');
  await pressButton(page, /Robin Carré/);
  await pressButton(page, 'Reopen week');
  await page.getByLabel('Reason').fill('Check Friday.');
  await pressButton(page, /^Reopen$/);
  await expect(page.getByText('Reopened by Maya Faure')).toBeVisible();
});
