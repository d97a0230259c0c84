import { bookOrder } from '@bike-repair/core/contract/booking';
import {
  getCheckout,
  getClientSecret,
  getPaymentAccount,
  startOnboarding,
} from '@bike-repair/core/contract/checkout';
import { pay, refundPayment } from '@bike-repair/core/contract/payments';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { stripePaymentProvider } from '#adapters/payments/stripe-provider.ts';
import { aBooking, aCard } from '#test/orders.js';
import { aQuotedOrder, documentsOf, reconcile } from '#test/payments.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { aStripeMethod } from '#test/stripe/books.js';
import { startStripe } from '#test/stripe/stand-in.js';
import { useServer } from '#test/use-server.js';

const stripe = await startStripe();
const server = useServer({ adapters: { paymentProvider: stripePaymentProvider(stripe.settings) } });
beforeEach(() => {
  server.services.config.publicUrl = 'https://repair.example';
  Object.assign(stripe, { serverUrl: server.url, losesEvents: false, losesAnswers: false });
});
afterAll(() => stripe.stop());

async function onboard({ manager }) {
  const { url } = await manager.call(startOnboarding);
  await fetch(url, { redirect: 'manual' });
  return new URL(url).searchParams.get('account');
}

async function aStripeOrder() {
  const workshop = await aWorkshop(server);
  const account = await onboard(workshop);
  const cast = await aQuotedOrder(server, { workshop });
  return {
    ...cast,
    account,
    payAs: (outcome) => cast.payQuote({ method: aStripeMethod(outcome) }),
    read: () => stripe.delivered().then(cast.read),
    intents: () => stripe.books.intents.filter((intent) => intent.account === account),
  };
}

test('a workshop takes bookings only once it can take money', async () => {
  const workshop = await aWorkshop(server);
  const customer = await aCustomer(server);
  const body = await aBooking(customer, workshop);
  const state = async () => (await workshop.manager.call(getPaymentAccount)).state;
  expect(await state()).toBe('missing');
  expect((await workshop.staff.refused(startOnboarding)).status).toBe(403);

  await workshop.manager.call(startOnboarding);
  expect(await state()).toBe('incomplete');
  await customer.refused(bookOrder, { body });

  const account = await onboard(workshop);
  expect((await customer.call(bookOrder, { body })).status).toBe('requested');
  expect(await state()).toBe('ready');
  const { accounts, domains } = stripe.books;
  expect(accounts.filter((each) => each.metadata.workshopId === workshop.id)).toHaveLength(1);
  expect(domains.filter((each) => each.account === account)).toMatchObject([
    { domain_name: 'repair.example' },
  ]);
});

test('the money goes to the workshop’s account, and the webhook starts the repair', async () => {
  const { order, customer, account, payAs, intents, read } = await aStripeOrder();
  const { publishableKey } = stripe.settings;
  expect(await customer.on(order, getCheckout)).toEqual({
    provider: 'stripe',
    publishableKey,
    account,
  });

  expect(await payAs('poor')).toMatchObject({ state: 'failed', failureCode: 'insufficient_funds' });
  await payAs('approved');

  expect((await read()).status).toBe('in_repair');
  expect(intents()[0]).toMatchObject({ amount: 55_000, currency: 'dkk', status: 'succeeded' });
});

test.each([
  [true, { state: 'succeeded' }],
  [false, { state: 'failed', failureCode: 'not_approved' }],
])('3-D Secure holds the payment until the customer answers (%s)', async (approves, outcome) => {
  const { customer, payAs, read } = await aStripeOrder();
  const payment = await payAs('challenged');
  expect(payment).toMatchObject({ state: 'pending', needsAction: true });
  expect((await (await aCustomer(server)).refusedOn(payment, getClientSecret)).status).toBe(404);

  const { clientSecret } = await customer.on(payment, getClientSecret);
  stripe.books.authenticate(clientSecret, approves);

  expect((await read()).payments).toMatchObject([outcome]);
});

test('with answer and event both lost, the charge is found after its key has expired', async () => {
  const { payAs, intents, read } = await aStripeOrder();
  Object.assign(stripe, { losesAnswers: true, losesEvents: true });
  expect(await payAs('approved')).toMatchObject({ state: 'pending', providerRef: null });

  stripe.losesAnswers = false;
  stripe.forgetIdempotencyKeys();
  await reconcile(server);

  expect((await read()).status).toBe('in_repair');
  expect(intents()).toHaveLength(1);
});

test('only a fresh, signed event about the very charge settles a payment', async () => {
  const { payAs, read } = await aStripeOrder();
  stripe.losesEvents = true;
  await payAs('approved');
  const event = stripe.events.at(-1);
  const about = (changes) => ({ ...event, data: { object: { ...event.data.object, ...changes } } });
  const statusOf = async (...delivery) => (await stripe.deliver(...delivery)).status;

  expect(await statusOf(event, { secret: 'whsec_other' })).toBe(400);
  expect(await statusOf(event, { timestamp: Math.floor(Date.now() / 1000) - 600 })).toBe(400);
  const unrelated = [
    { ...event, account: 'acct_other' },
    { ...event, livemode: true },
    about({ id: 'pi_other' }),
    about({ amount: 400 }),
    about({ metadata: {} }),
  ];
  for (const other of unrelated) expect(await statusOf(other)).toBe(204);
  expect((await read()).status).toBe('quote_sent');

  await stripe.deliver(event);
  expect((await read()).status).toBe('in_repair');
});

test('card numbers, spent tokens and totals below the minimum are turned away', async () => {
  const { order, quote, customer, staff, payQuote, intents } = await aStripeOrder();

  const byCard = { kind: 'quote', quoteId: quote.id, method: aCard() };
  expect((await customer.refusedOn(order, pay, byCard)).code).toBe('payment_method_not_offered');
  const spent = await payQuote({ method: { type: 'stripe', token: 'unknown' } });
  expect(spent).toMatchObject({ state: 'failed', failureCode: 'provider_error' });
  const tiny = await staff.refusedOn(order, sendQuote, {
    items: [{ text: 'Cap', amountOre: 399 }],
  });
  expect(tiny.fields.items).toMatch(/at least 4\skr/);
  expect(intents()).toEqual([]);
});

test('refunds get one credit note each, also those made in Stripe’s dashboard', async () => {
  const { manager, account, payAs, read } = await aStripeOrder();
  const payment = await payAs('approved');
  await stripe.delivered();

  await manager.on(payment, refundPayment, { amountOre: 5000 });
  stripe.books.createRefund(account, { payment_intent: payment.providerRef, amount: 50_000 });
  await stripe.deliver(stripe.events.at(-1));

  const order = await read();
  expect(order.payments).toMatchObject([{ state: 'refunded' }]);
  expect(documentsOf(order, 'credit_note')).toMatchObject([
    { totalOre: 5000 },
    { totalOre: 50_000 },
  ]);
});

test('a disputed payment reaches the manager once, and nobody else', async () => {
  const { order, manager, account, payAs, read } = await aStripeOrder();
  const payment = await payAs('approved');
  await read();
  const data = { object: { id: 'du_1', payment_intent: payment.providerRef } };
  const event = { ...stripe.events.at(-1), type: 'charge.dispute.created', data };
  const told = () =>
    server.db('notifications').where({ orderId: order.id, title: 'A payment is disputed' });

  await stripe.deliver({ ...event, account: 'acct_other' });
  expect(await told()).toEqual([]);
  await Promise.all([1, 2].map(() => stripe.deliver({ ...event, account })));
  await server.runJobs();

  expect(await told()).toMatchObject([{ userId: manager.id, body: expect.stringMatching(/550/) }]);
  expect(server.mails.filter(({ to }) => to === manager.email)).toHaveLength(1);
});

test('a workshop that Stripe stops, or that disconnects, is not paid', async () => {
  const { order, quote, customer, manager, account } = await aStripeOrder();
  const body = { kind: 'quote', quoteId: quote.id, method: aStripeMethod() };

  stripe.books.setChargesEnabled(account, false);
  await stripe.delivered();
  expect((await customer.refusedOn(order, pay, body)).code).toBe('workshop_cannot_take_payments');

  await stripe.deliver({ ...stripe.events.at(-1), type: 'account.application.deauthorized' });
  expect(await manager.call(getPaymentAccount)).toEqual({ state: 'missing' });
});
