import { addBike } from '@bike-repair/core/contract/bikes';
import { listPickupWindows } from '@bike-repair/core/contract/workshops';
import { checkScreen } from '../support/check-screen.js';
import { aCustomer, anOrder, aWorkshop, expect, tap, test } from '../support/fixtures.js';
import { aPriceList } from '../support/workshop.js';

const rack = [
  ['quote_sent', 'Grøn ladcykel med elmotor og kaleche', 'The motor cuts out on hills.'],
  ['in_repair', 'Sort racercykel', 'The chain skips in the top gears.'],
  ['at_workshop', 'Rød bycykel', 'The rear brake does not grip.'],
  ['ready', 'Hvid elcykel', 'Yearly service, and a new tyre.'],
  ['pickup_scheduled', 'Børnecykel', 'A puncture on the front wheel.'],
  ['requested', 'Blå mountainbike', 'The fork leaks oil.'],
];

async function aJob(server, status, subPath = '') {
  const workshop = await aWorkshop(server);
  const { start, end } = (await workshop.staff.on(workshop, listPickupWindows)).items[8];
  const { order } = await anOrder(server, status, {
    workshop,
    pickupWindowStart: start,
    pickupWindowEnd: end,
  });
  await aPriceList(workshop.manager);
  return { person: workshop.manager, path: `/jobs/${order.id}${subPath}` };
}

test(
  'Inbox',
  checkScreen(async (server) => {
    const [workshop, customer] = [await aWorkshop(server), await aCustomer(server)];
    for (const [index, [status, label, fault]] of rack.entries()) {
      server.clock.set(Date.now() - (rack.length - index) ** 3 * 5 * 60_000);
      const bike = await customer.call(addBike, { body: { label, type: 'city' } });
      await anOrder(server, status, { workshop, customer, bikeId: bike.id, fault });
    }
    server.clock.reset();
    return { person: workshop.staff, path: '/inbox' };
  }),
);

test(
  'Job detail',
  checkScreen((server) => aJob(server, 'in_repair')),
);

test(
  'Accepting',
  checkScreen(async (server) => ({
    ...(await aJob(server, 'requested')),
    prepare: (page, t) => tap(page, t({ en: 'Accept', da: 'Bekræft', de: 'Annehmen' })),
  })),
);

test(
  'More actions',
  checkScreen(async (server) => ({
    ...(await aJob(server, 'quote_sent')),
    prepare: (page, t) =>
      tap(page, t({ en: 'More actions', da: 'Flere handlinger', de: 'Weitere Aktionen' })),
  })),
);

test(
  'Quote builder',
  checkScreen(async (server) => ({
    ...(await aJob(server, 'quote_sent', '/quote')),
    async prepare(page, t) {
      await tap(page, t({ en: 'Brake pads', da: 'Bremseklodser', de: 'Bremsbeläge' }));
      await tap(page, t({ en: 'Mend a puncture', da: 'Lapning', de: 'Schlauch flicken' }));
      await expect(page.getByRole('textbox')).toHaveCount(4);
    },
  })),
);

test(
  'Tag',
  checkScreen((server) => aJob(server, 'at_workshop', '/tag')),
);
