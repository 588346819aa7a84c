import { insertRow } from '../support/test-server.ts';

export function createClient(author, values = {}) {
  return insertRow('clients', {
    name: 'Orchard Residences',
    type: 'company',
    address: '18 Orchard Road',
    createdById: author.id,
    ...values,
  });
}
