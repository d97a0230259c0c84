// pdfkit sets a text in one font, from left to right. These lay out one that needs more.
import bidiFactory, { type Bidi } from 'bidi-js';
import { canDraw, fallbackFor } from './fonts.ts';

/** A stretch in one font and one direction. fontkit joins its letters, and turns it if need be. */
export interface Run {
  text: string;
  font: string;
}

// Its types describe an ES module, but Node loads it as CommonJS.
const bidi = (bidiFactory as unknown as () => Bidi)();
const graphemes = new Intl.Segmenter();

/** The runs of one line, from left to right. What no font has becomes a box. */
export function runsOf(line: string, ownFont: string): Run[] {
  const embedding = bidi.getEmbeddingLevels(line);
  const runs: (Run & { start: number; joins: string | false })[] = [];
  for (const { segment, index } of graphemes.segment(line.replace(/\p{Bidi_C}/gu, ' '))) {
    const isOwn = canDraw(ownFont, segment);
    const fallback = isOwn ? undefined : fallbackFor(segment);
    const font = fallback ?? ownFont;
    const level = embedding.levels[index] ?? 0;
    const isLeftward = level % 2 === 1;
    const mirrored = isLeftward ? bidi.getMirroredCharacter(segment) : null;
    const text = isOwn || fallback ? (mirrored ?? segment) : '□';
    // fontkit turns by script alone, so it would turn Arabic digits, and leave punctuation unturned.
    const turnsRightly = fallback ? /\p{L}/u.test(segment) : !isLeftward;
    const joins = turnsRightly && `${font} ${level}`;
    const last = runs.at(-1);
    // A space stays in its run, or a name would be copied from the page with its words swapped.
    const staysIn =
      text === ' ' && last && canDraw(last.font, text) ? `${last.font} ${level}` : joins;
    if (staysIn && last?.joins === staysIn) last.text += text;
    else runs.push({ text, font, start: index, joins });
  }
  const order = bidi.getReorderedIndices(line, embedding);
  return runs.sort((a, b) => order.indexOf(a.start) - order.indexOf(b.start));
}

/** Breaks at spaces, and inside a word that is wider than the line, as Chinese sentences are. */
export function linesOf(text: string, width: number, widthOf: (text: string) => number): string[] {
  const piecesOf = (word: string) =>
    widthOf(word) > width ? Array.from(graphemes.segment(word), ({ segment }) => segment) : word;
  return text.split('\n').flatMap((paragraph) => {
    const lines: string[] = [];
    let [line, used] = ['', 0];
    for (const piece of paragraph.split(/(?<= )/).flatMap(piecesOf)) {
      const needed = widthOf(piece);
      if (line && used + needed > width) {
        lines.push(line);
        [line, used] = ['', 0];
      }
      line += piece;
      used += needed;
    }
    return [...lines, line].map((each) => each.trimEnd());
  });
}
