import { once } from 'node:events';
import { createServer } from 'node:http';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { endSessions } from '../src/modules/auth/sessions.ts';
import { startRealtime } from '../src/realtime/endpoint.ts';
import { SocketRegistry } from '../src/realtime/socket-registry.ts';
import { createEmployee } from './factories/employees.ts';
import { notifyEmployee } from './factories/notifications.ts';
import { setUpTestServer, testServer } from './support/test-server.ts';
import { openSocket } from './support/test-socket.ts';

setUpTestServer();

const ABNORMAL_CLOSURE = 1006;
const APPLICATION_NAME = 'realtime-test';

/** A second endpoint on the test database, as another server process has. */
async function startSecondEndpoint({ idleTimeoutMs } = {}) {
  const databaseUrl = new URL(testServer.config.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const httpServer = createServer();
  const realtime = await startRealtime(testServer.context, httpServer, databaseUrl.href, idleTimeoutMs);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(async () => {
    httpServer.close();
    await realtime.stop();
  });
  return { baseUrl: `http://127.0.0.1:${httpServer.address().port}`, stop: realtime.stop };
}

function selectListenerConnections(expression) {
  return sql`
    select ${expression} from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}
  `.execute(testServer.context.database);
}

function terminateListenerConnection() {
  return selectListenerConnections(sql`pg_terminate_backend(pid)`);
}

describe('/ws', () => {
  it('closes with 4401 for an invalid token', async () => {
    const { closeCode } = await openSocket({ accessToken: 'invalid' });
    expect(await closeCode).toBe(4401);
  });

  it('closes with 4401 when the session ends', async () => {
    const employee = await createEmployee();
    const { closeCode } = await openSocket(employee);
    await endSessions(testServer.context, { employeeId: employee.id });
    expect(await closeCode).toBe(4401);
  });

  it('responds to a ping', async () => {
    const { socket, waitForEvent } = await openSocket(await createEmployee());
    socket.send(JSON.stringify({ type: 'ping' }));
    expect(await waitForEvent('pong')).toEqual({ type: 'pong' });
  });

  it('terminates a socket that sends nothing for the idle timeout', async () => {
    const { baseUrl } = await startSecondEndpoint({ idleTimeoutMs: 50 });
    const { closeCode } = await openSocket(await createEmployee(), baseUrl);
    expect(await closeCode).toBe(ABNORMAL_CLOSURE);
  });

  it('delivers an event that another process published', async () => {
    const employee = await createEmployee();
    const { waitForEvent } = await openSocket(employee, (await startSecondEndpoint()).baseUrl);
    await notifyEmployee(employee);
    expect(await waitForEvent('notification.new')).toMatchObject({ notification: { title: 'New job' } });
  });

  it('terminates a socket with more than 1 MB buffered', () => {
    const socket = { bufferedAmount: 1024 * 1024 + 1, once: vi.fn(), terminate: vi.fn() };
    const registry = new SocketRegistry();
    registry.addSocket(socket, { id: 'employee', sessionId: 'session' });
    registry.sendEvent(['employee'], { type: 'message.new' });
    expect(socket.terminate).toHaveBeenCalled();
  });
});

describe('a lost listener connection', () => {
  it('closes sockets with 1012 once it is back, so that clients catch up', async () => {
    const { closeCode } = await openSocket(await createEmployee(), (await startSecondEndpoint()).baseUrl);
    await terminateListenerConnection();
    expect(await closeCode).toBe(1012);
  });

  it('delivers events again after reconnecting', async () => {
    const employee = await createEmployee();
    const { baseUrl } = await startSecondEndpoint();
    const { closeCode } = await openSocket(employee, baseUrl);
    await terminateListenerConnection();
    await closeCode;

    const { waitForEvent } = await openSocket(employee, baseUrl);
    await notifyEmployee(employee);
    expect(await waitForEvent('notification.new')).toBeDefined();
  });
});

describe('shutdown', () => {
  it('closes open sockets', async () => {
    const { baseUrl, stop } = await startSecondEndpoint();
    const { closeCode } = await openSocket(await createEmployee(), baseUrl);
    await stop();
    expect(await closeCode).toBe(ABNORMAL_CLOSURE);
  });

  it('releases the listener connection', async () => {
    await (await startSecondEndpoint()).stop();
    await vi.waitFor(async () => expect((await selectListenerConnections(sql`pid`)).rows).toEqual([]), {
      timeout: 20_000,
    });
  });
});
