import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { ApiError } from '@/lib/api/errors';
import { addAuthorization } from '@/lib/api/transport';
import { TokenManager } from '@/lib/auth/token-manager';
import { buildTokens } from '../factories/account';
import { createInMemoryTokenStorage } from '../support/in-memory-storage';

afterEach(() => void jest.useRealTimers());

async function createSignedInManager() {
  const storage = createInMemoryTokenStorage();
  const requestTokens = jest.fn(async () => buildTokens());
  const onSessionRefused = jest.fn();
  const manager = new TokenManager({ getStorage: () => storage, requestTokens, onSessionRefused });
  await manager.saveTokens(buildTokens());
  return { manager, storage, requestTokens, onSessionRefused, accessToken: manager.peekAccessToken() };
}

describe('addAuthorization', () => {
  it('refreshes once for concurrent 401 responses', async () => {
    const { manager, requestTokens, accessToken } = await createSignedInManager();
    const sendRequest = addAuthorization(async ({ headers }) => {
      if (headers.Authorization.endsWith(accessToken)) throw new ApiError('response', 401);
      return 'ok';
    }, manager);
    expect(await Promise.all([sendRequest({}), sendRequest({}), sendRequest({})])).toEqual(['ok', 'ok', 'ok']);
    expect(requestTokens).toHaveBeenCalledTimes(1);
  });

  it('retries a 401 only once', async () => {
    const { manager } = await createSignedInManager();
    const sendRequest = jest.fn(() => Promise.reject(new ApiError('response', 401)));
    await expect(addAuthorization(sendRequest, manager)({})).rejects.toMatchObject({ status: 401 });
    expect(sendRequest).toHaveBeenCalledTimes(2);
  });
});

describe('TokenManager', () => {
  it('refreshes an expired token before using it', async () => {
    jest.useFakeTimers();
    const { manager, accessToken } = await createSignedInManager();
    jest.advanceTimersByTime(15 * 60_000);
    expect(await manager.getAccessToken()).not.toBe(accessToken);
  });

  it('keeps using a fresh token when the clock of the phone is an hour ahead', async () => {
    const { manager, requestTokens } = await createSignedInManager();
    const tokens = buildTokens();
    jest.useFakeTimers({ now: Date.now() + 3_600_000 });
    await manager.saveTokens(tokens);
    await manager.getAccessToken();
    expect(requestTokens).not.toHaveBeenCalled();
  });

  it.each([
    [new ApiError('offline'), 0],
    [new ApiError('response', 503), 0],
    [new ApiError('response', 403), 0],
    [new ApiError('response', 401, { code: 'unauthorized' }), 1],
    [new ApiError('response', 403, { code: 'staff_only' }), 1],
  ])('after the refresh error %j reports %i refusals', async (error, expectedCount) => {
    const { manager, requestTokens, onSessionRefused, accessToken } = await createSignedInManager();
    requestTokens.mockRejectedValue(error);
    await expect(manager.replaceAccessToken(accessToken)).rejects.toBe(error);
    expect(onSessionRefused).toHaveBeenCalledTimes(expectedCount);
  });

  it('stores no tokens from a refresh that completes after sign-out', async () => {
    const { manager, storage, accessToken } = await createSignedInManager();
    const refresh = manager.replaceAccessToken(accessToken).catch(() => undefined);
    await Promise.all([manager.clearTokens(), refresh]);
    expect(await storage.load()).toBeNull();
  });

  it('gives a request of the previous employee no token of the next one', async () => {
    const { manager, accessToken } = await createSignedInManager();
    await manager.saveTokens(buildTokens('employee-2'));
    await expect(manager.replaceAccessToken(accessToken)).rejects.toMatchObject({ status: 401 });
  });
});
