import { chooseFiles, createPhotoFile, getDate, pressButton, setApiReachable } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { test as emptyCompanyTest } from '../support/empty-company';
import { createEquipment, fillIncidentForm, pickCalendarDays } from '../support/equipment';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Self-propelled telescopic boom lift with articulated jib and rotating basket 28 m';

async function findEquipmentPath(employee, reference) {
  return `/equipment/${(await employee.get(`/equipment?q=${reference}`)).items[0].id}`;
}

async function captureAfter(page, text, name) {
  const element = page.getByText(text).filter({ visible: true }).last();
  // A refetch can remount the element between finding it and scrolling to it.
  await expect(() => element.scrollIntoViewIfNeeded()).toPass();
  await captureScreen(page, `equipment-${name}`);
}

function selectOption(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('catalog', async ({ system, page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('sam'), '/equipment');
  await captureAfter(page, 'Coil nailer', 'catalog');
  await pressButton(page, 'Filter by status');
  await captureAfter(page, 'Show only', 'catalog-filter');
  await page.getByRole('dialog').getByRole('button', { name: 'Reserved' }).click();
  await captureAfter(page, 'Reserved only', 'catalog-reserved');
  await page.getByRole('searchbox').fill('xylophone');
  await captureAfter(page, 'No matching equipment', 'catalog-empty');
  await setApiReachable(system, page, false);
  await page.reload();
  await captureAfter(page, 'Connection required', 'catalog-offline');
});

test('detail and reserve', async ({ page, openAs, getSampleEmployee }) => {
  const employee = await getSampleEmployee('sam');
  await openAs(employee, await findEquipmentPath(employee, 'HOI-002'));
  await captureAfter(page, 'With Sam Rivière', 'detail');
  await captureAfter(page, 'No fault found', 'detail-history');
  await page.getByRole('button', { name: 'Reserve', exact: true }).click();
  await captureAfter(page, 'Tap the first day', 'reserve');
  await pickCalendarDays(page, [5, 8]);
  await captureAfter(page, '4 days', 'reserve-selected');
  await openAs(employee, await findEquipmentPath(employee, 'TOO-121'));
  await captureAfter(page, 'Do not use this item', 'detail-out-of-service');
});

test('incident', async ({ page, openAs, getSampleEmployee }) => {
  const employee = await getSampleEmployee('sam');
  await openAs(employee, await findEquipmentPath(employee, 'LAD-014'));
  await pressButton(page, 'Report incident');
  await pressButton(page, 'Send report');
  await captureAfter(page, 'Choose a severity.', 'incident-invalid');
  await fillIncidentForm(page, 'High', 'The third rung is cracked at the left rail.');
  await chooseFiles(page, 'Gallery', [await createPhotoFile()]);
  await captureAfter(page, '1 of 20', 'incident');
});

test('reservations', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('sam'), '/reservations');
  await captureAfter(page, 'In use', 'reservations');
  await pressButton(page, /^Return: Échelle/);
  await captureAfter(page, 'Is the item back?', 'reservations-return');
  await pressButton(page, 'Not yet');
  await pressButton(page, /^Échelle/);
  await captureAfter(page, 'It was due back', 'reservation-overdue');
  await pressButton(page, 'Back');
  await selectOption(page, 'History');
  await captureAfter(page, 'Rejected', 'reservations-history');
  await pressButton(page, /Tipper truck/);
  await captureAfter(page, 'Rejected by', 'reservation-rejected');
  await openAs(await getSampleEmployee('noah'), '/reservations');
  await captureAfter(page, 'Nothing reserved', 'reservations-empty');
  await selectOption(page, 'History');
  await captureAfter(page, 'No history yet', 'reservations-history-empty');
});

test('validation', async ({ page, openAs, getSampleEmployee }) => {
  const manager = await getSampleEmployee('marc');
  await openAs(manager, '/approvals');
  await selectOption(page, /^Equipment/);
  await captureAfter(page, 'Mobile scaffold tower', 'validation');
  await pressButton(page, /^Reject: Tipper/);
  await captureAfter(page, 'Reject this request?', 'validation-reject');
  const { items } = await manager.get('/reservations?reviewable=true');
  await openAs(manager, `/reservations/${items.find(({ jobId }) => jobId).id}`);
  await captureAfter(page, 'Requested by', 'reservation-pending');
  await openAs(manager, '/reservations');
  await selectOption(page, 'Team');
  await captureAfter(page, 'In use', 'reservations-team');
});

test('maintenance', async ({ page, openAs, getSampleEmployee }) => {
  const manager = await getSampleEmployee('marc');
  await openAs(manager, '/maintenance');
  await captureAfter(page, 'The safety tip sticks', 'maintenance-incidents');
  await selectOption(page, /^Due/);
  await captureAfter(page, 'Was due', 'maintenance-due');
  await selectOption(page, /^Out of use/);
  await captureAfter(page, 'Coil nailer', 'maintenance-out-of-use');
  await page.getByRole('button', { name: 'Add record' }).first().click();
  await captureAfter(page, 'Incidents this resolves', 'maintenance-record');
  await openAs(manager, await findEquipmentPath(manager, 'SCA-001'));
  await captureAfter(page, 'Two wheel brakes', 'detail-manager');
});

test('administration', async ({ page, openAs, getSampleEmployee }) => {
  const admin = await getSampleEmployee('anne');
  const { id } = await createEquipment(admin, { name: LONG_NAME, category: 'Lifting' });
  await openAs(admin, '/equipment');
  await selectOption(page, 'Lifting');
  await captureAfter(page, LONG_NAME, 'catalog-long-name');
  await pressButton(page, 'New item');
  await captureAfter(page, 'New item', 'new');
  await openAs(admin, `/equipment/${id}`);
  await captureAfter(page, LONG_NAME, 'detail-long-name');
  await openAs(admin, `${await findEquipmentPath(admin, 'HOI-002')}/edit`);
  await captureAfter(page, 'Edit item', 'edit');
  await admin.post(`/equipment/${id}/archive`);
  await openAs(admin, `/equipment/${id}`);
  await captureAfter(page, 'no longer in the catalog', 'detail-archived');
});

test('booked days', async ({ page, openAs, createEmployee, getSampleEmployee }) => {
  const [requester, manager] = [await createEmployee(), await createEmployee({ role: 'manager' })];
  const admin = await getSampleEmployee('anne');
  const { id: equipmentId } = await createEquipment(admin, { name: LONG_NAME });
  const { id } = await requester.post('/reservations', { equipmentId, from: getDate(3), to: getDate(3) });
  await manager.post(`/reservations/${id}/approve`);
  await openAs(requester, `/reservations/new?equipmentId=${equipmentId}`);
  await pickCalendarDays(page, [2, 4]);
  await captureAfter(page, 'Already booked', 'reserve-conflict');
  await openAs(manager, '/approvals');
  await selectOption(page, /^Equipment/);
  await captureAfter(page, 'No reservations to review', 'validation-empty');
  await requester.post(`/reservations/${id}/cancel`, {});
  await admin.post(`/equipment/${equipmentId}/archive`);
});

emptyCompanyTest('a company without equipment', async ({ page, openAsOwner }) => {
  await openAsOwner('/equipment');
  await captureAfter(page, 'No equipment yet', 'catalog-first-use');
  await openAsOwner('/maintenance');
  await captureAfter(page, 'No open incidents', 'maintenance-incidents-empty');
  await selectOption(page, /^Due/);
  await captureAfter(page, 'No maintenance due', 'maintenance-due-empty');
  await selectOption(page, /^Out of use/);
  await captureAfter(page, 'Everything is in service', 'maintenance-out-of-use-empty');
});

test('corrections', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('sam'), '/reservations');
  await pressButton(page, /^Mobile scaffold tower/);
  await pressButton(page, 'Edit');
  await captureAfter(page, 'Your days', 'reservation-edit');
  await pressButton(page, 'Save request');
  await expect(page.getByText('Request changed')).toBeVisible();

  const manager = await getSampleEmployee('marc');
  await openAs(manager, await findEquipmentPath(manager, 'SCA-001'));
  await pressButton(page, /Two wheel brakes/);
  await captureAfter(page, 'Next due', 'maintenance-edit');
  await pressButton(page, 'Save record');
  await expect(page.getByText('Maintenance record saved')).toBeVisible();
});
