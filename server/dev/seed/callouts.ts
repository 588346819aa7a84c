import type { SeedStep } from './sample-company.ts';

export const seedCallouts: SeedStep = async () => {};
