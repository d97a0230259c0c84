import type { Messages } from '@bike-repair/core/language';

export const mailMessages = {
  footer: {
    en: 'Sent automatically. Please do not reply to this e-mail.',
    da: 'Sendt automatisk. Denne e-mail kan ikke besvares.',
    de: 'Automatisch gesendet. Bitte antworte nicht auf diese E-Mail.',
  },
} satisfies Messages;
