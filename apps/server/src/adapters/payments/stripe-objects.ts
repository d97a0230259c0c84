import type { FailureCode } from '@bike-repair/core/rules/payments';
import type Stripe from 'stripe';
import type { Account, Charge, ProviderEvent, RefundResult } from './payment-provider.ts';

/** Every call acts in the workshop's own account, which is what makes a charge direct. */
export function inAccount(account: Account): Stripe.RequestOptions {
  if (!account) throw new Error('The payment has no Stripe account');
  return { stripeAccount: account };
}

const failureCodes: Partial<Record<string, FailureCode>> = {
  insufficient_funds: 'insufficient_funds',
  expired_card: 'incorrect_details',
  incorrect_cvc: 'incorrect_details',
  incorrect_number: 'incorrect_details',
  payment_intent_authentication_failure: 'not_approved',
  payment_method_customer_decline: 'not_approved',
  payment_intent_payment_attempt_expired: 'timed_out',
  processing_error: 'provider_error',
};

function outcomeOf(intent: Stripe.PaymentIntent): Pick<Charge, 'status' | 'failureCode'> {
  switch (intent.status) {
    case 'succeeded':
      return { status: 'succeeded', failureCode: null };
    case 'requires_action':
      return { status: 'requires_action', failureCode: null };
    case 'canceled':
      return { status: 'failed', failureCode: 'cancelled' };
    // An intent is confirmed as it is made, so it is back here only after a failed attempt.
    case 'requires_payment_method': {
      const { code = '', decline_code: reason = '' } = intent.last_payment_error ?? {};
      const failureCode = failureCodes[reason] ?? failureCodes[code] ?? 'card_declined';
      return { status: 'failed', failureCode };
    }
    default:
      return { status: 'processing', failureCode: null };
  }
}

export function chargeFrom(intent: Stripe.PaymentIntent): Charge {
  const { id, amount, currency } = intent;
  const { orderId = '', quoteId = null, kind, paymentId = '' } = intent.metadata;
  return {
    id,
    amount,
    currency,
    ...outcomeOf(intent),
    metadata: { orderId, quoteId, kind: kind === 'return_fee' ? kind : 'quote', paymentId },
  };
}

export function refundFrom({ id, status }: Stripe.Refund): RefundResult {
  if (status === 'succeeded') return { id, status };
  return { id, status: status === 'failed' || status === 'canceled' ? 'failed' : 'pending' };
}

function refundEventFrom(refund: Stripe.Refund, account: string): ProviderEvent | undefined {
  const { id, amount: amountOre, payment_intent: chargeId, metadata } = refund;
  const refundId = metadata?.refundId;
  if (refundId) return { type: 'refund', account, refundId, result: refundFrom(refund) };
  if (refund.status !== 'succeeded' || typeof chargeId !== 'string') return undefined;
  return { type: 'outside-refund', account, id, chargeId, amountOre };
}

export function eventFrom(event: Stripe.Event): ProviderEvent | undefined {
  const { account } = event;
  if (!account) return undefined;
  switch (event.type) {
    case 'payment_intent.succeeded':
    case 'payment_intent.processing':
    case 'payment_intent.payment_failed':
    case 'payment_intent.canceled':
      return { type: 'charge', account, charge: chargeFrom(event.data.object) };
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
      return refundEventFrom(event.data.object, account);
    case 'charge.dispute.created': {
      const { id, payment_intent: chargeId } = event.data.object;
      return typeof chargeId === 'string' ? { type: 'dispute', account, id, chargeId } : undefined;
    }
    case 'account.updated':
      return { type: 'account-changed', account };
    case 'account.application.deauthorized':
      return { type: 'account-removed', account };
    default:
      return undefined;
  }
}
