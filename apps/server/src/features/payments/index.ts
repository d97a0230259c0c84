import type { Feature } from '#platform/feature.ts';
import { giveUpRoute } from './give-up.ts';
import { payRoute } from './pay.ts';
import { handleProviderEvent } from './provider-events.ts';
import { checkPayment, reconcilePayments } from './reconcile.ts';
import { refundRoute } from './refund-payment.ts';
import { sendRefund } from './refunds.ts';

export { reconcilePayments } from './reconcile.ts';
export { refundReturnFee } from './refunds.ts';

export const payments: Feature = {
  routes: [payRoute, giveUpRoute, refundRoute],
  jobs: [checkPayment, reconcilePayments, sendRefund],
  plugin(_, services) {
    services.paymentProvider.onEvent((event) => handleProviderEvent(services, event));
  },
};
