import { addBike } from '@bike-repair/core/contract/bikes';
import { bookOrder } from '@bike-repair/core/contract/booking';
import * as action from '@bike-repair/core/contract/order-actions';
import { getOrder } from '@bike-repair/core/contract/orders';
import { pay } from '@bike-repair/core/contract/payments';
import { addAddress } from '@bike-repair/core/contract/places';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { aCustomer, aWorkshop } from './people.js';

export const anAddress = (customer, details) =>
  customer.call(addAddress, {
    body: { line: 'Nørregade 12B, 3. th.', postalCode: '8000', country: 'dk', ...details },
  });

/** The body of a booking with pickup and delivery, for a new bicycle and address. */
export async function aBooking(customer, workshop, details) {
  const bike = await customer.call(addBike, { body: { label: 'Blue city bike', type: 'city' } });
  return {
    workshopId: workshop.id,
    bikeId: bike.id,
    fault: 'The rear brake does not grip.',
    handover: 'pickup',
    pickupAddressId: (await anAddress(customer)).id,
    returnMethod: 'delivery',
    ...details,
  };
}

/** 300 kr and 150 kr of work, and 100 kr for delivery. */
export const quoteOf550 = {
  items: [
    { text: 'Brake pads', amountOre: 30_000 },
    { text: 'Adjust gears', amountOre: 15_000 },
  ],
  deliveryIncludedOre: 10_000,
};

export const aCard = (number = '4242 4242 4242 4242') => ({
  type: 'card',
  number,
  expMonth: 12,
  expYear: 2040,
  cvc: '123',
});

/** Pays a quote, or an order's return fee. An approved card is settled when this returns. */
export function payFor(customer, quoteOrOrder, details) {
  const { id, orderId } = quoteOrOrder;
  const subject = orderId ? { kind: 'quote', quoteId: id } : { kind: 'return_fee' };
  return customer.on({ id: orderId ?? id }, pay, { ...subject, method: aCard(), ...details });
}

export function anAppointment(server, driver) {
  const start = server.clock.now();
  return { driverId: driver.id, start, end: new Date(+start + 2 * 3_600_000) };
}

/** For each status: the status before it, and the step that leads on from there. */
function pathFor(server, { order, customer, staff, driver }) {
  const pickup = order.handover === 'pickup';
  const delivery = order.returnMethod === 'delivery';
  const take = (who, endpoint, body) => () => who.on(order, endpoint, body);
  const firstQuote = async () => (await customer.on(order, getOrder)).quotes[0];
  const appointment = anAppointment(server, driver);
  const quote = { ...quoteOf550, ...(!delivery && { deliveryIncludedOre: 0 }) };
  return {
    accepted: ['requested', take(staff, action.accept)],
    rejected: ['requested', take(staff, action.reject, { reason: 'We are fully booked.' })],
    cancelled: ['requested', take(customer, action.cancel)],
    pickup_scheduled: ['accepted', take(staff, action.schedulePickup, appointment)],
    picked_up: ['pickup_scheduled', take(driver, action.pickUp)],
    at_workshop: [pickup ? 'picked_up' : 'accepted', take(staff, action.receive)],
    quote_sent: ['at_workshop', take(staff, sendQuote, quote)],
    awaiting_return_choice: [
      'quote_sent',
      async () => customer.on(await firstQuote(), action.declineQuote),
    ],
    in_repair: ['quote_sent', async () => payFor(customer, await firstQuote())],
    ready: ['in_repair', take(staff, action.markReady)],
    ready_for_collection: ['ready', async () => {}],
    out_for_delivery: [
      'ready',
      async () => {
        await staff.on(order, action.scheduleReturn, appointment);
        await driver.on(order, action.dispatch);
      },
    ],
    delivered: ['out_for_delivery', take(driver, action.deliver)],
    collected: ['ready_for_collection', take(staff, action.handOver, { note: 'Known customer.' })],
  };
}

/** An order brought to a status through the API, with everyone who takes part in it. */
export async function anOrder(server, status = 'requested', given = {}) {
  const {
    customer = await aCustomer(server),
    workshop = await aWorkshop(server),
    ...details
  } = given;
  const collects = status === 'ready_for_collection' || status === 'collected';
  const body = await aBooking(customer, workshop, {
    ...(collects && { returnMethod: 'self_collect' }),
    ...details,
  });
  const order = await customer.call(bookOrder, { body });
  const { manager, staff, driver } = workshop;
  const cast = { order, customer, workshop, manager, staff, driver };

  const path = pathFor(server, cast);
  async function reach(goal) {
    if (goal === 'requested') return;
    const [before, step] = path[goal];
    await reach(before);
    await step();
  }
  await reach(status);

  const read = () => customer.on(order, getOrder);
  return { ...cast, order: await read(), read };
}
