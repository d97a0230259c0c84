import type { Mail } from './mailer.ts';
import { mailMessages } from './messages.ts';

const escaped = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

// Inline, because many mail programs drop style sheets.
const styles = {
  page: 'max-width:480px;margin:0 auto;padding:32px 20px;font:16px/1.5 system-ui,Arial,sans-serif;color:#1c1b19',
  product: 'margin:0 0 24px;padding-bottom:12px;border-bottom:2px solid #1c1b19;font-weight:700',
  heading: 'margin:0 0 16px;font-size:22px;line-height:1.25',
  code: 'margin:24px 0;font:700 36px/1 ui-monospace,Menlo,monospace;letter-spacing:6px',
  button:
    'display:inline-block;padding:12px 20px;background:#1c1b19;color:#fff;font-weight:700;text-decoration:none',
  footer: 'margin:32px 0 0;font-size:13px;color:#5f5b54',
};

export const asText = ({ language, paragraphs, code, link }: Mail): string =>
  [code, ...paragraphs, link && `${link.label}: ${link.url}`, mailMessages.footer[language]]
    .filter(Boolean)
    .join('\n\n');

export function asHtml({ language, subject, paragraphs, code, link }: Mail): string {
  const content = [
    `<p style="${styles.product}">Bicycle Repair Booking</p>`,
    code
      ? `<p style="${styles.code}">${escaped(code)}</p>`
      : `<h1 style="${styles.heading}">${escaped(subject)}</h1>`,
    ...paragraphs.map((text) => `<p>${escaped(text).replace(/\r?\n/g, '<br>')}</p>`),
    link &&
      `<p><a href="${escaped(link.url)}" style="${styles.button}">${escaped(link.label)}</a></p>`,
    `<p style="${styles.footer}">${mailMessages.footer[language]}</p>`,
  ];
  return `<!doctype html>
<html lang="${language}">
<head><meta name="viewport" content="width=device-width"><title>${escaped(subject)}</title></head>
<body style="margin:0;background:#fff"><div style="${styles.page}">${content.join('\n')}</div></body>
</html>`;
}
