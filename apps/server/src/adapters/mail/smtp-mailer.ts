import { createTransport } from 'nodemailer';
import { asHtml, asText } from './lay-out-mail.ts';
import type { Mailer } from './mailer.ts';

interface SmtpSettings {
  /** `smtps://user:password@host`, or `smtp://…` for a server that offers STARTTLS. */
  url: string;
  /** Such as `Bicycle Repair <booking@example.com>`. */
  from: string;
}

const loopback = ['localhost', '127.0.0.1', '[::1]'];

export function smtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    // Codes and the password never cross a network in the clear.
    requireTLS: !loopback.includes(new URL(url).hostname),
    // Someone waits for a sign-in code, and nodemailer's own timeouts are minutes long.
    connectionTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 10_000,
  });

  return {
    async send(mail) {
      try {
        await transport.sendMail({
          from,
          // As an object, so that it is never read as a list of addresses.
          to: { name: '', address: mail.to },
          subject: mail.subject,
          text: asText(mail),
          html: asHtml(mail),
          headers: { 'Content-Language': mail.language, 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        // Without its cause, which quotes the address and would be logged.
        throw new Error(`The mail was not sent: ${[code, responseCode].join(' ').trim()}`);
      }
    },
  };
}
