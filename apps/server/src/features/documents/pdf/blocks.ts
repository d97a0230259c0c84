import { colours, contentWidth, onOneLine, page, type Sheet } from './sheet.ts';

export type Fact = [label: string, value: string | null | false];

interface Place {
  x?: number;
  width?: number;
  labelWidth?: number;
}

/** Labels with their values. A fact without a value is left out. */
export function drawFacts(sheet: Sheet, facts: Fact[], place: Place = {}): void {
  const { x = 0, width = contentWidth - x, labelWidth = 104 } = place;
  for (const [label, value] of facts) {
    if (!value) continue;
    sheet.row(
      { text: label, style: 'muted', x, width: labelWidth - 8 },
      { text: onOneLine(value), x: x + labelWidth, width: width - labelWidth },
    );
    sheet.moveDown(3);
  }
}

/** `keepWith` is the height of what must follow on the same page. */
export function drawHeading(sheet: Sheet, text: string, keepWith = 48): void {
  sheet.moveDown(16);
  sheet.makeRoom(34 + keepWith);
  sheet.row({ text, style: 'heading' });
  sheet.moveDown(4);
  sheet.rule();
  sheet.moveDown(8);
}

interface PhotoBox {
  x: number;
  width: number;
  height: number;
}

/** On a mat, and never cropped: a photo is evidence. Leaves the writing position where it was. */
export function drawPhoto({ pdf }: Sheet, jpeg: Uint8Array, { x, width, height }: PhotoBox): void {
  const { y } = pdf;
  const left = page.margin + x;
  pdf.rect(left, y, width, height).fill(colours.paper);
  pdf.image(Buffer.from(jpeg), left, y, {
    fit: [width, height],
    align: 'center',
    valign: 'center',
  });
  pdf.y = y;
}

const [columns, gap, height] = [3, 10, 150];
const width = (contentWidth - (columns - 1) * gap) / columns;

export function drawPhotoGrid(sheet: Sheet, heading: string, jpegs: Uint8Array[]): void {
  if (jpegs.length > 0) drawHeading(sheet, heading, height);
  for (let first = 0; first < jpegs.length; first += columns) {
    sheet.makeRoom(height);
    jpegs
      .slice(first, first + columns)
      .forEach((jpeg, column) =>
        drawPhoto(sheet, jpeg, { x: column * (width + gap), width, height }),
      );
    sheet.moveDown(height + gap);
  }
}
