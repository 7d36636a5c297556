import { describe, expect, it } from 'vitest';
import { startSmtpServer } from '../../test/smtp-server.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

const MAIL = { to: 'sam@example.com', subject: 'Olá, Şule', text: 'Plain text', html: '<p>Rich text</p>' };

function createMailer(authority: string) {
  return createSmtpMailer({ SMTP_URL: `smtp://${authority}`, MAIL_FROM: 'Crewglow <no-reply@example.com>' });
}

describe('createSmtpMailer', () => {
  it('delivers the subject, the text and the HTML from MAIL_FROM', async () => {
    const { host, mails } = await startSmtpServer();

    await createMailer(host).sendMail(MAIL);

    expect(mails).toMatchObject([
      {
        recipients: ['sam@example.com'],
        from: { value: [{ name: 'Crewglow', address: 'no-reply@example.com' }] },
        subject: 'Olá, Şule',
        text: 'Plain text',
        html: '<p>Rich text</p>',
      },
    ]);
  });

  it('authenticates with the user and password of SMTP_URL', async () => {
    const credentials: unknown[] = [];
    const { host } = await startSmtpServer({
      onAuth({ username, password }, _session, callback) {
        credentials.push({ username, password });
        callback(null, { user: username });
      },
    });

    await createMailer(`mailer:p%40ss@${host}`).sendMail(MAIL);

    expect(credentials).toEqual([{ username: 'mailer', password: 'p@ss' }]);
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const { host, mails } = await startSmtpServer();

    await createMailer(host).sendMail({ ...MAIL, subject: 'Hello\r\nBcc: other@example.com' });

    expect(mails).toMatchObject([
      { subject: 'Hello Bcc: other@example.com', recipients: ['sam@example.com'] },
    ]);
  });

  it('rejects when the server refuses the recipient', async () => {
    const { host } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('mailbox unavailable')),
    });

    await expect(createMailer(host).sendMail(MAIL)).rejects.toThrow('mailbox unavailable');
  });
});
