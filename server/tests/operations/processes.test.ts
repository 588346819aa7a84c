import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { createDeployment } from '../support/deployment.ts';
import { spawnScript, startServerProcess } from '../support/server-process.ts';
import { openSocket } from '../support/test-socket.ts';

const WAIT = { timeout: 40_000 };

async function startTwoServers() {
  const deployment = await createDeployment();
  const servers = await Promise.all([
    startServerProcess(deployment.environment),
    startServerProcess(deployment.environment),
  ]);
  return { ...deployment, servers };
}

describe('start-up', () => {
  it.each([
    ['JWT_SECRET', 'short'],
    ['COMPANY_TIME_ZONE', 'Mars/Olympus'],
    ['WEATHER_URL', 'ftp://weather.example'],
    ['MEDIA_DIRECTORY', '/dev/null/media'],
  ])('exits with a message that names an invalid %s', async (name, value) => {
    const { environment } = await createDeployment();
    const { exitCode, getOutput } = spawnScript(['src/main.ts'], { ...environment, [name]: value });
    expect([await exitCode, getOutput()]).toEqual([1, expect.stringMatching(new RegExp(`^${name} must be[^\\n]+$`))]);
  });

  it('exits while a migration is pending', async () => {
    const { environment, database } = await createDeployment();
    await sql`delete from pgmigrations where id = (select max(id) from pgmigrations)`.execute(database);
    const { exitCode, getOutput } = spawnScript(['src/main.ts'], environment);
    expect([await exitCode, getOutput()]).toEqual([1, expect.stringContaining('npm run migrate')]);
  });

  it('says what to set when the database cannot be opened', async () => {
    const { environment } = await createDeployment();
    const DATABASE_URL = Object.assign(new URL(environment.DATABASE_URL), {
      pathname: randomBytes(8).toString('hex'),
    }).href;
    const { exitCode, getOutput } = spawnScript(['src/main.ts'], { ...environment, DATABASE_URL });
    expect([await exitCode, getOutput()]).toEqual([1, expect.stringContaining('set DATABASE_URL')]);
  });
});

it('finishes a request in progress on SIGTERM, then exits with 0', async () => {
  const { environment, addSignedInEmployee } = await createDeployment();
  const server = await startServerProcess(environment);
  const employee = await addSignedInEmployee(server);
  const { closeCode } = await openSocket(employee, server.baseUrl);
  const headers = {
    Authorization: `Bearer ${employee.accessToken}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const request = sendHttpRequest(`${server.baseUrl}/callouts`, { method: 'POST', headers });
  await once(request, 'continue');

  server.child.kill('SIGTERM');
  await closeCode;
  const [response] = await once(
    request.end(JSON.stringify({ clientName: 'Garnier', address: '4 Mill Lane' })),
    'response',
  );
  expect([response.resume().statusCode, await server.exitCode]).toEqual([201, 0]);
});

it('logs no token, code, search text or message text', async () => {
  const { environment, addSignedInEmployee } = await createDeployment();
  const server = await startServerProcess(environment);
  const [sender, recipient] = [await addSignedInEmployee(server), await addSignedInEmployee(server)];
  await openSocket(sender, server.baseUrl);
  const request = server.requestAs(sender);
  const { body: conversation } = await request.post('/conversations').send({ memberIds: [recipient.id] });
  await request.post('/messages').send({ conversationId: conversation.id, text: 'confidential' }).expect(201);
  await request.post('/messages').type('json').send('{"text": confidential').expect(422);
  await request.get('/clients?q=confidential').expect(200);
  await request.post('/auth/refresh').send({ refreshToken: sender.refreshToken }).expect(200);
  server.child.kill('SIGTERM');
  await server.exitCode;

  expect(server.getOutput()).toContain('/auth/refresh');
  expect(server.getOutput()).not.toMatch(
    new RegExp(`${sender.accessToken}|${sender.refreshToken}|\\b${sender.code}\\b|confidential`),
  );
});

describe('two processes on one database', () => {
  it('deliver the events of each other', async () => {
    const { servers, addSignedInEmployee } = await startTwoServers();
    const [sender, recipient] = [await addSignedInEmployee(servers[0]), await addSignedInEmployee(servers[0])];
    const { waitForEvent } = await openSocket(recipient, servers[1].baseUrl);
    const request = servers[0].requestAs(sender);
    const { body: conversation } = await request.post('/conversations').send({ memberIds: [recipient.id] });
    await request.post('/messages').send({ conversationId: conversation.id, text: 'Hello' });
    expect(await waitForEvent('message.new')).toMatchObject({ message: { text: 'Hello' } });
  });

  it('share the rate limits', async () => {
    const { servers, addSignedInEmployee } = await startTwoServers();
    const { email } = await addSignedInEmployee(servers[0]);
    const requestCode = (index) => servers[index % 2].requestAs().post('/auth/request').send({ email });
    for (let index = 1; index < 10; index++) await requestCode(index).expect(204);
    expect((await requestCode(1)).status).toBe(429);
  });

  it('run each background task once', async () => {
    const { servers, database, mails, addSignedInEmployee } = await startTwoServers();
    const [reporter, admin] = [await addSignedInEmployee(servers[0]), await addSignedInEmployee(servers[0], 'admin')];
    mails.length = 0;
    for (let index = 0; index < 6; index++) {
      const server = servers[index % 2];
      const item = { name: `Hoist ${index}`, reference: `HOI-${index}`, category: 'Lifting' };
      const { body } = await server.requestAs(admin).post('/equipment').send(item).expect(201);
      await server
        .requestAs(reporter)
        .post('/incidents')
        .send({ equipmentId: body.id, description: 'Frayed cable', severity: 'high' })
        .expect(201);
    }

    const listUnfinishedTasks = async () =>
      (await sql`select name from pgboss.job where state < 'completed'`.execute(database)).rows;
    await vi.waitFor(async () => expect(await listUnfinishedTasks()).toEqual([]), WAIT);
    expect(mails.filter(({ to }) => to === admin.email)).toHaveLength(6);
  });
});
