import { pino, type DestinationStream, type Level, type Logger } from 'pino';

export function createLogger(level: Level | 'silent' = 'info', destination?: DestinationStream): Logger {
  // A PostgreSQL error's `detail` and `where` quote row values, which can be message text or a token hash.
  return pino({ level, redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true } }, destination);
}
