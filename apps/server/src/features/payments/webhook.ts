import { refuse } from '@bike-repair/core/problem';
import type { FastifyInstance } from 'fastify';
import type { Connect } from '#adapters/payments/payment-provider.ts';
import { paymentProblems } from './messages.ts';

/** Answers only once the event is handled, so that Stripe sends it again if we fail or stop. */
export function serveWebhook(app: FastifyInstance, connect: Connect): void {
  // The signature is over the exact bytes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));

  app.post<{ Body: Buffer | undefined; Headers: { 'stripe-signature'?: string } }>(
    '/api/webhooks/stripe',
    { schema: { hide: true } },
    async ({ body = Buffer.of(), headers }, reply) => {
      const genuine = await connect.receiveWebhook(body, headers['stripe-signature'] ?? '');
      return genuine ? reply.code(204).send() : refuse(paymentProblems.badSignature);
    },
  );
}
