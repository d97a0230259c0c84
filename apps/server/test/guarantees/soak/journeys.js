import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { bookOrder } from '@bike-repair/core/contract/booking';
import * as action from '@bike-repair/core/contract/order-actions';
import { getOrder } from '@bike-repair/core/contract/orders';
import { giveUpPayment, pay, refundPayment } from '@bike-repair/core/contract/payments';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { aCard, anAppointment, quoteOf550 } from '#test/orders.js';

const dropoff = { handover: 'self_dropoff', pickupAddressId: null };

/** An order's people and their steps. `told` keeps all that the servers acknowledged. */
function stepsFor({ send, clock, customer, workshop, number, onWaiting }, told) {
  const { staff, driver, manager } = workshop;

  async function call(person, endpoint, body, id = told.id) {
    const answer = await send(person, endpoint, id, body);
    assert.ok(answer.status < 300, `${endpoint.path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  async function take(person, endpoint, body, id) {
    const answer = await call(person, endpoint, body, id);
    told.ids.push(answer.events?.at(-1).id ?? answer.id);
    if (endpoint !== refundPayment) told.commands++;
    return answer;
  }

  /** Taps Pay twice at once, with two keys, until the order shows that it is paid. */
  async function payUp(subject, card) {
    const body = { ...subject, method: aCard(card) };
    const taps = await Promise.all([1, 2].map(() => send(customer, pay, told.id, body)));
    const made = taps.filter(({ status }) => status === 201).map((tap) => tap.body);
    assert.ok(made.length > 0, `Both taps were refused: ${JSON.stringify(taps[0].body)}`);
    told.ids.push(...made.map(({ id }) => id));

    for (let payments = made; ; { payments } = await call(customer, getOrder)) {
      const paid = payments.find(({ applied }) => applied);
      const pending = payments.find(({ state }) => state === 'pending');
      if (paid) return paid;
      if (!pending) return payUp(subject);
      onWaiting();
      // Some lose patience, and the others leave it to reconciliation.
      if (number % 3 === 0) await call(customer, giveUpPayment, {}, pending.id);
      await sleep(2000);
    }
  }

  const firstCard = { 7: '4000000000000002', 11: '4000000000000077' }[number % 23];
  return {
    async book(details) {
      const body = { ...customer.booking, workshopId: workshop.id, ...details };
      told.id = (await take(customer, bookOrder, body)).id;
    },
    byCustomer: (...step) => take(customer, ...step),
    byStaff: (...step) => take(staff, ...step),
    pay: (subject) => payUp(subject, firstCard),
    refund: ({ id }, amountOre) => take(manager, refundPayment, { amountOre }, id),
    async drive(schedule, ...onTheRoad) {
      await take(staff, schedule, anAppointment({ clock }, driver));
      for (const step of onTheRoad) await take(driver, step);
    },
  };
}

async function quoted(order, { deliveryIncludedOre, ...details }) {
  await order.book(details);
  await order.byStaff(action.accept);
  if (!details.handover) await order.drive(action.schedulePickup, action.pickUp);
  await order.byStaff(action.receive);
  return order.byStaff(sendQuote, { ...quoteOf550, deliveryIncludedOre });
}

async function fetchedAndDelivered(order) {
  const quote = await quoted(order, { deliveryIncludedOre: 10_000 });
  await order.pay({ kind: 'quote', quoteId: quote.id });
  await order.byStaff(action.markReady);
  await order.drive(action.scheduleReturn, action.dispatch, action.deliver);
  return { status: 'delivered', netOre: 55_000 };
}

async function collectedAndPartlyRefunded(order) {
  const quote = await quoted(order, { ...dropoff, returnMethod: 'self_collect' });
  const payment = await order.pay({ kind: 'quote', quoteId: quote.id });
  await order.refund(payment, 5000);
  await order.byStaff(action.markReady);
  await order.byStaff(action.handOver, { note: 'Known customer.' });
  return { status: 'collected', netOre: 40_000 };
}

async function declinedAndReturnFeeRefunded(order) {
  const quote = await quoted(order, { deliveryIncludedOre: 10_000 });
  await order.byCustomer(action.declineQuote, {}, quote.id);
  await order.byCustomer(action.chooseReturn, { returnMethod: 'delivery' });
  await order.pay({ kind: 'return_fee' });
  await order.byCustomer(action.chooseReturn, { returnMethod: 'self_collect' });
  await order.byStaff(action.handOver, { note: 'Known customer.' });
  return { status: 'collected', netOre: 0 };
}

async function cancelled(order) {
  await order.book();
  await order.byCustomer(action.cancel);
  return { status: 'cancelled', netOre: 0 };
}

const journeys = [
  ...Array(4).fill(fetchedAndDelivered),
  ...Array(4).fill(collectedAndPartlyRefunded),
  declinedAndReturnFeeRefunded,
  cancelled,
];

/** Takes one order to its end. Returns what its people were told, and what it must have cost. */
export async function travel(cast) {
  const told = { id: undefined, ids: [], commands: 0 };
  const ending = await journeys[cast.number % journeys.length](stepsFor(cast, told));
  return { ...told, ...ending };
}
