import * as v from 'valibot';
import { paymentKinds, paymentStates } from '../rules/order.ts';
import { timestamp } from './fields.ts';

export const payment = v.object({
  id: v.string(),
  orderId: v.string(),
  quoteId: v.nullable(v.string()),
  kind: v.picklist(paymentKinds),
  amountOre: v.number(),
  currency: v.literal('DKK'),
  providerRef: v.nullable(v.string()),
  state: v.picklist(paymentStates),
  /** False for a success that came too late to pay for anything, and is refunded. */
  applied: v.boolean(),
  failureCode: v.nullable(v.string()),
  refundedOre: v.number(),
  createdAt: timestamp,
});
export type Payment = v.InferOutput<typeof payment>;
