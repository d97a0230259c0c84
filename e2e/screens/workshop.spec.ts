import { handOver, markReady } from '@bike-repair/core/contract/order-actions';
import { importPrices } from '@bike-repair/core/contract/price-list';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { invite } from '@bike-repair/core/contract/team';
import { checkScreen } from '../support/check-screen.js';
import {
  aCustomer,
  anOrder,
  aWorkshop,
  payFor,
  quoteOf550,
  tap,
  test,
} from '../support/fixtures.js';

const asManager = (path, details, prepare) => async (server) => ({
  person: (await aWorkshop(server, details)).manager,
  path,
  prepare,
});
const tapping = (name) => (page, t) => tap(page, t(name));
const splitDays = { openingHours: 'Mo-Fr 09:00-12:00,12:30-17:00; Sa 10:00-14:00' };
const closedDates = ['2040-07-09', '2040-07-10', '2040-07-11', '2040-12-24'];

test('Workshop menu', checkScreen(asManager('/workshop', { vatNumber: null })));

test('Workshop details', checkScreen(asManager('/workshop/details', { insurance: null })));

test('Workshop position', checkScreen(asManager('/workshop/details?edit=position')));

test('Workshop hours', checkScreen(asManager('/workshop/hours', { ...splitDays, closedDates })));

test(
  'Workshop day editor',
  checkScreen(
    asManager('/workshop/hours', splitDays, tapping({ en: 'Monday', da: 'Mandag', de: 'Montag' })),
  ),
);

test(
  'Workshop closed dates',
  checkScreen(
    asManager(
      '/workshop/hours',
      {},
      tapping({ en: 'Choose dates', da: 'Vælg datoer', de: 'Tage wählen' }),
    ),
  ),
);

test(
  'Workshop price list',
  checkScreen(async (server) => {
    const { manager } = await aWorkshop(server);
    const body = Buffer.from(
      'da;en;de;price\nLapning;Puncture repair;Schlauch flicken;149\nStort eftersyn;Full service;Große Inspektion;1249,50\nKædeskift;;;350',
    );
    await manager.call(importPrices, { body });
    return { person: manager, path: '/workshop/prices' };
  }),
);

test(
  'Workshop team',
  checkScreen(async (server) => {
    const { manager } = await aWorkshop(server);
    await manager.call(invite, { body: { email: 'apprentice@example.com', role: 'staff' } });
    return { person: manager, path: '/workshop/team' };
  }),
);

test(
  'Workshop invitation',
  checkScreen(async (server) => {
    const [{ manager }, person] = [await aWorkshop(server), await aCustomer(server)];
    await manager.call(invite, { body: { email: person.email, role: 'driver' } });
    const accept = { en: 'Accept', da: 'Accepter', de: 'Annehmen' };
    const prepare = (page, t) => page.getByRole('button', { name: t(accept) }).waitFor();
    return { person, path: '/orders', prepare };
  }),
);

test(
  'Workshop figures',
  checkScreen(async (server) => {
    const workshop = await aWorkshop(server);
    const month = new Date()
      .toLocaleDateString('sv', { timeZone: 'Europe/Copenhagen' })
      .slice(0, 7);
    for (const [at, day] of ['01', '01', '02', '04'].entries()) {
      server.clock.set(Math.min(Date.parse(`${month}-${day}T08:00Z`), Date.now()));
      const given = { workshop, returnMethod: 'self_collect' };
      const { order, customer, staff } = await anOrder(server, 'at_workshop', given);
      server.clock.advanceMinutes(25 + at * 15);
      await payFor(customer, await staff.on(order, sendQuote, quoteOf550));
      server.clock.advanceMinutes(200);
      await staff.on(order, markReady);
      await staff.on(order, handOver, { note: 'Known customer.' });
    }
    server.clock.reset();
    return { person: workshop.manager, path: '/workshop/figures' };
  }),
);
