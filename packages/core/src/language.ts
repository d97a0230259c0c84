export const languages = ['da', 'en', 'de'] as const;
export type Language = (typeof languages)[number];

/** One text in every language. A missing translation is a type error. */
export type Localized = Record<Language, string>;
export type Messages = Record<string, Localized | ((...values: never[]) => Localized)>;

export const languageNames: Localized = { da: 'Dansk', en: 'English', de: 'Deutsch' };

export const inEveryLanguage = (write: (language: Language) => string): Localized => ({
  da: write('da'),
  en: write('en'),
  de: write('de'),
});

/** The first language that we speak among tags such as `de-AT`, given in order of preference. */
export function preferredLanguage(tags: readonly string[]): Language | undefined {
  return tags
    .map((tag) => languages.find((language) => tag.trim().toLowerCase().startsWith(language)))
    .find(Boolean);
}
