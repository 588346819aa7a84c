import type { SeedStep } from './sample-company.ts';

export const seedArticles: SeedStep = async () => {};
