import { addDaysToDate, getWeekRange } from '../lib/dates/calendar';
import { getDate, pickDateTime, pressButton, receiveSharedFile } from './support/actions';
import { expect, test } from './support/fixtures';
import { printSharedDocument } from './support/pdf';

const TIME_RANGE_PATTERN = /\d\d:\d\d–\s*\d\d:\d\d/g;
const HEADER_ROW = 'Date Time Title Client Location Notes';

function createAppointment(employee, values) {
  return employee.post('/appointments', { title: 'Roof survey', start: '09:00', end: '10:00', ...values });
}

test('acceptance check 9: exporting a week of 3 appointments shares a PDF with 3 rows', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const employee = await createEmployee({ role: 'sales' });
  const { from, to } = getWeekRange(getDate());
  await createAppointment(employee, { title: 'Roof <B> & gutter #2', date: from });
  await createAppointment(employee, { date: addDaysToDate(from, 3) });
  await createAppointment(employee, { date: to, start: '23:00', end: '24:00' });
  await createAppointment(employee, { date: addDaysToDate(from, -1) });
  await createAppointment(employee, { date: addDaysToDate(to, 1) });

  await openAs(employee, '/appointments');
  await pressButton(page, 'Export PDF');
  await expect(page.getByText('3 appointments')).toBeVisible();
  const download = await receiveSharedFile(page, 'Share PDF');

  const text = (await printSharedDocument(page, download)).join(' ');
  expect(text.match(TIME_RANGE_PATTERN)).toHaveLength(3);
  expect(text).toContain('Roof <B> & gutter #2');
});

test('an export of 500 appointments has 500 rows and a header on each page', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const employee = await createEmployee({ role: 'sales' });
  const [client] = (await employee.get('/clients')).items;
  for (let dayOffset = 0; dayOffset < 50; dayOffset++) {
    const values = { date: getDate(dayOffset), clientId: client.id, location: client.fullAddress };
    const notes = 'Slates slipped near the valley. '.repeat(dayOffset % 5);
    await Promise.all(Array.from({ length: 10 }, () => createAppointment(employee, { ...values, notes })));
  }

  await openAs(employee, '/appointments/export');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await pickDateTime(page, 'To', getDate(49));
  await expect(page.getByText('500 appointments')).toBeVisible();

  const pageTexts = await printSharedDocument(page, await receiveSharedFile(page, 'Share PDF'));
  expect(pageTexts.join(' ').match(TIME_RANGE_PATTERN)).toHaveLength(500);
  expect(pageTexts.filter((text) => !text.includes(HEADER_ROW))).toEqual([]);
});

test('a meeting reaches the schedule of a field attendee', async ({ page, openAs, createEmployee }) => {
  const attendee = await createEmployee({ name: `Attendee ${Date.now()}` });
  await openAs(await createEmployee({ role: 'sales' }), '/schedule');
  await pressButton(page, 'New appointment');
  await page.getByRole('radio', { name: 'Meeting' }).click();
  await page.getByLabel('Title').fill('Site briefing');
  await page.getByLabel('Notes').fill('Bring your harness.');
  await pressButton(page, /^Attendees/);
  await page.getByRole('searchbox').fill(attendee.name);
  await page.getByRole('checkbox', { name: attendee.name }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save meeting');
  await expect(page.getByRole('button', { name: /Site briefing/ })).toBeVisible();

  await openAs(attendee, '/schedule');
  await pressButton(page, /Site briefing/);
  await expect(page.getByText('Bring your harness.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'More actions' })).toHaveCount(0);
});

test('an appointment on the next day is reached by a swipe, edited and deleted', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const employee = await createEmployee({ role: 'sales' });
  await createAppointment(employee, { date: getDate(1) });
  await openAs(employee, '/schedule');
  await page.getByText('Nothing planned').hover();
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 10 });
  await page.mouse.up();

  await pressButton(page, /Roof survey/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit');
  await pickDateTime(page, 'Start', '14:00');
  await pressButton(page, 'Save appointment');
  await expect(page.getByText('Tomorrow, 14:00–15:00')).toBeVisible();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this appointment?')).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(page.getByText('Nothing planned')).toBeVisible();
});

test('a call with a follow-up today appears on Home', async ({ page, openAs, createEmployee }) => {
  await openAs(await createEmployee({ role: 'sales' }), '/call-logs');
  await pressButton(page, 'Log a call');
  await pressButton(page, /^Client/);
  await pressButton(page, /Orchard Residences/);
  await page.getByLabel('Duration in minutes').fill('4');
  await pickDateTime(page, 'Follow up', getDate());
  await pressButton(page, 'Save call');
  await expect(page.getByRole('button', { name: /Orchard Residences.*Reached · 4 min/ })).toBeVisible();

  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Orchard Residences/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
