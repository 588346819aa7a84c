import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { test as baseTest, expect } from '@playwright/test';
import { toInstant } from '../../lib/dates/time-zone';
import { getDate } from './actions';
import { createSignedInEmployee, openApp, signInThroughApi } from './sessions';
import { COMPANY_TIME_ZONE, startSystem } from './system';

/** Half the lifetime of an access token. */
const SESSION_REUSE_MS = 7 * 60_000;

export const test = baseTest.extend({
  /** Delays a test that could cross midnight in the company time zone, which would change what "today" means. */
  waitForMidnight: [
    async ({}, use, testInfo) => {
      const remainingMs = Date.parse(toInstant(getDate(), '24:00', COMPANY_TIME_ZONE)) - Date.now();
      if (remainingMs < testInfo.timeout) {
        testInfo.setTimeout(testInfo.timeout + remainingMs);
        await setTimeout(remainingMs + 1000);
      }
      await use();
    },
    { auto: true },
  ],

  system: [
    async ({}, use) => {
      const system = await startSystem();
      await use(system);
      await system.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  /** `getSampleEmployee('marc')` returns a seeded employee, signed in. Sessions are reused because codes are rate-limited. */
  getSampleEmployee: [
    async ({ system }, use) => {
      const sessionsByLogin = new Map();
      await use((login) => {
        if (!(Date.now() < sessionsByLogin.get(login)?.expiresAt)) {
          sessionsByLogin.set(login, {
            expiresAt: Date.now() + SESSION_REUSE_MS,
            employee: signInThroughApi(system, `${login}@ridgecap.example`),
          });
        }
        return sessionsByLogin.get(login).employee;
      });
    },
    { scope: 'worker' },
  ],

  /** `createEmployee({ role })` returns a new employee, signed in. Those of one test share a team of their own. */
  async createEmployee({ system, getSampleEmployee }, use) {
    const team = `Crew ${randomUUID().slice(0, 4)}`;
    await use(async (values) => createSignedInEmployee(system, await getSampleEmployee('anne'), { team, ...values }));
  },

  /** `openAs(employee, '/jobs')`. An uncaught error in the app fails the test. */
  async openAs({ system, page }, use) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await use((employee, path) => openApp(system, page, employee, path));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
