import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';
import { MINUTE_MS, SECOND_MS } from '../lib/time.ts';
import type { Mailer } from './mailer.ts';

// nodemailer's default of 10 minutes would outlast a job's lease, and a second worker would send the mail again.
const SOCKET_TIMEOUT_MS = MINUTE_MS;
// The default of 2 minutes would hold every job worker while the SMTP host is unreachable.
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
