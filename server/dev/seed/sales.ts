import type { SeedStep } from './sample-company.ts';

export const seedSales: SeedStep = async () => {};
