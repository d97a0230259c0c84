import { formatsFor } from '@bike-repair/core/format';
import { inEveryLanguage } from '@bike-repair/core/language';
import { limits } from '@bike-repair/core/limits';
import { fieldMessages } from '@bike-repair/core/messages/fields';
import { problem } from '@bike-repair/core/problem';

export const totalTooHigh = problem(
  422,
  'total_too_high',
  inEveryLanguage(
    (language) => fieldMessages.atMost(formatsFor(language).money(limits.amountOre))[language],
  ),
);

export const totalTooLow = (minimumOre: number) =>
  problem(422, 'total_too_low', {
    en: `The total must be at least ${formatsFor('en').money(minimumOre)}, or it cannot be paid.`,
    da: `Totalen skal være mindst ${formatsFor('da').money(minimumOre)}, ellers kan den ikke betales.`,
    de: `Die Summe muss mindestens ${formatsFor('de').money(minimumOre)} betragen, sonst ist sie nicht zahlbar.`,
  });
