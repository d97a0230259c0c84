import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create, type Font } from 'fontkit';
import { paths } from '#platform/paths.ts';

export const ownFonts = {
  regular: 'Inter-Regular.ttf',
  strong: 'Inter-SemiBold.ttf',
  serif: 'YoungSerif-Regular.ttf',
};

/** Noto's fonts for what Inter lacks, in the order in which they are tried. */
const scripts = {
  arabic: /\p{scx=Arabic}/u,
  armenian: /\p{sc=Armenian}/u,
  bengali: /\p{sc=Bengali}/u,
  devanagari: /\p{scx=Devanagari}/u,
  ethiopic: /\p{sc=Ethiopic}/u,
  georgian: /\p{sc=Georgian}/u,
  hebrew: /\p{sc=Hebrew}/u,
  tamil: /\p{sc=Tamil}/u,
  thai: /\p{sc=Thai}/u,
  korean: /\p{sc=Hangul}/u,
  chinese: /[\p{scx=Han}\uff00-\uff60]/u,
  japanese: /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]/u,
  emoji: /[\p{Extended_Pictographic}\p{Regional_Indicator}]/u,
};

const read = new Map<string, { bytes: Buffer; font: Font }>();

/** A file is read when a text first needs it. */
function load(file: string) {
  let loaded = read.get(file);
  if (!loaded) {
    const bytes = readFileSync(join(paths.assets, 'fonts', file));
    loaded = { bytes, font: create(bytes) as Font };
    read.set(file, loaded);
  }
  return loaded;
}

export const bytesOf = (file: string): Buffer => load(file).bytes;

export const canDraw = (file: string, character: string): boolean =>
  character === '\n' || load(file).font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

export function fallbackFor(character: string): string | undefined {
  return Object.entries(scripts)
    .filter(([, script]) => script.test(character))
    .map(([name]) => `noto/${name}.woff`)
    .find((file) => canDraw(file, character));
}
