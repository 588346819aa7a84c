import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Runs a server script in a process of its own, which ends with the test at the latest. */
export function spawnScript(scriptArguments, environment, directory = SERVER_DIRECTORY) {
  const child = spawn(process.execPath, scriptArguments, {
    cwd: directory,
    env: { PATH: process.env.PATH, ...environment },
  });
  const outputLines = [];
  const lineReader = createInterface(child.stdout).on('line', (line) => outputLines.push(line));
  createInterface(child.stderr).on('line', (line) => outputLines.push(line));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, lineReader, exitCode, getOutput: () => outputLines.join('\n') };
}

/** Starts the production entry and resolves once it listens. */
export async function startServerProcess(environment, { entryPath = 'src/main.ts', directory } = {}) {
  const script = spawnScript([entryPath], environment, directory);
  const port = await new Promise((resolve, reject) => {
    script.lineReader.on('line', (line) => line.includes('Server listening') && resolve(JSON.parse(line).port));
    script.exitCode.then(() => reject(new Error(`The server exited:\n${script.getOutput()}`)));
  });
  const baseUrl = `http://127.0.0.1:${port}`;
  const requestAs = ({ accessToken = '' } = {}) => supertest.agent(baseUrl).auth(accessToken, { type: 'bearer' });
  return { ...script, port, baseUrl, requestAs };
}
