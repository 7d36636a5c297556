import type { Mail } from '../../adapters/mailer.ts';
import type { Config } from '../../config.ts';
import { renderButton, renderHighlight, renderMailLayout, renderParagraph } from '../../lib/mail-layout.ts';

type InvitationConfig = Pick<Config, 'COMPANY_NAME' | 'IOS_INSTALL_URL' | 'ANDROID_INSTALL_URL'>;

export function createInvitationMail(config: InvitationConfig, user: { email: string; name: string }): Mail {
  const installLinks = [
    { label: 'Get the app for iPhone', url: config.IOS_INSTALL_URL },
    { label: 'Get the app for Android', url: config.ANDROID_INSTALL_URL },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));

  const title = `Welcome, ${user.name}`;
  const introduction = `${config.COMPANY_NAME} has invited you to Crewglow, the app for your team's news, training and rewards.`;
  const instruction = 'Install Crewglow on your phone and sign in with this address:';
  const codeNote = "There is no password. We'll e-mail you a code when you sign in.";
  const footer = `You received this e-mail because ${config.COMPANY_NAME} created an account for you.`;

  return {
    to: user.email,
    subject: `Join ${config.COMPANY_NAME} on Crewglow`,
    text: [
      title,
      introduction,
      `${instruction}\n${user.email}`,
      codeNote,
      ...installLinks.map(({ label, url }) => `${label}: ${url}`),
      footer,
    ].join('\n\n'),
    html: renderMailLayout({
      title,
      htmlBlocks: [
        renderParagraph(introduction),
        renderParagraph(instruction),
        renderHighlight(user.email, 18),
        renderParagraph(codeNote),
        ...installLinks.map(({ label, url }) => renderButton(label, url)),
      ],
      footer,
    }),
  };
}
