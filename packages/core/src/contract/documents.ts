import * as v from 'valibot';
import { timestamp } from './fields.ts';

export const documentKinds = [
  'quote',
  'receipt',
  'credit_note',
  'report',
  'transport_record',
] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const orderDocument = v.object({
  id: v.string(),
  orderId: v.string(),
  kind: v.picklist(documentKinds),
  /** The quote, payment, refund or leg that it documents. */
  subjectId: v.nullable(v.string()),
  /** Receipts and credit notes are numbered without gaps per workshop. */
  number: v.nullable(v.number()),
  totalOre: v.nullable(v.number()),
  fileUrl: v.string(),
  createdAt: timestamp,
});
export type OrderDocument = v.InferOutput<typeof orderDocument>;
