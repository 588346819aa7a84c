import type { SeedStep } from './sample-company.ts';

export const seedPlanning: SeedStep = async () => {};
