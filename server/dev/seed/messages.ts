import type { SeedStep } from './sample-company.ts';

export const seedMessages: SeedStep = async () => {};
