import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatsFor, type Formats } from '@bike-repair/core/format';
import type { Language, Localized } from '@bike-repair/core/language';
import PdfDocument from 'pdfkit';
import { paths } from '#platform/paths.ts';

export const colours = {
  plum: '#6B2150',
  ink: '#241A20',
  muted: '#6A5F64',
  paper: '#F8F3EC',
  hairline: '#DDD3CA',
};

/** A4, in points. */
export const page = { width: 595.28, height: 841.89, margin: 56, top: 84, bottom: 764 };
export const contentWidth = page.width - 2 * page.margin;

const readFont = (name: string) => readFileSync(join(paths.assets, 'fonts', `${name}.ttf`));
const fonts = {
  regular: readFont('Inter-Regular'),
  strong: readFont('Inter-SemiBold'),
  serif: readFont('YoungSerif-Regular'),
};

const styles = {
  title: { font: 'serif', size: 26, colour: colours.ink },
  firm: { font: 'serif', size: 18, colour: colours.plum },
  heading: { font: 'serif', size: 14, colour: colours.ink },
  total: { font: 'strong', size: 13, colour: colours.plum },
  body: { font: 'regular', size: 10, colour: colours.ink },
  strong: { font: 'strong', size: 10, colour: colours.ink },
  muted: { font: 'regular', size: 10, colour: colours.muted },
  small: { font: 'regular', size: 8, colour: colours.muted },
} as const;

export interface Cell {
  text: string;
  style?: keyof typeof styles;
  /** From the left margin. */
  x?: number;
  width?: number;
  align?: 'right';
}

const serifLetters = /^[ -\u017f–’]*$/;

// Inter would redraw `3x9` as `3×9`. pdfkit hands this to fontkit, which also takes switches.
const featuresFor = ({ inColumn }: { inColumn: boolean }) =>
  ({ calt: false, tnum: inColumn }) as unknown as PDFKit.Mixins.OpenTypeFeatures[];

const beyondFont =
  /\p{Emoji_Presentation}|[^\P{L}\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}]/gu;

/** Tabs have no glyph, and accents stacked without end would cover the page. */
const printable = (text: string) =>
  text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replaceAll('\t', ' ')
    .replace(beyondFont, '□')
    .replace(/([\p{M}\p{Cf}]{3})[\p{M}\p{Cf}]+/gu, '$1');

/** A cell must fit on a page, however many line breaks were typed into it. */
export const onOneLine = (text: string): string => text.replace(/\s*[\n\r\u2028\u2029]\s*/g, ' ');

/** A document being written from the top down, in the brand's type and the reader's language. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  readonly formats: Formats;
  readonly #language: Language;

  constructor(language: Language, info: PDFKit.DocumentInfo) {
    const { margin, top } = page;
    this.#language = language;
    this.formats = formatsFor(language);
    this.pdf = new PdfDocument({
      size: 'A4',
      margins: { top, bottom: page.height - page.bottom, left: margin, right: margin },
      font: '',
      pdfVersion: '1.7',
      lang: language,
      displayTitle: true,
      bufferPages: true,
      info,
    });
    for (const [name, bytes] of Object.entries(fonts)) this.pdf.registerFont(name, bytes);
  }

  say = (text: Localized): string => text[this.#language];

  #prepare({ text, style = 'body', x = 0, width = contentWidth - x, align }: Cell) {
    const { font, size, colour } = styles[style];
    const shown = printable(text);
    const face = font === 'serif' && !serifLetters.test(shown) ? 'strong' : font;
    this.pdf.font(face).fontSize(size).fillColor(colour);
    const features = featuresFor({ inColumn: align === 'right' });
    const options = { width, align, lineGap: font === 'serif' ? 0 : size / 4, features };
    return { shown, left: page.margin + x, options };
  }

  heightOf(...cells: Cell[]): number {
    const heights = cells.map((cell) => {
      const { shown, options } = this.#prepare(cell);
      return this.pdf.heightOfString(shown, options);
    });
    return Math.max(...heights);
  }

  /** Text that may run on over further pages. */
  write(cell: Cell): void {
    const { shown, left, options } = this.#prepare(cell);
    this.pdf.text(shown, left, this.pdf.y, options);
  }

  /** Cells side by side, kept together on one page. */
  row(...cells: Cell[]): void {
    const height = this.heightOf(...cells);
    this.makeRoom(height);
    const top = this.pdf.y;
    for (const cell of cells) {
      this.pdf.y = top;
      this.write(cell);
    }
    this.pdf.y = top + height;
  }

  /** Turns the page unless this much fits, and tells whether it did. */
  makeRoom(height: number): boolean {
    const isFull = this.pdf.y + height > this.pdf.page.maxY();
    if (isFull) this.pdf.addPage();
    return isFull;
  }

  moveDown(points: number): void {
    this.pdf.y += points;
  }

  rule(colour = colours.hairline): void {
    const { y } = this.pdf;
    const right = page.margin + contentWidth;
    this.pdf.moveTo(page.margin, y).lineTo(right, y).lineWidth(0.5).stroke(colour);
  }
}
