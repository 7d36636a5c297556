import escapeHtml from 'escape-html';

// Mail clients drop style sheets and block remote images, so the layout is tables with inline styles.
const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export function renderParagraph(text: string): string {
  return `<p style="margin:0 0 16px;font-size:16px;line-height:24px;color:#3F4A61">${escapeHtml(text)}</p>`;
}

/** Renders a value that the reader copies or types, such as a code or an address. */
export function renderHighlight(text: string, fontSize: number): string {
  return `<p style="margin:0 0 20px;padding:18px 12px;border-radius:14px;background:#ECEEFA;text-align:center;font-size:${fontSize}px;font-weight:700;letter-spacing:.04em;color:#0F172A;word-break:break-all">${escapeHtml(text)}</p>`;
}

export function renderButton(label: string, url: string): string {
  return `<a href="${escapeHtml(url)}" style="display:block;margin:0 0 12px;padding:14px 24px;border-radius:28px;background:#5865F2;text-align:center;font-size:16px;font-weight:600;color:#FFFFFF;text-decoration:none">${escapeHtml(label)}</a>`;
}

/** Returns a whole HTML document. `htmlBlocks` come from the functions above; the other values are plain text. */
export function renderMailLayout(mail: {
  language: string;
  title: string;
  htmlBlocks: string[];
  footer: string;
}): string {
  const title = escapeHtml(mail.title);
  return `<!doctype html>
<html lang="${mail.language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${title}</title></head>
<body style="margin:0;background:#ECEEFA">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;${FONT}">
<tr><td style="padding:24px 28px;border-radius:24px 24px 0 0;background:#4F63E8;background-image:linear-gradient(135deg,#4F63E8,#8A4FD8);font-size:22px;font-weight:700;color:#FFFFFF">Crewglow <span aria-hidden="true" style="font-size:14px;color:#FCD34D">&#9679;</span></td></tr>
<tr><td style="padding:28px 28px 16px;border-radius:0 0 24px 24px;background:#FFFFFF">
<h1 style="margin:0 0 12px;font-size:23px;line-height:28px;color:#0F172A">${title}</h1>
${mail.htmlBlocks.join('\n')}
</td></tr>
<tr><td style="padding:20px 28px;text-align:center;font-size:13px;line-height:19px;color:#5B667D">${escapeHtml(mail.footer)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}
