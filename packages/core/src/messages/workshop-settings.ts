import type { TeamRole } from '../contract/team.ts';
import type { Localized, Messages } from '../language.ts';

export const settingMessages = {
  vatNumber: {
    en: 'Enter a CVR number of 8 digits, or a German VAT ID such as DE123456789.',
    da: 'Skriv et CVR-nummer på 8 cifre eller et tysk momsnummer som DE123456789.',
    de: 'Gib eine USt-IdNr. wie DE123456789 oder eine dänische CVR-Nummer mit 8 Ziffern ein.',
  },
  oneName: {
    en: 'Write the name in at least one language.',
    da: 'Skriv navnet på mindst ét sprog.',
    de: 'Gib die Bezeichnung in mindestens einer Sprache an.',
  },
  periodTooLong: (days: number) => ({
    en: `Choose a period of at most ${days} days.`,
    da: `Vælg en periode på højst ${days} dage.`,
    de: `Wähle einen Zeitraum von höchstens ${days} Tagen.`,
  }),
} satisfies Messages;

export const teamRoleNames: Record<TeamRole, Localized> = {
  driver: { en: 'Driver', da: 'Chauffør', de: 'Fahrdienst' },
  staff: { en: 'Staff', da: 'Medarbejder', de: 'Werkstatt' },
  manager: { en: 'Manager', da: 'Leder', de: 'Leitung' },
};
