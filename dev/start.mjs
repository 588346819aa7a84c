import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const BUNDLER_PORT = 8081;

if (!existsSync('server/node_modules')) {
  console.error('The server packages are missing. Run "npm ci --prefix server".');
  process.exit(1);
}

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
console.log(`Preview:     http://localhost:${BUNDLER_PORT}`);
if (lanAddress) console.log(`Expo Go:     exp://${lanAddress}:${BUNDLER_PORT}`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'server' },
    // Offline mode needs no Expo account and no network beyond the phone's.
    {
      name: 'app',
      command: `expo start dev --go --port ${BUNDLER_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], raw: true },
);
await result.catch(() => process.exit(1));
