import type { Messages } from '../language.ts';

export const fieldMessages = {
  required: { en: 'Fill this in.', da: 'Udfyld dette felt.', de: 'Bitte ausfüllen.' },
  invalid: {
    en: 'This is not valid.',
    da: 'Værdien er ugyldig.',
    de: 'Diese Angabe ist ungültig.',
  },
  expected: (what: string) => ({
    en: `Expected ${what}.`,
    da: `Forventede ${what}.`,
    de: `Erwartet wird ${what}.`,
  }),
  tooShort: (least: number) => ({
    en: `Write at least ${least} characters.`,
    da: `Skriv mindst ${least} tegn.`,
    de: `Schreibe mindestens ${least} Zeichen.`,
  }),
  tooLong: (most: number) => ({
    en: `Write at most ${most} characters.`,
    da: `Skriv højst ${most} tegn.`,
    de: `Schreibe höchstens ${most} Zeichen.`,
  }),
  atLeast: (least: string) => ({
    en: `The least allowed is ${least}.`,
    da: `Det mindst tilladte er ${least}.`,
    de: `Das Minimum ist ${least}.`,
  }),
  atMost: (most: string) => ({
    en: `The most allowed is ${most}.`,
    da: `Det højst tilladte er ${most}.`,
    de: `Das Maximum ist ${most}.`,
  }),
  wholeNumber: {
    en: 'Use a whole number.',
    da: 'Brug et helt tal.',
    de: 'Gib eine ganze Zahl an.',
  },
  unprintable: {
    en: 'Remove the characters that cannot be shown.',
    da: 'Fjern de tegn, der ikke kan vises.',
    de: 'Entferne die nicht darstellbaren Zeichen.',
  },
  email: {
    en: 'Enter an e-mail address such as name@example.com.',
    da: 'Skriv en e-mailadresse som navn@example.com.',
    de: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
  },
  phone: {
    en: 'Enter a phone number such as +45 12 34 56 78.',
    da: 'Skriv et telefonnummer som +45 12 34 56 78.',
    de: 'Gib eine Telefonnummer wie +49 30 1234567 ein.',
  },
  signInCode: {
    en: 'Enter the 6 digits from the e-mail.',
    da: 'Skriv de 6 cifre fra e-mailen.',
    de: 'Gib die 6 Ziffern aus der E-Mail ein.',
  },
  instant: {
    en: 'Give a real time in ISO 8601, such as 2027-03-30T07:00:00Z.',
    da: 'Angiv et gyldigt tidspunkt i ISO 8601, fx 2027-03-30T07:00:00Z.',
    de: 'Gib eine gültige Zeit in ISO 8601 an, etwa 2027-03-30T07:00:00Z.',
  },
  date: {
    en: 'Give a real date, such as 2027-03-30.',
    da: 'Angiv en gyldig dato, fx 2027-03-30.',
    de: 'Gib ein gültiges Datum an, etwa 2027-03-30.',
  },
  endAfterStart: {
    en: 'The end must come after the start.',
    da: 'Sluttidspunktet skal ligge efter starten.',
    de: 'Das Ende muss nach dem Beginn liegen.',
  },
} satisfies Messages;
