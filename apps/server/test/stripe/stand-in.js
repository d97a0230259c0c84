import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import Stripe from 'stripe';
import { stripeBooks, StripeFault } from './books.js';

const keys = {
  secretKey: 'sk_test_stand_in',
  publishableKey: 'pk_test_stand_in',
  webhookSecret: 'whsec_stand_in',
};

/** Reads `metadata[kind]=quote` as `{metadata: {kind: 'quote'}}`. */
function parseForm(text) {
  const form = {};
  for (const [name, value] of new URLSearchParams(text)) {
    const path = name.match(/\w+/g);
    path.slice(0, -1).reduce((inner, key) => (inner[key] ??= {}), form)[path.at(-1)] = value;
  }
  return form;
}

function routesOf(books, standIn) {
  const list = (all, account, matches) => ({
    object: 'list',
    has_more: false,
    data: all.filter((each) => each.account === account && matches(each)),
  });
  return {
    'POST /accounts': ({ form }) => books.createAccount(form),
    'GET /accounts/:id': ({ id }) => books.find(books.accounts, id),
    'POST /account_links': ({ form }) => ({
      url: `${standIn.settings.apiUrl}/onboarding?${new URLSearchParams(form)}`,
    }),
    'POST /payment_method_domains': ({ account, form }) => books.createDomain(account, form),
    'GET /payment_method_domains': ({ account, form }) =>
      list(books.domains, account, (each) => each.domain_name === form.domain_name),
    'POST /payment_intents': ({ account, form }) => books.createIntent(account, form),
    'GET /payment_intents': ({ account, form: { created } }) =>
      list(books.intents, account, (it) => it.created >= created.gte && it.created <= created.lte),
    'GET /payment_intents/:id': ({ account, id }) => books.find(books.intents, id, account),
    'POST /payment_intents/:id/cancel': ({ account, id }) => books.cancelIntent(account, id),
    'POST /refunds': ({ account, form }) => books.createRefund(account, form),
    'GET /refunds': ({ account, form }) =>
      list(books.refunds, account, (each) => each.payment_intent === form.payment_intent),
  };
}

function answerOf(handle, { headers, params, body, url }) {
  const form = parseForm(body ?? url.split('?')[1]);
  try {
    if (headers.authorization !== `Bearer ${keys.secretKey}`) {
      throw new StripeFault(401, { code: 'invalid_api_key' });
    }
    return [200, JSON.stringify(handle({ ...params, account: headers['stripe-account'], form }))];
  } catch (error) {
    if (!(error instanceof StripeFault)) throw error;
    return [error.status, JSON.stringify({ error: error.details })];
  }
}

/**
 * A small Stripe on loopback. It agrees with what we believe of Stripe, and proves nothing about it.
 * Give `settings` to the adapter and set `serverUrl`; events are then sent as signed webhooks.
 */
export async function startStripe() {
  const answers = new Map();
  let deliveries = Promise.resolve();

  const books = stripeBooks((type, account, object) => {
    const id = `evt_${randomUUID()}`;
    const data = { object: structuredClone(object) };
    const event = { id, object: 'event', type, account, livemode: false, data };
    standIn.events.push(event);
    if (!standIn.serverUrl || standIn.losesEvents) return;
    // A server that has stopped misses the event, as it would.
    deliveries = deliveries.then(() => standIn.deliver(event)).catch(() => {});
  });

  const app = fastify({ forceCloseConnections: true });
  const standIn = {
    books,
    events: [],
    serverUrl: undefined,
    losesEvents: false,
    /** Does what is asked, and hangs up without answering. */
    losesAnswers: false,
    forgetIdempotencyKeys: () => answers.clear(),
    delivered: () => deliveries,
    deliver(event, { secret = keys.webhookSecret, timestamp } = {}) {
      const payload = JSON.stringify(event, null, 2);
      const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret, timestamp });
      return fetch(`${standIn.serverUrl}/api/webhooks/stripe`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'stripe-signature': signature },
        body: payload,
      });
    },
    stop: () => deliveries.then(() => app.close()),
  };

  app.addContentTypeParser('*', { parseAs: 'string' }, (_, text, done) => done(null, text));
  for (const [name, handle] of Object.entries(routesOf(books, standIn))) {
    const [method, path] = name.split(' ');
    const handler = (request, reply) => {
      const key = request.headers['idempotency-key'] ?? randomUUID();
      if (!answers.has(key)) answers.set(key, answerOf(handle, request));
      const [status, body] = answers.get(key);
      if (standIn.losesAnswers) request.socket.destroy();
      return reply.code(status).type('application/json').send(body);
    };
    app.route({ method, url: `/v1${path}`, handler });
  }
  // Following the onboarding link is all that it takes to be approved.
  app.get('/onboarding', async ({ query }, reply) => {
    books.setChargesEnabled(query.account, true);
    await deliveries;
    return reply.redirect(query.return_url);
  });

  standIn.settings = { ...keys, apiUrl: await app.listen({ host: '127.0.0.1', port: 0 }) };
  return standIn;
}
