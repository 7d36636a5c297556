import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { listenOnLoopback, LOOPBACK_ADDRESS } from './loopback.ts';

export interface ReceivedMail extends ParsedMail {
  recipients: string[];
}

/** Starts an SMTP server on a free loopback port. */
export async function listenForMail(options: SMTPServerOptions = {}) {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        callback();
      }, callback);
    },
    ...options,
  });
  return {
    host: `${LOOPBACK_ADDRESS}:${await listenOnLoopback(smtpServer.server)}`,
    mails,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
