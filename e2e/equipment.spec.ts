import { chooseFiles, createPhotoFile, getDate, pressButton } from './support/actions';
import { createEquipment, fillIncidentForm, pickCalendarDays } from './support/equipment';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  async equipment({ getSampleEmployee }, use) {
    await use(await createEquipment(await getSampleEmployee('anne')));
  },
});

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function openReserveFormFromCatalog(page, { reference }) {
  await page.getByRole('searchbox').fill(reference);
  await pressButton(page, new RegExp(reference));
  await page.getByRole('button', { name: 'Reserve', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Send request' })).toBeVisible();
}

test('acceptance check 7: a reservation goes from pending to approved, and the requester is notified', async ({
  page,
  openAs,
  createEmployee,
  equipment,
}) => {
  const [requester, manager] = [await createEmployee(), await createEmployee({ role: 'manager', name: 'Paul Roche' })];
  await openAs(requester, '/equipment');
  await openReserveFormFromCatalog(page, equipment);
  await pickCalendarDays(page, [2, 4]);
  await pressButton(page, 'Send request');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await openAs(manager, '/approvals');
  await page.getByRole('radio', { name: /^Equipment/ }).click();
  await pressButton(page, /^Approve/);
  await expect(page.getByText('No reservations to review')).toBeVisible();

  await openAs(requester, '/notifications');
  await pressButton(page, /Reservation approved/);
  await expect(getVisibleText(page, 'Approved')).toBeVisible();
  expect((await requester.get('/reservations')).items).toMatchObject([{ from: getDate(2), to: getDate(4) }]);
});

test('acceptance check 8: a high-severity incident takes the item out of service and disables Reserve', async ({
  page,
  openAs,
  createEmployee,
  equipment,
}) => {
  await openAs(await createEmployee(), `/equipment/${equipment.id}`);
  const reserveButton = page.getByRole('button', { name: 'Reserve', exact: true });
  await expect(reserveButton).toBeEnabled();
  await pressButton(page, 'Report incident');
  await fillIncidentForm(page, 'High', 'The blade guard has come off.');
  await chooseFiles(page, 'Gallery', [await createPhotoFile()]);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await pressButton(page, 'Send report');

  await expect(getVisibleText(page, 'Out of service')).toBeVisible();
  await expect(reserveButton).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Photo 1', exact: true })).toBeVisible();
});

test('a maintenance record returns an item that is out of service', async ({
  page,
  openAs,
  createEmployee,
  equipment,
}) => {
  const manager = await createEmployee({ role: 'manager' });
  await manager.post('/incidents', { equipmentId: equipment.id, description: 'Cracked blade', severity: 'high' });
  await openAs(manager, `/equipment/${equipment.id}`);
  await pressButton(page, 'Add record');
  await expect(page.getByRole('checkbox', { name: /Cracked blade/ })).toBeChecked();
  await page.getByRole('textbox', { name: 'Work done' }).fill('Blade replaced');
  await pressButton(page, 'Save record');
  await expect(getVisibleText(page, 'Available')).toBeVisible();
});

test("a reservation made from a job takes the job's dates and shows on the job", async ({
  page,
  openAs,
  createEmployee,
  equipment,
}) => {
  const manager = await createEmployee({ role: 'manager' });
  const job = await manager.post('/jobs', {
    title: 'Slate repair',
    address: '3 Church Street, Lyon',
    start: `${getDate(20)}T08:00:00Z`,
    end: `${getDate(21)}T14:00:00Z`,
  });
  await openAs(await createEmployee(), `/jobs/${job.id}`);
  await pressButton(page, 'Reserve equipment');
  await openReserveFormFromCatalog(page, equipment);
  await pressButton(page, 'Send request');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  expect((await manager.get(`/jobs/${job.id}/equipment`)).items).toMatchObject([
    { from: getDate(20), to: getDate(21) },
  ]);
});

test('the requester returns an item from My reservations', async ({ page, openAs, createEmployee, equipment }) => {
  const [requester, manager] = [await createEmployee(), await createEmployee({ role: 'manager' })];
  const { id } = await requester.post('/reservations', { equipmentId: equipment.id, from: getDate(), to: getDate(2) });
  await manager.post(`/reservations/${id}/approve`);
  await openAs(requester, '/reservations');
  await pressButton(page, /^Return/);
  await pressButton(page, 'Yes, it is back');
  await expect(page.getByText('Nothing reserved')).toBeVisible();
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(getVisibleText(page, 'Returned')).toBeVisible();
});

test('a search that shrinks the catalog under an open item throws no error', async ({
  page,
  openAs,
  getSampleEmployee,
}) => {
  await openAs(await getSampleEmployee('sam'), '/equipment');
  await expect(page.getByRole('button', { name: /HOI-002/ })).toBeVisible();
  // The preview sends layout events from a timer of 0 ms. Delayed, they arrive after the search has removed rows.
  await page.evaluate(() => {
    const scheduleTimer = setTimeout;
    globalThis.setTimeout = (callback, delayMs) => scheduleTimer(callback, delayMs === 0 ? 1000 : delayMs);
  });
  await page.getByRole('searchbox').fill('HOI-002');
  await page.getByRole('button', { name: /HOI-002/ }).dispatchEvent('click');
  await expect(page.getByText('Coil nailer')).toHaveCount(0);
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 0)));

  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /HOI-002/ })).toBeVisible();
});
