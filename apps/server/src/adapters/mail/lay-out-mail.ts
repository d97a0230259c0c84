import { escapeHtml } from '@bike-repair/core/html';
import { appName } from '@bike-repair/core/messages/vocabulary';
import type { Mail } from './mailer.ts';
import { mailMessages } from './messages.ts';

const [ground, ink, muted, plum] = ['#F7F2EA', '#2A1F24', '#66585D', '#6B2150'];
const serif = 'Georgia,serif';

// Inline, because many mail programs drop style sheets.
const styles = {
  page: `max-width:480px;margin:0 auto;padding:32px 20px;font:16px/1.5 system-ui,Arial,sans-serif;color:${ink}`,
  product: `margin:0 0 24px;padding-bottom:12px;border-bottom:3px double ${plum};font:18px ${serif};color:${plum}`,
  heading: `margin:0 0 16px;font:26px/1.25 ${serif}`,
  code: 'margin:24px 0;font:700 36px/1 ui-monospace,Menlo,monospace;letter-spacing:6px',
  button: `display:inline-block;margin-top:8px;padding:13px 28px;border-radius:99px;background:${plum};color:#fff;font-weight:600;text-decoration:none`,
  footer: `margin:32px 0 0;padding-top:12px;border-top:1px solid #E0D5C8;font-size:13px;color:${muted}`,
};

export const asText = ({ language, paragraphs, code, link }: Mail): string =>
  [code, ...paragraphs, link && `${link.label}: ${link.url}`, mailMessages.footer[language]]
    .filter(Boolean)
    .join('\n\n');

export function asHtml({
  language,
  subject,
  heading = subject,
  paragraphs,
  code,
  link,
}: Mail): string {
  const content = [
    `<p style="${styles.product}">${appName[language]}</p>`,
    code
      ? `<p style="${styles.code}">${escapeHtml(code)}</p>`
      : `<h1 style="${styles.heading}">${escapeHtml(heading)}</h1>`,
    ...paragraphs.map((text) => `<p>${escapeHtml(text).replace(/\r?\n/g, '<br>')}</p>`),
    link &&
      `<p><a href="${escapeHtml(link.url)}" style="${styles.button}">${escapeHtml(link.label)}</a></p>`,
    `<p style="${styles.footer}">${mailMessages.footer[language]}</p>`,
  ];
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;background:${ground}"><div style="${styles.page}">${content.join('\n')}</div></body>
</html>`;
}
