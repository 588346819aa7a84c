import type { Schemas } from '../api/types';

export const CLIENT_TYPE_LABELS: Record<Schemas['Client']['type'], string> = { person: 'Person', company: 'Company' };
