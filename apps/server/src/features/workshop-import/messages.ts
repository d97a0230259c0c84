import { skills } from '@bike-repair/core/contract/workshops';
import { inEveryLanguage } from '@bike-repair/core/language';

// Only the command line shows these, and it speaks English.
const inEnglish = (text: string) => inEveryLanguage(() => text);

export const importFaults = {
  unknownCountry: inEnglish('Write dk or de, or the country’s name.'),
  unknownSkill: (typed: string) =>
    inEnglish(
      `“${typed}” is not a skill. Use these, or their names in the app: ${skills.join(', ')}.`,
    ),
  partOfInsurance: inEnglish('Insurance needs all of insurer, policy_number and cover.'),
  managerTwice: (row: number) =>
    inEnglish(`Row ${row} has this manager too. An account can work at only one workshop.`),
  managerElsewhere: (workshop: string) =>
    inEnglish(
      `This account works at “${workshop}”, which does not match this name, address and postal code. An account can work at only one workshop.`,
    ),
  managerHasOrders: inEnglish(
    'This account has active orders as a customer. Use another address, or wait until they are finished.',
  ),
};
