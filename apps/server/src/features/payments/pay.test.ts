import { randomUUID } from 'node:crypto';
import { getCheckout } from '@bike-repair/core/contract/checkout';
import * as action from '@bike-repair/core/contract/order-actions';
import { giveUpPayment, pay } from '@bike-repair/core/contract/payments';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { aCard, anOrder, payFor, quoteOf550 } from '#test/orders.js';
import {
  aQuotedOrder,
  cardThatLosesItsEvent,
  declinedCard,
  documentsOf,
  netAtProvider,
  walletNobodyApproves,
} from '#test/payments.js';
import { aCustomer } from '#test/people.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const paying = (quote, details) => ({
  kind: 'quote',
  quoteId: quote.id,
  method: aCard(),
  ...details,
});

test('paying charges exactly the quote, whatever amount the request names', async () => {
  const { order, payQuote, read } = await aQuotedOrder(server);

  const payment = await payQuote({ amountOre: 1 });

  expect(payment).toMatchObject({ state: 'succeeded', amountOre: 55_000, currency: 'DKK' });
  expect(payment.providerRef).toMatch(/^ch_/);
  expect(await netAtProvider(server, order)).toBe(55_000);
  const paid = await read();
  expect(paid).toMatchObject({ status: 'in_repair', quotes: [{ state: 'accepted' }] });
  expect(documentsOf(paid, 'receipt')).toMatchObject([{ totalOre: 55_000, subjectId: payment.id }]);
});

test('a declined card leaves the quote open for another try', async () => {
  const { payQuote, read } = await aQuotedOrder(server);

  expect(await payQuote(declinedCard)).toMatchObject({
    state: 'failed',
    failureCode: 'card_declined',
  });
  expect(await read()).toMatchObject({ status: 'quote_sent', quotes: [{ state: 'sent' }] });

  const wallet = await payQuote({ method: { type: 'wallet', token: 'from-the-phone' } });
  expect(wallet.state).toBe('succeeded');
});

test.each([
  ['settled', {}],
  ['still pending', cardThatLosesItsEvent],
])('paying again with a new key after a lost reply charges once (%s)', async (_, method) => {
  const { order, quote, customer, payQuote, read } = await aQuotedOrder(server);
  await payQuote(method);

  expect(await customer.refusedOn(order, pay, paying(quote))).toMatchObject({ status: 409 });

  await server.runJobs();
  expect(await netAtProvider(server, order)).toBe(55_000);
  expect(documentsOf(await read(), 'receipt')).toHaveLength(1);
});

test('of ten payments at once, one is charged', async () => {
  const { order, quote, customer } = await aQuotedOrder(server);
  const send = () => customer.send(pay, { params: order, body: paying(quote) });

  const answers = await Promise.all(Array.from({ length: 10 }, send));

  expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  expect(await netAtProvider(server, order)).toBe(55_000);
});

test('a key is required, and repeating it gives the first answer', async () => {
  const { order, quote, customer } = await aQuotedOrder(server);
  const request = { params: order, body: paying(quote), key: randomUUID() };

  const keyless = await customer.refused(pay, { ...request, key: null });
  expect(keyless.code).toBe('idempotency_key_required');
  expect(await customer.call(pay, request)).toEqual(await customer.call(pay, request));
});

test('nothing of the card is stored, not even in a hash', async () => {
  const { order, quote, customer } = await aQuotedOrder(server);
  const key = randomUUID();
  const payBy = (method) =>
    customer.call(pay, { params: order, key, body: paying(quote, { method }) });

  const first = await payBy(aCard('5019717010103742'));
  expect(await payBy({ ...aCard('5555555555554444'), cvc: '987' })).toEqual(first);

  const tables = await server.db('pg_tables').where({ schemaname: 'public' }).pluck('tablename');
  expect(tables).toContain('local_charges');
  for (const table of tables) {
    const rows = server.db({ t: table }).whereRaw(`t::text like '%5019717010103742%'`);
    expect(await rows).toEqual([]);
  }
});

test('a mistyped card is refused at its field, without being repeated', async () => {
  const { order, quote, customer, read } = await aQuotedOrder(server);
  const method = { ...aCard('4242 4242'), expMonth: 13, cvc: '1' };

  const problem = await customer.refusedOn(order, pay, paying(quote, { method }));

  expect(Object.keys(problem.fields)).toEqual(['method.number', 'method.expMonth', 'method.cvc']);
  expect(JSON.stringify(problem)).not.toContain('4242');
  expect((await read()).payments).toEqual([]);
});

test('while a payment is pending, its quote and the return stay as they are', async () => {
  const { order, quote, customer, staff, manager, payQuote } = await aQuotedOrder(server);
  await payQuote(walletNobodyApproves);

  const refusals = [
    await customer.refusedOn(quote, action.declineQuote),
    await staff.refusedOn(quote, action.declineQuote, { note: 'Phoned.' }),
    await staff.refusedOn(order, sendQuote, { ...quoteOf550, replaces: quote.id }),
    await customer.refusedOn(order, action.chooseReturn, { returnMethod: 'self_collect' }),
    await manager.refusedOn(order, action.close, { reason: 'Abandoned.' }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(Array(5).fill('payment_pending'));
});

test('the customer gives up an unfinished payment and pays another way', async () => {
  const { customer, payQuote } = await aQuotedOrder(server);
  const unfinished = await payQuote(walletNobodyApproves);
  expect(unfinished).toMatchObject({ state: 'pending', needsAction: true });

  const givenUp = await customer.on(unfinished, giveUpPayment);

  expect(givenUp).toMatchObject({ state: 'failed', failureCode: 'cancelled', needsAction: false });
  expect((await payQuote()).state).toBe('succeeded');
});

test('giving up a payment that has gone through settles it', async () => {
  const { customer, payQuote, read } = await aQuotedOrder(server);
  const payment = await payQuote(cardThatLosesItsEvent);

  expect((await customer.on(payment, giveUpPayment)).state).toBe('succeeded');
  expect((await read()).status).toBe('in_repair');
});

test('only the order’s own customer pays, and only its own quotes', async () => {
  const { order, quote, customer, manager, payQuote } = await aQuotedOrder(server);
  const other = await aQuotedOrder(server, { customer });
  const stranger = await aCustomer(server);

  expect((await manager.refusedOn(order, pay, paying(quote))).status).toBe(403);
  expect((await stranger.refusedOn(order, pay, paying(quote))).status).toBe(404);
  expect((await stranger.refusedOn(order, getCheckout)).status).toBe(404);
  expect((await customer.refusedOn(order, pay, paying(other.quote))).status).toBe(404);
  const payment = await payQuote(walletNobodyApproves);
  expect((await stranger.refusedOn(payment, giveUpPayment)).status).toBe(404);
});

test('the return fee is payable only after a fresh choice of delivery, and once', async () => {
  const { order, quote, customer, staff } = await aQuotedOrder(server);
  const tryFee = () => customer.refusedOn(order, pay, { kind: 'return_fee', method: aCard() });
  expect((await tryFee()).status).toBe(409);
  await customer.on(quote, action.declineQuote);
  expect((await tryFee()).status).toBe(409);

  await customer.on(order, action.chooseReturn, { returnMethod: 'delivery' });
  expect((await staff.refusedOn(order, action.markReady)).status).toBe(409);
  expect(await payFor(customer, order)).toMatchObject({ amountOre: 25_000, state: 'succeeded' });

  expect((await tryFee()).status).toBe(409);
  expect((await staff.refusedOn(order, sendQuote, quoteOf550)).code).toBe('return_fee_kept');
  expect((await staff.on(order, action.markReady)).status).toBe('ready');
});

test('collecting after a decline costs nothing', async () => {
  const { order, customer } = await anOrder(server, 'awaiting_return_choice');
  const chosen = await customer.on(order, action.chooseReturn, { returnMethod: 'self_collect' });
  expect(chosen).toMatchObject({ status: 'ready_for_collection', payments: [] });
});
