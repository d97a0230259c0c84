import type { Localized } from '@bike-repair/core/language';

export const reminderTitle: Localized = { en: 'Reminder', da: 'Påmindelse', de: 'Erinnerung' };
