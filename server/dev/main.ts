import { randomBytes } from 'node:crypto';
import path from 'node:path';
import cors from 'cors';
import { MailDev } from 'maildev';
import { loadConfig } from '../src/config.ts';
import { applyMigrations } from '../src/db/migrations.ts';
import { createSmtpMailer, type Mailer } from '../src/integrations/mailer.ts';
import { createLogger } from '../src/logger.ts';
import { runEntryPoint, stopOnSignal } from '../src/process.ts';
import { startServer } from '../src/server.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { seedEmptyDatabase } from './seed/index.ts';
import { createSampleWeatherProvider, sampleGeocoder } from './stand-ins.ts';

const smtpPort = Number(process.env.DEV_SMTP_PORT ?? 1025);
const inboxPort = Number(process.env.DEV_INBOX_PORT ?? 1080);
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

await runEntryPoint(async () => {
  const config = loadConfig({
    HOST: '0.0.0.0',
    // A restart invalidates access tokens only; the app replaces them with its refresh token.
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'Ridgecap <no-reply@ridgecap.example>',
    MEDIA_DIRECTORY: path.join(import.meta.dirname, '../.data/media'),
    COMPANY_TIME_ZONE: 'Europe/Paris',
    ...process.env,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);
  await applyMigrations(config.DATABASE_URL);

  const inbox = new MailDev({ smtp: smtpPort, web: inboxPort, ip: '127.0.0.1', webIp: '127.0.0.1', silent: true });
  await inbox.start();

  const server = await startServer(config, {
    middleware: [cors({ origin: PREVIEW_ORIGIN_PATTERN, exposedHeaders: ['Content-Disposition'], maxAge: 600 })],
    overrides: {
      logger: createLogger('warn'),
      mailer: createPrintingMailer(createSmtpMailer(config)),
      ...(!config.WEATHER_URL && { weatherProvider: createSampleWeatherProvider(config.COMPANY_TIME_ZONE) }),
      ...(!config.GEOCODER_URL && { geocoder: sampleGeocoder }),
    },
  });
  stopOnSignal(async () => {
    await server.stop();
    await inbox.stop();
  });
  if (!process.argv.includes('--no-seed')) await seedEmptyDatabase(server.context);

  console.log(`API:         http://localhost:${server.port}`);
  console.log(`Mail inbox:  http://localhost:${inboxPort}`);
  console.log('Test logins: dev/README.md. Sign-in codes are printed here.');
});

function createPrintingMailer(mailer: Mailer): Mailer {
  return {
    async send(mail) {
      await mailer.send(mail);
      console.log(`Mail to ${mail.to}: ${mail.subject}`);
    },
  };
}
