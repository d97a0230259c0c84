import type { DocumentKind } from '../contract/documents.ts';
import type { Language, Localized } from '../language.ts';

export const documentNames: Record<DocumentKind, Localized> = {
  quote: { en: 'Quote', da: 'Tilbud', de: 'Angebot' },
  receipt: { en: 'Receipt', da: 'Kvittering', de: 'Quittung' },
  credit_note: { en: 'Credit note', da: 'Kreditnota', de: 'Rechnungskorrektur' },
  report: { en: 'Workshop report', da: 'Værkstedsrapport', de: 'Werkstattbericht' },
  transport_record: { en: 'Transport record', da: 'Transportbevis', de: 'Transportnachweis' },
};

/** The letter keeps a workshop's two series apart, and is the same in every language. */
export const documentNumber = (kind: 'receipt' | 'credit_note', number: number): string =>
  `${kind === 'receipt' ? 'R' : 'C'}-${String(number).padStart(4, '0')}`;

/** Such as `Kvittering-1042-R-0007.pdf`, in letters that every file system and header takes. */
export function documentFileName(
  { kind, number }: { kind: DocumentKind; number: number | null },
  orderNumber: number,
  language: Language,
): string {
  const name = documentNames[kind][language].replace('æ', 'ae').replace(' ', '-');
  const numbered = number !== null && (kind === 'receipt' || kind === 'credit_note');
  return `${name}-${orderNumber}${numbered ? `-${documentNumber(kind, number)}` : ''}.pdf`;
}
