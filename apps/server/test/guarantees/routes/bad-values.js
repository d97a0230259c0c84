import * as fc from 'fast-check';

const wrongTypes = fc.oneof(
  fc.constantFrom(undefined, null, true, 0, '', 'text', [], [[]], [null], {}, { length: 1 }),
  // A body with that key is refused whole, before any field is read.
  fc.jsonValue({ maxDepth: 2 }).filter((value) => !JSON.stringify(value).includes('__proto__')),
);

const oddCharacters = fc.constantFrom(
  ...['\0', '\x1b', '\x85', '\r\n', '\ud83d', '\udeb2', '\uffff', '\ufeff', '\u200b', '\u202e'],
  ...[
    '\u2028',
    '\u0301',
    'İ',
    'ß',
    '８',
    '٣',
    '🚴🏽‍♀️',
    '自転車',
    "'",
    '"',
    '\\',
    '%',
    '?',
    '$1',
    '{}',
  ],
);

/** Alone, repeated past any limit, and inside the value that was valid. */
const oddText = (valid = 'text') =>
  fc.oneof(
    fc.string({ unit: oddCharacters, minLength: 1 }),
    fc.string({ unit: 'binary', minLength: 10 }),
    oddCharacters.map((odd) => odd.repeat(4001)),
    fc.tuple(oddCharacters, fc.nat(10)).map(([odd, at]) => {
      const text = String(valid);
      return text.slice(0, at) + odd + text.slice(at);
    }),
  );

const hugeNumbers = fc.oneof(
  fc.constantFrom(-1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308),
  fc
    .constantFrom('1e999', '-1e999', '-0', '9'.repeat(400), `0.${'0'.repeat(320)}1`)
    .map(JSON.rawJSON),
  fc.double({ noNaN: true }),
);

const impossibleDays = fc.constantFrom(
  ...['2027-02-29', '2027-04-31', '2027-13-01', '2027-00-00', '0000-01-01', '9999-12-31'],
  ...['2000-01-01', '2199-12-31', '+275760-09-13', '30.03.2027'],
);
const impossibleTimes = fc
  .tuple(
    fc.oneof(impossibleDays, fc.constant('2127-03-30')),
    fc.constantFrom('T24:00:00Z', 'T23:59:60Z', 'T12:00:00+23:59', 'T00:00:00Z', 'T12:00:00'),
  )
  .map((parts) => parts.join(''));

const longLists = fc.constantFrom(0, {}, '').map((item) => Array(20_000).fill(item));

/** The kinds of bad value that a field is sent, each with one that no run leaves out. */
export function badValuesFor(checks, valid) {
  const takes = (...types) => types.some((type) => checks.includes(type));
  return [
    [wrongTypes, [[]]],
    takes('string', 'picklist', 'literal') && [oddText(valid), `${valid ?? 'text'}\0\ud83d`],
    takes('number') && [hugeNumbers, 2 ** 63],
    takes('iso_date') && [impossibleDays, '2027-02-29'],
    takes('iso_timestamp') && [impossibleTimes, '2027-02-29T12:00:00Z'],
    takes('array') && [longLists, Array(200).fill(null)],
  ].filter(Boolean);
}

/** What a URL can carry of a value. */
export function inUrl(value) {
  if (value === undefined) return undefined;
  if (Array.isArray(value)) return value.slice(0, 50).map(inUrl);
  return (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 1000).toWellFormed();
}
