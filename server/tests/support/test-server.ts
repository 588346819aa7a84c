import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { loadConfig } from '../../src/config.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer } from '../../src/server.ts';
import { createTestDatabase, resetTables } from './test-database.ts';

/** Wednesday 2 June 2027, 10:00 in Europe/Paris. */
const DEFAULT_NOW = '2027-06-02T08:00:00.000Z';

/** The server of the current test file. `setUpTestServer` fills it. */
export const testServer = {
  context: undefined,
  config: undefined,
  baseUrl: '',
  now: DEFAULT_NOW,
  sentMails: [],
  enqueuedTasks: [],
};

export function buildTestEnvironment(environment) {
  return {
    PORT: '0',
    JWT_SECRET: 'test-secret-with-at-least-32-characters',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'no-reply@ridgecap.example',
    COMPANY_TIME_ZONE: 'Europe/Paris',
    ...environment,
  };
}

/** Starts the whole server for a test file. Each test begins with empty tables and the clock at DEFAULT_NOW. */
export function setUpTestServer() {
  let server;

  beforeAll(async () => {
    const config = loadConfig(
      buildTestEnvironment({
        DATABASE_URL: await createTestDatabase(),
        MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'ridgecap-test-')),
      }),
    );
    server = await startServer(config, { overrides: buildStandIns() });
    Object.assign(testServer, { config, context: server.context, baseUrl: `http://127.0.0.1:${server.port}` });
  });

  beforeEach(async () => {
    vi.restoreAllMocks();
    Object.assign(testServer, { now: DEFAULT_NOW, sentMails: [], enqueuedTasks: [] });
    await resetTables(server.context.database);
  });

  afterAll(async () => {
    await server.stop();
    await rm(testServer.config.MEDIA_DIRECTORY, { recursive: true });
  });
}

/** A test changes one with `vi.spyOn(testServer.context.weatherProvider, 'getForecast')`. */
function buildStandIns() {
  return {
    logger: createLogger(process.env.TEST_LOG_LEVEL ?? 'silent'),
    clock: { now: () => new Date(testServer.now) },
    mailer: { send: async (mail) => void testServer.sentMails.push(mail) },
    weatherProvider: { getForecast: () => Promise.reject(new Error('The test configured no forecast')) },
    geocoder: { findCoordinates: async () => null },
    taskQueue: {
      enqueue: async (_context, task, payload) => void testServer.enqueuedTasks.push({ task, payload }),
      startWorkers: async () => {},
      stop: async () => {},
    },
  };
}

export function setNow(instant) {
  testServer.now = new Date(instant).toISOString();
}

export async function runEnqueuedTasks() {
  for (const { task, payload } of testServer.enqueuedTasks.splice(0)) await task.run(testServer.context, payload);
}

export function requestAnonymously() {
  return supertest(testServer.baseUrl);
}

/** Sends requests as an employee from `createEmployee`. */
export function requestAs(employee) {
  return supertest.agent(testServer.baseUrl).auth(employee.accessToken, { type: 'bearer' });
}

export function insertRow(table, values) {
  return testServer.context.database.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
}

export function listRows(table, filter = {}) {
  return testServer.context.database
    .selectFrom(table)
    .selectAll()
    .where((expression) => expression.and(filter))
    .execute();
}

export function updateRow(table, id, values) {
  return testServer.context.database.updateTable(table).set(values).where('id', '=', id).execute();
}
