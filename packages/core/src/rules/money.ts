import type { Language } from '../language.ts';

export const vatIncludedIn = (totalOre: number, vatPercent: number): number =>
  Math.round((totalOre * vatPercent) / (100 + vatPercent));

const currency = /^(?:kr\.?|dkk)|(?:kr\.?|dkk|kroner)$/g;
const wholeKronerMark = /[,.][-–]$/;
const amount =
  /^(?<kroner>\d+|[1-9]\d{0,2}(?<group>[.,])\d{3}(?:\k<group>\d{3})*)(?:(?<point>[.,])(?<ore>\d{1,2}))?$/;

/**
 * Reads an amount as people type it. `1.234` is ambiguous to someone who writes a decimal point,
 * and `1,234` to someone who writes a decimal comma.
 */
export function parseAmount(typed: string, language: Language): number | 'ambiguous' | 'invalid' {
  const bare = typed.toLowerCase().replace(/\s/g, '').replace(currency, '');
  const { kroner, group, point, ore } =
    amount.exec(bare.replace(wholeKronerMark, ''))?.groups ?? {};
  if (!kroner || (group && group === point)) return 'invalid';
  if (!point && group === (language === 'en' ? '.' : ',')) return 'ambiguous';
  return Number(kroner.replace(/\D/g, '')) * 100 + Number((ore ?? '').padEnd(2, '0'));
}
