import type { Localized } from '@bike-repair/core/language';

export const nobodyHome: Localized = {
  en: 'Nobody was home.',
  da: 'Der var ingen hjemme.',
  de: 'Es war niemand zu Hause.',
};

export const driverSetOut = (bike: string): { title: Localized; body: Localized } => ({
  title: { en: 'The driver is on the way', da: 'Chaufføren er på vej', de: 'Wir sind unterwegs' },
  body: {
    en: `${bike} · Please have the bicycle ready.`,
    da: `${bike} · Hav gerne cyklen klar.`,
    de: `${bike} · Halte das Fahrrad bitte bereit.`,
  },
});
