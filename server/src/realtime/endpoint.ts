import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import pLimit from 'p-limit';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import { authenticateAccessToken } from '../modules/auth/sessions.ts';
import type { Actor } from '../modules/employees/access.ts';
import { eventChannels } from './channels.ts';
import { SESSION_ENDED_CHANNEL } from './events.ts';
import { startListener } from './listener.ts';
import { CLOSE_CODES, SocketRegistry } from './socket-registry.ts';

/** The app pings every 25 seconds. */
const IDLE_TIMEOUT_MS = 70_000;

/** Serves `/ws?token=` and forwards the events that any server process publishes. */
export async function startRealtime(
  context: Context,
  httpServer: Server,
  databaseUrl: string,
  idleTimeoutMs = IDLE_TIMEOUT_MS,
) {
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: 1024 });
  const registry = new SocketRegistry();
  const runSerially = pLimit(1);

  /** A client reconnects and fetches what it missed. */
  function closeAllSockets(): void {
    for (const socket of socketServer.clients) socket.close(CLOSE_CODES.serviceRestart);
  }

  async function deliverEvents(channelName: string, keys: string[]): Promise<void> {
    const channel = eventChannels.find(({ name }) => name === channelName);
    if (!channel || socketServer.clients.size === 0) return;
    for (const { employeeIds, event } of await channel.loadDeliveries(context, keys)) {
      registry.sendEvent(employeeIds, channel.eventSchema.parse(event));
    }
  }

  const listener = await startListener({
    databaseUrl,
    channelNames: [SESSION_ENDED_CHANNEL, ...eventChannels].map(({ name }) => name),
    logger: context.logger,
    onReconnect: closeAllSockets,
    onNotification(channelName, keys) {
      if (channelName === SESSION_ENDED_CHANNEL.name) {
        registry.closeSessions(keys);
        return;
      }
      runSerially(deliverEvents, channelName, keys).catch((error: unknown) => {
        context.logger.error({ err: error, channelName }, 'Event delivery failed');
        closeAllSockets();
      });
    },
  });

  function acceptSocket(socket: WebSocket, accessToken: string, actor: Actor | null): void {
    socket.on('error', () => socket.terminate());
    // A phone cannot read the status of a refused handshake, so the refusal is a close code.
    if (!actor) {
      socket.close(CLOSE_CODES.unauthorized);
      return;
    }
    const idleTimer = setTimeout(() => socket.terminate(), idleTimeoutMs);
    socket.once('close', () => clearTimeout(idleTimer));
    socket.on('message', () => {
      idleTimer.refresh();
      socket.send(JSON.stringify({ type: 'pong' }));
    });
    registry.addSocket(socket, actor);
    socket.send(JSON.stringify({ type: 'ready' }));
    // A session that ended during the handshake was announced before this socket was registered.
    authenticateAccessToken(context, accessToken).catch((error: unknown) =>
      socket.close(error instanceof ApiError ? CLOSE_CODES.unauthorized : CLOSE_CODES.serviceRestart),
    );
  }

  httpServer.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    stream.on('error', () => stream.destroy());
    const url = URL.parse(request.url ?? '', 'ws://localhost');
    if (url?.pathname !== '/ws') {
      stream.destroy();
      return;
    }
    const accessToken = url.searchParams.get('token') ?? '';
    const completeUpgrade = (actor: Actor | null) =>
      socketServer.handleUpgrade(request, stream, head, (socket) => acceptSocket(socket, accessToken, actor));
    authenticateAccessToken(context, accessToken).then(completeUpgrade, (error: unknown) =>
      error instanceof ApiError ? completeUpgrade(null) : stream.destroy(),
    );
  });

  return {
    async stop(): Promise<void> {
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await listener.stop();
      await runSerially(() => undefined);
    },
  };
}
