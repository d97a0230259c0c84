import { formatsFor, jobName } from '@bike-repair/core/format';
import { inEveryLanguage } from '@bike-repair/core/language';
import type { ProviderEvent } from '#adapters/payments/payment-provider.ts';
import { notify } from '#features/notifications/index.ts';
import type { Services } from '#platform/services.ts';
import { changeAsSystem } from './as-system.ts';
import { disputed } from './messages.ts';
import { findByCharge } from './payment-row.ts';

type Dispute = Extract<ProviderEvent, { type: 'dispute' }>;

/** The workshop answers a dispute in the provider's dashboard, and loses it by not answering. */
export async function tellOfDispute(services: Services, dispute: Dispute): Promise<void> {
  const payment = await findByCharge(services, dispute);
  if (!payment) return;

  await changeAsSystem(services, payment.orderId, async (system, order) => {
    const isNew = await system
      .db('payments')
      .where({ id: payment.id })
      .whereRaw('"disputeRef" is distinct from ?', dispute.id)
      .update({ disputeRef: dispute.id });
    if (!isNew) return;

    const managers = system.db('users').where({ workshopId: order.workshopId, isManager: true });
    await notify(system, {
      orderId: order.id,
      status: order.status,
      userIds: await managers.pluck<string[]>('id'),
      alsoByEmail: true,
      title: disputed.title,
      body: inEveryLanguage((language) => {
        const amount = formatsFor(language).money(payment.amountOre);
        return `${jobName(order)} · ${amount} · ${disputed.advice[language]}`;
      }),
    });
  });
}
