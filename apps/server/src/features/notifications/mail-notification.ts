import type { PushPayload } from '@bike-repair/core/contract/notifications';
import type { Language } from '@bike-repair/core/language';
import { query, sql } from '#platform/database/query.ts';
import type { Job } from '#platform/jobs.ts';
import { openOrder } from './messages.ts';

export const mailNotification: Job<{ id: string }> = {
  name: 'mail-notification',
  async run({ db, mailer, config }, { id }) {
    const [notice] = await query<PushPayload & { email: string; language: Language }>(
      db,
      sql`select n."orderId", n.title, n.body, u.email, u.language
        from notifications n join users u on u.id = n."userId" where n.id = ${id} and u.email is not null`,
    );
    if (!notice) return;
    const { email, language, title, body, orderId } = notice;
    const paragraphs = body.split('\n');
    await mailer.send({
      to: email,
      language,
      // The first line names the bicycle. In an inbox, "Reminder" alone could be about anything.
      subject: `${title}: ${paragraphs[0]}`,
      heading: title,
      paragraphs,
      link: { label: openOrder[language], url: `${config.publicUrl}/orders/${orderId}` },
    });
  },
};
