// The server's side of the specification's twelve acceptance checks.
import { getMe, updateMe } from '@bike-repair/core/contract/accounts';
import { getBoard } from '@bike-repair/core/contract/board';
import { getDocument } from '@bike-repair/core/contract/documents';
import { bookOrder } from '@bike-repair/core/contract/booking';
import * as action from '@bike-repair/core/contract/order-actions';
import { listOrders } from '@bike-repair/core/contract/orders';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { getPickupReach, searchWorkshops } from '@bike-repair/core/contract/workshops';
import { clientFor } from '#test/client.js';
import { aBooking, anAddress, anOrder, payFor, quoteOf550 } from '#test/orders.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { anEmail, signInByCode } from '#test/sign-in.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const inHours = (hours) => new Date(+server.clock.now() + hours * 3_600_000).toISOString();
const chargedFor = (order) =>
  server.db('local_charges').whereRaw(`metadata ->> 'orderId' = ?`, order.id).pluck('amount');

async function aNewcomer() {
  const { token } = await signInByCode(server, { email: anEmail() });
  return clientFor(server.url, token);
}

test('1. New account, empty app', async () => {
  const customer = await aNewcomer();
  expect(await customer.call(listOrders)).toEqual({ items: [], next: null });
});

test('2. Location denied', async () => {
  const inAalborg = { postalCode: '9000', city: 'Aalborg', lng: 9.92 };
  const farther = await aWorkshop(server, { ...inAalborg, lat: 56.9 });
  const nearest = await aWorkshop(server, { ...inAalborg, lat: 57.05 });

  const { items } = await server.stranger.call(searchWorkshops, {
    query: { country: 'dk', postalCode: '9000', limit: 2 },
  });

  expect(items.map(({ id }) => id)).toEqual([nearest.id, farther.id]);
  expect(items[0].distanceKm).toBeLessThan(5);
  expect(items[1].distanceKm).toBeGreaterThan(10);
});

test('3. Pickup booking', async () => {
  const window = { pickupWindowStart: inHours(3), pickupWindowEnd: inHours(5) };
  const { order, customer, staff } = await anOrder(server, 'requested', window);
  const listed = [{ id: order.id, status: 'requested' }];

  expect(order).toMatchObject(window);
  expect((await customer.call(listOrders)).items).toMatchObject(listed);
  expect((await staff.call(getBoard)).items).toMatchObject(listed);
});

test('4. Address out of range', async () => {
  const [customer, workshop] = [await aCustomer(server), await aWorkshop(server)];
  const inCopenhagen = { country: 'dk', postalCode: '2200' };
  const pickupAddressId = (await anAddress(customer, inCopenhagen)).id;
  const body = await aBooking(customer, workshop, { pickupAddressId });

  const reach = await customer.call(getPickupReach, { params: workshop, query: inCopenhagen });
  expect(reach.offersPickup).toBe(false);
  expect((await customer.refused(bookOrder, { body })).code).toBe('outside_pickup_radius');

  const dropoff = { ...body, handover: 'self_dropoff', returnMethod: 'self_collect' };
  expect((await customer.call(bookOrder, { body: dropoff })).status).toBe('requested');
});

test('5. Quote total', async () => {
  const { order, staff, read } = await anOrder(server, 'at_workshop');
  await staff.on(order, sendQuote, quoteOf550);
  expect((await read()).quotes).toMatchObject([{ totalOre: 55_000, deliveryIncludedOre: 10_000 }]);
});

test('6. Accept and pay', async () => {
  const { order, customer, read } = await anOrder(server, 'quote_sent');
  await payFor(customer, order.quotes[0]);

  const { status, documents } = await read();
  const receipt = documents.find(({ kind }) => kind === 'receipt');
  expect(status).toBe('in_repair');
  expect((await customer.on(receipt, getDocument)).toString('latin1', 0, 5)).toBe('%PDF-');
  expect(await chargedFor(order)).toEqual([55_000]);
});

test('7. Decline with delivery', async () => {
  const { order, customer, staff } = await anOrder(server, 'awaiting_return_choice');
  await customer.on(order, action.chooseReturn, { returnMethod: 'delivery' });
  expect((await staff.refusedOn(order, action.markReady)).status).toBe(409);

  await payFor(customer, order);

  expect(await chargedFor(order)).toEqual([25_000]);
  expect((await staff.on(order, action.markReady)).status).toBe('ready');
});

test('8. Decline with self collection', async () => {
  const { order, customer } = await anOrder(server, 'awaiting_return_choice');
  const chosen = await customer.on(order, action.chooseReturn, { returnMethod: 'self_collect' });

  expect(chosen).toMatchObject({ status: 'ready_for_collection', payments: [] });
  expect(await chargedFor(order)).toEqual([]);
});

test('9. Delivered notice', async () => {
  const { order, customer, driver, read } = await anOrder(server, 'out_for_delivery');
  await customer.call(updateMe, { body: { pushToken: 'ExponentPushToken[customer]' } });

  const { updatedAt } = await driver.on(order, action.deliver);
  await server.runJobs();

  expect(server.pushes.map(({ payload }) => payload)).toContainEqual(
    expect.objectContaining({ orderId: order.id, status: 'delivered', title: 'Bicycle delivered' }),
  );
  expect((await read()).events.at(-1)).toMatchObject({ status: 'delivered', at: updatedAt });
});

test('10. Cancel rule', async () => {
  const { order: pickedUp, customer } = await anOrder(server, 'picked_up');
  expect(pickedUp.actions).not.toContain('cancel');
  expect((await customer.refusedOn(pickedUp, action.cancel)).status).toBe(409);

  const { order: requested } = await anOrder(server, 'requested', { customer });
  expect((await customer.on(requested, action.cancel)).status).toBe('cancelled');
});

test('11. Session expiry', async () => {
  const customer = await aNewcomer();
  server.clock.advanceMinutes(19 * 60);
  await customer.call(getMe);

  server.clock.advanceMinutes(2 * 60);
  expect((await customer.refused(getMe)).status).toBe(401);
});

test('12. Call workshop', async () => {
  const workshop = await aWorkshop(server, { phone: '+45 00 00 00 12' });
  const { order } = await anOrder(server, 'requested', { workshop });
  expect(order.workshop.phone).toBe('+45 00 00 00 12');
});
