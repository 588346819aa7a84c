import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { RealtimeClient } from '@/lib/realtime/client';
import { FakeSocket } from '../support/fake-socket';

beforeEach(() => {
  jest.useFakeTimers();
  // The longest delay of the jitter range.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  FakeSocket.instances = [];
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function createClient(options = {}) {
  return new RealtimeClient({
    apiUrl: 'https://api.ridgecap.example',
    getAccessToken: async () => 'token',
    replaceAccessToken: async () => 'new-token',
    createSocket: (url) => new FakeSocket(url),
    onEvent: jest.fn(),
    ...options,
  });
}

function getSocket() {
  return FakeSocket.instances.at(-1);
}

async function measureReconnectDelay() {
  const startTime = Date.now();
  getSocket().closeFromServer();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

describe('RealtimeClient', () => {
  it('opens one socket for concurrent connect calls', async () => {
    const client = createClient();
    await Promise.all([client.connect(), client.connect()]);
    expect(FakeSocket.instances).toMatchObject([{ url: 'wss://api.ridgecap.example/ws?token=token' }]);
  });

  it('pings 25 seconds after ready', async () => {
    await createClient().connect();
    getSocket().receiveEvent({ type: 'ready' });
    jest.advanceTimersByTime(25_000);
    expect(getSocket().sentMessages).toEqual([{ type: 'ping' }]);
  });

  it('replaces a socket that is silent for 40 seconds', async () => {
    await createClient().connect();
    await jest.advanceTimersByTimeAsync(41_000);
    expect(FakeSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('doubles the reconnect delay up to 30 seconds', async () => {
    await createClient().connect();
    const delays = [];
    for (let index = 0; index < 7; index++) delays.push(await measureReconnectDelay());
    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it('resets the reconnect delay on ready', async () => {
    await createClient().connect();
    await measureReconnectDelay();
    getSocket().receiveEvent({ type: 'ready' });
    expect(await measureReconnectDelay()).toBe(1000);
  });

  it('replaces the access token after close code 4401', async () => {
    const replaceAccessToken = jest.fn(async () => 'new-token');
    await createClient({ replaceAccessToken }).connect();
    getSocket().closeFromServer(4401);
    expect(replaceAccessToken).toHaveBeenCalledWith('token');
  });

  it('opens no socket when disconnect precedes the token', async () => {
    const client = createClient();
    const connection = client.connect();
    client.disconnect();
    await connection;
    expect(FakeSocket.instances).toEqual([]);
  });
});
