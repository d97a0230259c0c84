import type { Messages } from '@bike-repair/core/language';

export const mailMessages = {
  footer: {
    en: 'Sent automatically. The workshop does not see replies to this e-mail.',
    da: 'Sendt automatisk. Værkstedet ser ikke svar på denne e-mail.',
    de: 'Automatisch gesendet. Antworten auf diese E-Mail erreichen die Werkstatt nicht.',
  },
} satisfies Messages;
