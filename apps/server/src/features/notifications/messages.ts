import type { Localized } from '@bike-repair/core/language';

export const openOrder: Localized = {
  en: 'Open the order',
  da: 'Åbn ordren',
  de: 'Auftrag öffnen',
};
