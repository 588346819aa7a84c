import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';

const SMTP_TIMEOUT_MS = 8000;

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM });
    },
  };
}
