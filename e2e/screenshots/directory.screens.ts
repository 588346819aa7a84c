import { chooseFiles, pressButton, receiveSharedFile, setApiReachable } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { test as emptyCompanyTest } from '../support/empty-company';
import { expect, test } from '../support/fixtures';
import { createCsvFile } from '../support/spreadsheets';

const LONG_NAME = 'Syndicat des copropriétaires de la résidence des Hauts de Sainte-Foy-lès-Lyon B2';

const selectTab = (page, name) => page.getByRole('radio', { name }).click();
const waitForHeading = (page, name) => expect(page.getByRole('heading', { name }).first()).toBeVisible();

test('directory and profiles', async ({ system, page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('marc'), '/directory');
  await waitForHeading(page, 'Directory');
  await captureScreen(page, 'directory-employees');
  await pressButton(page, /^Léa Martin/);
  await captureScreen(page, 'directory-employee');
  await pressButton(page, /^Message$/);
  await expect(page.getByRole('button', { name: 'Send' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await selectTab(page, 'Legal entities');
  await captureScreen(page, 'directory-legal-entities');
  await selectTab(page, 'Properties');
  await captureScreen(page, 'directory-properties');
  await pressButton(page, /block A/);
  await captureScreen(page, 'directory-property');
  await pressButton(page, /^Legal entity/);
  await captureScreen(page, 'directory-legal-entity');
  await pressButton(page, /^Orchard Residences 18/);
  await captureScreen(page, 'directory-client');
  await page.getByRole('heading', { name: 'Callouts' }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'directory-client-history');

  await openAs(await getSampleEmployee('marc'), '/directory');
  await page.getByRole('searchbox').fill('wxyz');
  await waitForHeading(page, 'No matches');
  await captureScreen(page, 'directory-no-matches');
  await setApiReachable(system, page, false);
  await page.reload();
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
  await captureScreen(page, 'directory-offline');
  await selectTab(page, 'Clients');
  await expect(page.getByRole('button', { name: /^Orchard Residences/ })).toBeVisible();
  await captureScreen(page, 'directory-clients-offline');
});

test('record administration', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('anne'), '/directory');
  await selectTab(page, 'Clients');
  await captureScreen(page, 'records-clients');
  await pressButton(page, 'New client');
  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await pressButton(page, 'Save client');
  await captureScreen(page, 'records-client-form');
  await pressButton(page, /^Legal entity/);
  await captureScreen(page, 'records-legal-entity-picker');
  await pressButton(page, /Orchard Estates/);
  await page.getByLabel('Address', { exact: true }).fill('148 chemin des Coteaux');
  await pressButton(page, 'Save client');
  await waitForHeading(page, LONG_NAME);
  await pressButton(page, 'Add a property');
  await waitForHeading(page, 'New property');
  await captureScreen(page, 'records-property-form');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'records-menu');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Yes, archive');
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await captureScreen(page, 'records-archived-client');
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Show archived clients');
  await expect(page.getByRole('button', { name: LONG_NAME })).toBeVisible();
  await captureScreen(page, 'records-archived-list');

  await openAs(await getSampleEmployee('anne'), '/legal-entities/new');
  await waitForHeading(page, 'New legal entity');
  await captureScreen(page, 'records-legal-entity-form');
});

test('edit forms', async ({ page, openAs, getSampleEmployee }) => {
  const admin = await getSampleEmployee('anne');
  for (const collection of ['clients', 'properties', 'legal-entities']) {
    const { items } = await admin.get(`/${collection}?q=Orchard`);
    await openAs(admin, `/${collection}/${items[0].id}/edit`);
    await waitForHeading(page, /^Edit/);
    await captureScreen(page, `records-${collection}-edit`);
  }
});

test('long names', async ({ page, openAs, getSampleEmployee }) => {
  const admin = await getSampleEmployee('anne');
  const location = { address: '148 chemin des Coteaux', city: 'Sainte-Foy-lès-Lyon' };
  const legalEntity = await admin.post('/legal-entities', {
    name: LONG_NAME,
    registrationNumber: '900 555 000',
    ...location,
  });
  const property = await admin.post('/properties', { label: LONG_NAME, legalEntityId: legalEntity.id, ...location });
  const employee = await admin.post('/employees', {
    name: 'Marie-Christine de la Rochefoucauld-Liancourt Andrianampoinimerina da Conceição',
    email: 'marie-christine.rochefoucauld@ridgecap.example',
    role: 'sales',
    team: 'Heritage roofs, Beaujolais and northern Rhône valley',
  });
  for (const [collection, { id, name, label }] of Object.entries({
    'legal-entities': legalEntity,
    properties: property,
    employees: employee,
  })) {
    await openAs(admin, `/${collection}/${id}`);
    await waitForHeading(page, name ?? label);
    await captureScreen(page, `directory-${collection}-long-name`);
  }
  await admin.post(`/properties/${property.id}/archive`);
  await admin.post(`/legal-entities/${legalEntity.id}/archive`);
  await admin.post(`/employees/${employee.id}/deactivate`);
});

emptyCompanyTest('a company without records', async ({ page, openAsOwner }) => {
  await openAsOwner('/directory');
  for (const tab of ['Clients', 'Properties', 'Legal entities']) {
    await selectTab(page, tab);
    await waitForHeading(page, `No ${tab} yet`);
    await captureScreen(page, `directory-${tab.toLowerCase().replace(' ', '-')}-empty`);
  }
  await pressButton(page, 'More actions');
  await pressButton(page, 'Show archived');
  await waitForHeading(page, 'No archived');
  await captureScreen(page, 'records-archived-empty');
  await openAsOwner('/employees');
  await selectTab(page, 'Deactivated');
  await waitForHeading(page, 'Nobody is deactivated');
  await captureScreen(page, 'staff-deactivated-empty');
  await pressButton(page, 'New employee');
  await waitForHeading(page, 'New employee');
  await captureScreen(page, 'staff-new');
});

test('employee and company administration', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('anne'), '/employees');
  await waitForHeading(page, 'Employees');
  await captureScreen(page, 'staff-list');
  await pressButton(page, /^Sam Rivière/);
  await captureScreen(page, 'staff-profile');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'staff-form');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'staff-handover');

  const admin = await getSampleEmployee('anne');
  const { id } = await admin.post('/employees', {
    name: 'Paul Aubert',
    email: 'paul.aubert@ridgecap.example',
    role: 'field',
    team: 'South',
  });
  await admin.post(`/employees/${id}/deactivate`);
  await openAs(admin, `/employees/${id}`);
  await waitForHeading(page, 'Paul Aubert');
  await captureScreen(page, 'staff-deactivated');
  await openAs(admin, `/employees/${admin.id}/handover`);
  await waitForHeading(page, 'Work to hand over');
  await captureScreen(page, 'staff-last-admin');
  await openAs(admin, '/company');
  await waitForHeading(page, 'Working days');
  await captureScreen(page, 'staff-company');
});

test('import', async ({ page, openAs, getSampleEmployee }) => {
  const header = 'Name,Type,Address,City,Phone,Fax';
  const validLines = [
    'Maison Perrin,Company,5 Market Street,Bron,,',
    'Thomas Nguyen,,"9 Vineyard Close, Écully",,06 39 98 77 07,',
  ];
  await openAs(await getSampleEmployee('anne'), '/import');
  await waitForHeading(page, 'Import');
  await captureScreen(page, 'import-menu');
  await pressButton(page, /^Clients/);
  await captureScreen(page, 'import-columns');
  expect((await receiveSharedFile(page, 'Get the template')).suggestedFilename()).toBe('clients-template.csv');
  await chooseFiles(page, 'Choose a file', createCsvFile('Clients.csv', ['Name,Type', 'Roux,Person']));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-unreadable');

  const invalidLines = ['Maya Morel,Tenant,77 Canal Road,Givors,,', 'Omar Blanc,Person,,Lyon,ask Luc,'];
  await chooseFiles(page, 'Choose a file', createCsvFile('Clients.csv', [header, ...validLines, ...invalidLines]));
  await waitForHeading(page, 'Errors');
  await captureScreen(page, 'import-errors');
  await chooseFiles(page, 'Choose another file', createCsvFile('Clients 2027.csv', [header, ...validLines]));
  await expect(page.getByRole('button', { name: 'Import 2 rows' })).toBeVisible();
  await captureScreen(page, 'import-preview');
  const { promise: capturePromise, resolve: releaseRequest } = Promise.withResolvers();
  await page.route(/dryRun=false/, (route) => capturePromise.then(() => route.continue()));
  await pressButton(page, 'Import 2 rows');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'import-progress');
  releaseRequest();
  await waitForHeading(page, 'Import complete');
  await captureScreen(page, 'import-complete');
});
