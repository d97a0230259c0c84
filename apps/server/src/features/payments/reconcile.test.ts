import * as action from '@bike-repair/core/contract/order-actions';
import { giveUpPayment } from '@bike-repair/core/contract/payments';
import pg from 'pg';
import { orderChannel } from '#features/orders/index.ts';
import {
  aQuotedOrder,
  cardThatLosesItsEvent,
  declinedCard,
  documentsOf,
  netAtProvider,
  reconcile,
  walletNobodyApproves,
} from '#test/payments.js';
import { useServer } from '#test/use-server.js';
import { handleProviderEvent } from './provider-events.ts';

const server = useServer();
const provider = () => server.services.paymentProvider;
const chargeOf = (payment) => provider().findCharge(payment, null);
const tell = (charge) =>
  handleProviderEvent(server.services, { type: 'charge', account: null, charge });
afterEach(() => jest.restoreAllMocks());

/** The next request times out on its way. The returned function lets it arrive after all. */
function delayNextCharge() {
  const spy = jest.spyOn(provider(), 'createCharge').mockRejectedValueOnce(new Error('Timed out'));
  return () => provider().createCharge(spy.mock.calls[0][0]);
}

async function sweepAfter(minutes) {
  server.clock.advanceMinutes(minutes);
  await reconcile(server);
}

test.each([
  ['an early look', () => server.runJobs()],
  ['the sweep, should that job be lost', () => reconcile(server)],
])('a lost event is made up for by %s', async (_, catchUp) => {
  const { payQuote, read } = await aQuotedOrder(server);
  expect((await payQuote(cardThatLosesItsEvent)).state).toBe('pending');
  expect((await read()).status).toBe('quote_sent');

  await catchUp();

  expect(await read()).toMatchObject({ status: 'in_repair', payments: [{ state: 'succeeded' }] });
});

test('events that come again, or out of order, change nothing', async () => {
  const { order, customer, payQuote, read } = await aQuotedOrder(server);
  const failed = await chargeOf(await payQuote(declinedCard));
  const succeeded = await chargeOf(await payQuote());
  const before = await read();

  const stale = ['failed', 'processing'].map((status) => ({ ...succeeded, status }));
  await Promise.all([succeeded, failed, succeeded, ...stale].map(tell));

  expect(await read()).toEqual(before);
  expect(documentsOf(before, 'receipt')).toHaveLength(1);
  const pushes = { userId: customer.id, orderId: order.id, status: 'in_repair' };
  expect(await server.db('notifications').where(pushes)).toHaveLength(1);
});

test('an event and two sweeps at once give one receipt', async () => {
  const { payQuote, read } = await aQuotedOrder(server);
  const charge = await chargeOf(await payQuote(cardThatLosesItsEvent));

  await Promise.all([tell(charge), reconcile(server), reconcile(server)]);

  expect(documentsOf(await read(), 'receipt')).toHaveLength(1);
});

test('after a timeout the charge is found by our id, and not made again', async () => {
  const { order, payQuote, read } = await aQuotedOrder(server);
  const arrive = delayNextCharge();
  expect(await payQuote(cardThatLosesItsEvent)).toMatchObject({
    state: 'pending',
    providerRef: null,
  });
  const charge = await arrive();

  await reconcile(server);

  expect((await read()).payments).toMatchObject([{ state: 'succeeded', providerRef: charge.id }]);
  expect(await netAtProvider(server, order)).toBe(55_000);
});

test('a payment whose charge never appears fails after a grace period', async () => {
  const { payQuote, read } = await aQuotedOrder(server);
  delayNextCharge();
  await payQuote();

  await sweepAfter(1);
  expect((await read()).payments).toMatchObject([{ state: 'pending' }]);
  await sweepAfter(1);
  expect((await read()).payments).toMatchObject([{ state: 'failed', failureCode: 'timed_out' }]);
});

test('a provider that cannot be reached fails no payment', async () => {
  const { customer, payQuote, read } = await aQuotedOrder(server);
  delayNextCharge();
  const payment = await payQuote();
  jest.spyOn(provider(), 'findCharge').mockRejectedValue(new Error('Unreachable'));
  jest.spyOn(server.services.log, 'error').mockReturnValue();

  await sweepAfter(45);

  expect((await customer.refusedOn(payment, giveUpPayment)).status).toBe(503);
  expect((await read()).payments).toMatchObject([{ state: 'pending' }]);
});

test('a payment left for 30 minutes is cancelled at the provider', async () => {
  const { payQuote, read } = await aQuotedOrder(server);
  const payment = await payQuote(walletNobodyApproves);

  await sweepAfter(29);
  expect((await chargeOf(payment)).status).toBe('requires_action');
  await sweepAfter(1);
  expect((await chargeOf(payment)).status).toBe('failed');
  expect((await read()).payments).toMatchObject([{ state: 'failed', failureCode: 'timed_out' }]);
});

test('a late success pays the quote if it is still open', async () => {
  const { customer, payQuote, read } = await aQuotedOrder(server);
  const arrive = delayNextCharge();
  await customer.on(await payQuote(), giveUpPayment);

  await arrive();

  const payments = [{ state: 'succeeded', applied: true, failureCode: null }];
  expect(await read()).toMatchObject({ status: 'in_repair', payments });
});

test.each([
  ['paid another way', ({ payQuote }) => payQuote(), 55_000],
  ['declined', ({ customer, quote }) => customer.on(quote, action.declineQuote), 0],
])('a late success with a lost event is refunded once the quote is %s', async (_, answer, net) => {
  const cast = await aQuotedOrder(server);
  const arrive = delayNextCharge();
  await cast.payQuote(cardThatLosesItsEvent);
  await sweepAfter(2);
  await sweepAfter(1);
  await answer(cast);
  const { status } = await cast.read();

  await arrive();
  await sweepAfter(10);

  const order = await cast.read();
  expect(order.status).toBe(status);
  expect(order.payments[0]).toMatchObject({ state: 'refunded', applied: false });
  expect(documentsOf(order, 'credit_note')).toEqual([]);
  expect(await netAtProvider(server, order)).toBe(net);
});

test('a charge that appears after its payment was given up is cancelled', async () => {
  const { customer, payQuote } = await aQuotedOrder(server);
  const arrive = delayNextCharge();
  const payment = await customer.on(await payQuote(walletNobodyApproves), giveUpPayment);
  await arrive();

  await reconcile(server);

  expect(await chargeOf(payment)).toMatchObject({ status: 'failed', failureCode: 'cancelled' });
});

test('open screens hear when a payment fails', async () => {
  const { order, payQuote } = await aQuotedOrder(server);
  const charge = await chargeOf(await payQuote(walletNobodyApproves));
  const listener = new pg.Client(server.services.config.databaseUrl);
  await listener.connect();
  await listener.query(`listen ${orderChannel}`);
  const heard = new Promise((resolve) => listener.once('notification', resolve));

  await tell({ ...charge, status: 'failed', failureCode: 'not_approved' });

  expect(JSON.parse((await heard).payload).orderId).toBe(order.id);
  await listener.end();
});
