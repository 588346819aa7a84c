import { randomUUID } from 'node:crypto';

export function buildEmployee(values = {}) {
  return {
    id: randomUUID(),
    name: 'Léa Martin',
    email: 'lea@ridgecap.example',
    phone: '+33 6 39 98 00 13',
    role: 'field',
    team: 'North',
    photoId: null,
    photoUrl: null,
    active: true,
    ...values,
  };
}

export function buildClient(values = {}) {
  return {
    id: randomUUID(),
    name: 'Hélène Garnier',
    type: 'person',
    address: '4 Mill Lane',
    city: 'Lyon',
    fullAddress: '4 Mill Lane, Lyon',
    phone: null,
    email: null,
    legalEntityId: null,
    legalEntityName: null,
    archived: false,
    ...values,
  };
}

export function buildImportReport(values = {}) {
  const counts = { createdCount: 0, updatedCount: 0, unchangedCount: 0, errorCount: 0 };
  return { ...counts, created: [], updated: [], errors: [], warnings: [], ...values };
}
