import type { SeedStep } from './sample-company.ts';

export const seedHours: SeedStep = async () => {};
