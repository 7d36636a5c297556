import type { Mail } from '../../adapters/mailer.ts';
import { renderHighlight, renderMailLayout, renderParagraph } from '../../lib/mail-layout.ts';

interface SignInMailInput {
  email: string;
  code: string;
  lifetimeMinutes: number;
  companyName: string;
}

export function createSignInMail({ email, code, lifetimeMinutes, companyName }: SignInMailInput): Mail {
  const subject = `${code} is your Crewglow sign-in code`;
  const instruction = `Enter this code in the app to sign in to ${companyName}.`;
  const validity = `It works once and expires in ${lifetimeMinutes} minutes. Never share it with anyone.`;
  const footer = "Didn't ask for a code? You can ignore this.";
  return {
    to: email,
    subject,
    text: [`${subject}.`, instruction, validity, footer].join('\n\n'),
    html: renderMailLayout({
      title: 'Your sign-in code',
      htmlBlocks: [renderParagraph(instruction), renderHighlight(code, 36), renderParagraph(validity)],
      footer,
    }),
  };
}
