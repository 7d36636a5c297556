import type { Mail } from '../../adapters/mailer.ts';
import { getTranslator, type Language } from '../../i18n/i18n.ts';
import { renderHighlight, renderMailLayout, renderParagraph } from '../../lib/mail-layout.ts';

interface SignInMailInput {
  email: string;
  language: Language;
  code: string;
  lifetimeMinutes: number;
  companyName: string;
}

export function createSignInMail({
  email,
  language,
  code,
  lifetimeMinutes,
  companyName,
}: SignInMailInput): Mail {
  const t = getTranslator(language);
  const subject = t('signInMail.subject', { code });
  const instruction = t('signInMail.instruction', { companyName });
  const validity = t('signInMail.validity', { lifetimeMinutes });
  const footer = t('signInMail.footer');
  return {
    to: email,
    subject,
    text: [`${subject}.`, instruction, validity, footer].join('\n\n'),
    html: renderMailLayout({
      language,
      title: t('signInMail.title'),
      htmlBlocks: [renderParagraph(instruction), renderHighlight(code, 36), renderParagraph(validity)],
      footer,
    }),
  };
}
