import type { ProviderEvent } from '#adapters/payments/payment-provider.ts';
import type { Services } from '#platform/services.ts';
import { changeAsSystem } from './as-system.ts';
import { findByCharge, paymentIn } from './payment-row.ts';
import { completeRefund, openRefund } from './refunds.ts';
import { settlePayment } from './settle-payment.ts';

type OutsideRefund = Extract<ProviderEvent, { type: 'outside-refund' }>;

/** Keeps our books right when a workshop refunds in the provider's dashboard. */
export async function recordOutsideRefund(services: Services, event: OutsideRefund): Promise<void> {
  const { id: providerRef, chargeId, amountOre } = event;
  const payment = await findByCharge(services, event);
  if (!payment) return;
  // Only money that came in can go back, though that event may still be on its way.
  await settlePayment(services, payment, { id: chargeId, status: 'succeeded', failureCode: null });

  await changeAsSystem(services, payment.orderId, async (system, order) => {
    if (await system.db('refunds').where({ providerRef }).first('id')) return;
    const details = { amountOre, reason: null, automatic: false };
    const refund = await openRefund(system, paymentIn(order, payment.id), details);
    await system.db('refunds').where({ id: refund.id }).update({ providerRef, state: 'succeeded' });
    await completeRefund(system, order.id, refund);
  });
}
