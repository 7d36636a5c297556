import type { SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { listenForMail } from './mocks/smtp.ts';

/** Starts an SMTP server on a free loopback port for the current test. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const { host, mails, close } = await listenForMail(options);
  onTestFinished(close);
  return { host, mails };
}
