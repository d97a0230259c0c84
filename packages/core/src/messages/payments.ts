import type { Messages } from '../language.ts';

export const cardMessages = {
  number: {
    en: 'Enter the long number on the card: 12 to 19 digits.',
    da: 'Skriv det lange nummer på kortet: 12 til 19 cifre.',
    de: 'Gib die lange Nummer der Karte ein: 12 bis 19 Ziffern.',
  },
  cvc: {
    en: 'Enter the 3 or 4 digits of the security code.',
    da: 'Skriv de 3 eller 4 kontrolcifre.',
    de: 'Gib die 3 oder 4 Ziffern der Prüfnummer ein.',
  },
} satisfies Messages;
