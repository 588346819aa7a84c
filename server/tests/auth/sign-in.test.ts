import { describe, expect, it, vi } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import {
  listRows,
  requestAnonymously,
  requestAs,
  setNow,
  setUpTestServer,
  testServer,
} from '../support/test-server.ts';

setUpTestServer();

const requestCode = (email) => requestAnonymously().post('/auth/request').send({ email });
const verifyCode = (email, code) => requestAnonymously().post('/auth/verify').send({ email, code });
const buildIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

async function receiveCode(email) {
  await requestCode(email).expect(204);
  return testServer.sentMails.findLast((mail) => mail.to === email).text.match(/\d{6}/)[0];
}

async function failVerification(email, code, attemptCount) {
  for (let index = 0; index < attemptCount; index++) await verifyCode(email, buildIncorrectCode(code)).expect(422);
}

describe('POST /auth/request', () => {
  it('trims the e-mail and ignores its case', async () => {
    await createEmployee({ email: 'sam@ridgecap.example' });
    await requestCode('  Sam@Ridgecap.Example ');
    expect(testServer.sentMails).toMatchObject([{ to: 'sam@ridgecap.example' }]);
  });

  it.each(['unknown@ridgecap.example', 'deactivated@ridgecap.example'])('returns 403 for %s', async (email) => {
    await createEmployee({ email: 'deactivated@ridgecap.example', active: false });
    const response = await requestCode(email);
    expect(response).toMatchObject({ status: 403, body: { message: 'Access reserved to company staff' } });
  });

  it('stores only a hash of the code', async () => {
    await receiveCode((await createEmployee()).email);
    expect(await listRows('signInCodes')).toMatchObject([{ codeHash: expect.stringMatching(/^[0-9a-f]{64}$/) }]);
  });

  it('returns 503 when SMTP fails', async () => {
    const { email } = await createEmployee();
    vi.spyOn(testServer.context.mailer, 'send').mockRejectedValue(new Error('SMTP is down'));
    expect((await requestCode(email)).status).toBe(503);
  });

  it('returns 429 for the eleventh code in an hour', async () => {
    const { email } = await createEmployee();
    for (let index = 0; index < 10; index++) await receiveCode(email);
    expect((await requestCode(email)).status).toBe(429);
  });
});

describe('POST /auth/verify', () => {
  it('returns an access token for the employee', async () => {
    const { id, email } = await createEmployee();
    const { body: tokens } = await verifyCode(email, await receiveCode(email));
    expect((await requestAs(tokens).get('/me')).body.id).toBe(id);
  });

  it.each([
    ['2027-06-02T08:09:59Z', 200],
    ['2027-06-02T08:10:00Z', 422],
  ])('at %s returns %i for a code sent at 08:00', async (now, expectedStatus) => {
    const { email } = await createEmployee();
    const code = await receiveCode(email);
    setNow(now);
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('after %i failures returns %i for the correct code', async (failureCount, expectedStatus) => {
    const { email } = await createEmployee();
    const code = await receiveCode(email);
    await failVerification(email, code, failureCount);
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it('invalidates the previous code on a resend', async () => {
    const { email } = await createEmployee();
    const previousCode = await receiveCode(email);
    await receiveCode(email);
    expect((await verifyCode(email, previousCode)).status).toBe(422);
  });

  it('keeps the hourly failure count across resends', async () => {
    const { email } = await createEmployee();
    for (let index = 0; index < 3; index++) await failVerification(email, await receiveCode(email), 5);
    expect((await verifyCode(email, await receiveCode(email))).status).toBe(429);
  });

  it('creates one session for two concurrent correct verifications', async () => {
    const { email } = await createEmployee();
    const code = await receiveCode(email);
    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('signs in 100 employees from one address', async () => {
    const employees = await Promise.all(Array.from({ length: 100 }, () => createEmployee()));
    const responses = await Promise.all(
      employees.map(async ({ email }) => verifyCode(email, await receiveCode(email))),
    );
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(100);
  });
});
