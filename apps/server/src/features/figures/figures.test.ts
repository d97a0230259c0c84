import { addBike } from '@bike-repair/core/contract/bikes';
import { exportBookkeeping, getFigures } from '@bike-repair/core/contract/figures';
import * as action from '@bike-repair/core/contract/order-actions';
import { refundPayment } from '@bike-repair/core/contract/payments';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { anOrder, payFor, quoteOf550 } from '#test/orders.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const days = (from, to = from) => ({ query: { from, to } });

test('the figures add up, on the workshop’s days', async () => {
  server.clock.set('2030-06-30T20:00:00Z');
  const collects = { workshop: await aWorkshop(server), returnMethod: 'self_collect' };
  const { order, customer, staff, manager } = await anOrder(server, 'at_workshop', collects);
  await anOrder(server, 'awaiting_return_choice', collects);
  await anOrder(server, 'in_repair');

  server.clock.advanceMinutes(60);
  const first = await staff.on(order, sendQuote, quoteOf550);
  const other = await staff.on(order, sendQuote, { ...quoteOf550, alternativeTo: first.id });
  await customer.on(other, action.declineQuote);
  // Half past midnight in Copenhagen, though still June in UTC.
  server.clock.advanceMinutes(90);
  const payment = await payFor(customer, first);
  await staff.on(order, action.markReady);
  await staff.on(order, action.handOver, { note: 'Known customer.' });
  await manager.on(payment, refundPayment, { amountOre: 5000 });

  const { total, step, series } = await manager.call(getFigures, days('2030-06-29', '2030-07-01'));
  expect(total).toEqual({
    takingsOre: 50_000,
    jobs: 1,
    minutesToQuote: 30,
    turnaroundMinutes: 150,
    acceptedShare: 0.5,
  });
  expect(step).toBe('day');
  expect(series.map((day) => [day.from, day.takingsOre, day.acceptedShare])).toEqual([
    ['2030-06-29', 0, null],
    ['2030-06-30', 0, 0],
    ['2030-07-01', 50_000, 1],
  ]);

  const year = await manager.call(getFigures, days('2030-01-15', '2030-12-31'));
  expect(year).toMatchObject({ total, step: 'month' });
  expect(year.series).toHaveLength(12);
  expect(year.series[0].from).toBe('2030-01-15');
  expect(year.series[6].takingsOre).toBe(50_000);
});

test('the bookkeeping export is receipts less credit notes, as a Danish Excel reads them', async () => {
  server.clock.set('2030-03-31T21:50:00Z');
  const [workshop, customer] = [await aWorkshop(server), await aCustomer(server)];
  const bike = await customer.call(addBike, { body: { label: '=1+1', type: 'city' } });
  const { order, manager } = await anOrder(server, 'in_repair', {
    workshop,
    customer,
    bikeId: bike.id,
  });
  server.clock.advanceMinutes(20);
  await manager.on(order.payments[0], refundPayment, { amountOre: 12_345 });

  const headers = { 'accept-language': 'da' };
  const exported = async (period) =>
    (await manager.call(exportBookkeeping, { ...period, headers })).toString().split('\r\n');
  const lines = await exported(days('2030-03-01', '2030-04-30'));
  expect(lines).toEqual([
    '\ufeffDato;Type;Bilagsnr.;Krediterer kvittering;Ordre;Kunde;Cykel;Ekskl. moms;Momssats;Moms;Inkl. moms;Valuta',
    `2030-03-31;Kvittering;1;;${order.number};Test Customer;'=1+1;440,00;25;110,00;550,00;DKK`,
    `2030-04-01;Kreditnota;1;1;${order.number};Test Customer;'=1+1;-98,76;25;-24,69;-123,45;DKK`,
    '',
  ]);
  expect(await exported(days('2030-03-01', '2030-03-31'))).toEqual([lines[0], lines[1], '']);
});

test('only a manager may ask, for a period that runs forward and is not too long', async () => {
  const { manager, staff } = await aWorkshop(server);
  for (const endpoint of [getFigures, exportBookkeeping]) {
    expect((await staff.refused(endpoint, days('2030-01-01'))).status).toBe(403);
    const faultOf = async (period) => (await manager.refused(endpoint, period)).fields.to;
    expect(await faultOf(days('2030-02-01', '2030-01-01'))).toContain('after the start');
    expect(await faultOf(days('2020-01-01', '2030-01-01'))).toContain('731 days');
  }
});
