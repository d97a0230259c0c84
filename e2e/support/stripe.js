import { stripePaymentProvider } from '../../apps/server/src/adapters/payments/stripe-provider.ts';
import { startStripe } from '../../apps/server/test/stripe/stand-in.js';
import { startTestServer } from '../../apps/server/test/test-server.js';

/** A server that is paid through the Stripe stand-in. */
export async function startServerWithStripe() {
  const stripe = await startStripe();
  const paymentProvider = stripePaymentProvider(stripe.settings);
  const server = await startTestServer({ adapters: { paymentProvider } });
  stripe.serverUrl = server.url;
  async function stop() {
    await stripe.stop();
    await server.stop();
  }
  return { stripe, server, stop };
}
