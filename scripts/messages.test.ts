import { globSync } from 'node:fs';
import { resolve } from 'node:path';
import { languages } from '@bike-repair/core/language';

const files = globSync([
  'apps/mobile/src/**/*messages.ts',
  'apps/server/src/**/messages.ts',
  'packages/core/src/messages/*.ts',
]).filter((file) => !file.endsWith('.test.ts'));

const isText = (value) => languages.some((language) => typeof value?.[language] === 'string');

/** A message that takes values is given numbers, which every kind of value can be written as. */
function textsIn(value, path) {
  if (isText(value)) return [[path, value]];
  if (typeof value === 'function') {
    try {
      return textsIn(value(7001, 7002, 7003, 7004), path);
    } catch {
      // It needs richer values, and is left to the type check.
      return [];
    }
  }
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, inner]) => textsIn(inner, `${path}.${name}`));
}

const valuesIn = (text) => [...new Set(text.replace(/\W/g, '').match(/700\d/g))].sort().join();

test('every message has all three languages, each with the same values in it', async () => {
  const texts = [];
  for (const file of files) texts.push(...textsIn({ ...(await import(resolve(file))) }, file));

  const faulty = texts.filter(([, text]) =>
    languages.some(
      (language) => !text[language]?.trim() || valuesIn(text[language]) !== valuesIn(text.en),
    ),
  );

  expect(faulty).toEqual([]);
  expect(texts.length).toBeGreaterThan(500);
});
