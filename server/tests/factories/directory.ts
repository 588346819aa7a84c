import { randomUUID } from 'node:crypto';
import { insertRow } from '../support/test-server.ts';

export function createLegalEntity(author, values = {}) {
  return insertRow('legalEntities', {
    name: 'Orchard Estates',
    registrationNumber: randomUUID(),
    address: '5 Exchange Square',
    createdById: author.id,
    ...values,
  });
}

export function createProperty(author, values = {}) {
  return insertRow('properties', { label: 'Block A', address: '18 Orchard Road', createdById: author.id, ...values });
}
