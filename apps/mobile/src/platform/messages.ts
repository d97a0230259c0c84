import type { Messages } from '@bike-repair/core/language';

export const messages = {
  unreachable: {
    en: 'No connection. Check your network and try again.',
    da: 'Ingen forbindelse. Tjek dit netværk, og prøv igen.',
    de: 'Keine Verbindung. Prüfe dein Netz und versuche es noch einmal.',
  },
  unexpected: {
    en: 'Something went wrong. Try again.',
    da: 'Noget gik galt. Prøv igen.',
    de: 'Etwas ist schiefgelaufen. Versuche es noch einmal.',
  },
} satisfies Messages;
