import type { SeedStep } from './sample-company.ts';

export const seedEquipment: SeedStep = async () => {};
