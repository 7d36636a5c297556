import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';
import type { Mailer } from './mailer.ts';

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const transport = createTransport(SMTP_URL);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
