import { getDocument } from '@bike-repair/core/contract/documents';
import { extractText } from 'unpdf';

/** A document as its reader gets it: the bytes, each page's text, and all of it on one line. */
export async function readPdf(user, document) {
  const bytes = await user.on(document, getDocument);
  const extracted = await extractText(new Uint8Array(bytes));
  const pages = extracted.text.map((page) => page.replace(/\s+/g, ' '));
  const photoCount = bytes.toString('latin1').split('/Subtype /Image').length - 1;
  return { bytes, pages, text: pages.join(' '), photoCount };
}
