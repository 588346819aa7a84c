import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { startSmtpServer } from './loopback-servers.ts';
import { createTestDatabase } from './test-database.ts';
import { buildTestEnvironment } from './test-server.ts';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'ridgecap-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** What production server processes need: a migrated database, a media directory and an SMTP server. */
export async function createDeployment() {
  const databaseUrl = await createTestDatabase(randomBytes(4).toString('hex'));
  const database = createDatabase(createPool(databaseUrl, () => undefined));
  onTestFinished(() => database.destroy());
  const smtpServer = await startSmtpServer();
  const environment = buildTestEnvironment({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpServer.url,
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
  });

  async function signIn(server, email) {
    await server.requestAs().post('/auth/request').send({ email }).expect(204);
    const [, code] = smtpServer.mails.findLast(({ to }) => to === email).source.match(/code is (\d{6})/);
    const { body: tokens } = await server.requestAs().post('/auth/verify').send({ email, code }).expect(200);
    return { ...tokens, code };
  }

  async function addSignedInEmployee(server, role = 'field') {
    const values = {
      name: 'Sam Rivière',
      email: `${randomBytes(4).toString('hex')}@ridgecap.example`,
      role,
      team: 'North',
    };
    const employee = await database.insertInto('employees').values(values).returningAll().executeTakeFirstOrThrow();
    return { ...employee, ...(await signIn(server, employee.email)) };
  }

  return { database, environment, mails: smtpServer.mails, signIn, addSignedInEmployee };
}
