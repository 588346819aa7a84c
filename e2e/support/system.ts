import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import sirv from 'sirv';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

export const COMPANY_TIME_ZONE = 'Europe/Paris';

/** Starts the preview and the real server on a database of its own. */
export async function startSystem({ isSeeded = true } = {}) {
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL must be set in the environment or in server/.env');
  const { default: getPort } = await import('get-port');
  const databaseUrl = Object.assign(new URL(process.env.DATABASE_URL), {
    pathname: `ridgecap_e2e_${randomBytes(4).toString('hex')}`,
  });
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'ridgecap-e2e-')),
    COMPANY_TIME_ZONE,
    HOST: '127.0.0.1',
    PORT: String(await getPort()),
    DEV_SMTP_PORT: String(await getPort()),
    DEV_INBOX_PORT: String(await getPort()),
  };
  const runScript = (script, ...scriptArguments) =>
    promisify(execFile)(process.execPath, [script, ...scriptArguments], { cwd: SERVER_DIRECTORY, env });

  const serverProcess = spawn(process.execPath, ['dev/main.ts', ...(isSeeded ? [] : ['--no-seed'])], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  await new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      if (line.startsWith('API:')) resolve();
      if (line.startsWith('{')) console.log(line);
    });
    exitPromise.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });

  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  const inboxUrl = `http://127.0.0.1:${env.DEV_INBOX_PORT}/api/email`;

  async function listMails(email) {
    const mails = await (await fetch(inboxUrl)).json();
    return mails.filter((mail) => mail.to.some(({ address }) => address === email));
  }

  return {
    apiUrl: `http://127.0.0.1:${env.PORT}`,
    previewUrl: `http://127.0.0.1:${previewServer.address().port}`,
    runScript,
    listMails,

    /** Runs `requestCode` and returns the code that then arrives over SMTP. */
    async receiveSignInCode(email, requestCode) {
      const previousIds = (await listMails(email)).map(({ id }) => id);
      const findCode = async () =>
        (await listMails(email))
          .filter(({ id }) => !previousIds.includes(id))
          .map(({ subject }) => /^\d{6}/.exec(subject)?.[0])
          .find(Boolean);
      await requestCode();
      await expect.poll(findCode).toBeDefined();
      return findCode();
    },

    async stop() {
      previewServer.close().closeAllConnections();
      serverProcess.kill();
      await exitPromise;
      await runScript('dev/drop-temporary-database.ts');
      await rm(env.MEDIA_DIRECTORY, { recursive: true });
    },
  };
}
