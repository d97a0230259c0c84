import type { Messages } from '@bike-repair/core/language';

export const mailMessages = {
  footer: {
    en: 'Sent automatically by Bicycle Repair Booking.',
    da: 'Sendt automatisk af Bicycle Repair Booking.',
    de: 'Automatisch gesendet von Bicycle Repair Booking.',
  },
} satisfies Messages;
