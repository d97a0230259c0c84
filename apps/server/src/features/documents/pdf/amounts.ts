import type { Amounts, Line } from '../content.ts';
import { labels } from './messages.ts';
import { colours, contentWidth, onOneLine, page, type Cell, type Sheet } from './sheet.ts';

const amountColumn = { x: contentWidth - 120, align: 'right' } as const;
const totalsLeft = contentWidth / 2;
const totalsHeight = 96;
const padding = 7;

function drawColumnHeads(sheet: Sheet): void {
  sheet.row(
    { text: sheet.say(labels.description), style: 'muted', width: amountColumn.x },
    { text: sheet.say(labels.amountWithVat), style: 'muted', ...amountColumn },
  );
  sheet.moveDown(4);
  sheet.rule(colours.plum);
}

function drawLine(sheet: Sheet, line: Line, keepWith: number): void {
  const cells: Cell[] = [
    { text: onOneLine(line.text), width: amountColumn.x - 12 },
    { text: sheet.formats.exactMoney(line.amountOre), ...amountColumn },
  ];
  if (sheet.makeRoom(sheet.heightOf(...cells) + 2 * padding + keepWith)) drawColumnHeads(sheet);
  sheet.moveDown(padding);
  sheet.row(...cells);
  sheet.moveDown(padding - 2);
  sheet.rule();
}

function drawTotals(sheet: Sheet, { totalOre, vatOre, vatPercent }: Amounts, totalLabel: string) {
  const { pdf, say, formats } = sheet;
  const drawSum = (text: string, ore: number, style: Cell['style']) => {
    sheet.row(
      { text, style, x: totalsLeft, width: amountColumn.x - totalsLeft },
      { text: formats.exactMoney(ore), style, ...amountColumn },
    );
    sheet.moveDown(3);
  };
  sheet.moveDown(12);
  drawSum(say(labels.withoutVat), totalOre - vatOre, 'muted');
  drawSum(say(labels.vat(formats.number(vatPercent))), vatOre, 'muted');
  sheet.moveDown(4);
  pdf
    .rect(page.margin + totalsLeft - 12, pdf.y, contentWidth - totalsLeft + 24, 34)
    .fill(colours.paper);
  sheet.moveDown(9);
  drawSum(totalLabel, totalOre, 'total');
  sheet.moveDown(4);
}

/** The lines, their totals, and closing notes. The totals never stand alone on a page. */
export function drawAmounts(sheet: Sheet, amounts: Amounts, totalLabel: string, notes: string[]) {
  const closing: Cell = { text: notes.join('\n'), style: 'muted' };
  const tail = totalsHeight + 20 + sheet.heightOf(closing);
  sheet.moveDown(20);
  drawColumnHeads(sheet);
  amounts.lines.forEach((line, index, { length }) =>
    drawLine(sheet, line, index === length - 1 ? tail : 0),
  );
  drawTotals(sheet, amounts, totalLabel);
  sheet.moveDown(20);
  sheet.row(closing);
}
