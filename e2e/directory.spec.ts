import { randomUUID } from 'node:crypto';
import { chooseFiles, createPhotoFile, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openApp, signInThroughScreen } from './support/sessions';
import { createCsvFile } from './support/spreadsheets';
import { startSystem } from './support/system';

const COMPANY_FILES = {
  employees: [
    'Staff list',
    '',
    'E-MAIL;Name;Role;Team;Phone',
    'zoe@roofers.example;Zoé Guérin;Manager;North;0639980102',
  ],
  'legal entities': ['Name,Registration number,Address', 'Linden Homes SCI,009 100 200,3 Linden Avenue'],
  clients: ['Name,Type,Address,City,Legal entity', 'Émile Blanc,Person,"12, rue des Lilas",Lyon,009100200'],
  properties: ['Label\tAddress\tClient\tHazards', 'Lilac house\t12 rue des Lilas\temile blanc\tFragile skylight'],
  equipment: ['Name,Reference,Category', 'Échelle 8 m,00731,Access'],
};

test('an empty company imports its five collections, and an imported employee signs in', async ({ page }) => {
  const system = await startSystem({ isSeeded: false });
  try {
    await system.runScript('src/cli/create-admin.ts', '--email', 'owner@roofers.example', '--name', 'Odile Roux');
    await openApp(system, page, null, '/import');
    await signInThroughScreen(system, page, 'owner@roofers.example');
    for (const [title, lines] of Object.entries(COMPANY_FILES)) {
      await pressButton(page, title === 'employees' ? /^Employees/ : `Next: ${title}`);
      await expect(page.getByRole('heading', { name: `Import ${title}` })).toBeVisible();
      await chooseFiles(page, 'Choose a file', createCsvFile(`${title}.csv`, lines));
      await pressButton(page, 'Import 1 row');
      await expect(page.getByRole('heading', { name: 'Import complete' })).toBeVisible();
    }

    await openApp(system, page, null, '/directory');
    await signInThroughScreen(system, page, 'zoe@roofers.example');
    await page.getByRole('radio', { name: 'Legal entities' }).click();
    await pressButton(page, /Linden Homes SCI/);
    await pressButton(page, /Émile Blanc/);
    await pressButton(page, /Lilac house/);
    await expect(page.getByText('Fragile skylight')).toBeVisible();
  } finally {
    await system.stop();
  }
});

test('a deactivated employee’s open app returns to sign-in', async ({
  page,
  openAs,
  createEmployee,
  getSampleEmployee,
}) => {
  const employee = await createEmployee();
  const socketReady = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await openAs(employee, '/profile');
  await socketReady;
  await (await getSampleEmployee('anne')).post(`/employees/${employee.id}/deactivate`);
  await expect(page.getByText('Access reserved to company staff')).toBeVisible();
});

test('an administrator creates an employee with a photo, then deactivates them', async ({
  page,
  openAs,
  createEmployee,
}) => {
  const admin = await createEmployee({ role: 'admin' });
  await openAs(admin, '/employees/new');
  await page.getByLabel('Name', { exact: true }).fill('Luc Faure');
  await page.getByLabel('Work e-mail').fill(`${randomUUID()}@ridgecap.example`);
  await page.getByRole('radio', { name: admin.team }).click();
  await chooseFiles(page, 'Gallery', await createPhotoFile());
  await expect(page.getByRole('button', { name: 'Photo 1', exact: true })).toBeVisible();
  await pressButton(page, 'Save employee');
  await pressButton(page, 'Deactivate');
  await pressButton(page, 'Deactivate employee');
  await pressButton(page, 'Yes, deactivate');
  await expect(page.getByText('Deactivated and signed out everywhere.')).toBeVisible();

  const { items } = await admin.get('/employees?active=false');
  expect(items.find(({ team }) => team === admin.team)).toMatchObject({ photoUrl: expect.any(String) });
});

test('a new client is found despite a typo, until it is archived', async ({ page, openAs, createEmployee }) => {
  await openAs(await createEmployee({ role: 'admin' }), '/directory');
  await page.getByRole('radio', { name: 'Clients' }).click();
  await pressButton(page, 'New client');
  await page.getByLabel('Name', { exact: true }).fill('Maison Trévoux');
  await page.getByLabel('Address', { exact: true }).fill('5 Market Street');
  await pressButton(page, 'Save client');
  await expect(page.getByRole('heading', { name: 'Maison Trévoux' })).toBeVisible();
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill('trevuox');
  await expect(page.getByRole('button', { name: /Orchard/ })).toBeHidden();
  await pressButton(page, /Maison Trévoux/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Yes, archive');
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
});
