import type { Messages } from '@bike-repair/core/language';
import { limits } from '@bike-repair/core/limits';
import { problem } from '@bike-repair/core/problem';

export const notices = {
  from: (workshop: string) => ({
    en: `Message from ${workshop}`,
    da: `Besked fra ${workshop}`,
    de: `Nachricht von ${workshop}`,
  }),
  about: (job: string) => ({
    en: `Message about ${job}`,
    da: `Besked om ${job}`,
    de: `Nachricht zu ${job}`,
  }),
  photo: { en: 'Sent a photo', da: 'Har sendt et billede', de: 'Hat ein Foto geschickt' },
} satisfies Messages;

const most = limits.messagesPerAuthorAndOrder;

export const tooManyMessages = problem(409, 'too_many_messages', {
  en: `You can write at most ${most} messages on one order. Please call instead.`,
  da: `Du kan højst skrive ${most} beskeder på én ordre. Ring i stedet.`,
  de: `Du kannst zu einem Auftrag höchstens ${most} Nachrichten schreiben. Ruf bitte an.`,
});
