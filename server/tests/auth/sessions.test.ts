import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { createEmployee } from '../factories/employees.ts';
import {
  requestAnonymously,
  requestAs,
  setNow,
  setUpTestServer,
  testServer,
  updateRow,
} from '../support/test-server.ts';
import { openSocket } from '../support/test-socket.ts';

setUpTestServer();

const refreshTokens = ({ refreshToken }) => requestAnonymously().post('/auth/refresh').send({ refreshToken });

async function signIn(values) {
  const { id } = await createEmployee(values);
  return { id, ...(await createSession(testServer.context, id)) };
}

describe('access token', () => {
  it.each([
    ['2027-06-02T08:14:59Z', 200],
    ['2027-06-02T08:15:00Z', 401],
  ])('at %s returns %i for a token issued at 08:00', async (now, expectedStatus) => {
    const session = await signIn();
    setNow(now);
    expect((await requestAs(session).get('/me')).status).toBe(expectedStatus);
  });

  it('returns 401 once a token that was already verified expires', async () => {
    const session = await signIn();
    await requestAs(session).get('/me').expect(200);
    setNow('2027-06-02T08:15:00Z');
    expect((await requestAs(session).get('/me')).status).toBe(401);
  });

  it('returns 401 once the employee is deactivated', async () => {
    const session = await signIn();
    await updateRow('employees', session.id, { active: false });
    expect((await requestAs(session).get('/me')).status).toBe(401);
  });

  it('applies a role change to the next request', async () => {
    const session = await signIn({ role: 'admin' });
    await updateRow('employees', session.id, { role: 'field' });
    expect((await requestAs(session).post('/clients')).status).toBe(403);
  });
});

describe('POST /auth/refresh', () => {
  it('accepts the previous token while its successor is unused', async () => {
    const session = await signIn();
    await refreshTokens(session);
    expect((await refreshTokens(session)).status).toBe(200);
  });

  it('ends the session when a token is reused after its successor', async () => {
    const session = await signIn();
    const { body: secondTokens } = await refreshTokens(session);
    const { body: thirdTokens } = await refreshTokens(secondTokens);
    await refreshTokens(session).expect(401);
    expect((await refreshTokens(thirdTokens)).status).toBe(401);
  });

  it('refuses the token of a lost response once its replacement is used', async () => {
    const session = await signIn();
    const { body: lostTokens } = await refreshTokens(session);
    await refreshTokens((await refreshTokens(session)).body);
    expect((await refreshTokens(lostTokens)).status).toBe(401);
  });

  it.each([
    ['2027-08-31T07:59:00Z', 200],
    ['2027-08-31T08:00:00Z', 401],
  ])('at %s returns %i for a session idle since 2 June', async (now, expectedStatus) => {
    const session = await signIn();
    setNow(now);
    expect((await refreshTokens(session)).status).toBe(expectedStatus);
  });

  it('returns 403 for a deactivated employee', async () => {
    const session = await signIn();
    await updateRow('employees', session.id, { active: false });
    expect(await refreshTokens(session)).toMatchObject({ status: 403, body: { code: 'staff_only' } });
  });
});

describe('POST /auth/sign-out', () => {
  const signOut = ({ refreshToken }) => requestAnonymously().post('/auth/sign-out').send({ refreshToken });

  it('invalidates the access token', async () => {
    const session = await signIn();
    await signOut(session);
    expect((await requestAs(session).get('/me')).status).toBe(401);
  });

  it('closes the socket of the session', async () => {
    const session = await signIn();
    const { closeCode } = await openSocket(session);
    await signOut(session);
    expect(await closeCode).toBe(4401);
  });
});
