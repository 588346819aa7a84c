import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { startServer } from '../src/server.ts';
import { createEmployee } from './factories/employees.ts';
import { requestAs, setUpTestServer, testServer } from './support/test-server.ts';

setUpTestServer();

it.each([
  ['40P01', 503],
  ['53300', 503],
  ['57P01', 503],
  ['42601', 500],
])('responds to SQLSTATE %s with %i', async (code, expectedStatus) => {
  const employee = await createEmployee();
  vi.spyOn(testServer.context.database, 'selectFrom').mockImplementationOnce(() => {
    throw Object.assign(new pg.DatabaseError('Query failed', 0, 'error'), { code });
  });
  expect((await requestAs(employee).get('/me')).status).toBe(expectedStatus);
});

it('closes a stalled request after the shutdown timeout', async () => {
  const server = await startServer(testServer.config, { overrides: testServer.context, shutdownTimeoutMs: 1 });
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = sendHttpRequest(`http://127.0.0.1:${server.port}/auth/request`, { method: 'POST', headers });
  await once(request, 'continue');

  const [[error]] = await Promise.all([once(request, 'error'), server.stop()]);
  expect(error.code).toBe('ECONNRESET');
});
