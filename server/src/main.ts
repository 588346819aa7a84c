import { loadConfig } from './config.ts';
import { runEntryPoint, stopOnSignal } from './process.ts';
import { startServer } from './server.ts';

await runEntryPoint(async () => {
  const config = loadConfig(process.env);
  const server = await startServer(config);
  stopOnSignal(server.stop);
  server.context.logger.info({ host: config.HOST, port: server.port }, 'Server listening');
});
