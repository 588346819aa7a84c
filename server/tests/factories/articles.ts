import { requestAs } from '../support/test-server.ts';

/** A published news article, unless `values` says otherwise. */
export async function createArticle(manager, values = {}) {
  const input = { section: 'news', title: 'Harness inspection', body: 'Bring your harness to the depot.', ...values };
  return (await requestAs(manager).post('/articles').send(input).expect(201)).body;
}

/** A published process that requires confirmation. */
export function createProcess(manager, values = {}) {
  return createArticle(manager, { section: 'process', title: 'Open roofs', requiresConfirmation: true, ...values });
}
