import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.ts';

// These tests need the npm registry, PostgreSQL's client programs and SeaweedFS, so `npm test` leaves them out.
export default defineConfig({
  test: { ...baseConfig.test, include: ['tests/release/*.release.ts'], hookTimeout: 300_000, testTimeout: 120_000 },
});
