import { contentWidth, onOneLine, page, type Sheet } from './sheet.ts';

export type Fact = [label: string, value: string | null | false];

const labelWidth = 104;

/** Labels with their values. A fact without a value is left out. */
export function drawFacts(sheet: Sheet, facts: Fact[], x = 0, width = contentWidth - x): void {
  for (const [label, value] of facts) {
    if (!value) continue;
    sheet.row(
      { text: label, style: 'muted', x, width: labelWidth - 8 },
      { text: onOneLine(value), x: x + labelWidth, width: width - labelWidth },
    );
    sheet.skip(3);
  }
}

/** `keepWith` is the height of what must follow on the same page. */
export function drawHeading(sheet: Sheet, text: string, keepWith = 48): void {
  sheet.skip(20);
  sheet.makeRoom(34 + keepWith);
  sheet.row({ text, style: 'heading' });
  sheet.skip(4);
  sheet.rule();
  sheet.skip(10);
}

const gap = 12;
export const photoBox = { width: (contentWidth - gap) / 2, height: 176 };

/** Never cropped: a photo is evidence. */
export function drawPhoto({ pdf }: Sheet, jpeg: Uint8Array, column: number): void {
  const { y } = pdf;
  const { width, height } = photoBox;
  pdf.image(Buffer.from(jpeg), page.margin + column * (width + gap), y, { fit: [width, height] });
  pdf.y = y;
}

export function drawPhotoGrid(sheet: Sheet, heading: string, jpegs: Uint8Array[]): void {
  if (jpegs.length > 0) drawHeading(sheet, heading, photoBox.height);
  for (let first = 0; first < jpegs.length; first += 2) {
    sheet.makeRoom(photoBox.height);
    jpegs.slice(first, first + 2).forEach((jpeg, column) => drawPhoto(sheet, jpeg, column));
    sheet.skip(photoBox.height + gap);
  }
}
