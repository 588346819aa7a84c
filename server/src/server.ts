import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import type { RequestHandler } from 'express';
import { createApp } from './app.ts';
import type { Config } from './config.ts';
import type { Context } from './context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { assertMigrationsApplied } from './db/migrations.ts';
import { createFileStorage } from './integrations/file-storage.ts';
import { createNominatimGeocoder } from './integrations/geocoder.ts';
import { createSmtpMailer } from './integrations/mailer.ts';
import { createOpenMeteoProvider } from './integrations/weather-provider.ts';
import { createLogger } from './logger.ts';
import { createSignInRateLimiters } from './modules/auth/rate-limiters.ts';
import { deriveSigningKeys } from './modules/auth/tokens.ts';
import { startRealtime } from './realtime/endpoint.ts';
import { startTaskQueue } from './tasks/queue.ts';

/** Allows 10 MB at 12 kB/s. Node's default of five minutes would cut a large upload on a weak signal. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface ServerOptions {
  /** Replaces the parts of the context that `config` would build. */
  overrides?: Partial<Context>;
  middleware?: RequestHandler[];
  /** How long `stop` waits for a request in progress before it closes the connection. */
  shutdownTimeoutMs?: number;
}

export interface RunningServer {
  context: Context;
  port: number;
  /** Finishes the requests and tasks in progress, then releases every connection. */
  stop(): Promise<void>;
}

export async function startServer(
  config: Config,
  { overrides = {}, middleware, shutdownTimeoutMs = SHUTDOWN_TIMEOUT_MS }: ServerOptions = {},
): Promise<RunningServer> {
  await assertMigrationsApplied(config.DATABASE_URL);

  const logger = overrides.logger ?? createLogger();
  const pool = createPool(config.DATABASE_URL, (error) => logger.warn({ err: error }, 'Database connection lost'));
  const taskQueue = overrides.taskQueue ?? (await startTaskQueue(config.DATABASE_URL, logger));

  const context: Context = {
    database: createDatabase(pool),
    clock: { now: () => new Date() },
    logger,
    timeZone: config.COMPANY_TIME_ZONE,
    signingKeys: await deriveSigningKeys(config.JWT_SECRET),
    rateLimiters: createSignInRateLimiters(pool),
    taskQueue,
    mailer: createSmtpMailer(config),
    fileStorage: await createFileStorage(config),
    weatherProvider: config.WEATHER_URL ? createOpenMeteoProvider(config.WEATHER_URL) : null,
    geocoder: config.GEOCODER_URL ? createNominatimGeocoder(config.GEOCODER_URL) : null,
    ...overrides,
  };

  const app = createApp(context, { trustedProxyCount: config.TRUST_PROXY, middleware });
  const httpServer = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, app);
  const realtime = await startRealtime(context, httpServer, config.DATABASE_URL);
  await taskQueue.startWorkers(context);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([closeHttpServer(httpServer, shutdownTimeoutMs), realtime.stop()]);
      await taskQueue.stop();
      await pool.end();
    },
  };
}

/** Without the timeout, one stalled upload would block the shutdown. */
async function closeHttpServer(httpServer: Server, timeoutMs: number): Promise<void> {
  const timer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
  await promisify(httpServer.close).call(httpServer);
  clearTimeout(timer);
}
