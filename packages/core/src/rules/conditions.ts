import { orderProblems } from '../messages/order-problems.ts';
import type { Problem } from '../problem.ts';
import {
  activeLeg,
  deliveryIsPaid,
  isAccepted,
  isOpen,
  pendingPayment,
  type OrderFacts,
} from './order.ts';

export interface Condition {
  holds: (order: OrderFacts) => boolean;
  /** Without one, the refusal says what the order is waiting for. */
  otherwise?: Problem;
}

const keepsReturnFee = (order: OrderFacts) =>
  order.payments.some(
    ({ kind, state, applied }) =>
      kind === 'return_fee' && (state === 'pending' || (state === 'succeeded' && applied)),
  );

export const is = {
  pickup: { holds: (order) => order.handover === 'pickup' },
  dropoff: { holds: (order) => order.handover === 'self_dropoff' },
  delivery: { holds: (order) => order.returnMethod === 'delivery' },
  selfCollection: { holds: (order) => order.returnMethod === 'self_collect' },
  returnScheduled: { holds: (order) => activeLeg(order)?.kind === 'return' },
  repairNotStarted: { holds: (order) => order.repairStartedAt === null },
  quoteOpen: { holds: (order) => order.quotes.some(isOpen) },
  noQuoteOpen: { holds: (order) => !order.quotes.some(isOpen) },
  quoteAccepted: { holds: (order) => order.quotes.some(isAccepted) },
  noQuoteAccepted: {
    holds: (order) => !order.quotes.some(isAccepted),
    otherwise: orderProblems.deliveryNeedsWorkshop,
  },
  everyQuoteDeclined: {
    holds: (order) => order.quotes.length > 0 && !order.quotes.some(isAccepted),
    otherwise: orderProblems.deliveryNeedsWorkshop,
  },
  // With no quote at all, the workshop found nothing to repair, and the way back is free.
  deliveryOwed: {
    holds: (order) => deliveryIsPaid(order) || order.quotes.length === 0,
    otherwise: orderProblems.deliveryNotPaid,
  },
  noPaymentPending: {
    holds: (order) => !pendingPayment(order),
    otherwise: orderProblems.paymentPending,
  },
  feeChosen: { holds: (order) => order.returnFee !== null },
  feeDue: { holds: (order) => order.returnFee === 'due' },
  feePaid: { holds: (order) => order.returnFee === 'paid' },
  noFeeKept: {
    holds: (order) => order.returnFee !== 'paid' && !keepsReturnFee(order),
    otherwise: orderProblems.returnFeeKept,
  },
} satisfies Record<string, Condition>;
