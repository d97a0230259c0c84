import * as action from '@bike-repair/core/contract/order-actions';
import { pay } from '@bike-repair/core/contract/payments';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { aCard, anOrder, payFor, quoteOf550 } from '#test/orders.js';
import { declinedCard, documentsOf } from '#test/payments.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const work = { items: [{ text: 'New chain', amountOre: 20_000 }] };
const withDelivery = { ...work, deliveryIncludedOre: 10_000 };
const inPerson = { handover: 'self_dropoff', returnMethod: 'self_collect' };

async function aBicycleToQuote(given) {
  const cast = await anOrder(server, 'at_workshop', given);
  const { order, staff, customer, read } = cast;
  return {
    ...cast,
    send: (body) => staff.on(order, sendQuote, body),
    whyNotSent: async (body) => (await staff.refusedOn(order, sendQuote, body)).code,
    whyNotPaid: async ({ id }) =>
      (await customer.refusedOn(order, pay, { kind: 'quote', quoteId: id, method: aCard() })).code,
    choose: (returnMethod) => customer.on(order, action.chooseReturn, { returnMethod }),
    states: async () => (await read()).quotes.map(({ state }) => state),
  };
}

test('a quote’s total is its items plus delivery, and it comes with a document', async () => {
  const { send, read } = await aBicycleToQuote();
  const quote = await send({ ...quoteOf550, totalOre: 1 });

  expect(quote).toMatchObject({ totalOre: 55_000, state: 'sent' });
  expect(documentsOf(await read(), 'quote')).toMatchObject([{ subjectId: quote.id }]);
});

test.each([0, -100, 12.5, 10_000_001, '300'])('an amount of %j is refused', async (amountOre) => {
  const { order, staff } = await aBicycleToQuote(inPerson);
  const { fields } = await staff.refusedOn(order, sendQuote, { items: [{ text: 'A', amountOre }] });
  expect(Object.keys(fields)).toEqual(['items.0.amountOre']);
});

test('totals, items and quotes each have their limit', async () => {
  const { send, whyNotSent } = await aBicycleToQuote(inPerson);
  const items = (count, amountOre) => ({ items: Array(count).fill({ text: 'Spoke', amountOre }) });

  expect(await whyNotSent(items(2, 5_000_001))).toBe('total_too_high');
  expect(await whyNotSent(items(51, 100))).toBe('invalid_input');
  expect(await whyNotSent(items(0))).toBe('invalid_input');
  for (let sent = 0; sent < 20; sent++) await send(items(50, 200_000));
  expect(await whyNotSent(work)).toBe('too_many_quotes');
});

test('a quote’s optional fields may be sent as null', async () => {
  const { send } = await aBicycleToQuote(inPerson);
  const quote = await send({ ...work, alternativeTo: null, replaces: null, photos: null });
  expect(quote).toMatchObject({ totalOre: 20_000, photos: [] });
});

test('the repair waits until every quote is answered', async () => {
  const { customer, send, read } = await aBicycleToQuote();
  const first = await send(withDelivery);
  const second = await send(work);

  await payFor(customer, first);
  expect((await read()).status).toBe('quote_sent');
  expect((await customer.on(second, action.declineQuote)).status).toBe('in_repair');
  expect((await customer.refusedOn(second, action.declineQuote)).status).toBe(409);
});

test('more work that is found holds the bicycle until it is answered', async () => {
  const { order, customer, staff } = await anOrder(server, 'in_repair');
  const more = await staff.on(order, sendQuote, work);

  expect((await staff.refusedOn(order, action.markReady)).status).toBe(409);
  await payFor(customer, more);
  expect(documentsOf(await staff.on(order, action.markReady), 'receipt')).toHaveLength(2);
});

describe('delivery', () => {
  test('is charged once, and paid first', async () => {
    const { customer, send, whyNotSent, whyNotPaid } = await aBicycleToQuote();
    expect(await whyNotSent(work)).toBe('delivery_missing');
    const first = await send(withDelivery);
    const extra = await send(work);

    expect(await whyNotSent(withDelivery)).toBe('delivery_charged_twice');
    expect(await whyNotPaid(extra)).toBe('pay_delivery_first');
    await payFor(customer, first);
    expect(await whyNotSent(withDelivery)).toBe('delivery_charged_twice');
    expect((await payFor(customer, extra)).state).toBe('succeeded');
  });

  test('cannot be charged where nothing is transported', async () => {
    const { whyNotSent } = await aBicycleToQuote(inPerson);
    expect(await whyNotSent(withDelivery)).toBe('no_transport');
  });

  test('once declined, leaves a quote that staff are told to replace', async () => {
    const { customer, staff, send, whyNotPaid, states } = await aBicycleToQuote();
    const first = await send(withDelivery);
    const extra = await send(work);

    await customer.on(first, action.declineQuote);

    expect(await whyNotPaid(extra)).toBe('quote_lacks_delivery');
    const hints = server
      .db('notifications')
      .where({ userId: staff.id })
      .whereLike('body', '%Replace it%');
    expect(await hints).toHaveLength(1);
    await payFor(customer, await send({ ...withDelivery, replaces: extra.id }));
    expect(await states()).toEqual(['declined', 'withdrawn', 'accepted']);
  });

  test('after a paid quote, is for staff to grant, and only if it was paid for', async () => {
    const { order, customer, staff, send, choose } = await aBicycleToQuote();
    const delivery = { returnMethod: 'delivery' };
    await payFor(customer, await send(withDelivery));
    await choose('self_collect');

    expect((await customer.refusedOn(order, action.chooseReturn, delivery)).status).toBe(409);
    expect(await staff.on(order, action.chooseReturn, delivery)).toMatchObject(delivery);

    const unpaid = await anOrder(server, 'in_repair', { returnMethod: 'self_collect' });
    expect((await unpaid.staff.refusedOn(unpaid.order, action.chooseReturn, delivery)).status).toBe(
      409,
    );
  });
});

describe('alternatives', () => {
  test('only one can be paid, and all or none carry delivery', async () => {
    const { customer, send, whyNotSent, whyNotPaid, states } = await aBicycleToQuote();
    const cheap = await send(withDelivery);
    const dear = await send({ ...quoteOf550, alternativeTo: cheap.id });
    expect(await whyNotSent({ ...work, alternativeTo: dear.id })).toBe(
      'alternatives_differ_in_delivery',
    );

    await payFor(customer, cheap);

    expect(await whyNotPaid(dear)).toBe('alternative_paid');
    expect(await states()).toEqual(['accepted', 'sent']);
  });

  test('are declined along with a payment, but only one that succeeds', async () => {
    const { customer, send, states } = await aBicycleToQuote();
    const cheap = await send(withDelivery);
    await send({ ...quoteOf550, alternativeTo: cheap.id });
    await send(work);

    await payFor(customer, cheap, { declineAlternatives: true, ...declinedCard });
    expect(await states()).toEqual(['sent', 'sent', 'sent']);
    await payFor(customer, cheap, { declineAlternatives: true });
    expect(await states()).toEqual(['accepted', 'declined', 'sent']);
  });

  test('that no longer fit the return are replaced in one step', async () => {
    const given = { returnMethod: 'self_collect' };
    const { send, choose, states } = await aBicycleToQuote(given);
    const cheap = await send(work);
    await send({ ...work, alternativeTo: cheap.id });
    await choose('delivery');

    await send({ ...withDelivery, replaces: cheap.id });

    expect(await states()).toEqual(['withdrawn', 'withdrawn', 'sent']);
  });
});

test('a replacement takes the old quote’s place, which can no longer be answered', async () => {
  const { customer, send, whyNotSent, whyNotPaid, states } = await aBicycleToQuote();
  const mistaken = await send(withDelivery);
  const other = await send({ ...withDelivery, alternativeTo: mistaken.id });

  const mended = await send({ ...quoteOf550, replaces: mistaken.id });

  expect(mended.groupId).toBe(other.groupId);
  expect(await states()).toEqual(['withdrawn', 'sent', 'sent']);
  expect(await whyNotPaid(mistaken)).toBe('quote_not_open');
  expect((await customer.refusedOn(mistaken, action.declineQuote)).code).toBe('quote_not_open');
  expect(await whyNotSent({ ...quoteOf550, replaces: mistaken.id })).toBe('quote_not_open');
});

test('another order’s quote can be neither named nor declined', async () => {
  const { customer, whyNotSent } = await aBicycleToQuote();
  const [foreign] = (await anOrder(server, 'quote_sent')).order.quotes;

  expect(await whyNotSent({ ...withDelivery, replaces: foreign.id })).toBe('not_found');
  expect(await whyNotSent({ ...withDelivery, alternativeTo: foreign.id })).toBe('not_found');
  expect((await customer.refusedOn(foreign, action.declineQuote)).status).toBe(404);
});

test('staff record a decline only with a note, and may then quote again', async () => {
  const { staff, send, choose, read } = await aBicycleToQuote();
  const quote = await send(withDelivery);

  expect((await staff.refusedOn(quote, action.declineQuote)).fields).toHaveProperty('note');
  await staff.on(quote, action.declineQuote, { note: 'Said no on the phone.' });
  await choose('delivery');
  await send(withDelivery);

  expect(await read()).toMatchObject({ status: 'quote_sent', returnFee: null });
});

test('no repair sends the bicycle back free, with a report', async () => {
  const { order, staff } = await aBicycleToQuote();
  const returned = await staff.on(order, action.noRepair, { reason: 'Nothing is wrong with it.' });

  expect(returned).toMatchObject({ status: 'ready', payments: [] });
  expect(documentsOf(returned, 'report')).toHaveLength(1);
});

test('closing an order withdraws its open quotes', async () => {
  const { order, manager } = await anOrder(server, 'quote_sent');
  const closed = await manager.on(order, action.close, { reason: 'Abandoned.' });
  expect(closed).toMatchObject({ status: 'collected', quotes: [{ state: 'withdrawn' }] });
});
