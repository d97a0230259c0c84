import * as v from 'valibot';
import { formatsFor } from '../format.ts';
import type { Language } from '../language.ts';
import { limits } from '../limits.ts';
import { fieldMessages } from '../messages/fields.ts';
import { amountMessages } from '../messages/payments.ts';
import { parseAmount } from './money.ts';

/** A form's field for kroner, read as øre. */
export const typedAmount = (language: Language, mostOre: number = limits.amountOre) =>
  v.pipe(
    v.string(),
    v.transform((typed) => parseAmount(typed, language)),
    v.check((read) => read !== 'ambiguous', amountMessages.ambiguous[language]),
    v.number(amountMessages.invalid[language]),
    v.minValue(1, amountMessages.invalid[language]),
    v.maxValue(mostOre, fieldMessages.atMost(formatsFor(language).money(mostOre))[language]),
  );
