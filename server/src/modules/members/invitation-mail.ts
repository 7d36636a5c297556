import type { Mail } from '../../adapters/mailer.ts';
import type { Config } from '../../config.ts';
import { DEFAULT_LANGUAGE, getTranslator, type Language } from '../../i18n/i18n.ts';
import { renderButton, renderHighlight, renderMailLayout, renderParagraph } from '../../lib/mail-layout.ts';

type InvitationConfig = Pick<Config, 'COMPANY_NAME' | 'IOS_INSTALL_URL' | 'ANDROID_INSTALL_URL'>;

export function createInvitationMail(
  config: InvitationConfig,
  user: { email: string; name: string },
  language: Language = DEFAULT_LANGUAGE,
): Mail {
  const t = getTranslator(language);
  const companyName = config.COMPANY_NAME;
  const installLinks = [
    { label: t('invitationMail.iosLink'), url: config.IOS_INSTALL_URL },
    { label: t('invitationMail.androidLink'), url: config.ANDROID_INSTALL_URL },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));

  const title = t('invitationMail.title', { name: user.name });
  const introduction = t('invitationMail.introduction', { companyName });
  const instruction = t('invitationMail.instruction');
  const notes = [
    t('invitationMail.codeNote'),
    ...(installLinks.length === 0 ? [t('invitationMail.noLinkNote', { companyName })] : []),
  ];
  const footer = t('invitationMail.footer', { companyName });

  return {
    to: user.email,
    subject: t('invitationMail.subject', { companyName }),
    text: [
      title,
      introduction,
      `${instruction}\n${user.email}`,
      ...notes,
      ...installLinks.map(({ label, url }) => `${label}: ${url}`),
      footer,
    ].join('\n\n'),
    html: renderMailLayout({
      language,
      title,
      htmlBlocks: [
        renderParagraph(introduction),
        renderParagraph(instruction),
        renderHighlight(user.email, 18),
        ...notes.map((note) => renderParagraph(note)),
        ...installLinks.map(({ label, url }) => renderButton(label, url)),
      ],
      footer,
    }),
  };
}
