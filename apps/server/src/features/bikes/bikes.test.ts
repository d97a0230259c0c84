import {
  addBike,
  deleteBike,
  getBike,
  getServiceHistory,
  listBikes,
  updateBike,
} from '@bike-repair/core/contract/bikes';
import { anOrder, quoteOf550 } from '#test/orders.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const cargoBike = { label: 'The family bike', type: 'cargo', brand: 'Own build' };

test('changing or deleting a saved bicycle changes no order', async () => {
  const { customer, order, read } = await anOrder(server);
  const bike = { id: order.bikeId };

  const changed = await customer.on(bike, updateBike, cargoBike);
  expect((await customer.call(listBikes)).items).toEqual([{ ...changed, ...cargoBike }]);
  await customer.on(bike, deleteBike);
  expect((await customer.call(listBikes)).items).toEqual([]);
  expect((await read()).bike).toEqual(order.bike);
});

test('someone else’s bicycle is not found, and stays as it was', async () => {
  const [owner, other] = [await aCustomer(server), await aCustomer(server)];
  const bike = await owner.call(addBike, { body: cargoBike });

  const refusals = [
    await other.refusedOn(bike, updateBike, { label: 'Mine', type: 'city' }),
    await other.refusedOn(bike, getBike),
    await other.refusedOn(bike, deleteBike),
    await other.refusedOn(bike, getServiceHistory),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect((await owner.call(listBikes)).items).toEqual([bike]);
  expect((await owner.on(bike, getServiceHistory)).items).toEqual([]);
});

test('the owner sees every finished visit, and a workshop only its own', async () => {
  const first = await anOrder(server, 'delivered');
  const { customer } = first;
  const bike = { id: first.order.bikeId };
  const second = await anOrder(server, 'collected', { customer, bikeId: bike.id });
  const current = await anOrder(server, 'requested', { customer, bikeId: bike.id });
  const seenBy = async (who) =>
    (await who.on(bike, getServiceHistory)).items.map((visit) => visit.id);

  expect(await seenBy(customer)).toEqual([second.order.id, first.order.id]);
  expect(await seenBy(first.staff)).toEqual([first.order.id]);
  expect(await seenBy(current.staff)).toEqual([]);
  const { staff: outsider } = await aWorkshop(server);
  expect(await outsider.refusedOn(bike, getServiceHistory)).toMatchObject({ status: 404 });
  expect(await first.driver.refusedOn(bike, getServiceHistory)).toMatchObject({ status: 403 });
});

test('a visit lists the work that was paid for', async () => {
  const { customer, order } = await anOrder(server, 'delivered');
  expect((await customer.on({ id: order.bikeId }, getServiceHistory)).items).toMatchObject([
    { workshopName: 'Test Cykler', fault: order.fault, work: quoteOf550.items, totalOre: 55_000 },
  ]);
});
