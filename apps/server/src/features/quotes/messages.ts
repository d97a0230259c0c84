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
