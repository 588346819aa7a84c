import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

/** Calls the API and returns the response body. An error status fails the test. */
async function sendRequest(system, accessToken, method, path, body) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(system.apiUrl + path, {
    method,
    headers: { Authorization: `Bearer ${accessToken}`, ...(isJson && { 'Content-Type': 'application/json' }) },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path} returned ${response.status} ${text}`).toBe(true);
  return text ? JSON.parse(text) : undefined;
}

/** Signs in through the API. Returns the profile, its tokens, and `get`, `post`, `patch` and `delete` as that employee. */
export async function signInThroughApi(system, email) {
  const code = await system.receiveSignInCode(email, () => sendRequest(system, '', 'POST', '/auth/request', { email }));
  const tokens = await sendRequest(system, '', 'POST', '/auth/verify', { email, code });
  const createMethod = (method) => (path, body) => sendRequest(system, tokens.accessToken, method, path, body);
  const methods = {
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
  return { ...(await methods.get('/me')), tokens, ...methods };
}

/** Creates a field employee who has no records, and signs them in through the API. */
export async function createSignedInEmployee(system, admin, values) {
  const email = `${randomUUID()}@ridgecap.example`;
  await admin.post('/employees', { name: 'Robin Carré', role: 'field', email, ...values });
  return signInThroughApi(system, values.email ?? email);
}

/** Opens the app at `path` as it is after a new install, or with the stored session of `employee`. */
export async function openApp(system, page, employee, path = '/') {
  const storedValues = { 'preview:api-url': system.apiUrl };
  if (employee) {
    const { tokens, ...profile } = employee;
    storedValues['preview:tokens'] = JSON.stringify(tokens);
    storedValues['cache:account'] = JSON.stringify({ profile, company: await employee.get('/company') });
  }
  await page.goto(`${system.previewUrl}/metadata.json`);
  await page.evaluate((values) => {
    localStorage.clear();
    Object.assign(localStorage, values);
  }, storedValues);
  await page.goto(system.previewUrl + path);
}

export async function signInThroughScreen(system, page, email) {
  await page.getByLabel('Work e-mail').fill(email);
  const code = await system.receiveSignInCode(email, () =>
    page.getByRole('button', { name: 'Send me a code' }).click(),
  );
  await page.getByLabel('6-digit code').fill(code);
}
