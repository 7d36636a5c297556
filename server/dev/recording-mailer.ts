import type { Mail, Mailer } from '../src/adapters/mailer.ts';

export interface RecordingMailer extends Mailer {
  mails: Mail[];
}

/** Keeps each mail in memory instead of sending it. */
export function createRecordingMailer(onMail?: (mail: Mail) => void): RecordingMailer {
  const mails: Mail[] = [];
  return {
    mails,
    sendMail(mail) {
      mails.push(mail);
      onMail?.(mail);
      return Promise.resolve();
    },
  };
}
