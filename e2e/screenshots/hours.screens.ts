import { getDate, pickDateTime, pressButton, setApiReachable } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getLastWeekDate, logLastWeek, requestLeave } from '../support/hours';

const LONG_NAME = 'Marie-Christine Bérengère de La Rochefoucauld-Montmorency Saint-Exupéry Lefebvre';

function waitForText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

test('hours', async ({ system, page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('lea'), '/hours');
  await waitForText(page, /^Same as/);
  await captureScreen(page, 'hours-today');

  await pressButton(page, /^Break/);
  await captureScreen(page, 'hours-break');
  await pressButton(page, /^60 min/);

  await setApiReachable(system, page, false);
  await pressButton(page, 'Save hours');
  await waitForText(page, /^Connection required/);
  await captureScreen(page, 'hours-offline');
  await setApiReachable(system, page, true);

  await page.goto(`${system.previewUrl}/hours?date=${getLastWeekDate(2)}`);
  await waitForText(page, /Sick leave on this day/);
  await captureScreen(page, 'hours-leave-day');

  await page.goto(`${system.previewUrl}/hours?date=${getLastWeekDate(-7)}`);
  await waitForText(page, /approved this week/);
  await captureScreen(page, 'hours-locked');

  await page.goto(`${system.previewUrl}/hours?date=${getDate(1)}`);
  await waitForText(page, /has not started yet/);
  await captureScreen(page, 'hours-future');

  await setApiReachable(system, page, false);
  await page.goto(`${system.previewUrl}/hours?date=${getDate(-28)}`);
  await waitForText(page, /^No connection/);
  await captureScreen(page, 'hours-offline-uncached');
});

test('a saved entry', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('jules'), `/hours?date=${getLastWeekDate()}`);
  await waitForText(page, 'Saved');
  await captureScreen(page, 'hours-saved');

  await pressButton(page, 'Add an entry');
  await pressButton(page, 'Save hours');
  await waitForText(page, /You already logged/);
  await captureScreen(page, 'hours-second-entry');

  await pressButton(page, 'Edit that entry');
  await expect(page.getByRole('heading', { name: 'Edit hours' })).toBeVisible();
  await captureScreen(page, 'hours-edit');
});

test('a draft that crossed midnight', async ({ system, page, openAs, createEmployee }) => {
  const employee = await createEmployee();
  await openAs(employee, '/hours');
  const drafts = { [getDate(-1)]: { start: '21:40', end: '', breakMinutes: 30, isClocked: true } };
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`hours-drafts:${employee.id}`, JSON.stringify(drafts)],
  );
  await page.goto(`${system.previewUrl}/hours`);
  await waitForText(page, /You started at/);
  await captureScreen(page, 'hours-midnight');
});

test('leave', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('noah'), '/leave');
  await waitForText(page, 'No leave requests yet');
  await captureScreen(page, 'leave-empty');

  const employee = await getSampleEmployee('sam');
  await openAs(employee, '/leave');
  await waitForText(page, 'Rejected');
  await captureScreen(page, 'leave-list');

  await pressButton(page, /Rejected/);
  await waitForText(page, /^Reason from/);
  await captureScreen(page, 'leave-rejected');

  await pressButton(page, 'Back');
  await pressButton(page, /Pending/);
  await waitForText(page, 'Cancel request');
  await captureScreen(page, 'leave-pending');

  await pressButton(page, 'Back');
  await pressButton(page, 'Ask for leave');
  await pickDateTime(page, 'Last day', getDate(60));
  await pressButton(page, 'Send request');
  await waitForText(page, /These dates overlap/);
  await captureScreen(page, 'leave-form');
});

test('approvals', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('marc'), '/approvals');
  await waitForText(page, /^Affects/);
  await captureScreen(page, 'approvals-leave');

  await page.getByRole('radio', { name: /^Equipment/ }).click();
  await captureScreen(page, 'approvals-equipment');

  await page.getByRole('radio', { name: /^Leave/ }).click();
  await page
    .getByRole('button', { name: /^Léa Martin/ })
    .first()
    .click();
  await waitForText(page, 'Jobs affected');
  await captureScreen(page, 'approvals-leave-detail');

  await pressButton(page, 'Reject');
  await captureScreen(page, 'approvals-reject');
});

test('timesheets', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('marc'), `/timesheets?date=${getLastWeekDate()}`);
  await waitForText(page, 'Jules Diallo');
  await captureScreen(page, 'timesheets-team');

  await pressButton(page, 'Export');
  await captureScreen(page, 'timesheets-export');

  await pressButton(page, 'Cancel');
  await pressButton(page, /Léa Martin/);
  await waitForText(page, 'Sick leave');
  await captureScreen(page, 'timesheets-detail');
});

test('leave in an approved week', async ({ page, openAs, createEmployee }) => {
  const employee = await createEmployee();
  const manager = await createEmployee({ role: 'manager' });
  await logLastWeek(employee, 4);
  await manager.post('/timesheets/approve', {
    weekStart: getLastWeekDate(),
    timesheets: [{ employeeId: employee.id }],
  });
  await requestLeave(employee, { type: 'sick', startDate: getLastWeekDate(4), endDate: getLastWeekDate(4) });
  await openAs(manager, '/approvals');
  await waitForText(page, /will be reopened/);
  await captureScreen(page, 'approvals-approved-week');

  await pressButton(page, /^Approve$/);
  await waitForText(page, 'No leave to review');
  await openAs(employee, `/hours?date=${getLastWeekDate()}`);
  await waitForText(page, /reopened this week/);
  await captureScreen(page, 'hours-reopened');
});

test('offline screens', async ({ system, page, openAs, createEmployee }) => {
  await openAs(await createEmployee({ role: 'manager' }), '/approvals');
  await waitForText(page, 'No leave to review');
  await setApiReachable(system, page, false);
  for (const route of ['approvals', 'timesheets', 'leave']) {
    await page.goto(`${system.previewUrl}/${route}`);
    await waitForText(page, 'Connection required');
    await captureScreen(page, `${route}-offline`);
  }
});

test('a long name', async ({ page, openAs, createEmployee }) => {
  const employee = await createEmployee({ name: LONG_NAME });
  const manager = await createEmployee({ role: 'manager' });
  await openAs(manager, '/approvals');
  await waitForText(page, 'No leave to review');
  await captureScreen(page, 'approvals-empty');

  await requestLeave(employee);
  await openAs(manager, '/approvals');
  await waitForText(page, LONG_NAME);
  await captureScreen(page, 'approvals-long-name');

  await logLastWeek(employee, 4);
  const week = { employeeId: employee.id, weekStart: getLastWeekDate() };
  await manager.post('/timesheets/approve', { weekStart: week.weekStart, timesheets: [week] });
  await manager.post('/timesheets/reopen', { ...week, reason: 'Friday is missing.' });
  await openAs(manager, `/timesheets?date=${week.weekStart}`);
  await waitForText(page, LONG_NAME);
  await captureScreen(page, 'timesheets-long-name');

  await page.getByRole('radio', { name: /^Complete/ }).click();
  await waitForText(page, 'No timesheets here');
  await captureScreen(page, 'timesheets-empty');

  await pressButton(page, 'Show everyone');
  await pressButton(page, LONG_NAME);
  await waitForText(page, 'History');
  await captureScreen(page, 'timesheets-reopened');
});
