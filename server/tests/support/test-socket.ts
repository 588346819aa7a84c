import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { testServer } from './test-server.ts';

/** Opens `/ws` and resolves once the server has accepted or closed the socket. */
export async function openSocket({ accessToken }, baseUrl = testServer.baseUrl) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws?token=${accessToken}`);
  onTestFinished(() => socket.terminate());
  const events = [];
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await Promise.race([closeCode, new Promise((resolve) => socket.once('message', resolve))]);
  socket.on('message', (data) => events.push(JSON.parse(data.toString())));

  const waitForEvent = (type) =>
    vi.waitFor(
      () => {
        const event = events.find((candidate) => candidate.type === type);
        expect(event).toBeDefined();
        return event;
      },
      { timeout: 20_000 },
    );
  return { socket, events, closeCode, waitForEvent };
}
