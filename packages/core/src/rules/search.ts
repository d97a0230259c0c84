/** Letters that a search does not tell apart. The first of each stands for the others. */
const families = [
  'aáàâãäåæą',
  'cçćč',
  'eéèêëę',
  'gğ',
  'iíìîïı',
  'lł',
  'nñń',
  'oóòôõöø',
  'sßśšş',
  'uúùûü',
  'zźżž',
];

/** What follows a letter where å, æ, ø, ü or ß is written out, as in Aagaard or Mueller. */
const writtenOut: Record<string, string> = { a: '[ae]*', o: 'e*', u: 'e*', s: 's*' };
const writtenOutLetters = /a[ae]+|[ou]e+|ss+/g;

const onlyANumber = /^[#+(]?\d[\d ()./-]*$/;
// Stored numbers have a country code, a trunk zero or neither.
const diallingPrefix = /^(?:(?:\+|00)4[59]|0)(?=.*\d)/;

const familyOf = (letter: string) => families.find((each) => each.includes(letter)) ?? letter;

function wordPattern(word: string): string {
  const plain = word
    .replace(/./gu, (letter) => familyOf(letter).replace(/(.).*/u, '$1'))
    .replace(writtenOutLetters, (letters) => letters.charAt(0));
  return plain.replace(/./gu, (letter) => {
    // Both cases are spelled out: what PostgreSQL folds beyond ASCII depends on its locale.
    const family = familyOf(letter);
    return `[${family}${family.toUpperCase()}]${writtenOut[letter] ?? ''}`;
  });
}

/**
 * What was typed, as patterns that a text must all match, whatever its case. They mean the
 * same to JavaScript and to PostgreSQL, so the board and the server find the same jobs.
 */
export function searchPatterns(typed: string): string[] {
  const search = typed.trim().normalize().toLowerCase();
  if (onlyANumber.test(search)) {
    return [(search.replace(diallingPrefix, '').match(/\d/g) ?? []).join('[ ()./-]*')];
  }
  return (search.match(/[\p{L}\p{N}]+/gu) ?? []).map(wordPattern);
}

export function matcherFor(
  typed: string,
): (fields: readonly (string | number | null)[]) => boolean {
  const patterns = searchPatterns(typed).map((pattern) => new RegExp(pattern, 'i'));
  return (fields) => {
    const text = fields.join('|');
    return patterns.every((pattern) => pattern.test(text));
  };
}
