import { randomUUID } from 'node:crypto';
import { signAccessToken } from '../../src/modules/auth/tokens.ts';
import { insertRow, testServer } from '../support/test-server.ts';

const SESSION_EXPIRY = '2099-01-01T00:00:00.000Z';

/** A signed-in field employee of team North. Their access token outlives any `setNow`. */
export async function createEmployee(values = {}) {
  const employee = await insertRow('employees', {
    name: 'Sam Rivière',
    email: `${randomUUID()}@ridgecap.example`,
    role: 'field',
    team: 'North',
    ...values,
  });
  const session = await insertRow('sessions', { employeeId: employee.id, expiresAt: SESSION_EXPIRY });
  const signingContext = { ...testServer.context, clock: { now: () => new Date(SESSION_EXPIRY) } };
  return { ...employee, accessToken: await signAccessToken(signingContext, employee.id, session.id) };
}
