import { test as baseTest } from '@playwright/test';
import { openApp, signInThroughApi } from './sessions';
import { startSystem } from './system';

const OWNER_EMAIL = 'owner@roofers.example';

export const test = baseTest.extend({
  /** `openAsOwner('/equipment')` opens the app in a company whose only record is its first administrator. */
  async openAsOwner({ page }, use) {
    const system = await startSystem({ isSeeded: false });
    await system.runScript('src/cli/create-admin.ts', '--email', OWNER_EMAIL, '--name', 'Odile Roux');
    const owner = await signInThroughApi(system, OWNER_EMAIL);
    await use((path) => openApp(system, page, owner, path));
    await system.stop();
  },
});
