import { inEveryLanguage, type Language, type Localized } from '../language.ts';

export type WrittenNames = Record<Language, string | null>;

/** English stands in first, since both Danes and Germans are likelier to read it than each other. */
export const completeNames = (names: WrittenNames): Localized =>
  inEveryLanguage((language) => names[language] ?? names.en ?? names.da ?? names.de ?? '');
