import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS } from '../db/database.ts';

const RECONNECT_DELAY_MS = 1000;

interface ListenerOptions {
  databaseUrl: string;
  channelNames: string[];
  logger: Logger;
  onNotification(channelName: string, keys: string[]): void;
  /** Notifications published while the connection was down are lost. */
  onReconnect(): void;
}

/** Holds one LISTEN connection and reopens it, which pg does not do. */
export async function startListener(options: ListenerOptions): Promise<{ stop(): Promise<void> }> {
  const { databaseUrl, channelNames, logger } = options;
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let reconnection: Promise<void> | undefined;
  let isStopped = false;

  async function openConnection(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, ...CONNECTION_OPTIONS });
    client.on('error', (error) => logger.warn({ err: error }, 'Listener connection lost'));
    client.on('notification', ({ channel, payload = '[]' }) => options.onNotification(channel, JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(channelNames.map((name) => `LISTEN ${pg.escapeIdentifier(name)}`).join(';'));
    } catch (error) {
      await client.end();
      throw error;
    }
    client.on('end', scheduleReconnect);
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      reconnection = openConnection().then(options.onReconnect, scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await openConnection();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await reconnection;
      await client.end();
    },
  };
}
