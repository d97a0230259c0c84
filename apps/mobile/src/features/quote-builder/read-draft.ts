import { quoteItem, type QuoteItem } from '@bike-repair/core/contract/quotes';
import { validationIn } from '@bike-repair/core/contract/validation';
import { formatsFor } from '@bike-repair/core/format';
import type { Language } from '@bike-repair/core/language';
import { limits } from '@bike-repair/core/limits';
import { fieldMessages } from '@bike-repair/core/messages/fields';
import { parseAmount } from '@bike-repair/core/rules/money';
import * as v from 'valibot';
import type { Line } from './draft';
import { messages } from './messages';

export function readAmount(typed: string, language: Language): { ore?: number; error?: string } {
  const ore = parseAmount(typed, language);
  if (ore === 'ambiguous') return { error: messages.ambiguousAmount[language] };
  if (ore === 'invalid' || ore === 0) return { error: messages.invalidAmount[language] };
  if (ore <= limits.amountOre) return { ore };
  return { error: fieldMessages.atMost(formatsFor(language).money(limits.amountOre))[language] };
}

export const isBlank = ({ text, amount }: Line) => text.trim() === '' && amount.trim() === '';

interface ReadLine {
  item: QuoteItem | undefined;
  ore: number;
  errors: { text: string | undefined; amount: string | undefined };
}

export function readLine({ text, amount, translations }: Line, language: Language): ReadLine {
  const words = v.safeParse(quoteItem.entries.text, text, validationIn(language));
  const { ore, error } = readAmount(amount, language);
  return {
    item: words.success && ore ? { text: words.output, amountOre: ore, translations } : undefined,
    ore: ore ?? 0,
    errors: { text: words.issues?.[0].message, amount: error },
  };
}
