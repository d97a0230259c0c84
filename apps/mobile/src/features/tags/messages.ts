import type { Localized, Messages } from '@bike-repair/core/language';

export const scanTitle: Localized = {
  en: 'Open by tag',
  da: 'Åbn med mærke',
  de: 'Per Anhänger öffnen',
};

export const messages = {
  tag: { en: 'Tag', da: 'Mærke', de: 'Anhänger' },
  print: { en: 'Print tag', da: 'Udskriv mærke', de: 'Anhänger drucken' },
  about: {
    en: 'Hang it on the handlebar. Scanning the code, or typing the number, opens the job.',
    da: 'Hæng det på styret. Scan koden, eller skriv nummeret, for at åbne opgaven.',
    de: 'Häng ihn an den Lenker. Code scannen oder Nummer eingeben öffnet den Auftrag.',
  },
  qrCode: { en: 'QR code', da: 'QR-kode', de: 'QR-Code' },
  number: { en: 'Order number', da: 'Ordrenummer', de: 'Auftragsnummer' },
  open: { en: 'Open job', da: 'Åbn opgave', de: 'Auftrag öffnen' },
  notANumber: {
    en: 'That is no tag. Type the number on it, such as 1042.',
    da: 'Det er ikke et mærke. Skriv nummeret på det, fx 1042.',
    de: 'Das ist kein Anhänger. Gib die Nummer darauf ein, etwa 1042.',
  },
  camera: {
    en: 'Point the camera at the tag',
    da: 'Ret kameraet mod mærket',
    de: 'Richte die Kamera auf den Anhänger',
  },
  useCamera: { en: 'Scan with the camera', da: 'Scan med kameraet', de: 'Mit der Kamera scannen' },
  allowCamera: {
    en: 'Allow the camera in settings',
    da: 'Tillad kameraet i indstillinger',
    de: 'Kamera in den Einstellungen erlauben',
  },
  useCameraApp: {
    en: 'Type the number, or scan the tag with a hand scanner or your phone’s camera app.',
    da: 'Skriv nummeret, eller scan mærket med en håndscanner eller telefonens kamera-app.',
    de: 'Gib die Nummer ein oder scanne den Anhänger mit einem Handscanner oder der Kamera-App.',
  },
} satisfies Messages;
