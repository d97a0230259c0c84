import * as fc from 'fast-check';
import { formatsFor } from '../format.ts';
import { languages } from '../language.ts';
import { limits } from '../limits.ts';
import { parseAmount, vatIncludedIn } from './money.ts';

test.each([
  ['123,00', 12_300],
  ['1.234,50', 123_450],
  ['1,234.50', 123_450],
  ['1 234,5', 123_450],
  ['19,99', 1999],
  ['19.99', 1999],
  ['450,-', 45_000],
  ['450 kr', 45_000],
  ['Kr. 450,-', 45_000],
  [' 450 DKK ', 45_000],
])('%j is %i øre in every language', (typed, ore) => {
  expect(languages.map((language) => parseAmount(typed, language))).toEqual([ore, ore, ore]);
});

test('three digits after one separator are thousands, or a question', () => {
  expect(parseAmount('1.234', 'da')).toBe(123_400);
  expect(parseAmount('1.234', 'de')).toBe(123_400);
  expect(parseAmount('1.234', 'en')).toBe('ambiguous');
  expect(parseAmount('1,234', 'en')).toBe(123_400);
  expect(parseAmount('1,234', 'da')).toBe('ambiguous');
});

test.each(['', 'kr', '-5', '1e3', '12,34,56', '1.234.50', '0,999', '45 €'])(
  '%j is no amount',
  (typed) => {
    expect(parseAmount(typed, 'da')).toBe('invalid');
  },
);

test('every amount that we show can be typed back', () => {
  const amounts = fc.integer({ min: 1, max: limits.amountOre });
  fc.assert(
    fc.property(amounts, fc.constantFrom(...languages), (ore, language) => {
      expect(parseAmount(formatsFor(language).money(ore), language)).toBe(ore);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('550 kr holds 110 kr of Danish VAT, and 87,82 kr of German', () => {
  expect([vatIncludedIn(55_000, 25), vatIncludedIn(55_000, 19)]).toEqual([11_000, 8782]);
});
