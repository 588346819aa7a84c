import { insertRow, testServer } from '../support/test-server.ts';

export function createCallout(author, values = {}) {
  return insertRow('callouts', {
    clientName: 'Orchard Residences',
    address: '18 Orchard Road, Lyon',
    authorId: author.id,
    createdAt: testServer.now,
    ...values,
  });
}
