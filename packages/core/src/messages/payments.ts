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

export const amountMessages = {
  invalid: {
    en: 'Enter an amount above zero, such as 450 or 19.99.',
    da: 'Skriv et beløb over nul, fx 450 eller 19,99.',
    de: 'Gib einen Betrag über null ein, etwa 450 oder 19,99.',
  },
  ambiguous: {
    en: 'Thousands or decimals? Write it as 1234 or as 1.23.',
    da: 'Tusinder eller decimaler? Skriv det som 1234 eller 1,23.',
    de: 'Tausender oder Dezimalstellen? Schreibe 1234 oder 1,23.',
  },
} satisfies Messages;
