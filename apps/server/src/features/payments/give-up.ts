import { giveUpPayment } from '@bike-repair/core/contract/payments';
import { stagedRoute } from '#platform/http/route.ts';
import { askProvider } from './ask-provider.ts';
import { callersPayment, showPayment } from './payment-row.ts';
import { callOffPayment } from './reconcile.ts';

export const giveUpRoute = stagedRoute(giveUpPayment, async (context, commit) => {
  const payment = await callersPayment(context, context.params.id);
  if (payment.state === 'pending') {
    await askProvider(context, () => callOffPayment(context, payment, 'cancelled'));
  }
  return commit((inside) => showPayment(inside, payment));
});
