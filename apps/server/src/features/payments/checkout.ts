import { getCheckout, getClientSecret } from '@bike-repair/core/contract/checkout';
import { loadOrder } from '#features/orders/index.ts';
import { route } from '#platform/http/route.ts';
import { accountToPayInto } from './accounts.ts';
import { askProvider } from './ask-provider.ts';
import { callersPayment } from './payment-row.ts';

export const checkoutRoutes = [
  route(getCheckout, async (context) => {
    const { connect } = context.paymentProvider;
    const { workshopId } = await loadOrder(context, context.params.id);
    const account = await accountToPayInto(context, workshopId);
    return connect && account
      ? { provider: 'stripe' as const, publishableKey: connect.publishableKey, account }
      : { provider: 'local' as const };
  }),

  route(getClientSecret, async (context) => {
    const { connect } = context.paymentProvider;
    const { providerRef, account, state } = await callersPayment(context, context.params.id);
    // With the secret of a failed charge, its customer could try that charge again behind our back.
    if (!connect || !providerRef || state === 'failed') return { clientSecret: null };
    return {
      clientSecret: await askProvider(context, () => connect.clientSecretOf(providerRef, account)),
    };
  }),
];
