import { randomUUID } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getDate } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { test as emptyCompanyTest } from '../support/empty-company';
import { expect, test } from '../support/fixtures';

// The states that every route shares. A new file in app/ is captured without a change here.

const ROUTE_DIRECTORY = path.join(__dirname, '../../app/(app)');
const MISSING_ID = randomUUID();
const QUERY_STRINGS = {
  '/hours/edit': `?date=${getDate(-1)}`,
  '/incidents/new': `?equipmentId=${MISSING_ID}`,
  '/maintenance/new': `?equipmentId=${MISSING_ID}`,
  '/reservations/new': `?equipmentId=${MISSING_ID}`,
};

/** How the API responds in each state. */
const ROUTE_HANDLERS = {
  loading: () => undefined,
  error: (route) => route.fulfill({ status: 500 }),
  offline: (route) => route.abort('internetdisconnected'),
};

function describeRoute(fileName) {
  const pattern = `/${fileName.replace(/^\(tabs\)\/|(\/|\b)index\.tsx$|\.tsx$/g, '')}`;
  const pathname = pattern.replace('[collection]', 'clients').replace(/\[\w+\]/, MISSING_ID);
  return {
    name: pattern.match(/[\w-]+/g)?.join('-') ?? 'home',
    href: pathname + (QUERY_STRINGS[pattern] ?? ''),
    isGuarded: readFileSync(path.join(ROUTE_DIRECTORY, fileName), 'utf8').includes('<RoleGuard'),
  };
}

function waitForScreen(page) {
  return expect(page.getByRole('button').first()).toBeVisible();
}

const routes = globSync('**/[!_]*.tsx', { cwd: ROUTE_DIRECTORY }).sort().map(describeRoute);

test.describe.configure({ mode: 'parallel' });

for (const { name, href, isGuarded } of routes) {
  for (const [state, handleRoute] of Object.entries(ROUTE_HANDLERS)) {
    test(`${name}: ${state}`, async ({ system, page, openAs, getSampleEmployee }) => {
      await page.route(`${system.apiUrl}/**`, handleRoute);
      await openAs(await getSampleEmployee('anne'), href);
      await waitForScreen(page);
      await captureScreen(page, `routes/${name}.${state}`, { isLoading: state === 'loading' });
    });
  }

  if (href.includes(MISSING_ID)) {
    test(`${name}: missing`, async ({ page, openAs, getSampleEmployee }) => {
      await openAs(await getSampleEmployee('anne'), href);
      await expect(page.getByText('Not found')).toBeVisible();
      await captureScreen(page, `routes/${name}.missing`);
    });
  }

  if (isGuarded) {
    test(`${name}: forbidden`, async ({ page, openAs, getSampleEmployee }) => {
      await openAs(await getSampleEmployee('noah'), href);
      await expect(page.getByText('Not available for your role')).toBeVisible();
      await captureScreen(page, `routes/${name}.forbidden`);
    });
  }
}

emptyCompanyTest('each route of a company without records', async ({ page, openAsOwner }) => {
  test.slow();
  for (const { name, href } of routes.filter((route) => !route.href.includes(MISSING_ID))) {
    await openAsOwner(href);
    await waitForScreen(page);
    await captureScreen(page, `routes/${name}.empty`);
  }
});
