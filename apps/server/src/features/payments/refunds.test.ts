import * as action from '@bike-repair/core/contract/order-actions';
import { refundPayment } from '@bike-repair/core/contract/payments';
import { anOrder, payFor } from '#test/orders.js';
import {
  aQuotedOrder,
  declinedCard,
  documentsOf,
  netAtProvider,
  reconcile,
} from '#test/payments.js';
import { aWorkshop } from '#test/people.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const refundsAtProvider = () => jest.spyOn(server.services.paymentProvider, 'refund');
const refused = { id: null, status: 'failed' };
afterEach(() => jest.restoreAllMocks());

async function aPaidOrder(status = 'in_repair') {
  const cast = await anOrder(server, status);
  return { ...cast, payment: cast.order.payments[0] };
}

async function aPaidReturn() {
  const cast = await anOrder(server, 'awaiting_return_choice');
  const choose = (returnMethod) =>
    cast.customer.on(cast.order, action.chooseReturn, { returnMethod });
  await choose('delivery');
  return { ...cast, choose, payment: await payFor(cast.customer, cast.order) };
}

const failureNotices = (staff) =>
  server.db('notifications').where({ userId: staff.id, title: 'A refund failed' });

test('a manager refunds a part and then the rest, each with a credit note', async () => {
  const { payment, manager, read } = await aPaidOrder('delivered');

  const part = await manager.on(payment, refundPayment, { amountOre: 10_000, reason: 'Late.' });
  expect(part).toMatchObject({ state: 'succeeded', amountOre: 10_000, reason: 'Late.' });
  expect((await read()).payments).toMatchObject([{ state: 'succeeded', refundedOre: 10_000 }]);
  await manager.on(payment, refundPayment);

  const order = await read();
  expect(order).toMatchObject({ status: 'delivered', payments: [{ state: 'refunded' }] });
  expect(documentsOf(order, 'credit_note')).toMatchObject([
    { totalOre: 10_000 },
    { totalOre: 45_000 },
  ]);
  expect(await netAtProvider(server, order)).toBe(0);
  expect((await manager.refusedOn(payment, refundPayment)).code).toBe('nothing_to_refund');
});

test('refunds at once never exceed what is left', async () => {
  const { order, payment, manager } = await aPaidOrder();
  const refund = () =>
    manager.send(refundPayment, { params: payment, body: { amountOre: 20_000 } });

  const answers = await Promise.all([refund(), refund(), refund(), refund()]);

  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 422, 422]);
  expect(answers.find(({ ok }) => !ok).body.fields.amountOre).toMatch(/150\skr/);
  expect(await netAtProvider(server, order)).toBe(15_000);
});

test('only the workshop’s own manager refunds, and only money that came in', async () => {
  const { customer, staff, manager, payQuote } = await aQuotedOrder(server);
  const failed = await payQuote(declinedCard);
  const paid = await payQuote();
  const rival = (await aWorkshop(server)).manager;

  expect((await customer.refusedOn(paid, refundPayment)).status).toBe(403);
  expect((await staff.refusedOn(paid, refundPayment)).status).toBe(403);
  expect((await rival.refusedOn(paid, refundPayment)).status).toBe(404);
  expect((await manager.refusedOn(failed, refundPayment)).status).toBe(409);
});

test('a refund whose answer is lost stays pending, holds its amount, and is made once', async () => {
  const { order, payment, manager, read } = await aPaidOrder();
  const spy = refundsAtProvider().mockRejectedValueOnce(new Error('Timed out'));

  const refund = await manager.on(payment, refundPayment, { amountOre: 20_000 });
  await server.services.paymentProvider.refund(spy.mock.calls[0][0]);
  expect(refund.state).toBe('pending');
  expect(documentsOf(await read(), 'credit_note')).toEqual([]);
  expect((await manager.refusedOn(payment, refundPayment, { amountOre: 35_001 })).status).toBe(422);

  await Promise.all([reconcile(server), reconcile(server)]);
  expect(documentsOf(await read(), 'credit_note')).toHaveLength(1);
  expect(await netAtProvider(server, order)).toBe(35_000);
});

test('a failed refund gives no credit note, tells staff, and frees its amount', async () => {
  const { payment, manager, read } = await aPaidOrder();
  refundsAtProvider().mockResolvedValueOnce(refused);

  expect((await manager.on(payment, refundPayment)).state).toBe('failed');

  expect(documentsOf(await read(), 'credit_note')).toEqual([]);
  expect(await failureNotices(manager)).toHaveLength(1);
  expect(await manager.on(payment, refundPayment)).toMatchObject({ amountOre: 55_000 });
});

test('going back to self collection refunds what is left of the return fee', async () => {
  const { order, payment, manager, staff, choose, read } = await aPaidReturn();
  await manager.on(payment, refundPayment, { amountOre: 5000 });
  await staff.on(order, action.markReady);

  expect((await choose('self_collect')).status).toBe('ready_for_collection');
  await server.runJobs();

  const refunds = [{ amountOre: 5000 }, { amountOre: 20_000, automatic: true }];
  expect((await read()).payments).toMatchObject([{ state: 'refunded', refunds }]);
  expect(await netAtProvider(server, order)).toBe(0);
});

test('choosing delivery once more costs the fee again, and only that one is kept', async () => {
  const { order, customer, choose } = await aPaidReturn();
  await choose('self_collect');

  expect((await choose('delivery')).returnFee).toBe('due');
  await payFor(customer, order);
  await reconcile(server);

  expect(await netAtProvider(server, order)).toBe(25_000);
});

test('a paid quote stands when the customer goes over to collecting', async () => {
  const { order, customer } = await aPaidOrder();
  await customer.on(order, action.chooseReturn, { returnMethod: 'self_collect' });
  await reconcile(server);
  expect(await netAtProvider(server, order)).toBe(55_000);
});

test('money that is owed back is tried five times, and then left to staff', async () => {
  const { staff, choose, read } = await aPaidReturn();
  refundsAtProvider().mockResolvedValue(refused);
  await choose('self_collect');

  for (let sweep = 0; sweep < 7; sweep++) await reconcile(server);

  const [{ refunds }] = (await read()).payments;
  expect(refunds.map(({ state }) => state)).toEqual(Array(5).fill('failed'));
  expect(await failureNotices(staff)).toHaveLength(1);
});
