import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { expect, it, vi } from 'vitest';
import { createDeployment, createTemporaryDirectory } from '../support/deployment.ts';
import { startProxy } from '../support/loopback-servers.ts';
import { startServerProcess } from '../support/server-process.ts';
import { openSocket } from '../support/test-socket.ts';

const RECOVERY = { timeout: 40_000, interval: 50 };
const CALLOUT = { clientName: 'Garnier', address: '4 Mill Lane' };

async function startBehindDatabaseProxy() {
  const deployment = await createDeployment();
  const proxy = await startProxy(deployment.environment.DATABASE_URL);
  const server = await startServerProcess({ ...deployment.environment, DATABASE_URL: proxy.url });
  return { ...deployment, proxy, server };
}

/** Sends the first half of an upload and leaves the request open. */
function startPartialUpload(server, employee, id, content) {
  const headers = {
    Authorization: `Bearer ${employee.accessToken}`,
    'Content-Type': 'multipart/form-data; boundary=x',
  };
  const request = sendHttpRequest(`${server.baseUrl}/media`, { method: 'POST', headers }).on('error', () => undefined);
  request.write(`--x\r\nContent-Disposition: form-data; name="id"\r\n\r\n${id}\r\n`);
  request.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n');
  request.write(content.subarray(0, content.length / 2));
}

it('keeps an acknowledged upload, and stores a retried one once, after a kill mid-upload', async () => {
  const { environment, database, addSignedInEmployee } = await createDeployment();
  const uploadDirectory = await createTemporaryDirectory();
  const server = await startServerProcess({ ...environment, TMPDIR: uploadDirectory });
  const employee = await addSignedInEmployee(server);
  const [acknowledgedId, interruptedId, content] = [randomUUID(), randomUUID(), randomBytes(2_000_000)];
  const sendUpload = (target, id) =>
    target.requestAs(employee).post('/media').field('id', id).attach('file', content, 'a.bin');
  await sendUpload(server, acknowledgedId).expect(201);

  startPartialUpload(server, employee, interruptedId, content);
  await vi.waitFor(async () => expect(await readdir(uploadDirectory)).toHaveLength(1), RECOVERY);
  server.child.kill('SIGKILL');
  const restartedServer = await startServerProcess(environment);
  await sendUpload(restartedServer, interruptedId).expect(201);

  expect(await database.selectFrom('media').select('id').execute()).toHaveLength(2);
  for (const id of [acknowledgedId, interruptedId]) {
    const { body } = await restartedServer.requestAs(employee).get(`/media/${id}`).responseType('blob');
    expect(content.equals(body)).toBe(true);
  }
});

it('stores each callout and its notification once while database connections are cut under load', async () => {
  const { server, proxy, database, addSignedInEmployee } = await startBehindDatabaseProxy();
  const [employee] = [await addSignedInEmployee(server), await addSignedInEmployee(server, 'manager')];
  const statuses = new Set();
  let acknowledgedCount = 0;

  async function sendUntilAcknowledged(id) {
    await vi.waitFor(async () => {
      const { status } = await server
        .requestAs(employee)
        .post('/callouts')
        .send({ ...CALLOUT, id });
      statuses.add(status);
      if (status === 503) proxy.setDown(false);
      expect(status).toBeLessThan(300);
    }, RECOVERY);
    if (++acknowledgedCount % 25 === 0 && acknowledgedCount < 150) proxy.setDown(true);
  }
  const runSender = async () => {
    for (let index = 0; index < 20; index++) await sendUntilAcknowledged(randomUUID());
  };
  await Promise.all(Array.from({ length: 10 }, runSender));

  expect([...statuses].filter((status) => status >= 300)).toEqual([503]);
  expect(await database.selectFrom('callouts').select('id').execute()).toHaveLength(200);
  expect(await database.selectFrom('notifications').select('id').execute()).toHaveLength(200);
});

it('closes sockets after a database outage, then delivers events again', async () => {
  const { server, proxy, addSignedInEmployee } = await startBehindDatabaseProxy();
  const [employee, manager] = [await addSignedInEmployee(server), await addSignedInEmployee(server, 'manager')];
  const { closeCode } = await openSocket(manager, server.baseUrl);

  proxy.setDown(true);
  await server.requestAs().get('/health').expect(503);
  proxy.setDown(false);
  expect(await closeCode).toBe(1012);

  // As the app does, the client reconnects for as long as the server closes its socket.
  const event = await vi.waitFor(async () => {
    const { socket, closeCode } = await openSocket(manager, server.baseUrl);
    const nextMessage = once(socket, 'message');
    await server.requestAs(employee).post('/callouts').send(CALLOUT).expect(201);
    const [data] = await Promise.race([nextMessage, closeCode.then(() => Promise.reject(new Error('Socket closed')))]);
    return JSON.parse(data);
  }, RECOVERY);
  expect(event).toMatchObject({ type: 'notification.new', notification: { category: 'callout' } });
});

it('refuses only what needs SMTP, weather or storage while all three are down', async () => {
  const { environment, addSignedInEmployee } = await createDeployment();
  const proxy = await startProxy(environment.SMTP_URL);
  const weatherUrl = proxy.url.replace('smtp:', 'http:');
  const server = await startServerProcess({ ...environment, SMTP_URL: proxy.url, WEATHER_URL: weatherUrl });
  const manager = await addSignedInEmployee(server, 'manager');
  proxy.setDown(true);
  await rm(environment.MEDIA_DIRECTORY, { recursive: true });
  await writeFile(environment.MEDIA_DIRECTORY, '');

  const request = server.requestAs(manager);
  expect({
    signIn: (await request.post('/auth/request').send({ email: manager.email })).status,
    weather: (await request.get('/weather?lat=45.7&lng=4.8')).status,
    upload: (await request.post('/media').attach('file', Buffer.from('a'), 'a.txt')).status,
    home: (await request.get('/home')).status,
    planning: (await request.get('/planning/conflicts')).status,
    callout: (await request.post('/callouts').send(CALLOUT)).status,
  }).toEqual({ signIn: 503, weather: 503, upload: 503, home: 200, planning: 200, callout: 201 });
});
