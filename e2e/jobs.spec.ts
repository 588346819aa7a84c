import { getDate, pickDateTime, pressButton, setApiReachable } from './support/actions';
import { expect, test } from './support/fixtures';
import { createJob } from './support/jobs';

const SAMPLE_JOB_PATTERN =
  /^(Slate roof, St Anne|Skylight fitting|Flat roof repair|Valley relining|Downpipe replacement)/;

test('acceptance check 2: an assigned job appears on Home with a notification', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const [manager, employee] = [await createEmployee({ role: 'manager' }), await createEmployee()];
  const socketReady = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await openAs(employee, '/');
  await expect(page.getByText('No jobs today')).toBeVisible();
  await socketReady;

  await createJob(manager, { assigneeIds: [employee.id] });

  await expect(page.getByRole('button', { name: /New job.*Verge repair/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Verge repair.*Planned/ })).toBeVisible();
});

test('a job on Home opens offline with the hazards of its property', async ({
  system,
  page,
  openAs,
  createEmployee,
}) => {
  const [admin, employee] = [await createEmployee({ role: 'admin' }), await createEmployee()];
  const property = await admin.post('/properties', {
    label: 'Barn',
    address: '1 Farm Track',
    hazards: 'Rotten purlins',
  });
  await createJob(admin, { propertyId: property.id, assigneeIds: [employee.id] });
  await openAs(employee, '/');
  await expect(page.getByText('Verge repair')).toBeVisible();

  await setApiReachable(system, page, false);
  await page.reload();
  await pressButton(page, /Verge repair/);

  await expect(page.getByText(/Rotten purlins/)).toBeVisible();
});

test('an assignee starts and completes a job', async ({ page, openAs, createEmployee }) => {
  const [manager, employee] = [await createEmployee({ role: 'manager' }), await createEmployee()];
  const job = await createJob(manager, { assigneeIds: [employee.id] });
  await openAs(employee, `/jobs/${job.id}`);

  await pressButton(page, 'Start job');
  await pressButton(page, 'Mark as done');

  // Home stays mounted behind the job, and lists it too.
  await expect(page.getByText('Done', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('a manager turns a callout into an assigned job', async ({ page, openAs, createEmployee }) => {
  const [manager, employee] = [await createEmployee({ role: 'manager' }), await createEmployee({ name: 'Yann Quéré' })];
  const callout = await employee.post('/callouts', { clientName: 'Mr Roux', address: '3 Elm Way', comments: 'Leak' });
  await openAs(manager, `/jobs/new?calloutId=${callout.id}`);

  await page.getByLabel('Title').fill('Porch leak');
  await pickDateTime(page, 'Start date', getDate(20));
  await pressButton(page, /^Crew/);
  await page.getByPlaceholder('Name or team').fill('Quéré');
  await page.getByRole('checkbox', { name: /Yann Quéré.*Free/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Create job');

  await expect(page.getByRole('heading', { name: 'Porch leak' })).toBeVisible();
  const { jobId } = await manager.get(`/callouts/${callout.id}`);
  expect(await manager.get(`/jobs/${jobId}`)).toMatchObject({
    clientName: 'Mr Roux',
    address: '3 Elm Way',
    assigneeIds: [employee.id],
  });
});

test("a manager resolves each of the sample company's conflicts from Planning", async ({
  page,
  openAs,
  getSampleEmployee,
}) => {
  const manager = await getSampleEmployee('marc');
  await openAs(manager, '/planning');

  await pressButton(page, /^Move to/);
  await expect(page.getByText('Job moved')).toBeVisible();

  await pressButton(page, 'Swap for SAF-032');
  await expect(page.getByText('Equipment swapped')).toBeVisible();

  await replaceAssignee(page, 'Flat roof repair', /Jules Diallo.*On leave/, 'Léa Martin');
  await replaceAssignee(page, 'Downpipe replacement', /Léa Martin.*Valley relining/, 'Karim Haddad');

  // Other tests share the database, so only the conflicts of the sample company's jobs count.
  const { items } = await manager.get('/planning/conflicts');
  expect(items.filter(({ job }) => SAMPLE_JOB_PATTERN.test(job.title))).toEqual([]);
});

async function replaceAssignee(page, jobTitle, assigneeRowPattern, freeEmployeeName) {
  await pressButton(page, `Change crew of ${jobTitle}`);
  await page.getByRole('checkbox', { name: assigneeRowPattern }).click();
  await page.getByPlaceholder('Name or team').fill(freeEmployeeName);
  await page.getByRole('checkbox', { name: new RegExp(`${freeEmployeeName}.*Free`) }).click();
  await pressButton(page, 'Save crew');
  await expect(page.getByRole('button', { name: `Change crew of ${jobTitle}` })).toBeHidden();
}
