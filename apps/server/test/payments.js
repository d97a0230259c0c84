import { reconcilePayments } from '#features/payments/index.ts';
import { aCard, anOrder, payFor } from './orders.js';

export const declinedCard = { method: aCard('4000 0000 0000 0002') };
export const cardThatLosesItsEvent = { method: aCard('4000 0000 0000 0077') };
export const walletNobodyApproves = { method: { type: 'wallet', token: 'never-approved' } };

export const reconcile = (server) => reconcilePayments.run(server.services);

export const documentsOf = (order, kind) => order.documents.filter((each) => each.kind === kind);

/** An order with an open quote of 550 kr, and `payQuote` for its customer. */
export async function aQuotedOrder(server, given) {
  const cast = await anOrder(server, 'quote_sent', given);
  const [quote] = cast.order.quotes;
  return { ...cast, quote, payQuote: (details) => payFor(cast.customer, quote, details) };
}

/** What the local provider has taken for an order, less what it has given back. */
export async function netAtProvider({ db }, order) {
  const charges = await db('local_charges')
    .where({ status: 'succeeded' })
    .whereRaw(`metadata ->> 'orderId' = ?`, order.id);
  const refunds = await db('local_refunds')
    .where({ status: 'succeeded' })
    .whereIn(
      'chargeId',
      charges.map(({ id }) => id),
    );
  const sum = (rows) => rows.reduce((total, { amount }) => total + amount, 0);
  return sum(charges) - sum(refunds);
}
