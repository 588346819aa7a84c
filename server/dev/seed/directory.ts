import type { SeedStep } from './sample-company.ts';

export const seedDirectory: SeedStep = async () => {};
