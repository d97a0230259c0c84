import * as v from 'valibot';
import { formatsFor } from '../format.ts';
import type { Language } from '../language.ts';
import { limits } from '../limits.ts';
import { fieldMessages } from '../messages/fields.ts';
import { parseAmount } from '../rules/money.ts';
import { say } from './validation.ts';

/** Reads `7,5` as it reads `7.5`. For small numbers only, which have no thousands mark. */
export const decimalText = v.pipe(
  v.string(),
  v.transform((typed) => typed.trim().replace(',', '.')),
  v.regex(/^[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?$/i, say(fieldMessages.number)),
  v.transform(Number),
);

/** Kroner as someone who writes this language types them, as øre. */
export const amountText = (language: Language, mostOre: number = limits.amountOre) =>
  v.pipe(
    v.string(),
    v.transform((typed) => parseAmount(typed, language)),
    v.check((ore) => ore !== 'ambiguous', say(fieldMessages.ambiguousAmount)),
    v.number(say(fieldMessages.amount)),
    v.minValue(1, say(fieldMessages.amount)),
    v.maxValue(mostOre, say(fieldMessages.atMost(formatsFor(language).money(mostOre)))),
  );

/** A number as a field shows it for editing: in full, and with no thousands mark. */
export const writeDecimal = (value: number | string, language: Language): string =>
  language === 'en' ? String(value) : String(value).replace('.', ',');

export const writeAmount = (ore: number, language: Language): string =>
  writeDecimal((ore / 100).toFixed(ore % 100 === 0 ? 0 : 2), language);
