import { formatsFor } from '@bike-repair/core/format';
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

export const latePhoto = (takenAt: string): Localized => ({
  en: `The driver’s photo from the stop, taken ${formatsFor('en').dayAndTime(takenAt)}.`,
  da: `Chaufførens billede fra stoppet, taget ${formatsFor('da').dayAndTime(takenAt)}.`,
  de: `Foto vom Stopp, aufgenommen am ${formatsFor('de').dayAndTime(takenAt)}.`,
});
