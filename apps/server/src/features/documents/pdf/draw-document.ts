import { buffer } from 'node:stream/consumers';
import { documentNumber } from '@bike-repair/core/messages/documents';
import type { Content, Letterhead, QuoteContent } from '../content.ts';
import { drawAmounts } from './amounts.ts';
import { drawHeading, drawPhotoGrid } from './blocks.ts';
import { drawHead, drawMargins, titleOf } from './frame.ts';
import { labels, notes } from './messages.ts';
import { Sheet } from './sheet.ts';
import { drawTransportRecord } from './transport-record.ts';

export interface Manuscript {
  content: Content;
  /** The JPEGs that it names, by id and in its order. */
  photos: ReadonlyMap<string, Uint8Array>;
}

function quoteNotes({ say }: Sheet, quote: Letterhead & QuoteContent): string[] {
  const { orderNumber, replacesNumber, alternativeToNumbers } = quote;
  const named = (number: number) => `${orderNumber}-${number}`;
  const alternatives = alternativeToNumbers.map(named).join(', ');
  return [
    ...(replacesNumber ? [notes.replaces(named(replacesNumber))] : []),
    ...(alternatives ? [notes.alternativeTo(alternatives)] : []),
    notes.fixedPrice,
  ].map(say);
}

function drawBody(sheet: Sheet, { content, photos }: Manuscript): void {
  const { say, formats } = sheet;
  switch (content.kind) {
    case 'quote':
      drawAmounts(sheet, content, say(labels.total), quoteNotes(sheet, content));
      drawPhotoGrid(sheet, say(labels.photos), [...photos.values()]);
      break;
    case 'receipt': {
      const { quoteNumber, orderNumber, issuedAt } = content;
      const forQuote = quoteNumber ? [notes.forQuote(`${orderNumber}-${quoteNumber}`)] : [];
      const closing = [...forQuote, notes.paid(formats.date(issuedAt))].map(say);
      drawAmounts(sheet, content, say(labels.paid), closing);
      break;
    }
    case 'credit_note': {
      const closing = notes.corrects(documentNumber('receipt', content.receiptNumber));
      drawAmounts(sheet, content, say(labels.refunded), [say(closing)]);
      break;
    }
    case 'report':
      drawHeading(sheet, say(labels.findings));
      sheet.write({ text: content.text.replace(/(\r?\n\s*){3,}/g, '\n\n') });
      sheet.moveDown(8);
      if (content.author) sheet.row({ text: say(notes.writtenBy(content.author)), style: 'muted' });
      drawPhotoGrid(sheet, say(labels.photos), [...photos.values()]);
      break;
    case 'transport_record':
      drawTransportRecord(sheet, content, photos);
      break;
  }
}

export function drawDocument(manuscript: Manuscript): Promise<Uint8Array> {
  const { content } = manuscript;
  const sheet = new Sheet(content.language, {
    Title: titleOf(content),
    Author: content.seller.name,
    CreationDate: new Date(content.issuedAt),
  });
  drawHead(sheet, content);
  drawBody(sheet, manuscript);
  drawMargins(sheet, content);
  sheet.pdf.end();
  return buffer(sheet.pdf);
}
