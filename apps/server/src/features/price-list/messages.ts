import type { Language, Localized, Messages } from '@bike-repair/core/language';
import { limits } from '@bike-repair/core/limits';
import { problem } from '@bike-repair/core/problem';

export const priceProblems = {
  full: problem(409, 'price_list_full', {
    en: `A price list holds at most ${limits.pricesPerWorkshop} lines.`,
    da: `En prisliste kan højst have ${limits.pricesPerWorkshop} linjer.`,
    de: `Eine Preisliste hat höchstens ${limits.pricesPerWorkshop} Positionen.`,
  }),
  nameTaken: problem(409, 'price_name_taken', {
    en: 'Another line on the price list has this name.',
    da: 'En anden linje på prislisten har dette navn.',
    de: 'Eine andere Position der Preisliste heißt schon so.',
  }),
};

export const nameTitles: Record<Language, Localized> = {
  da: { en: 'Name (Danish)', da: 'Navn (dansk)', de: 'Bezeichnung (Dänisch)' },
  en: { en: 'Name (English)', da: 'Navn (engelsk)', de: 'Bezeichnung (Englisch)' },
  de: { en: 'Name (German)', da: 'Navn (tysk)', de: 'Bezeichnung (Deutsch)' },
};

export const priceTexts = {
  priceTitle: { en: 'Price (DKK)', da: 'Pris (DKK)', de: 'Preis (DKK)' },
  fileName: { en: 'price-list.csv', da: 'prisliste.csv', de: 'preisliste.csv' },
  sumRow: {
    en: 'This looks like a sum of the other rows. Remove the row.',
    da: 'Det ligner en sum af de andre rækker. Fjern rækken.',
    de: 'Das sieht nach der Summe der anderen Zeilen aus. Entferne die Zeile.',
  },
  invalid: (typed: string) => ({
    en: `“${typed}” is not an amount from 0.01 to 100,000 kr. Write it as 450 or 449.95.`,
    da: `“${typed}” er ikke et beløb fra 0,01 til 100.000 kr. Skriv det som 450 eller 449,95.`,
    de: `„${typed}“ ist kein Betrag von 0,01 bis 100.000 DKK. Schreibe ihn wie 450 oder 449,95.`,
  }),
  ambiguous: (typed: string) => ({
    en: `“${typed}” can be read in two ways. Leave out the thousands mark, or write two decimals.`,
    da: `“${typed}” kan læses på to måder. Udelad tusindtalstegnet, eller skriv to decimaler.`,
    de: `„${typed}“ ist mehrdeutig. Lass das Tausenderzeichen weg oder schreibe zwei Nachkommastellen.`,
  }),
} satisfies Messages;
