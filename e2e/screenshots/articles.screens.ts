import { pressButton, setApiReachable } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

function selectSection(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('reading', async ({ system, page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('sam'), '/articles');
  await expect(page.getByRole('button', { name: /Welcome, Noah/ })).toBeAttached();
  await captureScreen(page, 'articles-news');
  await selectSection(page, 'Infographics');
  await captureScreen(page, 'articles-infographics');
  await pressButton(page, /Setting up a ladder/);
  await captureScreen(page, 'articles-infographic');
  await pressButton(page, 'Back');
  await selectSection(page, 'Contacts');
  await captureScreen(page, 'articles-contacts');
  await pressButton(page, /^Rhône Scaffolding/);
  await captureScreen(page, 'articles-contact');

  await pressButton(page, 'Back');
  await setApiReachable(system, page, false);
  await page.reload();
  await selectSection(page, 'Processes');
  await captureScreen(page, 'articles-processes-offline');
  await pressButton(page, /Leaving a roof open/);
  await captureScreen(page, 'articles-process');
  await page.getByRole('button', { name: 'I have read this' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'articles-process-end');
  await pressButton(page, 'Back');
  await pressButton(page, /After an accident/);
  await captureScreen(page, 'articles-process-table');

  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('harness');
  await expect(page.getByRole('heading', { name: 'News', exact: true })).toBeVisible();
  await captureScreen(page, 'articles-search');
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'articles-search-empty');
});

test('empty sections', async ({ system, page, openAs, getSampleEmployee }) => {
  await page.route(`${system.apiUrl}/articles/manifest*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openAs(await getSampleEmployee('sam'), '/articles');
  await expect(page.getByText('No news yet')).toBeVisible();
  await captureScreen(page, 'articles-empty');

  await openAs(await getSampleEmployee('marc'), '/articles');
  await selectSection(page, 'Drafts');
  await expect(page.getByText('No drafts')).toBeVisible();
  await captureScreen(page, 'articles-manager-drafts-empty');
});

test('managing', async ({ page, openAs, getSampleEmployee }) => {
  await openAs(await getSampleEmployee('marc'), '/articles');
  await selectSection(page, 'Drafts');
  await pressButton(page, /Summer closure/);
  await captureScreen(page, 'articles-manager-draft');

  await pressButton(page, 'Back');
  await selectSection(page, 'Processes');
  await pressButton(page, /Leaving a roof open/);
  await pressButton(page, 'Who has read this');
  await captureScreen(page, 'articles-manager-confirmations');

  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit');
  await page
    .getByLabel('Title')
    .fill('Leaving a roof open overnight, over a weekend or during the summer depot closure');
  await captureScreen(page, 'articles-manager-edit');
  await pressButton(page, 'Preview');
  await captureScreen(page, 'articles-manager-preview');

  await openAs(await getSampleEmployee('marc'), '/articles/new?section=infographic');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'articles-manager-new-errors');
  await page.getByRole('combobox', { name: 'Section' }).selectOption('contact');
  await page.getByLabel('Name', { exact: true }).fill('Rhône Scaffolding');
  await page.getByLabel('E-mail').fill('planning@rhone-scaffolding.example');
  await captureScreen(page, 'articles-manager-new-contact');
});
