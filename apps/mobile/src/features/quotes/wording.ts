import type { Quote, QuoteItem } from '@bike-repair/core/contract/quotes';
import type { Language } from '@bike-repair/core/language';
import { messages } from './messages';

export const quoteName = (quote: Pick<Quote, 'number'>) => messages.quote(quote.number);

export const itemText = (item: QuoteItem, language: Language): string =>
  item.translations?.[language] ?? item.text;

/** A quote's work in one short line. */
export function summaryOf({ items }: Quote, language: Language): string {
  const named = items.slice(0, 2).map((item) => itemText(item, language));
  const rest = items.length - named.length;
  return rest > 0 ? messages.andMore(named.join(', '), rest)[language] : named.join(', ');
}
