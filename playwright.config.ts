import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { defineConfig } from '@playwright/test';

if (existsSync('server/.env')) process.loadEnvFile('server/.env');

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'], { encoding: 'utf8' }).trim()
  );
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: Number(process.env.PLAYWRIGHT_WORKERS ?? 2),
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Differs from the company's, which every displayed time must use.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.ts' },
    { name: 'bench', testDir: 'e2e/bench', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
});
